import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { disableUltraHdrLoader } from '../../../platform/disableUltraHdrLoader.ts';
import { corruptSecondHalf, createFlatPhoto, createGpsTags, createTexture } from '../test/testPhotos.ts';
import { decodeCheckedPhoto } from './decodeCheckedPhoto.ts';
import { decodePhotoToFile, limitSize } from './decodePhoto.ts';
import { inspectPhoto } from './inspectPhoto.ts';

const createImage = () => createTexture(1).withExif(createGpsTags(24.5, 60.3));
const original = await createImage().jpeg({ quality: 98 }).toBuffer();
const ultraHdrPhoto = await createImage().withGainMap().jpeg().toBuffer();
const [body, endMarker] = [original.subarray(0, -2), original.subarray(-2)];
const firstHalf = original.subarray(0, original.length / 2);
const scanOffset = original.lastIndexOf('ffda', undefined, 'hex');
disableUltraHdrLoader();

function overwriteSector(share: number, byte: number) {
  const offset = 512 * Math.floor((share * original.length) / 512);
  return Buffer.from(original).fill(byte, offset, offset + 512);
}

/** Takes the file through the decoding of the upload, the features and the mosaic. */
async function detectDamage(parts: Buffer[]) {
  const filePath = join(createTestDirectory(), 'upload');
  await writeFile(filePath, parts);
  const size = await inspectPhoto(filePath);
  await decodePhotoToFile(filePath, size, { left: 0, top: 0, width: size.widthPx, height: size.heightPx }, filePath);
  return (await decodeCheckedPhoto(filePath, limitSize(size, 200))).isDamaged;
}

test.each([
  ['over 100 invalid Huffman codes', [corruptSecondHalf(original)]],
  ['an erased sector', [overwriteSector(0.5, 0xff)]],
  ['a truncated scan and an end marker', [firstHalf, endMarker]],
  ['a truncated scan and a preview', [firstHalf, original]],
  ['zeros from the middle of the scan on', [firstHalf, Buffer.alloc(2 ** 20)]],
])('decodes a photo with %s, and reports the damage', async (_, parts) => {
  expect(await detectDamage(parts)).toBe(true);
});

test.each([0.1, 0.3, 0.5, 0.7, 0.9])('reports a zeroed sector at %d of the file', async (share) => {
  expect(await detectDamage([overwriteSector(share, 0)])).toBe(true);
});

test.each([
  ['zero padding and a preview after the end marker', [original, Buffer.alloc(4096), original]],
  ['zero padding before the end marker', [body, Buffer.alloc(4096), endMarker]],
  ['fill bytes before the end marker', [body, Buffer.alloc(7, 0xff), endMarker, Buffer.alloc(4096)]],
  ['extra bytes in the header', [original.subarray(0, scanOffset), Buffer.alloc(3), original.subarray(scanOffset)]],
  ['an Ultra HDR gain map', [ultraHdrPhoto]],
  ['progressive scans', [await createImage().jpeg({ progressive: true }).toBuffer()]],
  ['an EXIF rotation', [await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer()]],
  ['flat blocks that are encoded as zeros', [await createFlatPhoto([24.5, 60.3], 2000, 1500)]],
])('reports no damage in a photo with %s', async (_, parts) => {
  expect(await detectDamage(parts)).toBe(false);
});

test('throws for a missing file', async () => {
  const filePath = join(createTestDirectory(), 'upload');
  await expect(decodeCheckedPhoto(filePath, { widthPx: 8, heightPx: 8 })).rejects.toThrow('missing');
});
