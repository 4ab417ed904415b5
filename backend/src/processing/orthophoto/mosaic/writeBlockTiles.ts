import { unlinkSync } from 'node:fs';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { appendGeoTiffTile, type GeoTiffOutput } from '../../raster/geoTiff/geoTiffWriter.ts';
import { buildTileTree } from '../../raster/tiles/buildTileTree.ts';
import { isTransparent } from '../../raster/tiles/tileFiles.ts';
import { allocateArray, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { type Fragment, getWarpedCellBytes } from './fragment.ts';
import type { Block } from './planMosaic.ts';
import { readToKernelMemory } from './readToKernelMemory.ts';
import { writePhotoTile } from './writePhotoTile.ts';

export interface MosaicOutput {
  /** Receives the map tiles. */
  directory: string;
  geoTiff: GeoTiffOutput;
  /** The extent of `geoTiff`, in tile units at the top zoom. */
  tileBounds: Bounds;
}

const tilePixels = new Uint8Array(4 * TILE_SIZE_PX ** 2);

/** Writes the sum of the cells that `fragments` have in the block's tile `tileIndex` to `output`. */
function composeTile(fragments: Fragment[], tileIndex: number, output: Uint8Array): void {
  runWithKernelMemory(() => {
    const tile = allocateArray(Uint8Array, output.length).fill(0);
    for (const fragment of fragments) {
      const startCell = fragment.tileStartCells[tileIndex];
      const cellCount = fragment.tileStartCells[tileIndex + 1] - startCell;
      if (cellCount === 0) continue;
      const cellBytes = getWarpedCellBytes(fragment);
      const cells = readToKernelMemory(fragment.pixelPath, startCell * cellBytes, cellCount * cellBytes);
      getKernels().accumulateCells(cells, cellCount, fragment.cellSizePx, tile.byteOffset);
    }
    output.set(tile);
  });
}

interface BlockInput {
  output: MosaicOutput;
  block: Block;
  fragments: Fragment[];
}

/** Writes the tiles of `block`, down to the zoom at which it is one tile, and deletes its warped `fragments`. */
export async function writeBlockTiles({ output, block, fragments }: BlockInput): Promise<void> {
  const {
    directory,
    geoTiff,
    tileBounds: [left, top, right, bottom],
  } = output;
  const { zoom, x, y, sizeTiles } = block;
  const root = { zoom: zoom - Math.log2(sizeTiles), x: x / sizeTiles, y: y / sizeTiles };
  const writeLeaf = async (tile: TileAddress): Promise<Int32Array | null> => {
    if (tile.x < left || tile.x >= right || tile.y < top || tile.y >= bottom) return null;
    composeTile(fragments, (tile.y - y) * sizeTiles + tile.x - x, tilePixels);
    if (isTransparent(tilePixels)) return null;
    appendGeoTiffTile(geoTiff, tile.x - left, tile.y - top, tilePixels);
    await writePhotoTile(directory, tile, tilePixels);
    return new Int32Array(tilePixels.buffer);
  };
  await buildTileTree({ directory, root, leafZoom: zoom }, writeLeaf, writePhotoTile);
  for (const { pixelPath } of fragments) unlinkSync(pixelPath);
}
