import type { DeviceServices } from '../../types/deviceServices.ts';
import type { Collection } from './storageFormat.ts';
import { getPhotoFileName, getUserDirectory, MISSION_DIRECTORY, PHOTO_DIRECTORY } from './storagePaths.ts';

// The cursor is removed first: with a cursor and without its records, a later pull would skip them.
const SYNCED_COLLECTIONS: Collection[] = ['cursors', 'records', 'notices', 'values'];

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

/** Deletes what a closed account received from its team. Unsent changes, photos and drafts are kept. */
export async function deleteSyncedData(
  services: DeviceServices,
  accountDirectory: string,
  unsentPhotoKeys: readonly string[],
): Promise<void> {
  await removeKeys(
    services,
    SYNCED_COLLECTIONS.map((collection) => `${accountDirectory}/${collection}/`),
  );
  await deleteFilesExcept(services, accountDirectory, [PHOTO_DIRECTORY, MISSION_DIRECTORY]);
  await deleteFilesExcept(services, `${accountDirectory}/${PHOTO_DIRECTORY}`, unsentPhotoKeys.map(getPhotoFileName));
}

/** Deletes all keys and files of `userId`, in every team. */
export async function deleteUserData(services: DeviceServices, userId: string): Promise<void> {
  const userDirectory = getUserDirectory(services.apiUrl, userId);
  await removeKeys(services, [`${userDirectory}/`]);
  await services.files.deletePath(userDirectory);
}
