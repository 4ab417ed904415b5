import { open } from 'node:fs/promises';
import { constants, deflateSync } from 'node:zlib';

import { createGeoTiffFields, GEOTIFF_TILE_SIZE_PX, type GeoTiffLayout } from './geoTiffFields.ts';
import { encodeTiffDirectory, encodeTiffHeader, TIFF_HEADER_BYTES } from './tiffDirectory.ts';

/** RGBA bytes or one band of floats: 4 bytes a pixel in both formats, row by row from the top left. */
export type Pixels = Uint8Array | Uint8ClampedArray | Float32Array;

/** Appends a result of `encodeGeoTiffTile`. Calls may overlap and come in any order. */
type GeoTiffTileWriter = (column: number, row: number, encodedTile: Uint8Array) => Promise<void>;

export const TILE_ROW_BYTES = GEOTIFF_TILE_SIZE_PX * 4;
const TILE_BYTES = GEOTIFF_TILE_SIZE_PX * TILE_ROW_BYTES;
const HIGH_BITS = 0x80808080 | 0;
// Under the 2^32 limit of classic offsets, with room for the directory and for incompressible tiles.
const MAX_CLASSIC_PIXEL_BYTES = 4e9;

/** Compresses one 256 × 256 tile. It is separate from the writer so that worker threads can call it. */
export function encodeGeoTiffTile(pixels: Pixels): Uint8Array {
  if (pixels instanceof Float32Array) return deflateSync(pixels, { level: 1 });
  const differences = new Int32Array(new Uint8Array(pixels).buffer);
  for (let index = 0, previous = 0; index < differences.length; index++) {
    if (index % GEOTIFF_TILE_SIZE_PX === 0) previous = 0;
    const pixel = differences[index];
    // Subtracts the four bytes at once, with no borrow between them.
    differences[index] = ((pixel | HIGH_BITS) - (previous & ~HIGH_BITS)) ^ ((pixel ^ ~previous) & HIGH_BITS);
    previous = pixel;
  }
  // Differenced photographs contain few repeated strings, so searching for them only costs time.
  return deflateSync(differences, { strategy: constants.Z_HUFFMAN_ONLY, chunkSize: TILE_BYTES });
}

export function createEmptyTile({ pixelFormat, noDataValue = 0 }: GeoTiffLayout): Pixels {
  return pixelFormat === 'rgba' ? new Uint8Array(TILE_BYTES) : new Float32Array(TILE_BYTES / 4).fill(noDataValue);
}

/** Streams a tiled GeoTIFF to `filePath`. Tiles that `writeTiles` omits are transparent or `noDataValue`. */
export async function streamGeoTiff(
  filePath: string,
  layout: GeoTiffLayout,
  writeTiles: (writeTile: GeoTiffTileWriter) => Promise<void>,
): Promise<void> {
  const columnCount = Math.ceil(layout.widthPx / GEOTIFF_TILE_SIZE_PX);
  const tileCount = columnCount * Math.ceil(layout.heightPx / GEOTIFF_TILE_SIZE_PX);
  const isBigTiff = tileCount * TILE_BYTES > MAX_CLASSIC_PIXEL_BYTES;
  const emptyTile = encodeGeoTiffTile(createEmptyTile(layout));
  const tileOffsets = new Float64Array(tileCount).fill(TIFF_HEADER_BYTES);
  const tileByteCounts = new Uint32Array(tileCount).fill(emptyTile.length);
  let endOffset = TIFF_HEADER_BYTES + emptyTile.length;

  const file = await open(filePath, 'w');
  const writeBytes = async (bytes: Uint8Array, offset: number): Promise<void> => {
    const { bytesWritten } = await file.write(bytes, 0, bytes.length, offset);
    if (bytesWritten < bytes.length) await writeBytes(bytes.subarray(bytesWritten), offset + bytesWritten);
  };
  try {
    await writeBytes(emptyTile, TIFF_HEADER_BYTES);
    await writeTiles((column, row, encodedTile) => {
      const tileIndex = row * columnCount + column;
      tileOffsets[tileIndex] = endOffset;
      tileByteCounts[tileIndex] = encodedTile.length;
      endOffset += encodedTile.length;
      return writeBytes(encodedTile, tileOffsets[tileIndex]);
    });
    const directoryOffset = endOffset + (endOffset % 2);
    const fields = createGeoTiffFields(layout, tileOffsets, tileByteCounts, isBigTiff);
    await writeBytes(encodeTiffDirectory(fields, directoryOffset, isBigTiff), directoryOffset);
    await writeBytes(encodeTiffHeader(directoryOffset, isBigTiff), 0);
  } finally {
    await file.close();
  }
}
