import Papa from 'papaparse';

import type { ExportTable } from './exportTables.ts';
import { FORMULA_PATTERN } from '../input/formulaEscaping.ts';

/** Excel needs the byte order mark to read the file as UTF-8. */
export function serializeCsv({ features }: ExportTable): string {
  const rows = features.map(({ properties }) => properties);
  // Quoting keeps a spreadsheet that splits on semicolons or tabs from starting a cell inside the text.
  const shouldQuote = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes: shouldQuote })}\r\n`;
}
