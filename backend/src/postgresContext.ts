import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { createLogger } from './platform/createLogger.ts';
import { prepareDataDirectory } from './platform/dataDirectories.ts';
import { createDatabase, runWithDatabase } from './platform/database/createDatabase.ts';
import type { Database } from './platform/database/databaseSchema.ts';
import { migrateDatabase } from './platform/database/migrateDatabase.ts';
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

/** Connects to the database and applies pending migrations. */
export async function createPostgresContext(
  settings: Settings,
  logger: Logger = createLogger(settings.logLevel),
): Promise<PostgresContext> {
  await runWithDatabase(settings.databaseUrl, logger, (database, pool) =>
    migrateDatabase(database, pool, logger),
  ).catch((error: unknown) => {
    throw new Error('could not open or migrate the database that DATABASE_URL names', { cause: error });
  });
  await prepareDataDirectory(settings.dataDirectory);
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
