import { closeSync, openSync, readSync, truncateSync, writeFileSync, writeSync } from 'node:fs';

import { createPixelBuffer } from './pixelBuffers.ts';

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
  /** Zero bits also mean no data, so the windows that were never written take no disk space. */
  isSparse?: boolean;
}

interface PixelReader {
  /** `window` may extend beyond the raster, where its pixels are empty. The next call overwrites the result. */
  readWindow: (window: PixelWindow) => Int32Array;
  readStripeRows: (stripeLeft: number, firstRow: number, output: Float32Array) => void;
  close: () => void;
}

export const STRIPE_WIDTH_PX = 256;
export const BYTES_PER_PIXEL = 4;

const FLOAT32_NAN_BITS = 0x7fc00000;

const getStripeBuffer = createPixelBuffer();
const getWindowBuffer = createPixelBuffer();

export function getEmptyPixel(hasHeights: boolean): number {
  return hasHeights ? FLOAT32_NAN_BITS : 0;
}

function getByteOffset({ heightPx }: PixelFile, stripeLeft: number, row: number): number {
  return (stripeLeft * heightPx + row * STRIPE_WIDTH_PX) * BYTES_PER_PIXEL;
}

export function createSparsePixelFile(path: string, size: RasterSize): PixelFile {
  const file = { ...size, path, hasHeights: true, isSparse: true };
  writeFileSync(path, '');
  truncateSync(path, getByteOffset(file, Math.ceil(size.widthPx / STRIPE_WIDTH_PX) * STRIPE_WIDTH_PX, 0));
  return file;
}

/** Returns the pixels of `heightsM` for a sparse file, in which 0 m is stored as -0. */
export function encodeSparseHeights(heightsM: Float32Array): Int32Array {
  return new Int32Array(heightsM.map((heightM) => (heightM === 0 ? -0 : heightM)).buffer);
}

/** `window` must start at a stripe's left edge, and end at a stripe's or the raster's right edge. */
export function writePixelWindow(file: PixelFile, window: PixelWindow, pixels: Int32Array): void {
  const stripe = getStripeBuffer(STRIPE_WIDTH_PX * window.heightPx);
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

  function readStripeRows(stripeLeft: number, firstRow: number, output: Int32Array | Float32Array): void {
    readSync(descriptor, output, 0, output.byteLength, getByteOffset(file, stripeLeft, firstRow));
    if (!file.isSparse) return;
    const pixels = new Int32Array(output.buffer, output.byteOffset, output.length);
    for (let index = 0; index < pixels.length; index++) pixels[index] ||= FLOAT32_NAN_BITS;
  }

  function readWindow({ left, top, widthPx, heightPx }: PixelWindow): Int32Array {
    const pixels = getWindowBuffer(widthPx * heightPx, getEmptyPixel(file.hasHeights));
    const firstRow = Math.max(0, top);
    const rowCount = Math.min(file.heightPx, top + heightPx) - firstRow;
    if (rowCount <= 0) return pixels;
    const stripe = getStripeBuffer(rowCount * STRIPE_WIDTH_PX);
    const endColumn = Math.min(file.widthPx, left + widthPx);
    for (let column = Math.max(0, left); column < endColumn;) {
      const stripeLeft = column - (column % STRIPE_WIDTH_PX);
      const columnCount = Math.min(endColumn, stripeLeft + STRIPE_WIDTH_PX) - column;
      readStripeRows(stripeLeft, firstRow, stripe);
      for (let row = 0; row < rowCount; row++) {
        const start = row * STRIPE_WIDTH_PX + column - stripeLeft;
        pixels.set(stripe.subarray(start, start + columnCount), (firstRow - top + row) * widthPx + column - left);
      }
      column += columnCount;
    }
    return pixels;
  }

  return { readStripeRows, readWindow, close: () => closeSync(descriptor) };
}
