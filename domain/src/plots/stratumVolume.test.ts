import { copyFileSync, chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import sqlite from 'node-sqlite3-wasm';
import { expect, onTestFinished, test } from 'vitest';

import { getReferencePath, hasReferenceData } from '../../../dev/test/referenceData.ts';
import { PROPERTY_OPTIONS } from '../geometry/test/shapes.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { calculateStemsPerHa, calculateStratumVolumes } from './stratumVolume.ts';

test.each([
  ['pine', 14, 26, 21, 138.2, 312, 108.3, [0.8, 0.8, 0.63, 0.3]],
  ['spruce', 20, 24, 20, 190.9, 592, 132.5, [0.98, 0.98, 0.9, 0.9]],
  ['birch', 6, 20, 19, 52.3, 235, 18.4, [0.68, 0.68, 0.3, 0.3]],
])(
  'the worked example for %s',
  (species, basalAreaM2Ha, meanDiameterCm, meanHeightM, volumeM3Ha, stemsPerHa, sawlogSizedM3Ha, qualityFactors) => {
    const stratum = { species, basalAreaM2Ha, meanDiameterCm, meanHeightM };
    expect(calculateStemsPerHa(stratum)).toBeCloseTo(stemsPerHa, 0);
    [null, 4, 5, 7].forEach((fertilityClass, index) => {
      const volumes = calculateStratumVolumes(stratum, fertilityClass);
      expect(volumes.volumeM3Ha).toBeCloseTo(volumeM3Ha, 1);
      expect(volumes.sawlogM3Ha / qualityFactors[index]).toBeCloseTo(sawlogSizedM3Ha, 1);
    });
  },
);

test('a stratum under 3 m has no volume', () => {
  const stratum = { species: 'pine', basalAreaM2Ha: 2, meanDiameterCm: 3, meanHeightM: 2.9 };
  expect(calculateStratumVolumes(stratum, null)).toEqual({ volumeM3Ha: 0, sawlogM3Ha: 0, pulpwoodM3Ha: 0 });
});

test('for any dimensions the assortments are finite, not negative and within the volume', () => {
  const createTenths = (maximum) => fc.nat(maximum * 10).map((value) => value / 10);
  const strata = fc.record({
    species: fc.constantFrom('pine', 'spruce', 'birch', 'other'),
    basalAreaM2Ha: createTenths(200),
    meanDiameterCm: createTenths(150),
    meanHeightM: createTenths(60),
  });
  fc.assert(
    fc.property(strata, (stratum) => {
      const { volumeM3Ha, sawlogM3Ha, pulpwoodM3Ha } = calculateStratumVolumes(stratum, null);
      expect(Number.isFinite(volumeM3Ha)).toBe(true);
      expect(Math.min(sawlogM3Ha, pulpwoodM3Ha)).toBeGreaterThanOrEqual(0);
      expect(sawlogM3Ha + pulpwoodM3Ha).toBeLessThanOrEqual(volumeM3Ha);
    }),
    PROPERTY_OPTIONS,
  );
});

function readReferenceStrata() {
  // SQLite needs a writable directory for its lock.
  const directory = mkdtempSync(join(tmpdir(), 'latvus-strata-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'stands.gpkg');
  copyFileSync(getReferencePath('nuuksio/MV_L4132D.gpkg'), path);
  chmodSync(path, 0o600);
  const database = new sqlite.Database(path);
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const rows = database.all(`
    SELECT standid, fertilityclass, volume, sawlogvolume,
      CASE treespecies WHEN 1 THEN 'pine' WHEN 2 THEN 'spruce' ELSE 'birch' END AS species,
      basalarea AS basalAreaM2Ha, meandiameter AS meanDiameterCm, meanheight AS meanHeightM
    FROM treestratum JOIN treestand USING (treestandid) JOIN growthplacedata USING (standid)
    WHERE treestandclass = 2`);
  database.close();
  return rows;
}

test.skipIf(!hasReferenceData)(
  "volume is within 2% and sawlog share within 10 points of the Forest Centre's at p90",
  () => {
    const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
    const errors = [...groupByKey(readReferenceStrata(), (row) => row.standid).values()]
      .filter((strata) => sumField(strata, 'volume') >= 50)
      .map((strata) => {
        const modelled = strata.map((stratum) => calculateStratumVolumes(stratum, stratum.fertilityclass));
        const [volumeM3Ha, expectedM3Ha] = [sumField(modelled, 'volumeM3Ha'), sumField(strata, 'volume')];
        return {
          volumePct: 100 * Math.abs(volumeM3Ha / expectedM3Ha - 1),
          sawlogPoints:
            100 *
            Math.abs(sumField(modelled, 'sawlogM3Ha') / volumeM3Ha - sumField(strata, 'sawlogvolume') / expectedM3Ha),
        };
      });
    const findP90 = (field) =>
      errors.map((error) => error[field]).sort((first, second) => first - second)[Math.floor(errors.length * 0.9)];
    expect(errors).toHaveLength(1740);
    expect(findP90('volumePct')).toBeLessThan(2);
    expect(findP90('sawlogPoints')).toBeLessThan(10);
  },
);
