import type { NextFunction, Request } from 'express';

import { MIN_PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@latvus/domain/api/sync.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../platform/HttpError.ts';

/** A client that sends no version uses version 1. */
export function requireSupportedProtocol(request: Request, _response: unknown, next: NextFunction): void {
  if (Number(request.get(PROTOCOL_VERSION_HEADER) ?? 1) < MIN_PROTOCOL_VERSION) {
    throw new HttpError(426, 'appTooOld', createMessage('syncRules:appTooOld'));
  }
  next();
}
