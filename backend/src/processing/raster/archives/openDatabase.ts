import { statSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import sqlite, { type Database } from 'node-sqlite3-wasm';

import { createLayerFileError } from '../layerFileError.ts';

/** Opens an SQLite file for reading. It stays open until the thread ends. */
export function openDatabase(path: string, scratchDirectory: string): Database {
  // SQLite creates lock and WAL files beside the database, and an operator's directory may be read-only.
  const linkPath = join(scratchDirectory, 'database');
  symlinkSync(resolve(path), linkPath);
  const database = new sqlite.Database(linkPath, { readOnly: true });
  // This SQLite build opens a file in WAL mode only with an exclusive lock.
  database.exec('pragma locking_mode = exclusive');
  // SQLite reads the missing end of a partial last page as zeros.
  if (statSync(path).size % Number(database.get('pragma page_size')?.page_size) !== 0)
    throw createLayerFileError('damaged');
  return database;
}
