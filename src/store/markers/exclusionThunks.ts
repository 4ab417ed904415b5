import {
  addExclusion,
  changeActionGround,
  createExclusion,
  doesZoneOverlap,
  type Exclusion,
  findExclusion,
  removeExclusion,
} from '@latvus/domain/actions/exclusions.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import type { SiteMarker } from '@latvus/domain/records/siteMarker.ts';
import type { PlanRecords } from '@latvus/domain/timber/projectPlan.ts';
import { MARKER_ROLES } from '@latvus/domain/workOrders/markerRoles.ts';

import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { saveActions } from '../planning/actionThunks.ts';
import { selectPlanRecords } from '../planning/timberSelectors.ts';

export function getDefaultBufferM({ geometry }: SiteMarker): number {
  return geometry.type === 'Point' || geometry.type === 'LineString' ? 15 : 0;
}

/** The open actions that leave the marker of `exclusion` out already, or that its zone reaches. */
export function listAffectedActions(
  { actions, compartments }: PlanRecords,
  { markerId, geometry }: Exclusion,
): Action[] {
  return actions.filter(
    (action) =>
      isActionOpen(action) && (findExclusion(action, markerId) ?? doesZoneOverlap(action, geometry, compartments)),
  );
}

export function selectIsExclusionSuggested(state: RootState, marker: SiteMarker): boolean {
  if (MARKER_ROLES[marker.type] !== 'protected') return false;
  return (
    listAffectedActions(selectPlanRecords(state, marker.propertyId), createExclusion(marker, getDefaultBufferM(marker)))
      .length > 0
  );
}

/** Saves the changed `actions` as one group. Each change sees the ones before it, and a final felling comes last. */
function changeActions(
  actions: readonly Action[],
  applyChange: (action: Action, records: PlanRecords, now: Date) => Action,
): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const changed = new Map<Action, Action>();
    for (const action of [...actions].sort(
      (first, second) => Number(first.type === 'finalFelling') - Number(second.type === 'finalFelling'),
    )) {
      const records = selectPlanRecords(getState(), action.propertyId);
      const result = applyChange(
        action,
        { ...records, actions: records.actions.map((other) => changed.get(other) ?? other) },
        clock.now(),
      );
      if (result !== action) changed.set(action, result);
    }
    if (changed.size > 0) await dispatch(saveActions([...changed.values()]));
  };
}

export function saveExclusion(actions: readonly Action[], exclusion: Exclusion): AppThunk {
  return changeActions(actions, (action, records, now) => addExclusion(action, exclusion, records, now));
}

export function deleteExclusion(actions: readonly Action[], markerId: string): AppThunk {
  return changeActions(actions, (action, records, now) => removeExclusion(action, markerId, records, now));
}

/** A null `area` gives the action its whole compartments. */
export function saveActionArea(action: Action, area: AreaGeometry | null): AppThunk {
  return changeActions([action], (current, records, now) => changeActionGround(current, { area }, records, now));
}
