import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createLogger } from '@latvus/backend/platform/createLogger.ts';
import { createDiskMediaStore } from '@latvus/backend/platform/mediaStore.ts';
import { createRateLimiters } from '@latvus/backend/platform/rateLimits.ts';

import {
  createLocalSettings,
  type LocalServer,
  type LocalServerOptions,
  startLocalServer,
} from '../server/localServer.ts';
import { createMemoryStorage } from './memoryStorage.ts';

/** The backend's own routes and jobs, on in-memory repositories and a temporary data directory. */
export async function startFakeServer(options: LocalServerOptions = {}): Promise<LocalServer> {
  const { port, clock = { now: () => new Date() }, hasWorker = true } = options;
  const settings = await createLocalSettings(options);
  const context = {
    ...createMemoryStorage(clock),
    mediaStore: createDiskMediaStore(settings.dataDirectory),
    rateLimiters: createRateLimiters((limit) => new RateLimiterMemory(limit)),
    logger: options.logger ?? createLogger(settings.logLevel),
    settings,
  };
  const { jobQueue } = context;
  if (hasWorker) {
    // The job handlers' modules take longer to load than the rest of the server.
    const { createJobHandlers } = await import('@latvus/backend/createJobHandlers.ts');
    jobQueue.startWorker(createJobHandlers(context), context.logger);
  }
  return startLocalServer(
    { context, countJobs: async () => jobQueue.countJobs(), close: () => jobQueue.stopWorker() },
    port,
  );
}
