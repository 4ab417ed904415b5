import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import type { FeatureCollection } from 'geojson';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { getReferencePath, hasReferenceData } from '../../../dev/test/referenceData.ts';
import { createAction, createCompartment } from '../proposals/test/planRecords.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { applyEnteredAttributes } from '../compartments/enteredAttributes.ts';
import { findHarvestCandidates, sortHarvestCandidates } from './harvestCandidates.ts';
import { getMeanHeight } from '../timber/meanHeight.ts';
import { createTimberLookup } from '../timber/standingTimber.ts';

function getAvailability(compartmentFields: Partial<Compartment>, actionFields?: Partial<Action>, currentYear = 2026) {
  const compartment = createCompartment(compartmentFields);
  const actions = actionFields ? [createAction({ compartmentIds: [compartment.id], ...actionFields })] : [];
  return findHarvestCandidates([compartment], actions, new Date(currentYear, 5))[0]?.availability;
}

it.each<[Partial<Compartment>, string | undefined]>([
  [{ ageYears: 60, volumeM3Ha: 150 }, 'ready'],
  [{ volumeM3Ha: 149.9, meanHeightM: 30 }, undefined],
  [{ volumeM3Ha: null }, undefined],
  [{ ageYears: 59 }, undefined],
  [{ ageYears: 59, species: 'mixed' }, undefined],
  [{ ageYears: 59, species: null }, undefined],
  [{ ageYears: 50, species: 'birch' }, 'ready'],
  [{ ageYears: 55, inventoryYear: 2021 }, 'ready'],
  [{ ageYears: null, meanHeightM: 20 }, 'ready'],
  [{ ageYears: 30, meanHeightM: 24, rasterHeightM: 19 }, undefined],
  [{ ageYears: 30, meanHeightM: 15, rasterHeightM: 20 }, 'ready'],
  [{ isProtected: true }, 'protected'],
])('assesses %o as %s', (fields, expected) => {
  expect(getAvailability(fields)).toBe(expected);
});

it.each<[Partial<Action>, string]>([
  [{ status: 'proposed' }, 'fellingOpen'],
  [{ status: 'planned' }, 'fellingOpen'],
  [{ status: 'cancelled' }, 'ready'],
  [{ deleted: true }, 'ready'],
  [{ type: 'thinning' }, 'ready'],
])('assesses a compartment with the action %o as %s', (fields, expected) => {
  expect(getAvailability({}, fields)).toBe(expected);
});

it('sorts by total volume or by volume per hectare', () => {
  const candidates = findHarvestCandidates(
    [createCompartment({ volumeM3Ha: 300 }), createCompartment({ areaM2: 50_000 })],
    [],
    new Date(2026, 5),
  );
  expect(sortHarvestCandidates(candidates, 'totalVolumeM3').map(({ totalVolumeM3 }) => totalVolumeM3)).toEqual([
    1000, 300,
  ]);
  expect(sortHarvestCandidates(candidates, 'volumeM3Ha').map(({ volumeM3Ha }) => volumeM3Ha)).toEqual([300, 200]);
});

it('sorts like a stable comparison sort', () => {
  const volumeArbitrary = fc.oneof(
    fc.nat(3),
    fc.nat(),
    fc.nat().map((litres) => litres / 1000),
  );
  fc.assert(
    fc.property(fc.array(volumeArbitrary, { maxLength: 300, size: 'max' }), (volumes) => {
      const candidates = volumes.map((totalVolumeM3, index) => ({ totalVolumeM3, index }));
      const expected = [...candidates].sort((first, second) => second.totalVolumeM3 - first.totalVolumeM3);
      expect(sortHarvestCandidates(candidates, 'totalVolumeM3')).toEqual(expected);
    }),
    { seed: 1, examples: [[[]], [[5]]] },
  );
});

describe('a felled compartment', () => {
  const felling = { status: 'done', completedAt: '2026-03-01T12:00:00.000Z' } as const;
  const olderScan = { rasterHeightM: 26, rasterAcquiredAt: '2020-06-01T00:00:00.000Z' };

  it('uses the raster only when the scan postdates the felling', () => {
    const compartment = createCompartment({ ...olderScan, meanHeightM: 0 });
    const getHeight = (completedAt: string) => {
      const action = createAction({ ...felling, compartmentIds: [compartment.id], completedAt });
      return getMeanHeight(createTimberLookup([action], new Date(2026, 5))(compartment));
    };
    expect(getHeight(felling.completedAt)).toEqual({ heightM: 0, source: 'entered' });
    expect(getHeight('2019-01-01T00:00:00.000Z')).toEqual({ heightM: 26, source: 'raster' });
  });

  it.each([null, 2026, 2027, 2040])('stays off the list with its old attributes dated %s', (inventoryYear) => {
    expect(getAvailability({ ...olderScan, inventoryYear }, felling, 2040)).toBeUndefined();
  });

  it('returns after a new volume is typed, but not after a note', () => {
    const compartment = createCompartment();
    const editCompartment = (fields: object) =>
      applyEnteredAttributes(compartment, { ...compartment, ...fields }, new Date('2026-04-01'));
    expect(getAvailability(editCompartment({ note: 'Ruts by the road' }), felling)).toBeUndefined();
    expect(getAvailability(editCompartment({ volumeM3Ha: 160 }), felling)).toBe('ready');
  });

  it('returns when the next generation is inventoried', () => {
    expect(getAvailability({ inventoryYear: 2090, ageYears: 65 }, felling, 2090)).toBe('ready');
  });
});

describe.skipIf(!hasReferenceData)('the Nuuksio compartments', () => {
  const readText = (name: string) => readFileSync(getReferencePath(`nuuksio/${name}`), 'utf8');
  const readCandidates = (name: string) => {
    const { features } = JSON.parse(readText(name)) as FeatureCollection;
    const emptyAttributes = { ageYears: null, species: null, volumeM3Ha: null };
    return findHarvestCandidates(
      features.map(({ properties }) => createCompartment({ ...emptyAttributes, ...properties })),
      [],
      new Date(2026, 5),
    );
  };

  it('match all 1,840 expected results', () => {
    const { data: rows } = Papa.parse<Record<string, string>>(readText('expected.csv').trim(), { header: true });
    const numbers = new Set(readCandidates('sheet.geojson').map(({ compartment }) => compartment.number));
    expect(rows).toHaveLength(1840);
    expect(rows.filter((row) => numbers.has(row.number) !== (row.meets_harvest_rule === '1'))).toEqual([]);
  });

  it('give 92 ready and 8 protected on the estate', () => {
    const candidates = readCandidates('estate.geojson');
    expect(candidates.filter(({ availability }) => availability === 'ready')).toHaveLength(92);
    expect(candidates.filter(({ availability }) => availability === 'protected')).toHaveLength(8);
  });
});
