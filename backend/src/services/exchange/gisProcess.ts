import { type ChildProcess, fork } from 'node:child_process';
import { join } from 'node:path';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { lowerPriority } from '../../platform/lowerPriority.ts';
import type { GisReply, GisTask } from './gisMessages.ts';

const MAX_HEAP_MEBIBYTES = 1536;
/** Below the API, and above the worker. */
const NICENESS_INCREMENT = 5;

const ABORTED_ERROR = {
  status: 422,
  code: 'fileTooComplex',
  message: createMessage('imports:files.tooComplex'),
};

/** The process inherits no environment, so it holds no secret. It exits with its parent and never keeps it alive. */
export function startGisProcess(shouldPreload: boolean): ChildProcess {
  const child = fork(join(import.meta.dirname, 'gisProcessMain.ts'), shouldPreload ? ['--preload'] : [], {
    cwd: import.meta.dirname,
    env: {},
    execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MEBIBYTES}`],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // sendTask reports the errors that concern a task. Without a listener, one in an idle process would be thrown.
  child.on('error', () => {});
  lowerPriority(child, NICENESS_INCREMENT);
  child.unref();
  child.channel?.unref();
  return child;
}

/** Kills `child` when it has not replied within `timeoutMs`. */
export function sendTask(child: ChildProcess, task: GisTask, timeoutMs: number): Promise<GisReply> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);

    function finishTask(reply: GisReply): void {
      clearTimeout(timer);
      child.off('message', finishTask).off('exit', handleExit).off('error', handleExit);
      resolve(reply);
    }

    function handleExit(cause: unknown): void {
      finishTask({
        isReusable: false,
        error: { ...ABORTED_ERROR, cause: `GIS process ended with ${cause ?? child.signalCode}` },
      });
    }

    child.on('message', finishTask).on('exit', handleExit).on('error', handleExit);
    child.send(task);
  });
}
