import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createSerialQueue } from '@latvus/domain/utils/createSerialQueue.ts';
import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { ignoreMissingFile } from '../../platform/dataDirectories.ts';

interface TileCache {
  readEntry: (name: string) => Promise<{ bytes: Buffer; writtenAtMs: number } | null>;
  writeEntry: (name: string, bytes: Buffer) => Promise<void>;
}

const DISK_BLOCK_BYTES = 4096;
/** An eviction leaves this share of the limit in use. */
const RETAINED_FRACTION = 0.8;
/** A process measures the directory after writing this share, so four processes together keep the limit. */
const UNMEASURED_FRACTION = 0.05;
const CONCURRENT_STAT_COUNT = 4;

// For small files the callback forms cost much less than fs/promises.
const [readBytes, readStats] = [promisify(readFile), promisify(stat)];

function calculateDiskBytes(byteCount: number): number {
  return Math.max(1, Math.ceil(byteCount / DISK_BLOCK_BYTES)) * DISK_BLOCK_BYTES;
}

/** Deletes the least recently used files of `directory` until the rest take at most `retainedBytes`. */
async function evictEntries(directory: string, retainedBytes: number): Promise<void> {
  const entries: { path: string; diskBytes: number; usedAtMs: number }[] = [];
  await runConcurrently(await readdir(directory), CONCURRENT_STAT_COUNT, async (name) => {
    const path = join(directory, name);
    const stats = await readStats(path).catch(ignoreMissingFile);
    if (stats)
      entries.push({
        path,
        diskBytes: calculateDiskBytes(stats.size),
        usedAtMs: Math.max(stats.atimeMs, stats.mtimeMs),
      });
  });
  let totalBytes = 0;
  for (const { path, diskBytes } of entries.sort((first, second) => second.usedAtMs - first.usedAtMs)) {
    totalBytes += diskBytes;
    if (totalBytes > retainedBytes) await rm(path, { force: true });
  }
}

/** Files in `directory`, which several processes may share, that take at most `maxBytes` of disk space. */
export function openTileCache(directory: string, maxBytes: number): TileCache {
  const runSerially = createSerialQueue();
  let unmeasuredBytes = Infinity;
  return {
    readEntry(name) {
      const path = join(directory, name);
      return Promise.all([readBytes(path), readStats(path)]).then(
        ([bytes, { mtimeMs }]) => ({ bytes, writtenAtMs: mtimeMs }),
        ignoreMissingFile,
      );
    },
    writeEntry: (name, bytes) =>
      runSerially(async () => {
        const diskBytes = calculateDiskBytes(bytes.length);
        unmeasuredBytes += diskBytes;
        if (unmeasuredBytes > UNMEASURED_FRACTION * maxBytes) {
          await evictEntries(directory, RETAINED_FRACTION * maxBytes - diskBytes);
          unmeasuredBytes = 0;
        }
        const temporaryPath = join(directory, randomUUID());
        await writeFile(temporaryPath, bytes);
        await rename(temporaryPath, join(directory, name));
      }),
  };
}
