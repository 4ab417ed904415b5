import type { Database } from 'node-sqlite3-wasm';

import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { CUTTING_MAIN_TYPE, SILVICULTURE_MAIN_TYPE } from './finnishCodes.ts';
import {
  findCurrentTreeStand,
  type FinnishStand,
  type PartValues,
  readPart,
  type SourceValue,
  type StandPart,
} from './finnishStand.ts';

type RowLookup<Part extends StandPart> = (key: SourceValue) => PartValues<Part>[];

const GUIDANCE_LABEL_QUERY = `SELECT codevalue AS code, codelabel_fin AS label FROM codeschema_mapping WHERE field_name = 'guidingmaterialstype'`;

/** Empty when there is no such table. */
function listColumnNames(database: Database, table: string): unknown[] {
  return database.all('SELECT lower(name) AS name FROM pragma_table_info(?)', table).map(({ name }) => name);
}

/** Reads the columns that `table` has, so a file without some table or column loses only that. `keys` limits the rows. */
function readTable<Part extends StandPart>(
  database: Database,
  table: string,
  part: Part,
  keyColumn = 'standid',
  keys?: SourceValue[],
): RowLookup<Part> {
  const columnNames = listColumnNames(database, table);
  if (!columnNames.includes(keyColumn)) return () => [];
  const columns = { key: keyColumn, ...readPart(part, (name) => (columnNames.includes(name) ? name : null)) };
  const fields = Object.keys(columns);
  const filter = keys ? `WHERE ${keyColumn} IN (SELECT +value FROM json_each(?))` : '';
  // One JSON text crosses the WebAssembly boundary faster than each cell does.
  const query = `SELECT json_group_array(json_array("${Object.values(columns).join('","')}")) AS json FROM ${table} ${filter}`;
  const cellLists: SourceValue[][] = JSON.parse(String(database.get(query, keys && JSON.stringify(keys))?.json));
  const rows = cellLists.map((cells) => {
    const row: Record<string, SourceValue> = {};
    fields.forEach((field, index) => (row[field] = cells[index] === '' ? null : cells[index]));
    return row;
  });
  const rowsByKey = groupByKey(rows, ({ key }) => String(key));
  return (key) => (rowsByKey.get(String(key)) ?? []) as PartValues<Part>[];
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
  const columnByName = new Map(Object.keys(standRows[0]).map((column) => [column.toLowerCase(), column]));
  const stands = standRows.map((row) => {
    const getCell = (name: string): SourceValue => row[columnByName.get(name) ?? name] as SourceValue;
    const site = readPart('site', getCell);
    // As in the XML, a restriction can be a field of the stand itself.
    return {
      site,
      restriction: readPart('restriction', getCell),
      treeStand: findCurrentTreeStand(getTreeStands(site.id)),
    };
  });
  const treeStandIds = stands.map(({ treeStand }) => treeStand?.id);
  const getSummaries = readTable(database, 'treestandsummary', 'trees', 'treestandid', treeStandIds);
  const getStrata = readTable(database, 'treestratum', 'trees', 'treestandid', treeStandIds);
  const getRestrictions = readTable(database, 'restriction', 'restriction');
  const getSpecialFeatures = readTable(database, 'specialfeature', 'specialFeature');
  const getGuidance = readTable(database, 'guidingmaterials', 'specialFeature');
  const guidanceLabels = readGuidanceLabels(database);
  const operationTables = ['operation', 'cutting', 'actualcutting', 'silviculture'].map((table) => ({
    mainType: table === 'silviculture' ? SILVICULTURE_MAIN_TYPE : CUTTING_MAIN_TYPE,
    getRows: readTable(database, table, 'operation'),
  }));

  return stands.map(({ site, restriction, treeStand }) => {
    const { id } = site;
    return {
      ...site,
      ...getSites(id)[0],
      treeStand: treeStand && { ...treeStand, summary: getSummaries(treeStand.id)[0], strata: getStrata(treeStand.id) },
      restrictions: [restriction, ...getRestrictions(id)],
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
