import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fromFile } from 'geotiff';
import proj4 from 'proj4';
import type { Sharp } from 'sharp';
import { expect, test } from 'vitest';

import { generateSurvey } from '../../../../../dev/demoForest/survey/generateSurvey.ts';
import { getReferencePath, hasReferenceData } from '../../../../../dev/test/referenceData.ts';
import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { calculateMedian } from '../math/statistics.ts';
import { inspectPhoto } from '../photos/inspectPhoto.ts';
import { measureSurfaceErrorsM } from '../test/surfaceErrors.ts';
import {
  corruptSecondHalf,
  createFlatImage,
  createGpsTags,
  createPhoto,
  createTexture,
  getGridPosition,
} from '../test/testPhotos.ts';
import { createOrthophoto } from './createOrthophoto.ts';

async function processDirectory(photoDirectory: string) {
  const filePaths = (await readdir(photoDirectory)).map((fileName) => join(photoDirectory, fileName));
  const photos = await Promise.all(
    filePaths.map(async (filePath, index) => createPhoto(index, { ...(await inspectPhoto(filePath)), filePath })),
  );
  const [cacheDirectory, outputDirectory] = [createTestDirectory(), createTestDirectory()];
  return {
    ...(await createOrthophoto({ cacheDirectory }, { photos, plannedAltitudeM: 80, outputDirectory })),
    outputDirectory,
  };
}

async function processImages(createImage: (index: number) => Sharp, getPosition = getGridPosition) {
  const directory = createTestDirectory();
  for (let index = 0; index < 25; index++) {
    await createImage(index)
      .withExifMerge(createGpsTags(...getPosition(index)))
      .toFile(join(directory, `${100 + index}.jpg`));
  }
  return processDirectory(directory);
}

async function readGeoTiffPixel(outputDirectory: string, position: number[]) {
  const tiff = await fromFile(join(outputDirectory, 'orthophoto.tif'));
  const image = await tiff.getImage();
  const [x, y] = proj4('EPSG:3857', position).map((value, axis) =>
    Math.floor((value - image.getOrigin()[axis]) / image.getResolution()[axis]),
  );
  const pixel = await image.readRasters({ window: [x, y, x + 1, y + 1], interleave: true });
  await tiff.close();
  return [...pixel];
}

test.each([
  ['25 unrelated images', (index: number) => createTexture(index)],
  ['25 copies of one image', () => createTexture(1)],
  ['one-pixel photos', () => createFlatImage(1, 1)],
  ['mixed sizes and shapes', (index: number) => createFlatImage([2000, 1, 300][index % 3], [900, 2][index % 2])],
])('places %s by GPS', async (_, createImage) => {
  const { report } = await processImages(createImage);
  expect(report).toMatchObject({ quality: 'approximate', usedPhotoCount: 25, gpsResidualM: null });
});

test('shows each photo at its position in the GeoTIFF, and omits one that is far away', async () => {
  const { report, tileSet, outputDirectory } = await processImages(
    (index) => createFlatImage(64, 48, index === 12 ? '#fff' : '#000'),
    (index) => (index === 3 ? [-120, -45] : getGridPosition(index)),
  );
  expect(report).toMatchObject({ photoCount: 25, usedPhotoCount: 24 });
  expect(tileSet.bounds).toEqual([24.5, 60.3, 24.5, 60.3].map((degrees) => expect.closeTo(degrees)));
  expect(await readGeoTiffPixel(outputDirectory, getGridPosition(12))).toEqual([255, 255, 255, 255]);
  expect(await readGeoTiffPixel(outputDirectory, getGridPosition(13))).toEqual([0, 0, 0, 255]);
});

test.each([
  [2, 8],
  [10, 10],
])('completes with %i of 10 scans damaged, and uses %i photos', async (damagedCount, usedPhotoCount) => {
  const directory = createTestDirectory();
  for (let index = 0; index < 10; index++) {
    const image = createTexture(index).withExif(createGpsTags(...getGridPosition(index)));
    const bytes = await image.jpeg().toBuffer();
    await writeFile(join(directory, `${index}.jpg`), index < damagedCount ? corruptSecondHalf(bytes) : bytes);
  }
  expect((await processDirectory(directory)).report).toMatchObject({ photoCount: 10, usedPhotoCount });
});

test('renders photos that share one position', async () => {
  const { outputDirectory } = await processImages(
    () => createFlatImage(64, 48, '#808080'),
    () => getGridPosition(0),
  );
  expect(await readGeoTiffPixel(outputDirectory, getGridPosition(0))).toEqual([128, 128, 128, 255]);
});

test.each([
  ['a degree apart', (index: number): [number, number] => [24 + index, 60]],
  ['beyond the edge of the map', (): [number, number] => [24, 89]],
])('fails with a reason for positions %s', async (_, getPosition) => {
  await expect(processImages(() => createFlatImage(), getPosition)).rejects.toMatchObject({ code: 'scatteredPhotos' });
});

test.each([0.03, 1])('names two sites that are %d° apart', async (distanceDeg) => {
  const getPosition = (index) => [
    getGridPosition(index)[0] + (index < 10 ? distanceDeg : 0),
    getGridPosition(index)[1],
  ];
  await expect(processImages(() => createFlatImage(), getPosition)).rejects.toThrow(
    '15 of one, and 10 taken over 1 km away',
  );
});

test.skipIf(!hasReferenceData)('aligns the Brighton Beach survey', async () => {
  const { report } = await processDirectory(getReferencePath('drone/brighton-beach'));
  expect(report).toMatchObject({ quality: 'aligned', usedPhotoCount: 18 });
  expect(report.gpsResidualM).toBeLessThan(1);
});

test('measures the retention trees on a clearing', { timeout: 200_000 }, async () => {
  const photoDirectory = createTestDirectory();
  const isFallen = (x: number, y: number) => Math.floor(Math.abs(977 * x + 131 * y)) % 150 > 0;
  const { surfacePoints } = await generateSurvey({
    outputDirectory: photoDirectory,
    photoCount: 12,
    center: [300, -250],
    isFallen,
  });
  const { outputDirectory } = await processDirectory(photoDirectory);
  const errorsM = await measureSurfaceErrorsM(await readFile(join(outputDirectory, 'surface.tif')), surfacePoints);
  const crownErrorsM = errorsM.filter((_, index) => !surfacePoints[index].isOnGround).map(Math.abs);
  expect(crownErrorsM.length).toBeGreaterThan(5);
  expect(calculateMedian(crownErrorsM)).toBeLessThan(2);
});
