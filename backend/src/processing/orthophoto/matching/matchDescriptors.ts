import type { FeatureGeometry, Features } from '../features/extractFeatures.ts';
import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { ANGLE_TOLERANCE_RAD, type Match, type Similarity } from './similarity.ts';

const SQUARED_DESCRIPTOR_NORM = 512 ** 2;
const MIN_DESCRIPTOR_COSINE = 0.87;
const MAX_COARSE_RATIO = 0.88;
const MAX_WINDOW_RATIO = 0.84;
/** Descriptors are compared only if their signatures differ in at most this many bits. */
const MAX_COARSE_BIT_COUNT = 33;
const MAX_WINDOW_BIT_COUNT = 42;
const COARSE_BUFFER_BYTES_PER_TARGET = 20;
/** As a share of the longer image side. It covers the parallax of tall trees and the tilt of a fixed-wing drone. */
const WINDOW_RADIUS = 0.135;
/** The longer image side in window units, in which a position up to WINDOW_RADIUS / 2 outside the image fits an i8. */
const WINDOW_UNITS_PER_SIDE = 200;
const WINDOW_FIELD_COUNT = 5;
const ANGLE_BIN_COUNT = 360;
const BINS_PER_RADIAN = ANGLE_BIN_COUNT / (2 * Math.PI);
const WINDOW_BIN_COUNT = Math.ceil(2 * ANGLE_TOLERANCE_RAD * BINS_PER_RADIAN);

/** Start and end index. */
type IndexRange = [number, number];

export interface LoadedFeatures extends FeatureGeometry, Pick<Features, 'ranks'> {
  /** Of the descriptors and the signatures in kernel memory. */
  pointers: number[];
  /** The bright and the dark blobs, which never match each other. */
  polarityRanges: IndexRange[];
}

/** The result is valid until the enclosing `runWithKernelMemory` returns. */
export function loadFeatures(features: Features): LoadedFeatures {
  const { widthPx, heightPx, brightCount, points, angles, ranks, descriptors, signatures } = features;
  const pointers = [descriptors, signatures].map((array) => copyToKernelMemory(array));
  const polarityRanges: IndexRange[] = [
    [0, brightCount],
    [brightCount, angles.length],
  ];
  return { widthPx, heightPx, points, angles, ranks, pointers, polarityRanges };
}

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

/** Calls `search` for the bright and for the dark blobs, to write the results of its queries at `results`. */
function matchByPolarity(
  first: LoadedFeatures,
  second: LoadedFeatures,
  maxRatio: number,
  search: (queryRange: IndexRange, targetRange: IndexRange, results: number) => void,
): Match[] {
  return runWithKernelMemory(() => {
    const results = allocateArray(Int32Array, 3 * first.angles.length).fill(0);
    first.polarityRanges.forEach((range, index) => search(range, second.polarityRanges[index], results.byteOffset));
    return selectMatches(results, maxRatio);
  });
}

/** Returns the (indices, count) kernel arguments of the features below `maxRank`. */
function listStrongestFeatures(ranks: Uint16Array, [start, end]: IndexRange, maxRank: number): number[] {
  const indices = allocateArray(Int32Array, end - start);
  let count = 0;
  for (let index = start; index < end; index++) if (ranks[index] < maxRank) indices[count++] = index;
  return [indices.byteOffset, count];
}

/** Matches the features below `maxRank` with no assumption about the motion between the photos. */
export function matchStrongestFeatures(first: LoadedFeatures, second: LoadedFeatures, maxRank: number): Match[] {
  return matchByPolarity(first, second, MAX_COARSE_RATIO, (queryRange, targetRange, results) =>
    getKernels().searchBySignature(
      ...first.pointers,
      ...listStrongestFeatures(first.ranks, queryRange, maxRank),
      ...second.pointers,
      ...listStrongestFeatures(second.ranks, targetRange, maxRank),
      MAX_COARSE_BIT_COUNT,
      allocateArray(Uint8Array, COARSE_BUFFER_BYTES_PER_TARGET * second.ranks.length).byteOffset,
      results,
    ),
  );
}

function calculateUnitsPerPixel({ widthPx, heightPx }: FeatureGeometry): number {
  return WINDOW_UNITS_PER_SIDE / Math.max(widthPx, heightPx);
}

/** Returns the (indices, x, y) kernel arguments. Each list holds the range twice, since angles are cyclic. */
function listWindowTargets(features: FeatureGeometry, [start, end]: IndexRange): number[] {
  const { points } = features;
  const unitsPerPixel = calculateUnitsPerPixel(features);
  const count = end - start;
  const indices = allocateArray(Int32Array, 2 * count);
  const xValues = allocateArray(Int8Array, 2 * count);
  const yValues = allocateArray(Int8Array, 2 * count);
  for (let offset = 0; offset < count; offset++) {
    indices[offset] = start + offset;
    xValues[offset] = Math.floor(points[2 * (start + offset)] * unitsPerPixel);
    yValues[offset] = Math.floor(points[2 * (start + offset) + 1] * unitsPerPixel);
  }
  return [indices, xValues, yValues].map((list) => list.copyWithin(count, 0).byteOffset);
}

/** Returns the offset at which each angle bin of two turns starts in the ascending, repeated `angles`. */
function findBinStarts(angles: Float32Array): Int32Array {
  const binStarts = allocateArray(Int32Array, 2 * ANGLE_BIN_COUNT);
  for (let bin = 0, offset = 0; bin < ANGLE_BIN_COUNT; bin++) {
    while (offset < angles.length && angles[offset] * BINS_PER_RADIAN < bin) offset++;
    binStarts[bin] = offset;
    binStarts[bin + ANGLE_BIN_COUNT] = offset + angles.length;
  }
  return binStarts;
}

/** Returns the (windows, count) kernel arguments of the queries that `similarity` moves onto `second`. */
function predictWindows(
  { points, angles }: FeatureGeometry,
  [start, end]: IndexRange,
  second: FeatureGeometry,
  targetRange: IndexRange,
  { a, b, offsetX, offsetY }: Similarity,
): number[] {
  const { widthPx, heightPx } = second;
  const radiusPx = WINDOW_RADIUS * Math.max(widthPx, heightPx);
  const unitsPerPixel = calculateUnitsPerPixel(second);
  const binStarts = findBinStarts(second.angles.subarray(...targetRange));
  const angleOffset = Math.atan2(b, a) - ANGLE_TOLERANCE_RAD + 2 * Math.PI;
  const windows = allocateArray(Int32Array, WINDOW_FIELD_COUNT * (end - start));
  let offset = 0;
  for (let index = start; index < end; index++) {
    const x = a * points[2 * index] - b * points[2 * index + 1] + offsetX;
    const y = b * points[2 * index] + a * points[2 * index + 1] + offsetY;
    if (2 * Math.abs(x) > widthPx + radiusPx || 2 * Math.abs(y) > heightPx + radiusPx) continue;
    const startBin = Math.floor((angles[index] + angleOffset) * BINS_PER_RADIAN) % ANGLE_BIN_COUNT;
    windows[offset++] = index;
    windows[offset++] = Math.floor(x * unitsPerPixel);
    windows[offset++] = Math.floor(y * unitsPerPixel);
    windows[offset++] = binStarts[startBin];
    windows[offset++] = binStarts[startBin + WINDOW_BIN_COUNT];
  }
  return [windows.byteOffset, offset / WINDOW_FIELD_COUNT];
}

/** Matches all features, each against those with about the position and orientation that `similarity` predicts. */
export function matchNearPrediction(first: LoadedFeatures, second: LoadedFeatures, similarity: Similarity): Match[] {
  return matchByPolarity(first, second, MAX_WINDOW_RATIO, (queryRange, targetRange, results) =>
    getKernels().searchByWindow(
      ...first.pointers,
      ...predictWindows(first, queryRange, second, targetRange, similarity),
      ...second.pointers,
      ...listWindowTargets(second, targetRange),
      Math.round(WINDOW_RADIUS * WINDOW_UNITS_PER_SIDE),
      MAX_WINDOW_BIT_COUNT,
      allocateArray(Int32Array, second.angles.length).byteOffset,
      results,
    ),
  );
}
