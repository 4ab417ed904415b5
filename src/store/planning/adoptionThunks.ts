import { createSelector } from '@reduxjs/toolkit';
import { v5 as deriveUuid } from 'uuid';

import { listRecommendedWork, type RecommendedWork } from '@latvus/domain/actions/recommendations.ts';
import { calculateListCost } from '@latvus/domain/pricing/priceListLookup.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { listChangedFields } from '@latvus/domain/sync/fieldGroups.ts';

import { t } from '../../i18n/i18n.ts';
import { selectCurrentTime } from '../core/clockSelectors.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectPropertyVersions, selectRecord, selectRecordVersion } from '../records/recordSelectors.ts';
import { saveGroups, saveSeparately } from '../records/recordThunks.ts';
import { createActionEdit, selectDefaultPrices } from './actionThunks.ts';
import { selectPriceList, selectUnreservedActions } from './planSelectors.ts';
import { selectPlanningTimeMs } from './timberSelectors.ts';

export const selectRecommendedWork = createSelector(
  [
    (state: RootState, propertyId: string) => selectPropertyVersions(state, 'action', propertyId),
    (state: RootState, propertyId: string) => selectPropertyVersions(state, 'compartment', propertyId),
    selectPlanningTimeMs,
  ],
  (actions, compartments, timeMs) => listRecommendedWork({ actions, compartments }, new Date(timeMs)),
);

function createAdoptedAction(state: RootState, work: RecommendedWork): Action {
  const { type, plannedYear, recommendation, compartments, areaM2 } = work;
  // Every phone derives the same id, so two users who adopt a recommendation make one action.
  const id = deriveUuid(work.key, deriveUuid.URL);
  return createRecord('action', {
    id,
    changeId: selectRecordVersion(state, 'action', id)?.changeId,
    propertyId: compartments[0].propertyId,
    compartmentIds: compartments.map((compartment) => compartment.id),
    type,
    plannedYear,
    status: 'planned',
    ...selectDefaultPrices(state, type, work),
    cost: calculateListCost(work, areaM2, selectPriceList(state)),
    note: recommendation.method ? t(`compartmentRules:methods.${recommendation.method}`) : '',
    recommendation,
    updatedAt: selectCurrentTime(state).toISOString(),
  });
}

/** Deletes those of `adopted` that nobody has edited or offered since, and frees their recommendations. */
function undoAdoption(propertyId: string, adopted: readonly Action[]): AppThunk {
  return (dispatch, getState) => {
    const adoptedById = new Map(adopted.map((action) => [action.id, action]));
    const edits = selectUnreservedActions(getState(), propertyId)
      .filter(
        (action) =>
          adoptedById.has(action.id) && listChangedFields('action', action, adoptedById.get(action.id)).length === 0,
      )
      .map((action) => createActionEdit({ ...action, deleted: true, recommendation: null }));
    return dispatch(saveSeparately(edits, { kind: 'creation' }));
  };
}

/** Saves a planned action for each recommendation of `keys` that is still open. Resolves to the thunk that undoes it. */
export function adoptRecommendations(
  propertyId: string,
  keys: readonly string[],
): AppThunk<Promise<{ actionCount: number; undoThunk: AppThunk }>> {
  return async (dispatch, getState) => {
    const chosenKeys = new Set(keys);
    const createGroups = (): RecordEdit[][] =>
      selectRecommendedWork(getState(), propertyId)
        .filter(({ key }) => chosenKeys.has(key))
        .map((work) => createAdoptedAction(getState(), work))
        .filter(({ id }) => !selectRecord(getState(), 'action', id))
        .map((action) => [createActionEdit(action)]);
    const groups = await dispatch(saveGroups([propertyId], createGroups, { kind: 'creation' }));
    const adopted = groups.flat().flatMap((edit) => (edit.entity === 'action' ? edit.record : []));
    return { actionCount: adopted.length, undoThunk: undoAdoption(propertyId, adopted) };
  };
}
