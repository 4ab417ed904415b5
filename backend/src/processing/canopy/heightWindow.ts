import type { Position } from 'geojson';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';

import { BLOCK_HEIGHT_PX, BLOCK_WIDTH_PX, type HeightRaster } from '../raster/heights/heightRaster.ts';
import { locatePixel } from '../raster/pixelGrid.ts';

/** A rectangle of cells, about a metre wide, that are `cellSize` wide on the unit Web Mercator square. */
export interface HeightWindow {
  cellSize: number;
  /** In cells from the square's corner. */
  left: number;
  top: number;
  width: number;
  height: number;
}

/** `column` and `row` are measured from the window's corner, so the first cell's centre is (0.5, 0.5). */
export function convertToPosition({ cellSize, left, top }: HeightWindow, column: number, row: number): Position {
  return unprojectFromWorld((left + column) * cellSize, (top + row) * cellSize);
}

export function calculateWindowBounds(window: HeightWindow): Bounds {
  return [...convertToPosition(window, 0, window.height), ...convertToPosition(window, window.width, 0)] as Bounds;
}

/** The value of `raster` at each cell's centre, row by row; NaN where it has none. */
export function readHeightWindow(
  raster: HeightRaster,
  { cellSize, left, top, width, height }: HeightWindow,
): Float32Array {
  const heightsM = new Float32Array(width * height).fill(NaN);
  const pixel = new Float64Array(2);
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      locatePixel(raster.grid, (left + column + 0.5) * cellSize, (top + row + 0.5) * cellSize, pixel, 0);
      const x = Math.floor(pixel[0]);
      const y = Math.floor(pixel[1]);
      if (x < 0 || y < 0 || x >= raster.widthPx || y >= raster.heightPx) continue;
      heightsM[index] = raster.getBlock(x, y)[(y % BLOCK_HEIGHT_PX) * BLOCK_WIDTH_PX + (x % BLOCK_WIDTH_PX)];
    }
  }
  return heightsM;
}
