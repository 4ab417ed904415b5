import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { usePressHandler } from '../hooks/usePressHandler.ts';
import { colors, sizes } from '../theme/theme.ts';
import { Icon, type IconName } from './Icon.tsx';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => unknown;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.green,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { handlePress } = usePressHandler(onPress);
  return (
    <PaperIconButton
      icon={(iconProps) => <Icon name={icon} {...iconProps} />}
      size={26}
      iconColor={color}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, margin: 0 },
});
