import type { Database } from 'node-sqlite3-wasm';

import { MAX_COMPARTMENTS_PER_PROPERTY } from '@latvus/domain/limits.ts';

import { convertFinnishStands } from '../finnish/convertFinnishStands.ts';
import { isForestCentreLayer, readForestCentreStands } from '../finnish/forestCentreTables.ts';
import type { Conversion } from '../gdal.ts';
import { checkRowCount, checkVertexCount } from '../importLimits.ts';
import { convertToGeoPackage, queryDatabase, quoteIdentifier, ROW_ID_COLUMN } from './geoPackageDatabase.ts';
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

function listFeatureTables(database: Database): FeatureTable[] {
  return database.all(FEATURE_TABLE_QUERY) as unknown as FeatureTable[];
}

function readFeatureTable(database: Database, { name, geometryColumn, crs }: FeatureTable): LayerContent {
  const table = quoteIdentifier(name);
  const selectNumber = (expression: string): number =>
    Number(database.get(`SELECT ${expression} AS value FROM ${table}`)?.value);
  checkRowCount(selectNumber('count(*)'));
  checkVertexCount(selectNumber(`total(length(${quoteIdentifier(geometryColumn)}))`) / MAX_VERTEX_BYTES);

  const rows = database.all(`SELECT * FROM ${table}`);
  const features = rows.map(({ [geometryColumn]: blob, [ROW_ID_COLUMN]: _rowId, ...columns }) => ({
    properties: columns,
    geometry: blob instanceof Uint8Array ? decodeGeoPackageGeometry(blob) : null,
  }));
  return { features, crs };
}

function joinRelatedTables(database: Database, { name, crs }: FeatureTable, { features }: LayerContent): LayerContent {
  if (!isForestCentreLayer(database, name)) return { features, crs };
  const standRows = features.map(({ properties }) => properties);
  const { rows, warnings } = convertFinnishStands(readForestCentreStands(database, standRows));
  return { features: features.map(({ geometry }, index) => ({ properties: rows[index], geometry })), crs, warnings };
}

/** Reads the one layer that `conversion` gives. */
export async function readWithGdal({ options, ...conversion }: Conversion): Promise<LayerContent> {
  const path = await convertToGeoPackage({ ...conversion, options: ['-nln', 'layer', ...options] });
  return queryDatabase(path, (database) => readFeatureTable(database, listFeatureTables(database)[0]));
}

async function readLayer(path: string, table: FeatureTable): Promise<LayerContent> {
  try {
    return queryDatabase(path, (database) => joinRelatedTables(database, table, readFeatureTable(database, table)));
  } catch (error) {
    if (!(error instanceof NonLinearGeometryError)) throw error;
    const options = ['-nlt', 'CONVERT_TO_LINEAR', '-sql', `SELECT * FROM ${quoteIdentifier(table.name)}`];
    const content = await readWithGdal({ sourcePath: path, options });
    return queryDatabase(path, (database) => joinRelatedTables(database, table, content));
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

/** Lists the layers of any dataset that GDAL identifies by the extension of `sourcePath`. */
export async function listGdalLayers(sourcePath: string): Promise<SourceLayer[]> {
  const options = ['-nlt', 'CONVERT_TO_LINEAR', '-limit', String(MAX_COMPARTMENTS_PER_PROPERTY + 1)];
  return listGeoPackageLayers(await convertToGeoPackage({ sourcePath, options }));
}
