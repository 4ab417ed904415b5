import type { ErrorResponse } from '@latvus/domain/api/accounts.ts';
import { translateServerMessage } from '@latvus/domain/i18n/messages.ts';

import { t } from '../../i18n/i18n.ts';

/** A failed API call. `message` is shown to the user; `status` is null when no reply arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;

  constructor(status: number | null, code: string, message: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function createConnectionError(): ApiError {
  return new ApiError(null, 'connectionFailed', t('device:errors.connectionFailed'));
}

/** A `body` that is not an ErrorResponse comes from a proxy or a captive portal, or is that of a download. */
export function createResponseError(status: number, body?: unknown): ApiError {
  const { code, message, detail } = (body ?? {}) as Partial<ErrorResponse>;
  if (typeof code === 'string' && typeof message === 'string') {
    return new ApiError(status, code, translateServerMessage(detail, message));
  }
  if (status === 413) return new ApiError(status, 'payloadTooLarge', t('device:errors.payloadTooLarge'));
  return new ApiError(status, 'unexpectedReply', t('device:errors.unexpectedReply', { status }));
}

export function hasStatus(error: unknown, status: number | null): boolean {
  return error instanceof ApiError && error.status === status;
}
