import { MAX_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../i18n/i18n.ts';
import { StorageError } from '../../services/storage/StorageError.ts';
import type { MissionPhoto, MissionUpload } from '../../services/storage/storageFormat.ts';
import { RESERVED_BYTES } from '../../services/storage/storageLimits.ts';
import { getMissionPhotoPath } from '../../services/storage/storagePaths.ts';
import type { FileStore, PickedFile } from '../../types/fileServices.ts';
import { getFileIdentity } from '../../utils/fileIdentity.ts';
import { type AccountStorage, requireAccount } from '../../services/sync/state/accountStorage.ts';
import { deleteMissionUpload, getMissionPhotos, updateMissionUpload } from '../../services/sync/uploadMissions.ts';
import { setStoredValue } from '../core/storedValues.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { lastUploadMissionId } from './missionUploadSelectors.ts';

async function assertCapacity(
  fileStore: FileStore,
  newFiles: readonly PickedFile[],
  totalCount: number,
): Promise<void> {
  if (totalCount > MAX_MISSION_PHOTO_COUNT) {
    throw new RuleError('tooManyPhotos', t('missions:import.tooMany', { maxCount: MAX_MISSION_PHOTO_COUNT }));
  }
  const requiredBytes = newFiles.reduce((sum, { sizeBytes }) => sum + sizeBytes, RESERVED_BYTES);
  const missingMegabytes = Math.ceil((requiredBytes - (await fileStore.getFreeSpaceBytes())) / 1e6);
  if (missingMegabytes > 0) {
    const message = t('missions:import.notEnoughSpace', { missingMegabytes });
    throw new RuleError('notEnoughSpace', message);
  }
}

/** Stores the upload in the `copying` state, and returns the files that are not yet queued or uploaded. */
async function beginUpload(
  account: AccountStorage,
  fileStore: FileStore,
  missionId: string,
  files: readonly PickedFile[],
): Promise<PickedFile[]> {
  const photos = getMissionPhotos(account, missionId);
  // The photos of a finished upload may have been removed from the server since.
  const isFinished = account.getData().missionUploads.get(missionId)?.state === 'finished';
  const isKept = ({ state }: MissionPhoto): boolean => !isFinished && state !== 'refused';
  const keptPhotos = photos.filter(isKept);
  const knownIdentities = new Set(keptPhotos.map(getFileIdentity));
  const newFiles = files.filter((file) => !knownIdentities.has(getFileIdentity(file)));
  const totalCount = keptPhotos.length + newFiles.length;
  await assertCapacity(fileStore, newFiles, totalCount);

  const upload: MissionUpload = { missionId, totalCount, state: 'copying', errorMessage: null };
  await account.writeEntries('missionUploads', [[missionId, upload]]);
  await account.removeEntries(
    'missionPhotos',
    photos.filter((photo) => !isKept(photo)).map(({ key }) => key),
  );
  return newFiles;
}

/**
 * Copies `files` into durable storage and resolves when the last is copied; uploading starts with the first. When all
 * are uploaded, the sync engine requests processing.
 */
export function queueMissionPhotos(
  missionId: string,
  files: readonly PickedFile[],
  onProgress?: (copiedCount: number, totalCount: number) => void,
): AppThunk {
  return async (dispatch, _getState, { session, services }) => {
    const account = requireAccount(session);
    await dispatch(setStoredValue(lastUploadMissionId, missionId));
    const newFiles = await account.enqueueSave(() => beginUpload(account, services.files, missionId, files));
    const isCancelled = (): boolean => !account.getData().missionUploads.has(missionId);

    for (const [index, file] of newFiles.entries()) {
      const { name, sizeBytes } = file;
      const photo: MissionPhoto = {
        key: services.createId(),
        missionId,
        name,
        sizeBytes,
        state: 'queued',
        rejectionMessage: null,
      };
      try {
        await services.files.importFile(file, getMissionPhotoPath(account.directory, photo));
        await account.writeEntries('missionPhotos', [[photo.key, photo]]);
      } catch (error) {
        if (isCancelled()) return;
        const errorMessage = t('missions:import.copyFailed', { name });
        await updateMissionUpload(account, missionId, { state: 'interrupted', errorMessage });
        throw new StorageError(errorMessage, error);
      }
      if (isCancelled()) return deleteMissionUpload(account, services.files, missionId);
      onProgress?.(index + 1, newFiles.length);
      session.engine?.requestSend();
    }
    await updateMissionUpload(account, missionId, { state: 'queued' });
    session.engine?.requestSend();
  };
}

export function retryMissionUpload(missionId: string): AppThunk {
  return async (_dispatch, _getState, { session }) => {
    await updateMissionUpload(requireAccount(session), missionId, { refusal: undefined });
    session.engine?.requestSend();
  };
}

/** Cancels an upload, or dismisses the report of a finished one. The original files are not affected. */
export function discardMissionUpload(missionId: string): AppThunk {
  return async (_dispatch, _getState, { session, services }) => {
    const account = requireAccount(session);
    await account.enqueueSave(() => deleteMissionUpload(account, services.files, missionId));
  };
}
