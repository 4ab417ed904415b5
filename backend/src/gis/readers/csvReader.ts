import { parseCsvTable } from '@latvus/domain/imports/parseCsvTable.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '@latvus/domain/limits.ts';

import { checkRowCount } from '../importLimits.ts';
import type { LayerContent } from './sourceLayer.ts';
import { readText } from './textDecoding.ts';

export async function readCsv(path: string, encoding: string | undefined): Promise<LayerContent> {
  const { features, ...table } = parseCsvTable(await readText(path, encoding), MAX_COMPARTMENTS_PER_PROPERTY + 1);
  checkRowCount(features.length);
  return { features, crs: null, table };
}
