import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, open, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from './HttpError.ts';

const MIN_FREE_DISK_BYTES = 256 * 2 ** 20;

/** Creates `dataDirectory`, and closes the teams' files to the machine's other users. */
export async function prepareDataDirectory(dataDirectory: string): Promise<void> {
  for (const directory of [getTeamDirectory(dataDirectory, ''), getTemporaryRoot(dataDirectory)]) {
    await mkdir(directory, { recursive: true });
    await chmod(directory, 0o700);
  }
}

/** Throws HttpError unless MIN_FREE_DISK_BYTES would remain after writing `byteCount` bytes. */
export async function assertFreeDiskSpace(dataDirectory: string, byteCount = 0): Promise<void> {
  const { bavail, bsize } = await statfs(dataDirectory);
  if (bavail * bsize - byteCount < MIN_FREE_DISK_BYTES)
    throw new HttpError(503, 'diskFull', createMessage('server:diskFull'));
}

/** The directory is removed when the team is deleted. */
export function getTeamDirectory(dataDirectory: string, teamId: string): string {
  return join(dataDirectory, 'teams', teamId);
}

export function getTemporaryRoot(dataDirectory: string): string {
  return join(dataDirectory, 'temporary');
}

/** The directory is on the file system of `dataDirectory`, so its files can be renamed into their final location. */
export async function createTemporaryDirectory(dataDirectory: string, prefix = 'work'): Promise<string> {
  const temporaryRoot = getTemporaryRoot(dataDirectory);
  await mkdir(temporaryRoot, { recursive: true });
  return mkdtemp(join(temporaryRoot, `${prefix}-`));
}

/** A rejection handler that turns ENOENT into null. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export async function flushPath(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export function removeDirectory(directory: string): Promise<void> {
  // Retries cover ENOTEMPTY, which occurs while a cancelled import writes its last tiles.
  return rm(directory, { recursive: true, force: true, maxRetries: 5 });
}

/** Returns the names in `directory`, which may not exist, that were last modified before the ISO time `cutoff`. */
export async function listEntriesModifiedBefore(directory: string, cutoff: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const names = [];
  for (const name of await readdir(directory)) {
    // Another process may remove an entry at any time.
    const stats = await stat(join(directory, name)).catch(() => null);
    if (stats && stats.mtime.toISOString() < cutoff) names.push(name);
  }
  return names;
}
