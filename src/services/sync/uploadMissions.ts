import { getRefusalMessage } from '../api/refusals.ts';
import type { MissionPhoto, MissionUpload } from '../storage/storageFormat.ts';
import { getMissionDirectory, getMissionPhotoPath } from '../storage/storagePaths.ts';
import { getRecordKey } from './queue/recordKeys.ts';
import type { TaskAttempt } from '../api/retryingTask.ts';
import type { FileStore } from '../../types/fileServices.ts';
import type { AccountStorage } from './state/accountStorage.ts';
import type { EngineContext } from './engineTypes.ts';
import { uploadMedia } from './uploadMedia.ts';

// Parallel requests keep the uplink busy while the server checks a photo.
const PARALLEL_UPLOAD_COUNT = 3;

export function getMissionPhotos(account: AccountStorage, missionId: string): MissionPhoto[] {
  return [...account.getData().missionPhotos.values()].filter((photo) => photo.missionId === missionId);
}

export async function deleteMissionUpload(account: AccountStorage, files: FileStore, missionId: string): Promise<void> {
  await account.removeEntries('missionUploads', [missionId]);
  await account.removeEntries(
    'missionPhotos',
    getMissionPhotos(account, missionId).map(({ key }) => key),
  );
  await files.deletePath(getMissionDirectory(account.directory, missionId));
}

async function uploadMissionPhoto(context: EngineContext, photo: MissionPhoto, signal: AbortSignal): Promise<void> {
  const { account, services } = context;
  const { key, missionId } = photo;
  const path = getMissionPhotoPath(account.directory, photo);
  const rejectionMessage = await uploadMedia(
    context,
    { recordId: missionId, key, path, mimeType: 'image/jpeg' },
    signal,
  );
  // The user may have cancelled the upload during the request.
  if (!account.getData().missionPhotos.has(key)) return;
  const state = rejectionMessage === null ? 'uploaded' : 'refused';
  await account.writeEntries('missionPhotos', [[key, { ...photo, state, rejectionMessage }]]);
  await services.files.deletePath(path);
}

async function uploadNextPhotos(context: EngineContext, photos: MissionPhoto[], signal: AbortSignal): Promise<void> {
  // Name order is flight order, so the server can match neighbouring photos while the rest arrive.
  const nextPhotos = photos
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .slice(0, PARALLEL_UPLOAD_COUNT);
  const results = await Promise.allSettled(nextPhotos.map((photo) => uploadMissionPhoto(context, photo, signal)));
  if (results.every((result) => result.status === 'rejected')) throw results[0].reason;
}

async function requestProcessing(context: EngineContext, upload: MissionUpload, signal: AbortSignal): Promise<void> {
  const { account, apiClient, services } = context;
  const { missionId } = upload;
  const errorMessage = await apiClient
    .post(`/missions/${missionId}/process`, undefined, { signal })
    .then(() => null, getRefusalMessage);
  await account.enqueueSave(async () => {
    // The user may have added photos or cancelled the upload during the request.
    if (account.getData().missionUploads.get(missionId) !== upload) return;
    const hasReport =
      errorMessage !== null || getMissionPhotos(account, missionId).some(({ state }) => state === 'refused');
    if (hasReport)
      await account.writeEntries('missionUploads', [[missionId, { ...upload, state: 'finished', errorMessage }]]);
    else await deleteMissionUpload(account, services.files, missionId);
  });
}

export function findMissionStep(context: EngineContext): ((attempt: TaskAttempt) => Promise<void>) | undefined {
  const { account, services } = context;
  const { missionUploads, records } = account.getData();
  for (const upload of missionUploads.values()) {
    const mission = records.get(getRecordKey('flightMission', upload.missionId))?.record;
    if (!mission) continue;
    if (mission.deleted) return () => deleteMissionUpload(account, services.files, mission.id);
    const queuedPhotos = getMissionPhotos(account, mission.id).filter(({ state }) => state === 'queued');
    if (queuedPhotos.length > 0) return ({ signal }) => uploadNextPhotos(context, queuedPhotos, signal);
    if (upload.state === 'queued') return ({ signal }) => requestProcessing(context, upload, signal);
  }
  return undefined;
}
