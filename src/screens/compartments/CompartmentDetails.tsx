import type { ReactElement } from 'react';

import { type CompartmentField, listCompartmentFields } from '@latvus/domain/compartments/compartmentFields.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { getStandingCompartment } from '@latvus/domain/timber/composition.ts';
import { getCompletionTime } from '@latvus/domain/timber/cuttingHistory.ts';
import { getMeanHeight, isScanNewer } from '@latvus/domain/timber/meanHeight.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatCompartmentField } from '../../utils/formatCompartmentField.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { EarlierMeasurementsCard, RecommendationsCard, StrataCard } from './CompartmentListCards.tsx';
import { formatVolumeOrigin } from './compartmentText.ts';

/** The newer height comes first. */
function HeightRows({ timber }: { timber: StandingTimber }): ReactElement {
  const { formatQuantity } = useUnits();
  const { rasterHeightM, rasterAcquiredAt } = timber.compartment;
  const [enteredHeight, rasterHeight] = [timber.meanHeightM, rasterHeightM].map((heightM) =>
    heightM === null ? null : formatQuantity(heightM, 'length'),
  );
  const scanDate = rasterAcquiredAt && formatDate(rasterAcquiredAt);
  const label = t('compartmentRules:fields.meanHeightM');
  const unknownText = t('compartments:details.notEntered');
  if (isScanNewer(timber)) {
    const source = scanDate ? t('compartments:details.scanOn', { date: scanDate }) : t('compartments:details.scan');
    return (
      <>
        <DetailRow label={label} value={joinDetails(rasterHeight, source)} />
        <DetailRow label={t('compartments:details.enteredHeight')} value={enteredHeight ?? unknownText} />
      </>
    );
  }
  const isScanCurrent = getMeanHeight(timber)?.source === 'raster';
  return (
    <>
      <DetailRow
        label={label}
        value={enteredHeight ? joinDetails(enteredHeight, t('compartments:details.entered')) : unknownText}
      />
      {rasterHeight ? (
        <DetailRow
          label={t(isScanCurrent ? 'compartmentRules:fields.rasterHeightM' : 'compartments:details.scanBeforeFelling')}
          value={joinDetails(rasterHeight, isScanCurrent && scanDate)}
        />
      ) : null}
    </>
  );
}

function FlightHeightRow({ heightM, flownAt }: NonNullable<Compartment['flightHeight']>): ReactElement {
  const value = joinDetails(useUnits().formatQuantity(heightM, 'length'), formatDate(flownAt));
  return <DetailRow label={t('compartments:details.flightHeight')} value={value} />;
}

/** Today's values of `compartment`: the specification's fields, then whatever else is known. */
export function CompartmentDetails({ compartment }: { compartment: Compartment }): ReactElement {
  const units = useUnits();
  const timber = useTimberLookup(compartment.propertyId)(compartment);
  const standing = getStandingCompartment(timber);
  const formatField = (field: CompartmentField): string | null =>
    formatCompartmentField(standing, field, units.unitSystem);
  const renderRow = (field: CompartmentField, text = formatField(field)): ReactElement => (
    <DetailRow
      key={field}
      label={t(`compartmentRules:fields.${field}`)}
      value={text ?? t('compartments:details.notEntered')}
    />
  );
  const volumeText = formatField('volumeM3Ha');
  const volumeOrigin = formatVolumeOrigin(timber, units);
  const detailRows = listCompartmentFields('sheet')
    .filter(formatField)
    .map((field) => renderRow(field));
  const hasDetails = detailRows.length + standing.strata.length + standing.earlierMeasurements.length > 0;
  return (
    <>
      <Card>
        {(['areaHa', 'species', 'ageYears'] as const).map((field) => renderRow(field))}
        {renderRow(
          'volumeM3Ha',
          volumeText && joinDetails(volumeText, units.formatQuantity(Math.round(timber.volumeM3), 'volume')),
        )}
        {volumeOrigin ? <AppText variant="secondary">{volumeOrigin}</AppText> : null}
        <HeightRows timber={timber} />
        {compartment.flightHeight && <FlightHeightRow {...compartment.flightHeight} />}
        {renderRow('siteClass')}
        {(['developmentClass', 'protectionReason'] as const).filter(formatField).map((field) => renderRow(field))}
        {timber.lastFelling && (
          <DetailRow
            label={t('records:actionTypes.finalFelling')}
            value={formatDate(getCompletionTime(timber.lastFelling))}
          />
        )}
        {compartment.note ? <AppText>{compartment.note}</AppText> : null}
      </Card>
      <RecommendationsCard compartment={standing} />
      {hasDetails && (
        <FoldedSection title={t('compartments:details.more')}>
          <StrataCard compartment={standing} />
          {detailRows.length > 0 && <Card>{detailRows}</Card>}
          <EarlierMeasurementsCard compartment={standing} />
        </FoldedSection>
      )}
    </>
  );
}
