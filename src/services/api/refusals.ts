import { EPOCH_CHANGED_CODE } from '@latvus/domain/api/sync.ts';

import { ApiError } from './ApiError.ts';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];
// These concern the session or the network path, not the content of the request.
const TRANSIENT_CODES = [EPOCH_CHANGED_CODE, 'notTeamMember', 'unexpectedReply'];

export function isEpochError(error: unknown): boolean {
  return error instanceof ApiError && error.code === EPOCH_CHANGED_CODE;
}

/** Returns the server's reason if it refused the content that was sent. Rethrows any other `error`, for a retry. */
export function getRefusalMessage(error: unknown): string {
  if (!(error instanceof ApiError) || error.status === null || error.status < 400 || error.status >= 500) throw error;
  if (TRANSIENT_CLIENT_STATUSES.includes(error.status) || TRANSIENT_CODES.includes(error.code)) throw error;
  return error.message;
}
