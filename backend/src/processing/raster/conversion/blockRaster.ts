import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { dirname } from 'node:path';

import type { RasterPosition } from '../geoTiff/gdalInfo.ts';
import { TAGS } from '../geoTiff/geoTiffFields.ts';
import { encodeTiffDirectory, encodeTiffHeader, TIFF_HEADER_BYTES, type TiffField } from '../geoTiff/tiffDirectory.ts';
import { assertFreeSpace, assertRasterSize } from '../importLimits.ts';
import type { RasterSize } from '../pixelFile.ts';

/** A raster of unsigned, interleaved samples that is decoded one block at a time. A fourth band is alpha. */
export interface BlockRaster extends RasterSize {
  blockWidthPx: number;
  blockHeightPx: number;
  bandCount: number;
  bitsPerSample: number;
  position: RasterPosition;
  /** Resolves to the whole block, also at the raster's edge, or to null for an empty one. */
  readBlock: (column: number, row: number) => Promise<Uint8Array | null>;
}

const PHOTOMETRIC = { gray: 1, rgb: 2 };
const UNASSOCIATED_ALPHA = 2;

/** Writes `raster` as an uncompressed tiled BigTIFF without georeferencing. Yields the finished share after each row of blocks. */
export async function* writeBlockTiff(raster: BlockRaster, path: string): AsyncGenerator<number> {
  const { widthPx, heightPx, blockWidthPx, blockHeightPx, bandCount, bitsPerSample } = raster;
  assertRasterSize(raster);
  const [columnCount, rowCount] = [Math.ceil(widthPx / blockWidthPx), Math.ceil(heightPx / blockHeightPx)];
  const offsets: number[] = [];
  const byteCounts: number[] = [];
  let endOffset = TIFF_HEADER_BYTES;
  const descriptor = openSync(path, 'w');
  try {
    writeFileSync(descriptor, Buffer.alloc(TIFF_HEADER_BYTES));
    for (let row = 0; row < rowCount; row++) {
      assertFreeSpace(dirname(path), (widthPx * blockHeightPx * bandCount * bitsPerSample) / 8);
      for (let column = 0; column < columnCount; column++) {
        const block = (await raster.readBlock(column, row)) ?? new Uint8Array();
        writeFileSync(descriptor, block);
        offsets.push(endOffset);
        byteCounts.push(block.length);
        endOffset += block.length;
      }
      yield (row + 1) / rowCount;
    }
    const fields: TiffField[] = [
      [TAGS.imageWidth, 'uint32', [widthPx]],
      [TAGS.imageLength, 'uint32', [heightPx]],
      [TAGS.bitsPerSample, 'uint16', Array(bandCount).fill(bitsPerSample)],
      [TAGS.photometricInterpretation, 'uint16', [bandCount < 3 ? PHOTOMETRIC.gray : PHOTOMETRIC.rgb]],
      [TAGS.samplesPerPixel, 'uint16', [bandCount]],
      [TAGS.tileWidth, 'uint32', [blockWidthPx]],
      [TAGS.tileLength, 'uint32', [blockHeightPx]],
      [TAGS.tileOffsets, 'uint64', offsets],
      [TAGS.tileByteCounts, 'uint32', byteCounts],
    ];
    if (bandCount === 4) fields.push([TAGS.extraSamples, 'uint16', [UNASSOCIATED_ALPHA]]);
    writeFileSync(descriptor, encodeTiffDirectory(fields, endOffset, true));
    writeSync(descriptor, encodeTiffHeader(endOffset, true), 0, TIFF_HEADER_BYTES, 0);
  } finally {
    closeSync(descriptor);
  }
}
