import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRow } from '../../components/ProgressRow.tsx';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectFirstSyncFraction } from '../../store/records/firstSync.ts';
import { contentColumn, spacing } from '../../theme/theme.ts';

/** `isInset` adds the margins that a card would give. */
export function FirstSyncProgress({ isInset }: { isInset?: boolean }): ReactElement | null {
  const fraction = useAppSelector(selectFirstSyncFraction);
  if (fraction === null) return null;
  return (
    <View style={isInset && styles.inset}>
      <ProgressRow
        label={t('properties:firstSync.progress', { percentage: Math.floor(fraction * 100) })}
        fraction={fraction}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { padding: spacing.md, ...contentColumn } });
