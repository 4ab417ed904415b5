import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';

/** `fraction` is in [0, 1]. */
export function ProgressRow({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const progressPct = Math.round(fraction * 100);
  return (
    <View style={styles.container}>
      <AppText variant="secondary">{label}</AppText>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={progressPct}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${progressPct}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.separator },
  bar: { height: spacing.sm, backgroundColor: colors.green },
});
