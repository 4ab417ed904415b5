import { EPOCH_CHANGED_CODE } from '@latvus/domain/api/sync.ts';

import { ApiError } from './ApiError.ts';
import { isTransientError } from './retryPolicy.ts';

export function isEpochError(error: unknown): boolean {
  return error instanceof ApiError && error.code === EPOCH_CHANGED_CODE;
}

/** Returns the server's reason if it refused the content that was sent. Rethrows any other `error`, for a retry. */
export function getRefusalMessage(error: unknown): string {
  if (!(error instanceof ApiError) || isTransientError(error)) throw error;
  return error.message;
}
