import { getFieldLabel } from '../../compartments/compartmentFields.ts';
import { createMessage, type Message } from '../../i18n/messages.ts';
import { parseDecimal } from '../../input/parseDecimal.ts';
import { type FilledCellValue, getCellText } from '../cellValues.ts';
import { type ColumnUnit, NUMERIC_FIELDS, parseUnitSuffix } from '../columnUnits.ts';
import { type ColumnMapping, IMPORT_FIELDS, type ImportField, type TableFeature } from '../importPreview.ts';
import { normalizeName } from '../normalizeName.ts';
import { matchColumnName } from '../suggestColumnMapping.ts';
import { isSpreadsheetDate } from './spreadsheetConversions.ts';

/** `unit` is set when the cell states one, as in "21 m". */
type ParsedNumber = { value: number; unit?: ColumnUnit; warning?: Message } | { error: Message };
export type NumberParser = (value: FilledCellValue, field: ImportField) => ParsedNumber;

const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const UNIT_SUFFIX_PATTERN = /^([\d\s.,]*\d)\s*([^\d\s.,].*)$/;

/**
 * "1,250" and "1.250" are decided by the field's plausible range, else by a "28,06" or a "28.06" elsewhere in the file,
 * else by a column of whole numbers. Otherwise they are an error.
 */
export function createNumberParser(features: readonly TableFeature[], mapping: ColumnMapping): NumberParser {
  const columns = IMPORT_FIELDS.filter((field) => NUMERIC_FIELDS[field] && mapping[field]).map((field) => ({
    field,
    texts: features
      .map((feature) => getCellText(feature, mapping[field]))
      .filter((text) => /^\d/.test(text) && !AMBIGUOUS_PATTERN.test(text)),
  }));
  const hasMatch = (pattern: RegExp): boolean => columns.some(({ texts }) => texts.some((text) => pattern.test(text)));
  const [hasDecimalComma, hasDecimalPoint] = [hasMatch(/,\d+$/), hasMatch(/^[^.]*\.\d+$/)];
  const integerFields = columns
    .filter(({ texts }) => texts.length > 0 && texts.every((text) => /^\d{1,3}$/.test(text)))
    .map(({ field }) => field);

  function resolveAmbiguity(text: string, field: ImportField): ParsedNumber {
    const [integer, decimal] = ['', '.'].map((separator) => Number(text.replace(/[.,]/, separator)));
    const { plausibleMaximum = 0, units = [] } = NUMERIC_FIELDS[field] ?? {};
    // A stand's total can be any multiple of the volume per hectare, so there the separators decide first.
    const isTotal = matchColumnName(field, mapping[field] ?? '')?.unit === 'm3Total';
    const isTooLarge = !isTotal && integer > 3 * plausibleMaximum;
    if (isTooLarge && !units.includes('m3Total')) return { value: decimal };
    if (hasDecimalComma !== hasDecimalPoint)
      return { value: text.includes(',') === hasDecimalComma ? decimal : integer };
    const label = getFieldLabel(field);
    if (isTooLarge) return { value: decimal };
    if (integerFields.includes(field))
      return { value: integer, warning: createMessage('imports:values.thousands', { label }) };
    return { error: createMessage('imports:values.ambiguous', { label }) };
  }

  function parseText(text: string, field: ImportField): ParsedNumber {
    if (EXPONENT_PATTERN.test(text)) return { value: Number(text.replace(',', '.')) };
    if (AMBIGUOUS_PATTERN.test(text)) return resolveAmbiguity(text, field);
    const label = getFieldLabel(field);
    const parsed = parseDecimal(text, label);
    if ('value' in parsed) return { value: Number(parsed.value) };
    return isSpreadsheetDate(text) ? { error: createMessage('imports:values.date', { label }) } : parsed;
  }

  return (value, field) => {
    if (typeof value === 'number') return { value };
    const [, digits, suffix] = UNIT_SUFFIX_PATTERN.exec(String(value)) ?? [];
    const unit = suffix ? parseUnitSuffix(field, normalizeName(suffix)) : undefined;
    return unit ? { ...parseText(digits, field), unit } : parseText(String(value), field);
  };
}
