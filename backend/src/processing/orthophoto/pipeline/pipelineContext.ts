import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { createWorkerPool, type WorkerPool } from '../../../platform/threads/createWorkerPool.ts';
import { bundleOrthophotoWorker } from './bundleOrthophotoWorker.ts';
import type * as OrthophotoTasks from './orthophotoWorker.ts';

export interface PipelineContext {
  /** Holds the features and matches of one mission between runs. */
  cacheDirectory: string;
  signal?: AbortSignal;
  reportProgress?: (progressPct: number) => Promise<void>;
}

/** One upload seldom keeps more threads busy. */
const MAX_PRELOADED_THREAD_COUNT = 4;

let pool: WorkerPool<typeof OrthophotoTasks> | undefined;

/**
 * All missions of a process share one thread per core, which bounds memory and keeps the compiled code between the
 * photos of an upload. Idle threads exit by themselves and do not keep the process alive.
 */
export function getOrthophotoPool(): WorkerPool<typeof OrthophotoTasks> {
  pool ??= createWorkerPool(bundleOrthophotoWorker());
  return pool;
}

/** Starts threads ahead of the photos that will need them. Their first real tasks report a failure to start. */
export function preloadOrthophotoThreads(): void {
  const { countStartedThreads, runTask, threadCount } = getOrthophotoPool();
  if (countStartedThreads() > 0) return;
  for (let count = 0; count < Math.min(threadCount, MAX_PRELOADED_THREAD_COUNT); count++) {
    runTask('startThread', undefined).catch(() => {});
  }
}

/** Processes `items` on all threads while the progress goes from `startPct` to `endPct`. */
export async function runStage<Item>(
  { signal, reportProgress = async () => {} }: PipelineContext,
  [startPct, endPct]: [number, number],
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  let completedCount = 0;
  const reports: Promise<void>[] = [];
  const reportFailure = new AbortController();
  await runConcurrently(items, getOrthophotoPool().threadCount, async (item) => {
    signal?.throwIfAborted();
    reportFailure.signal.throwIfAborted();
    await processItem(item);
    // The thread gets its next item while the progress is being stored.
    const report = reportProgress(startPct + (++completedCount / items.length) * (endPct - startPct));
    reports.push(report.catch((error) => reportFailure.abort(error)));
  }).finally(() => Promise.all(reports));
  reportFailure.signal.throwIfAborted();
  if (items.length === 0) await reportProgress(endPct);
}
