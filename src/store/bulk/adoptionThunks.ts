import { createSelector } from '@reduxjs/toolkit';
import { v5 as deriveUuid } from 'uuid';

import {
  getRecommendationKey,
  listRecommendedWork,
  type RecommendedWork,
} from '@latvus/domain/actions/recommendations.ts';
import { calculateListCost } from '@latvus/domain/pricing/priceListLookup.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { listChangedFields } from '@latvus/domain/sync/fieldGroups.ts';

import { t } from '../../i18n/i18n.ts';
import type { BulkResult, BulkThunk } from './bulkThunks.ts';
import { selectCurrentTime } from '../core/clockSelectors.ts';
import type { RootState } from '../core/storeTypes.ts';
import { selectPropertyVersions, selectRecord, selectRecordVersion } from '../records/recordSelectors.ts';
import { saveGroups, saveSeparately } from '../records/recordThunks.ts';
import { createActionEdit, selectDefaultPrices } from '../planning/actionThunks.ts';
import { selectPriceList, selectUnreservedActions } from '../planning/planSelectors.ts';
import { selectPlanningTimeMs } from '../planning/timberSelectors.ts';

export const selectRecommendedWork = createSelector(
  [
    (state: RootState, propertyId: string) => selectPropertyVersions(state, 'action', propertyId),
    (state: RootState, propertyId: string) => selectPropertyVersions(state, 'compartment', propertyId),
    selectPlanningTimeMs,
  ],
  (actions, compartments, timeMs) => listRecommendedWork({ actions, compartments }, new Date(timeMs)),
);

/** Every phone derives the same id, so two users who adopt a recommendation make one action. */
function deriveIdentity(state: RootState, key: string): Pick<Action, 'id' | 'changeId'> {
  const id = deriveUuid(key, deriveUuid.URL);
  return { id, changeId: selectRecordVersion(state, 'action', id)?.changeId ?? null };
}

/** The action, then a deleted one for each absorbed recommendation, so that the server ignores its adoption. */
function createAdoptedActions(state: RootState, work: RecommendedWork): Action[] {
  const { type, plannedYear, recommendation, compartments, areaM2 } = work;
  const action = createRecord('action', {
    ...deriveIdentity(state, work.key),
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
  const declinedActions = work.absorbedRecommendations.map((absorbed) => ({
    ...action,
    ...deriveIdentity(state, getRecommendationKey(absorbed)),
    compartmentIds: [],
    recommendation: absorbed,
    deleted: true,
  }));
  return [action, ...declinedActions];
}

/** Deletes those of `adopted` that nobody has edited or offered since, and frees their recommendations. */
function undoAdoption(propertyId: string, adopted: readonly Action[]): BulkResult['undoChange'] {
  return async (dispatch, getState) => {
    const adoptedById = new Map(adopted.map((action) => [action.id, action]));
    const edits = selectUnreservedActions(getState(), propertyId)
      .filter(
        (action) =>
          adoptedById.has(action.id) && listChangedFields('action', action, adoptedById.get(action.id)).length === 0,
      )
      .concat(
        adopted
          .flatMap(({ id, deleted }) => (deleted && selectRecordVersion(getState(), 'action', id)) || [])
          .filter(({ deleted }) => deleted),
      )
      .map((action) => createActionEdit({ ...action, deleted: true, recommendation: null }));
    await dispatch(saveSeparately(edits, { kind: 'creation' }));
    return adopted.filter(({ id, deleted }) => !deleted && selectRecord(getState(), 'action', id)).length;
  };
}

/** Saves a planned action for each recommendation of `keys` that is still open. */
export function adoptRecommendations(propertyId: string, keys: readonly string[]): BulkThunk {
  return async (dispatch, getState) => {
    const chosenKeys = new Set(keys);
    function createGroups(): RecordEdit[][] {
      const actions = selectRecommendedWork(getState(), propertyId)
        .filter(({ key }) => chosenKeys.has(key))
        .flatMap((work) => createAdoptedActions(getState(), work))
        .filter(({ id }) => !selectRecord(getState(), 'action', id));
      return [...new Map(actions.map((action) => [action.id, [createActionEdit(action)]])).values()];
    }
    const groups = await dispatch(saveGroups([propertyId], createGroups, { kind: 'creation' }));
    const adopted = groups.flat().flatMap((edit) => (edit.entity === 'action' ? edit.record : []));
    return {
      changedCount: adopted.filter(({ deleted }) => !deleted).length,
      skipReasons: [],
      undoChange: undoAdoption(propertyId, adopted),
    };
  };
}
