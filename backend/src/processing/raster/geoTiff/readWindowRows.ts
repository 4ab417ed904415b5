import { closeSync, openSync, readSync } from 'node:fs';

import { parseLayerFile, createLayerFileError } from '../layerFileError.ts';
import type { PixelWindow } from '../pixelFile.ts';
import { decompressBlock } from './decompressBlock.ts';
import { getRowByteCount, getSampleStride, type TiffImage } from './tiffImage.ts';
import { type Samples, unpackSamples } from './unpackSamples.ts';

/** Consecutive pixels of one row. Band `b` of pixel `i` is `bands[b][sampleIndex + i * stride]`. */
export interface PixelRun {
  bands: Samples[];
  sampleIndex: number;
  stride: number;
  /** The index range [startIndex, endIndex) of the pixels in their window. */
  startIndex: number;
  endIndex: number;
}

/** Returns null for a sparse block, which the file omits. */
async function readBlock(
  descriptor: number,
  image: TiffImage,
  blockX: number,
  blockY: number,
): Promise<Samples[] | null> {
  const { widthPx, heightPx, blockWidthPx, blockHeightPx, bandCount, blockOffsets, blockByteCounts } = image;
  const blocksPerRow = Math.ceil(widthPx / blockWidthPx);
  const blocksPerPlane = blocksPerRow * Math.ceil(heightPx / blockHeightPx);
  const usedByteCount = getRowByteCount(image) * Math.min(blockHeightPx, heightPx - blockY * blockHeightPx);
  const planes: Samples[] = [];
  let isSparse = true;
  for (let index = blockY * blocksPerRow + blockX; index < blockOffsets.length; index += blocksPerPlane) {
    if (blockByteCounts[index] === 0) {
      planes.push(unpackSamples(image, new Uint8Array(usedByteCount)));
      continue;
    }
    isSparse = false;
    const storedBytes = new Uint8Array(blockByteCounts[index]);
    readSync(descriptor, storedBytes, 0, storedBytes.length, blockOffsets[index]);
    const bytes = await parseLayerFile(() => decompressBlock(image, storedBytes));
    if (bytes.length < usedByteCount) throw createLayerFileError('damaged');
    planes.push(unpackSamples(image, bytes.subarray(0, usedByteCount)));
  }
  if (isSparse) return null;
  return image.isPlanar ? planes : Array.from({ length: bandCount }, (_, band) => planes[0].subarray(band));
}

/** Decodes the blocks of `image` that intersect `window`, one at a time, and passes their rows to `handleRun`. */
export async function readWindowRows(
  path: string,
  image: TiffImage,
  { left, top, widthPx, heightPx }: PixelWindow,
  handleRun: (run: PixelRun) => void,
): Promise<void> {
  const { blockWidthPx, blockHeightPx } = image;
  const stride = getSampleStride(image);
  const descriptor = openSync(path, 'r');
  try {
    for (let blockTop = top - (top % blockHeightPx); blockTop < top + heightPx; blockTop += blockHeightPx) {
      for (let blockLeft = left - (left % blockWidthPx); blockLeft < left + widthPx; blockLeft += blockWidthPx) {
        const bands = await readBlock(descriptor, image, blockLeft / blockWidthPx, blockTop / blockHeightPx);
        if (!bands) continue;
        const firstColumn = Math.max(left, blockLeft);
        const pixelCount = Math.min(left + widthPx, blockLeft + blockWidthPx) - firstColumn;
        for (let row = Math.max(top, blockTop); row < Math.min(top + heightPx, blockTop + blockHeightPx); row++) {
          const sampleIndex = ((row - blockTop) * blockWidthPx + firstColumn - blockLeft) * stride;
          const startIndex = (row - top) * widthPx + firstColumn - left;
          handleRun({ bands, sampleIndex, stride, startIndex, endIndex: startIndex + pixelCount });
        }
      }
    }
  } finally {
    closeSync(descriptor);
  }
}
