import type { ChildProcess } from 'node:child_process';
import pLimit from 'p-limit';
import type { Logger } from 'pino';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../../platform/HttpError.ts';
import type { GisTask } from './gisMessages.ts';
import { sendTask, startGisProcess } from './gisProcess.ts';

const MAX_PROCESS_COUNT = 2;
const MAX_WAITING_TASK_COUNT = 50;
const TASK_TIMEOUT_MS = 45_000;

const limitConcurrency = pLimit(MAX_PROCESS_COUNT);
let idleProcess: ChildProcess | undefined;

/** Starts a process ahead of the first request, which then does not wait for GDAL to load. */
export function preloadGisProcess(): void {
  idleProcess ??= startGisProcess(true);
}

/** Resolves when `task.outputPath` is written. Throws HttpError. */
export async function runGisTask(task: GisTask, logger: Logger, timeoutMs = TASK_TIMEOUT_MS): Promise<void> {
  if (limitConcurrency.pendingCount >= MAX_WAITING_TASK_COUNT) {
    throw new HttpError(503, 'unavailable', createMessage('imports:server.busy'));
  }
  await limitConcurrency(async () => {
    const child = idleProcess?.connected ? idleProcess : startGisProcess(false);
    idleProcess = undefined;
    const { error, isReusable } = await sendTask(child, task, timeoutMs);
    if (idleProcess || !isReusable) child.kill('SIGKILL');
    else idleProcess = child;
    if (error?.cause) logger.warn({ taskType: task.type, cause: error.cause }, 'GIS task failed');
    if (error) throw new HttpError(error.status, error.code, error.message);
  });
}
