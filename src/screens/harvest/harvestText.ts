import {
  type HarvestCandidate,
  MIN_HARVEST_AGE_YEARS,
  MIN_HARVEST_HEIGHT_M,
  MIN_HARVEST_VOLUME_M3_HA,
} from '@latvus/domain/harvest/harvestCandidates.ts';
import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateStandingVolumeM3 } from '@latvus/domain/compartments/compartmentAttributes.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

export function formatHarvestRule({ formatQuantity }: Units): string {
  return (
    `A stand is ready at ${formatQuantity(MIN_HARVEST_VOLUME_M3_HA, 'volumePerArea')} when it is also ` +
    `${formatQuantity(MIN_HARVEST_HEIGHT_M, 'length')} tall or ${MIN_HARVEST_AGE_YEARS.pine} years old ` +
    `(${MIN_HARVEST_AGE_YEARS.birch} for birch and other species).`
  );
}

export function formatHarvestReasons(
  { qualifyingAge, qualifyingHeight }: HarvestCandidate,
  { formatQuantity }: Units,
): string[] {
  const reasons = qualifyingAge ? [`Age ${qualifyingAge.ageYears} ≥ ${qualifyingAge.minimumAgeYears}`] : [];
  if (!qualifyingHeight) return reasons;
  const label = qualifyingHeight.source === 'raster' ? 'Scan height' : 'Height';
  return [
    ...reasons,
    `${label} ${formatQuantity(qualifyingHeight.heightM, 'length')} ≥ ${formatQuantity(MIN_HARVEST_HEIGHT_M, 'length')}`,
  ];
}

/** Total area and standing volume. */
export function formatCompartmentTotals(compartments: readonly Compartment[], { formatQuantity }: Units): string {
  return joinDetails(
    formatQuantity(roundAreaHa(sumAreaM2(compartments)), 'area'),
    formatQuantity(Math.round(calculateStandingVolumeM3(compartments)), 'volume'),
  );
}
