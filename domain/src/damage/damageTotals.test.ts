import { expect, it } from 'vitest';

import { createDamage, createGridSquare, createCompartment } from '../proposals/test/planRecords.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import { calculateDamageTotals } from './damageTotals.ts';

const stands = [0, 1].map((column) =>
  createCompartment({ number: String(column + 1), geometry: createGridSquare(column) }),
);

function listTotals(...records: Partial<DamageRecord>[]) {
  return calculateDamageTotals(records.map(createDamage), stands)
    .map(({ type, compartmentId, areaM2, volumeM3 }) => {
      const number = stands.find(({ id }) => id === compartmentId)?.number ?? 'outside';
      return `${type} ${number}: ${(areaM2 / 10_000).toFixed(2)} ha, ${volumeM3.toFixed(0)} m³`;
    })
    .sort();
}

it('divides an area and its volume among compartments and the ground outside them', () => {
  expect(
    listTotals(
      { geometry: createGridSquare(0.25), damagedVolumeM3: 100 },
      { type: 'fire', geometry: createGridSquare(1.5), damagedVolumeM3: 10 },
    ),
  ).toEqual([
    'fire 2: 0.50 ha, 5 m³',
    'fire outside: 0.50 ha, 5 m³',
    'storm 1: 0.75 ha, 75 m³',
    'storm 2: 0.25 ha, 25 m³',
  ]);
});

it('counts the ground under overlapping records of one type once', () => {
  expect(listTotals({}, { geometry: createGridSquare(0.5) })).toEqual([
    'storm 1: 1.00 ha, 0 m³',
    'storm 2: 0.50 ha, 0 m³',
  ]);
});

it('keeps the volume of a point whose compartment was deleted', () => {
  const geometry = { type: 'Point' as const, coordinates: [24, 60] };
  expect(listTotals({ geometry, compartmentId: crypto.randomUUID(), damagedVolumeM3: 8 })).toEqual([
    'storm outside: 0.00 ha, 8 m³',
  ]);
});
