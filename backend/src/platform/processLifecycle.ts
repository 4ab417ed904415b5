import { existsSync } from 'node:fs';
import type { Logger } from 'pino';

import { parseSettings, type Settings } from './settings.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface Service {
  logger: Logger;
  /** Resolves if the service stops by itself. */
  completion?: Promise<void>;
  stop: () => Promise<unknown>;
}

/** Reads the environment, and `.env` in the working directory for variables that it lacks. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  // Every entry point calls this first, so no file is created readable by other users.
  process.umask(0o077);
  return parseSettings(process.env);
}

function listErrorMessages(error: unknown): string[] {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.flatMap(listErrorMessages);
  if (!(error instanceof Error)) return [String(error)];
  return error.cause ? [error.message, ...listErrorMessages(error.cause)] : [error.message];
}

export function exitWithError(error: unknown): never {
  console.error(listErrorMessages(error).join('\n'));
  process.exit(1);
}

/** Runs the service until SIGINT, SIGTERM or the death of the process that forked this one, then stops it and exits. */
export async function runUntilStopped(startService: () => Promise<Service>): Promise<never> {
  const stopRequest = new Promise<string>((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => resolve(event));
    if (process.send && !process.connected) resolve('disconnect');
  });
  try {
    const { logger, completion = stopRequest, stop } = await startService();
    logger.info({ reason: await Promise.race([stopRequest, completion]) }, 'stopping');
    setTimeout(() => exitWithError(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS);
    await stop();
    logger.info('stopped');
  } catch (error) {
    exitWithError(error);
  }
  process.exit(0);
}
