import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { getTilePath } from '../../raster/tiles/tileFiles.ts';
import { buildKernels } from '../kernels/buildKernels.ts';
import { createRandom } from '../math/createRandom.ts';
import { createTexture } from '../test/testPhotos.ts';
import { writePhotoTile } from './writePhotoTile.ts';

const raw = { width: 256, height: 256, channels: 4 } as const;
const texture = await createTexture(1, 256, 256).raw().toBuffer();
const getRandom = createRandom();

beforeAll(buildKernels);

function createTile(getValue: (x: number, y: number, channel: number) => number) {
  return Uint8Array.from({ length: 4 * 256 ** 2 }, (_, index) =>
    index % 4 === 3 ? 255 : getValue((index >> 2) % 256, index >> 10, index % 4),
  );
}

async function encodeTile(rgba: Uint8Array) {
  const [directory, tile] = [createTestDirectory(), { zoom: 0, x: 0, y: 0 }];
  await writePhotoTile(directory, tile, rgba);
  return readFileSync(getTilePath(directory, tile));
}

function encodeReference(rgba: Uint8Array) {
  return sharp(rgba, { raw }).removeAlpha().jpeg({ quality: 85, optimiseCoding: false }).toBuffer();
}

async function measureRmsError(encodedTile: Buffer, rgba: Uint8Array) {
  const decoded = await sharp(encodedTile, { failOn: 'warning' }).ensureAlpha().raw().toBuffer();
  return Math.sqrt(decoded.reduce((sum, value, index) => sum + (value - rgba[index]) ** 2, 0) / rgba.length);
}

test.each<[string, Parameters<typeof createTile>[0]]>([
  ['a texture', (x, y, channel) => texture[3 * (256 * y + x) + channel]],
  ['saturated noise', () => 255 * Math.round(getRandom())],
  ['blocks of saturated colours', (x, y, channel) => 255 * ((((x >> 3) + 3 * (y >> 3)) >> channel) & 1)],
  ['only the highest frequency', (x, y) => 120 + 8 * ((x + y) % 2)],
  ['white', () => 255],
])('encodes %s as accurately and compactly as sharp', async (_, getValue) => {
  const rgba = createTile(getValue);
  const encodedTile = await encodeTile(rgba);
  const reference = await encodeReference(rgba);

  expect((await sharp(encodedTile).metadata()).format).toBe('jpeg');
  expect(await measureRmsError(encodedTile, rgba)).toBeLessThan((await measureRmsError(reference, rgba)) + 0.1);
  expect(encodedTile.length).toBeLessThan(1.02 * reference.length);
});

test('encodes each frequency at full amplitude without overflow', async () => {
  const isPositive = (position: number, frequency: number) =>
    Math.cos(((2 * position + 1) * frequency * Math.PI) / 16) > 0;
  await fc.assert(
    fc.asyncProperty(fc.nat(7), fc.nat(7), fc.nat(7), async (frequencyX, frequencyY, colorBits) => {
      const rgba = createTile((x, y, channel) => {
        const bits = isPositive(x, frequencyX) === isPositive(y, frequencyY) ? colorBits : ~colorBits;
        return 255 * ((bits >> channel) & 1);
      });
      const referenceError = await measureRmsError(await encodeReference(rgba), rgba);
      // The reciprocals of the quantisation steps are rounded, by up to 1%.
      expect(await measureRmsError(await encodeTile(rgba), rgba)).toBeLessThan(referenceError + 3);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('keeps the alpha of a tile with one translucent pixel', async () => {
  const rgba = createTile(() => 100).fill(254, -1);
  expect(
    (
      await sharp(await encodeTile(rgba))
        .raw()
        .toBuffer()
    ).at(-1),
  ).toBe(254);
});
