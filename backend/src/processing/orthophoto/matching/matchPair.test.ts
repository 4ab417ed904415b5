import sharp, { type Sharp } from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { extractFeatures } from '../features/extractFeatures.ts';
import { convertToGray } from '../features/grayImage.ts';
import { buildKernels } from '../kernels/buildKernels.ts';
import { createFlatImage, createTexture } from '../test/testPhotos.ts';
import { matchPair } from './matchPair.ts';

beforeAll(buildKernels);

async function extractImageFeatures(image: Sharp) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return extractFeatures(convertToGray({ widthPx: info.width, heightPx: info.height, pixels: data }));
}

test.each([0, 37, 180, 290])('recovers a shift, a rotation of %i° and an exposure change', async (angleDeg) => {
  const ground = await createTexture(1, 640, 320).png().toBuffer();
  const cropGround = (left: number) => sharp(ground).extract({ left, top: 0, width: 480, height: 320 });
  const first = await extractImageFeatures(cropGround(0));
  const second = await extractImageFeatures(cropGround(150).rotate(angleDeg).linear(0.6, 20));

  const { featureIndices, similarity } = matchPair(first, second);
  const [cosine, sine] = [Math.cos((angleDeg * Math.PI) / 180), Math.sin((angleDeg * Math.PI) / 180)];
  expect(featureIndices.length).toBeGreaterThan(600);
  expect(similarity).toMatchObject({ a: expect.closeTo(cosine, 3), b: expect.closeTo(sine, 3) });
  // sharp rounds the rotated canvas to whole pixels, which moves its centre by up to 1 px.
  expect(Math.hypot(similarity.offsetX + 150 * cosine, similarity.offsetY + 150 * sine)).toBeLessThan(1.2);
});

test('returns null for unrelated and for featureless photos', async () => {
  const [first, second, flat] = await Promise.all(
    [createTexture(1), createTexture(2), createFlatImage()].map(extractImageFeatures),
  );
  expect([matchPair(first, second), matchPair(first, flat), matchPair(flat, first)]).toEqual([null, null, null]);
});
