import { writeFile } from 'node:fs/promises';
import sqlite, { type Database } from 'node-sqlite3-wasm';

import { type Conversion, convertVectorFiles } from '../gdal.ts';
import { checkRowCount, checkVertexCount } from '../importLimits.ts';
import { convertFinnishStand } from './finnishStand.ts';
import { FOREST_CENTRE_QUERY, hasForestCentreSchema } from './forestCentreQuery.ts';
import { decodeGeoPackageGeometry, NonLinearGeometryError } from './geoPackageGeometry.ts';
import type { LayerContent, SourceLayer } from './sourceLayer.ts';

interface FeatureTable {
  name: string;
  geometryColumn: string;
  geometryType: string;
  crs: string | null;
}

/** A vertex with Z and M. Dividing by it gives a lower bound of the vertex count. */
export const MAX_VERTEX_BYTES = 32;

// srs_id 0 and -1 are the standard's undefined systems, and 99999 is GDAL's.
const FEATURE_TABLE_QUERY = `
  SELECT table_name AS name, column_name AS geometryColumn, geometry_type_name AS geometryType,
    CASE WHEN upper(organization) = 'EPSG' THEN 'EPSG:' || organization_coordsys_id
      WHEN srs_id NOT IN (-1, 0, 99999) THEN definition END AS crs
  FROM gpkg_geometry_columns LEFT JOIN gpkg_spatial_ref_sys USING (srs_id)`;

function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function queryDatabase<Result>(path: string, runQueries: (database: Database) => Result): Result {
  const database = new sqlite.Database(path, { fileMustExist: true });
  try {
    // QGIS leaves files in WAL mode, which this SQLite build opens only with an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA trusted_schema = OFF');
    return runQueries(database);
  } finally {
    database.close();
  }
}

function listFeatureTables(database: Database): FeatureTable[] {
  return database.all(FEATURE_TABLE_QUERY) as unknown as FeatureTable[];
}

function readFeatureTable(database: Database, { name, geometryColumn, crs }: FeatureTable): LayerContent {
  const table = quoteIdentifier(name);
  const selectNumber = (expression: string): number =>
    Number(database.get(`SELECT ${expression} AS value FROM ${table}`)?.value);
  checkRowCount(selectNumber('count(*)'));
  checkVertexCount(selectNumber(`total(length(${quoteIdentifier(geometryColumn)}))`) / MAX_VERTEX_BYTES);

  const isForestCentreLayer = name === 'stand' && hasForestCentreSchema(database);
  const rows = database.all(isForestCentreLayer ? FOREST_CENTRE_QUERY : `SELECT * FROM ${table}`);
  const features = rows.map(({ [geometryColumn]: blob, ...columns }) => ({
    properties: isForestCentreLayer ? convertFinnishStand(columns) : columns,
    geometry: blob instanceof Uint8Array ? decodeGeoPackageGeometry(blob) : null,
  }));
  return { features, crs };
}

/** Has GDAL convert one layer to a GeoPackage, which keeps coordinates exact and is faster to write than GeoJSON. */
export async function readWithGdal({ sourcePath, openOptions, options }: Conversion): Promise<LayerContent> {
  const layerOptions = ['SPATIAL_INDEX=NO', 'FID=latvus_row_id', 'GEOMETRY_NAME=latvus_geometry'];
  const outputOptions = ['-f', 'GPKG', '-nln', 'layer', ...layerOptions.flatMap((option) => ['-lco', option])];
  const files = await convertVectorFiles(
    [{ sourcePath, openOptions, options: [...outputOptions, ...options] }],
    'layer',
  );
  const convertedPath = `${sourcePath}.converted.gpkg`;
  await writeFile(convertedPath, files['layer.gpkg']);
  const content = queryDatabase(convertedPath, (database) =>
    readFeatureTable(database, listFeatureTables(database)[0]),
  );
  for (const { properties } of content.features) delete properties.latvus_row_id;
  return content;
}

async function readLayer(path: string, table: FeatureTable): Promise<LayerContent> {
  try {
    return queryDatabase(path, (database) => readFeatureTable(database, table));
  } catch (error) {
    if (!(error instanceof NonLinearGeometryError)) throw error;
    const options = ['-nlt', 'CONVERT_TO_LINEAR', '-sql', `SELECT * FROM ${quoteIdentifier(table.name)}`];
    return { ...(await readWithGdal({ sourcePath: path, options })), crs: table.crs };
  }
}

/** `path` must end in .gpkg, without which GDAL does not identify the file. */
export function listGeoPackageLayers(path: string): SourceLayer[] {
  return queryDatabase(path, (database) =>
    listFeatureTables(database)
      .filter(({ name }) => database.get(`SELECT 1 FROM ${quoteIdentifier(name)} LIMIT 1`))
      .map((table) => ({
        name: table.name,
        hasAreas: /POLYGON|SURFACE|GEOMETRY/i.test(table.geometryType),
        readContent: () => readLayer(path, table),
      })),
  );
}
