import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createAction, createCompartment } from '../proposals/test/planRecords.ts';
import { calculateActionValue } from '../proposals/totals.ts';
import { ASSORTMENT_KINDS, getAssortmentKey } from '../records/assortment.ts';
import { listAvailableTimber } from '../timber/projectPlan.ts';
import { changePricing, resolvePricing, summarizeAssortments } from './assortments.ts';
import { estimateAssortments } from './estimateAssortments.ts';
import { calculateBalance, sumMoney } from './money.ts';
import { fillMissingPrices } from './priceListLookup.ts';
import { listTimberRows } from './timberRows.ts';

const sawlog = { species: 'spruce', grade: 'sawlog', volumeM3: 200, pricePerM3: 80 };
const pulpwood = { species: 'spruce', grade: 'pulpwood', volumeM3: 100, pricePerM3: 30 };
const pricing = summarizeAssortments([sawlog, pulpwood]);
const listField = ({ assortments }, name) => assortments.map((line) => line[name]);

describe('resolvePricing', () => {
  it.each([
    [{ volumeM3: 150 }, [100, 50], [80, 30], 9_500],
    [{ pricePerM3: 50 }, [200, 100], [50, 50], 15_000],
    [{ volumeM3: 100, pricePerM3: 50 }, [66.67, 33.33], [50, 50], 5_000],
    [{ volumeM3: 0 }, [0, 0], [80, 30], 0],
    [{ volumeM3: 1, assortments: [sawlog] }, [200], [80], 16_000],
  ])('applies %j', (changes, volumes, prices, value) => {
    const resolved = resolvePricing({ ...pricing, ...changes }, pricing);
    expect([listField(resolved, 'volumeM3'), listField(resolved, 'pricePerM3')]).toEqual([volumes, prices]);
    expect(calculateActionValue(resolved)).toBe(value);
    expect(resolvePricing(resolved, pricing)).toEqual(resolved);
  });

  it('has the price 0 at zero volume', () => {
    expect(changePricing(pricing, { volumeM3: 0 }).pricePerM3).toBe(0);
  });

  it('keeps the lines equal to their totals, to the cent, at any scale', () => {
    const amount = fc.integer({ min: 0, max: 999_999 }).map((thousandths) => thousandths / 1000);
    const lines = fc.array(fc.record({ volumeM3: amount, pricePerM3: amount }), { minLength: 1, maxLength: 15 });
    fc.assert(
      fc.property(lines, amount, (amounts, volumeM3) => {
        const scaled = changePricing(
          summarizeAssortments(amounts.map((line, index) => ({ ...ASSORTMENT_KINDS[index], ...line }))),
          { volumeM3 },
        );
        const rows = listTimberRows(scaled);
        expect(scaled.volumeM3).toBe(volumeM3);
        expect(sumMoney(rows.map(({ value }) => value))).toBe(calculateActionValue(scaled));
        for (const row of rows) expect(Math.abs(row.value - row.volumeM3 * row.pricePerM3)).toBeLessThan(0.015);
      }),
      { seed: 13, numRuns: 500 },
    );
  });
});

it.each([
  [[sawlog, sawlog], 'only once'],
  [[{ ...sawlog, volumeM3: -1 }], 'Volume must be between'],
  [[{ ...sawlog, grade: 'veneer' }], 'Grade must be'],
  ['sawlog', 'must be a list'],
])('refuses the assortments %j', (assortments, message) => {
  expect(() => createAction({ assortments })).toThrow(message);
});

describe('estimateAssortments', () => {
  function estimateVolumes(volumeM3, ...compartmentFields) {
    const compartments = compartmentFields.map((fields) => createCompartment(fields));
    const action = createAction({ compartmentIds: compartments.map(({ id }) => id) });
    const lines = estimateAssortments(
      volumeM3,
      listAvailableTimber(action, { actions: [], compartments }, new Date(2026, 4, 4)),
    );
    return Object.fromEntries(lines.map((line) => [getAssortmentKey(line), line.volumeM3]));
  }
  const strata = [
    { species: 'pine', volumeM3Ha: 150, sawlogM3Ha: 100, pulpwoodM3Ha: 40 },
    { species: 'birch', volumeM3Ha: 50, sawlogM3Ha: 0, pulpwoodM3Ha: 50 },
  ];

  it('follows the strata', () => {
    expect(estimateVolumes(60, { strata })).toEqual({
      'pine-sawlog': 30,
      'pine-pulpwood': 12,
      'birch-pulpwood': 15,
      'mixed-energyWood': 3,
    });
  });

  it('divides the stand’s sawlog and pulpwood among its species', () => {
    expect(estimateVolumes(200, { sawlogM3Ha: 120 })).toEqual({ 'spruce-sawlog': 120, 'spruce-pulpwood': 80 });
    const ungraded = strata.map(({ species, volumeM3Ha }) => ({ species, volumeM3Ha }));
    expect(estimateVolumes(200, { strata: ungraded, sawlogM3Ha: 120, pulpwoodM3Ha: 80 })).toEqual({
      'pine-sawlog': 90,
      'pine-pulpwood': 60,
      'birch-sawlog': 30,
      'birch-pulpwood': 20,
    });
  });

  it('gives none when a stand has only a total volume', () => {
    expect(estimateVolumes(200, {})).toEqual({});
    expect(estimateVolumes(400, { strata }, {})).toEqual({});
  });
});

it('prices from the list of the kind of cutting, and uses the fallback only without one', () => {
  const priceList = { finalFellingPrices: { 'spruce-sawlog': 82 }, thinningPrices: {} };
  const unpriced = changePricing(pricing, { pricePerM3: 0 });
  expect(listField(fillMissingPrices(unpriced, 'finalFelling', priceList, 50), 'pricePerM3')).toEqual([82, 0]);
  expect(listField(fillMissingPrices(unpriced, 'thinning', priceList, 50), 'pricePerM3')).toEqual([50, 50]);
  expect(fillMissingPrices(pricing, 'finalFelling', priceList)).toEqual(pricing);
});

it.each([
  [13_000, 1_200, 3_009, 14_809],
  [0, 1_200.1, -306.03, -1_506.13],
])('adds VAT to the value %d less the cost %d', (totalValue, totalCost, vatAmount, netAmount) => {
  expect(calculateBalance({ totalValue, totalCost, vatPct: 25.5 })).toMatchObject({ vatAmount, netAmount });
});
