import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

/** The column indices of the fewest tables that fit `maxWidth`. Each repeats column 0, and has at least one other. */
export function splitColumns(widths: readonly number[], maxWidth: number): number[][] {
  const valueIndices = [...widths.keys()].slice(1);
  const sumWidths = (indices: number[]): number => indices.reduce((sum, index) => sum + widths[index], 0);
  for (let tableCount = 1; tableCount < valueIndices.length; tableCount++) {
    const batches = splitIntoBatches(valueIndices, Math.ceil(valueIndices.length / tableCount));
    const tables = batches.map((indices) => [0, ...indices]);
    if (tables.every((indices) => sumWidths(indices) <= maxWidth)) return tables;
  }
  return valueIndices.map((index) => [0, index]);
}
