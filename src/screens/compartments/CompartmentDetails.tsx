import type { ReactElement } from 'react';

import { calculateStandingVolumeM3, getMeanHeight } from '@latvus/domain/compartments/compartmentAttributes.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { type CompartmentField, listCompartmentFields } from '@latvus/domain/compartments/compartmentFields.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { formatCompartmentAttributes } from './compartmentText.ts';
import { formatCompartmentField } from '../../utils/formatCompartmentField.ts';
import { t } from '../../i18n/i18n.ts';

interface CompartmentDetailsProps {
  compartment: Compartment;
  felledAt: string | null;
}

export function CompartmentDetails({ compartment, felledAt }: CompartmentDetailsProps): ReactElement {
  const currentYear = useCurrentYear();
  const units = useUnits();
  const { species, age, enteredHeight, rasterHeight, volumePerArea } = formatCompartmentAttributes(
    compartment,
    units,
    currentYear,
  );
  const totalVolume = units.formatQuantity(Math.round(calculateStandingVolumeM3([compartment])), 'volume');
  const { rasterAcquiredAt } = compartment;
  const scanText = rasterAcquiredAt
    ? t('compartments:details.scanOn', { date: formatDate(rasterAcquiredAt) })
    : t('compartments:details.scan');
  const unknownText = t('compartments:details.notEntered');
  return (
    <Card>
      <DetailRow label={t('common:area')} value={units.formatQuantity(compartment.areaHa, 'area')} />
      <DetailRow label={t('compartmentRules:fields.species')} value={species ?? unknownText} />
      <DetailRow label={t('compartmentRules:fields.ageYears')} value={age ?? unknownText} />
      <DetailRow
        label={t('common:volume')}
        value={volumePerArea ? joinDetails(volumePerArea, totalVolume) : unknownText}
      />
      {getMeanHeight(compartment, felledAt)?.source === 'raster' ? (
        <>
          <DetailRow label={t('compartmentRules:fields.meanHeightM')} value={joinDetails(rasterHeight, scanText)} />
          <DetailRow label={t('compartments:details.enteredHeight')} value={enteredHeight ?? unknownText} />
        </>
      ) : (
        <>
          <DetailRow
            label={t('compartmentRules:fields.meanHeightM')}
            value={enteredHeight ? joinDetails(enteredHeight, t('compartments:details.entered')) : unknownText}
          />
          {rasterHeight ? <DetailRow label={t('compartments:details.scanBeforeFelling')} value={rasterHeight} /> : null}
        </>
      )}
      <DetailRow
        label={t('compartmentRules:fields.siteClass')}
        value={compartment.siteClass?.toString() ?? unknownText}
      />
      {listCompartmentFields('sheet').map((field: CompartmentField) => {
        const text = formatCompartmentField(compartment, field, units.unitSystem);
        return text ? <DetailRow key={field} label={t(`compartmentRules:fields.${field}`)} value={text} /> : null;
      })}
      {felledAt ? <DetailRow label={t('records:actionTypes.finalFelling')} value={formatDate(felledAt)} /> : null}
      {compartment.note ? <AppText>{compartment.note}</AppText> : null}
    </Card>
  );
}
