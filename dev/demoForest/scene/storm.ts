import type { Extent } from './coordinates.ts';
import { convertFromLayout } from './layout.ts';
import { sampleNoise } from './random.ts';
import { STANDS } from './stands.ts';

export const STORM_EXTENT: Extent = { west: -640, south: -896, east: 640, north: -96 };

/** A patch in each tall stand along the storm's track through the southern property. */
const PATCH_CENTERS = STANDS.filter(
  ({ site: [u, v], meanHeightM }) => meanHeightM > 19 && u > -350 && u < 240 && v > -640 && v < -200,
).map(({ site }) => convertFromLayout(...site));

export function isWindthrown(x: number, y: number): boolean {
  return PATCH_CENTERS.some(([centerX, centerY]) => {
    const distanceM = Math.hypot(0.7 * (x - centerX), y - centerY);
    return distanceM < 36 && distanceM < 26 + 10 * sampleNoise(x / 40, y / 40);
  });
}
