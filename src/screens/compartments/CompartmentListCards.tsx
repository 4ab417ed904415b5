import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { Stratum } from '@latvus/domain/timber/composition.ts';
import { parseMeasurementTime } from '@latvus/domain/timber/recordMeasurement.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { Tone } from '../../theme/theme.ts';
import { formatCompartmentField, formatRecommendation } from '../../utils/formatCompartmentField.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

interface ListCardProps {
  /** With today's values. */
  compartment: Compartment;
}

function RowsCard({ title, tone, rows }: { title: string; tone: Tone; rows: ReactElement[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Card tone={tone}>
      <AppText variant="label">{title}</AppText>
      {rows}
    </Card>
  );
}

function StratumRow({ stratum }: { stratum: Stratum }): ReactElement {
  const { unitSystem } = useUnits();
  const formatField = (field: keyof Stratum): string | null => formatCompartmentField(stratum, field, unitSystem);
  const grades = (['sawlogM3Ha', 'pulpwoodM3Ha'] as const)
    .filter((field) => stratum[field])
    .map((field) => `${t(`compartmentRules:fields.${field}`)} ${formatField(field)}`);
  const dimensions = (['ageYears', 'meanHeightM', 'meanDiameterCm', 'basalAreaM2Ha', 'stemsPerHa'] as const).map(
    formatField,
  );
  return (
    <View>
      <AppText variant="label">{joinDetails(formatField('species'), formatField('volumeM3Ha'))}</AppText>
      <AppText variant="secondary">
        {[joinDetails(...grades), joinDetails(...dimensions)].filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

export function StrataCard({ compartment }: ListCardProps): ReactElement {
  const rows = compartment.strata.map((stratum, index) => <StratumRow key={index} stratum={stratum} />);
  return <RowsCard title={t('compartmentRules:fields.strata')} tone="green" rows={rows} />;
}

export function RecommendationsCard({ compartment }: ListCardProps): ReactElement {
  const { formatQuantity } = useUnits();
  const texts = [
    ...compartment.recommendations.map((recommendation) =>
      joinDetails(
        formatRecommendation(recommendation),
        recommendation.volumeM3Ha ? formatQuantity(recommendation.volumeM3Ha, 'volumePerArea') : null,
      ),
    ),
    ...compartment.notifiedCuttings.map(({ type, date }) =>
      joinDetails(
        t('compartments:harvest.notified', { cutting: t(`records:actionTypes.${type}`) }),
        date && formatDate(parseMeasurementTime(date).getTime()),
      ),
    ),
  ];
  const rows = texts.map((text, index) => <AppText key={index}>{text}</AppText>);
  return <RowsCard title={t('compartments:details.sourcePlan')} tone="information" rows={rows} />;
}

export function EarlierMeasurementsCard({ compartment }: ListCardProps): ReactElement {
  const { unitSystem } = useUnits();
  const rows = compartment.earlierMeasurements.map((measurement, index) => (
    <DetailRow
      key={index}
      label={joinDetails(
        measurement.measuredAt ? formatDate(measurement.measuredAt) : t('compartments:details.undated'),
        measurement.measurementSource && t(`compartments:details.sources.${measurement.measurementSource}`),
      )}
      value={joinDetails(
        ...(['volumeM3Ha', 'meanHeightM'] as const).map((field) =>
          formatCompartmentField(measurement, field, unitSystem),
        ),
      )}
    />
  ));
  return <RowsCard title={t('compartments:details.earlierMeasurements')} tone="neutral" rows={rows} />;
}
