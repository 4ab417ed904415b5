import { runConcurrently } from '@latvus/domain/runConcurrently.ts';

import { createWorkerPool, type WorkerPool } from '../../workers/createWorkerPool.ts';
import type { TilingControl } from './tileSet.ts';
import type * as TilingTasks from './tilingWorker.ts';

type TilingPool = WorkerPool<typeof TilingTasks>;

/** One task covers 4 × 4 leaf tiles, which keeps the threads evenly loaded. */
export const TILE_TREE_DEPTH = 2;

export async function runWithTilingPool<Result>(operation: (pool: TilingPool) => Promise<Result>): Promise<Result> {
  const pool = createWorkerPool<typeof TilingTasks>(new URL('./tilingWorker.ts', import.meta.url));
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
