import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_PUSH_BYTES } from '@latvus/domain/limits.ts';

import { createTeamLimiter } from './platform/createTeamLimiter.ts';
import { HttpError } from './platform/HttpError.ts';
import type { Settings } from './platform/settings.ts';
import { createWorkerPool, type WorkerPool } from './platform/threads/createWorkerPool.ts';
import type * as WorkerTasks from './requestWorker.ts';
import type { RequestTaskRunner } from './services/requests/requestTasks.ts';

const THREAD_COUNT = 3;
/** Half of the time for which the app waits for a reply. */
const MAX_BUSY_MS = 15_000;
const POLL_INTERVAL_MS = 250;
/** Bounds the memory of the request bodies that one team has waiting. */
const MAX_QUEUED_LENGTH = 8 * MAX_PUSH_BYTES;

interface RequestThread {
  pool: WorkerPool<typeof WorkerTasks>;
  readiness: Promise<void>;
}

interface RequestThreads {
  runTask: RequestTaskRunner;
  stop: () => Promise<unknown>;
}

function measureProcessCpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Waiting for the database or for a processor does not count, since the app does not repeat a refused change by itself. */
async function runWithTimeLimit(
  { pool, readiness }: RequestThread,
  task: Parameters<RequestTaskRunner>,
  maxBusyMs: number,
): Promise<WorkerTasks.TaskOutcome> {
  await readiness;
  const busyLimitMs = pool.measureBusyMs() + maxBusyMs;
  const cpuLimitMs = measureProcessCpuMs() + maxBusyMs;
  const controller = new AbortController();
  const timer = setInterval(() => {
    if (pool.measureBusyMs() > busyLimitMs && measureProcessCpuMs() > cpuLimitMs) controller.abort();
  }, POLL_INTERVAL_MS);
  try {
    return await pool.runTask('runRequestTask', task, controller.signal);
  } catch (error) {
    throw controller.signal.aborted ? new HttpError(422, 'tooComplex', createMessage('syncRules:tooComplex')) : error;
  } finally {
    clearInterval(timer);
  }
}

/**
 * Keeps request tasks off the event loop. A team uses one thread at a time. Each thread has its own database
 * connection, so terminating it rolls its transaction back.
 */
export async function startRequestThreads(settings: Settings, maxBusyMs = MAX_BUSY_MS): Promise<RequestThreads> {
  function startThread(): RequestThread {
    const pool = createWorkerPool<typeof WorkerTasks>(new URL('./requestWorker.ts', import.meta.url), 1, Infinity);
    const readiness = pool.runTask('configureThread', settings);
    // The thread's first task reports the error.
    readiness.catch(() => {});
    return { pool, readiness };
  }

  const limiter = createTeamLimiter(1, THREAD_COUNT);
  // A stack, so that a task gets the thread that ran last, and one that is still starting only if no other is idle.
  const idleThreads = Array.from({ length: THREAD_COUNT }, startThread);
  await Promise.all(idleThreads.map(({ readiness }) => readiness));

  async function runInIdleThread(task: Parameters<RequestTaskRunner>): Promise<WorkerTasks.TaskOutcome> {
    const thread = idleThreads.pop() as RequestThread;
    try {
      const outcome = await runWithTimeLimit(thread, task, maxBusyMs);
      idleThreads.push(thread);
      return outcome;
    } catch (error) {
      idleThreads.unshift(startThread());
      await thread.pool.destroy();
      throw error;
    }
  }

  return {
    async runTask(name, member, input) {
      if (limiter.sumTaskSizes(member.teamId) + input.length > MAX_QUEUED_LENGTH)
        throw new HttpError(503, 'unavailable', createMessage('server:unavailable'));
      const outcome = await limiter.runTask(member.teamId, () => runInIdleThread([name, member, input]), input.length);
      if ('errorParameters' in outcome) throw new HttpError(...outcome.errorParameters);
      return outcome.body;
    },
    stop: () => Promise.all(idleThreads.map(({ pool }) => pool.destroy())),
  };
}
