import type { WorkerPool } from '../../../platform/threads/createWorkerPool.ts';
import { runInParserThread } from '../parserThread.ts';
import type * as Inspection from './inspectionWorker.ts';

/** Runs tasks of inspectionWorker in a thread of their own, so that GDAL is never loaded in the caller's. */
export function runInspection<Result>(
  operation: (runTask: WorkerPool<typeof Inspection>['runTask']) => Promise<Result>,
): Promise<Result> {
  return runInParserThread<typeof Inspection, Result>(new URL('./inspectionWorker.ts', import.meta.url), operation);
}
