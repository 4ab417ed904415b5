import { MAX_PHOTO_BYTES, MAX_PHOTO_MEBIBYTES } from '@latvus/domain/limits.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { PHOTO_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../i18n/i18n.ts';
import { ApiError, hasStatus } from '../../services/api/ApiError.ts';
import { throwWriteError } from '../../services/storage/StorageError.ts';
import type { LocalPhoto } from '../../services/storage/storageFormat.ts';
import { getPhotoPath } from '../../services/storage/storagePaths.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import { type AccountStorage, requireAccount } from '../../services/sync/state/accountStorage.ts';
import { selectRecordVersion } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import type { AppThunk } from '../core/storeTypes.ts';

/** Copies `file` into durable storage and returns its key. Saving a damage record with the key queues the upload. */
export function storePhoto(file: PickedFile): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { session, services, clock }) => {
    if (file.sizeBytes > MAX_PHOTO_BYTES) {
      throw new RuleError(
        'photoTooLarge',
        t('device:errors.photoTooLarge', { maxMegabytes: MAX_PHOTO_MEBIBYTES }),
        'photoKeys',
      );
    }
    const account = requireAccount(session);
    const key = services.createId();
    const storedAt = clock.now().toISOString();
    // The entry is written first, so that the clean-up finds every file.
    await account.writeEntries('photos', [
      [key, { key, mimeType: file.mimeType, storedAt, recordId: null, rejectionMessage: null }],
    ]);
    await services.files.importFile(file, getPhotoPath(account.directory, key)).catch(throwWriteError);
    return key;
  };
}

function downloadMissingPhoto(key: string, path: string): AppThunk {
  return async (_dispatch, _getState, { services, transferClient }) => {
    if (await services.files.hasFile(path)) return;
    await transferClient.downloadFile({ url: `/media/${encodeURIComponent(key)}`, path }).catch((error: unknown) => {
      throw hasStatus(error, 404) ? new ApiError(404, 'photoMissing', t('device:errors.photoMissing')) : error;
    });
  };
}

/** Resolves to the photo's FileStore path. A colleague's photo is downloaded once and is then available offline. */
export function loadPhotoPath(key: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { session }) => {
    const path = getPhotoPath(requireAccount(session).directory, key);
    const { downloadsByPath } = session;
    if (!downloadsByPath.has(path)) {
      downloadsByPath.set(
        path,
        dispatch(downloadMissingPhoto(key, path)).finally(() => downloadsByPath.delete(path)),
      );
    }
    await downloadsByPath.get(path);
    return path;
  };
}

function getRejectedPhotos(account: AccountStorage, ownerId: string): LocalPhoto[] {
  const photos = [...account.getData().photos.values()];
  return photos.filter(({ recordId, rejectionMessage }) => recordId === ownerId && rejectionMessage !== null);
}

export function retryRejectedPhotos(ownerId: string): AppThunk {
  return async (_dispatch, _getState, { session }) => {
    const account = requireAccount(session);
    const photos = getRejectedPhotos(account, ownerId);
    await account.writeEntries(
      'photos',
      photos.map((photo) => [photo.key, { ...photo, rejectionMessage: null }]),
    );
    session.engine?.requestSend();
  };
}

/** Removes the refused photos from their record and from the device. */
export function discardRejectedPhotos(ownerId: string): AppThunk {
  return async (dispatch, getState, { session, services }) => {
    const account = requireAccount(session);
    const keys = getRejectedPhotos(account, ownerId).map(({ key }) => key);
    for (const entity of PHOTO_ENTITIES) {
      const record = selectRecordVersion(getState(), entity, ownerId);
      if (!record) continue;
      const photoKeys = record.photoKeys.filter((key) => !keys.includes(key));
      await dispatch(saveRecords([{ entity, record: { ...record, photoKeys } } as RecordEdit]));
    }
    for (const key of keys) await services.files.deletePath(getPhotoPath(account.directory, key));
    await account.removeEntries('photos', keys);
  };
}
