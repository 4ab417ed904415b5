import { convertFromDisplay, METRES_PER_FOOT } from '../units/units.ts';
import type { ImportField } from './importPreview.ts';
import { normalizeName } from './normalizeName.ts';

export const ACRES_PER_HECTARE = 1 / convertFromDisplay(1, 'area', 'imperial');
export const DECARES_PER_HECTARE = 10;

/** `factor` converts to the stored unit. `pattern` matches the unit in a normalised column name. */
const UNITS = {
  years: { factor: 1, pattern: /^(years?|yrs?|y|a|v|vuotta|ar|jahre)$/ },
  establishmentYear: { factor: 1, pattern: /^yyyy$/ },
  m: { factor: 1, pattern: /^(m|met(er|re)s?)$/ },
  dm: { factor: 0.1, pattern: /^dm$/ },
  ft: { factor: METRES_PER_FOOT, pattern: /^(ft|feet)$/ },
  cm: { factor: 1, pattern: /^cm$/ },
  mm: { factor: 0.1, pattern: /^mm$/ },
  in: { factor: 2.54, pattern: /^in(ch|ches)?$/ },
  m3PerHectare: { factor: 1, pattern: /^(m3(sk)?|tm|[ve]?fm|1)?(per|pr|je)?(ha|hectare)(a|v|ar|yr|year)?$/ },
  m3PerDecare: { factor: DECARES_PER_HECTARE, pattern: /^(m3)?(per|pr)?(daa|dekar|decare)(ar)?$/ },
  m3PerAcre: { factor: ACRES_PER_HECTARE, pattern: /^m3(per)?ac(re)?$/ },
  ft3PerAcre: { factor: METRES_PER_FOOT ** 3 * ACRES_PER_HECTARE, pattern: /^(ft3|cuft|cf)?(per)?ac(re)?$/ },
  m3Total: {
    factor: 1,
    pattern: /^(tot|totalt?|yht|yhteensa|sum)?(m3(sk)?|tm|[ve]?fm)?(tot|totalt?|kuvio|avd|stand)?$/,
  },
  m2PerHectare: { factor: 1, pattern: /^(m2|(m2)?(per)?ha)$/ },
  m2PerDecare: { factor: DECARES_PER_HECTARE, pattern: /^(m2)?(per|pr)?(daa|dekar|decare)$/ },
  ft2PerAcre: { factor: METRES_PER_FOOT ** 2 * ACRES_PER_HECTARE, pattern: /^(ft2|sqft)?(per)?(ac|acre)?$/ },
  stemsPerHectare: { factor: 1, pattern: /^(kpl|st|tk|n)?(per)?ha$/ },
  stemsPerDecare: { factor: DECARES_PER_HECTARE, pattern: /^(st|stk)?(per|pr)?daa$/ },
  stemsPerAcre: { factor: ACRES_PER_HECTARE, pattern: /^(per)?ac(re)?$/ },
} as const;

export type ColumnUnit = keyof typeof UNITS;
export type ColumnUnits = Partial<Record<ImportField, ColumnUnit>>;

const VOLUME_UNITS = ['m3PerHectare', 'm3Total', 'm3PerDecare', 'm3PerAcre', 'ft3PerAcre'] as const;

interface NumericField {
  /** The stored unit comes first. */
  units: readonly ColumnUnit[];
  /** In the stored unit. Few stands anywhere exceed it, so a higher value is questioned. */
  plausibleMaximum: number;
}

export const NUMERIC_FIELDS: Partial<Record<ImportField, NumericField>> = {
  ageYears: { units: ['years', 'establishmentYear'], plausibleMaximum: 500 },
  meanHeightM: { units: ['m', 'dm', 'ft'], plausibleMaximum: 60 },
  meanDiameterCm: { units: ['cm', 'mm', 'in'], plausibleMaximum: 100 },
  basalAreaM2Ha: { units: ['m2PerHectare', 'm2PerDecare', 'ft2PerAcre'], plausibleMaximum: 90 },
  stemsPerHa: { units: ['stemsPerHectare', 'stemsPerDecare', 'stemsPerAcre'], plausibleMaximum: 50_000 },
  volumeM3Ha: { units: VOLUME_UNITS, plausibleMaximum: 1500 },
  sawlogM3Ha: { units: VOLUME_UNITS, plausibleMaximum: 1500 },
  pulpwoodM3Ha: { units: VOLUME_UNITS, plausibleMaximum: 600 },
  growthM3Ha: { units: VOLUME_UNITS, plausibleMaximum: 40 },
};

/** The unit of `field` that the normalised `suffix` of a column name states. */
export function parseUnitSuffix(field: ImportField, suffix: string): ColumnUnit | undefined {
  return suffix === '' ? undefined : NUMERIC_FIELDS[field]?.units.find((unit) => UNITS[unit].pattern.test(suffix));
}

export function isUnitText(text: string): boolean {
  const name = normalizeName(text);
  return text === '%' || (name !== '' && Object.values(UNITS).some(({ pattern }) => pattern.test(name)));
}

/** Converts to the stored unit, to two decimals. `areaHa` divides a total. */
export function convertToStoredUnit(value: number, unit: ColumnUnit, areaHa: number): number {
  const factor = unit === 'm3Total' ? 1 / areaHa : UNITS[unit].factor;
  return factor === 1 ? value : Math.round(100 * value * factor) / 100;
}
