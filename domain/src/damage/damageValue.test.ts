import { expect, it } from 'vitest';

import { createCompartment, createDamage } from '../proposals/test/planRecords.ts';
import { assignDamageNumbers, findNextDamageNumber } from './damageNumbers.ts';
import { divideDamage } from './damageTotals.ts';
import { calculateDamageValue } from './damageValue.ts';

const stand = createCompartment({
  strata: [
    { species: 'spruce', volumeM3Ha: 100, sawlogM3Ha: 80, pulpwoodM3Ha: 20 },
    { species: 'pine', volumeM3Ha: 100, sawlogM3Ha: 40, pulpwoodM3Ha: 60 },
  ],
});
const priceList = {
  finalFellingPrices: {
    'spruce-sawlog': 80,
    'spruce-pulpwood': 30,
    'pine-sawlog': 75,
    'pine-pulpwood': 28,
    unsorted: 55,
  },
  salvageCuttingPrices: { 'spruce-sawlog': 50.5, 'spruce-pulpwood': 0, 'pine-sawlog': 45, unsorted: 35 },
};

function calculateValue(fields, compartment = stand) {
  const parts = divideDamage([createDamage({ damagedVolumeM3: 100, ...fields })], {
    compartments: [compartment],
    actions: [],
  });
  return calculateDamageValue(parts, priceList);
}

it('values a species by its own sawlog share, and takes a listed price of 0 as a price', () => {
  expect(calculateValue({ species: 'spruce' })).toMatchObject({
    valueBefore: 7000,
    salvageValue: 4040,
    loss: 2960,
    unpriced: [],
  });
});

it('leaves timber that lacks one price out of all three values', () => {
  expect(calculateValue({})).toMatchObject({
    valueBefore: 5000,
    salvageValue: 2920,
    loss: 2080,
    unpriced: [{ key: 'pine-pulpwood', volumeM3: 30 }],
  });
});

it('gives a species that the stand lacks the stand’s sawlog share', () => {
  expect(calculateValue({ species: 'birch' }).unpriced).toEqual([
    { key: 'birch-sawlog', volumeM3: 60 },
    { key: 'birch-pulpwood', volumeM3: 40 },
  ]);
});

it('values a stand without assortments as unsorted timber', () => {
  expect(calculateValue({}, createCompartment())).toMatchObject({ valueBefore: 5500, salvageValue: 3500, loss: 2000 });
});

it('numbers records without a number by observation, and tells repeated numbers apart', () => {
  const records = [null, 1, null, 4, 4].map((number, index) =>
    createDamage({ number, observedAt: `2026-05-0${index + 1}T09:00:00Z` }),
  );
  expect([...assignDamageNumbers(records).values()].slice(0, 3)).toEqual(['2', '1', '3']);
  expect([...assignDamageNumbers(records).values()].slice(3).sort()).toEqual(['4a', '4b']);
  expect(findNextDamageNumber(records)).toBe(6);
});
