import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { createTemporaryDirectory, getTemporaryRoot, ignoreMissingFile } from './dataDirectories.ts';

const CONCURRENT_STAT_COUNT = 2;
const SIZE_FILE_NAME = 'byte-count';
const RESERVATION_PATTERN = /^reserved-(\d+)-/;

/** Returns the paths of all files under `directory`, which may not exist. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(ignoreMissingFile);
  return (entries ?? []).filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
}

async function measureDirectory(directory: string): Promise<number> {
  let byteCount = 0;
  await runConcurrently(await listFiles(directory), CONCURRENT_STAT_COUNT, async (path) => {
    const stats = await stat(path).catch(ignoreMissingFile);
    byteCount += stats?.size ?? 0;
  });
  return byteCount;
}

/** Returns the bytes of `directory`, whose files must be final, and caches the count in it. A missing one has none. */
export async function measureImmutableDirectory(directory: string): Promise<number> {
  const path = join(directory, SIZE_FILE_NAME);
  const cachedByteCount = Number(await readFile(path, 'utf8').catch(ignoreMissingFile));
  if (cachedByteCount > 0) return cachedByteCount;
  const byteCount = await measureDirectory(directory);
  await writeFile(path, String(byteCount)).catch(ignoreMissingFile);
  return byteCount;
}

/** Creates a temporary directory that all processes count as `byteCount` bytes of the team's, until it is removed. */
export function createReservedDirectory(dataDirectory: string, teamId: string, byteCount: number): Promise<string> {
  return createTemporaryDirectory(dataDirectory, `reserved-${byteCount}-${teamId}`);
}

/** Returns the bytes of the temporary directories that have `teamId` in their name. */
export async function measureTemporaryFiles(dataDirectory: string, teamId: string): Promise<number> {
  const root = getTemporaryRoot(dataDirectory);
  let byteCount = 0;
  for (const name of await readdir(root)) {
    if (!name.includes(teamId)) continue;
    byteCount += Number(RESERVATION_PATTERN.exec(name)?.[1] ?? (await measureDirectory(join(root, name))));
  }
  return byteCount;
}
