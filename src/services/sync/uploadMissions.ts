import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { ApiError } from '../api/ApiError.ts';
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

// Every other refusal concerns the mission or the team, and leaves the photo queued.
const FILE_REFUSAL_CODES = ['damagedPhoto', 'unsupportedPhoto', 'photoWithoutGps', 'notImage', 'fileTooLarge'];

export type StopCause = 'deleted' | 'refused' | 'interrupted';

/** Why `upload` cannot complete without the user, or null. */
export function findStopCause(upload: MissionUpload, mission: FlightMission, queuedCount: number): StopCause | null {
  if (mission.deleted) return queuedCount > 0 ? 'deleted' : null;
  if (upload.refusal && upload.refusal.serverUpdatedAt === mission.serverUpdatedAt) return 'refused';
  return upload.state === 'interrupted' ? 'interrupted' : null;
}

/** Does nothing if the upload has been discarded. */
export function updateMissionUpload(
  account: AccountStorage,
  missionId: string,
  fields: Partial<MissionUpload>,
): Promise<void> {
  return account.enqueueSave(async () => {
    const upload = account.getData().missionUploads.get(missionId);
    if (upload) await account.writeEntries('missionUploads', [[missionId, { ...upload, ...fields }]]);
  });
}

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

function getFileRefusalMessage(error: unknown): string {
  if (error instanceof ApiError && FILE_REFUSAL_CODES.includes(error.code)) return error.message;
  throw error;
}

async function uploadMissionPhoto(context: EngineContext, photo: MissionPhoto, signal: AbortSignal): Promise<void> {
  const { account, services } = context;
  const { key, missionId } = photo;
  const path = getMissionPhotoPath(account.directory, photo);
  const rejectionMessage = await uploadMedia(
    context,
    { recordId: missionId, key, path, mimeType: 'image/jpeg' },
    signal,
    getFileRefusalMessage,
  );
  // The user may have cancelled the upload during the request.
  if (!account.getData().missionPhotos.has(key)) return;
  const state = rejectionMessage === null ? 'uploaded' : 'refused';
  await account.writeEntries('missionPhotos', [[key, { ...photo, state, rejectionMessage }]]);
  await services.files.deletePath(path);
}

async function uploadNextPhotos(
  context: EngineContext,
  { id, serverUpdatedAt }: FlightMission,
  photos: MissionPhoto[],
  signal: AbortSignal,
): Promise<void> {
  // Name order is flight order, so the server can match neighbouring photos while the rest arrive.
  const nextPhotos = photos
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .slice(0, PARALLEL_UPLOAD_COUNT);
  const results = await Promise.allSettled(nextPhotos.map((photo) => uploadMissionPhoto(context, photo, signal)));
  if (!results.every((result) => result.status === 'rejected')) return;
  const refusal = { message: getRefusalMessage(results[0].reason), serverUpdatedAt };
  await updateMissionUpload(context.account, id, { refusal });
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
    const mission = records.get(getRecordKey('flightMission', upload.missionId))?.record as FlightMission | undefined;
    if (!mission) continue;
    const queuedPhotos = getMissionPhotos(account, mission.id).filter(({ state }) => state === 'queued');
    if (queuedPhotos.length > 0) {
      const isRefused = findStopCause(upload, mission, queuedPhotos.length) === 'refused';
      if (mission.deleted || mission.state === 'processing' || isRefused) continue;
      return ({ signal }) => uploadNextPhotos(context, mission, queuedPhotos, signal);
    }
    if (upload.state === 'copying') continue;
    if (mission.deleted) return () => deleteMissionUpload(account, services.files, mission.id);
    if (upload.state === 'queued') return ({ signal }) => requestProcessing(context, upload, signal);
  }
  return undefined;
}
