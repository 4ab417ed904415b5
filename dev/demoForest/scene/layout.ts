import type { ScenePoint } from './coordinates.ts';
import { sampleNoise } from './random.ts';

// In layout space the roads are straight and the stands are Voronoi cells. A smooth warp makes both irregular.

/** The main road is the layout's u axis, and the forest road its positive v axis. */
export function calculateRoadDistanceM(u: number, v: number): number {
  return v > 0 ? Math.min(v, Math.abs(u) + 1) : -v;
}

export function convertToLayout(x: number, y: number): [number, number] {
  const u = x + 0.2 * y + 55 * sampleNoise(x / 900 + 11, y / 900) + 9 * sampleNoise(x / 260 + 23, y / 260);
  const v = y - 0.25 * x + 55 * sampleNoise(x / 900, y / 900 + 37) + 9 * sampleNoise(x / 260, y / 260 + 41);
  // The short-wave term fades out beside the roads, which keeps their curves drivable.
  const roughnessM = Math.min(5, calculateRoadDistanceM(u, v) / 12);
  return [u + roughnessM * sampleNoise(x / 75 + 53, y / 75), v + roughnessM * sampleNoise(x / 75, y / 75 + 67)];
}

/** Inverts convertToLayout by damped fixed-point iteration. */
export function convertFromLayout(u: number, v: number): ScenePoint {
  let [x, y] = [u, v];
  for (let iteration = 0; iteration < 24; iteration++) {
    const [currentU, currentV] = convertToLayout(x, y);
    x += 0.7 * (u - currentU);
    y += 0.7 * (v - currentV);
  }
  return [x, y];
}
