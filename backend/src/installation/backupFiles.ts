import { execFile } from 'node:child_process';
import { copyFile, mkdir, open, readdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { calculateSha256 } from '../platform/calculateSha256.ts';
import { flushPath, ignoreMissingFile } from '../platform/dataDirectories.ts';

// A backup has the layout of a data directory, plus the dump and a manifest in the format of sha256sum.

export const DUMP_FILE_NAME = 'database.dump';
export const CONCURRENT_FILE_COUNT = 8;
const MANIFEST_FILE_NAME = 'SHA256SUMS';

export interface BackupFile {
  /** Relative to the backup's directory. */
  path: string;
  sha256: string;
}

/** Accepts an existing directory that is empty, such as the root of a new file system. */
export async function createEmptyDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).some((name) => name !== 'lost+found')) throw new Error(`${directory} is not empty.`);
}

export async function copyDurably(sourceDirectory: string, targetDirectory: string, path: string): Promise<void> {
  const targetPath = join(targetDirectory, path);
  await mkdir(dirname(targetPath), { recursive: true });
  await copyFile(join(sourceDirectory, path), targetPath);
  await flushPath(targetPath, 'r+');
}

export function verifyFiles(directory: string, files: BackupFile[]): Promise<void> {
  return runConcurrently(files, CONCURRENT_FILE_COUNT, async (file) => {
    const path = join(directory, file.path);
    const sha256 = await calculateSha256(path).catch(ignoreMissingFile);
    if (sha256 !== file.sha256) throw new Error(`${path} is ${sha256 ? 'damaged' : 'missing'}.`);
  });
}

/** Marks the backup as complete. */
export async function writeManifest(directory: string, files: BackupFile[]): Promise<void> {
  const manifestPath = join(directory, MANIFEST_FILE_NAME);
  const bytes = Buffer.concat(files.map(({ sha256, path }) => Buffer.from(`${sha256}  ${path}\n`)));
  await writeFile(`${manifestPath}.partial`, bytes, { flush: true });
  await rename(`${manifestPath}.partial`, manifestPath);
}

export async function readManifest(directory: string): Promise<BackupFile[]> {
  const handle = await open(join(directory, MANIFEST_FILE_NAME)).catch(ignoreMissingFile);
  const files = [];
  for await (const line of handle?.readLines() ?? []) {
    const [sha256, path] = line.split('  ');
    files.push({ sha256, path });
  }
  // The dump is listed last, so this also detects a truncated manifest.
  if (files.at(-1)?.path !== DUMP_FILE_NAME) throw new Error(`${directory} is not a complete backup.`);
  return files;
}

/** Passes the password in the environment, where other users of the machine cannot read it. */
export async function runPostgresProgram(
  program: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  programArguments: string[],
): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const commonArguments = [`--dbname=${url.href}`, '--no-password', '--no-owner', '--no-privileges'];
  await promisify(execFile)(program, [...commonArguments, ...programArguments], { env }).catch((error) => {
    throw new Error(
      error.code === 'ENOENT'
        ? `${program} is not on PATH. Install PostgreSQL's client programs.`
        : error.stderr || error.message,
    );
  });
}
