import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database, DatabaseSchema } from './databaseSchema.ts';

const CONNECTION_TIMEOUT_MS = 20_000;

// Bounds the time for which an unreachable process can hold a team's lock.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The pool discards a broken connection and opens a new one on demand. */
export function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  });
  // An 'error' event without a listener ends the process. The pool re-emits the errors of idle clients only.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

/** Reads timestamptz as an ISO string and bigint as a number. */
export function createDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): { database: Database; pool: pg.Pool } {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  types.setTypeParser(INT8, Number);
  const pool = createPool({ connectionString: databaseUrl, max: poolSize, types }, logger);
  const database = new Kysely<DatabaseSchema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}
