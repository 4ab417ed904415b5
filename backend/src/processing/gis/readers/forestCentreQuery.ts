import type { Database } from 'node-sqlite3-wasm';

import { CURRENT_TREE_STAND_CODE, FELLING_BAN_CODE } from './finnishStand.ts';

/** Gives one FinnishStand with its geometry for each row of `stand`. */
export const FOREST_CENTRE_QUERY = `
  SELECT stand.geometry, stand.standid AS standId, stand.standnumber AS standNumber,
    stand.standnumberextension AS standNumberExtension, treestand.maintreespecies AS mainTreeSpecies,
    treestand.treedatadate AS treeDataDate, summary.age AS age, summary.meanheight AS meanHeight,
    summary.volume AS volume, growthplacedata.fertilityclass AS fertilityClass,
    restriction.cuttingrestriction AS cuttingRestriction
  FROM stand
  LEFT JOIN treestand ON treestand.standid = stand.standid AND treestand.treestandclass = '${CURRENT_TREE_STAND_CODE}'
  LEFT JOIN treestandsummary AS summary ON summary.treestandid = treestand.treestandid
  LEFT JOIN growthplacedata ON growthplacedata.standid = stand.standid
  LEFT JOIN restriction ON restriction.standid = stand.standid AND restriction.cuttingrestriction = '${FELLING_BAN_CODE}'
  GROUP BY stand.id
  ORDER BY stand.id`;

/** True when `database` has every table and column of the Finnish Forest Centre's schema that the query reads. */
export function hasForestCentreSchema(database: Database): boolean {
  try {
    database.prepare(FOREST_CENTRE_QUERY).finalize();
    return true;
  } catch {
    return false;
  }
}
