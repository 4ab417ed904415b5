import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { openPixelFile, type PixelFile, type RasterSize, STRIPE_WIDTH_PX } from '../pixelFile.ts';
import type { PixelGrid } from '../pixelGrid.ts';

interface RasterLayout extends RasterSize, Pick<PixelFile, 'isSparse'> {
  grid: PixelGrid;
}

/** The source pixels of one version of a tree height layer, or of its terrain. */
export interface HeightRaster extends RasterLayout {
  /** Returns the block that holds the pixel, which must lie in the raster. Heights are metres, or NaN for no data. */
  getBlock: (column: number, row: number) => Float32Array;
}

/** Recently read blocks of all rasters of one calculation. */
export type BlockCache = Map<string, Float32Array>;

export const BLOCK_WIDTH_PX = STRIPE_WIDTH_PX;
export const BLOCK_HEIGHT_PX = 64;
/** 32 MB of blocks. */
const MAX_CACHED_BLOCK_COUNT = 512;

export function getPixelFilePath(directory: string): string {
  return join(directory, 'pixels.bin');
}

/** Holds the ground elevations and hillshade tiles of a version whose record has `terrain`, on its tree heights' grid. */
export function getTerrainDirectory(versionDirectory: string): string {
  return join(versionDirectory, 'terrain');
}

export function getLayoutPath(directory: string): string {
  return join(directory, 'layout.json');
}

/** Completes the PixelFile of heights in `directory` to a raster that openHeightRaster can read. */
export function saveHeightRaster(directory: string, layout: RasterLayout): Promise<void> {
  return writeFile(getLayoutPath(directory), JSON.stringify(layout));
}

export function openHeightRaster(directory: string, cache: BlockCache): HeightRaster {
  const layout: RasterLayout = JSON.parse(readFileSync(getLayoutPath(directory), 'utf8'));
  const pixelFile = { ...layout, path: getPixelFilePath(directory), hasHeights: true };
  let latest: { left: number; top: number; block: Float32Array } | undefined;

  function loadBlock(left: number, top: number): Float32Array {
    const key = `${left}/${top}/${directory}`;
    const cachedBlock = cache.get(key);
    if (cachedBlock) return cachedBlock;
    // Opening the file for each block lets a team have more sheets than the process has file descriptors.
    const reader = openPixelFile(pixelFile);
    try {
      const block = new Float32Array(BLOCK_WIDTH_PX * Math.min(BLOCK_HEIGHT_PX, layout.heightPx - top));
      reader.readStripeRows(left, top, block);
      if (cache.size >= MAX_CACHED_BLOCK_COUNT) cache.clear();
      cache.set(key, block);
      return block;
    } finally {
      reader.close();
    }
  }

  return {
    ...layout,
    getBlock(column, row) {
      const left = column - (column % BLOCK_WIDTH_PX);
      const top = row - (row % BLOCK_HEIGHT_PX);
      if (latest?.left !== left || latest.top !== top) latest = { left, top, block: loadBlock(left, top) };
      return latest.block;
    },
  };
}
