import type { Database } from 'node-sqlite3-wasm';

import { createLayerFileError } from '../layerFileError.ts';
import { type ArchiveTile, type TileArchive } from './tileArchive.ts';
import { openDatabase } from './openDatabase.ts';

function* iterateMbtiles(database: Database): Generator<ArchiveTile> {
  const statement = database.prepare('select zoom_level, tile_column, tile_row, tile_data from tiles');
  for (const row of statement.iterate()) {
    const zoom = Number(row.zoom_level);
    // MBTiles counts rows from the south.
    const tile = { zoom, x: Number(row.tile_column), y: 2 ** zoom - 1 - Number(row.tile_row) };
    yield { tile, bytes: row.tile_data as Uint8Array };
  }
}

export function openMbtiles(path: string, scratchDirectory: string): TileArchive {
  const database = openDatabase(path, scratchDirectory);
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
