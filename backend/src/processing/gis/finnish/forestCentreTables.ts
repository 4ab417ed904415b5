import type { Database } from 'node-sqlite3-wasm';

import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { CUTTING_MAIN_TYPE, SILVICULTURE_MAIN_TYPE } from './finnishCodes.ts';
import { type FinnishStand, type PartValues, readPart, type SourceValue, type StandPart } from './finnishStand.ts';

type RowLookup<Part extends StandPart> = (key: SourceValue) => PartValues<Part>[];

const GUIDANCE_LABEL_QUERY = `SELECT codevalue AS code, codelabel_fin AS label FROM codeschema_mapping WHERE field_name = 'guidingmaterialstype'`;

/** Empty when there is no such table. */
function listColumnNames(database: Database, table: string): unknown[] {
  return database.all('SELECT lower(name) AS name FROM pragma_table_info(?)', table).map(({ name }) => name);
}

/** Reads the columns that `table` has, so a file without some table or column loses only that. */
function readTable<Part extends StandPart>(
  database: Database,
  table: string,
  part: Part,
  keyColumn = 'standid',
): RowLookup<Part> {
  const columnNames = listColumnNames(database, table);
  if (!columnNames.includes(keyColumn)) return () => [];
  const columns = { key: keyColumn, ...readPart(part, (name) => (columnNames.includes(name) ? name : null)) };
  const pairs = Object.entries(columns).map(([field, column]) => `'${field}', nullif("${column}", '')`);
  // One JSON text crosses the WebAssembly boundary faster than each cell does.
  const result = database.get(`SELECT json_group_array(json_object(${pairs.join()})) AS json FROM ${table}`);
  const rows: (PartValues<Part> & { key: SourceValue })[] = JSON.parse(String(result?.json));
  const rowsByKey = groupByKey(rows, ({ key }) => String(key));
  return (key) => rowsByKey.get(String(key)) ?? [];
}

function readGuidanceLabels(database: Database): Map<unknown, string> {
  if (!listColumnNames(database, 'codeschema_mapping').includes('codelabel_fin')) return new Map();
  return new Map(database.all(GUIDANCE_LABEL_QUERY).map(({ code, label }) => [code, String(label)]));
}

/** True for the `stand` table of either of the Finnish Forest Centre's schemas. */
export function isForestCentreLayer(database: Database, layerName: string): boolean {
  const hasStandId = (table: string): boolean => listColumnNames(database, table).includes('standid');
  return layerName.toLowerCase() === 'stand' && hasStandId('stand') && ['treestand', 'restriction'].some(hasStandId);
}

/** Joins the related tables to `standRows`, the rows of the `stand` table. */
export function readForestCentreStands(database: Database, standRows: Record<string, unknown>[]): FinnishStand[] {
  const getSites = readTable(database, 'growthplacedata', 'site');
  const getTreeStands = readTable(database, 'treestand', 'treeStand');
  const getSummaries = readTable(database, 'treestandsummary', 'trees', 'treestandid');
  const getStrata = readTable(database, 'treestratum', 'trees', 'treestandid');
  const getRestrictions = readTable(database, 'restriction', 'restriction');
  const getSpecialFeatures = readTable(database, 'specialfeature', 'specialFeature');
  const getGuidance = readTable(database, 'guidingmaterials', 'specialFeature');
  const guidanceLabels = readGuidanceLabels(database);
  const operationTables = ['operation', 'cutting', 'actualcutting', 'silviculture'].map((table) => ({
    mainType: table === 'silviculture' ? SILVICULTURE_MAIN_TYPE : CUTTING_MAIN_TYPE,
    getRows: readTable(database, table, 'operation'),
  }));

  return standRows.map((row) => {
    const cells = new Map(Object.entries(row).map(([column, value]) => [column.toLowerCase(), value as SourceValue]));
    const getCell = (name: string): SourceValue => cells.get(name);
    const { id, ...site } = readPart('site', getCell);
    return {
      id,
      ...site,
      ...getSites(id)[0],
      treeStands: getTreeStands(id).map((treeStand) => ({
        ...treeStand,
        summary: getSummaries(treeStand.id)[0],
        strata: getStrata(treeStand.id),
      })),
      // As in the XML, a restriction can be a field of the stand itself.
      restrictions: [readPart('restriction', getCell), ...getRestrictions(id)],
      specialFeatures: [
        ...getSpecialFeatures(id),
        ...getGuidance(id).map(({ guidanceType, text }) => ({ text: guidanceLabels.get(guidanceType) ?? text })),
      ],
      operations: operationTables.flatMap(({ mainType, getRows }) =>
        getRows(id).map((operation) => ({ mainType, ...operation })),
      ),
    };
  });
}
