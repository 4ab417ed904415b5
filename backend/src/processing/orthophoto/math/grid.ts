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

/** NaN beyond the grid. */
export function sampleNearestNode(
  { minX, minY, spacing, columnCount, rowCount, values }: Grid,
  x: number,
  y: number,
): number {
  const column = (x - minX) / spacing + 0.5;
  const row = (y - minY) / spacing + 0.5;
  return column >= 0 && row >= 0 && column < columnCount && row < rowCount
    ? values[(row | 0) * columnCount + (column | 0)]
    : NaN;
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

export function mapGrid(grid: Grid, getValue: (value: number, node: number) => number): Grid {
  return { ...grid, values: grid.values.map(getValue) };
}

/** Interpolates `source` at the nodes of `target`. */
export function resampleGrid(source: Grid, target: Grid): Grid {
  const { minX, minY, spacing, columnCount, rowCount } = target;
  const values = new Float32Array(columnCount * rowCount);
  for (let row = 0, node = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, node++) {
      values[node] = sampleGrid(source, minX + column * spacing, minY + row * spacing);
    }
  }
  return { minX, minY, spacing, columnCount, rowCount, values };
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

/** Applies a box filter that reaches `radiusNodes` in place. Values beyond the grid count as 0. */
export function blurGrid({ columnCount, rowCount, values }: Grid, radiusNodes: number): void {
  const sums = new Float64Array(Math.max(columnCount, rowCount) + 1);
  const blurLine = (start: number, stride: number, count: number): void => {
    for (let index = 0; index < count; index++) sums[index + 1] = sums[index] + values[start + index * stride];
    for (let index = 0; index < count; index++) {
      const sum = sums[Math.min(count, index + radiusNodes + 1)] - sums[Math.max(0, index - radiusNodes)];
      values[start + index * stride] = sum / (2 * radiusNodes + 1);
    }
  };
  for (let row = 0; row < rowCount; row++) blurLine(row * columnCount, 1, columnCount);
  for (let column = 0; column < columnCount; column++) blurLine(column, columnCount, rowCount);
}

/** Chamfer sweeps: raises values until none is lower than a neighbour by more than its `getMaxStep` for each cell. */
export function dilateGrid({ columnCount, rowCount, values }: Grid, getMaxStep: (node: number) => number): void {
  for (const direction of [1, -1]) {
    for (let row = 1; row < rowCount; row++) {
      for (let column = 1; column < columnCount - 1; column++) {
        const index = row * columnCount + column;
        const node = direction > 0 ? index : values.length - 1 - index;
        const previousRowNode = node - direction * columnCount;
        const step = getMaxStep(node);
        values[node] = Math.max(
          values[node],
          Math.max(values[node - direction], values[previousRowNode]) - step,
          Math.max(values[previousRowNode - 1], values[previousRowNode + 1]) - Math.SQRT2 * step,
        );
      }
    }
  }
}

/** The means of the known values at half the resolution, in node units of `grid`. */
function halveGrid({ columnCount, rowCount, values }: Grid): Grid {
  const coarse = createGrid([0.5, 0.5, columnCount - 1.5, rowCount - 1.5], 2);
  const counts = new Uint8Array(coarse.values.fill(NaN).length);
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;
    const node = ((index / columnCount) >> 1) * coarse.columnCount + ((index % columnCount) >> 1);
    const mean = counts[node] === 0 ? 0 : coarse.values[node];
    coarse.values[node] = mean + (values[index] - mean) / ++counts[node];
  }
  return coarse;
}

function fillFromHalvedGrid({ columnCount, values }: Grid, coarse: Grid): void {
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) values[index] = sampleGrid(coarse, index % columnCount, (index / columnCount) | 0);
  }
}

/** Replaces NaN values by pull-push interpolation: each gap takes its values from a grid of half the resolution. */
export function fillGridGaps(grid: Grid): void {
  const { columnCount, rowCount, values } = grid;
  if (!values.includes(NaN)) return;
  if (columnCount <= 2 && rowCount <= 2) {
    const knownValue = values.find((value) => !Number.isNaN(value)) ?? 0;
    values.set(values.map((value) => (Number.isNaN(value) ? knownValue : value)));
    return;
  }
  const coarse = halveGrid(grid);
  fillGridGaps(coarse);
  fillFromHalvedGrid(grid, coarse);
}

/** A zero grid with the nodes of `grid`, which worker threads receive, and can write to, without copying it. */
export function createSharedGrid(grid: Grid): Grid {
  return { ...grid, values: new Float32Array(new SharedArrayBuffer(grid.values.byteLength)) };
}

export function shareGrid(grid: Grid): Grid {
  const copy = createSharedGrid(grid);
  copy.values.set(grid.values);
  return copy;
}

export function getGridBounds({ minX, minY, spacing, columnCount, rowCount }: Grid): Bounds {
  return [minX, minY, minX + (columnCount - 1) * spacing, minY + (rowCount - 1) * spacing];
}
