import type { Species } from '../records/compartment.ts';
import { getCellValue } from './cellValues.ts';
import type { TableFeature } from './importPreview.ts';
import { suggestSpecies } from './suggestSpecies.ts';

/** By lower-case cell text. A value that maps to null is kept in the note. */
export type SpeciesMapping = ReadonlyMap<string, Species | null>;

interface SpeciesValue {
  key: string;
  text: string;
  rowCount: number;
  suggestedSpecies: Species | null;
}

/** The distinct values of the species column, most frequent first. */
export function listSpeciesValues(features: readonly TableFeature[], column: string | undefined): SpeciesValue[] {
  const valuesByKey = new Map<string, SpeciesValue>();
  for (const feature of features) {
    const cellValue = getCellValue(feature, column);
    if (column === undefined || cellValue === null) continue;
    const text = String(cellValue);
    const key = text.toLowerCase();
    const value = valuesByKey.get(key) ?? { key, text, rowCount: 0, suggestedSpecies: suggestSpecies(text, column) };
    value.rowCount++;
    valuesByKey.set(key, value);
  }
  return [...valuesByKey.values()].sort((first, second) => second.rowCount - first.rowCount);
}

export function createSpeciesMapping(values: readonly SpeciesValue[], overrides?: SpeciesMapping): SpeciesMapping {
  return new Map([
    ...values.map(({ key, suggestedSpecies }) => [key, suggestedSpecies] as const),
    ...(overrides ?? []),
  ]);
}
