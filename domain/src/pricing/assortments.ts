import type { Action } from '../records/action.ts';
import { getAssortmentKey, type Assortment } from '../records/assortment.ts';
import { isSilviculture } from '../records/priceList.ts';
import { distributeVolumeM3 } from './distribution.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';

export type Pricing = Pick<Action, 'assortments' | 'volumeM3' | 'pricePerM3'>;

/** The mean price is not rounded, so that volumeM3 × pricePerM3 is the value of `assortments`. */
export function summarizeAssortments(assortments: Assortment[]): Pricing {
  const volumeM3 = sumVolumeM3(assortments);
  if (volumeM3 === 0) return { assortments, volumeM3, pricePerM3: 0 };
  const value = assortments.reduce((sum, line) => sum + line.volumeM3 * line.pricePerM3, 0);
  return {
    assortments,
    volumeM3,
    pricePerM3: hasSinglePrice({ assortments }) ? assortments[0].pricePerM3 : value / volumeM3,
  };
}

export function hasSinglePrice({ assortments }: Pick<Pricing, 'assortments'>): boolean {
  return assortments.every(({ pricePerM3 }) => pricePerM3 === assortments[0].pricePerM3);
}

/** Sets the total volume, by scaling the assortments, and one price for all of them. Either may be left out. */
export function changePricing(
  pricing: Pricing,
  { volumeM3, pricePerM3 }: Partial<Omit<Pricing, 'assortments'>>,
): Pricing {
  const { assortments } = pricing;
  if (assortments.length === 0) {
    return { assortments, volumeM3: volumeM3 ?? pricing.volumeM3, pricePerM3: pricePerM3 ?? pricing.pricePerM3 };
  }
  const previousVolumes = assortments.map((line) => line.volumeM3);
  const volumes = volumeM3 === undefined ? previousVolumes : distributeVolumeM3(volumeM3, previousVolumes);
  return summarizeAssortments(
    assortments.map((line, index) => ({
      ...line,
      volumeM3: volumes[index],
      pricePerM3: pricePerM3 ?? line.pricePerM3,
    })),
  );
}

/** Independent of key order, which PostgreSQL does not keep. */
export function serializeAssortments({ assortments }: Pick<Pricing, 'assortments'>): string {
  return assortments.map((line) => [getAssortmentKey(line), line.volumeM3, line.pricePerM3].join(' ')).join();
}

/** Makes the totals of `edited` agree with its assortments. Changed assortments decide; otherwise the changed totals do. */
export function resolvePricing(edited: Pricing, previous: Pricing | undefined): Pricing {
  if (!previous || serializeAssortments(edited) !== serializeAssortments(previous)) return changePricing(edited, {});
  return changePricing(edited, {
    volumeM3: edited.volumeM3 === previous.volumeM3 ? undefined : edited.volumeM3,
    pricePerM3: edited.pricePerM3 === previous.pricePerM3 ? undefined : edited.pricePerM3,
  });
}

/** False for silviculture, unless it has been given a volume or a price. */
export function hasTimber({ type, volumeM3, pricePerM3 }: Pick<Action, 'type' | 'volumeM3' | 'pricePerM3'>): boolean {
  return !isSilviculture(type) || volumeM3 > 0 || pricePerM3 > 0;
}

/** `pricing` at the prices of `saved`, for the assortments that `saved` prices. */
export function keepSavedPrices(pricing: Pricing, saved: Pricing): Pricing {
  if (saved.assortments.length === 0 || pricing.assortments.length === 0) {
    return { assortments: [], volumeM3: pricing.volumeM3, pricePerM3: saved.pricePerM3 };
  }
  const pricesByKey = new Map(saved.assortments.map((line) => [getAssortmentKey(line), line.pricePerM3]));
  const singlePrice = hasSinglePrice(saved) ? saved.assortments[0].pricePerM3 : undefined;
  return summarizeAssortments(
    pricing.assortments.map((line) => ({
      ...line,
      pricePerM3: singlePrice ?? pricesByKey.get(getAssortmentKey(line)) ?? line.pricePerM3,
    })),
  );
}
