import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { Compression, type TileType } from 'pmtiles';
import sharp from 'sharp';

import { encodePmtiles } from '../../../../../dev/support/encodePmtiles.ts';

export function createSolidPng([r, g, b]: number[], sizePx = 256) {
  return sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: { r, g, b } } })
    .png()
    .toBuffer();
}

/** Each of `rows` is zoom, column, row counted from the south, and tile data. */
export function writeMbtiles(directory: string, metadata: object, rows: [number, number, number, Uint8Array][]) {
  const path = join(directory, `${randomUUID()}.mbtiles`);
  const database = new sqlite.Database(path);
  database.exec('pragma locking_mode = exclusive; pragma journal_mode = wal');
  database.exec(
    'create table metadata (name, value); create table tiles (zoom_level, tile_column, tile_row, tile_data)',
  );
  for (const entry of Object.entries(metadata)) database.run('insert into metadata values (?, ?)', entry);
  for (const row of rows) database.run('insert into tiles values (?, ?, ?, ?)', row);
  database.close();
  return path;
}

/** Stores `tileBytes` as the two western tiles of zoom 1 (tile ids 1 and 2), as one run in a leaf directory. */
export function writePmtiles(directory: string, tileType: TileType, tileBytes: Uint8Array) {
  const tiles = [{ tileId: 1, runLength: 2, bytes: tileBytes }];
  const path = join(directory, `${randomUUID()}.pmtiles`);
  writeFileSync(
    path,
    encodePmtiles({
      tileType,
      tileCompression: Compression.None,
      bounds: [-180, -85, 0, 85],
      maxZoom: 1,
      metadata: {},
      tiles,
    }),
  );
  return path;
}
