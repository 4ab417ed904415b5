import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { usePressHandler } from '../hooks/usePressHandler.ts';
import { colors, radii, sizes, spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

const VARIANT_COLORS = {
  primary: { color: colors.textInverse, backgroundColor: colors.green, borderColor: colors.green },
  secondary: { color: colors.green, backgroundColor: colors.card, borderColor: colors.green },
  destructive: { color: colors.error, backgroundColor: colors.card, borderColor: colors.error },
  text: { color: colors.green, backgroundColor: 'transparent', borderColor: 'transparent' },
};

interface AppButtonProps {
  label: string;
  /** While a returned promise is pending the button is busy; a rejection is shown to the user. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's Button truncates its label to one line, which clips it at large text sizes.
export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactElement {
  const { isBusy, handlePress } = usePressHandler(onPress);
  const { color, ...surfaceColors } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, surfaceColors, style]}
    >
      {isBusy ? (
        <ActivityIndicator size={20} color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1, fontWeight: '600', textAlign: 'center' },
});
