import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { Piscina } from 'piscina';

type TaskInput<Task> = Task extends (input: infer Input) => unknown ? Input : never;
type TaskOutput<Task> = Task extends (input: never) => infer Output ? Awaited<Output> : never;

export interface WorkerPool<Tasks> {
  threadCount: number;
  /** Calls the worker module's export `name`. A thread runs one task at a time; `signal` terminates that thread. */
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: TaskInput<Tasks[Name]>,
    signal?: AbortSignal,
  ): Promise<TaskOutput<Tasks[Name]>>;
  /** Includes the threads that are still starting. */
  countStartedThreads(): number;
  /** The time that the current threads have spent running code, as opposed to waiting. */
  measureBusyMs(): number;
  /** Terminates the threads and rejects unfinished tasks. */
  destroy(): Promise<void>;
}

/**
 * Starts up to `threadCount` threads, on demand, for the module at `moduleUrl`. They load TypeScript through tsx's
 * CommonJS hook, because tsx's ESM hook is inactive in Node 20's worker threads: the module cannot use top-level await.
 */
export function createWorkerPool<Tasks>(
  moduleUrl: URL,
  threadCount = availableParallelism(),
  idleTimeoutMs = 60_000,
): WorkerPool<Tasks> {
  const filename = fileURLToPath(moduleUrl);
  const hookArguments = filename.endsWith('.ts')
    ? ['--require', createRequire(import.meta.url).resolve('tsx/cjs')]
    : [];
  const piscina = new Piscina({
    // Preloading `filename` reports its load errors, which Piscina's own require call discards.
    execArgv: [...hookArguments, '--require', filename],
    // geotiff's web-worker dependency destructures workerData when it loads in a thread.
    workerData: {},
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    recordTiming: false,
    // A thread that blocks in Atomics.wait between tasks never runs the finalizers that free native buffers.
    atomics: 'disabled',
  });
  // Piscina emits the errors that belong to no task, and would restart a thread that cannot load indefinitely.
  let threadError: unknown;
  piscina.on('error', (error) => {
    threadError ??= error;
    void piscina.destroy();
  });
  return {
    threadCount,
    runTask: (name, input, signal) =>
      piscina.run(input, { filename, name, signal }).catch((error) => Promise.reject(threadError ?? error)),
    countStartedThreads: () => piscina.threads.length,
    measureBusyMs: () =>
      piscina.threads.reduce((sumMs, thread) => sumMs + thread.performance.eventLoopUtilization().active, 0),
    destroy: () => piscina.destroy(),
  };
}
