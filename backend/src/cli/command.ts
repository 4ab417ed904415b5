import type { ServerContext } from '../services/serverContext.ts';

export interface Command {
  name: string;
  usage: string;
  /** The message of a thrown error is printed, and the exit code becomes 1. */
  run: (context: ServerContext, commandArguments: string[]) => Promise<void>;
}
