import {
  changePricing,
  hasSinglePrice,
  summarizeAssortments,
  type Pricing,
} from '@latvus/domain/pricing/assortments.ts';
import { sumMoney } from '@latvus/domain/pricing/money.ts';
import type { Action } from '@latvus/domain/records/action.ts';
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
  return changePricing(summary, {
    volumeM3:
      volumeM3 === undefined || formatVolumeInput(volumeM3, unitSystem) === texts.volumeM3 ? undefined : volumeM3,
    pricePerM3: formatPriceInput(pricePerM3, unitSystem) === texts.pricePerM3 ? undefined : pricePerM3,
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
