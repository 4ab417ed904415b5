import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

/** Values at regularly spaced nodes, row by row. The first node is at (minX, minY). */
export interface Grid {
  minX: number;
  minY: number;
  spacing: number;
  columnCount: number;
  rowCount: number;
  values: Float32Array;
}

/** Creates a zero grid of at least 2 × 2 nodes that covers the bounds. */
export function createGrid([minX, minY, maxX, maxY]: Bounds, spacing: number): Grid {
  const columnCount = Math.max(2, Math.ceil((maxX - minX) / spacing) + 1);
  const rowCount = Math.max(2, Math.ceil((maxY - minY) / spacing) + 1);
  return { minX, minY, spacing, columnCount, rowCount, values: new Float32Array(columnCount * rowCount) };
}

/** (x, y) must be within the grid. */
export function findNearestNode({ minX, minY, spacing, columnCount }: Grid, x: number, y: number): number {
  return Math.round((y - minY) / spacing) * columnCount + Math.round((x - minX) / spacing);
}

/** Bilinear interpolation. The border values extend outwards. */
export function sampleGrid({ minX, minY, spacing, columnCount, rowCount, values }: Grid, x: number, y: number): number {
  const column = Math.max(0, Math.min(columnCount - 1.000001, (x - minX) / spacing));
  const row = Math.max(0, Math.min(rowCount - 1.000001, (y - minY) / spacing));
  const index = Math.floor(row) * columnCount + Math.floor(column);
  const fraction = column - Math.floor(column);
  const upper = values[index] * (1 - fraction) + values[index + 1] * fraction;
  const lower = values[index + columnCount] * (1 - fraction) + values[index + columnCount + 1] * fraction;
  return upper + (lower - upper) * (row - Math.floor(row));
}

/** Applies a 3 × 3 binomial filter in place. */
export function smoothGrid({ columnCount, rowCount, values }: Grid): void {
  const smoothLine = (start: number, stride: number, count: number): void => {
    const end = start + (count - 1) * stride;
    for (let index = start, previous = values[start]; index <= end; index += stride) {
      const current = values[index];
      values[index] = (previous + 2 * current + values[Math.min(index + stride, end)]) / 4;
      previous = current;
    }
  };
  for (let row = 0; row < rowCount; row++) smoothLine(row * columnCount, 1, columnCount);
  for (let column = 0; column < columnCount; column++) smoothLine(column, columnCount, rowCount);
}

/** Replaces NaN values by pull-push interpolation: each gap takes its values from a grid of half the resolution. */
export function fillGridGaps({ columnCount, rowCount, values }: Grid): void {
  if (!values.includes(NaN)) return;
  if (columnCount <= 2 && rowCount <= 2) {
    const knownValue = values.find((value) => !Number.isNaN(value)) ?? 0;
    values.set(values.map((value) => (Number.isNaN(value) ? knownValue : value)));
    return;
  }
  const coarse = createGrid([0.5, 0.5, columnCount - 1.5, rowCount - 1.5], 2);
  const counts = new Uint8Array(coarse.values.length);
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;
    const node = findNearestNode(coarse, index % columnCount, Math.floor(index / columnCount));
    coarse.values[node] += values[index];
    counts[node]++;
  }
  for (let node = 0; node < counts.length; node++) coarse.values[node] /= counts[node];
  fillGridGaps(coarse);
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index]))
      values[index] = sampleGrid(coarse, index % columnCount, Math.floor(index / columnCount));
  }
}

/** A copy that worker threads receive, and can write to, without copying it again. */
export function shareGrid(grid: Grid): Grid {
  const values = new Float32Array(new SharedArrayBuffer(grid.values.byteLength));
  values.set(grid.values);
  return { ...grid, values };
}

export function getGridBounds({ minX, minY, spacing, columnCount, rowCount }: Grid): Bounds {
  return [minX, minY, minX + (columnCount - 1) * spacing, minY + (rowCount - 1) * spacing];
}
