import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import {
  allocateArray,
  copyToKernelMemory,
  getKernels,
  runWithKernelMemory,
} from '../../orthophoto/kernels/kernels.ts';
import { createGeoTiffFields, GEOTIFF_TILE_SIZE_PX, type GeoTiffLayout } from './geoTiffFields.ts';
import { encodeTiffDirectory, encodeTiffHeader, TIFF_HEADER_BYTES } from './tiffDirectory.ts';

/** RGBA bytes or one band of floats: 4 bytes a pixel in both formats, row by row from the top left. */
export type Pixels = Uint8Array | Uint8ClampedArray | Float32Array;

/** A GeoTIFF that is being written. Its arrays are in shared memory, so any thread can append tiles to it. */
export interface GeoTiffOutput {
  filePath: string;
  columnCount: number;
  tileOffsets: Float64Array;
  tileByteCounts: Uint32Array;
  /** Its one element is the first byte offset that no tile has reserved. */
  endOffset: BigInt64Array;
}

export const TILE_ROW_BYTES = GEOTIFF_TILE_SIZE_PX * 4;
const TILE_BYTES = GEOTIFF_TILE_SIZE_PX * TILE_ROW_BYTES;
// Under the 2^32 limit of classic offsets, with room for the directory and for incompressible tiles.
const MAX_CLASSIC_PIXEL_BYTES = 4e9;

/** The result for RGBA is in kernel memory. */
function encodeTile(pixels: Pixels): Uint8Array {
  if (pixels instanceof Float32Array) return deflateSync(pixels, { level: 1 });
  const differences = allocateArray(Uint8Array, TILE_BYTES).byteOffset;
  const output = allocateArray(Uint8Array, 2 * TILE_BYTES);
  return output.subarray(0, getKernels().deflateColorTile(copyToKernelMemory(pixels), differences, output.byteOffset));
}

export function createEmptyTile({ pixelFormat, noDataValue = 0 }: GeoTiffLayout): Pixels {
  return pixelFormat === 'rgba' ? new Uint8Array(TILE_BYTES) : new Float32Array(TILE_BYTES / 4).fill(noDataValue);
}

function writeBytes(filePath: string, bytes: Uint8Array, offset: number): void {
  const descriptor = openSync(filePath, 'r+');
  try {
    for (let start = 0; start < bytes.length;) {
      start += writeSync(descriptor, bytes, start, bytes.length - start, offset + start);
    }
  } finally {
    closeSync(descriptor);
  }
}

/**
 * Compresses and appends one 256 × 256 tile. Tiles may come in any order, and from several threads at once. For RGBA,
 * `buildKernels` must have completed.
 */
export function appendGeoTiffTile(output: GeoTiffOutput, column: number, row: number, pixels: Pixels): void {
  const tileIndex = row * output.columnCount + column;
  runWithKernelMemory(() => {
    const bytes = encodeTile(pixels);
    output.tileOffsets[tileIndex] = Number(Atomics.add(output.endOffset, 0, BigInt(bytes.length)));
    output.tileByteCounts[tileIndex] = bytes.length;
    writeBytes(output.filePath, bytes, output.tileOffsets[tileIndex]);
  });
}

/** Streams a tiled GeoTIFF to `filePath`. Tiles that `appendTiles` omits are transparent or `noDataValue`. */
export async function streamGeoTiff(
  filePath: string,
  layout: GeoTiffLayout,
  appendTiles: (output: GeoTiffOutput) => Promise<void> | void,
): Promise<void> {
  const columnCount = Math.ceil(layout.widthPx / GEOTIFF_TILE_SIZE_PX);
  const tileCount = columnCount * Math.ceil(layout.heightPx / GEOTIFF_TILE_SIZE_PX);
  const isBigTiff = tileCount * TILE_BYTES > MAX_CLASSIC_PIXEL_BYTES;
  const tileOffsets = new Float64Array(new SharedArrayBuffer(8 * tileCount));
  const tileByteCounts = new Uint32Array(new SharedArrayBuffer(4 * tileCount));
  const endOffset = new BigInt64Array(new SharedArrayBuffer(8)).fill(BigInt(TIFF_HEADER_BYTES));
  const output = { filePath, columnCount, tileOffsets, tileByteCounts, endOffset };

  writeFileSync(filePath, '');
  appendGeoTiffTile(output, 0, 0, createEmptyTile(layout));
  tileOffsets.fill(tileOffsets[0]);
  tileByteCounts.fill(tileByteCounts[0]);
  await appendTiles(output);
  const directoryOffset = 2 * Math.ceil(Number(endOffset[0]) / 2);
  const fields = createGeoTiffFields(layout, tileOffsets, tileByteCounts, isBigTiff);
  writeBytes(filePath, encodeTiffDirectory(fields, directoryOffset, isBigTiff), directoryOffset);
  writeBytes(filePath, encodeTiffHeader(directoryOffset, isBigTiff), 0);
}
