import type { ChildProcess } from 'node:child_process';
import type { Logger } from 'pino';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { createTeamLimiter } from '../../platform/createTeamLimiter.ts';
import { HttpError } from '../../platform/HttpError.ts';
import type { GisTask } from './gisMessages.ts';
import { sendTask, startGisProcess } from './gisProcess.ts';

const MAX_PROCESS_COUNT = 2;
const MAX_TASK_COUNT_PER_TEAM = 50;
const TASK_TIMEOUT_MS = 45_000;

const limiter = createTeamLimiter(1, MAX_PROCESS_COUNT);
/** A stack, so that a task gets the process that ran last. */
const idleProcesses: ChildProcess[] = [];
let busyProcessCount = 0;

/** Starts a process ahead of the next request, which then does not wait for GDAL to load. */
export function preloadGisProcess(): void {
  if (idleProcesses.length === 0 && busyProcessCount < MAX_PROCESS_COUNT) idleProcesses.push(startGisProcess(true));
}

/** Resolves when `task.outputPath` is written. Throws HttpError. `signal` cancels a task that has not started. */
export async function runGisTask(
  teamId: string,
  task: GisTask,
  logger: Logger,
  { timeoutMs = TASK_TIMEOUT_MS, signal }: { timeoutMs?: number; signal?: AbortSignal } = {},
): Promise<void> {
  if (limiter.countTasks(teamId) >= MAX_TASK_COUNT_PER_TEAM) {
    throw new HttpError(503, 'unavailable', createMessage('imports:server.busy'));
  }
  await limiter.runTask(teamId, async () => {
    signal?.throwIfAborted();
    const idleProcess = idleProcesses.pop();
    const child = idleProcess?.connected ? idleProcess : startGisProcess(false);
    busyProcessCount++;
    // The team will keep this process busy, so another team needs the other one.
    if (limiter.countTasks(teamId) > 1) preloadGisProcess();
    const { error, isReusable } = await sendTask(child, task, timeoutMs);
    busyProcessCount--;
    if (isReusable) idleProcesses.push(child);
    else child.kill('SIGKILL');
    if (error?.cause) logger.warn({ taskType: task.type, cause: error.cause }, 'GIS task failed');
    if (error) throw new HttpError(error.status, error.code, error.message);
  });
}
