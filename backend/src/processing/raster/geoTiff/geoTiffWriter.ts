import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import {
  allocateArray,
  copyToKernelMemory,
  getKernels,
  runWithKernelMemory,
} from '../../orthophoto/kernels/kernels.ts';
import { copyToSharedMemory } from '../copyToSharedMemory.ts';
import { createGeoTiffFields, GEOTIFF_TILE_SIZE_PX, type GeoTiffLayout } from './geoTiffFields.ts';
import { encodeTiffDirectory, encodeTiffHeader, TIFF_HEADER_BYTES } from './tiffDirectory.ts';

/** RGBA bytes or one band of floats: 4 bytes a pixel in both formats, row by row from the top left. */
export type Pixels = Uint8Array | Uint8ClampedArray | Float32Array;

/** A GeoTIFF that is being written. Its arrays are in shared memory, so any thread can append tiles to it. */
export interface GeoTiffOutput {
  filePath: string;
  columnCount: number;
  tileOffsets: Float64Array;
  tileByteCounts: Float64Array;
  /** Its one element is the first byte offset that no tile has reserved. */
  endOffset: BigInt64Array;
}

export const TILE_ROW_BYTES = GEOTIFF_TILE_SIZE_PX * 4;
const TILE_BYTES = GEOTIFF_TILE_SIZE_PX * TILE_ROW_BYTES;
// Under the 2^32 limit of classic offsets, with room for the directory and for incompressible tiles.
const MAX_CLASSIC_PIXEL_BYTES = 4e9;

/** Compresses one 256 × 256 tile. For RGBA, `buildKernels` must have completed. */
export function encodeGeoTiffTile(pixels: Pixels): Uint8Array {
  if (pixels instanceof Float32Array) return deflateSync(pixels, { level: 1 });
  return runWithKernelMemory(() => {
    const differences = allocateArray(Uint8Array, TILE_BYTES);
    const output = allocateArray(Uint8Array, 2 * TILE_BYTES);
    const byteCount = getKernels().deflateColorTile(
      copyToKernelMemory(pixels),
      differences.byteOffset,
      output.byteOffset,
    );
    return output.slice(0, byteCount);
  });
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

/** Appends a result of `encodeGeoTiffTile`. Tiles may come in any order, and from several threads at once. */
export function appendGeoTiffTile(output: GeoTiffOutput, column: number, row: number, encodedTile: Uint8Array): void {
  const tileIndex = row * output.columnCount + column;
  output.tileOffsets[tileIndex] = Number(Atomics.add(output.endOffset, 0, BigInt(encodedTile.length)));
  output.tileByteCounts[tileIndex] = encodedTile.length;
  writeBytes(output.filePath, encodedTile, output.tileOffsets[tileIndex]);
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
  const emptyTile = encodeGeoTiffTile(createEmptyTile(layout));
  const tileOffsets = copyToSharedMemory(new Uint32Array(tileCount).fill(TIFF_HEADER_BYTES));
  const tileByteCounts = copyToSharedMemory(new Uint32Array(tileCount).fill(emptyTile.length));
  const endOffset = new BigInt64Array(new SharedArrayBuffer(8)).fill(BigInt(TIFF_HEADER_BYTES + emptyTile.length));

  writeFileSync(filePath, Buffer.concat([new Uint8Array(TIFF_HEADER_BYTES), emptyTile]));
  await appendTiles({ filePath, columnCount, tileOffsets, tileByteCounts, endOffset });
  const directoryOffset = 2 * Math.ceil(Number(endOffset[0]) / 2);
  const fields = createGeoTiffFields(layout, tileOffsets, tileByteCounts, isBigTiff);
  writeBytes(filePath, encodeTiffDirectory(fields, directoryOffset, isBigTiff), directoryOffset);
  writeBytes(filePath, encodeTiffHeader(directoryOffset, isBigTiff), 0);
}
