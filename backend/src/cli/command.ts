import type { Logger } from 'pino';

import type { StorageLocation } from '../installation/directoryBinding.ts';
import type { ServerContext } from '../services/serverContext.ts';

export interface Command {
  name: string;
  usage: string;
  /** The message of a thrown error is printed, and the exit code becomes 1. */
  run: (context: ServerContext, commandArguments: string[]) => Promise<void>;
}

/** Runs without the migration and the directory check that precede a Command. */
export interface StorageCommand extends Omit<Command, 'run'> {
  runOnStorage: (location: StorageLocation, commandArguments: string[], logger: Logger) => Promise<void>;
}
