import { parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';

import { createPool } from './platform/database/createDatabase.ts';
import { DAY_MS } from './platform/durations.ts';
import type { ServerContext } from './services/serverContext.ts';
import type { Settings } from './platform/settings.ts';
import { createJobHandlers } from './createJobHandlers.ts';
import { createGraphileLogger } from './platform/graphileLogger.ts';
import { fetchJobsAfterCompletion } from './platform/jobs/fetchJobsAfterCompletion.ts';
import type { JobHandler } from './platform/jobs/jobHandler.ts';
import { cleanUpJob } from './services/maintenanceJobTypes.ts';
import { startWorkerHeartbeat } from './platform/jobs/workerHeartbeat.ts';

const POLL_INTERVAL_MS = 1_000;

interface PostgresWorker {
  /** Settles when the worker has stopped, on request or after an error that it cannot recover from. */
  completion: Promise<void>;
  stop: () => Promise<void>;
}

function createTask({ execute }: JobHandler, { logger }: ServerContext): Task {
  return async (payload, { job, abortSignal }) => {
    const failure = await execute(payload, { attemptNumber: job.attempts, signal: abortSignal });
    if (failure) logger.error({ err: failure.error, jobName: job.task_identifier, payload }, 'job failed permanently');
  };
}

export async function startPostgresWorker(context: ServerContext, settings: Settings): Promise<PostgresWorker> {
  const { logger } = context;
  const pool = createPool({ connectionString: settings.databaseUrl, max: settings.workerConcurrency + 1 }, logger);
  const events: WorkerEvents = new EventEmitter();
  let isRunning = true;
  events.once('stop', () => (isRunning = false));
  let stopHeartbeat = (): void => {};
  events.once('pool:create', ({ workerPool }) => {
    stopHeartbeat = startWorkerHeartbeat(pool, workerPool.id, settings.workerTimeoutSeconds, logger);
  });

  fetchJobsAfterCompletion(events);

  const runner = await run({
    pgPool: pool,
    events,
    logger: createGraphileLogger(logger),
    concurrency: settings.workerConcurrency,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: POLL_INTERVAL_MS,
    taskList: Object.fromEntries(
      createJobHandlers(context).map((handler) => [handler.name, createTask(handler, context)]),
    ),
    parsedCronItems: parseCronItems([
      { task: cleanUpJob.name, match: '17 2 * * *', options: { backfillPeriod: DAY_MS } },
    ]),
  });

  return {
    completion: runner.promise,
    async stop() {
      await (isRunning ? runner.stop() : runner.promise);
      stopHeartbeat();
      await pool.end();
    },
  };
}
