import { EPOCH_CHANGED_CODE } from '@latvus/domain/api/sync.ts';

import { ApiError } from './ApiError.ts';
import { type Runtime, waitForDelay } from './runtime.ts';

export const MAX_RETRY_COUNT = 5;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 20_000;

const TRANSIENT_CLIENT_STATUSES = [401, 408, 426, 429];
// These concern the session or the network path, not the content of the request.
const TRANSIENT_CODES = [EPOCH_CHANGED_CODE, 'notTeamMember', 'unexpectedReply'];

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  if (error.status === null || error.status < 400 || error.status >= 500) return true;
  return TRANSIENT_CLIENT_STATUSES.includes(error.status) || TRANSIENT_CODES.includes(error.code);
}

/** Whether the team's quota or the server's disk has no room for an upload. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof ApiError && ['quotaExceeded', 'diskFull'].includes(error.code);
}

/** Doubles for each failure after the first. Jitter keeps clients from retrying at the same instant. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Repeats `sendRequest` after a transient error, at most MAX_RETRY_COUNT times and until `signal` aborts. */
export async function retryRequest<Result>(
  runtime: Runtime,
  signal: AbortSignal,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (let failureCount = 1; ; failureCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isTransientError(error) || failureCount > MAX_RETRY_COUNT || signal.aborted) throw error;
      await waitForDelay(runtime, calculateBackoffMs(failureCount), signal);
    }
  }
}
