import type { CellValue, TableFeature } from './importPreview.ts';

export type FilledCellValue = Exclude<CellValue, null>;

const MISSING_VALUE_PATTERN = /^(|[-–—?]|#?n\/?a|null|none|nan)$/i;

/** The cell as trimmed text; empty for an unmapped `column`. */
export function getCellText(feature: TableFeature, column: string | undefined): string {
  return column === undefined ? '' : String(feature.properties[column] ?? '').trim();
}

/** Returns null for an empty cell and for a placeholder such as "N/A". */
export function getCellValue(feature: TableFeature, column: string | undefined): CellValue {
  const value = column === undefined ? null : (feature.properties[column] ?? null);
  if (typeof value !== 'string') return value;
  return MISSING_VALUE_PATTERN.test(value.trim()) ? null : value.trim();
}

export function listColumns(features: readonly TableFeature[]): string[] {
  const columns = new Set<string>();
  for (const { properties } of features) for (const column in properties) columns.add(column);
  return [...columns];
}
