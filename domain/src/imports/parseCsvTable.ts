import Papa from 'papaparse';

import { createMessage } from '../i18n/messages.ts';
import { RuleError } from '../RuleError.ts';
import {
  type AttributeTable,
  countFilledCells,
  HEADER_SEARCH_ROW_COUNT,
  parseTableRows,
  scoreHeader,
} from './parseTableRows.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;
const EMPTY_ROW: string[] = [];

function findDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT };
    return Math.max(0, ...Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), options).data.map(scoreHeader));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Stops after `maxRowCount` data rows. Cell values stay text. Throws RuleError. */
export function parseCsvTable(fileText: string, maxRowCount: number): AttributeTable {
  // Papa Parse accepts one kind of line ending in a file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const rows: string[][] = [];
  let filledRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      if (errors.length > 0) {
        throw new RuleError(
          'invalidFile',
          createMessage('imports:files.unclosedQuote', { rowNumber: rows.length + 1 }),
        );
      }
      const isFilled = countFilledCells(cells) > 0;
      rows.push(isFilled ? cells : EMPTY_ROW);
      if (isFilled && ++filledRowCount > maxRowCount + HEADER_SEARCH_ROW_COUNT) parser.abort();
    },
  });
  const table = parseTableRows(rows);
  return { ...table, features: table.features.slice(0, maxRowCount) };
}
