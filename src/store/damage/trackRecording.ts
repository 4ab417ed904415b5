import { createSelector } from '@reduxjs/toolkit';

import { filterTrack } from '@latvus/domain/tracks/filterTrack.ts';
import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

import { t } from '../../i18n/i18n.ts';
import { deleteDraft, selectDraft, writeDraft } from '../records/drafts.ts';
import { startApp } from '../session/startApp.ts';
import { appendToStoredList, clearStoredList, defineStoredList, selectStoredList } from '../core/storedLists.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import type { PlacedEntity } from '../../types/placement.ts';

export interface ActiveTrack {
  propertyId: string;
  startedAtMs: number;
  /** What the track becomes. Missing in a track that 1.0.0 started, which is damage. */
  entity?: PlacedEntity;
}

// The active track is a draft, so that it is listed with the other unfinished work after a restart.
const DRAFT_KEY = 'track';
const trackFixes = defineStoredList<LocationFix>('trackFixes');

export function selectActiveTrack(state: RootState): ActiveTrack | undefined {
  return selectDraft<ActiveTrack>(state, DRAFT_KEY)?.value;
}

export const selectTrackPositions = createSelector(
  [(state: RootState) => selectStoredList(state, trackFixes)],
  filterTrack,
);

export function startTrack(propertyId: string, entity: PlacedEntity): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(clearStoredList(trackFixes));
    const value: ActiveTrack = { propertyId, entity, startedAtMs: Date.now() };
    await dispatch(
      writeDraft({
        key: DRAFT_KEY,
        title: t('damage:track.draftTitle'),
        route: { name: 'Map', params: { propertyId } },
        value,
      }),
    );
    try {
      await services.location.startTrackUpdates();
    } catch (error) {
      await dispatch(deleteDraft(DRAFT_KEY));
      throw error;
    }
  };
}

/** Runs in the location task, possibly before the store has loaded. */
export function appendTrackFixes(fixes: LocationFix[]): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(startApp());
    if (selectActiveTrack(getState())) await dispatch(appendToStoredList(trackFixes, fixes));
    else await services.location.stopTrackUpdates();
  };
}

/** Location updates end with the process; this starts them again for a track that was being recorded. */
export function resumeTrack(): AppThunk {
  return async (_dispatch, getState, { services: { location } }) => {
    if (selectActiveTrack(getState()) && (await location.getPermission()) === 'granted')
      await location.startTrackUpdates();
  };
}

export function clearTrack(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(deleteDraft(DRAFT_KEY));
    await services.location.stopTrackUpdates();
    await dispatch(clearStoredList(trackFixes));
  };
}
