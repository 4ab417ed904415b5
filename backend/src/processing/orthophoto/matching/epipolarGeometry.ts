import { allocateArray, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { createRandom } from '../math/createRandom.ts';
import { allocateSkylineMatrix, type SkylineMatrix, solveSkylineSystem } from '../math/skylineMatrix.ts';
import type { Match } from './similarity.ts';

/** Dividing pixel coordinates by this keeps the normal equations well conditioned. */
const COORDINATE_SCALE_PX = 1000;
/** A fundamental matrix ignores lens distortion, so a lower limit drops the matches that measure it. */
const MAX_SAMPSON_ERROR_PX = 3;
/** Multiples of MAX_SAMPSON_ERROR_PX at which a promising model is fitted to its inliers again. */
const REFINEMENT_FACTORS = [4, 3, 2, 1.5, 1];
const SAMPLE_SIZE = 8;
const MIN_ITERATION_COUNT = 12;
const MAX_ITERATION_COUNT = 200;
const FAILURE_PROBABILITY = 0.01;

/**
 * Least-squares fundamental matrix of the (x, y, u, v) `coordinates` at the first `count` of `indices`. Solving the
 * nearly singular normal equations is one step of inverse iteration, which turns `estimate` towards their null vector.
 */
function fitFundamentalMatrix(
  coordinates: Float64Array,
  indices: Int32Array,
  count: number,
  estimate: Float64Array,
  normalMatrix: SkylineMatrix,
): void {
  const { values, rowOffsets } = normalMatrix;
  getKernels().sumEpipolarEquations(coordinates.byteOffset, indices.byteOffset, count, values.byteOffset);
  for (let row = 0; row < 9; row++) values[rowOffsets[row] + row] += 1e-12;
  solveSkylineSystem(normalMatrix, estimate);
  let squaredNorm = 0;
  for (let row = 0; row < 9; row++) squaredNorm += estimate[row] * estimate[row];
  for (let row = 0; row < 9; row++) estimate[row] /= Math.sqrt(squaredNorm);
}

/** Writes the indices of the matches that agree with `matrix` to `indices`, and returns their count. */
function listInliers(
  coordinates: Float64Array,
  matrix: Float64Array,
  toleranceFactor: number,
  indices: Int32Array,
): number {
  const maxError = (toleranceFactor * MAX_SAMPSON_ERROR_PX) / COORDINATE_SCALE_PX;
  const { listEpipolarInliers } = getKernels();
  return listEpipolarInliers(coordinates.byteOffset, indices.length, matrix.byteOffset, maxError, indices.byteOffset);
}

/** Writes SAMPLE_SIZE distinct indices to the start of `indices`. */
function drawSample(indices: Int32Array, getRandom: () => number): void {
  for (let count = 0; count < SAMPLE_SIZE;) {
    indices[count] = Math.floor(getRandom() ** 2 * indices.length);
    if (indices.indexOf(indices[count]) === count) count++;
  }
}

function findBestInliers(coordinates: Float64Array): Int32Array {
  const getRandom = createRandom();
  const normalMatrix = allocateSkylineMatrix(new Int32Array(9));
  const initialEstimate = Float64Array.from({ length: 9 }, getRandom);
  const matrix = allocateArray(Float64Array, 9);
  const indices = allocateArray(Int32Array, coordinates.length / 4);
  let bestIndices = new Int32Array(0);
  let bestSampleScore = 0;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const missProbability = (1 - (bestIndices.length / indices.length) ** SAMPLE_SIZE) ** iteration;
    if (iteration >= MIN_ITERATION_COUNT && missProbability < FAILURE_PROBABILITY) break;
    drawSample(indices, getRandom);
    matrix.set(initialEstimate);
    fitFundamentalMatrix(coordinates, indices, SAMPLE_SIZE, matrix, normalMatrix);
    let count = listInliers(coordinates, matrix, 2, indices);
    if (count <= bestSampleScore) continue;

    bestSampleScore = count;
    for (const factor of REFINEMENT_FACTORS) {
      fitFundamentalMatrix(coordinates, indices, count, matrix, normalMatrix);
      count = listInliers(coordinates, matrix, factor, indices);
    }
    if (count > bestIndices.length) bestIndices = indices.slice(0, count);
  }
  return bestIndices;
}

/**
 * Returns the largest subset of `matches` that agrees with one fundamental matrix, by locally optimised RANSAC.
 * Samples favour the start of `matches`, which are sorted best first.
 */
export function findEpipolarInliers(matches: Match[], firstPoints: Float32Array, secondPoints: Float32Array): Match[] {
  if (matches.length <= SAMPLE_SIZE) return [];
  return runWithKernelMemory(() => {
    const coordinates = allocateArray(Float64Array, 4 * matches.length);
    matches.forEach(({ firstIndex, secondIndex }, index) => {
      for (let axis = 0; axis < 2; axis++) {
        coordinates[4 * index + axis] = firstPoints[2 * firstIndex + axis] / COORDINATE_SCALE_PX;
        coordinates[4 * index + 2 + axis] = secondPoints[2 * secondIndex + axis] / COORDINATE_SCALE_PX;
      }
    });
    return Array.from(findBestInliers(coordinates), (index) => matches[index]);
  });
}
