import express, { type NextFunction } from 'express';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { HttpError } from '../HttpError.ts';

const DEFAULT_MAX_BYTES = 100 * 1024;

type BodyParser = (request: IncomingMessage & { body?: unknown }, response: ServerResponse, next: NextFunction) => void;

/** Parses the body, and answers 400 unless it is a JSON object. */
export function createJsonBodyParser(maxBytes: number = DEFAULT_MAX_BYTES): BodyParser {
  const parseJson = express.json({ limit: maxBytes });
  return (request, response, next) =>
    parseJson(request, response, (error?: unknown) => {
      if (error || (request.body && !Array.isArray(request.body))) return next(error);
      next(new HttpError(400, 'invalidRequest', 'The request body must be a JSON object, sent as application/json.'));
    });
}
