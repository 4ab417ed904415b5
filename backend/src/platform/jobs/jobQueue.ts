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
   * Lower values run first. Defaults to 0. A job that joins others in its queue gets one more than the highest of theirs
   * instead, so that a queue keeps its order and queues take turns.
   */
  priority?: number;
}

/** All of a team's long jobs are in two queues, so that one team cannot take all of a worker's default concurrency. */
export function getTeamQueueName(teamId: string, kind: 'flights' | 'layers' | 'heights'): string {
  return `${kind}:${teamId}`;
}

export interface JobQueue {
  enqueue: <Payload>(jobType: JobType<Payload>, payload: Payload, options?: JobOptions) => Promise<void>;
}
