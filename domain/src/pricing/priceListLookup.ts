import { roundAreaHa } from '../geometry/area.ts';
import { type Action, type ActionType, getActionMethod, type WorkKind } from '../records/action.ts';
import { getAssortmentKey, type AssortmentKey, type AssortmentKind } from '../records/assortment.ts';
import { isPricedType, isSilviculture, UNSORTED_KEY, type PriceList } from '../records/priceList.ts';
import { changePricing, hasSinglePrice, keepSavedPrices, summarizeAssortments, type Pricing } from './assortments.ts';
import { convertToCents } from './money.ts';

/** One price covers the energy wood of every species. */
export const ENERGY_WOOD_KEY: AssortmentKey = 'mixed-energyWood';

/**
 * Gives the unpriced timber of `pricing` its prices from `priceList`. `fallbackPrice` serves for unsorted timber that
 * the list does not price, and for assortments when the list has no price at all for the kind of cutting.
 */
export function fillMissingPrices(
  pricing: Pricing,
  type: ActionType,
  priceList: PriceList | undefined,
  fallbackPrice = 0,
): Pricing {
  const { [UNSORTED_KEY]: unsortedPrice = fallbackPrice, ...prices } =
    (isPricedType(type) && priceList?.[`${type}Prices`]) || {};
  if (pricing.assortments.length === 0)
    return changePricing(pricing, { pricePerM3: pricing.pricePerM3 || unsortedPrice });
  const getPrice = (kind: AssortmentKind): number =>
    Object.keys(prices).length === 0
      ? unsortedPrice
      : (prices[kind.grade === 'energyWood' ? ENERGY_WOOD_KEY : getAssortmentKey(kind)] ?? 0);
  return summarizeAssortments(
    pricing.assortments.map((line) => ({ ...line, pricePerM3: line.pricePerM3 || getPrice(line) })),
  );
}

/** `pricing` with every price replaced by that of `priceList`. */
export function applyListPrices(pricing: Pricing, type: ActionType, priceList: PriceList | undefined): Pricing {
  return fillMissingPrices(changePricing(pricing, { pricePerM3: 0 }), type, priceList);
}

/** Whether `pricing` has a price other than that of `priceList`, which a user must therefore have chosen. */
export function hasOwnPrices(pricing: Pricing, type: ActionType, priceList: PriceList | undefined): boolean {
  const difference = pricing.pricePerM3 - applyListPrices(pricing, type, priceList).pricePerM3;
  return pricing.pricePerM3 > 0 && convertToCents(difference) !== 0;
}

/** `prefill`, which is for `type`, at the prices of `saved`. Another kind of cutting takes only a single typed price. */
export function applySavedPrices(
  prefill: Pricing,
  type: ActionType,
  saved: Action,
  priceList: PriceList | undefined,
): Pricing {
  const isKept = type === saved.type || (hasSinglePrice(saved) && hasOwnPrices(saved, saved.type, priceList));
  return isKept && !isSilviculture(type) ? keepSavedPrices(prefill, saved) : prefill;
}

/** Uses the area as it is printed, so that the owner can check the product. */
export function calculateListCost(action: WorkKind, areaM2: number, priceList: PriceList | undefined): number {
  const costs = priceList?.costsPerHa ?? {};
  const costPerHa = costs[getActionMethod(action) ?? action.type] ?? costs[action.type] ?? 0;
  return convertToCents(roundAreaHa(areaM2) * costPerHa) / 100;
}
