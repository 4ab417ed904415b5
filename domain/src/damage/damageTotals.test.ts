import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateAreaM2, sumAreaM2 } from '../geometry/area.ts';
import { createCompartment } from '../geometry/test/records.ts';
import { createPosition, createRectangle, parsePath, PROPERTY_OPTIONS } from '../geometry/test/shapes.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import { createDamage } from '../proposals/test/planRecords.ts';
import { prepareRecord } from '../records/prepareRecord.ts';
import { uniteGeometries } from '../timber/partitionGeometry.ts';
import { calculateCoveredVolumeM3, estimateShareM3, relocateDamage } from './damageEstimate.ts';
import { calculateStocking } from './damageGround.ts';
import { findOverlappingRecords } from './damageOverlap.ts';
import { divideDamage, groupByCompartment } from './damageTotals.ts';

const compartments = [300, 0, 100, null].map((volumeM3Ha, index) =>
  createCompartment(String(index + 1), createRectangle(100 * index, 0, 100 * index + 100, 100), { volumeM3Ha }),
);
const plan = { compartments, actions: [] };
const createArea = (west, east, damagedVolumeM3, fields = {}) =>
  createDamage({ geometry: createRectangle(west, 0, east, 100), damagedVolumeM3, ...fields });
const createPoint = (eastM, damagedVolumeM3, fields = {}) =>
  createDamage({
    geometry: { type: 'Point', coordinates: createPosition(eastM, 50) },
    compartmentId: compartments[Math.floor(eastM / 100)].id,
    damagedVolumeM3,
    ...fields,
  });
const windthrow = createArea(72, 142, 84);

function listTotals(...records) {
  return [...groupByCompartment(divideDamage(records, plan)).values()]
    .map(
      (parts) =>
        `${parts[0].timber?.compartment.number ?? 'outside'}: ${(sumAreaM2(parts) / 10_000).toFixed(2)} ha, ${sumVolumeM3(parts).toFixed(0)} m³`,
    )
    .sort();
}

it('divides an area by the standing volume that it covers', () => {
  expect(calculateCoveredVolumeM3(windthrow, plan)).toBe(84);
  expect(listTotals(windthrow)).toEqual(['1: 0.28 ha, 84 m³', '2: 0.42 ha, 0 m³']);
  expect(listTotals(createArea(50, 250, 100))).toEqual(['1: 0.50 ha, 75 m³', '2: 1.00 ha, 0 m³', '3: 0.50 ha, 25 m³']);
});

it('gives ground of unknown volume only what exceeds the known timber', () => {
  expect(listTotals(createArea(-50, 10, 30))).toEqual(['1: 0.10 ha, 30 m³', 'outside: 0.50 ha, 0 m³']);
  expect(listTotals(createArea(290, 450, 70))).toEqual([
    '3: 0.10 ha, 10 m³',
    '4: 1.00 ha, 40 m³',
    'outside: 0.50 ha, 20 m³',
  ]);
  expect(listTotals(createArea(110, 120, 5))).toEqual(['2: 0.10 ha, 5 m³']);
});

it.each([
  ['the same area', createArea(72, 142, 84)],
  ['its wooded part', createArea(72, 100, 84)],
  ['a point inside it', createPoint(80, 10)],
  [
    'a track inside it',
    createDamage({ geometry: { type: 'LineString', coordinates: parsePath('75,10 130,90') }, damagedVolumeM3: 9 }),
  ],
])('counts an area once when %s is recorded too, and finds the repeat', (_name, repeat) => {
  expect(listTotals(windthrow, repeat)).toEqual(listTotals(windthrow));
  expect(findOverlappingRecords(repeat, [windthrow, repeat])).toEqual([windthrow]);
  expect(findOverlappingRecords(windthrow, [windthrow, repeat])).toEqual([repeat]);
  expect(findOverlappingRecords({ ...repeat, type: 'insect' }, [windthrow])).toEqual([]);
});

it('gives overlapping ground the highest m³/ha', () => {
  expect(listTotals(createArea(0, 60, 30), createArea(40, 100, 120))).toEqual(['1: 1.00 ha, 140 m³']);
});

it('counts the part of a track outside an area, and a point in an area that has no volume', () => {
  const track = createDamage({
    geometry: { type: 'LineString', coordinates: parsePath('62,50 102,50') },
    damagedVolumeM3: 20,
  });
  expect(listTotals(windthrow, track)[0]).toBe('1: 0.28 ha, 89 m³');
  expect(listTotals(createArea(0, 50, null), createPoint(10, 8))).toEqual(['1: 0.50 ha, 8 m³']);
});

it('keeps the volume of a point whose compartment was deleted', () => {
  expect(listTotals(createPoint(10, 8, { compartmentId: crypto.randomUUID() }))).toEqual(['outside: 0.00 ha, 8 m³']);
});

it('counts ground once, and no more or less volume than was recorded, for any overlapping areas', () => {
  const areaArbitrary = fc.tuple(
    fc.integer({ min: -5, max: 42 }),
    fc.integer({ min: -3, max: 8 }),
    fc.integer({ min: 2, max: 20 }),
    fc.nat(200),
  );
  fc.assert(
    fc.property(fc.array(areaArbitrary, { minLength: 1, maxLength: 4 }), (areas) => {
      const records = areas.map(([column, row, width, damagedVolumeM3]) =>
        createDamage({
          geometry: createRectangle(10 * column, 10 * row, 10 * (column + width), 10 * row + 50),
          damagedVolumeM3,
        }),
      );
      const volumes = records.map(({ damagedVolumeM3 }) => damagedVolumeM3);
      const parts = divideDamage(records, plan);
      expect(sumAreaM2(parts)).toBeCloseTo(
        calculateAreaM2(uniteGeometries(records.map(({ geometry }) => geometry))),
        -1,
      );
      expect(sumVolumeM3(parts)).toBeGreaterThan(Math.max(...volumes) - 0.01);
      expect(sumVolumeM3(parts)).toBeLessThan(volumes.reduce((sum, volume) => sum + volume) + 0.01);
      const repeated = [...records, { ...records[0], id: crypto.randomUUID() }];
      expect(sumVolumeM3(divideDamage(repeated, plan))).toBeCloseTo(sumVolumeM3(parts));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});

it('keeps the stored stocking when the stands are measured again, but not for another outline', () => {
  const saved = prepareRecord('damageRecord', { ...windthrow, stocking: calculateStocking(windthrow, plan) });
  const cleared = { compartments: compartments.map((compartment) => ({ ...compartment, volumeM3Ha: 0 })), actions: [] };
  expect(divideDamage([saved], cleared).map(({ volumeM3 }) => volumeM3)).toEqual([84, 0]);
  expect(prepareRecord('damageRecord', { ...saved, geometry: createRectangle(0, 0, 50, 50) }).stocking).toBeNull();
});

it('takes a percentage of the timber under an area, or of a point’s compartment', () => {
  expect(
    [windthrow, createPoint(10, null), createPoint(350, null)].map((record) => estimateShareM3(record, 10, plan)),
  ).toEqual([8.4, 30, null]);
});

it.each([
  ['a percentage', { damagedVolumeM3: 42, damagedPct: 50 }, 25],
  ['all the timber', {}, 50],
  ['a typed volume', { damagedVolumeM3: 40 }, 40],
  ['no volume', { damagedVolumeM3: null }, null],
])('relocates an area with %s', (_name, fields, expectedM3) => {
  const location = { geometry: createRectangle(200, 0, 250, 100), accuracyM: null };
  expect(relocateDamage({ ...windthrow, ...fields }, location, plan)).toMatchObject({
    damagedVolumeM3: expectedM3,
    compartmentId: compartments[2].id,
  });
});
