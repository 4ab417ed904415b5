import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '../i18n/i18n.ts';
import { colors, radii, shadows, sizes, spacing, zIndices } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';

const MAX_HEIGHT_FRACTION = 0.54;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** The parent unmounts the sheet in response. */
  onClose: () => void;
  children: ReactNode;
}

// The library's own background and handle announce themselves as sliders that have no value.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

export function useMaxSheetHeight(): number {
  return useWindowDimensions().height * MAX_HEIGHT_FRACTION;
}

export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { width } = useWindowDimensions();
  const maxHeight = useMaxSheetHeight();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      // Over-drag pads the sheet below its container, which a focused control can then scroll into view.
      overDragResistanceFactor={0}
      maxDynamicContentSize={maxHeight}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      containerStyle={{ zIndex: zIndices.sheet, marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content} testID="sheet">
        <View style={styles.header}>
          <View style={styles.titleColumn}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
          <IconButton icon="close" label={t('common:close')} color={colors.textMuted} onPress={onClose} />
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.page,
    pointerEvents: 'none',
    ...shadows.high,
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  titleColumn: { flex: 1 },
});
