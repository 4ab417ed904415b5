import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlotSurvey } from '@latvus/domain/plots/plotSurvey.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { formatQuantityValue } from '@latvus/domain/units/format.ts';
import type { Quantity } from '@latvus/domain/units/units.ts';

import { AppText } from '../../components/AppText.tsx';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, spacing } from '../../theme/theme.ts';

const EMPTY_TEXT = '–';

function ComparisonRow({ label, measured, current }: Record<'label' | 'measured' | 'current', string>): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={styles.row} testID={`survey:${label}`}>
      <AppText variant="secondary" style={isTextLarge ? styles.stackedLabel : styles.label}>
        {label}
      </AppText>
      <AppText variant="label" color={colors.green} style={styles.value}>
        {measured}
      </AppText>
      <AppText variant="secondary" color={colors.text} style={styles.value}>
        {current}
      </AppText>
    </View>
  );
}

/** The plots' mean beside `standing`, the compartment with today's values. `children` follow the interval. */
export function SurveyTable({
  survey,
  standing,
  children,
}: {
  survey: PlotSurvey;
  standing: Compartment;
  children: ReactNode;
}): ReactElement {
  const { formatQuantity, unitSystem } = useUnits();
  const isTextLarge = useIsTextLarge();
  const { mean } = survey;
  const isSeedlingStand = mean.volumeM3Ha === 0 && mean.stemsPerHa > 0;
  const formatSpecies = (species?: Compartment['species']): string =>
    species ? t(`records:species.${species}`) : EMPTY_TEXT;

  function renderRow(label: string, field: keyof typeof mean, quantity: Quantity): ReactElement {
    const current = standing[field];
    return (
      <ComparisonRow
        label={label}
        measured={formatQuantity(mean[field], quantity)}
        current={current === null ? EMPTY_TEXT : formatQuantity(current, quantity)}
      />
    );
  }

  function describeInterval(value: number, margin: number | null, quantity: Quantity): string {
    if (margin === null) return t('field:survey.noInterval');
    return t('field:survey.interval', {
      low: formatQuantityValue(Math.round(Math.max(0, value - margin)), quantity, unitSystem),
      high: formatQuantity(Math.round(value + margin), quantity),
    });
  }

  const stemRow = renderRow(t('field:survey.stems'), 'stemsPerHa', 'stemDensity');
  return (
    <View style={styles.table}>
      <View style={styles.row}>
        {!isTextLarge && <View style={styles.label} />}
        <AppText variant="caption" style={styles.value}>
          {t('field:survey.plotCount', { count: survey.plotCount })}
        </AppText>
        <AppText variant="caption" style={styles.value}>
          {t('field:survey.current')}
        </AppText>
      </View>
      {isSeedlingStand ? stemRow : renderRow(t('common:volume'), 'volumeM3Ha', 'volumePerArea')}
      <AppText variant="secondary">
        {isSeedlingStand
          ? describeInterval(mean.stemsPerHa, survey.stemMarginPerHa, 'stemDensity')
          : describeInterval(mean.volumeM3Ha, survey.volumeMarginM3Ha, 'volumePerArea')}
      </AppText>
      {children}
      {!isSeedlingStand && (
        <>
          {renderRow(t('field:survey.sawlog'), 'sawlogM3Ha', 'volumePerArea')}
          {renderRow(t('field:survey.pulpwood'), 'pulpwoodM3Ha', 'volumePerArea')}
          {renderRow(t('fieldRules:fields.basalArea'), 'basalAreaM2Ha', 'basalArea')}
          {stemRow}
        </>
      )}
      {renderRow(t('field:survey.height'), 'meanHeightM', 'length')}
      <ComparisonRow
        label={t('field:survey.species')}
        measured={formatSpecies(survey.strata.at(0)?.species)}
        current={formatSpecies(standing.species)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.xs },
  label: { flex: 1.1 },
  stackedLabel: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
});
