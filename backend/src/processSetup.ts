import { existsSync } from 'node:fs';

import { parseSettings, type Settings } from './settings.ts';

/** Reads the environment, and `.env` in the working directory for variables that it lacks. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
}

export function exitWithError(error: unknown): never {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  const errors: unknown[] = error instanceof AggregateError ? error.errors : [error];
  for (const cause of errors) console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
