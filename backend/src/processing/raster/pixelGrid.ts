/**
 * Maps the unit Web Mercator square to a raster's pixel coordinates by interpolating between exactly transformed nodes.
 * Pixel coordinates start at the raster's top left corner, so the centre of the first pixel is (0.5, 0.5).
 */
export interface PixelGrid {
  left: number;
  top: number;
  cellWidth: number;
  cellHeight: number;
  /** Cells along each axis. */
  cellCount: number;
  /** Column and row of each of the (cellCount + 1)² nodes, in row order. */
  nodes: ArrayLike<number>;
}

/** Writes the column and row of (`worldX`, `worldY`) to `output` at `outputIndex`. Extrapolates outside the grid. */
export function locatePixel(
  { left, top, cellWidth, cellHeight, cellCount, nodes }: PixelGrid,
  worldX: number,
  worldY: number,
  output: Float64Array,
  outputIndex: number,
): void {
  const gridX = (worldX - left) / cellWidth;
  const gridY = (worldY - top) / cellHeight;
  const cellX = Math.max(0, Math.min(cellCount - 1, Math.floor(gridX)));
  const cellY = Math.max(0, Math.min(cellCount - 1, Math.floor(gridY)));
  const rowStride = 2 * (cellCount + 1);
  for (let axis = 0; axis < 2; axis++) {
    const upperIndex = cellY * rowStride + 2 * cellX + axis;
    const lowerIndex = upperIndex + rowStride;
    const upper = nodes[upperIndex] + (nodes[upperIndex + 2] - nodes[upperIndex]) * (gridX - cellX);
    const lower = nodes[lowerIndex] + (nodes[lowerIndex + 2] - nodes[lowerIndex]) * (gridX - cellX);
    output[outputIndex + axis] = upper + (lower - upper) * (gridY - cellY);
  }
}
