import { PHOTO_ENTITIES } from '@latvus/domain/records/entityAccess.ts';

import type { LocalPhoto } from '../storage/storageFormat.ts';
import { getPhotoPath } from '../storage/storagePaths.ts';
import { getRecordKey } from './queue/recordKeys.ts';
import type { TaskAttempt } from '../api/retryingTask.ts';
import type { EngineContext } from './engineTypes.ts';
import { findNoticeStep } from './sendNoticeStates.ts';
import { uploadMedia } from './uploadMedia.ts';
import { findMissionStep } from './uploadMissions.ts';

type AssignedPhoto = LocalPhoto & { recordId: string };

async function uploadRecordPhoto(context: EngineContext, photo: AssignedPhoto, signal: AbortSignal): Promise<void> {
  const { account } = context;
  const path = getPhotoPath(account.directory, photo.key);
  const rejectionMessage = await uploadMedia(context, { ...photo, path }, signal);
  // The file remains as the offline copy.
  if (rejectionMessage === null) await account.removeEntries('photos', [photo.key]);
  else await account.writeEntries('photos', [[photo.key, { ...photo, rejectionMessage }]]);
}

/** The next unit of upload work, for a record that the server has confirmed. Its photos precede missions. */
export function findUploadStep(context: EngineContext): ((attempt: TaskAttempt) => Promise<void>) | undefined {
  const { photos, records } = context.account.getData();
  const queuedPhotos = [...photos.values()].filter(
    (photo): photo is AssignedPhoto =>
      photo.rejectionMessage === null &&
      PHOTO_ENTITIES.some((entity) => records.has(getRecordKey(entity, photo.recordId ?? ''))),
  );
  if (queuedPhotos.length === 0) return findNoticeStep(context) ?? findMissionStep(context);
  // Each retry takes the next photo, so that one that always fails does not block the others.
  return ({ signal, failureCount }) =>
    uploadRecordPhoto(context, queuedPhotos[failureCount % queuedPhotos.length], signal);
}
