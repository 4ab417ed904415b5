import { describe, expect, test } from 'vitest';

import { applySavedPrices } from '@latvus/domain/pricing/priceListLookup.ts';
import { summarizeAssortments } from '@latvus/domain/pricing/assortments.ts';

import { applyTypedTotals, createPricingFormValues, followListPrices } from './pricingForm.ts';

const PRICE_LIST = {
  finalFellingPrices: { 'spruce-sawlog': 80, 'spruce-pulpwood': 30, unsorted: 50 },
  thinningPrices: { 'spruce-sawlog': 70, 'spruce-pulpwood': 20, unsorted: 35 },
};

const createAssortments = (sawlogPrice: number, pulpwoodPrice: number) => [
  { species: 'spruce', grade: 'sawlog', volumeM3: 200, pricePerM3: sawlogPrice },
  { species: 'spruce', grade: 'pulpwood', volumeM3: 100, pricePerM3: pulpwoodPrice },
];

describe('when a saved final felling becomes a thinning', () => {
  test.for([
    ['the list price', 50, 35],
    ['the list price that was saved per ft³', 49.9985, 35],
    ['no price', 0, 35],
    ['a typed price', 55, 55],
  ])('%s of %d becomes %d', ([, pricePerM3, expected]) => {
    const prefill = { assortments: [], volumeM3: 90, pricePerM3: 35 };
    const saved = { type: 'finalFelling', assortments: [], volumeM3: 300, pricePerM3 };
    expect(applySavedPrices(prefill, 'thinning', saved, PRICE_LIST)).toEqual({ ...prefill, pricePerM3: expected });
  });

  test.for(['metric', 'imperial'])('its assortments follow the list unless a price was typed (%s)', (unitSystem) => {
    function changeType(assortments, typedValues = {}) {
      const values = createPricingFormValues({ ...summarizeAssortments(assortments), cost: 0 }, unitSystem);
      return followListPrices({ ...values, ...typedValues, type: 'finalFelling' }, 'thinning', PRICE_LIST, unitSystem);
    }
    expect(changeType(createAssortments(80, 30)).assortments).toEqual(createAssortments(70, 20));
    expect(changeType(createAssortments(85, 30))).toEqual({});
    expect(changeType(createAssortments(80, 30), { pricePerM3: '2' })).toEqual({});
  });
});

test('a mean price that a draft converted from ft³ is not taken for a typed one', () => {
  const assortments = createAssortments(80, 30);
  expect(applyTypedTotals({ assortments, volumeM3: 300, pricePerM3: 63.3298 }, 'metric')).toEqual(assortments);
  expect(applyTypedTotals({ assortments, volumeM3: 300, pricePerM3: 63 }, 'metric')).toEqual(createAssortments(63, 63));
});
