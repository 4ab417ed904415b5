import { Logger as GraphileLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function createGraphileLogger(logger: Logger): GraphileLogger {
  return new GraphileLogger((scope) => (level, message) => logger[PINO_LEVELS[level]](scope, message));
}
