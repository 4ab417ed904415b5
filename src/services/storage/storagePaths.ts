/** Identifies the server in storage keys and file paths. It matches /^[\w.-]+$/, as TokenStore keys must. */
export function getServerKey(apiUrl: string): string {
  return apiUrl.replace(/[^\w.-]+/g, '_');
}

/** Contains the account directories of all teams that the user has been in. */
export function getUserDirectory(apiUrl: string, userId: string): string {
  return `accounts/${getServerKey(apiUrl)}/${userId}`;
}

/** Both the FileStore directory and the KeyValueStore key prefix of one server, user and team. */
export function getAccountDirectory(apiUrl: string, userId: string, teamId: string): string {
  return `${getUserDirectory(apiUrl, userId)}/${teamId}`;
}

export const PHOTO_DIRECTORY = 'photos';
export const MISSION_DIRECTORY = 'missions';

function sanitizeFileName(name: string): string {
  return name.replace(/[/\\:%#?*"<>|]|^\./g, '_');
}

export function getPhotoFileName(key: string): string {
  return `${sanitizeFileName(key)}.jpg`;
}

export function getPhotoPath(accountDirectory: string, key: string): string {
  return `${accountDirectory}/${PHOTO_DIRECTORY}/${getPhotoFileName(key)}`;
}

export function getExportDirectory(accountDirectory: string): string {
  return `${accountDirectory}/exports`;
}

export function getMissionDirectory(accountDirectory: string, missionId: string): string {
  return `${accountDirectory}/${MISSION_DIRECTORY}/${missionId}`;
}

/** The last segment is the original file name, which an upload sends to the server. */
export function getMissionPhotoPath(
  accountDirectory: string,
  photo: { missionId: string; key: string; name: string },
): string {
  return `${getMissionDirectory(accountDirectory, photo.missionId)}/${photo.key}/${sanitizeFileName(photo.name)}`;
}
