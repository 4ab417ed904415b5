import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { fromFile } from 'geotiff';
import { beforeAll, expect, test } from 'vitest';

import { writeGeoTiff } from '../../../../../dev/support/writeGeoTiff.ts';
import { createSuiteDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { buildKernels } from '../../orthophoto/kernels/buildKernels.ts';
import { createRandom } from '../../orthophoto/math/createRandom.ts';
import { appendGeoTiffTile, streamGeoTiff } from './geoTiffWriter.ts';

const directory = createSuiteDirectory();

const grid = { widthPx: 300, heightPx: 270, epsgCode: 3067, originX: 360_000, originY: 6_690_000, pixelSize: 0.5 };

const getRandom = createRandom();

beforeAll(buildKernels);

/** Returns the compressed size in bits for each byte. */
async function assertLossless(getDifference: (index: number) => number) {
  const differences = new Uint8Array(4 * 256 ** 2).map((_, index) => getDifference(index));
  const pixels = differences.slice();
  for (let index = 0; index < pixels.length; index++) if (index % 1024 >= 4) pixels[index] += pixels[index - 4];

  let encodedTile = Buffer.alloc(0);
  await streamGeoTiff(join(directory, 'tile.tif'), { ...grid, pixelFormat: 'rgba' }, (output) => {
    appendGeoTiffTile(output, 0, 0, pixels);
    encodedTile = readFileSync(output.filePath).subarray(output.tileOffsets[0]);
  });
  expect(inflateSync(encodedTile).equals(differences)).toBe(true);
  return (8 * encodedTile.length) / pixels.length;
}

test.each([
  ['one value', () => 0, 1.05],
  ['the largest checksum terms', () => 255, 1.05],
  ['noise', () => 256 * getRandom(), 8.05],
  ['small differences', () => Math.round(3 * Math.log(getRandom() / getRandom())), 4.15],
  ['values that the sampled pixels lack', (index: number) => ((index >> 2) % 17 ? 256 * getRandom() : 0), 14],
])('deflates an RGBA tile with %s losslessly', async (_, getDifference, maxBitsPerByte) => {
  expect(await assertLossless(getDifference)).toBeLessThan(maxBitsPerByte);
});

test('deflates geometric distributions, whose rare symbols reach the code length limit', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(255), fc.integer({ min: 1, max: 99 }), async (mode, ratioPct) => {
      const getSample = createRandom(ratioPct);
      await assertLossless(() => mode + Math.log(getSample()) / Math.log(ratioPct / 100));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('round-trips RGBA pixels and georeferencing across partial tiles', async () => {
  const filePath = join(directory, 'rgba.tif');
  const pixels = Uint8Array.from({ length: 300 * 270 * 4 }, (_, index) => (index * index) % 251);
  await writeGeoTiff(filePath, { ...grid, pixelFormat: 'rgba' }, pixels);

  const tiff = await fromFile(filePath);
  const image = await tiff.getImage();
  expect(tiff.bigTiff).toBe(false);
  expect(image.getGeoKeys()).toMatchObject({ ProjectedCSTypeGeoKey: 3067 });
  expect(image.getBoundingBox()).toEqual([360_000, 6_689_865, 360_150, 6_690_000]);
  expect(Buffer.from(await image.readRasters({ interleave: true })).equals(pixels)).toBe(true);
  await tiff.close();
});

test('round-trips a float band with its nodata value', async () => {
  const filePath = join(directory, 'float.tif');
  const pixels = Float32Array.from({ length: 300 * 270 }, (_, index) => index / 4);
  await writeGeoTiff(filePath, { ...grid, pixelFormat: 'float32', noDataValue: -9999 }, pixels);

  const tiff = await fromFile(filePath);
  const image = await tiff.getImage();
  expect(image.getGDALNoData()).toBe(-9999);
  expect((await image.readRasters({ interleave: true })).every((value, index) => value === pixels[index])).toBe(true);
  await tiff.close();
});

test('uses BigTIFF above 4 GB of pixels and leaves omitted tiles transparent', async () => {
  const filePath = join(directory, 'big.tif');
  await streamGeoTiff(filePath, { ...grid, widthPx: 40_000, heightPx: 40_000, pixelFormat: 'rgba' }, (output) =>
    appendGeoTiffTile(output, 100, 150, new Uint8Array(256 * 256 * 4).fill(200)),
  );

  const tiff = await fromFile(filePath);
  const window = [25_599, 38_400, 25_601, 38_401];
  expect(tiff.bigTiff).toBe(true);
  const pixels = await (await tiff.getImage()).readRasters({ window, interleave: true });
  expect([...pixels]).toEqual([0, 0, 0, 0, 200, 200, 200, 200]);
  await tiff.close();
});
