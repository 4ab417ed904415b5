import type { Extent } from './coordinates.ts';

/** A raster whose first row is the northernmost. Each value belongs to its cell's centre. */
export interface Grid {
  extent: Extent;
  cellSizeM: number;
  width: number;
  height: number;
  values: Float32Array;
}

export function createGrid(extent: Extent, cellSizeM: number, getValue?: (x: number, y: number) => number): Grid {
  const width = Math.round((extent.east - extent.west) / cellSizeM);
  const height = Math.round((extent.north - extent.south) / cellSizeM);
  const values = new Float32Array(width * height);
  for (let row = 0; getValue && row < height; row++) {
    const y = extent.north - (row + 0.5) * cellSizeM;
    for (let column = 0; column < width; column++) {
      values[row * width + column] = getValue(extent.west + (column + 0.5) * cellSizeM, y);
    }
  }
  return { extent, cellSizeM, width, height, values };
}

/** Bilinear interpolation. (x, y) must be at least half a cell inside the extent. */
export function sampleGrid({ extent, cellSizeM, width, values }: Grid, x: number, y: number): number {
  const column = (x - extent.west) / cellSizeM - 0.5;
  const row = (extent.north - y) / cellSizeM - 0.5;
  const index = (row | 0) * width + (column | 0);
  const columnFraction = column - (column | 0);
  const upper = values[index] + (values[index + 1] - values[index]) * columnFraction;
  const lower = values[index + width] + (values[index + width + 1] - values[index + width]) * columnFraction;
  return upper + (lower - upper) * (row - (row | 0));
}

/** Calls `visitCell` for each cell whose centre is in the disc. `radialFraction` is (distance / radiusM)². */
export function visitDisc(
  { extent, cellSizeM, width, height }: Grid,
  disc: { x: number; y: number; radiusM: number },
  visitCell: (index: number, radialFraction: number, x: number, y: number) => void,
): void {
  const firstRow = Math.max(0, Math.round((extent.north - disc.y - disc.radiusM) / cellSizeM));
  const endRow = Math.min(height, Math.round((extent.north - disc.y + disc.radiusM) / cellSizeM));
  const firstColumn = Math.max(0, Math.round((disc.x - disc.radiusM - extent.west) / cellSizeM));
  const endColumn = Math.min(width, Math.round((disc.x + disc.radiusM - extent.west) / cellSizeM));
  for (let row = firstRow; row < endRow; row++) {
    const y = extent.north - (row + 0.5) * cellSizeM;
    for (let column = firstColumn; column < endColumn; column++) {
      const x = extent.west + (column + 0.5) * cellSizeM;
      const radialFraction = ((x - disc.x) ** 2 + (y - disc.y) ** 2) / disc.radiusM ** 2;
      if (radialFraction < 1) visitCell(row * width + column, radialFraction, x, y);
    }
  }
}
