import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.ts';
import { colors, sizes, spacing } from '../../theme/theme.ts';

interface SettingRowProps {
  label: string;
  detail?: string;
  valueLabel: string;
  isUnset: boolean;
  onPress: () => void;
}

export function SettingRow({ label, detail, valueLabel, isUnset, onPress }: SettingRowProps): ReactElement {
  const isStacked = useIsTextLarge();
  const value = (
    <AppText variant="label" color={isUnset ? colors.textMuted : colors.green} style={!isStacked && styles.value}>
      {valueLabel}
    </AppText>
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.textColumn}>
        <AppText>{label}</AppText>
        {isStacked && value}
        {detail ? (
          <AppText variant="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {!isStacked && value}
      <Icon name="chevron-down" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  textColumn: { flex: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '42%', textAlign: 'right' },
});
