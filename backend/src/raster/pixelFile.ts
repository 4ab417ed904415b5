import { closeSync, openSync, readSync, writeSync } from 'node:fs';

export interface RasterSize {
  widthPx: number;
  heightPx: number;
}

export interface PixelWindow extends RasterSize {
  left: number;
  top: number;
}

/**
 * A decoded raster on disk with 4 bytes a pixel: packed RGBA, or float32 metres with NaN for no data. It is stored as
 * vertical stripes, each in row order, so a window costs one read per stripe whatever the raster's width.
 */
export interface PixelFile extends RasterSize {
  path: string;
  hasHeights: boolean;
}

export interface PixelReader {
  /** `window` may extend beyond the raster, where its pixels are empty. */
  readWindow: (window: PixelWindow) => Int32Array;
  close: () => void;
}

export const STRIPE_WIDTH_PX = 256;
export const BYTES_PER_PIXEL = 4;

const FLOAT32_NAN_BITS = 0x7fc00000;

export function getEmptyPixel(hasHeights: boolean): number {
  return hasHeights ? FLOAT32_NAN_BITS : 0;
}

function getByteOffset({ heightPx }: PixelFile, stripeLeft: number, row: number): number {
  return (stripeLeft * heightPx + row * STRIPE_WIDTH_PX) * BYTES_PER_PIXEL;
}

/** `window` must start at a stripe's left edge, and end at a stripe's or the raster's right edge. */
export function writePixelWindow(file: PixelFile, window: PixelWindow, pixels: Int32Array): void {
  const stripe = new Int32Array(STRIPE_WIDTH_PX * window.heightPx);
  const descriptor = openSync(file.path, 'r+');
  try {
    for (let column = 0; column < window.widthPx; column += STRIPE_WIDTH_PX) {
      const columnCount = Math.min(STRIPE_WIDTH_PX, window.widthPx - column);
      for (let row = 0; row < window.heightPx; row++) {
        const start = row * window.widthPx + column;
        stripe.set(pixels.subarray(start, start + columnCount), row * STRIPE_WIDTH_PX);
      }
      const position = getByteOffset(file, window.left + column, window.top);
      const byteCount = writeSync(descriptor, stripe, 0, stripe.byteLength, position);
      if (byteCount < stripe.byteLength)
        throw new Error(`wrote ${byteCount} of ${stripe.byteLength} bytes to ${file.path}`);
    }
  } finally {
    closeSync(descriptor);
  }
}

export function openPixelFile(file: PixelFile): PixelReader {
  const descriptor = openSync(file.path, 'r');
  let stripe = new Int32Array(0);

  function readWindow({ left, top, widthPx, heightPx }: PixelWindow): Int32Array {
    const pixels = new Int32Array(widthPx * heightPx).fill(getEmptyPixel(file.hasHeights));
    const firstRow = Math.max(0, top);
    const rowCount = Math.min(file.heightPx, top + heightPx) - firstRow;
    if (rowCount <= 0) return pixels;
    if (stripe.length < rowCount * STRIPE_WIDTH_PX) stripe = new Int32Array(rowCount * STRIPE_WIDTH_PX);
    const endColumn = Math.min(file.widthPx, left + widthPx);
    for (let column = Math.max(0, left); column < endColumn;) {
      const stripeLeft = column - (column % STRIPE_WIDTH_PX);
      const columnCount = Math.min(endColumn, stripeLeft + STRIPE_WIDTH_PX) - column;
      const position = getByteOffset(file, stripeLeft, firstRow);
      readSync(descriptor, stripe, 0, rowCount * STRIPE_WIDTH_PX * BYTES_PER_PIXEL, position);
      for (let row = 0; row < rowCount; row++) {
        const start = row * STRIPE_WIDTH_PX + column - stripeLeft;
        pixels.set(stripe.subarray(start, start + columnCount), (firstRow - top + row) * widthPx + column - left);
      }
      column += columnCount;
    }
    return pixels;
  }

  return { readWindow, close: () => closeSync(descriptor) };
}
