import type { Message } from '../i18n/messages.ts';
import { detectCommaRole } from './cellParsers.ts';
import { getCellText } from './cellValues.ts';
import type { ColumnMapping, ImportPreview, TableFeature } from './importPreview.ts';
import { readAttributes, type RowAttributes } from './readAttributes.ts';
import { createSpeciesMapping, listSpeciesValues, type SpeciesMapping } from './speciesMapping.ts';

export interface ImportSettings {
  columnMapping: ColumnMapping;
  /** Replaces the suggested species of these values. */
  speciesOverrides?: SpeciesMapping;
  /** For rows that have an age and no inventory year. */
  defaultInventoryYear?: number;
}

export interface ImportRow extends RowAttributes {
  rowNumber: number;
  feature: TableFeature;
  /** The file gives an age but no inventory year. */
  isUndated: boolean;
  /** The `id` column, which holds the compartment's id in a file that Latvus exported. */
  recordId: string;
  readError: Message | undefined;
}

export function readImportRows(preview: ImportPreview, settings: ImportSettings): ImportRow[] {
  const { features, columns, rowNumbers, rowErrorDetails } = preview;
  const { columnMapping, speciesOverrides, defaultInventoryYear } = settings;
  const decimalColumns = [columnMapping.meanHeightM, columnMapping.volumeM3Ha].filter((column) => column !== undefined);
  const parserOptions = {
    speciesMapping: createSpeciesMapping(listSpeciesValues(features, columnMapping.species), speciesOverrides),
    commaRole: detectCommaRole(features, decimalColumns),
  };
  const idColumn = columns.find((column) => column.toLowerCase() === 'id');

  return features.map((feature, featureIndex) => {
    const attributes = readAttributes(feature, columnMapping, parserOptions);
    const isUndated = attributes.values.ageYears !== undefined && attributes.values.inventoryYear === undefined;
    if (isUndated && defaultInventoryYear !== undefined) attributes.values.inventoryYear = defaultInventoryYear;
    return {
      ...attributes,
      rowNumber: rowNumbers[featureIndex],
      feature,
      isUndated,
      recordId: getCellText(feature, idColumn).toLowerCase(),
      readError: rowErrorDetails[featureIndex],
    };
  });
}
