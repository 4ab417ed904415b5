import type { ErrorRequestHandler, NextFunction, Request } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import type { ErrorResponse } from '@latvus/domain/api/accounts.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { HttpError } from '../platform/HttpError.ts';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)\w{3}$/;

/** The properties that Node.js, pg, Express and body-parser set on their errors. */
interface LibraryError extends NodeJS.ErrnoException {
  status?: number;
  type?: string;
  limit?: number;
}

function convertLibraryError({ status, type, limit = 0, syscall, code, message }: LibraryError): HttpError {
  if (syscall || TRANSIENT_SQLSTATE_PATTERN.test(String(code))) {
    return new HttpError(503, 'unavailable', createMessage('server:unavailable'));
  }
  if (type === 'entity.too.large') {
    const size = limit >= 2 ** 20 ? `${Math.floor(limit / 2 ** 20)} MB` : `${Math.floor(limit / 2 ** 10)} kB`;
    return new HttpError(413, 'requestTooLarge', createMessage('server:requestTooLarge', { size }));
  }
  if (status && status >= 400 && status < 500) {
    return new HttpError(status, 'invalidRequest', createMessage('server:unreadableRequest', { reason: message }));
  }
  return new HttpError(500, 'internalError', createMessage('server:internalError'));
}

export function convertError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleError) return new HttpError(422, error.code, error.detail ?? error.message);
  if (error instanceof ZodError) return new HttpError(400, 'invalidRequest', error.issues[0].message);
  return convertLibraryError(error as LibraryError);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, message, detail, headers } = convertError(error);
    if (status >= 500) logger.error({ err: error, method: request.method, path: request.path }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // The failed handler may have set the headers of a cacheable file.
    response.status(status).set({ ...headers, 'Cache-Control': 'no-store', 'Content-Type': 'application/json' });
    response.json({ code, message, detail } satisfies ErrorResponse);
  };
}

/** PostgreSQL cannot compare a text that contains NUL, so no route may receive one as a parameter. */
export function rejectNulInUrl({ url }: Request, _response: unknown, next: NextFunction): void {
  if (url.includes('%00')) throw new HttpError(400, 'invalidRequest', createMessage('server:nulInAddress'));
  next();
}

export function rejectUnknownRoute(): never {
  throw new HttpError(404, 'notFound', createMessage('server:unknownRoute'));
}
