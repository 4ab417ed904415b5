import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';

/** A value that does not fit beside its label goes below it. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row} testID={`detail:${label}`}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, fontWeight: '500', textAlign: 'right' },
});
