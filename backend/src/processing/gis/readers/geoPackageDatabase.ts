import { writeFile } from 'node:fs/promises';
import sqlite, { type Database } from 'node-sqlite3-wasm';

import { type Conversion, convertVectorFiles } from '../gdal.ts';

/** The primary key that convertToGeoPackage adds. */
export const ROW_ID_COLUMN = 'latvus_row_id';

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

export function queryDatabase<Result>(path: string, runQueries: (database: Database) => Result): Result {
  const database = new sqlite.Database(path, { fileMustExist: true });
  try {
    // QGIS leaves files in WAL mode, which this SQLite build opens only with an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA trusted_schema = OFF');
    return runQueries(database);
  } finally {
    database.close();
  }
}

/** Returns the path of a GeoPackage copy, which keeps coordinates exact and is faster to write than GeoJSON. */
export async function convertToGeoPackage({ options, ...conversion }: Conversion): Promise<string> {
  const layerOptions = ['SPATIAL_INDEX=NO', `FID=${ROW_ID_COLUMN}`, 'GEOMETRY_NAME=latvus_geometry'];
  const outputOptions = ['-f', 'GPKG', ...layerOptions.flatMap((option) => ['-lco', option])];
  const files = await convertVectorFiles([{ ...conversion, options: [...outputOptions, ...options] }], 'layer');
  const convertedPath = `${conversion.sourcePath}.converted.gpkg`;
  await writeFile(convertedPath, files['layer.gpkg']);
  return convertedPath;
}
