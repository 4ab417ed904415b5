import type { z } from 'zod';

export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** An attempt ends when the handler throws or its worker process dies. */
  maxAttempts: number;
}

export interface JobOptions {
  /** Replaces a waiting job with the same key. A running job with the key is not affected. */
  jobKey?: string;
  /** Jobs with the same queueName run one at a time, across all workers. */
  queueName?: string;
  /**
   * Lower values run first. Defaults to 0. A job whose queue holds others of its type gets one more than the highest of
   * theirs instead, so that they keep their order and a backlog does not delay other teams.
   */
  priority?: number;
}

/** A team's long jobs are in `flights` and `layers`, so they take at most two of a worker's concurrent jobs. */
export function getTeamQueueName(teamId: string, kind: 'flights' | 'layers' | 'heights'): string {
  return `${kind}:${teamId}`;
}

export interface JobQueue {
  enqueue: <Payload>(jobType: JobType<Payload>, payload: Payload, options?: JobOptions) => Promise<void>;
}
