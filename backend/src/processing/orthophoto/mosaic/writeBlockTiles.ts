import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { encodeGeoTiffTile } from '../../raster/geoTiff/geoTiffWriter.ts';
import { buildTileTree } from '../../raster/tiles/buildTileTree.ts';
import { isTransparent, writePhotoTile } from '../../raster/tiles/tileFiles.ts';
import type { Block } from './planMosaic.ts';
import { renderBlock } from './renderBlock.ts';

const TILE_ROW_BYTES = 4 * TILE_SIZE_PX;
const tilePixels = new Uint8Array(TILE_SIZE_PX * TILE_ROW_BYTES);

interface GeoTiffTile extends TileAddress {
  bytes: Uint8Array;
}

/** Returns a reused buffer, or null for a transparent tile. */
function extractTile(block: Block, blockPixels: Uint8Array, tile: TileAddress): Uint8Array | null {
  for (let row = 0; row < TILE_SIZE_PX; row++) {
    const offset = (((tile.y - block.y) * TILE_SIZE_PX + row) * block.sizeTiles + tile.x - block.x) * TILE_ROW_BYTES;
    tilePixels.set(blockPixels.subarray(offset, offset + TILE_ROW_BYTES), row * TILE_ROW_BYTES);
  }
  return isTransparent(tilePixels) ? null : tilePixels;
}

/**
 * Renders `block` and writes its map tiles to `directory`, down to the zoom at which it is one tile.
 * Returns the top zoom's tiles encoded for the GeoTIFF.
 */
export async function writeBlockTiles({
  directory,
  block,
}: {
  directory: string;
  block: Block;
}): Promise<GeoTiffTile[]> {
  const { zoom, x, y, sizeTiles } = block;
  const root = { zoom: zoom - Math.log2(sizeTiles), x: x / sizeTiles, y: y / sizeTiles };
  const blockPixels = await renderBlock(block);
  const geoTiffTiles: GeoTiffTile[] = [];
  const writeLeaf = async (tile: TileAddress): Promise<Int32Array | null> => {
    const pixels = extractTile(block, blockPixels, tile);
    if (!pixels) return null;
    geoTiffTiles.push({ ...tile, bytes: encodeGeoTiffTile(pixels) });
    await writePhotoTile(directory, tile, pixels);
    return new Int32Array(pixels.buffer);
  };
  await buildTileTree({ directory, root, leafZoom: zoom }, writeLeaf, writePhotoTile);
  return geoTiffTiles;
}
