import type { CellValue } from '@latvus/domain/imports/importPreview.ts';
import { parseTableRows } from '@latvus/domain/imports/parseTableRows.ts';

import { checkRowCount } from '../importLimits.ts';
import { convertToGeoPackage, queryDatabase, quoteIdentifier, ROW_ID_COLUMN } from './geoPackageDatabase.ts';
import type { LayerContent, SourceLayer } from './sourceLayer.ts';

// The largest sheet comes first, because a cover sheet often precedes the table.
const SHEET_QUERY =
  'SELECT table_name AS name FROM gpkg_ogr_contents WHERE feature_count > 1 ORDER BY feature_count DESC';

/** GDAL gives a numeric cell in its shortest form, so other text, such as "007" or "12.10", was a text cell. */
function parseCell(value: unknown): CellValue {
  if (value === null) return null;
  return Number.isFinite(Number(value)) && String(Number(value)) === value ? Number(value) : String(value);
}

function readSheet(path: string, name: string): LayerContent {
  const rows = queryDatabase(path, (database) => database.all(`SELECT * FROM ${quoteIdentifier(name)}`));
  const { features, ...table } = parseTableRows(
    rows.map(({ [ROW_ID_COLUMN]: _rowId, ...cells }) => Object.values(cells).map(parseCell)),
  );
  checkRowCount(features.length);
  return { features, crs: null, table };
}

/** `sourcePath` must end in .xlsx or .ods. */
export async function listSheets(sourcePath: string): Promise<SourceLayer[]> {
  const openOptions = ['HEADERS=DISABLE', 'FIELD_TYPES=STRING'];
  const path = await convertToGeoPackage({ sourcePath, openOptions, options: [] });
  return queryDatabase(path, (database) => database.all(SHEET_QUERY)).map(({ name }) => ({
    name: String(name),
    hasAreas: false,
    readContent: async () => readSheet(path, String(name)),
  }));
}
