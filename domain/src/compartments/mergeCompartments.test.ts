import { expect, test } from 'vitest';

import { createCompartment, createTestRecord } from '../geometry/test/records.ts';
import { createRectangle } from '../geometry/test/shapes.ts';
import { findHarvestCandidates } from '../harvest/harvestCandidates.ts';
import { splitTimber } from '../timber/splitTimber.ts';
import { createMergedCompartment, createMergeEdits } from './mergeCompartments.ts';

const NOW = new Date('2027-01-01T12:00:00Z');

const small = createCompartment('1', createRectangle(0, 0, 100, 100), {
  species: 'birch',
  siteClass: 2,
  ageYears: 40,
  meanHeightM: 12,
  volumeM3Ha: 100,
  inventoryYear: 2020,
  isProtected: true,
  note: 'Spring',
});
const large = createCompartment('2', createRectangle(100, 0, 400, 100), {
  species: 'pine',
  siteClass: 4,
  ageYears: 80,
  meanHeightM: 22,
  volumeM3Ha: 300,
  inventoryYear: 2020,
  note: 'Rocky',
});

test('weights attributes by area, takes the rest from the larger part, and keeps protection and notes', () => {
  expect(createMergedCompartment([small, large], [], NOW)).toMatchObject({
    id: large.id,
    number: '2',
    areaHa: 4,
    species: 'pine',
    siteClass: 4,
    ageYears: 77,
    inventoryYear: 2027,
    meanHeightM: 19.5,
    volumeM3Ha: 250,
    isProtected: true,
    note: 'Rocky\nSpring',
  });
});

test('advances ages of different inventories to the current year', () => {
  expect(createMergedCompartment([{ ...small, inventoryYear: 2000 }, large], [], NOW)).toMatchObject({
    ageYears: 82,
    inventoryYear: 2027,
  });
});

test('a part of unknown volume adds no timber, and its unknown height does not count as 0', () => {
  const parts = [
    createCompartment('1', createRectangle(0, 0, 50, 100), { volumeM3Ha: 400, meanHeightM: 24, ageYears: 80 }),
    createCompartment('2', createRectangle(50, 0, 220, 100)),
  ];
  const merged = createMergedCompartment(parts, [], NOW);
  expect((merged.volumeM3Ha * merged.areaM2) / 10_000).toBeCloseTo(200, 1);
  expect(merged.meanHeightM).toBe(24);
  expect(findHarvestCandidates([merged], [], NOW)).toEqual([]);
  expect(createMergedCompartment(parts, [], NOW, 'unknown').volumeM3Ha).toBeNull();
});

test('a merged part that is split off again has its own volume and growth', () => {
  const parts = [
    { ...small, growthM3Ha: 9 },
    { ...large, growthM3Ha: 3 },
  ];
  const merged = createMergedCompartment(parts, [], NOW);
  expect(parts.map(({ geometry }) => splitTimber(merged, geometry))).toMatchObject([
    { volumeM3Ha: expect.closeTo(100 + 7 * 9), growthM3Ha: expect.closeTo(9), volumeZones: [] },
    { volumeM3Ha: expect.closeTo(300 + 7 * 3), growthM3Ha: expect.closeTo(3), volumeZones: [] },
  ]);
});

test('deletes the smaller part and relinks its actions and damage', () => {
  const actions = [[small.id], [small.id, large.id], [large.id]].map((compartmentIds) =>
    createTestRecord('action', { compartmentIds }),
  );
  const damageRecords = [small, large].map(({ id, geometry }) =>
    createTestRecord('damageRecord', { compartmentId: id, geometry }),
  );
  const compartments = [small, large];
  const edits = createMergeEdits(
    createMergedCompartment(compartments, [], NOW),
    compartments,
    {
      compartments,
      actions,
      locatedRecords: damageRecords.map((record) => ({ entity: 'damageRecord', record })),
    },
    NOW,
  );
  expect(edits.map(({ record }) => record)).toMatchObject([
    { id: large.id, deleted: false },
    { id: small.id, deleted: true },
    { id: actions[0].id, compartmentIds: [large.id], area: small.geometry },
    { id: actions[1].id, compartmentIds: [large.id], area: null },
    { id: actions[2].id, compartmentIds: [large.id], area: large.geometry },
    { id: damageRecords[0].id, compartmentId: large.id },
  ]);
});

test.each([
  ['were reset', 0, 1],
  ['predate the felling', 300, 0],
])('merging a felled part whose attributes %s', (_label, volumeM3Ha, expectedCandidateCount) => {
  const compartments = [
    { ...small, volumeM3Ha },
    { ...large, volumeEnteredAt: volumeM3Ha > 0 ? '2026-12-01T00:00:00.000Z' : null },
  ];
  const felling = createTestRecord('action', {
    type: 'finalFelling',
    status: 'done',
    completedAt: '2026-06-01T00:00:00.000Z',
    compartmentIds: [small.id],
  });
  const [{ record: merged }, , { record: relinkedFelling }] = createMergeEdits(
    createMergedCompartment(compartments, [felling], NOW),
    compartments,
    { compartments, actions: [felling], locatedRecords: [] },
    NOW,
  );
  expect(findHarvestCandidates([merged], [relinkedFelling], NOW)).toHaveLength(expectedCandidateCount);
});
