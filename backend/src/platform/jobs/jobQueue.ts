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
  /** Lower values run first. Defaults to 0. */
  priority?: number;
}

export interface JobQueue {
  enqueue: <Payload>(jobType: JobType<Payload>, payload: Payload, options?: JobOptions) => Promise<void>;
}
