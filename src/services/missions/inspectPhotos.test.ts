import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { createExifTags } from '../../../dev/demoForest/survey/exifTags.ts';
import { createRectangle } from '../../../dev/test/recordPayloads.ts';
import { getReferencePath, hasReferenceData } from '../../../dev/test/referenceData.ts';
import { inspectPhotos } from './inspectPhotos.ts';
import { summarizeSelection } from './photoSelection.ts';

// React Native's navigator, which has no userAgent.
vi.hoisted(() => vi.stubGlobal('navigator', { product: 'ReactNative' }));

const contentsByUri = new Map<string, Uint8Array>();
const fileStore = {
  readHead: async ({ uri }: { uri: string }, byteCount: number) =>
    new Uint8Array(contentsByUri.get(uri)!.subarray(0, byteCount)),
};
const mission = { area: createRectangle(), uploadedPhotoCount: 0 };

function createFile(name: string, bytes: Uint8Array) {
  const uri = `file:///${contentsByUri.size}`;
  contentsByUri.set(uri, bytes);
  return { uri, name, sizeBytes: bytes.length, mimeType: 'image/jpeg' };
}

function createImage() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
}

async function createPhoto(name: string, [longitude, latitude]: number[], gpsOverrides = {}) {
  const tags = createExifTags({ longitude, latitude, altitudeM: 200, takenAt: new Date(0) });
  return createFile(
    name,
    await createImage()
      .withExif({ ...tags, IFD3: { ...tags.IFD3, ...gpsOverrides } })
      .jpeg()
      .toBuffer(),
  );
}

test('gives each unusable file its reason', async () => {
  const validFile = await createPhoto('valid.jpg', [-72.5, -41.25]);
  const files = [
    validFile,
    createFile('missing', await createImage().jpeg().toBuffer()),
    await createPhoto('zeroed', [0, 0]),
    await createPhoto('outOfRange', [24, 95]),
    createFile('notJpeg', await createImage().png().toBuffer()),
    createFile('notJpeg', new Uint8Array()),
    { ...validFile, name: 'tooLarge', sizeBytes: 60e6 },
    { ...validFile, name: 'unreadable', uri: 'file:///removed' },
  ];
  const photos = await inspectPhotos(fileStore, files, [], vi.fn());
  expect(photos).toHaveLength(files.length);
  expect(photos).toContainEqual({
    file: validFile,
    rejection: null,
    position: [-72.5, -41.25],
    takenAt: '1970-01-01T00:00:00',
  });
  for (const file of files.slice(1)) expect(photos).toContainEqual({ file, rejection: file.name });
});

test('a photo picked twice counts once, and its copy with a position wins', async () => {
  const original = await createPhoto('a.jpg', [24, 60]);
  const redacted = await createPhoto('a.jpg', [24, 60], { GPSLatitude: '0/0 0/0 0/0', GPSLongitude: '0/0 0/0 0/0' });
  for (const [first, second] of [
    [original, redacted],
    [redacted, original],
  ]) {
    const photos = await inspectPhotos(
      fileStore,
      [second],
      await inspectPhotos(fileStore, [first], [], vi.fn()),
      vi.fn(),
    );
    expect(photos).toMatchObject([{ file: original, rejection: null }]);
  }
});

test.each([
  [19, 0, 'Add 1 more'],
  [20, 0, null],
  [5, 15, null],
  [2, 2999, 'at most 3,000'],
])('%d valid photos after %d uploaded: %s', async (validCount, uploadedPhotoCount, expectedText) => {
  const file = await createPhoto('a.jpg', [24, 60]);
  const files = Array.from({ length: validCount }, (_, index) => ({ ...file, name: `${index}.jpg` }));
  const { blockingMessage } = summarizeSelection(await inspectPhotos(fileStore, files, [], vi.fn()), {
    ...mission,
    uploadedPhotoCount,
  });
  expect(blockingMessage).toEqual(expectedText && expect.stringContaining(expectedText));
});

test('a photo taken far from the plan is left out until the user selects its group', async () => {
  const files = [await createPhoto('near.jpg', [24.003, 60]), await createPhoto('far.jpg', [24.1, 60])];
  const photos = await inspectPhotos(fileStore, files, [], vi.fn());
  const selection = summarizeSelection(photos, mission);
  expect(selection).toMatchObject({ selectedFiles: [files[0]], distantCount: 0 });
  expect(summarizeSelection(photos, mission, { [selection.groups[1].id]: true })).toMatchObject({
    selectedFiles: files,
    distantCount: 1,
  });
});

test.skipIf(!hasReferenceData).each(['dji-original.jpg', 'zoo/DSC01608.JPG'])(
  'reads the position of %s',
  async (name) => {
    const file = createFile(name, readFileSync(getReferencePath(`drone/${name}`)));
    expect(await inspectPhotos(fileStore, [file], [], vi.fn())).toMatchObject([
      { rejection: null, takenAt: expect.any(String) },
    ]);
  },
);
