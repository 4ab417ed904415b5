import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { getReferencePath, hasReferenceData } from '../../../../../dev/test/referenceData.ts';
import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { createRandom } from '../math/createRandom.ts';
import { createGpsTags, createTexture } from '../test/testPhotos.ts';
import { decodePhoto, limitSize } from './decodePhoto.ts';
import { inspectPhoto } from './inspectPhoto.ts';
import { isCompleteBaselineJpeg } from './jpegScan.ts';

const gpsTags = createGpsTags(-70.5, -33.25);
const createImage = () => createTexture(1).withExif(gpsTags);

async function writePhoto(bytes: Promise<Uint8Array> | Uint8Array) {
  const filePath = join(createTestDirectory(), 'upload');
  await writeFile(filePath, await bytes);
  return filePath;
}

test('reads a photo that has only a position, and reports its upright size', async () => {
  const filePath = await writePhoto(createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());
  expect(await inspectPhoto(filePath)).toMatchObject({
    longitude: -70.5,
    latitude: -33.25,
    widthPx: 320,
    heightPx: 480,
    altitudeM: null,
    focalRatio: null,
    takenAt: null,
  });
});

test('reads an altitude below sea level, and ignores an unset clock and focal length', async () => {
  const image = createTexture(1).withExif({
    IFD2: { DateTimeOriginal: '0000:00:00 00:00:00', FocalLengthIn35mmFilm: '0' },
    IFD3: { ...gpsTags.IFD3, GPSAltitude: '25/2', GPSAltitudeRef: '1' },
  });
  // libvips writes GPSAltitudeRef (tag 5, one byte) as 0 whatever its value.
  const bytes = await image.jpeg().toBuffer();
  bytes[bytes.indexOf('0500010001000000', 'hex') + 8] = 1;
  expect(await inspectPhoto(await writePhoto(bytes))).toMatchObject({
    altitudeM: -12.5,
    focalRatio: null,
    takenAt: null,
  });
});

test.each(['b-w', 'cmyk'])('decodes a %s photo to RGB', async (colorSpace) => {
  const filePath = await writePhoto(createImage().toColourspace(colorSpace).jpeg().toBuffer());
  expect((await decodePhoto(filePath, await inspectPhoto(filePath))).pixels).toHaveLength(480 * 320 * 3);
});

test.each([
  [false, 0.005],
  [false, 0.5],
  [false, 0.99],
  [true, 0.9],
])('rejects a truncated file (progressive: %s, share: %d)', async (progressive, share) => {
  const bytes = await createImage().jpeg({ progressive }).toBuffer();
  await expect(inspectPhoto(await writePhoto(bytes.subarray(0, share * bytes.length)))).rejects.toThrow('truncated');
});

test('accepts a complete scan that is followed by a truncated preview, and rejects the reverse', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  const half = bytes.subarray(0, bytes.length / 2);
  expect(await isCompleteBaselineJpeg(await writePhoto(Buffer.concat([bytes, half])))).toBe(true);
  expect(await isCompleteBaselineJpeg(await writePhoto(Buffer.concat([half, bytes])))).toBe(false);
  await expect(inspectPhoto(await writePhoto(Buffer.concat([half], bytes.length)))).rejects.toThrow('truncated');
});

test.each([0, 1])('finds the end of a scan whose markers span read chunks (shift: %i)', async (shiftBytes) => {
  const bytes = await createImage().jpeg().toBuffer();
  const parts = [bytes.subarray(0, -2), Buffer.alloc(shiftBytes), Buffer.alloc(1e6, 'ff00', 'hex'), bytes.subarray(-2)];
  expect(await isCompleteBaselineJpeg(await writePhoto(Buffer.concat(parts)))).toBe(true);
  const padded = Buffer.concat([parts[0]], 2 ** 20 - shiftBytes);
  expect(await isCompleteBaselineJpeg(await writePhoto(Buffer.concat([padded, parts[3]])))).toBe(true);
});

test('accepts a damaged photo only if the pipeline can decode it', async () => {
  const original = await createImage().jpeg().toBuffer();
  const tablesOffset = original.lastIndexOf('ffdb', undefined, 'hex');
  const getRandom = createRandom();
  let acceptedCount = 0;
  for (let index = 0; index < 200; index++) {
    const bytes = Buffer.from(original);
    const rangeBytes = index % 2 ? 400 : bytes.length - tablesOffset - 2;
    bytes.set([index % 3 ? 256 * getRandom() : 255, 256 * getRandom()], tablesOffset + rangeBytes * getRandom());
    const filePath = await writePhoto(bytes);
    const metadata = await inspectPhoto(filePath).catch(() => null);
    if (!metadata) continue;
    await decodePhoto(filePath, limitSize(metadata, 480));
    acceptedCount++;
  }
  expect(acceptedCount).toBeGreaterThan(50);
  expect(acceptedCount).toBeLessThan(190);
});

test.each([
  ['not a JPEG', createImage().png()],
  ['no GPS position', createTexture(1).jpeg()],
  ['position is blank', createTexture(1).withExif(createGpsTags(0, 0)).jpeg()],
])('rejects a photo with the reason "%s"', async (reason, image) => {
  await expect(inspectPhoto(await writePhoto(image.toBuffer()))).rejects.toThrow(reason);
});

test.skipIf(!hasReferenceData)('reads the XMP tags of a DJI original', async () => {
  expect(await inspectPhoto(getReferencePath('drone/dji-original.jpg'))).toMatchObject({
    widthPx: 4000,
    focalRatio: 20 / 36,
    relativeAltitudeM: expect.closeTo(40, 0),
    headingDeg: expect.any(Number),
    takenAt: expect.stringMatching(/^2016-/),
  });
});
