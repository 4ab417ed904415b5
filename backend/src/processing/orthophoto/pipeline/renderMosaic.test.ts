import { cpSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { type Camera, createNadirRotation } from '../cameras/camera.ts';
import { buildKernels } from '../kernels/buildKernels.ts';
import type { Point } from '../math/pointIndex.ts';
import { createApproximateScene } from '../mosaic/approximateScene.ts';
import { planMosaic } from '../mosaic/planMosaic.ts';
import type { Scene } from '../mosaic/scene.ts';
import { GEOTIFF_FILE_NAME } from '../outputFiles.ts';
import { convertLocalToWorld } from '../photos/localFrame.ts';
import { createCamera, createExactSurvey } from '../test/simulatedFlight.ts';
import { createFlatImage } from '../test/testPhotos.ts';
import { getOrthophotoPool, type PipelineContext } from './pipelineContext.ts';
import { renderMosaic } from './renderMosaic.ts';

beforeAll(buildKernels);

function listEntries(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' });
}

async function createScene(cameras: Camera[], image: Sharp) {
  const filePath = join(createTestDirectory(), 'photo');
  await image.removeAlpha().toFile(filePath);
  const survey = createExactSurvey(cameras);
  for (const photo of survey.photos) photo.filePath = filePath;
  return createApproximateScene(survey, cameras, 100);
}

/** Returns a function that reads the RGBA of the GeoTIFF at a point of the local frame. */
async function renderScene(scene: Scene, context: PipelineContext = { cacheDirectory: createTestDirectory() }) {
  const directory = createTestDirectory();
  const plan = planMosaic(scene);
  await renderMosaic(context, scene, plan, directory);
  const { data, info } = await sharp(join(directory, GEOTIFF_FILE_NAME)).raw().toBuffer({ resolveWithObject: true });
  return (point: Point) => {
    const [x, y] = convertLocalToWorld(scene.frame, point).map((coordinate, axis) =>
      Math.floor(256 * (coordinate * 2 ** plan.zoom - plan.tileBounds[axis])),
    );
    return [...data.subarray(4 * (y * info.width + x)).subarray(0, 4)];
  };
}

test('draws a treetop above its stem and nothing outside the photo, and applies gains without clipping', async () => {
  // The top edge faces east. At 75 m below the camera, 448 px above the image centre is 30 m east.
  const cameras = [createCamera([0, 0, -100], { rotation: createNadirRotation(Math.PI / 2) })];
  const treetop = { input: await createFlatImage(4, 4, '#f00').png().toBuffer(), left: 798, top: 150 };
  const scene = await createScene(cameras, createFlatImage(1600, 1200).composite([treetop]).png());
  scene.surface.values.fill(-25);

  const readPixel = await renderScene(scene);
  expect(readPixel([30, 0])).toEqual([255, 0, 0, 255]);
  expect(readPixel([30.4, 0])).toEqual([60, 120, 60, 255]);
  expect(readPixel([41, 0])[3]).toBe(0);

  scene.views[0].gains = [2, 4, 0.5].map((gain) => ({ ...scene.surface, values: new Float32Array(4).fill(gain) }));
  expect((await renderScene(scene))([0, 0])).toEqual([98, 206, 34, 255]);
});

test.each<[string, (image: Sharp) => Sharp]>([
  ['that its EXIF orientation rotates', (image) => image.withMetadata({ orientation: 6 })],
  ['in grayscale', (image) => image.rotate(90).toColourspace('b-w')],
  ['in CMYK', (image) => image.rotate(90).toColourspace('cmyk')],
  ['with an ICC profile', (image) => image.rotate(90).withIccProfile('p3')],
])('draws a JPEG %s', async (_, convertImage) => {
  const corner = { input: await createFlatImage(150, 200, '#fff').png().toBuffer(), left: 0, top: 0 };
  const stored = await createFlatImage(300, 400, '#000').composite([corner]).png().toBuffer();
  const image = convertImage(sharp(stored)).jpeg();
  const readPixel = await renderScene(await createScene([createCamera([0, 0, -100])], image));

  const quadrants: Point[] = [
    [-20, -20],
    [20, -20],
    [-20, 20],
    [20, 20],
  ];
  expect(quadrants.map((point) => readPixel(point).every((value) => value > 200))).toEqual([false, true, false, false]);
});

test.each([
  ['photos, tiles or blocks', 4, 1600],
  ['batches', 20 * getOrthophotoPool().threadCount, 64],
])('leaves no seam between %s, and no fragment on disk', async (_, photoCount, widthPx) => {
  const getPoint = (photoIndex: number): Point => [40 * photoIndex, 30 * Math.sin(photoIndex)];
  const cameras = Array.from({ length: photoCount }, (_value, index) =>
    createCamera([...getPoint(index), -100], { rotation: createNadirRotation(index) }),
  );
  const cacheDirectory = createTestDirectory();
  const scene = await createScene(cameras, createFlatImage(widthPx, 0.75 * widthPx).png());
  for (const { photo } of scene.views) Object.assign(photo, { widthPx, heightPx: 0.75 * widthPx });
  const readPixel = await renderScene(scene, { cacheDirectory });

  const errors = Array.from({ length: 3000 }, (_value, index) =>
    readPixel(getPoint((index / 3000) * (photoCount - 1))),
  ).flatMap((pixel) => [60, 120, 60, 255].map((expected, channel) => Math.abs(pixel[channel] - expected)));
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  expect(listEntries(cacheDirectory)).toEqual(['fragments']);
});

test('draws photos of different sizes at one scale', async () => {
  const widthsPx = [16, 800, 4000];
  const cameras = widthsPx.map((_, index) => createCamera([150 * index, 0, -100]));
  const scene = await createScene(cameras, createFlatImage().png());
  const corner = await createFlatImage(100, 100, '#fff').extend({ left: 300, top: 200 }).png().toBuffer();
  for (const [index, { photo }] of scene.views.entries()) {
    const [widthPx, filePath] = [widthsPx[index], `${photo.filePath}${index}`];
    Object.assign(photo, { filePath, widthPx, heightPx: 0.75 * widthPx });
    await sharp(corner).resize(widthPx).jpeg().toFile(filePath);
  }
  const readPixel = await renderScene(scene);

  for (const { footprint } of scene.views) {
    const [minX, minY, maxX, maxY] = footprint;
    const isWhite = (x: number, y: number) => readPixel([minX + x * (maxX - minX), minY + y * (maxY - minY)])[0] > 128;
    expect([isWhite(0.78, 0.7), isWhite(0.73, 0.7), isWhite(0.78, 0.64)]).toEqual([true, false, false]);
  }
});

test('deletes the fragments when a photo cannot be decoded', async () => {
  const scene = await createScene([createCamera([0, 0, -100])], createFlatImage().png());
  scene.views[0].photo.filePath += '.missing';
  const cacheDirectory = createTestDirectory();
  await expect(renderScene(scene, { cacheDirectory })).rejects.toThrow('photo.missing');
  expect(listEntries(cacheDirectory)).toEqual(['fragments']);
});

test('deletes the fragments of a killed attempt before it writes its own', async () => {
  const scene = await createScene([createCamera([0, 0, -100])], createFlatImage().png());
  const [firstDirectory, cacheDirectory] = [createTestDirectory(), createTestDirectory()];
  const listPixelFiles = (directory: string) => listEntries(directory).filter((path) => path.endsWith('.pixels'));

  // The copy is what a kill would leave after the photo is warped, when no thread is writing.
  const copyAndFail = async () => {
    if (listPixelFiles(firstDirectory).length === 0) return;
    cpSync(firstDirectory, cacheDirectory, { recursive: true });
    throw new Error('killed');
  };
  await expect(renderScene(scene, { cacheDirectory: firstDirectory, reportProgress: copyAndFail })).rejects.toThrow(
    'killed',
  );

  const stalePath = join(cacheDirectory, listPixelFiles(cacheDirectory)[0]);
  await renderScene(scene, { cacheDirectory, reportProgress: async () => expect(existsSync(stalePath)).toBe(false) });
  expect(listEntries(cacheDirectory)).toEqual(['fragments']);
});
