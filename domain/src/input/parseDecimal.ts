import { createMessage, type Message } from '../i18n/messages.ts';

export type ParsedDecimal = { value: number | null } | { error: Message };

const PLAIN_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
/** Captures the integer part, its one group separator, and the digits after a different decimal separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a number with a decimal point or comma and optional thousands separators. Empty `text` gives null.
 * `label` names the field in `error`.
 */
export function parseDecimal(text: string, label: Message | string = ''): ParsedDecimal {
  const normalizedText = text.trim().replace(/\s/g, ' ');
  if (normalizedText === '') return { value: null };
  const isNegative = /^[-−]/.test(normalizedText);
  const digits = normalizedText.replace(/^[-−+]/, '');

  if (AMBIGUOUS_PATTERN.test(digits)) {
    const spellings = { integer: digits.replace(',', ''), decimal: digits.replace(',', '.') };
    return { error: createMessage('records:ambiguousNumber', { label, ...spellings }) };
  }
  const magnitude = parseMagnitude(digits);
  if (!Number.isFinite(magnitude)) return { error: createMessage('records:notNumber', { label }) };
  return { value: isNegative && magnitude !== 0 ? -magnitude : magnitude };
}

function parseMagnitude(digits: string): number {
  if (PLAIN_PATTERN.test(digits)) return Number(digits.replace(',', '.'));
  const match = GROUPED_PATTERN.exec(digits);
  return match ? Number(`${match[1].replace(/\D/g, '')}.${match[3] ?? ''}`) : NaN;
}
