import { setImmediate } from 'node:timers/promises';

import { encodeHeightTile, HEIGHT_TILE_SIZE, HEIGHT_TILE_ZOOM } from '@latvus/domain/layers/heightTile.ts';

import { locatePixel } from '../pixelGrid.ts';
import { BLOCK_HEIGHT_PX, BLOCK_WIDTH_PX, type HeightRaster } from './heightRaster.ts';

const CELL_SIZE = 1 / (2 ** HEIGHT_TILE_ZOOM * HEIGHT_TILE_SIZE);

/** The first and last pixel index along `axis` that the four `corners` span. */
function findPixelRange(corners: Float64Array, axis: number, pixelCount: number): [number, number] {
  const coordinates = [corners[axis], corners[2 + axis], corners[4 + axis], corners[6 + axis]];
  return [
    Math.max(0, Math.floor(Math.min(...coordinates))),
    Math.min(pixelCount - 1, Math.floor(Math.max(...coordinates))),
  ];
}

/** Returns -Infinity where the raster has no data. */
function findMaxHeightM(raster: HeightRaster, corners: Float64Array): number {
  const [firstColumn, lastColumn] = findPixelRange(corners, 0, raster.widthPx);
  const [firstRow, lastRow] = findPixelRange(corners, 1, raster.heightPx);
  let maxM = -Infinity;
  for (let row = firstRow; row <= lastRow; row++) {
    const rowOffset = (row % BLOCK_HEIGHT_PX) * BLOCK_WIDTH_PX;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const heightM = raster.getBlock(column, row)[rowOffset + (column % BLOCK_WIDTH_PX)];
      if (heightM > maxM) maxM = heightM;
    }
  }
  return maxM;
}

export async function renderHeightTile(raster: HeightRaster, { x, y }: { x: number; y: number }): Promise<Uint8Array> {
  const heightsM = new Float32Array(HEIGHT_TILE_SIZE ** 2);
  const corners = new Float64Array(8);
  for (let row = 0; row < HEIGHT_TILE_SIZE; row++) {
    for (let column = 0; column < HEIGHT_TILE_SIZE; column++) {
      for (let corner = 0; corner < 4; corner++) {
        const worldX = (x * HEIGHT_TILE_SIZE + column + (corner & 1)) * CELL_SIZE;
        const worldY = (y * HEIGHT_TILE_SIZE + row + (corner >> 1)) * CELL_SIZE;
        locatePixel(raster.grid, worldX, worldY, corners, 2 * corner);
      }
      heightsM[row * HEIGHT_TILE_SIZE + column] = findMaxHeightM(raster, corners);
    }
    // This runs in the API process, and a fine raster has millions of pixels in one tile.
    await setImmediate();
  }
  return encodeHeightTile(heightsM);
}
