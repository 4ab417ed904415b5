import { statfsSync } from 'node:fs';

import { createLayerFileError } from './layerFileError.ts';
import type { RasterSize } from './pixelFile.ts';

const MAX_PIXEL_COUNT = 4e9;
const MAX_SIDE_PX = 1e6;
const MAX_TILE_COUNT = 2_000_000;

const RESERVED_DISK_BYTES = 256 * 1024 ** 2;

export function isRasterSizeAllowed({ widthPx, heightPx }: RasterSize): boolean {
  return widthPx * heightPx <= MAX_PIXEL_COUNT && Math.max(widthPx, heightPx) <= MAX_SIDE_PX;
}

export function assertRasterSize(size: RasterSize): void {
  if (!isRasterSizeAllowed(size)) throw createLayerFileError('tooManyPixels');
}

export function assertTileCount(tileCount: number): void {
  if (tileCount <= MAX_TILE_COUNT) return;
  throw createLayerFileError('tooManyTiles');
}

/** Keeps RESERVED_DISK_BYTES free, so that an import cannot stop photo uploads. */
export function assertFreeSpace(directory: string, requiredBytes: number): void {
  const { bavail, bsize } = statfsSync(directory);
  if (bavail * bsize >= requiredBytes + RESERVED_DISK_BYTES) return;
  throw createLayerFileError('diskFull');
}
