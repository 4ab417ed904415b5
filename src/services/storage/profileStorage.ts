import type { TeamResponse } from '@latvus/domain/api/accounts.ts';

import { t } from '../../i18n/i18n.ts';
import type { DeviceServices } from '../../types/deviceServices.ts';
import { StorageError, throwWriteError } from './StorageError.ts';
import { STORAGE_FORMAT_VERSION } from './storageFormat.ts';
import { getServerKey } from './storagePaths.ts';

const FORMAT_VERSION_KEY = 'formatVersion';

/**
 * Refuses storage that a later release has written. Other storage gets the current format version before it is
 * migrated, so that an earlier release refuses it in turn.
 */
export async function checkFormatVersion({ keyValueStore }: DeviceServices): Promise<void> {
  const storedVersion = Number((await keyValueStore.getItem(FORMAT_VERSION_KEY)) ?? 0);
  if (storedVersion < STORAGE_FORMAT_VERSION) {
    await keyValueStore.setItem(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION)).catch(throwWriteError);
  } else if (storedVersion > STORAGE_FORMAT_VERSION) {
    throw new StorageError(t('device:errors.newerStorage'));
  }
}

function getProfileKey(apiUrl: string): string {
  return `profiles/${getServerKey(apiUrl)}`;
}

/** The last reply of GET /team for the signed-in user; null after a sign-out. */
export async function readProfile({ keyValueStore, apiUrl }: DeviceServices): Promise<TeamResponse | null> {
  return JSON.parse((await keyValueStore.getItem(getProfileKey(apiUrl))) ?? 'null') as TeamResponse | null;
}

export async function writeProfile(
  { keyValueStore, apiUrl }: DeviceServices,
  profile: TeamResponse | null,
): Promise<void> {
  await keyValueStore.setItem(getProfileKey(apiUrl), JSON.stringify(profile)).catch(throwWriteError);
}
