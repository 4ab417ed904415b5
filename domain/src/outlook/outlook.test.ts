import fc from 'fast-check';
import { expect, it } from 'vitest';

import { estimateActionVolumeM3 } from '../actions/volumeEstimate.ts';
import { createAction, createCompartment } from '../proposals/test/planRecords.ts';
import { calculateOutlook } from './outlook.ts';

const NOW = new Date(2027, 0, 15);
const MEASUREMENT = { inventoryYear: 2026, volumeEnteredAt: '2026-08-01T12:00:00.000Z' };

it('grows each stand, cuts it in its year, and lists the years without work too', () => {
  const thinned = createCompartment({ ...MEASUREMENT, growthM3Ha: 10, ageYears: 35 });
  const felled = createCompartment({ ...MEASUREMENT, growthM3Ha: 5 });
  const compartments = [thinned, felled, createCompartment({ volumeM3Ha: null, ageYears: null, areaM2: 5000 })];
  const actions = [
    { type: 'thinning', plannedYear: 2025, compartmentIds: [thinned.id], volumeM3: 60, pricePerM3: 30.5 },
    { plannedYear: 2030, compartmentIds: [felled.id], volumeM3: 215 },
    { type: 'planting', plannedYear: 2031, compartmentIds: [felled.id], cost: 1200.5 },
    { type: 'cleaning', plannedYear: 2035, compartmentIds: [felled.id] },
    { type: 'cleaning', plannedYear: 2036, compartmentIds: [felled.id] },
    { plannedYear: 2037, compartmentIds: [thinned.id], volumeM3: 900, pricePerM3: 60 },
    { plannedYear: 2028, compartmentIds: [thinned.id], volumeM3: 100, pricePerM3: 60, status: 'cancelled' },
  ].map(createAction);
  const outlook = calculateOutlook({ actions, compartments }, NOW);

  expect(outlook.planYears.map(({ netValue }) => netValue)).toEqual([1830, 0, 0, 0, -1200.5, 0, 0, 0, 0, 0]);
  expect(outlook.timberYears.map(({ volumeM3 }) => volumeM3)).toEqual([
    355, 370, 385, 180, 190, 200, 210, 220, 230, 240,
  ]);
  expect(outlook.timberYears[3]).toEqual({ year: 2030, growthM3: 10, removalM3: 215, volumeM3: 180 });
  expect(outlook.ageClasses.map(({ startAreaHa }) => startAreaHa)).toEqual([0, 1, 0, 1, 0, 0, 0, 0.5]);
  expect(outlook.ageClasses.map(({ endAreaHa }) => endAreaHa)).toEqual([1, 0, 1, 0, 0, 0, 0, 0.5]);
  expect(outlook).toMatchObject({
    startVolumeM3: 400,
    totals: { totalVolumeM3: 275, totalValue: 1830, totalCost: 1200.5, netValue: 629.5 },
    laterActionCount: 1,
    overCuts: [],
    missingAreasM2: { volume: 5000, growth: 5000, price: 10_000, cost: 10_000 },
  });
});

it('finds no over-cut on any later day in a final felling that was prefilled after the growing season', () => {
  const compartments = [createCompartment({ ...MEASUREMENT, growthM3Ha: 10 })];
  const felling = createAction({ plannedYear: 2029, compartmentIds: [compartments[0].id] });
  const volumeM3 = estimateActionVolumeM3(felling, { actions: [], compartments }, new Date(2027, 8, 15));
  const records = { actions: [{ ...felling, volumeM3 }], compartments };
  for (let month = 8; month < 48; month++)
    expect(calculateOutlook(records, new Date(2027, month, 15)).overCuts).toEqual([]);
});

it('names the stands that are cut despite a ban, or planted before their felling', () => {
  const compartments = [{ isProtected: true }, { cuttingRestriction: 'noFinalFelling' }, {}, {}].map(createCompartment);
  const ids = compartments.map(({ id }) => id);
  const actions = [
    { plannedYear: 2030, compartmentIds: ids },
    { type: 'planting', plannedYear: 2029, compartmentIds: [ids[2]] },
    { type: 'planting', plannedYear: 2030, compartmentIds: [ids[3]] },
  ].map(createAction);
  expect(calculateOutlook({ actions, compartments }, NOW).conflictingIds).toEqual({
    protected: [ids[0]],
    restricted: [ids[1]],
    plantedEarly: [ids[2]],
  });
});

it('removes exactly what the prefilled cuttings of later years take', () => {
  const standArbitrary = fc.record({
    volumeM3Ha: fc.nat(500),
    growthM3Ha: fc.nat(14),
    plannedYear: fc.integer({ min: 2024, max: 2036 }),
    type: fc.constantFrom('thinning', 'finalFelling'),
  });
  const property = fc.property(fc.array(standArbitrary), fc.nat(11), (stands, month) => {
    const now = new Date(2027, month, 15);
    const compartments = stands.map((stand) => createCompartment({ ...MEASUREMENT, ...stand }));
    const actions = stands
      .map((stand, index) => createAction({ ...stand, compartmentIds: [compartments[index].id] }))
      .map((action) => ({ ...action, volumeM3: estimateActionVolumeM3(action, { actions: [], compartments }, now) }));
    const { timberYears, planYears, overCuts } = calculateOutlook({ actions, compartments }, now);
    expect(timberYears.map(({ removalM3 }) => removalM3)).toEqual(planYears.map(({ totalVolumeM3 }) => totalVolumeM3));
    expect(overCuts).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
