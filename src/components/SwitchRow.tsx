import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it can be pressed in gloves. */
export function SwitchRow({ label, hint, icon, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={colors.green} />}
      <View style={styles.textColumn}>
        <AppText>{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </View>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={sizes.touchTarget}
        color={value ? colors.green : colors.textMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  textColumn: { flex: 1 },
});
