import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';

import { runWithDatabase } from '../platform/database/createDatabase.ts';
import type { Database, DatabaseSchema } from '../platform/database/databaseSchema.ts';
import { migrateDatabase } from '../platform/database/migrateDatabase.ts';
import { getTemporaryRoot, ignoreMissingFile, prepareDataDirectory } from '../platform/dataDirectories.ts';
import type { Settings } from '../platform/settings.ts';
import { listReferencedPaths } from './referencedPaths.ts';

// A database and its data directory hold the same id, so no process can pair either with a wrong counterpart.

export const ID_FILE_NAME = 'installation-id';

export type StorageLocation = Pick<Settings, 'databaseUrl' | 'dataDirectory'>;

/** Returns '' for a directory that no database has been bound to. */
export async function readDirectoryId(dataDirectory: string): Promise<string> {
  return (await readFile(join(dataDirectory, ID_FILE_NAME), 'utf8').catch(ignoreMissingFile))?.trim() ?? '';
}

/** Files are private to their owner, so the server could not read what another account, such as root, writes. */
export async function assertDirectoryOwner(dataDirectory: string): Promise<void> {
  const stats = await stat(getTemporaryRoot(dataDirectory)).catch(ignoreMissingFile);
  if (stats && process.getuid && stats.uid !== process.getuid())
    throw new Error(`Run this command as the server's account, which has user id ${stats.uid} in ${dataDirectory}.`);
}

/** Returns undefined for a database of release 1.0.0 that has not been migrated. */
async function findInstallation(database: Database): Promise<DatabaseSchema['installation'] | undefined> {
  const { rows } = await sql`select where to_regclass('installation') is not null`.execute(database);
  return rows.length > 0 ? database.selectFrom('installation').selectAll().executeTakeFirst() : undefined;
}

async function findMismatch(database: Database, dataDirectory: string): Promise<string | null> {
  const installation = await findInstallation(database);
  const directoryId = await readDirectoryId(dataDirectory);
  if (directoryId) return directoryId === installation?.id ? null : 'belongs to another database';
  if (installation?.dataDirectory) return `is not this database's directory, which was ${installation.dataDirectory}`;
  const references = (await listReferencedPaths(database)).filter(({ type }) => type !== 'upload');
  const hasFiles = references.length === 0 || references.some(({ path }) => existsSync(join(dataDirectory, path)));
  return hasFiles ? null : 'has none of the files that this database lists';
}

export async function assertMatchingDirectory(database: Database, dataDirectory: string): Promise<void> {
  const mismatch = await findMismatch(database, dataDirectory);
  if (!mismatch) return;
  throw new Error(
    `DATA_DIRECTORY=${dataDirectory} ${mismatch}. Correct DATA_DIRECTORY or DATABASE_URL. ` +
      'To pair them anyway, run: npm run admin -- adopt-directory',
  );
}

/** Migrates the database and binds the data directory to it. Throws on a mismatch, unless `isForced`. */
export function prepareInstallation(
  { databaseUrl, dataDirectory }: StorageLocation,
  logger: Logger,
  { isForced = false } = {},
): Promise<void> {
  return runWithDatabase(databaseUrl, logger, async (database, pool) => {
    await migrateDatabase(database, pool, logger).catch((error: unknown) => {
      throw new Error('could not open or migrate the database that DATABASE_URL names', { cause: error });
    });
    await database.transaction().execute(async (transaction) => {
      const { id } = await transaction.selectFrom('installation').select('id').forUpdate().executeTakeFirstOrThrow();
      if (!isForced) await assertMatchingDirectory(transaction, dataDirectory);
      await prepareDataDirectory(dataDirectory);
      if ((await readDirectoryId(dataDirectory)) !== id)
        await writeFile(join(dataDirectory, ID_FILE_NAME), `${id}\n`, { flush: true });
      await transaction.updateTable('installation').set({ dataDirectory }).execute();
    });
  });
}
