import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { DamageRecord } from '../records/damageRecord.ts';

/** The undeleted records of one property that a split or a merge can change. */
export interface PropertyRecords {
  compartments: readonly Compartment[];
  actions: readonly Action[];
  damageRecords: readonly DamageRecord[];
}
