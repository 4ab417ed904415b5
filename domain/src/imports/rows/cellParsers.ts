import { getFieldDefinition, getFieldLabel } from '../../compartments/compartmentFields.ts';
import { createMessage, type Message, type MessageKey, translateMessage } from '../../i18n/messages.ts';
import { parseMeasurementTime } from '../../timber/recordMeasurement.ts';
import type { FilledCellValue } from '../cellValues.ts';
import { type ColumnUnits, convertToStoredUnit, NUMERIC_FIELDS } from '../columnUnits.ts';
import { decodeCuttingRestriction, decodeDevelopmentClass, FELLING_BAN_CODE } from '../finnishStandardCodes.ts';
import type { ColumnMapping, ImportField } from '../importPreview.ts';
import { normalizeName } from '../normalizeName.ts';
import type { SpeciesMapping } from '../speciesMapping.ts';
import type { NumberParser } from './numberCells.ts';
import { parseDateSerial, parseYearLastDate } from './spreadsheetConversions.ts';
import { isCalendarYear, isSentinelNumber } from './suggestUnits.ts';

export interface RowContext {
  mapping: ColumnMapping;
  units: ColumnUnits;
  speciesMapping: SpeciesMapping;
  parseNumber: NumberParser;
  /** Divides the row's totals. */
  areaHa: number;
  /** The year in which the row's age applies. */
  year: number;
  /** The row comes from Latvus, so it holds no code for a missing value. */
  isExported: boolean;
}

/** A cell with an `error` is kept in the note. One with only a `warning` has no value worth keeping. */
export type ParsedCell = { value?: unknown; warning?: Message; isFellingBan?: boolean } | { error: Message };
type CellParser = (value: FilledCellValue, field: ImportField, context: RowContext) => ParsedCell;

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII'];
const TRUE_WORDS = 'true t yes y 1 x kylla k tosi ja j sant sann sand jah wahr'.split(' ');
const FALSE_WORDS = `false f no n ei e epatosi nej nei falskt usann falsk nein falsch ingen keine puudub notprotected
  unprotected eisuojeltu eisuojelua eirajoitetta eirajoituksia ejskyddad inteskyddad ikkevernet ikkefredet`.split(
  /\s+/,
);
const POOREST_SITE_CLASS = 6;
/** 99 is a code as a height in metres, but a value as an age or as a height in decimetres. */
const MIN_SENTINEL_RATIO = 0.6;

export function describeCell(key: MessageKey, field: ImportField): Message {
  return createMessage(key, { label: getFieldLabel(field) });
}

function parseQuantity(cell: FilledCellValue, field: ImportField, context: RowContext): ParsedCell {
  const parsed = context.parseNumber(cell, field);
  const numericField = NUMERIC_FIELDS[field];
  if ('error' in parsed || !numericField) return parsed;
  const { units, plausibleMaximum } = numericField;
  const unit = parsed.unit ?? context.units[field] ?? units[0];
  const isYear = field === 'ageYears' && isCalendarYear(parsed.value);
  if (isYear && unit === 'establishmentYear') return { value: context.year - parsed.value };
  const converted = convertToStoredUnit(parsed.value, unit, context.areaHa);
  // A stand's mean age is often a weighted average with decimals.
  const value = field === 'ageYears' ? Math.round(converted) : converted;
  const isSentinel = isSentinelNumber(parsed.value) && (value < 0 || value > MIN_SENTINEL_RATIO * plausibleMaximum);
  if (isSentinel && !context.isExported) return { warning: describeCell('imports:values.missingCode', field) };
  return {
    value,
    warning: value > plausibleMaximum ? describeCell('imports:values.implausible', field) : parsed.warning,
  };
}

function parseClass(cell: FilledCellValue, field: ImportField, { mapping, parseNumber }: RowContext): ParsedCell {
  const parsed = parseNumber(ROMAN_NUMERALS.indexOf(String(cell).toUpperCase()) + 1 || cell, field);
  // The Finnish fertility classes 7 (rock) and 8 (fell) have no site class of their own.
  const isBarren = 'value' in parsed && [7, 8].includes(parsed.value) && mapping.siteClass === mapping.fertilityClass;
  return isBarren && field === 'siteClass' ? { value: POOREST_SITE_CLASS } : parsed;
}

function isNegation(cell: FilledCellValue): boolean {
  const word = normalizeName(String(cell));
  return FALSE_WORDS.includes(word) || /^0+$/.test(word);
}

function parseBoolean(cell: FilledCellValue, field: ImportField): ParsedCell {
  if (TRUE_WORDS.includes(normalizeName(String(cell)))) return { value: true };
  return isNegation(cell) ? { value: false } : { error: describeCell('imports:values.notBoolean', field) };
}

/** Undefined when `cell` is not a Finnish code or a negation. */
function parseRestrictionCode(cell: FilledCellValue): ParsedCell | undefined {
  if (isNegation(cell)) return {};
  const code = Number(cell);
  if (!(code > 0)) return undefined;
  return { value: decodeCuttingRestriction([code]) ?? undefined, isFellingBan: code === FELLING_BAN_CODE };
}

/** Accepts a year, a date with a four-digit year in any position, or a spreadsheet's date serial number. */
function parseYear(cell: FilledCellValue, field: ImportField, { parseNumber }: RowContext): ParsedCell {
  const year =
    parseDateSerial(String(cell))?.getUTCFullYear() ?? /\b\d{4}(?=([01]\d[0-3]\d)?\b)/.exec(String(cell))?.[0];
  return year ? { value: Number(year) } : parseNumber(cell, field);
}

/** Returns a timestamp. Null for text that is no date or is ambiguous. */
export function parseDate(text: string): string | null {
  if (/^\d{4}-\d\d-\d\dT.*Z$/.test(text)) return Number.isNaN(Date.parse(text)) ? null : new Date(text).toISOString();
  const yearFirst = /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)(?!\d)/.exec(parseDateSerial(text)?.toISOString() ?? text)?.slice(1);
  const parts = yearFirst ?? parseYearLastDate(text);
  const day = parts?.map((part) => String(part).padStart(2, '0')).join('-');
  return day && new Date(day).toJSON()?.startsWith(day) ? parseMeasurementTime(day).toISOString() : null;
}

function parseList(cell: FilledCellValue, field: ImportField): ParsedCell {
  try {
    return { value: JSON.parse(String(cell)) };
  } catch {
    return { warning: describeCell('imports:values.invalidList', field) };
  }
}

const FIELD_PARSERS: Partial<Record<ImportField, CellParser>> = {
  siteClass: parseClass,
  fertilityClass: parseClass,
  species(cell, field, { speciesMapping }) {
    const species = speciesMapping.get(String(cell).toLowerCase());
    return species ? { value: species } : { error: describeCell('imports:values.unknownSpecies', field) };
  },
};

export function parseCell(cell: FilledCellValue, field: ImportField, context: RowContext): ParsedCell {
  const parseField = FIELD_PARSERS[field];
  if (parseField) return parseField(cell, field, context);
  const definition = getFieldDefinition(field);
  switch (definition.kind) {
    case 'text':
      return { value: String(cell) };
    case 'boolean':
      return parseBoolean(cell, field);
    case 'year':
      return parseYear(cell, field, context);
    case 'date': {
      const value = parseDate(String(cell));
      return value ? { value } : { error: describeCell('imports:values.notDate', field) };
    }
    case 'list':
      return parseList(cell, field);
    case 'choice': {
      const restriction = field === 'cuttingRestriction' && parseRestrictionCode(cell);
      if (restriction) return restriction;
      const name = normalizeName((field === 'developmentClass' && decodeDevelopmentClass(cell)) || String(cell));
      const option =
        definition.options.find(({ value }) => normalizeName(String(value)) === name) ??
        definition.options.find(({ label }) => normalizeName(translateMessage(label)) === name);
      return option ? { value: option.value } : { error: describeCell('imports:values.unknownChoice', field) };
    }
    default:
      return parseQuantity(cell, field, context);
  }
}
