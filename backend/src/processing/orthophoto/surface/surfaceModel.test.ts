import { expect, test } from 'vitest';

import { sampleGrid } from '../math/grid.ts';
import { removeImplausibleHeights } from './heightFilter.ts';
import { limitSlopes } from './limitSlopes.ts';
import { buildSurfaceModel } from './surfaceModel.ts';

/** Two-view points every 2 m over 100 × 100 m. `getZ` returns NaN where there is none. */
function createTiePoints(getZ: (x: number, y: number) => number) {
  const points = Array.from({ length: 51 * 51 }, (_, index) => [2 * (index % 51), 2 * Math.floor(index / 51)])
    .map(([x, y]) => [x, y, getZ(x, y)])
    .filter((point) => !Number.isNaN(point[2]));
  const tracks = {
    offsets: Int32Array.from({ length: points.length + 1 }, (_, index) => 2 * index),
    cameraIndices: Uint16Array.from({ length: 2 * points.length }, (_, index) => index % 2),
    imagePoints: new Float32Array(4 * points.length),
  };
  return { tracks, positions: new Float64Array(points.flat()) };
}

function buildSurface(getZ: (x: number, y: number) => number) {
  return buildSurfaceModel(removeImplausibleHeights(createTiePoints(getZ), 2), [-20, -20, 120, 120], 1).surface;
}

test('follows a slope through a spike and a pit', () => {
  const surface = buildSurface((x, y) => x / 10 + (y === 50 && Math.abs(x - 50) === 20 ? x - 50 : 0));
  expect([30, 51, 70].map((x) => sampleGrid(surface, x, 50))).toEqual([3, 5.1, 7].map((z) => expect.closeTo(z, 1)));
});

test('keeps a 25 m crown and removes a cluster 100 m below the ground', () => {
  const surface = buildSurface((x, y) =>
    Math.hypot(x - 30, y - 30) < 7 ? -25 : Math.hypot(x - 70, y - 70) < 7 ? 100 : 0,
  );
  expect(sampleGrid(surface, 30, 30)).toBeCloseTo(-25, 0);
  expect(sampleGrid(surface, 70, 70)).toBeCloseTo(0);
});

test('fills a lake and the margin from their surroundings', () => {
  const surface = buildSurface((x, y) => (Math.hypot(x - 50, y - 50) < 35 ? NaN : 7));
  expect(surface.values.every((z) => Math.abs(z - 7) < 0.01)).toBe(true);
});

test('softens a forest edge only when it is seen obliquely, and never moves the ground', () => {
  const [vertical, oblique] = [50, 110].map((cameraX) => {
    const surface = buildSurface((x) => (x > 50 ? -25 : 0));
    limitSlopes(surface, [[cameraX, 50]], 100);
    return [44, 58].map((x) => sampleGrid(surface, x, 50));
  });
  expect(vertical).toEqual([expect.closeTo(0), expect.closeTo(-25)]);
  expect(oblique[0]).toBeCloseTo(0);
  expect(oblique[1]).toBeGreaterThan(-12);
});
