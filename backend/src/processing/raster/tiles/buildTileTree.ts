import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { createPixelBuffer } from '../pixelBuffers.ts';
import { blendTranslucentPixels, CHANNEL_PAIR_MASK } from '../packedPixels.ts';
import { writeTile } from './tileFiles.ts';

export interface TileTree {
  directory: string;
  root: TileAddress;
  leafZoom: number;
}

const bufferByDepth: ReturnType<typeof createPixelBuffer>[] = [];

/** Averages 2 × 2 pixels of `child` into one quadrant of `parent`. */
function downsampleTile(child: Int32Array, parent: Int32Array, quadrantX: number, quadrantY: number): void {
  const size = TILE_SIZE_PX;
  const mask = CHANNEL_PAIR_MASK;
  const halfSize = size / 2;
  for (let row = 0; row < halfSize; row++) {
    let childIndex = 2 * row * size;
    let parentIndex = (quadrantY * halfSize + row) * size + quadrantX * halfSize;
    for (let column = 0; column < halfSize; column++, childIndex += 2, parentIndex++) {
      const topLeft = child[childIndex];
      const topRight = child[childIndex + 1];
      const bottomLeft = child[childIndex + size];
      const bottomRight = child[childIndex + size + 1];
      if ((topLeft & topRight & bottomLeft & bottomRight) >>> 24 === 255) {
        const redBlue = (topLeft & mask) + (topRight & mask) + (bottomLeft & mask) + (bottomRight & mask) + 0x20002;
        const green = (topLeft & 0xff00) + (topRight & 0xff00) + (bottomLeft & 0xff00) + (bottomRight & 0xff00) + 0x200;
        parent[parentIndex] = ((redBlue >> 2) & mask) | ((green >> 2) & 0xff00) | (255 << 24);
      } else if ((topLeft | topRight | bottomLeft | bottomRight) >>> 24 !== 0) {
        // A mean alpha would leave a translucent seam between adjoining sheets.
        const alpha = Math.max(topLeft >>> 24, topRight >>> 24, bottomLeft >>> 24, bottomRight >>> 24);
        parent[parentIndex] = blendTranslucentPixels(topLeft, topRight, bottomLeft, bottomRight, 0.5, 0.5, alpha);
      }
    }
  }
}

/**
 * Writes `root` and its descendants above `leafZoom`, depth first, from the pixels that `loadLeaf` returns (null for an
 * empty tile). Returns the pixels of `root` in a reused buffer, so a thread builds one tree at a time.
 */
export async function buildTileTree(
  { directory, root, leafZoom }: TileTree,
  loadLeaf: (tile: TileAddress) => Promise<Int32Array | null>,
  writeParent = writeTile,
): Promise<Int32Array | null> {
  if (root.zoom === leafZoom) return loadLeaf(root);
  const getBuffer = (bufferByDepth[leafZoom - root.zoom] ??= createPixelBuffer());
  let pixels: Int32Array | null = null;
  for (let quadrant = 0; quadrant < 4; quadrant++) {
    const [quadrantX, quadrantY] = [quadrant & 1, quadrant >> 1];
    const child = { zoom: root.zoom + 1, x: 2 * root.x + quadrantX, y: 2 * root.y + quadrantY };
    const childPixels = await buildTileTree({ directory, root: child, leafZoom }, loadLeaf, writeParent);
    if (!childPixels) continue;
    pixels ??= getBuffer(TILE_SIZE_PX * TILE_SIZE_PX);
    downsampleTile(childPixels, pixels, quadrantX, quadrantY);
  }
  if (pixels) await writeParent(directory, root, new Uint8Array(pixels.buffer));
  return pixels;
}
