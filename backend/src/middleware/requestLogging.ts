import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const FREQUENT_PATH_PATTERN = /^\/(health|tiles)\b/;

/** Logs no header, query string or body, so no token or password can reach the log. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const { statusCode: status, writableFinished } = response;
      const level = status < 400 && FREQUENT_PATH_PATTERN.test(path) ? 'debug' : 'info';
      const durationMs = Math.round(performance.now() - startTime);
      logger[level]({ method, path, status, durationMs }, writableFinished ? 'request completed' : 'request aborted');
    });
    next();
  };
}
