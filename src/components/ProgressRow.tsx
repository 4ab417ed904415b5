import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { radii, spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';

/** `fraction` is in [0, 1]. */
export function ProgressRow({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="secondary">{label}</AppText>
      <View style={styles.bar}>
        <ProgressBar
          progress={fraction}
          aria-label={label}
          aria-valuenow={Math.round(fraction * 100)}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
