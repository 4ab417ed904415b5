import express, { type NextFunction } from 'express';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';

import { parseJsonObject } from '../platform/parseJsonObject.ts';
import { recheckAuthentication } from './authentication.ts';

const DEFAULT_MAX_BYTES = 100 * 1024;

type BodyParser = (
  request: IncomingMessage & { body?: unknown },
  response: ServerResponse,
  next: NextFunction,
) => Promise<void>;

function createBodyParser(maxBytes: number, convertText: (text: string) => unknown): BodyParser {
  const readText = promisify(express.text({ type: 'application/json', limit: maxBytes }));
  return async (request, response, next) => {
    await readText(request, response);
    request.body = convertText((request.body as string | undefined) || 'null');
    await recheckAuthentication(request);
    next();
  };
}

/** Parses the body, and answers 400 unless it is a JSON object. */
export function createJsonBodyParser(maxBytes: number = DEFAULT_MAX_BYTES): BodyParser {
  return createBodyParser(maxBytes, parseJsonObject);
}

/** Leaves the body as text, for a request task to parse. */
export function createJsonBodyReader(maxBytes: number): BodyParser {
  return createBodyParser(maxBytes, String);
}
