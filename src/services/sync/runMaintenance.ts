import { milliseconds } from 'date-fns/milliseconds';

import { t } from '../../i18n/i18n.ts';
import type { Runtime } from '../api/runtime.ts';
import { getPhotoPath, MISSION_DIRECTORY } from '../storage/storagePaths.ts';
import type { DeviceServices } from '../../types/deviceServices.ts';
import type { FileStore } from '../../types/fileServices.ts';
import { getCorrectedTime } from './clock.ts';
import type { AccountStorage } from './state/accountStorage.ts';
import { deleteMissionUpload } from './uploadMissions.ts';

const UNUSED_PHOTO_RETENTION_MS = milliseconds({ days: 30 });

async function deleteUnusedPhotos(account: AccountStorage, files: FileStore, timeMs: number): Promise<void> {
  const { photos, drafts } = account.getData();
  for (const { key, recordId, storedAt } of photos.values()) {
    if (recordId !== null || timeMs - Date.parse(storedAt) < UNUSED_PHOTO_RETENTION_MS) continue;
    if (drafts.some((draft) => JSON.stringify(draft).includes(key))) continue;
    await files.deletePath(getPhotoPath(account.directory, key));
    await account.removeEntries('photos', [key]);
  }
}

async function repairMissionUploads(account: AccountStorage, files: FileStore): Promise<void> {
  const { missionUploads, missionPhotos } = account.getData();
  const errorMessage = t('sync:errors.importInterrupted');
  const interruptedUploads = missionUploads
    .filter(({ state }) => state === 'copying')
    .map((upload) => ({ ...upload, state: 'interrupted' as const, errorMessage }));
  await account.writeEntries('missionUploads', [...interruptedUploads]);

  const missionIds = new Set(await files.listDirectory(`${account.directory}/${MISSION_DIRECTORY}`));
  for (const { missionId } of missionPhotos.values()) missionIds.add(missionId);
  for (const missionId of missionIds) {
    if (!missionUploads.has(missionId)) await deleteMissionUpload(account, files, missionId);
  }
}

/** Completes what a restart interrupted and deletes what has expired. It runs when the account opens. */
export async function runMaintenance(
  account: AccountStorage,
  { files }: DeviceServices,
  runtime: Runtime,
): Promise<void> {
  await repairMissionUploads(account, files);
  await deleteUnusedPhotos(account, files, getCorrectedTime(account.getData(), runtime).getTime());
}
