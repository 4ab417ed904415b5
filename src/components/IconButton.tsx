import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePressHandler } from '../hooks/usePressHandler.ts';
import { colors, sizes } from '../theme/theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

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
    <Touchable aria-label={label} disabled={isDisabled} onPress={handlePress} style={[styles.button, style]}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
