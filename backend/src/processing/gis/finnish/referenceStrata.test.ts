import { chmodSync, copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sqlite from 'node-sqlite3-wasm';
import { expect, onTestFinished, test } from 'vitest';

import { sumField } from '@latvus/domain/plots/plotValues.ts';
import { calculateStratumVolumes } from '@latvus/domain/plots/stratumVolume.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { getReferencePath, hasReferenceData } from '../../../../../dev/test/referenceData.ts';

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
