import { allocateArray, getKernels } from '../kernels/kernels.ts';
import { LEVEL_COUNT, type Octave } from './scaleSpace.ts';

/** Low enough for grass and shadows; `selectKeypoints` discards weak extrema where there are stronger ones. */
const MIN_RESPONSE = 0.003;
const MAX_EXTREMA_PER_OCTAVE = 100_000;
const GRID_SIZE = 12;

/** Position and fractional level within `octave`. */
export interface Keypoint {
  octave: Octave;
  x: number;
  y: number;
  level: number;
  strength: number;
}

export function detectKeypoints(octaves: Octave[]): Keypoint[] {
  const extrema = allocateArray(Float32Array, 4 * MAX_EXTREMA_PER_OCTAVE);
  const keypoints: Keypoint[] = [];
  for (const octave of octaves) {
    const count = getKernels().detectExtrema(
      octave.pointer,
      LEVEL_COUNT,
      octave.levelBytes,
      octave.widthPx,
      octave.heightPx,
      MIN_RESPONSE,
      extrema.byteOffset,
      MAX_EXTREMA_PER_OCTAVE,
    );
    for (let offset = 0; offset < 4 * count; offset += 4) {
      // Larger features are preferred because they survive wind and parallax in tree crowns better.
      const strength = extrema[offset + 3] * Math.sqrt(octave.stepPx);
      keypoints.push({ octave, x: extrema[offset], y: extrema[offset + 1], level: extrema[offset + 2], strength });
    }
  }
  return keypoints;
}

/** Takes the strongest remaining keypoint from each grid cell in turn, so that every prefix covers the image. */
export function selectKeypoints(keypoints: Keypoint[], maxCount: number): Keypoint[] {
  const cells = Array.from({ length: GRID_SIZE ** 2 }, (): Keypoint[] => []);
  for (const keypoint of keypoints) {
    const column = Math.floor((keypoint.x / keypoint.octave.widthPx) * GRID_SIZE);
    cells[Math.floor((keypoint.y / keypoint.octave.heightPx) * GRID_SIZE) * GRID_SIZE + column].push(keypoint);
  }
  for (const cell of cells) cell.sort((first, second) => second.strength - first.strength);

  const selected: Keypoint[] = [];
  for (let rank = 0; selected.length < Math.min(maxCount, keypoints.length); rank++) {
    for (const cell of cells) if (rank < cell.length) selected.push(cell[rank]);
  }
  return selected.slice(0, maxCount);
}
