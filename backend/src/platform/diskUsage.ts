import { open, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import {
  assertFreeDiskSpace,
  createTemporaryDirectory,
  getTemporaryRoot,
  ignoreMissingFile,
} from './dataDirectories.ts';

const CONCURRENT_STAT_COUNT = 2;
const SIZE_FILE_NAME = 'byte-count';
const RESERVATION_PATTERN = /^reserved-(\d+)-/;
const RESERVATION_LIFETIME_MS = 120_000;
const RENEWAL_INTERVAL_MS = 10_000;
const CHECK_INTERVAL_BYTES = 4 * 2 ** 20;
/** The chunks that arrive during a write go into the next one together. */
const WRITE_BUFFER_BYTES = 2 ** 20;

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

/** Creates a temporary directory that all processes count as `byteCount` bytes of the team's, or for 0 at its size. */
export function createReservedDirectory(dataDirectory: string, teamId: string, byteCount: number): Promise<string> {
  return createTemporaryDirectory(dataDirectory, `reserved-${byteCount}-${teamId}`);
}

/** Renews the reservation until `operation` settles. That of a killed process expires. */
export function renewReservation<Result>(directory: string, operation: Promise<Result>): Promise<Result> {
  const timer = setInterval(() => utimes(directory, new Date(), new Date()).catch(() => {}), RENEWAL_INTERVAL_MS);
  return operation.finally(() => clearInterval(timer));
}

async function measureReservation(directory: string, reservedBytes: number): Promise<number> {
  const stats = await stat(directory).catch(ignoreMissingFile);
  if (!stats || Date.now() - stats.mtimeMs > RESERVATION_LIFETIME_MS) return 0;
  return reservedBytes || measureDirectory(directory);
}

/** Returns the bytes of the temporary directories that have `teamId` in their name. */
export async function measureTemporaryFiles(dataDirectory: string, teamId: string): Promise<number> {
  const root = getTemporaryRoot(dataDirectory);
  let byteCount = 0;
  for (const name of await readdir(root)) {
    if (!name.includes(teamId)) continue;
    const [directory, match] = [join(root, name), RESERVATION_PATTERN.exec(name)];
    byteCount += await (match ? measureReservation(directory, Number(match[1])) : measureDirectory(directory));
  }
  return byteCount;
}

/**
 * Writes `chunks` to `path` and returns their bytes. Concurrent requests share the free space, so it is checked, and
 * `assertQuota` called, after every CHECK_INTERVAL_BYTES. A failure removes the file.
 */
export async function writeRequestFile(
  path: string,
  chunks: AsyncIterable<Buffer>,
  assertQuota?: () => Promise<void>,
): Promise<number> {
  let byteCount = 0;
  async function* readCheckedChunks(): AsyncGenerator<Buffer> {
    let checkedBytes = 0;
    for await (const chunk of chunks) {
      yield chunk;
      byteCount += chunk.length;
      if (byteCount - checkedBytes < CHECK_INTERVAL_BYTES) continue;
      checkedBytes = byteCount;
      await assertFreeDiskSpace(dirname(path), CHECK_INTERVAL_BYTES);
      await assertQuota?.();
    }
  }
  try {
    const file = await open(path, 'w');
    await pipeline(readCheckedChunks, file.createWriteStream({ highWaterMark: WRITE_BUFFER_BYTES }));
    await assertQuota?.();
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
  return byteCount;
}
