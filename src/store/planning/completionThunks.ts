import { type ExceedingCutting, findExceedingCuttings, findFelledPartition } from '@latvus/domain/actions/followUps.ts';
import { createSplitEdits } from '@latvus/domain/compartments/splitCompartment.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { PlanIndex } from '@latvus/domain/timber/PlanIndex.ts';

import { selectRelinkableRecords } from '../compartments/boundaryThunks.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { saveActions } from './actionThunks.ts';
import { selectIsActionOffered } from './planSelectors.ts';
import { selectPlanRecords } from './timberSelectors.ts';

/** The cuttings outside sent proposals that count timber which `doneActions`, all of one property, take. */
export function findAdjustableCuttings(
  state: RootState,
  doneActions: readonly Action[],
  now: Date,
): ExceedingCutting[] {
  if (doneActions.length === 0) return [];
  const index = new PlanIndex(selectPlanRecords(state, doneActions[0].propertyId));
  for (const action of doneActions) index.setAction(action);
  const matches = doneActions
    .flatMap((action) => findExceedingCuttings(action, index.narrowRecords(action.compartmentIds), now))
    .filter(({ action }) => !selectIsActionOffered(state, action));
  return [...new Map(matches.map((match) => [match.action.id, match])).values()];
}

/** Applies each of `changes` to its action's current version, unless a colleague has closed or offered the action meanwhile. */
export function updateOpenActions(changes: readonly (Pick<Action, 'id'> & Partial<Action>)[]): AppThunk {
  return (dispatch, getState) => {
    const actions = changes.flatMap((change) => {
      const action = selectRecord(getState(), 'action', change.id);
      return action && isActionOpen(action) && !selectIsActionOffered(getState(), action)
        ? { ...action, ...change }
        : [];
    });
    return dispatch(saveActions(actions));
  };
}

/** Splits each compartment that `felling` covers in part along the edge of its area. */
export function splitOffFelledParts(felling: Action): AppThunk {
  return async (dispatch, getState, { services, clock }) => {
    for (const compartmentId of felling.compartmentIds) {
      const compartment = selectRecord(getState(), 'compartment', compartmentId);
      const geometries = compartment && findFelledPartition(felling, compartment);
      if (!compartment || !geometries) continue;
      const records = selectRelinkableRecords(getState(), felling.propertyId);
      await dispatch(saveRecords(createSplitEdits(compartment, geometries, records, services.createId, clock.now())));
    }
  };
}
