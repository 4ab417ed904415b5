import { runWithKernelMemory } from '../kernels/kernels.ts';
import { createRandom } from '../math/createRandom.ts';
import { allocateSkylineMatrix, type SkylineMatrix, solveSkylineSystem } from '../math/skylineMatrix.ts';
import type { Match } from './similarity.ts';

/** Dividing pixel coordinates by this keeps the normal equations well conditioned. */
const COORDINATE_SCALE_PX = 1000;
const MAX_SAMPSON_ERROR_PX = 2;
/** Multiples of MAX_SAMPSON_ERROR_PX at which a promising model is fitted to its inliers again. */
const REFINEMENT_FACTORS = [4, 3, 2, 1.5, 1];
const SAMPLE_SIZE = 8;
const MIN_ITERATION_COUNT = 12;
const MAX_ITERATION_COUNT = 200;
const FAILURE_PROBABILITY = 0.01;

/**
 * Least-squares fundamental matrix of the (x, y, u, v) `coordinates` at `indices`. Solving the nearly singular normal
 * equations is one step of inverse iteration, which turns `estimate` towards their null vector.
 */
function fitFundamentalMatrix(
  coordinates: Float64Array,
  indices: number[],
  estimate: Float64Array,
  normalMatrix: SkylineMatrix,
): Float64Array {
  const { values, rowOffsets } = normalMatrix;
  values.fill(0);
  for (const index of indices) {
    const x = coordinates[4 * index];
    const y = coordinates[4 * index + 1];
    const u = coordinates[4 * index + 2];
    const v = coordinates[4 * index + 3];
    const terms = [u * x, u * y, u, v * x, v * y, v, x, y, 1];
    for (let row = 0, offset = 0; row < 9; row++) {
      for (let column = 0; column <= row; column++) values[offset++] += terms[row] * terms[column];
    }
  }
  for (let row = 0; row < 9; row++) values[rowOffsets[row] + row] += 1e-12;
  const solution = estimate.slice();
  solveSkylineSystem(normalMatrix, solution);
  const norm = Math.hypot(...solution);
  return solution.map((value) => value / norm);
}

function findInlierIndices(coordinates: Float64Array, matrix: Float64Array, toleranceFactor: number): number[] {
  const maxSquaredError = ((toleranceFactor * MAX_SAMPSON_ERROR_PX) / COORDINATE_SCALE_PX) ** 2;
  const indices: number[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const x = coordinates[offset];
    const y = coordinates[offset + 1];
    const u = coordinates[offset + 2];
    const v = coordinates[offset + 3];
    const lineU = matrix[0] * x + matrix[1] * y + matrix[2];
    const lineV = matrix[3] * x + matrix[4] * y + matrix[5];
    const lineX = matrix[0] * u + matrix[3] * v + matrix[6];
    const lineY = matrix[1] * u + matrix[4] * v + matrix[7];
    const residual = u * lineU + v * lineV + matrix[6] * x + matrix[7] * y + matrix[8];
    const squaredGradient = lineU * lineU + lineV * lineV + lineX * lineX + lineY * lineY;
    if (residual * residual < maxSquaredError * squaredGradient) indices.push(offset >> 2);
  }
  return indices;
}

/**
 * Returns the largest subset of `matches` that agrees with one fundamental matrix, by locally optimised RANSAC.
 * Samples favour the start of `matches`, which are sorted best first.
 */
export function findEpipolarInliers(matches: Match[], firstPoints: Float32Array, secondPoints: Float32Array): Match[] {
  if (matches.length <= SAMPLE_SIZE) return [];
  const coordinates = new Float64Array(4 * matches.length);
  matches.forEach(({ firstIndex, secondIndex }, index) => {
    for (let axis = 0; axis < 2; axis++) {
      coordinates[4 * index + axis] = firstPoints[2 * firstIndex + axis] / COORDINATE_SCALE_PX;
      coordinates[4 * index + 2 + axis] = secondPoints[2 * secondIndex + axis] / COORDINATE_SCALE_PX;
    }
  });

  return runWithKernelMemory(() => {
    const getRandom = createRandom();
    const normalMatrix = allocateSkylineMatrix(new Int32Array(9));
    const initialEstimate = Float64Array.from({ length: 9 }, getRandom);
    let bestIndices: number[] = [];
    let bestSampleScore = 0;
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
      const missProbability = (1 - (bestIndices.length / matches.length) ** SAMPLE_SIZE) ** iteration;
      if (iteration >= MIN_ITERATION_COUNT && missProbability < FAILURE_PROBABILITY) break;
      const sample = new Set<number>();
      while (sample.size < SAMPLE_SIZE) sample.add(Math.floor(getRandom() ** 2 * matches.length));
      let matrix = fitFundamentalMatrix(coordinates, [...sample], initialEstimate, normalMatrix);
      let indices = findInlierIndices(coordinates, matrix, 2);
      if (indices.length <= bestSampleScore) continue;

      bestSampleScore = indices.length;
      for (const factor of REFINEMENT_FACTORS) {
        matrix = fitFundamentalMatrix(coordinates, indices, matrix, normalMatrix);
        indices = findInlierIndices(coordinates, matrix, factor);
      }
      if (indices.length > bestIndices.length) bestIndices = indices;
    }
    return bestIndices.map((index) => matches[index]);
  });
}
