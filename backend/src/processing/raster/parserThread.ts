import { createWorkerPool, type WorkerPool } from '../../platform/threads/createWorkerPool.ts';
import { createLayerFileError } from './layerFileError.ts';

/** Bounds one task, since a crafted file can keep GDAL or SQLite busy indefinitely. */
const TASK_TIMEOUT_MS = 120_000;

/** Runs the tasks of `operation` in one new thread, whose state and WebAssembly memory are discarded afterwards. */
export async function runInParserThread<Tasks, Result>(
  moduleUrl: URL,
  operation: (runTask: WorkerPool<Tasks>['runTask']) => Promise<Result>,
): Promise<Result> {
  const pool = createWorkerPool<Tasks>(moduleUrl, 1);
  try {
    return await operation((name, input) => pool.runTask(name, input, AbortSignal.timeout(TASK_TIMEOUT_MS)));
  } catch (error) {
    const isTimeout = ((error as Error).cause as Error | undefined)?.name === 'TimeoutError';
    throw isTimeout ? createLayerFileError('timeout') : error;
  } finally {
    await pool.destroy();
  }
}
