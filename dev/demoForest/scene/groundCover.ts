import type { Extent } from './coordinates.ts';
import { createGrid, type Grid, sampleGrid, visitDisc } from './grid.ts';
import { getTerrain, ROAD_HALF_WIDTH_M, sampleRoadDistanceM } from './terrain.ts';
import { sampleTexture } from './texture.ts';
import type { Tree } from './trees.ts';

/** The lit ground in 1 m cells. Each cell has 4 channels: red, green, blue and texture contrast. */
export interface GroundCover {
  extent: Extent;
  width: number;
  channels: Float32Array;
}

// Shadow displacement per metre of height; the sun is in the south-south-west.
export const SHADOW_X = 0.3;
export const SHADOW_Y = 0.62;

function clampFraction(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

function castShadows(extent: Extent, trees: Tree[]): Grid {
  const shadows = createGrid(extent, 1);
  const darkenCell = (index: number, radialFraction: number): void => {
    shadows.values[index] = Math.min(1, shadows.values[index] + 0.9 * (1 - radialFraction));
  };
  for (const tree of trees) {
    for (const heightFraction of [0.5, 0.7, 0.88]) {
      const x = tree.x + SHADOW_X * tree.heightM * heightFraction;
      const y = tree.y + SHADOW_Y * tree.heightM * heightFraction;
      visitDisc(shadows, { x, y, radiusM: tree.radiusM * (1.5 - heightFraction) }, darkenCell);
    }
  }
  return shadows;
}

export function createGroundCover(extent: Extent, trees: Tree[]): GroundCover {
  const terrain = getTerrain();
  const { width, values: shadows } = castShadows(extent, trees);
  const channels = new Float32Array(shadows.length * 4);
  for (let index = 0; index < shadows.length; index++) {
    const x = extent.west + (index % width) + 0.5;
    const y = extent.north - Math.floor(index / width) - 0.5;
    const dryness = clampFraction(0.85 * sampleGrid(terrain.openness, x, y) + 0.6 * sampleTexture(y / 9, x / 9));
    const road = clampFraction(ROAD_HALF_WIDTH_M + 0.5 - sampleRoadDistanceM(terrain, x, y));
    const waterFraction = sampleGrid(terrain.waterFraction, x, y);
    const water = clampFraction((waterFraction - 0.5) * 70);
    const shallows = 110 * water * (0.7 - waterFraction);
    const vegetation = (1 - road) * (1 - water);
    const light = 1 - (0.6 - 0.25 * road) * shadows[index];
    channels[4 * index] = 4 + light * (vegetation * (76 + 58 * dryness) + road * 180 + water * 24 + shallows);
    channels[4 * index + 1] = 8 + light * (vegetation * (96 + 28 * dryness) + road * 167 + water * 48 + shallows);
    channels[4 * index + 2] = 10 + light * (vegetation * (50 + 32 * dryness) + road * 143 + water * 66);
    channels[4 * index + 3] = 0.55 * vegetation + 0.16 * road;
  }
  return { extent, width, channels };
}

export function shadeGround(
  { extent, width, channels }: GroundCover,
  x: number,
  y: number,
  gain: number,
  pixels: Uint8ClampedArray,
  offset: number,
): void {
  const column = x - extent.west - 0.5;
  const row = extent.north - y - 0.5;
  const columnFraction = column - (column | 0);
  const rowFraction = row - (row | 0);
  const upperOffset = (4 * ((row | 0) * width + (column | 0))) | 0;
  const lowerOffset = (upperOffset + 4 * width) | 0;
  let brightness = gain;
  // Channel 3 comes first, because it sets the brightness of the other three.
  for (let channel = 3; channel >= 0; channel--) {
    const upper =
      channels[upperOffset + channel] * (1 - columnFraction) + channels[upperOffset + channel + 4] * columnFraction;
    const lower =
      channels[lowerOffset + channel] * (1 - columnFraction) + channels[lowerOffset + channel + 4] * columnFraction;
    const value = upper + (lower - upper) * rowFraction;
    if (channel === 3) brightness *= 1 + value * sampleTexture(x, y);
    else pixels[offset + channel] = (value * brightness) | 0;
  }
}
