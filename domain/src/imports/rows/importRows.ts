import type { Message } from '../../i18n/messages.ts';
import type { Compartment } from '../../records/compartment.ts';
import { idSchema } from '../../records/fieldSchemas.ts';
import { FINGERPRINT_COLUMN, parseRowFingerprints, type RowFingerprints } from '../cellFingerprints.ts';
import { getCellText } from '../cellValues.ts';
import type { ColumnUnits } from '../columnUnits.ts';
import { type ColumnMapping, IMPORT_FIELDS, type ImportPreview, type TableFeature } from '../importPreview.ts';
import { createSpeciesMapping, listSpeciesValues, type SpeciesMapping } from '../speciesMapping.ts';
import { parseDate } from './cellParsers.ts';
import { createNumberParser } from './numberCells.ts';
import { readAttributes, type RowAttributes } from './readAttributes.ts';
import { readRowAreas } from './rowAreas.ts';
import { suggestUnits, type UnitSuggestions } from './suggestUnits.ts';

export interface ImportSettings {
  columnMapping: ColumnMapping;
  /** Replace the suggested units. */
  columnUnits?: ColumnUnits;
  /** Replaces the suggested species of these values. */
  speciesOverrides?: SpeciesMapping;
  /** For rows that have an age and no inventory year. */
  defaultInventoryYear?: number;
}

export interface ImportRow extends RowAttributes {
  rowNumber: number;
  feature: TableFeature;
  /** The number's cell, also when it is not a valid number. */
  numberText: string;
  /** The file gives an age but no inventory year. */
  isUndated: boolean;
  /** The file's area does not fit the boundary's. */
  hasOtherArea: boolean;
  /** Latvus wrote the row, for the compartment with the id `recordId`. */
  isExported: boolean;
  recordId: string;
  /** Of the cells as they were exported. */
  fingerprints: RowFingerprints | null;
  readError: Message | undefined;
}

export interface ImportTable {
  isAttributeTable: boolean;
  rows: ImportRow[];
  units: UnitSuggestions;
}

/** Row ids, and what Latvus computes itself. */
const DERIVED_COLUMN_PATTERN = new RegExp(
  `^(f?id|ogc_fid|objectid|areaHa|rasterHeig\\w*|current\\w+|${FINGERPRINT_COLUMN})$`,
  'i',
);

/** The columns with data that no field takes. */
export function listOmittedColumns({ columns, features }: ImportPreview, mapping: ColumnMapping): string[] {
  return columns.filter(
    (column) =>
      !Object.values(mapping).includes(column) &&
      !DERIVED_COLUMN_PATTERN.test(column) &&
      features.some((feature) => getCellText(feature, column) !== ''),
  );
}

/** Reads each row's cells as field values. `compartments` give their areas to the rows of an attribute table. */
export function readImportTable(
  preview: ImportPreview,
  settings: ImportSettings,
  compartments: readonly Compartment[],
  now: Date,
): ImportTable {
  const { features, columns, rowNumbers, rowErrorDetails, isAttributeTable } = preview;
  const { columnMapping: mapping, columnUnits, speciesOverrides, defaultInventoryYear } = settings;
  const areas = readRowAreas(preview, mapping, compartments);
  const parseNumber = createNumberParser(features, mapping);
  const suggestions = suggestUnits(features, mapping, areas, parseNumber);
  const tableContext = {
    mapping,
    parseNumber,
    units: Object.fromEntries(IMPORT_FIELDS.map((field) => [field, columnUnits?.[field] ?? suggestions[field]?.unit])),
    speciesMapping: createSpeciesMapping(listSpeciesValues(features, mapping.species), speciesOverrides),
    year: defaultInventoryYear ?? now.getFullYear(),
  };
  const [idColumn, fingerprintColumn, areaColumn] = ['id', FINGERPRINT_COLUMN, 'areaha'].map((name) =>
    columns.find((column) => column.toLowerCase() === name),
  );

  const rows = features.map((feature, featureIndex): ImportRow => {
    const recordId = getCellText(feature, idColumn).toLowerCase();
    // An export of release 1.0.0 has no fingerprints.
    const isExported = (fingerprintColumn ?? areaColumn) !== undefined && idSchema.safeParse(recordId).success;
    const fingerprints = parseRowFingerprints(getCellText(feature, fingerprintColumn));
    const attributes = readAttributes(
      feature,
      { ...tableContext, areaHa: areas.areasHa[featureIndex], isExported },
      fingerprints,
    );
    const { values } = attributes;
    const inventoryDate = mapping.measuredAt === undefined && parseDate(getCellText(feature, mapping.inventoryYear));
    if (inventoryDate && values.inventoryYear) values.measuredAt = inventoryDate;
    if (values.measuredAt && mapping.inventoryYear === undefined)
      values.inventoryYear = new Date(values.measuredAt).getFullYear();
    const isUndated = values.ageYears !== undefined && values.inventoryYear === undefined;
    if (isUndated && defaultInventoryYear !== undefined) values.inventoryYear = defaultInventoryYear;
    return {
      ...attributes,
      rowNumber: rowNumbers[featureIndex],
      feature,
      numberText: getCellText(feature, mapping.number),
      isUndated,
      hasOtherArea: areas.mismatches[featureIndex],
      isExported,
      recordId,
      fingerprints,
      readError: rowErrorDetails[featureIndex],
    };
  });
  return { isAttributeTable, rows, units: suggestions };
}
