import { sql } from 'kysely';
import { join, relative, sep } from 'node:path';
import type { Logger } from 'pino';

import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { calculateSha256 } from '../platform/calculateSha256.ts';
import { runWithDatabase } from '../platform/database/createDatabase.ts';
import type { Database } from '../platform/database/databaseSchema.ts';
import { flushPath, ignoreMissingFile, removeDirectory } from '../platform/dataDirectories.ts';
import { listFiles } from '../platform/diskUsage.ts';
import { REMOTE_CACHE_NAME } from '../services/tiles/remoteSource.ts';
import {
  type BackupFile,
  CONCURRENT_FILE_COUNT,
  copyDurably,
  createEmptyDirectory,
  DUMP_FILE_NAME,
  runPostgresProgram,
  verifyFiles,
  writeManifest,
} from './backupFiles.ts';
import { assertMatchingDirectory, ID_FILE_NAME, type StorageLocation } from './directoryBinding.ts';
import { listReferencedPaths, type ReferencedPath } from './referencedPaths.ts';

const MAX_SNAPSHOT_COUNT = 20;

interface BackupRun extends StorageLocation {
  backupDirectory: string;
  database: Database;
  /** The complete copies so far. */
  filesByReferencedPath: Map<string, BackupFile[]>;
}

/** Omits the `paths` that do not exist. */
async function copyFiles({ dataDirectory, backupDirectory }: BackupRun, paths: string[]): Promise<BackupFile[]> {
  const files: BackupFile[] = [];
  await runConcurrently(paths, CONCURRENT_FILE_COUNT, async (path) => {
    try {
      await copyDurably(dataDirectory, backupDirectory, path);
      files.push({ path, sha256: await calculateSha256(join(dataDirectory, path)) });
    } catch (error) {
      ignoreMissingFile(error as NodeJS.ErrnoException);
    }
  });
  return files;
}

async function listSourcePaths({ dataDirectory }: BackupRun, { type, path }: ReferencedPath): Promise<string[]> {
  if (type === 'photo') return [path];
  const paths = (await listFiles(join(dataDirectory, path))).map((filePath) => relative(dataDirectory, filePath));
  return paths.filter((filePath) => !filePath.startsWith(join(path, REMOTE_CACHE_NAME, sep)));
}

/** Returns false if it removed a copy. */
async function retainCopies(run: BackupRun, references: ReferencedPath[]): Promise<boolean> {
  const referencedPaths = new Set(references.map(({ path }) => path));
  const stalePaths = [...run.filesByReferencedPath.keys()].filter((path) => !referencedPaths.has(path));
  for (const path of stalePaths) {
    run.filesByReferencedPath.delete(path);
    await removeDirectory(join(run.backupDirectory, path));
  }
  return stalePaths.length === 0;
}

/**
 * Copies what `snapshot` refers to, dumps it and returns its references. Returns null if one of them has gone from the
 * live database by then, because its files may have been deleted during the copy.
 */
async function backUpSnapshot(run: BackupRun, snapshot: Database): Promise<ReferencedPath[] | null> {
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);
  const { rows } = await sql<{ id: string }>`select pg_export_snapshot() as id`.execute(snapshot);
  const references = await listReferencedPaths(snapshot);
  await retainCopies(run, references);
  await runConcurrently(references, CONCURRENT_FILE_COUNT, async (reference) => {
    if (run.filesByReferencedPath.has(reference.path)) return;
    run.filesByReferencedPath.set(reference.path, await copyFiles(run, await listSourcePaths(run, reference)));
  });
  if (!(await retainCopies(run, await listReferencedPaths(run.database)))) return null;

  const dumpPath = join(run.backupDirectory, DUMP_FILE_NAME);
  const dumpArguments = ['--format=custom', `--snapshot=${rows[0].id}`, `--file=${dumpPath}`];
  await runPostgresProgram('pg_dump', run.databaseUrl, dumpArguments);
  await flushPath(dumpPath, 'r+');
  return references;
}

/** Each further snapshot copies only what is new in it. */
async function backUpStableSnapshot(run: BackupRun): Promise<ReferencedPath[]> {
  for (let snapshotCount = 0; snapshotCount < MAX_SNAPSHOT_COUNT; snapshotCount++) {
    const transaction = run.database.transaction().setIsolationLevel('repeatable read');
    const references = await transaction.execute((snapshot) => backUpSnapshot(run, snapshot));
    if (references) return references;
  }
  throw new Error(`Files were deleted during each of ${MAX_SNAPSHOT_COUNT} snapshots. Try again.`);
}

/**
 * Takes no lock and migrates nothing, so servers can keep running. `damagedPaths` were already missing from the data
 * directory, or differ there from what was uploaded.
 */
export function createBackup(
  location: StorageLocation,
  backupDirectory: string,
  logger: Logger,
): Promise<{ fileCount: number; damagedPaths: string[] }> {
  return runWithDatabase(location.databaseUrl, logger, async (database) => {
    await assertMatchingDirectory(database, location.dataDirectory);
    await createEmptyDirectory(backupDirectory);
    const run: BackupRun = { ...location, backupDirectory, database, filesByReferencedPath: new Map() };
    const references = await backUpStableSnapshot(run);
    const files = [
      ...(await copyFiles(run, [ID_FILE_NAME])),
      ...[...run.filesByReferencedPath.values()].flat(),
      { path: DUMP_FILE_NAME, sha256: await calculateSha256(join(backupDirectory, DUMP_FILE_NAME)) },
    ];
    await verifyFiles(backupDirectory, files);
    await writeManifest(backupDirectory, files);

    const damagedReferences = references.filter(({ type, path, sha256 }) => {
      const file = run.filesByReferencedPath.get(path)?.at(0);
      return type === 'photo' ? file?.sha256 !== sha256 : type === 'layer' && !file;
    });
    return { fileCount: files.length, damagedPaths: damagedReferences.map(({ path }) => path) };
  });
}
