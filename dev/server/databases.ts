import { randomBytes } from 'node:crypto';
import pg from 'pg';

import { DEVELOPMENT_DATABASE_URL } from './developmentSettings.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  databaseUrl: string;
  drop: () => Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Runs one query on its own connection. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  return (await client.query<Row>(text, values).finally(() => client.end())).rows;
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  const statement = `create database ${name} encoding 'UTF8' template template0`;
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** Rejects with pg's error when the server does not answer or refuses the credentials. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `latvus_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
  await createDatabase(databaseUrl);
  return {
    databaseUrl,
    async drop() {
      await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), `drop database if exists ${name} with (force)`);
    },
  };
}
