import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { LocatedRecord } from '../records/entityAccess.ts';

/** The undeleted records of one property that a split or a merge can change. */
export interface PropertyRecords {
  compartments: readonly Compartment[];
  actions: readonly Action[];
  locatedRecords: readonly LocatedRecord[];
}
