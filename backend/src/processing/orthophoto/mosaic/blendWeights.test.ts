import { expect, test } from 'vitest';

import { createGrid, findNearestNode } from '../math/grid.ts';
import { rotateMatrix } from '../math/vector3.ts';
import { type Camera, createNadirRotation } from '../cameras/camera.ts';
import { createCamera, createExactSurvey } from '../test/simulatedFlight.ts';
import { createApproximateScene } from './approximateScene.ts';
import { calculateBlendWeights } from './blendWeights.ts';

function calculateWeights(cameras: Camera[], x: number) {
  const scene = createApproximateScene(createExactSurvey(cameras), cameras, 100);
  return calculateBlendWeights(scene, Float64Array.of(x, 0), 1).viewWeights.map(({ weights }) => weights[0] ?? 0);
}

test.each([
  [15, [1, 0]],
  [20, [0.5, 0.5]],
  [25, [0, 1]],
  [200, [0, 0]],
])('weights photos taken at 0 m and 40 m, at %i m, as %j', (x, expected) => {
  expect(calculateWeights([createCamera([0, 0, -100]), createCamera([40, 0, -100])], x)).toEqual(expected);
});

test('skips a nearer camera that looks away', () => {
  const rotation = rotateMatrix(createNadirRotation(0), [0.55, 0, 0]);
  expect(calculateWeights([createCamera([0, 0, -100], { rotation }), createCamera([60, 0, -100])], 0)).toEqual([0, 1]);
});

function createDenseScene() {
  const cameras = [createCamera([-15, 0, -100]), createCamera([30, 0, -100])];
  const surface = createGrid([-9, -9, 9, 9], 0.5);
  const [weights, ground, gapPhotoIndices] = [1, 0, NaN].map((value) => ({
    ...surface,
    values: surface.values.map(() => value),
  }));
  return {
    ...createApproximateScene(createExactSurvey(cameras), cameras, 100),
    surface,
    detail: { weights, ground, gapPhotoIndices },
  };
}

test('skips a nearer camera from which a tree hides the point', () => {
  const scene = createDenseScene();
  scene.surface.values[findNearestNode(scene.surface, -2, 0)] = -20;
  const { viewWeights } = calculateBlendWeights(scene, Float64Array.of(0, 0, 3, 0), 1);
  expect(viewWeights.map(({ vertexIndices }) => vertexIndices)).toEqual([[1], [0], [], []]);
});

test('draws a gap on the ground, from the photo that shows it', () => {
  const scene = createDenseScene();
  scene.detail.gapPhotoIndices.values[findNearestNode(scene.surface, 0, 0)] = 1;
  const { viewWeights } = calculateBlendWeights(scene, Float64Array.of(0, 0, 3, 0, -12, 0), 1);
  expect(viewWeights.map(({ vertexIndices }) => vertexIndices)).toEqual([[1, 2], [], [], [0]]);
  expect(viewWeights[3].surface).toBe(scene.detail.ground);
  expect(viewWeights[3].view).toBe(scene.views[1]);
});
