import { createMessage, type Message } from '../i18n/messages.ts';
import { parseDecimal } from '../input/parseDecimal.ts';
import type { FilledCellValue } from './cellValues.ts';
import type { CellValue, TableFeature } from './importPreview.ts';
import { normalizeName } from './normalizeName.ts';
import type { SpeciesMapping } from './speciesMapping.ts';

export interface CellParserOptions {
  speciesMapping: SpeciesMapping;
  /** What a comma means in the file's numbers; null when the file does not show it. */
  commaRole: 'decimal' | 'grouping' | null;
}

type CellContext = CellParserOptions & { label: Message };
type ParsedCell = { value: CellValue } | { error: Message };
type CellParser = (value: FilledCellValue, options: CellContext) => ParsedCell;

const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI'];
const TRUE_WORDS = ['true', 't', 'yes', 'y', '1', 'x', 'kylla', 'k', 'tosi', 'ja', 'j', 'sant', 'sann', 'sand', 'jah'];
const FALSE_WORDS = ['false', 'f', 'no', 'n', '0', 'ei', 'e', 'epatosi', 'nej', 'nei', 'falskt', 'usann', 'falsk'];

/** "1,250" alone is ambiguous, but a "28,06" or a "28.06" elsewhere in the file settles it. */
export function detectCommaRole(features: readonly TableFeature[], columns: string[]): CellParserOptions['commaRole'] {
  const hasMatch = (pattern: RegExp): boolean =>
    features.some(({ properties }) =>
      columns.some((column) => typeof properties[column] === 'string' && pattern.test(properties[column])),
    );
  const hasDecimalComma = hasMatch(/\d,(\d{1,2}|\d{4,})$/);
  if (hasDecimalComma === hasMatch(/\d\.(\d{1,2}|\d{4,})$/)) return null;
  return hasDecimalComma ? 'decimal' : 'grouping';
}

function parseNumber(value: FilledCellValue, { commaRole, label }: CellContext, unitPattern = /$/): ParsedCell {
  if (typeof value === 'number') return { value };
  const text = String(value).replace(unitPattern, '');
  if (EXPONENT_PATTERN.test(text)) return { value: Number(text.replace(',', '.')) };
  if (commaRole === null || !AMBIGUOUS_PATTERN.test(text)) return parseDecimal(text, label);
  const isDecimalSeparator = text.includes(commaRole === 'decimal' ? ',' : '.');
  return { value: Number(text.replace(/[.,]/, isDecimalSeparator ? '.' : '')) };
}

/** A stand's mean age is often a weighted average with decimals. */
function parseAge(value: FilledCellValue, options: CellContext): ParsedCell {
  const parsed = parseNumber(value, options, /\s*(years?|yrs?|v|år)\.?$/i);
  return 'value' in parsed && typeof parsed.value === 'number' ? { value: Math.round(parsed.value) } : parsed;
}

function parseSiteClass(value: FilledCellValue, options: CellContext): ParsedCell {
  const numeralIndex = ROMAN_NUMERALS.indexOf(String(value).toUpperCase());
  return numeralIndex >= 0 ? { value: numeralIndex + 1 } : parseNumber(value, options);
}

function parseBoolean(value: FilledCellValue, { label }: CellContext): ParsedCell {
  const word = normalizeName(String(value));
  if (TRUE_WORDS.includes(word)) return { value: true };
  return FALSE_WORDS.includes(word)
    ? { value: false }
    : { error: createMessage('imports:values.notBoolean', { label }) };
}

/** Accepts a year, a date with a four-digit year in any position, or a spreadsheet's date serial number. */
function parseYear(value: FilledCellValue, options: CellContext): ParsedCell {
  const text = String(value);
  // Five-digit serial numbers from 30000 (1982) on; a lower one is more likely a mistyped year.
  if (/^[3-6]\d{4}$/.test(text)) return { value: new Date(1899, 11, 30 + Number(text)).getFullYear() };
  const year = /\b\d{4}(?=([01]\d[0-3]\d)?\b)/.exec(text);
  return year ? { value: Number(year[0]) } : parseNumber(value, options);
}

function parseSpecies(value: FilledCellValue, { speciesMapping, label }: CellContext): ParsedCell {
  const species = speciesMapping.get(String(value).toLowerCase());
  return species ? { value: species } : { error: createMessage('imports:values.unknownSpecies', { label }) };
}

export const CELL_PARSERS = {
  species: parseSpecies,
  ageYears: parseAge,
  meanHeightM: (value, options) => parseNumber(value, options, /\s*m$/i),
  volumeM3Ha: (value, options) => parseNumber(value, options, /\s*m[3³]\/ha$/i),
  siteClass: parseSiteClass,
  isProtected: parseBoolean,
  inventoryYear: parseYear,
} satisfies Record<string, CellParser>;
