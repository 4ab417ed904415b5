import { allocateArray, getKernels } from '../kernels/kernels.ts';
import { LEVEL_COUNT, type Octave } from './scaleSpace.ts';
import { sortIndicesByKey } from './sortIndicesByKey.ts';

/** 0.3% of white, for grass and shadows; `rankKeypoints` discards weak extrema where there are stronger ones. */
const MIN_RESPONSE = 98;
const MAX_EXTREMUM_COUNT = 200_000;
const GRID_SIZE = 12;
/** Keeps the fraction of a strength in an integer sort key. */
const STRENGTH_SCALE = 16;
const STRENGTH_KEY_RANGE = 2 ** 22;

export interface Keypoints {
  /** (x, y, fractional level, response) of each keypoint within its octave. A bright blob's response is negative. */
  extrema: Float32Array;
  octaveIndices: Uint8Array;
}

/** The keypoints of each octave are in row order. */
export function detectKeypoints(octaves: Octave[]): Keypoints {
  const extrema = allocateArray(Float32Array, 4 * MAX_EXTREMUM_COUNT);
  const octaveIndices = allocateArray(Uint8Array, MAX_EXTREMUM_COUNT);
  let count = 0;
  octaves.forEach((octave, octaveIndex) => {
    const startIndex = count;
    count += getKernels().detectExtrema(
      octave.pointer,
      LEVEL_COUNT,
      octave.levelBytes,
      octave.widthPx,
      octave.heightPx,
      MIN_RESPONSE,
      extrema.subarray(4 * count).byteOffset,
      MAX_EXTREMUM_COUNT - count,
    );
    octaveIndices.fill(octaveIndex, startIndex, count);
  });
  return { extrema: extrema.subarray(0, 4 * count), octaveIndices: octaveIndices.subarray(0, count) };
}

/** Returns the keypoint indices of each grid cell, strongest first. */
function sortIntoCells({ extrema, octaveIndices }: Keypoints, octaves: Octave[]): Uint32Array[] {
  const keys = new Uint32Array(octaveIndices.length);
  const cellCounts = new Uint32Array(GRID_SIZE ** 2);
  for (let index = 0; index < keys.length; index++) {
    const { widthPx, heightPx, stepPx } = octaves[octaveIndices[index]];
    const column = Math.floor((extrema[4 * index] / widthPx) * GRID_SIZE);
    const cellIndex = Math.floor((extrema[4 * index + 1] / heightPx) * GRID_SIZE) * GRID_SIZE + column;
    // Larger features are preferred because they survive wind and parallax in tree crowns better.
    const strength = Math.abs(extrema[4 * index + 3]) * Math.sqrt(stepPx);
    keys[index] = (cellIndex + 1) * STRENGTH_KEY_RANGE - 1 - STRENGTH_SCALE * strength;
    cellCounts[cellIndex]++;
  }
  const indices = sortIndicesByKey(keys);
  let offset = 0;
  return Array.from(cellCounts, (count) => indices.subarray(offset, (offset += count)));
}

/**
 * Ranks the strongest remaining keypoint of each grid cell in turn, so that those below any rank cover the image.
 * Returns each keypoint's rank, limited to `maxRank`.
 */
export function rankKeypoints(keypoints: Keypoints, octaves: Octave[], maxRank: number): Uint16Array {
  const cells = sortIntoCells(keypoints, octaves);
  const ranks = new Uint16Array(keypoints.octaveIndices.length).fill(maxRank);
  for (let round = 0, rank = 0; rank < Math.min(maxRank, ranks.length); round++) {
    for (const cell of cells) if (round < cell.length && rank < maxRank) ranks[cell[round]] = rank++;
  }
  return ranks;
}
