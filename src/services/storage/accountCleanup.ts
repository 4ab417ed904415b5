import type { TeamResponse } from '@latvus/domain/api/accounts.ts';

import type { DeviceServices } from '../../types/deviceServices.ts';
import { createJsonStore } from './jsonStore.ts';
import { BLOB_DIRECTORY, type Collection, groupByCollection, IMPORT_UNDO_PREFIX } from './storageFormat.ts';
import { getPhotoFileName, getUserDirectory, MISSION_DIRECTORY, PHOTO_DIRECTORY } from './storagePaths.ts';

// The cursor is removed first: with a cursor and without its records, a later pull would skip them.
const SYNCED_COLLECTIONS: Collection[] = ['cursors', 'records', 'manifests', 'notices', 'values'];

async function removeKeys({ keyValueStore }: DeviceServices, prefixes: readonly string[]): Promise<void> {
  const allKeys = await keyValueStore.getAllKeys();
  for (const prefix of prefixes) {
    const keys = allKeys.filter((key) => key.startsWith(prefix));
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
  }
}

async function deleteFilesExcept(
  { files }: DeviceServices,
  directory: string,
  keptNames: readonly string[],
): Promise<void> {
  for (const name of await files.listDirectory(directory)) {
    if (!keptNames.includes(name)) await files.deletePath(`${directory}/${name}`);
  }
}

async function deleteSyncedData(services: DeviceServices, directory: string): Promise<void> {
  const prefix = `${directory}/`;
  await removeKeys(services, [
    ...SYNCED_COLLECTIONS.map((collection) => `${prefix}${collection}/`),
    prefix + BLOB_DIRECTORY,
    `${prefix}listChunks/${IMPORT_UNDO_PREFIX}`,
  ]);
  // Reading the remaining values also deletes the parts of the large values that were just removed.
  const rowKeys = await services.keyValueStore.getAllKeys();
  const { photos = [] } = groupByCollection(await createJsonStore(services, prefix).readAll(rowKeys));
  await deleteFilesExcept(services, directory, [PHOTO_DIRECTORY, MISSION_DIRECTORY]);
  await deleteFilesExcept(
    services,
    `${directory}/${PHOTO_DIRECTORY}`,
    photos.map(([key]) => getPhotoFileName(key)),
  );
}

/** Deletes what the user received from teams other than the current one. Unsent changes, photos and drafts are kept. */
export async function deleteFormerTeamData(services: DeviceServices, { user, team }: TeamResponse): Promise<void> {
  const prefix = `${getUserDirectory(services.apiUrl, user.id)}/`;
  const userKeys = (await services.keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (const teamId of new Set(userKeys.map((key) => key.slice(prefix.length, key.indexOf('/', prefix.length))))) {
    if (teamId === team?.id) continue;
    // The map view keeps viewed tiles in a cache of its own, which all teams share.
    if (userKeys.some((key) => key.startsWith(`${prefix}${teamId}/records/`))) await services.clearMapCache?.();
    await deleteSyncedData(services, prefix + teamId);
  }
}

/** Deletes all keys and files of `userId`, in every team. */
export async function deleteUserData(services: DeviceServices, userId: string): Promise<void> {
  const userDirectory = getUserDirectory(services.apiUrl, userId);
  await removeKeys(services, [`${userDirectory}/`]);
  await services.files.deletePath(userDirectory);
  await services.clearMapCache?.();
}
