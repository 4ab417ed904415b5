import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { Grid } from './grid.ts';

/** A square of `sizeNodes` nodes a side, whose first node is in column `left` and row `top` of a grid. */
export interface GridWindow {
  left: number;
  top: number;
  sizeNodes: number;
}

/** The windows that tile `grid`. The last ones reach beyond it. */
export function listGridWindows({ columnCount, rowCount }: Grid, sizeNodes: number): GridWindow[] {
  const windows: GridWindow[] = [];
  for (let top = 0; top < rowCount; top += sizeNodes) {
    for (let left = 0; left < columnCount; left += sizeNodes) windows.push({ left, top, sizeNodes });
  }
  return windows;
}

export function expandWindow({ left, top, sizeNodes }: GridWindow, marginNodes: number): GridWindow {
  return { left: left - marginNodes, top: top - marginNodes, sizeNodes: sizeNodes + 2 * marginNodes };
}

/** The grid's column of the window's `node`. */
export function getWindowColumn({ left, sizeNodes }: GridWindow, node: number): number {
  return left + (node % sizeNodes);
}

export function getWindowRow({ top, sizeNodes }: GridWindow, node: number): number {
  return top + ((node / sizeNodes) | 0);
}

export function getWindowBounds({ minX, minY, spacing }: Grid, { left, top, sizeNodes }: GridWindow): Bounds {
  const [x, y] = [minX + left * spacing, minY + top * spacing];
  return [x, y, x + sizeNodes * spacing, y + sizeNodes * spacing];
}

/** Calls `visitRow` for each run of `length` nodes that both grids have. Their nodes must lie on one lattice. */
export function visitSharedRows(
  source: Grid,
  target: Grid,
  visitRow: (sourceNode: number, targetNode: number, length: number) => void,
): void {
  const columnOffset = Math.round((source.minX - target.minX) / target.spacing);
  const rowOffset = Math.round((source.minY - target.minY) / target.spacing);
  const column = Math.max(0, columnOffset);
  const length = Math.min(target.columnCount, columnOffset + source.columnCount) - column;
  const endRow = Math.min(target.rowCount, rowOffset + source.rowCount);
  for (let row = Math.max(0, rowOffset); row < endRow && length > 0; row++) {
    visitRow((row - rowOffset) * source.columnCount + column - columnOffset, row * target.columnCount + column, length);
  }
}

export function copySharedNodes(source: Grid, target: Grid): void {
  visitSharedRows(source, target, (sourceNode, targetNode, length) =>
    target.values.set(source.values.subarray(sourceNode, sourceNode + length), targetNode),
  );
}

/** Copies `window`. Nodes beyond `grid` are NaN. */
export function readGridWindow(grid: Grid, window: GridWindow): Grid {
  const { sizeNodes } = window;
  const [minX, minY] = getWindowBounds(grid, window);
  const values = new Float32Array(sizeNodes ** 2).fill(NaN);
  const copy = { minX, minY, spacing: grid.spacing, columnCount: sizeNodes, rowCount: sizeNodes, values };
  copySharedNodes(grid, copy);
  return copy;
}
