import { join, sep } from 'node:path';
import type { Logger } from 'pino';

import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { runWithDatabase } from '../platform/database/createDatabase.ts';
import { removeDirectory } from '../platform/dataDirectories.ts';
import {
  CONCURRENT_FILE_COUNT,
  copyDurably,
  createEmptyDirectory,
  DUMP_FILE_NAME,
  readManifest,
  runPostgresProgram,
  verifyFiles,
} from './backupFiles.ts';
import type { StorageLocation } from './directoryBinding.ts';

/** The database and the data directory must be empty, and stay so after a failure. Returns the number of files. */
export async function restoreBackup(
  { databaseUrl, dataDirectory }: StorageLocation,
  backupDirectory: string,
  logger: Logger,
): Promise<number> {
  const files = await readManifest(backupDirectory);
  const tables = await runWithDatabase(databaseUrl, logger, (database) => database.introspection.getTables());
  if (tables.some(({ isView }) => !isView))
    throw new Error('The database that DATABASE_URL names has tables. Restore into a new, empty one.');
  await createEmptyDirectory(dataDirectory);
  await verifyFiles(backupDirectory, files);

  const dataFiles = files.filter(({ path }) => path !== DUMP_FILE_NAME);
  try {
    // The id file is first and the database last, so a server refuses to start on an interrupted restore.
    await runConcurrently(dataFiles, CONCURRENT_FILE_COUNT, ({ path }) =>
      copyDurably(backupDirectory, dataDirectory, path),
    );
    await verifyFiles(dataDirectory, dataFiles);
    const dumpPath = join(backupDirectory, DUMP_FILE_NAME);
    await runPostgresProgram('pg_restore', databaseUrl, ['--single-transaction', dumpPath]);
  } catch (error) {
    for (const name of new Set(dataFiles.map(({ path }) => path.split(sep)[0])))
      await removeDirectory(join(dataDirectory, name));
    throw error;
  }
  return files.length;
}
