import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

import { buildTileTree, type TileTree } from './buildTileTree.ts';
import { getTilePath } from './tileFiles.ts';

/** Writes the tiles of `tree` above its leaves, which are read from their files. */
export async function downsampleTileTree(tree: TileTree): Promise<void> {
  await buildTileTree(tree, async (tile) => {
    const path = getTilePath(tree.directory, tile);
    if (!existsSync(path)) return null;
    const rgba = await sharp(readFileSync(path)).toColourspace('srgb').ensureAlpha().raw().toBuffer();
    return new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  });
}
