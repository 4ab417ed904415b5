import express, { type NextFunction } from 'express';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../platform/HttpError.ts';
import { recheckAuthentication } from './authentication.ts';

const DEFAULT_MAX_BYTES = 100 * 1024;

type BodyParser = (
  request: IncomingMessage & { body?: unknown },
  response: ServerResponse,
  next: NextFunction,
) => Promise<void>;

/** Parses the body, and answers 400 unless it is a JSON object. */
export function createJsonBodyParser(maxBytes: number = DEFAULT_MAX_BYTES): BodyParser {
  const parseJson = promisify(express.json({ limit: maxBytes }));
  return async (request, response, next) => {
    await parseJson(request, response);
    if (!request.body || Array.isArray(request.body)) {
      throw new HttpError(400, 'invalidRequest', createMessage('server:bodyNotObject'));
    }
    await recheckAuthentication(request);
    next();
  };
}
