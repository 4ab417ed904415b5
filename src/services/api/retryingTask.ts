import { hasStatus } from './ApiError.ts';
import { getErrorMessage } from './getErrorMessage.ts';
import type { Runtime } from './runtime.ts';
import { calculateBackoffMs, isStorageFullError, MAX_RETRY_COUNT } from './retryPolicy.ts';

export interface TaskStatus {
  state: 'idle' | 'running' | 'waiting' | 'paused';
  /** Consecutive failed attempts. */
  failureCount: number;
  /** Cleared by the next success. */
  lastError: { message: string; isConnectionError: boolean; isAppTooOld: boolean; isStorageFull: boolean } | null;
}

export const IDLE_TASK_STATUS: TaskStatus = { state: 'idle', failureCount: 0, lastError: null };

/** Stays true during a paused task's further attempts, until one succeeds. */
export function isTaskPaused({ failureCount, lastError }: Omit<TaskStatus, 'state'>): boolean {
  return failureCount > (lastError?.isStorageFull ? 0 : MAX_RETRY_COUNT);
}

export interface TaskAttempt {
  signal: AbortSignal;
  failureCount: number;
}

interface TaskOptions {
  runtime: Runtime;
  /** False without work or without a network. */
  canRun: () => boolean;
  /** Performs one unit of work. It is repeated while canRun holds. */
  runStep: (attempt: TaskAttempt) => Promise<void>;
  onStatusChange: (status: TaskStatus) => void;
}

export interface RetryingTask {
  /** Starts an idle task, and gives a paused one one more attempt. Resolves when it stops running; never rejects. */
  requestRun(): Promise<void>;
  /** Like requestRun, but also ends a backoff or a pause and resets the retry count. */
  resumeRun(): Promise<void>;
  /** Aborts the running attempt and the scheduled retry. Neither counts as a failure. */
  interruptRun(): void;
}

/** A background loop that retries MAX_RETRY_COUNT times with backoff and then pauses. A full server pauses it at once. */
export function createRetryingTask({ runtime, canRun, runStep, onStatusChange }: TaskOptions): RetryingTask {
  let status = IDLE_TASK_STATUS;
  let currentRun = Promise.resolve();
  let controller: AbortController | undefined;
  let cancelRetry: (() => void) | undefined;

  function updateStatus(fields: Partial<TaskStatus>): void {
    const next = { ...status, ...fields };
    if (next.state === status.state && next.failureCount === status.failureCount && next.lastError === status.lastError)
      return;
    status = next;
    onStatusChange(status);
  }

  function handleFailure(error: unknown): void {
    const failureCount = status.failureCount + 1;
    const lastError = {
      message: getErrorMessage(error),
      isConnectionError: hasStatus(error, null),
      isAppTooOld: hasStatus(error, 426),
      isStorageFull: isStorageFullError(error),
    };
    updateStatus({ state: isTaskPaused({ failureCount, lastError }) ? 'paused' : 'waiting', failureCount, lastError });
    if (status.state === 'paused') return;
    cancelRetry = runtime.startTimer(calculateBackoffMs(failureCount), () => {
      currentRun = runSteps();
    });
  }

  async function runSteps(): Promise<void> {
    while (canRun()) {
      updateStatus({ state: 'running' });
      const { signal } = (controller = new AbortController());
      try {
        await runStep({ signal, failureCount: status.failureCount });
        updateStatus({ failureCount: 0, lastError: null });
      } catch (error) {
        if (!signal.aborted) return handleFailure(error);
      }
    }
    updateStatus(IDLE_TASK_STATUS);
  }

  function requestRun(): Promise<void> {
    // Each attempt on a full server would send whole photos, perhaps over a metered connection.
    const canRetry = status.state === 'paused' && !status.lastError?.isStorageFull;
    if (status.state === 'idle' || canRetry) currentRun = runSteps();
    return currentRun;
  }

  function resetRetries(): void {
    cancelRetry?.();
    updateStatus({ state: status.state === 'running' ? 'running' : 'idle', failureCount: 0 });
  }

  return {
    requestRun,
    resumeRun() {
      resetRetries();
      return requestRun();
    },
    interruptRun() {
      controller?.abort();
      resetRetries();
    },
  };
}
