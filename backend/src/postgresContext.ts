import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { prepareInstallation } from './installation/directoryBinding.ts';
import { createLogger } from './platform/createLogger.ts';
import { createDatabase } from './platform/database/createDatabase.ts';
import type { Database } from './platform/database/databaseSchema.ts';
import { createPostgresEventPublisher, subscribeToPostgresEvents } from './platform/events/postgresEventBus.ts';
import { createPostgresJobQueue } from './platform/jobs/postgresJobQueue.ts';
import { createDiskMediaStore } from './platform/mediaStore.ts';
import { createPostgresRepositories } from './repositories/postgres/postgresRepositories.ts';
import type { ServerContext, Transaction } from './services/serverContext.ts';
import { createRateLimiters } from './platform/rateLimits.ts';
import type { Settings } from './platform/settings.ts';

export interface PostgresContext extends ServerContext {
  close: () => Promise<void>;
}

function createStores(database: Database): Transaction {
  return {
    repositories: createPostgresRepositories(database),
    jobQueue: createPostgresJobQueue(database),
    eventBus: createPostgresEventPublisher(database),
  };
}

/** Connects to the database and applies pending migrations. Throws if the data directory is not the database's. */
export async function createPostgresContext(
  settings: Settings,
  logger: Logger = createLogger(settings.logLevel),
): Promise<PostgresContext> {
  await prepareInstallation(settings, logger);
  return connectPostgresContext(settings, logger);
}

/** For a database and a data directory that createPostgresContext has prepared. */
export function connectPostgresContext(settings: Settings, logger: Logger): PostgresContext {
  const { database, pool } = createDatabase(settings.databaseUrl, logger, {
    poolSize: settings.databasePoolSize,
    timeoutMs: 1000 * settings.databaseTimeoutSeconds,
  });
  const stores = createStores(database);
  return {
    ...stores,
    eventBus: {
      ...stores.eventBus,
      subscribe: (subscriber) => subscribeToPostgresEvents(settings.databaseUrl, logger, subscriber),
    },
    runTransaction: (operation) =>
      database.transaction().execute((transaction) => operation(createStores(transaction))),
    mediaStore: createDiskMediaStore(settings.dataDirectory),
    rateLimiters: createRateLimiters(
      (limit) =>
        new RateLimiterPostgres({
          ...limit,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        }),
    ),
    clock: { now: () => new Date() },
    logger,
    settings,
    close: () => pool.end(),
  };
}
