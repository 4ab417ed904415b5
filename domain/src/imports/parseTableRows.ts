import { createMessage } from '../i18n/messages.ts';
import { unescapeFormula } from '../input/formulaEscaping.ts';
import { RuleError } from '../RuleError.ts';
import { isUnitText } from './columnUnits.ts';
import type { CellValue, ImportPreview } from './importPreview.ts';
import { suggestColumnMapping } from './suggestColumnMapping.ts';

export type AttributeTable = Pick<ImportPreview, 'features' | 'rowNumbers' | 'rowErrorDetails'>;

export const HEADER_SEARCH_ROW_COUNT = 30;
const RECOGNISED_NAME_SCORE = 10_000;

function convertToText(cell: CellValue | undefined): string {
  return unescapeFormula(String(cell ?? '')).trim();
}

export function countFilledCells(cells: readonly CellValue[]): number {
  return cells.filter((cell) => convertToText(cell) !== '').length;
}

/** Ranks a row as the header by its recognised names, then by its cells, which skips title rows. 0 rules it out. */
export function scoreHeader(cells: readonly CellValue[]): number {
  const cellCount = countFilledCells(cells);
  if (cellCount < 2) return 0;
  const nameCount = new Set(Object.values(suggestColumnMapping(cells.map(convertToText)))).size;
  // A single recognised name can be a value, such as "no".
  return (nameCount > 1 ? nameCount * RECOGNISED_NAME_SCORE : 0) + cellCount;
}

function isUnitsRow(cells: readonly CellValue[]): boolean {
  const texts = cells.map(convertToText).filter(Boolean);
  return !texts.some((text) => /^\d/.test(text)) && 2 * texts.filter(isUnitText).length > texts.length;
}

function createColumnNames(headerCells: readonly CellValue[], unitCells: readonly CellValue[]): string[] {
  let title = '';
  const names = Array.from({ length: Math.max(headerCells.length, unitCells.length) }, (_, index) => {
    const unit = convertToText(unitCells[index]).replace(/^[([]|[)\]]$/g, '');
    // A title that is merged across several units is stored in the first of their columns.
    title = convertToText(headerCells[index]) || (unit && title);
    return unit ? `${title} (${unit})` : title;
  });
  while (names.at(-1) === '') names.pop();
  return names.map((name, index) =>
    name !== '' && names.indexOf(name) === index ? name : `${name} (column ${index + 1})`.trim(),
  );
}

/** Reads a sheet's rows from the first one on. A row of units below the header joins the column names. Throws RuleError. */
export function parseTableRows(rows: readonly (readonly CellValue[])[]): AttributeTable {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeader);
  const headerIndex = scores.indexOf(Math.max(1, ...scores));
  if (headerIndex < 0) throw new RuleError('invalidFile', createMessage('imports:files.noHeader'));
  const hasUnitsRow = isUnitsRow(rows[headerIndex + 1] ?? []);
  const columns = createColumnNames(rows[headerIndex], hasUnitsRow ? rows[headerIndex + 1] : []);

  const table: AttributeTable = { features: [], rowNumbers: [], rowErrorDetails: {} };
  for (let rowIndex = headerIndex + (hasUnitsRow ? 2 : 1); rowIndex < rows.length; rowIndex++) {
    const cells = rows[rowIndex];
    if (countFilledCells(cells) === 0) continue;
    if (countFilledCells(cells.slice(columns.length)) > 0) {
      table.rowErrorDetails[table.features.length] = createMessage('imports:rows.tooManyCells');
    }
    const entries = columns.map((column, index) => {
      const cell = cells[index] ?? null;
      return [column, typeof cell === 'string' ? convertToText(cell) || null : cell];
    });
    table.features.push({ type: 'Feature', properties: Object.fromEntries(entries), geometry: null });
    table.rowNumbers.push(rowIndex + 1);
  }
  return table;
}
