import { MAX_REMOVED_PHOTO_COUNT, type UploadedPhoto } from '@latvus/domain/api/missions.ts';
import { MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { requireAccount } from '../../services/sync/state/accountStorage.ts';
import { setStoredValue } from '../core/storedValues.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { processMission, refreshMission } from './missionThunks.ts';
import { lastUploadMissionId } from './missionUploadSelectors.ts';

export function fetchUploadedPhotos(missionId: string): AppThunk<Promise<UploadedPhoto[]>> {
  return async (_dispatch, _getState, { apiClient }) =>
    (await apiClient.get<{ photos: UploadedPhoto[] }>(`/missions/${missionId}/photos`)).data.photos;
}

/** A ready or failed `mission` is processed again if enough photos remain. */
export function removeUploadedPhotos(mission: FlightMission, photoKeys: string[]): AppThunk {
  return async (dispatch, _getState, { apiClient, session }) => {
    // A photo that is still listed as uploaded would be skipped when it is picked again.
    await requireAccount(session).removeEntries('missionPhotos', photoKeys);
    await dispatch(setStoredValue(lastUploadMissionId, mission.id));
    for (const keys of splitIntoBatches(photoKeys, MAX_REMOVED_PHOTO_COUNT)) {
      await apiClient.post(`/missions/${mission.id}/photos/remove`, { keys });
    }
    const hasEnoughPhotos = mission.uploadedPhotoCount - photoKeys.length >= MIN_MISSION_PHOTO_COUNT;
    if (mission.state !== 'uploading' && hasEnoughPhotos) await dispatch(processMission(mission.id));
    else void dispatch(refreshMission(mission.id));
  };
}
