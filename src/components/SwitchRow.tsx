import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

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

/** The label toggles the switch too, so that it can be pressed in gloves. */
export function SwitchRow({ label, hint, icon, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.textColumn]}
      >
        {icon && <Icon name={icon} color={colors.green} />}
        <View style={[styles.textColumn, styles.texts]}>
          <AppText>{label}</AppText>
          {hint ? <AppText variant="secondary">{hint}</AppText> : null}
        </View>
      </Touchable>
      <Switch aria-label={label} value={value} disabled={isDisabled} hitSlop={spacing.md} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  textColumn: { flex: 1 },
  texts: { paddingVertical: 3 },
});
