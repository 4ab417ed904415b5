import type { ReactElement } from 'react';

import { calculateStandingVolumeM3, getMeanHeight } from '@latvus/domain/compartments/compartmentAttributes.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { formatCompartmentAttributes } from './compartmentText.ts';

const UNKNOWN_TEXT = 'Not entered';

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
  const scanDate = compartment.rasterAcquiredAt ? ` ${formatDate(compartment.rasterAcquiredAt)}` : '';
  return (
    <Card>
      <DetailRow label="Area" value={units.formatQuantity(compartment.areaHa, 'area')} />
      <DetailRow label="Main species" value={species ?? UNKNOWN_TEXT} />
      <DetailRow label="Age" value={age ?? UNKNOWN_TEXT} />
      <DetailRow label="Volume" value={volumePerArea ? joinDetails(volumePerArea, totalVolume) : UNKNOWN_TEXT} />
      {getMeanHeight(compartment, felledAt)?.source === 'raster' ? (
        <>
          <DetailRow label="Mean height" value={`${rasterHeight} · scan${scanDate}`} />
          <DetailRow label="Entered height" value={enteredHeight ?? UNKNOWN_TEXT} />
        </>
      ) : (
        <>
          <DetailRow label="Mean height" value={enteredHeight ? `${enteredHeight} · entered` : UNKNOWN_TEXT} />
          {rasterHeight ? <DetailRow label="Scan before felling" value={rasterHeight} /> : null}
        </>
      )}
      <DetailRow label="Site class" value={compartment.siteClass?.toString() ?? UNKNOWN_TEXT} />
      {felledAt ? <DetailRow label="Final felling" value={formatDate(felledAt)} /> : null}
      {compartment.note ? <AppText>{compartment.note}</AppText> : null}
    </Card>
  );
}
