import { DESCRIPTOR_LENGTH, type Features } from '../features/extractFeatures.ts';
import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { ANGLE_TOLERANCE_RAD, type Match, type Similarity } from './similarity.ts';

const SQUARED_DESCRIPTOR_NORM = 512 ** 2;
const MIN_DESCRIPTOR_COSINE = 0.85;
const MAX_COARSE_RATIO = 0.88;
const MAX_WINDOW_RATIO = 0.84;
const MAX_SIGNATURE_BIT_COUNT = 33;
const SIGNATURE_BYTES = DESCRIPTOR_LENGTH / 8;
/** As a share of the longer image side. It covers the parallax of tall trees and the tilt of a fixed-wing drone. */
const WINDOW_RADIUS = 0.14;
const ANGLE_BIN_COUNT = 360;

/** Applies Lowe's ratio test to a search kernel's `results`. Returns one-to-one matches, best first. */
function selectMatches(results: Int32Array, maxRatio: number): Match[] {
  const matchesByTarget = new Map<number, Match>();
  for (let offset = 0; offset < results.length; offset += 3) {
    const secondIndex = results[offset];
    const cosine = results[offset + 1] / SQUARED_DESCRIPTOR_NORM;
    if (cosine < MIN_DESCRIPTOR_COSINE) continue;
    // A search with few candidates must not pass the ratio test for lack of a second one.
    const secondCosine = Math.max(results[offset + 2] / SQUARED_DESCRIPTOR_NORM, MIN_DESCRIPTOR_COSINE);
    const distanceRatio = Math.sqrt(Math.max(1 - cosine, 1e-3) / Math.max(1 - secondCosine, 1e-3));
    if (distanceRatio < maxRatio && distanceRatio < (matchesByTarget.get(secondIndex)?.distanceRatio ?? 1)) {
      matchesByTarget.set(secondIndex, { firstIndex: offset / 3, secondIndex, distanceRatio });
    }
  }
  return [...matchesByTarget.values()].sort((first, second) => first.distanceRatio - second.distanceRatio);
}

function loadDescriptors(descriptors: Uint8Array): number {
  const { byteOffset } = allocateArray(Int16Array, descriptors.length);
  runWithKernelMemory(() => getKernels().widenBytes(copyToKernelMemory(descriptors), byteOffset, descriptors.length));
  return byteOffset;
}

/** Returns the indices of the features below `maxRank`, and their (descriptors, signatures, count) kernel arguments. */
function loadStrongestFeatures(features: Features, maxRank: number): { indices: number[]; parameters: number[] } {
  const indices: number[] = [];
  for (let index = 0; index < features.ranks.length; index++) if (features.ranks[index] < maxRank) indices.push(index);
  const descriptors = allocateArray(Uint8Array, indices.length * DESCRIPTOR_LENGTH);
  indices.forEach((sourceIndex, index) => {
    const offset = sourceIndex * DESCRIPTOR_LENGTH;
    descriptors.set(features.descriptors.subarray(offset, offset + DESCRIPTOR_LENGTH), index * DESCRIPTOR_LENGTH);
  });
  const signatures = allocateArray(Uint8Array, indices.length * SIGNATURE_BYTES).byteOffset;
  getKernels().calculateSignatures(descriptors.byteOffset, indices.length, signatures);
  return { indices, parameters: [loadDescriptors(descriptors), signatures, indices.length] };
}

/** Matches the features below `maxRank` with no assumption about the motion between the photos. */
export function matchStrongestFeatures(first: Features, second: Features, maxRank: number): Match[] {
  return runWithKernelMemory(() => {
    const queries = loadStrongestFeatures(first, maxRank);
    const targets = loadStrongestFeatures(second, maxRank);
    const results = allocateArray(Int32Array, 3 * queries.indices.length);
    getKernels().searchBySignature(
      ...queries.parameters,
      ...targets.parameters,
      MAX_SIGNATURE_BIT_COUNT,
      allocateArray(Int32Array, targets.indices.length).byteOffset,
      results.byteOffset,
    );
    return selectMatches(results, MAX_COARSE_RATIO).map(({ firstIndex, secondIndex, distanceRatio }) => ({
      firstIndex: queries.indices[firstIndex],
      secondIndex: targets.indices[secondIndex],
      distanceRatio,
    }));
  });
}

/** Returns (x, y, startIndex, endIndex) in `second` for each feature of `first`. */
function predictWindows(first: Features, second: Features, similarity: Similarity, radiusPx: number): Float32Array {
  const { a, b, offsetX, offsetY } = similarity;
  const binsPerRadian = ANGLE_BIN_COUNT / (2 * Math.PI);
  const binStarts = new Int32Array(2 * ANGLE_BIN_COUNT);
  for (let bin = 0, index = 0; bin < ANGLE_BIN_COUNT; bin++) {
    while (index < second.angles.length && second.angles[index] * binsPerRadian < bin) index++;
    binStarts[bin] = index;
    binStarts[bin + ANGLE_BIN_COUNT] = index + second.angles.length;
  }

  const angleOffset = Math.atan2(b, a) - ANGLE_TOLERANCE_RAD + 2 * Math.PI;
  const windowBinCount = Math.ceil(2 * ANGLE_TOLERANCE_RAD * binsPerRadian);
  const windows = new Float32Array(4 * first.angles.length);
  for (let index = 0; index < first.angles.length; index++) {
    const x = a * first.points[2 * index] - b * first.points[2 * index + 1] + offsetX;
    const y = b * first.points[2 * index] + a * first.points[2 * index + 1] + offsetY;
    if (2 * Math.abs(x) > second.widthPx + radiusPx || 2 * Math.abs(y) > second.heightPx + radiusPx) continue;
    const startBin = Math.floor((first.angles[index] + angleOffset) * binsPerRadian) % ANGLE_BIN_COUNT;
    windows[4 * index] = x;
    windows[4 * index + 1] = y;
    windows[4 * index + 2] = binStarts[startBin];
    windows[4 * index + 3] = binStarts[startBin + windowBinCount];
  }
  return windows;
}

function loadRepeatedCoordinates(points: Float32Array, axis: number): number {
  const count = points.length / 2;
  const coordinates = allocateArray(Float32Array, 2 * count);
  for (let index = 0; index < count; index++) coordinates[index] = points[2 * index + axis];
  return coordinates.copyWithin(count, 0).byteOffset;
}

/** Matches all features, each against those with about the position and orientation that `similarity` predicts. */
export function matchNearPrediction(first: Features, second: Features, similarity: Similarity): Match[] {
  return runWithKernelMemory(() => {
    const radiusPx = WINDOW_RADIUS * Math.max(second.widthPx, second.heightPx);
    const results = allocateArray(Int32Array, 3 * first.angles.length);
    getKernels().searchByWindow(
      loadDescriptors(first.descriptors),
      copyToKernelMemory(predictWindows(first, second, similarity, radiusPx)),
      first.angles.length,
      loadDescriptors(second.descriptors),
      loadRepeatedCoordinates(second.points, 0),
      loadRepeatedCoordinates(second.points, 1),
      second.angles.length,
      radiusPx,
      allocateArray(Int32Array, second.angles.length).byteOffset,
      results.byteOffset,
    );
    return selectMatches(results, MAX_WINDOW_RATIO);
  });
}
