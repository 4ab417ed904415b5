import type { Extent } from '../las/lasHeader.ts';

/** A square of cells, in row order from the north-west. Lengths are in the scan's coordinate unit. */
export interface CellWindow {
  west: number;
  north: number;
  cellSize: number;
  /** Cells along each side. */
  cellCount: number;
}

export function expandWindow({ west, north, cellSize, cellCount }: CellWindow, marginCells: number): CellWindow {
  const margin = marginCells * cellSize;
  return { west: west - margin, north: north + margin, cellSize, cellCount: cellCount + 2 * marginCells };
}

export function getWindowExtent({ west, north, cellSize, cellCount }: CellWindow): Extent {
  return [west, north - cellCount * cellSize, west + cellCount * cellSize, north];
}

/** Returns 1 for each cell that is within one cell of any of `extents`, except for the window's outermost cells. */
export function createExtentMask(
  { west, north, cellSize, cellCount }: CellWindow,
  extents: readonly Extent[],
): Uint8Array {
  const mask = new Uint8Array(cellCount ** 2);
  const getIndex = (distance: number, shift: number): number =>
    Math.max(1, Math.min(cellCount - 1, Math.floor(distance / cellSize) + shift));
  for (const [minX, minY, maxX, maxY] of extents) {
    const [startColumn, endColumn, endRow] = [
      getIndex(minX - west, -1),
      getIndex(maxX - west, 2),
      getIndex(north - minY, 2),
    ];
    for (let row = getIndex(north - maxY, -1); row < endRow; row++)
      mask.fill(1, row * cellCount + startColumn, row * cellCount + endColumn);
  }
  return mask;
}

/** Gives each NaN cell the mean of its known neighbours, `passCount` times. The outermost cells are left unchanged. */
export function dilateValues(values: Float32Array, { cellCount }: CellWindow, passCount: number): void {
  for (let pass = 0; pass < passCount; pass++) {
    const previous = values.slice();
    for (let row = 1; row < cellCount - 1; row++) {
      for (let index = row * cellCount + 1; index < (row + 1) * cellCount - 1; index++) {
        if (!Number.isNaN(previous[index])) continue;
        let sum = 0;
        let knownCount = 0;
        for (let rowIndex = index - cellCount; rowIndex <= index + cellCount; rowIndex += cellCount) {
          for (let neighbour = rowIndex - 1; neighbour <= rowIndex + 1; neighbour++) {
            if (Number.isNaN(previous[neighbour])) continue;
            sum += previous[neighbour];
            knownCount++;
          }
        }
        if (knownCount > 0) values[index] = sum / knownCount;
      }
    }
  }
}
