import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { calculateYearlyVolumes, CHARTED_STATUSES } from '@latvus/domain/actions/yearlyVolumes.ts';
import { type Action } from '@latvus/domain/records/action.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import { convertToDisplay } from '@latvus/domain/units/units.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { colors, radii, sizes, spacing, tones } from '../../theme/theme.ts';
import { ACTION_STATUS_TONES } from '../../components/planning/actionAppearance.ts';
import { t } from '../../i18n/i18n.ts';

const MAX_BAR_HEIGHT = 88;

interface VolumeChartProps {
  actions: readonly Action[];
  selectedYear: number | null;
  onSelectYear: (year: number | null) => void;
}

export function VolumeChart({ actions, selectedYear, onSelectYear }: VolumeChartProps): ReactElement | null {
  const { unitSystem, getUnitLabel, formatQuantity } = useUnits();
  const isWide = useIsWideLayout();
  const volumes = calculateYearlyVolumes(actions);
  if (volumes.length === 0) return null;
  const heightPerM3 = MAX_BAR_HEIGHT / Math.max(1, ...volumes.map(({ totalVolumeM3 }) => totalVolumeM3));
  return (
    <Card tone="information">
      <AppText variant="label">{t('actions:volumeByYear', { unit: getUnitLabel('volume') })}</AppText>
      <ScrollView
        horizontal
        persistentScrollbar
        contentContainerStyle={isWide ? styles.wrappedColumns : styles.columns}
      >
        {volumes.map(({ year, totalVolumeM3, volumeM3ByStatus }) => (
          <Touchable
            key={year}
            role="checkbox"
            aria-label={`${year}: ${formatQuantity(totalVolumeM3, 'volume')}`}
            aria-checked={year === selectedYear}
            onPress={() => onSelectYear(year === selectedYear ? null : year)}
            style={[styles.column, isWide && styles.wrappedColumn, year === selectedYear && styles.selectedColumn]}
          >
            <AppText variant="secondary">{formatNumber(convertToDisplay(totalVolumeM3, 'volume', unitSystem))}</AppText>
            <View style={styles.bar}>
              {CHARTED_STATUSES.map((status) => (
                <View
                  key={status}
                  style={{
                    height: volumeM3ByStatus[status] * heightPerM3,
                    backgroundColor: tones[ACTION_STATUS_TONES[status]].edge,
                  }}
                />
              ))}
            </View>
            <AppText variant="label">{year}</AppText>
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.legend}>
        {CHARTED_STATUSES.map((status) => (
          <AppText key={status} variant="secondary">
            <Icon name="square-rounded" size={14} color={tones[ACTION_STATUS_TONES[status]].edge} />{' '}
            {t(`records:actionStatuses.${status}`)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  wrappedColumns: { width: '100%', flexWrap: 'wrap' },
  column: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.sm,
  },
  wrappedColumn: { flexGrow: 0, minWidth: '20%' },
  selectedColumn: { borderColor: colors.green, backgroundColor: colors.tint },
  bar: {
    width: 36,
    minHeight: 2,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderRadius: radii.xs,
    backgroundColor: colors.separator,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
});
