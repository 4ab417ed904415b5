import Papa from 'papaparse';

import { createMessage } from '../i18n/messages.ts';
import { unescapeFormula } from '../input/formulaEscaping.ts';
import { RuleError } from '../RuleError.ts';
import type { ImportPreview, TableFeature } from './importPreview.ts';
import { suggestColumnMapping } from './suggestColumnMapping.ts';

type CsvTable = Pick<ImportPreview, 'features' | 'rowNumbers' | 'rowErrorDetails'>;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** The header is the first row with the most recognised names, then the most cells, which skips title rows. */
function findHeader(text: string): { delimiter: string; rowIndex: number } {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT };
    return Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), options).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cellCount: countFilledCells(cells),
      nameCount: new Set(Object.values(suggestColumnMapping(cells))).size,
    }));
  });
  // A single recognised name can be a value, such as "no".
  const scoreNames = ({ nameCount }: { nameCount: number }): number => (nameCount > 1 ? nameCount : 0);
  const [header] = candidates
    .filter(({ cellCount }) => cellCount > 1)
    .sort((first, second) => scoreNames(second) - scoreNames(first) || second.cellCount - first.cellCount);
  if (header) return header;
  throw new RuleError('invalidFile', createMessage('imports:files.noHeader'));
}

function createColumnNames(headerCells: string[]): string[] {
  const names = headerCells.map((cell) => unescapeFormula(cell.trim()));
  while (names.at(-1) === '') names.pop();
  return names.map((name, index) =>
    name !== '' && names.indexOf(name) === index ? name : `${name} (column ${index + 1})`.trim(),
  );
}

/** Stops after `maxRowCount` data rows. Cell values stay text. Throws RuleError. */
export function parseCsvTable(fileText: string, maxRowCount: number): CsvTable {
  // Papa Parse accepts one kind of line ending in a file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const table: CsvTable = { features: [], rowNumbers: [], rowErrorDetails: {} };
  let columns: string[] = [];
  let rowNumber = 0;

  function addRow(cells: string[]): void {
    if (countFilledCells(cells.slice(columns.length)) > 0) {
      table.rowErrorDetails[table.features.length] = createMessage('imports:rows.tooManyCells');
    }
    const entries = columns.map((column, index) => [column, unescapeFormula(cells[index] ?? '').trim() || null]);
    const feature: TableFeature = { type: 'Feature', properties: Object.fromEntries(entries), geometry: null };
    table.features.push(feature);
    table.rowNumbers.push(rowNumber);
  }

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      const rowIndex = rowNumber++;
      if (errors.length > 0) {
        throw new RuleError('invalidFile', createMessage('imports:files.unclosedQuote', { rowNumber }));
      }
      if (rowIndex === header.rowIndex) columns = createColumnNames(cells);
      else if (rowIndex > header.rowIndex && countFilledCells(cells) > 0) addRow(cells);
      if (table.features.length >= maxRowCount) parser.abort();
    },
  });
  return table;
}
