import {
  changeActionGround,
  createExclusion,
  doesZoneOverlap,
  type Exclusion,
  findExclusion,
  replaceExclusions,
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

function saveReplacedExclusions(actions: readonly Action[], markerId: string, exclusion: Exclusion | null): AppThunk {
  return async (dispatch, getState, { clock }) => {
    if (actions.length === 0) return;
    const records = selectPlanRecords(getState(), actions[0].propertyId);
    const changed = replaceExclusions(actions, markerId, () => exclusion, records, clock.now());
    if (changed.length > 0) await dispatch(saveActions(changed));
  };
}

export function saveExclusion(actions: readonly Action[], exclusion: Exclusion): AppThunk {
  return saveReplacedExclusions(actions, exclusion.markerId, exclusion);
}

export function deleteExclusion(actions: readonly Action[], markerId: string): AppThunk {
  return saveReplacedExclusions(actions, markerId, null);
}

/** A null `area` gives the action its whole compartments. */
export function saveActionArea(action: Action, area: AreaGeometry | null): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const records = selectPlanRecords(getState(), action.propertyId);
    await dispatch(saveActions([changeActionGround(action, { area }, records, clock.now())]));
  };
}
