import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapContext, useMap } from '../hooks/map/useMap.ts';
import { useIsWideLayout } from '../hooks/useIsWideLayout.ts';
import { colors, radii, shadows, sizes, spacing, zIndices } from '../theme/theme.ts';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader.tsx';

const MAX_HEIGHT_FRACTION = 0.54;

interface SheetProps extends PanelHeaderProps {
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

/** How much of the map's height a sheet can cover. */
export function useMaxSheetHeight(): number {
  const { height } = useWindowDimensions();
  return useIsWideLayout() ? 0 : height * MAX_HEIGHT_FRACTION;
}

function BottomPanel({ children, ...headerProps }: SheetProps): ReactElement {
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
      onClose={headerProps.onClose}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content} testID="sheet">
        <PanelHeader {...headerProps} />
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** Lies at the right edge of the nearest Portal.Host, which is outside the map. */
function SidePanel({ children, ...headerProps }: SheetProps): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <MapContext value={useMap()}>
        <View style={[styles.sidePanel, { paddingTop: top + spacing.sm, paddingRight: right, paddingBottom: bottom }]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" testID="sheet">
            <PanelHeader {...headerProps} />
            {children}
          </ScrollView>
        </View>
      </MapContext>
    </Portal>
  );
}

/** A map's bottom sheet, or its side panel on a tablet. */
export function Sheet(props: SheetProps): ReactElement {
  return useIsWideLayout() ? <SidePanel {...props} /> : <BottomPanel {...props} />;
}

const styles = StyleSheet.create({
  sidePanel: {
    flex: 1,
    width: sizes.sidePanelWidth,
    alignSelf: 'flex-end',
    backgroundColor: colors.page,
    ...shadows.high,
  },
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
});
