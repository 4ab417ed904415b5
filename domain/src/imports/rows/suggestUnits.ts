import { getCellValue } from '../cellValues.ts';
import { type ColumnUnit, convertToStoredUnit, NUMERIC_FIELDS } from '../columnUnits.ts';
import type { ColumnMapping, ImportField, TableFeature } from '../importPreview.ts';
import { matchColumnName } from '../suggestColumnMapping.ts';
import type { NumberParser } from './numberCells.ts';
import type { RowAreas } from './rowAreas.ts';

interface UnitSuggestion {
  unit: ColumnUnit;
  /** The column's name does not settle the unit, and its values or its siblings speak against the stored one. */
  isUncertain: boolean;
}

export type UnitSuggestions = Partial<Record<ImportField, UnitSuggestion>>;

const MIN_ESTABLISHMENT_YEAR = 1600;
const MIN_PLAUSIBLE_RATIO = 0.75;
/** The units that high values suggest by themselves. Acres and decares need a sibling. */
const FALLBACK_UNITS: ColumnUnit[] = ['dm', 'ft', 'mm', 'm3Total'];
/** Generous bounds: no boreal or temperate stand grows faster, or holds more for its height. */
const MAX_HEIGHT = { metresPerYear: 1.5, metres: 5 };
const MAX_VOLUME = { perMetreOfHeight: 35, m3Ha: 50 };

export function isCalendarYear(value: number): boolean {
  return value >= MIN_ESTABLISHMENT_YEAR && value <= 2200;
}

/** -1, 99, 999, -9999 and their like. */
export function isSentinelNumber(value: number): boolean {
  return /^(-1|-9+|99+)(\.9+)?$/.test(String(value));
}

/** Suggests each numeric column's unit from its name, else from its siblings, else from its values. */
export function suggestUnits(
  features: readonly TableFeature[],
  mapping: ColumnMapping,
  areas: RowAreas,
  parseNumber: NumberParser,
): UnitSuggestions {
  const suggestions: UnitSuggestions = {};
  const storedValues: Partial<Record<ImportField, number[]>> = {};

  function readValues(field: ImportField): number[] {
    return features.map((feature) => {
      const cell = getCellValue(feature, mapping[field]);
      const parsed = cell === null ? null : parseNumber(cell, field);
      return parsed && 'value' in parsed && !parsed.unit && !isSentinelNumber(parsed.value) ? parsed.value : NaN;
    });
  }

  /** NaN when the row lacks the value that bounds `field`. */
  function getRowMaximum(field: ImportField, featureIndex: number): number {
    const getStored = (sibling: ImportField): number => storedValues[sibling]?.[featureIndex] || NaN;
    if (field === 'meanHeightM') return MAX_HEIGHT.metresPerYear * getStored('ageYears') + MAX_HEIGHT.metres;
    if (field === 'volumeM3Ha') return MAX_VOLUME.perMetreOfHeight * getStored('meanHeightM') + MAX_VOLUME.m3Ha;
    return field === 'sawlogM3Ha' || field === 'pulpwoodM3Ha' ? getStored('volumeM3Ha') + 1 : NaN;
  }

  function listSiblingUnits(column: string): ColumnUnit[] {
    const knownUnits = Object.values(suggestions).map(({ unit }) => unit);
    const isImperial = areas.unit === 'acre' || knownUnits.includes('ft');
    return [
      ...knownUnits,
      ...(isImperial ? (['ft', 'in', 'ft2PerAcre', 'stemsPerAcre', 'm3PerAcre', 'ft3PerAcre'] as const) : []),
      ...(areas.unit === 'decare' ? (['m2PerDecare', 'stemsPerDecare', 'm3PerDecare', 'm3Total'] as const) : []),
      ...(/height/i.test(column) ? (['m', 'ft'] as const) : []),
    ];
  }

  function suggestUnit(field: ImportField, column: string, values: number[]): UnitSuggestion {
    const { units = [], plausibleMaximum = 0 } = NUMERIC_FIELDS[field] ?? {};
    if (field === 'ageYears') {
      const hasYears = values.some(isCalendarYear);
      return { unit: hasYears ? 'establishmentYear' : 'years', isUncertain: hasYears };
    }
    const indexes = [...values.keys()].filter((index) => values[index] > 0);
    function isPlausible(unit: ColumnUnit): boolean {
      const implausibleIndexes = indexes.filter((index) => {
        const value = convertToStoredUnit(values[index], unit, areas.areasHa[index]);
        return value > plausibleMaximum || value > getRowMaximum(field, index);
      });
      return implausibleIndexes.length <= (1 - MIN_PLAUSIBLE_RATIO) * indexes.length;
    }
    const statedUnit = matchColumnName(field, column)?.unit;
    // People write "m³" above a column of m³/ha too.
    if (statedUnit) return { unit: statedUnit, isUncertain: statedUnit === 'm3Total' || !isPlausible(statedUnit) };
    const candidates = [...listSiblingUnits(column), units[0], ...FALLBACK_UNITS];
    const unit = candidates.filter((candidate) => units.includes(candidate)).find(isPlausible);
    return { unit: unit ?? units[0], isUncertain: unit !== units[0] };
  }

  // In this order, each field follows the one that bounds it.
  for (const field of Object.keys(NUMERIC_FIELDS) as ImportField[]) {
    const column = mapping[field];
    if (column === undefined) continue;
    const values = readValues(field);
    const { unit } = (suggestions[field] = suggestUnit(field, column, values));
    storedValues[field] = values.map((value, index) => convertToStoredUnit(value, unit, areas.areasHa[index]));
  }
  return suggestions;
}
