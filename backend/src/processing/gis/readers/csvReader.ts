import { parseCsvTable } from '@latvus/domain/imports/parseCsvTable.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '@latvus/domain/limits.ts';

import { checkRowCount } from '../importLimits.ts';
import type { LayerContent } from './sourceLayer.ts';
import { readText } from './textDecoding.ts';

/** Empty rows and line breaks inside cells are not data rows, so the line limit is twice a spreadsheet's height. */
const MAX_LINE_COUNT = 2 ** 21;

export async function readCsv(path: string, encoding: string | undefined): Promise<LayerContent> {
  let lineCount = 0;
  const text = await readText(path, encoding, (chunk) => {
    lineCount += chunk.match(/\r\n?|\n/g)?.length ?? 0;
    if (lineCount > MAX_LINE_COUNT) checkRowCount(lineCount);
  });
  const { features, ...table } = parseCsvTable(text, MAX_COMPARTMENTS_PER_PROPERTY + 1);
  checkRowCount(features.length);
  return { features, crs: null, table };
}
