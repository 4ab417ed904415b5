import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMaxBarFontScale } from '../../../hooks/useMaxBarFontScale.ts';
import { usePressHandler } from '../../../hooks/usePressHandler.ts';
import { colors, radii, sizes } from '../../../theme/theme.ts';
import { AppText } from '../../AppText.tsx';
import { Icon, type IconName } from '../../Icon.tsx';
import { Touchable } from '../../Touchable.tsx';

interface ToolButtonProps {
  icon: IconName;
  /** A line break in it is read as a space. */
  label: string;
  onPress: () => unknown;
  isActive?: boolean;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function ToolButton({ icon, label, onPress, isActive, isPrimary, isDisabled }: ToolButtonProps): ReactElement {
  const { isBusy, handlePress } = usePressHandler(onPress);
  const color = isPrimary ? colors.textInverse : isActive ? colors.greenDark : colors.text;
  return (
    <Touchable
      aria-label={label.replaceAll('\n', ' ')}
      aria-busy={isBusy}
      accessibilityState={{ selected: isActive }}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, isActive && styles.activeButton, isPrimary && styles.primaryButton]}
    >
      <Icon name={icon} color={isPrimary ? color : colors.green} />
      <AppText color={color} maxFontSizeMultiplier={useMaxBarFontScale()} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.mapControl,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.sm,
  },
  activeButton: { borderColor: colors.green, backgroundColor: colors.tint },
  primaryButton: { backgroundColor: colors.green },
  label: { fontSize: 12, lineHeight: 14, fontWeight: '500', textAlign: 'center' },
});
