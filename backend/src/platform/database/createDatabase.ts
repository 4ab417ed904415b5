import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database, DatabaseSchema } from './databaseSchema.ts';

const CONNECTION_TIMEOUT_MS = 20_000;

// Bounds the time for which an unreachable process can hold a team's lock.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// PostgreSQL cancels a slow statement itself. The client's later timeout is for a server that does not answer.
const CANCELLATION_GRACE_MS = 1_000;
const CONNECTION_FAILURE_SQLSTATE = '08006';

/** The pool discards a broken connection and opens a new one on demand. */
export function createPool({ statement_timeout = 0, ...options }: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A connection pooler refuses these as startup parameters. The 'connect' event comes only after this query.
    onConnect: (client) =>
      client.on('error', () => {}).query(`
        set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS};
        set statement_timeout = ${statement_timeout};
      `),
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

/** pg's own errors, such as its timeouts, have no code. */
function throwWithSqlState(error: Error): never {
  throw error instanceof pg.DatabaseError ? error : Object.assign(error, { code: CONNECTION_FAILURE_SQLSTATE });
}

/** Closes the connection after a timeout. pg would reuse it, although its query, such as `begin`, may still run. */
async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch(throwWithSqlState);
  const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
    client.query(text, values).catch((error: Error) => {
      if (!(error instanceof pg.DatabaseError)) void client.end();
      throwWithSqlState(error);
    });
  return { query: runQuery as PostgresPoolClient['query'], release: client.release };
}

/** Reads timestamptz as an ISO string and bigint as a number. Without `timeoutMs`, a query may take any time. */
export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  { poolSize, timeoutMs }: { poolSize?: number; timeoutMs?: number } = {},
): { database: Database; pool: pg.Pool } {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  types.setTypeParser(INT8, Number);
  const timeouts = { statement_timeout: timeoutMs, query_timeout: timeoutMs && timeoutMs + CANCELLATION_GRACE_MS };
  const pool = createPool({ connectionString: databaseUrl, max: poolSize, types, ...timeouts }, logger);
  const database = new Kysely<DatabaseSchema>({
    dialect: new PostgresDialect({ pool: { connect: () => acquireClient(pool), end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}

/** Runs a long task, such as a migration or a backup, on connections of its own that have no query timeout. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  logger: Logger,
  operation: (database: Database, pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const { database, pool } = createDatabase(databaseUrl, logger);
  return operation(database, pool).finally(() => pool.end());
}
