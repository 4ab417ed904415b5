import { beforeAll, expect, test } from 'vitest';

import { projectPoint } from '../cameras/camera.ts';
import { createCameraPriors } from '../cameras/cameraPriors.ts';
import { buildKernels } from '../kernels/buildKernels.ts';
import { buildTracks } from '../matching/tracks.ts';
import { createRandom } from '../math/createRandom.ts';
import type { Point } from '../math/pointIndex.ts';
import { simulateFlight } from '../test/simulatedFlight.ts';
import { triangulateTracks } from '../tiePoints/triangulation.ts';
import { applyCameraStep, createParameterLayout } from './parameters.ts';
import {
  addReprojectionErrors,
  allocateCameraSystem,
  applyPointStep,
  calculateReprojectionCost,
} from './schurComplement.ts';

const STEP_SIZE = 1e-4;
const QUADRATIC_LOSS_SCALE_PX = 1000;

beforeAll(buildKernels);

/** A bundle with two lenses whose observations are the exact projections, and a copy with every parameter changed. */
function createBundles() {
  const flight = simulateFlight({ lineCount: 2 });
  for (const photo of flight.survey.photos.slice(4)) photo.cameraModel = 'Second drone';
  const { tracks, positions } = triangulateTracks(flight.cameras, buildTracks(flight.featurePoints, flight.pairs), 2);
  const cameras = flight.cameras.map((camera) => ({ ...camera, k1: -0.1, k2: 0.03 }));
  const point: Point = [0, 0];
  for (let track = 0; 3 * track < positions.length; track++) {
    const [x, y, z] = positions.subarray(3 * track);
    for (let observation = tracks.offsets[track]; observation < tracks.offsets[track + 1]; observation++) {
      projectPoint(cameras[tracks.cameraIndices[observation]], x, y, z, point);
      tracks.imagePoints.set(point, 2 * observation);
    }
  }
  const system = allocateCameraSystem(createParameterLayout(createCameraPriors(flight.survey), tracks));
  const getRandom = createRandom();
  const step = system.vector.map(() => STEP_SIZE * (getRandom() - 0.5));
  const perturbedBundle = {
    tracks,
    cameras: applyCameraStep(cameras, system.layout, step),
    positions: positions.map((coordinate) => coordinate + 100 * STEP_SIZE * (getRandom() - 0.5)),
  };
  return { system, step, perturbedBundle, exactBundle: { tracks, cameras, positions } };
}

test('the cost is the Cauchy loss of the distances from the projections', () => {
  const { system, exactBundle } = createBundles();
  const { imagePoints } = exactBundle.tracks;
  imagePoints.set([imagePoints[0] + 3, imagePoints[1] - 4]);
  expect(calculateReprojectionCost(system, exactBundle, 2)).toBeCloseTo(4 * Math.log(1 + 25 / 4), 3);
});

test('the step back to the exact cameras satisfies the reduced normal equations', () => {
  const { system, step, perturbedBundle } = createBundles();
  addReprojectionErrors(system, perturbedBundle, QUADRATIC_LOSS_SCALE_PX);
  const { firstColumns, rowOffsets, values } = system.matrix;
  const residuals = system.vector.slice();
  firstColumns.forEach((firstColumn, row) => {
    for (let column = firstColumn; column <= row; column++) {
      residuals[row] += values[rowOffsets[row] + column] * step[column];
      if (column < row) residuals[column] += values[rowOffsets[row] + column] * step[row];
    }
  });
  const calculateNorm = (vector: Float64Array) =>
    Math.hypot(...vector.map((value, row) => value / Math.sqrt(values[rowOffsets[row] + row])));
  expect(calculateNorm(residuals) / calculateNorm(system.vector)).toBeLessThan(1e-3);
});

test('back-substitution of that step returns the exact points', () => {
  const { system, step, perturbedBundle, exactBundle } = createBundles();
  system.vector.set(step.map((value) => -value));
  const positions = applyPointStep(system, perturbedBundle, QUADRATIC_LOSS_SCALE_PX);
  const errorsM = positions.map((coordinate, index) => Math.abs(coordinate - exactBundle.positions[index]));
  expect(Math.max(...errorsM)).toBeLessThan(1e-4);
});
