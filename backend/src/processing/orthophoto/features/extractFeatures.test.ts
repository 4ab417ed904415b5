import { beforeAll, expect, test } from 'vitest';

import { buildKernels } from '../kernels/buildKernels.ts';
import { matchPair } from '../matching/matchPair.ts';
import { createTexture } from '../test/testPhotos.ts';
import { extractFeatures } from './extractFeatures.ts';
import { convertToGray } from './grayImage.ts';

beforeAll(buildKernels);

test.each([3, 6])('locates a blob with a sigma of %i px within 0.15 px', (sigma) => {
  const pixels = Uint8Array.from({ length: 201 * 150 }, (_, index) => {
    const distance = Math.hypot((index % 201) + 0.5 - 120.8, Math.floor(index / 201) + 0.5 - 60.3);
    return Math.round(30 + 200 * Math.exp(-((distance / sigma) ** 2) / 2));
  });
  const { points, angles } = extractFeatures({ widthPx: 201, heightPx: 150, pixels });
  const errorsPx = angles.map((_, index) => Math.hypot(points[2 * index] - 20.3, points[2 * index + 1] + 14.7));
  expect(Math.min(...errorsPx)).toBeLessThan(0.15);
});

const createGrayTexture = async () =>
  convertToGray({ widthPx: 480, heightPx: 320, pixels: await createTexture(1).raw().toBuffer() });

test('converts every pixel of an image whose size is no multiple of a vector', () => {
  const pixels = Uint8Array.from({ length: 11 * 3 }, (_, offset) => (offset % 4 === 0 ? 255 : 0));
  const grays = convertToGray({ widthPx: 11, heightPx: 1, pixels }).pixels;
  expect([...grays]).toEqual([77, 149, 29, 0, 77, 149, 29, 0, 77, 149, 29]);
});

test('exchanges bright and dark blobs in a negative', async () => {
  const image = await createGrayTexture();
  const { brightCount } = extractFeatures(image);
  const negative = extractFeatures({ ...image, pixels: image.pixels.map((gray) => 255 - gray) });
  expect((negative.angles.length - negative.brightCount) / brightCount).toBeCloseTo(1, 1);
});

test('returns normalised descriptors, with each polarity in ascending order of angle', async () => {
  const { angles, brightCount, descriptors } = extractFeatures(await createGrayTexture());
  expect(angles.length).toBeGreaterThan(500);
  for (const range of [angles.slice(0, brightCount), angles.slice(brightCount)])
    expect(range).toEqual(range.toSorted());
  expect(Math.hypot(...descriptors.subarray(0, 128))).toBeCloseTo(512, -1);
});

test.each([
  [1, 1],
  [1600, 3],
  [200, 100],
])('finds nothing in a flat %i × %i image', (widthPx, heightPx) => {
  const pixels = new Uint8Array(widthPx * heightPx).fill(90);
  expect(extractFeatures({ widthPx, heightPx, pixels }).points).toHaveLength(0);
});

test('finds the same features at full and at half contrast', async () => {
  const image = await createGrayTexture();
  const [full, half] = [255, 127].map((white) =>
    extractFeatures({ ...image, pixels: image.pixels.map((gray) => (gray > 127 ? white : 0)) }),
  );
  expect(matchPair(full, half)?.featureIndices.length).toBeGreaterThan(0.9 * full.points.length);
});
