import type { DamageFilter } from '@latvus/domain/damage/damageFilter.ts';
import { sortByDamageNumber } from '@latvus/domain/damage/damageNumbers.ts';
import type { DamageValue } from '@latvus/domain/damage/damageValue.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import { formatNumber, formatQuantity } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../i18n/i18n.ts';
import { formatDate } from './formatDate.ts';
import { formatDateInput } from './forms/dateInput.ts';
import { joinDetails } from './joinDetails.ts';

export function formatDamageNumbers(records: readonly DamageRecord[], numbers: ReadonlyMap<string, string>): string {
  return sortByDamageNumber(records, numbers)
    .map(({ id }) => numbers.get(id))
    .join(', ');
}

/** For example "Spruce · 40 stems × 0.5 m³". Empty for a typed volume without a species. */
export function describeEstimate(record: DamageRecord, unitSystem: UnitSystem): string {
  const { species, damagedPct, stemCount, stemVolumeM3, areaM2 } = record;
  return joinDetails(
    species !== null && t(`records:species.${species}`),
    damagedPct !== null &&
      t(areaM2 > 0 ? 'damage:estimate.areaShare' : 'damage:estimate.standShare', {
        percentage: formatNumber(damagedPct, 1),
      }),
    stemCount !== null &&
      stemVolumeM3 !== null &&
      t('damage:estimate.stems', { count: stemCount, volume: formatQuantity(stemVolumeM3, 'volume', unitSystem) }),
  );
}

/** Null for damage that was observed on the ground. */
export function describeAerialSources({ intactAt, observedAt }: DamageRecord): string | null {
  return intactAt && t('damage:aerialSources', { earlier: formatDate(intactAt), later: formatDate(observedAt) });
}

/** Empty when neither day is set. */
export function describePeriod({ firstDay, lastDay }: DamageFilter): string {
  if (!firstDay && !lastDay) return '';
  const days = { first: formatDateInput(firstDay), last: formatDateInput(lastDay) };
  return t(`damage:period.${firstDay && lastDay ? 'between' : firstDay ? 'since' : 'until'}`, days);
}

/** Names the records that a total volume lacks; null when there are none. */
export function describeMissingVolumes(
  records: readonly DamageRecord[],
  numbers: ReadonlyMap<string, string>,
): string | null {
  const missing = records.filter(({ damagedVolumeM3 }) => damagedVolumeM3 === null);
  if (missing.length === 0) return null;
  return t('damage:list.missingVolumes', { count: missing.length, numbers: formatDamageNumbers(missing, numbers) });
}

/** Names the timber that the values lack; null when there is none. */
export function describeUnpricedTimber({ unpriced }: DamageValue, unitSystem: UnitSystem): string | null {
  if (unpriced.length === 0) return null;
  return t('damage:claim.unpriced', {
    volume: formatQuantity(sumVolumeM3(unpriced), 'volume', unitSystem),
    names: unpriced.map(({ key }) => t(`pricing:timber.${key}`).toLowerCase()).join(', '),
  });
}
