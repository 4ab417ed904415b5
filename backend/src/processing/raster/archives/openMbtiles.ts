import { statSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import sqlite, { type Database } from 'node-sqlite3-wasm';

import { createLayerFileError } from '../layerFileError.ts';
import { type ArchiveTile, type TileArchive } from './tileArchive.ts';

function* iterateMbtiles(database: Database): Generator<ArchiveTile> {
  const statement = database.prepare('select zoom_level, tile_column, tile_row, tile_data from tiles');
  for (const row of statement.iterate()) {
    const zoom = Number(row.zoom_level);
    // MBTiles counts rows from the south.
    const tile = { zoom, x: Number(row.tile_column), y: 2 ** zoom - 1 - Number(row.tile_row) };
    yield { tile, bytes: row.tile_data as Uint8Array };
  }
}

/** The file stays open until the thread ends. */
export function openMbtiles(path: string, scratchDirectory: string): TileArchive {
  // SQLite creates lock and WAL files beside the database, and an operator's directory may be read-only.
  const linkPath = join(scratchDirectory, 'archive');
  symlinkSync(resolve(path), linkPath);
  const database = new sqlite.Database(linkPath, { readOnly: true });
  // This SQLite build opens a file in WAL mode only with an exclusive lock.
  database.exec('pragma locking_mode = exclusive');
  // SQLite reads the missing end of a partial last page as zeros.
  if (statSync(path).size % Number(database.get('pragma page_size')?.page_size) !== 0)
    throw createLayerFileError('damaged');
  const tableNames = database.all('select name from sqlite_master').map(({ name }) => name);
  if (!tableNames.includes('tiles')) {
    throw createLayerFileError('unknownDatabase');
  }
  const metadataRows = tableNames.includes('metadata') ? database.all('select name, value from metadata') : [];
  const metadata = new Map(metadataRows.map(({ name, value }) => [name, String(value ?? '')]));
  if (metadata.get('format') === 'pbf') throw createLayerFileError('vectorTiles');
  return {
    tileCount: Number(database.get('select count(*) as tileCount from tiles')?.tileCount),
    attribution: metadata.get('attribution') ?? '',
    tiles: iterateMbtiles(database),
  };
}
