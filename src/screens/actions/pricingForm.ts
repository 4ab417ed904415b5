import {
  changePricing,
  hasSinglePrice,
  summarizeAssortments,
  type Pricing,
} from '@latvus/domain/pricing/assortments.ts';
import { sumMoney } from '@latvus/domain/pricing/money.ts';
import { applyListPrices, hasOwnPrices } from '@latvus/domain/pricing/priceListLookup.ts';
import type { Action, ActionType } from '@latvus/domain/records/action.ts';
import type { PriceList } from '@latvus/domain/records/priceList.ts';
import type { Assortment } from '@latvus/domain/records/assortment.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { formatPriceInput, formatVolumeInput } from '../../utils/forms/amountInput.ts';
import { findChangedFields } from '../../utils/forms/formChanges.ts';
import { formatNumberInput } from '../../utils/forms/numberInput.ts';

export type PricingFormValues = Pick<Pricing, 'assortments'> & Record<'volumeM3' | 'pricePerM3' | 'cost', string>;

export function createPricingFormValues(
  { assortments, volumeM3, pricePerM3, cost }: Pricing & Pick<Action, 'cost'>,
  unitSystem: UnitSystem,
): PricingFormValues {
  return {
    // Form values are compared as JSON, and PostgreSQL reorders the keys.
    assortments: assortments.map((line) => ({
      species: line.species,
      grade: line.grade,
      volumeM3: line.volumeM3,
      pricePerM3: line.pricePerM3,
    })),
    volumeM3: formatVolumeInput(volumeM3, unitSystem),
    pricePerM3: formatPriceInput(hasSinglePrice({ assortments }) ? pricePerM3 : sumMoney([pricePerM3]), unitSystem),
    cost: formatNumberInput(cost || null),
  };
}

/** The totals of `prefill` that `values` still show. Their text is rounded, in ft³ enough to change the value. */
export function pickUntouchedTotals(
  values: PricingFormValues,
  prefill: Pricing,
  unitSystem: UnitSystem,
): Partial<Pricing> {
  const texts = createPricingFormValues({ ...prefill, cost: 0 }, unitSystem);
  const names = (['volumeM3', 'pricePerM3'] as const).filter((name) => values[name] === texts[name]);
  return Object.fromEntries(names.map((name) => [name, prefill[name]]));
}

/**
 * The form's assortments with its typed totals applied. The form keeps them unscaled, so that typing a total digit by
 * digit loses none of their proportions. A total that reads as the assortments' own was not typed.
 */
export function applyTypedTotals(
  { assortments, volumeM3, pricePerM3 }: Pick<Pricing, 'assortments'> & Partial<Pricing>,
  unitSystem: UnitSystem,
): Assortment[] {
  if (assortments.length === 0) return assortments;
  const summary = summarizeAssortments(assortments);
  const texts = createPricingFormValues({ ...summary, cost: 0 }, unitSystem);
  const totals = { volumeM3: volumeM3 ?? summary.volumeM3, pricePerM3: pricePerM3 ?? summary.pricePerM3 };
  const typedTexts = createPricingFormValues({ assortments, ...totals, cost: 0 }, unitSystem);
  return changePricing(summary, {
    volumeM3: typedTexts.volumeM3 === texts.volumeM3 ? undefined : volumeM3,
    pricePerM3: typedTexts.pricePerM3 === texts.pricePerM3 ? undefined : pricePerM3,
  }).assortments;
}

/**
 * The values after the action's scope has changed. What still equals `previousPrefill` follows `nextPrefill`, and what
 * was typed is kept.
 */
export function followPrefill(
  values: PricingFormValues,
  previousPrefill: PricingFormValues,
  nextPrefill: PricingFormValues,
): Partial<PricingFormValues> {
  const typedNames = findChangedFields(previousPrefill, values);
  // Assortments that were edited decide the totals, so those stay with them.
  const hasOwnAssortments = typedNames.includes('assortments') && values.assortments.length > 0;
  const keptNames = hasOwnAssortments ? [...typedNames, 'volumeM3', 'pricePerM3'] : typedNames;
  return Object.fromEntries(Object.entries(nextPrefill).filter(([name]) => !keptNames.includes(name)));
}

/** Assortments at the list prices of `type` keep their volumes, and take the list prices of `nextType`. */
export function followListPrices(
  { type, assortments, pricePerM3 }: PricingFormValues & Pick<Action, 'type'>,
  nextType: ActionType,
  priceList: PriceList | undefined,
  unitSystem: UnitSystem,
): Partial<PricingFormValues> {
  const pricing = summarizeAssortments(assortments);
  const isPriceTyped = pricePerM3 !== createPricingFormValues({ ...pricing, cost: 0 }, unitSystem).pricePerM3;
  if (!pricing.volumeM3 || isPriceTyped || hasOwnPrices(pricing, type, priceList)) return {};
  const values = createPricingFormValues({ ...applyListPrices(pricing, nextType, priceList), cost: 0 }, unitSystem);
  return { assortments: values.assortments, pricePerM3: values.pricePerM3 };
}
