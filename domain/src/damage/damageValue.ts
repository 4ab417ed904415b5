import { distributeVolumeM3 } from '../pricing/distribution.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import { estimateAssortments } from '../pricing/estimateAssortments.ts';
import { sumMoney } from '../pricing/money.ts';
import { fillMissingPrices } from '../pricing/priceListLookup.ts';
import { TIMBER_KEYS, type TimberKey } from '../pricing/timberRows.ts';
import { ASSORTMENT_KINDS, getAssortmentKey } from '../records/assortment.ts';
import { type PricedType, type PriceList, UNSORTED_KEY } from '../records/priceList.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import type { DamagePart } from './damageTotals.ts';

/** Large enough that whole m³ give each assortment's share precisely. */
const SAMPLE_VOLUME_M3 = 1_000_000;

interface TimberVolume {
  key: TimberKey;
  volumeM3: number;
}

interface Values {
  valueBefore: number;
  salvageValue: number;
  loss: number;
}

export interface ValueRow extends TimberVolume, Values {
  priceBefore: number;
  salvagePrice: number;
}

export interface DamageValue extends Values {
  rows: ValueRow[];
  /** Timber that lacks one of its two prices, and is in none of the values. */
  unpriced: TimberVolume[];
}

/** In the stand's proportions. A record's species takes all sawlog and pulpwood, in that species' own proportion. */
function dividePart({ record: { species }, timber, areaM2, volumeM3 }: DamagePart): TimberVolume[] {
  const lines = timber ? estimateAssortments(SAMPLE_VOLUME_M3, [{ ...timber, timber, areaM2, volumeM3 }]) : [];
  if (lines.length === 0) return [{ key: UNSORTED_KEY, volumeM3 }];
  const roundwood = lines.filter(({ grade }) => grade !== 'energyWood');
  const ownRoundwood = roundwood.filter((line) => line.species === species);
  const model = ownRoundwood.length > 0 ? ownRoundwood : roundwood;
  const scale = sumVolumeM3(roundwood) / sumVolumeM3(model);
  return [
    ...model.map((line) => ({ ...line, species: species ?? line.species, volumeM3: line.volumeM3 * scale })),
    ...lines.filter(({ grade }) => grade === 'energyWood'),
  ].map((line) => ({ key: getAssortmentKey(line), volumeM3: (volumeM3 * line.volumeM3) / SAMPLE_VOLUME_M3 }));
}

/** The volume of `parts` by assortment, in hundredths of m³ that add up to their total. */
export function listDamagedTimber(parts: readonly DamagePart[]): TimberVolume[] {
  const sharesByKey = groupByKey(parts.flatMap(dividePart), ({ key }) => key);
  const volumes = distributeVolumeM3(
    Number(sumVolumeM3(parts).toFixed(2)),
    TIMBER_KEYS.map((key) => sumVolumeM3(sharesByKey.get(key) ?? [])),
  );
  return TIMBER_KEYS.map((key, index) => ({ key, volumeM3: volumes[index] })).filter(({ volumeM3 }) => volumeM3 > 0);
}

/** The price that an action would get. Undefined when the list has none, which differs from a listed price of 0. */
function findPrice(key: TimberKey, type: PricedType, priceList: PriceList | undefined): number | undefined {
  const unit = { volumeM3: 1, pricePerM3: 0 };
  const assortments = ASSORTMENT_KINDS.filter((kind) => getAssortmentKey(kind) === key).map((kind) => ({
    ...kind,
    ...unit,
  }));
  return fillMissingPrices({ ...unit, assortments }, type, priceList).pricePerM3 || priceList?.[`${type}Prices`][key];
}

/** The damaged timber at the list's final felling prices, and at its salvage prices. The loss is their difference. */
export function calculateDamageValue(parts: readonly DamagePart[], priceList: PriceList | undefined): DamageValue {
  const rows: ValueRow[] = [];
  const unpriced: TimberVolume[] = [];
  for (const timber of listDamagedTimber(parts)) {
    const priceBefore = findPrice(timber.key, 'finalFelling', priceList);
    const salvagePrice = findPrice(timber.key, 'salvageCutting', priceList);
    if (priceBefore === undefined || salvagePrice === undefined) {
      unpriced.push(timber);
      continue;
    }
    const [valueBefore, salvageValue] = [priceBefore, salvagePrice].map((price) => sumMoney([timber.volumeM3 * price]));
    rows.push({
      ...timber,
      priceBefore,
      salvagePrice,
      valueBefore,
      salvageValue,
      loss: sumMoney([valueBefore, -salvageValue]),
    });
  }
  const sumField = (field: keyof Values): number => sumMoney(rows.map((row) => row[field]));
  return {
    rows,
    unpriced,
    valueBefore: sumField('valueBefore'),
    salvageValue: sumField('salvageValue'),
    loss: sumField('loss'),
  };
}
