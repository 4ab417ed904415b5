import sharp from 'sharp';

import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { parseIndices } from './tileFiles.ts';

/** The tile that contains `tile` at the highest stored zoom; null unless `tile` is past that zoom. */
export function findStoredAncestor(tile: TileAddress, directoryEntries: readonly string[]): TileAddress | null {
  const zoom = Math.max(0, ...parseIndices(directoryEntries));
  const scale = 2 ** (tile.zoom - zoom);
  return scale > 1 ? { zoom, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale) } : null;
}

/** Enlarges the part of `ancestorBytes` that `tile` covers. */
export async function overzoomTile(tile: TileAddress, ancestor: TileAddress, ancestorBytes: Buffer): Promise<Buffer> {
  const image = sharp(ancestorBytes);
  const scale = 2 ** (tile.zoom - ancestor.zoom);
  const spanPx = (await image.metadata()).width / scale;
  const [left, top] = [tile.x, tile.y].map((index) => Math.floor((index % scale) * spanPx));
  const sizePx = Math.max(1, Math.floor(spanPx));
  return image.extract({ left, top, width: sizePx, height: sizePx }).resize(TILE_SIZE_PX).webp().toBuffer();
}
