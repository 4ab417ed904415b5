import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, sizes, spacing } from '../../theme/theme.ts';

interface SettingRowProps {
  label: string;
  detail?: string;
  valueLabel: string;
  isUnset: boolean;
  onPress: () => void;
}

export function SettingRow({ label, detail, valueLabel, isUnset, onPress }: SettingRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.textColumn}>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
      </View>
      <AppText variant="label" color={isUnset ? colors.textMuted : colors.green} style={styles.value}>
        {valueLabel}
      </AppText>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  textColumn: { flex: 1 },
  value: { maxWidth: '42%', textAlign: 'right' },
});
