import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import type { Logger } from 'pino';

import { lowerPriority } from '../lowerPriority.ts';

const RESTART_DELAY_MS = 1_000;
const NICENESS_INCREMENT = 10;

/**
 * Runs the jobs in a child process and restarts it when it exits: a job can exhaust memory, and graphile-worker ends the
 * process when it cannot record a job's result. Returns the function that stops the child.
 */
export function superviseWorkerProcess(logger: Logger): () => Promise<void> {
  let child: ChildProcess | undefined;
  let restartTimer: NodeJS.Timeout | undefined;

  function scheduleRestart(exitCode: number | null, signal: string | null): void {
    logger.warn({ exitCode, signal }, 'worker process exited; restarting');
    child = undefined;
    restartTimer = setTimeout(startChild, RESTART_DELAY_MS);
  }

  function startChild(): void {
    // sharp runs on libuv's thread pool, which has 4 threads by default.
    const env = { UV_THREADPOOL_SIZE: String(availableParallelism() + 2), ...process.env };
    child = fork(new URL('../../workerMain.ts', import.meta.url), { env }).once('exit', scheduleRestart);
    // Jobs use every core.
    lowerPriority(child, NICENESS_INCREMENT);
  }

  startChild();
  return async () => {
    clearTimeout(restartTimer);
    if (!child) return;
    child.off('exit', scheduleRestart).kill();
    await once(child, 'exit');
  };
}
