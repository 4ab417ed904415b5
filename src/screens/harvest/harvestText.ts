import {
  type HarvestCandidate,
  MIN_HARVEST_AGE_YEARS,
  MIN_HARVEST_HEIGHT_M,
  MIN_HARVEST_VOLUME_M3_HA,
} from '@latvus/domain/harvest/harvestCandidates.ts';
import { roundAreaHa } from '@latvus/domain/geometry/area.ts';
import { sumRoundedVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { t } from '../../i18n/i18n.ts';

export function formatHarvestRule({ formatQuantity }: Units): string {
  return t('compartments:harvest.rule', {
    volume: formatQuantity(MIN_HARVEST_VOLUME_M3_HA, 'volumePerArea'),
    height: formatQuantity(MIN_HARVEST_HEIGHT_M, 'length'),
    coniferAge: MIN_HARVEST_AGE_YEARS.pine,
    otherAge: MIN_HARVEST_AGE_YEARS.birch,
  });
}

export function formatHarvestReasons(
  { qualifyingAge, qualifyingHeight }: HarvestCandidate,
  { formatQuantity }: Units,
): string[] {
  const reasons = qualifyingAge ? [t('compartments:harvest.reasons.age', qualifyingAge)] : [];
  if (!qualifyingHeight) return reasons;
  return [
    ...reasons,
    t(`compartments:harvest.reasons.${qualifyingHeight.source}`, {
      height: formatQuantity(qualifyingHeight.heightM, 'length'),
      minimum: formatQuantity(MIN_HARVEST_HEIGHT_M, 'length'),
    }),
  ];
}

/** Total area and standing volume. Each part is rounded first, as the lines of its proposal are. */
export function formatCompartmentTotals(
  parts: readonly { areaM2: number; volumeM3: number }[],
  { formatQuantity }: Units,
): string {
  return joinDetails(
    formatQuantity(
      parts.reduce((sumHa, { areaM2 }) => sumHa + roundAreaHa(areaM2), 0),
      'area',
    ),
    formatQuantity(sumRoundedVolumeM3(parts), 'volume'),
  );
}
