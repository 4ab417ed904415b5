import { ASSORTMENT_KINDS, getAssortmentKey, type AssortmentKey } from '../records/assortment.ts';
import { UNSORTED_KEY } from '../records/priceList.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import type { Pricing } from './assortments.ts';
import { distributeInteger } from './distribution.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import { convertToCents, sumMoney } from './money.ts';

export type TimberKey = AssortmentKey | typeof UNSORTED_KEY;

/** In the order in which they are listed. */
export const TIMBER_KEYS: readonly TimberKey[] = [...ASSORTMENT_KINDS.map(getAssortmentKey), UNSORTED_KEY];

export interface TimberRow {
  key: TimberKey;
  volumeM3: number;
  pricePerM3: number;
  value: number;
}

/** One row for each assortment, or one unsorted row. Their values add up to that of `pricing` to the cent. */
export function listTimberRows({ assortments, volumeM3, pricePerM3 }: Pricing): TimberRow[] {
  const valueCents = convertToCents(volumeM3 * pricePerM3);
  if (assortments.length === 0) return [{ key: UNSORTED_KEY, volumeM3, pricePerM3, value: valueCents / 100 }];
  const shares = distributeInteger(
    valueCents,
    assortments.map((line) => line.volumeM3 * line.pricePerM3),
  );
  return assortments.map((line, index) => ({
    key: getAssortmentKey(line),
    volumeM3: line.volumeM3,
    pricePerM3: line.pricePerM3,
    value: shares[index] / 100,
  }));
}

/** The sum of each assortment that has volume in `lines`, with its mean price. */
export function sumTimberRows(lines: readonly Pricing[]): TimberRow[] {
  const rowsByKey = groupByKey(lines.flatMap(listTimberRows), ({ key }) => key);
  return TIMBER_KEYS.flatMap((key) => {
    const rows = rowsByKey.get(key) ?? [];
    const volumeM3 = sumVolumeM3(rows);
    if (volumeM3 === 0) return [];
    const pricePerM3 = rows.reduce((sum, row) => sum + row.volumeM3 * row.pricePerM3, 0) / volumeM3;
    return { key, volumeM3, pricePerM3, value: sumMoney(rows.map(({ value }) => value)) };
  });
}

/** The assortments that have volume and no price, in those of `lines` that are otherwise priced. */
export function listUnpricedKeys(lines: readonly Pricing[]): TimberKey[] {
  const rows = lines.filter(({ pricePerM3 }) => pricePerM3 > 0).flatMap(listTimberRows);
  return TIMBER_KEYS.filter((key) => rows.some((row) => row.key === key && row.volumeM3 > 0 && row.pricePerM3 === 0));
}
