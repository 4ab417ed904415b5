import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { createPixelBuffer } from '../pixelBuffers.ts';
import type { PixelWindow, RasterSize } from '../pixelFile.ts';
import { locatePixel, type PixelGrid } from '../pixelGrid.ts';
import { blendTranslucentPixels, CHANNEL_PAIR_MASK } from '../packedPixels.ts';

/** Source positions are located at the ends of spans of this length, and are linear in between. */
const SPAN_LENGTH_PX = 32;
const SPANS_PER_ROW = TILE_SIZE_PX / SPAN_LENGTH_PX;
// Worker threads read an imported binding through a getter, which is too slow for a per-pixel loop.
const PAIR_MASK = CHANNEL_PAIR_MASK;

const getTileBuffer = createPixelBuffer();
/** The source column and row at each span end of the current tile. */
const spanEnds = new Float64Array(2 * TILE_SIZE_PX * (SPANS_PER_ROW + 1));

function locateSpanEnds({ zoom, x, y }: TileAddress, grid: PixelGrid): void {
  const pixelSize = 1 / (TILE_SIZE_PX * 2 ** zoom);
  const [firstX, firstY] = [x * TILE_SIZE_PX + 0.5, y * TILE_SIZE_PX + 0.5];
  for (let row = 0, index = 0; index < spanEnds.length; row++) {
    for (let span = 0; span <= SPANS_PER_ROW; span++, index += 2) {
      locatePixel(grid, (firstX + span * SPAN_LENGTH_PX) * pixelSize, (firstY + row) * pixelSize, spanEnds, index);
    }
  }
}

/** The pixels that interpolation at `spanEnds` reads, within the raster and a one-pixel border. */
function findSourceWindow(raster: RasterSize): PixelWindow | null {
  let [minColumn, minRow, maxColumn, maxRow] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < spanEnds.length; index += 2) {
    if (spanEnds[index] < minColumn) minColumn = spanEnds[index];
    if (spanEnds[index] > maxColumn) maxColumn = spanEnds[index];
    if (spanEnds[index + 1] < minRow) minRow = spanEnds[index + 1];
    if (spanEnds[index + 1] > maxRow) maxRow = spanEnds[index + 1];
  }
  if (maxColumn < 0 || maxRow < 0 || minColumn > raster.widthPx || minRow > raster.heightPx) return null;
  const left = Math.max(0, Math.floor(minColumn)) - 1;
  const top = Math.max(0, Math.floor(minRow)) - 1;
  return {
    left,
    top,
    widthPx: Math.min(raster.widthPx, Math.ceil(maxColumn)) + 1 - left,
    heightPx: Math.min(raster.heightPx, Math.ceil(maxRow)) + 1 - top,
  };
}

/** Interpolates the colour channels; `weight` is the share of `second` in 256ths. */
function mixColors(first: number, second: number, weight: number): number {
  const redBlue = Math.imul(first & PAIR_MASK, 256 - weight) + Math.imul(second & PAIR_MASK, weight) + 0x800080;
  const green = Math.imul(first & 0xff00, 256 - weight) + Math.imul(second & 0xff00, weight) + 0x8000;
  return ((redBlue >>> 8) & PAIR_MASK) | ((green >>> 8) & 0xff00);
}

/** `column` and `row` are relative to the centre of the first pixel of `source`. */
function samplePixel(source: Int32Array, sourceWidth: number, column: number, row: number): number {
  const fixedColumn = (column * 256) | 0;
  const fixedRow = (row * 256) | 0;
  const index = (fixedRow >> 8) * sourceWidth + (fixedColumn >> 8);
  const topLeft = source[index];
  const topRight = source[index + 1];
  const bottomLeft = source[index + sourceWidth];
  const bottomRight = source[index + sourceWidth + 1];
  if (topLeft === topRight && topLeft === bottomLeft && topLeft === bottomRight) return topLeft;
  const weightX = fixedColumn & 255;
  const weightY = fixedRow & 255;
  if ((topLeft & topRight & bottomLeft & bottomRight) >>> 24 === 255) {
    const upper = mixColors(topLeft, topRight, weightX);
    return mixColors(upper, mixColors(bottomLeft, bottomRight, weightX), weightY) | (255 << 24);
  }
  // The nearest pixel's alpha keeps edges sharp, so that adjoining sheets meet without a seam.
  const alpha = source[index + (weightY >> 7) * sourceWidth + (weightX >> 7)] >>> 24;
  return blendTranslucentPixels(topLeft, topRight, bottomLeft, bottomRight, weightX / 256, weightY / 256, alpha);
}

function resampleWindow(source: Int32Array, window: PixelWindow): Int32Array {
  const { left, top, widthPx, heightPx } = window;
  const pixels = getTileBuffer(TILE_SIZE_PX * TILE_SIZE_PX);
  for (let pixelIndex = 0, endIndex = 0; pixelIndex < pixels.length; endIndex += 2) {
    for (let span = 0; span < SPANS_PER_ROW; span++, endIndex += 2) {
      let column = spanEnds[endIndex] - left - 0.5;
      let row = spanEnds[endIndex + 1] - top - 0.5;
      const columnStep = (spanEnds[endIndex + 2] - spanEnds[endIndex]) / SPAN_LENGTH_PX;
      const rowStep = (spanEnds[endIndex + 3] - spanEnds[endIndex + 1]) / SPAN_LENGTH_PX;
      for (let step = 0; step < SPAN_LENGTH_PX; step++, pixelIndex++, column += columnStep, row += rowStep) {
        if (column >= 0 && row >= 0 && column < widthPx - 1 && row < heightPx - 1) {
          pixels[pixelIndex] = samplePixel(source, widthPx, column, row);
        }
      }
    }
  }
  return pixels;
}

/** Resamples a raster bilinearly into one tile, or null outside the raster. The next call overwrites the result. */
export function warpTile(
  tile: TileAddress,
  grid: PixelGrid,
  raster: RasterSize,
  readWindow: (window: PixelWindow) => Int32Array,
): Int32Array | null {
  locateSpanEnds(tile, grid);
  const window = findSourceWindow(raster);
  return window && resampleWindow(readWindow(window), window);
}
