import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { buildKernels } from '../kernels/buildKernels.ts';
import type { Point } from '../math/pointIndex.ts';
import { convertLocalToWorld } from '../photos/localFrame.ts';
import { createNadirRotation } from '../cameras/camera.ts';
import { createCamera, createExactSurvey } from '../test/simulatedFlight.ts';
import { createFlatImage } from '../test/testPhotos.ts';
import { createApproximateScene } from './approximateScene.ts';
import { renderBlock } from './renderBlock.ts';
import type { Scene } from './scene.ts';

beforeAll(buildKernels);

async function renderPixel(scene: Scene, point: Point) {
  const [x, y] = convertLocalToWorld(scene.frame, point).map((coordinate) => Math.floor(coordinate * 2 ** 28));
  const pixels = await renderBlock({ scene, zoom: 20, x: x >> 8, y: y >> 8, sizeTiles: 1 });
  const offset = 4 * (256 * (y % 256) + (x % 256));
  return [...pixels.subarray(offset, offset + 4)];
}

test('draws a treetop above its stem and nothing outside the photo, and applies gains without clipping', async () => {
  // The top edge faces east. At 75 m below the camera, 448 px above the image centre is 30 m east.
  const cameras = [createCamera([0, 0, -100], { rotation: createNadirRotation(Math.PI / 2) })];
  const survey = createExactSurvey(cameras);
  survey.photos[0].filePath = join(createTestDirectory(), 'photo.png');
  const treetop = { input: await createFlatImage(4, 4, '#f00').png().toBuffer(), left: 798, top: 150 };
  await createFlatImage(1600, 1200).composite([treetop]).removeAlpha().toFile(survey.photos[0].filePath);
  const scene = createApproximateScene(survey, cameras, 100);
  scene.surface.values.fill(-25);

  expect(await renderPixel(scene, [30, 0])).toEqual([255, 0, 0, 255]);
  expect(await renderPixel(scene, [30.4, 0])).toEqual([60, 120, 60, 255]);
  expect((await renderPixel(scene, [41, 0]))[3]).toBe(0);

  scene.views[0].gains = [2, 4, 0.5].map((gain) => ({ ...scene.surface, values: new Float32Array(4).fill(gain) }));
  expect(await renderPixel(scene, [0, 0])).toEqual([98, 206, 34, 255]);
});
