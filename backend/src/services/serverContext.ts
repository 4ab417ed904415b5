import type { Logger } from 'pino';

import type { EventBus, EventPublisher } from '../platform/events/eventBus.ts';
import type { JobQueue } from '../platform/jobs/jobQueue.ts';
import type { MediaStore } from '../platform/mediaStore.ts';
import type { Repositories } from '../repositories/repositories.ts';
import type { RateLimiters } from '../platform/rateLimits.ts';
import type { ServerSettings } from '../platform/settings.ts';

export interface Clock {
  now: () => Date;
}

/** Rows, jobs and events written through these members commit or roll back together. */
export interface Transaction {
  repositories: Repositories;
  jobQueue: JobQueue;
  eventBus: EventPublisher;
}

/** The dependencies of services that use neither files nor HTTP. */
export interface StorageContext {
  repositories: Repositories;
  jobQueue: JobQueue;
  eventBus: EventBus;
  clock: Clock;
  runTransaction: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
}

export interface ServerContext extends StorageContext {
  mediaStore: MediaStore;
  logger: Logger;
  settings: ServerSettings;
  rateLimiters: RateLimiters;
}
