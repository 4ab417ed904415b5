import { expandExtent, type Extent } from './coordinates.ts';
import { createGroundCover, type GroundCover, SHADOW_X, SHADOW_Y } from './groundCover.ts';
import type { TreeSpecies } from './stands.ts';
import { getTerrain, type Terrain } from './terrain.ts';
import { sampleTexture } from './texture.ts';
import { listTrees, type Tree } from './trees.ts';

/** What a renderer needs for one extent. A surface point has the same colour from every viewpoint. */
export interface SceneWindow {
  terrain: Terrain;
  trees: Tree[];
  groundCover: GroundCover;
}

const MAX_SHADOW_LENGTH_M = 22;

const CROWN_COLORS: Record<TreeSpecies, [number, number, number]> = {
  pine: [84, 105, 62],
  spruce: [58, 86, 52],
  birch: [98, 124, 60],
};

export function createSceneWindow(extent: Extent, isFallen?: (x: number, y: number) => boolean): SceneWindow {
  const trees = listTrees(expandExtent(extent, MAX_SHADOW_LENGTH_M)).filter(({ x, y }) => !isFallen?.(x, y));
  return { terrain: getTerrain(), trees, groundCover: createGroundCover(expandExtent(extent, 2), trees) };
}

/** Cuts gaps into the crown's rim. `depthFraction` is 0 at the apex and 1 at the rim. */
export function hasFoliage(depthFraction: number, x: number, y: number): boolean {
  return depthFraction < 0.55 || depthFraction < 0.85 + 0.6 * sampleTexture(x, y);
}

export function shadeCrown(
  tree: Tree,
  x: number,
  y: number,
  gain: number,
  pixels: Uint8ClampedArray,
  offset: number,
): void {
  const offsetX = (x - tree.x) / tree.radiusM;
  const offsetY = (y - tree.y) / tree.radiusM;
  const depthFraction = offsetX * offsetX + offsetY * offsetY;
  const sunlight = 1.14 - 0.75 * (offsetX * SHADOW_X + offsetY * SHADOW_Y) - 0.5 * depthFraction;
  // Unrolling the steep flanks keeps the texture from streaking in oblique views.
  const unrolledLengthM = 0.4 * tree.crownDepthM * depthFraction;
  const detail = 1 + 0.8 * sampleTexture(x + offsetX * unrolledLengthM + 97 * tree.tint, y + offsetY * unrolledLengthM);
  const brightness = gain * Math.max(0.3, sunlight) * detail * (0.86 + 0.28 * tree.tint);
  const color = CROWN_COLORS[tree.species];
  pixels[offset] = 4 + (color[0] + 14 * tree.tint - 7) * brightness;
  pixels[offset + 1] = 8 + color[1] * brightness;
  pixels[offset + 2] = 10 + color[2] * brightness;
}
