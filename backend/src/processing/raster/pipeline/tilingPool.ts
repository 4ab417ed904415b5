import { availableParallelism } from 'node:os';

import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { createWorkerPool, type WorkerPool } from '../../../platform/threads/createWorkerPool.ts';
import type { TilingControl } from '../tiles/tileSet.ts';
import type * as TilingTasks from './tilingWorker.ts';

type TilingPool = WorkerPool<typeof TilingTasks>;

/** One task covers 4 × 4 leaf tiles, which keeps the threads evenly loaded. */
export const TILE_TREE_DEPTH = 2;
/** Starting a thread costs as much as rendering about this many tiles. */
const MIN_TILES_PER_THREAD = 32;

export async function runWithTilingPool<Result>(
  operation: (pool: TilingPool) => Promise<Result>,
  tileCount = Infinity,
): Promise<Result> {
  const threadCount = Math.min(availableParallelism(), Math.ceil(tileCount / MIN_TILES_PER_THREAD));
  const pool = createWorkerPool<typeof TilingTasks>(new URL('./tilingWorker.ts', import.meta.url), threadCount);
  try {
    return await operation(pool);
  } finally {
    await pool.destroy();
  }
}

/** Calls `processItem` for each of `items`, one call per thread at a time. */
export function runTilingStage<Item>(
  { threadCount }: Pick<TilingPool, 'threadCount'>,
  items: readonly Item[],
  { signal, onProgress }: TilingControl,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  let finishedCount = 0;
  return runConcurrently(items, threadCount, async (item) => {
    signal?.throwIfAborted();
    await processItem(item);
    onProgress?.(++finishedCount / items.length);
  });
}
