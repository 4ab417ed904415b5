import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { t } from '../../../i18n/i18n.ts';
import { colors, spacing } from '../../../theme/theme.ts';

interface ProgressCardProps {
  title: string;
  message: string;
  /** In [0, 100]. */
  progressPct: number;
  children?: ReactNode;
}

const RING_SIZE_DP = 96;

export function ProgressCard({ title, message, progressPct, children }: ProgressCardProps): ReactElement {
  const wholePct = Math.floor(progressPct);
  return (
    <Card tone="amber">
      <View style={styles.row}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={wholePct}
        >
          <CircularProgress
            size={RING_SIZE_DP}
            width={spacing.sm}
            fill={wholePct}
            rotation={0}
            lineCap="round"
            tintColor={colors.green}
            backgroundColor={colors.separator}
          >
            {() => <AppText variant="heading">{t('common:percentage', { value: wholePct })}</AppText>}
          </CircularProgress>
        </View>
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
