/**
 * Text that a spreadsheet would evaluate. Leading apostrophes match too, so that the added one can be told from the
 * user's own.
 */
export const FORMULA_PATTERN = /^[' \n]*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
