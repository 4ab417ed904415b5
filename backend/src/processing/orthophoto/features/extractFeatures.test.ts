import { beforeAll, expect, test } from 'vitest';

import { buildKernels } from '../kernels/buildKernels.ts';
import { createTexture } from '../test/testPhotos.ts';
import { extractFeatures } from './extractFeatures.ts';

beforeAll(buildKernels);

test.each([3, 6])('locates a blob with a sigma of %i px within 0.15 px', (sigma) => {
  const pixels = Uint8Array.from({ length: 201 * 150 * 3 }, (_, offset) => {
    const index = Math.floor(offset / 3);
    const distance = Math.hypot((index % 201) + 0.5 - 120.8, Math.floor(index / 201) + 0.5 - 60.3);
    return Math.round(30 + 200 * Math.exp(-((distance / sigma) ** 2) / 2));
  });
  const { points, angles } = extractFeatures({ widthPx: 201, heightPx: 150, pixels });
  const errorsPx = angles.map((_, index) => Math.hypot(points[2 * index] - 20.3, points[2 * index + 1] + 14.7));
  expect(Math.min(...errorsPx)).toBeLessThan(0.15);
});

test('returns normalised descriptors in ascending order of angle', async () => {
  const { angles, descriptors } = extractFeatures({
    widthPx: 480,
    heightPx: 320,
    pixels: await createTexture(1).raw().toBuffer(),
  });
  expect(angles.length).toBeGreaterThan(500);
  expect(angles).toEqual(angles.toSorted());
  expect(Math.hypot(...descriptors.subarray(0, 128))).toBeCloseTo(512, -1);
});

test.each([
  [1, 1],
  [1600, 3],
  [200, 100],
])('finds nothing in a flat %i × %i image', (widthPx, heightPx) => {
  const pixels = new Uint8Array(widthPx * heightPx * 3).fill(90);
  expect(extractFeatures({ widthPx, heightPx, pixels }).points).toHaveLength(0);
});
