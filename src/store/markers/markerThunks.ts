import {
  createExclusion,
  type Exclusion,
  findExclusion,
  replaceExclusions,
} from '@latvus/domain/actions/exclusions.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { MarkerType, SiteMarker } from '@latvus/domain/records/siteMarker.ts';

import type { Placement, RecordLocation } from '../../types/placement.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { saveActions } from '../planning/actionThunks.ts';
import { selectPlanRecords } from '../planning/timberSelectors.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';

const DEFAULT_TYPES: Record<Placement['geometry']['type'], MarkerType> = {
  Point: 'landing',
  LineString: 'haulRoad',
  Polygon: 'retentionTrees',
  MultiPolygon: 'retentionTrees',
};

export function createSiteMarker(id: string, propertyId: string, placement: Placement): SiteMarker {
  return createRecord('siteMarker', {
    ...placement,
    id,
    propertyId,
    type: DEFAULT_TYPES[placement.geometry.type],
    updatedAt: placement.observedAt,
  });
}

export function saveSiteMarker(record: SiteMarker): AppThunk {
  return async (dispatch) => {
    await dispatch(saveRecords([{ entity: 'siteMarker', record }]));
  };
}

/** The zones that open actions leave out move with the marker. Resolves to the thunk that moves it back. */
export function saveMarkerLocation(marker: SiteMarker, location: RecordLocation): AppThunk<Promise<AppThunk>> {
  return async (dispatch, getState, { clock }) => {
    const { id, propertyId, geometry, accuracyM } = marker;
    // Read once, because a zone that moves off an action's ground is dropped from it, and undo must bring it back.
    const buffersByActionId = new Map(
      selectPlanRecords(getState(), propertyId).actions.map((action) => [
        action.id,
        findExclusion(action, id)?.bufferM,
      ]),
    );

    function saveWithZones(record: SiteMarker): Promise<void> {
      const plan = selectPlanRecords(getState(), propertyId);
      const getExclusion = (action: Action): Exclusion | null => {
        const bufferM = buffersByActionId.get(action.id);
        return bufferM === undefined ? null : createExclusion(record, bufferM);
      };
      const zonedActions = plan.actions.filter(
        (action) => isActionOpen(action) && buffersByActionId.get(action.id) !== undefined,
      );
      const actions = replaceExclusions(zonedActions, id, getExclusion, plan, clock.now());
      return dispatch(saveActions(actions, [{ entity: 'siteMarker', record }]));
    }

    await saveWithZones({ ...marker, ...location });
    return async () => {
      const current = selectRecord(getState(), 'siteMarker', id);
      if (current) await saveWithZones({ ...current, geometry, accuracyM });
    };
  };
}
