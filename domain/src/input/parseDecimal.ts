export type ParsedDecimal = { value: number | null } | { error: string };

const PLAIN_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
/** Captures the integer part, its one group separator, and the digits after a different decimal separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a number with a decimal point or comma and optional thousands separators. Empty `text` gives null.
 * `error` completes a sentence that starts with the field's label.
 */
export function parseDecimal(text: string): ParsedDecimal {
  const normalizedText = text.trim().replace(/\s/g, ' ');
  if (normalizedText === '') return { value: null };
  const isNegative = /^[-−]/.test(normalizedText);
  const digits = normalizedText.replace(/^[-−+]/, '');

  if (AMBIGUOUS_PATTERN.test(digits)) {
    return { error: `can be read in two ways. Write ${digits.replace(',', '')} or ${digits.replace(',', '.')}.` };
  }
  const magnitude = parseMagnitude(digits);
  if (!Number.isFinite(magnitude)) return { error: 'must be a number.' };
  return { value: isNegative && magnitude !== 0 ? -magnitude : magnitude };
}

function parseMagnitude(digits: string): number {
  if (PLAIN_PATTERN.test(digits)) return Number(digits.replace(',', '.'));
  const match = GROUPED_PATTERN.exec(digits);
  return match ? Number(`${match[1].replace(/\D/g, '')}.${match[3] ?? ''}`) : NaN;
}
