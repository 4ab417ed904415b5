import type { JobType } from './jobQueue.ts';

interface JobExecution {
  /** Starts at 1. */
  attemptNumber: number;
  /** Aborted when the worker shuts down. */
  signal: AbortSignal;
}

interface JobCallbacks<Payload> {
  run: (payload: Payload, execution: JobExecution) => Promise<void>;
  /** Called after the last attempt, also when that attempt killed its worker. */
  handleFailure?: (payload: Payload, error: unknown) => Promise<void>;
}

export interface JobHandler {
  name: string;
  /** Rejects when the job must be retried. Resolves with the error of a job that has failed permanently. */
  execute: (payload: unknown, execution: JobExecution) => Promise<{ error: unknown } | null>;
}

export function createJobHandler<Payload>(
  { name, payloadSchema, maxAttempts }: JobType<Payload>,
  { run, handleFailure }: JobCallbacks<Payload>,
): JobHandler {
  return {
    name,
    async execute(storedPayload, execution) {
      const payload = payloadSchema.parse(storedPayload);
      try {
        if (execution.attemptNumber > maxAttempts) throw new Error(`job ${name} exceeded maxAttempts=${maxAttempts}`);
        await run(payload, execution);
        return null;
      } catch (error) {
        if (execution.attemptNumber < maxAttempts) throw error;
        await handleFailure?.(payload, error);
        return { error };
      }
    },
  };
}
