import type { Grid } from '../math/grid.ts';
import { visitSharedRows } from '../math/gridWindow.ts';
import { findLowestLevelZ } from './lowestLevel.ts';

const MAX_SAMPLE_COUNT = 24;
/** Heights agree when they differ by less than this many grid cells. */
const AGREEMENT_CELLS = 4;
/** A crown with this many samples hides the ground, however many pairs see that ground under it. */
const CERTAIN_SAMPLE_COUNT = 3;

/** The highest certain z of the ascending `samples` from `start` to `end`, or else that on which most agree. */
function selectTopZ(samples: Float32Array, start: number, end: number, toleranceM: number): number {
  let bestZ = NaN;
  let bestCount = 1;
  for (let first = start, last = start; first < end; first++) {
    while (last < end && samples[last] - samples[first] < toleranceM) last++;
    if (bestCount >= CERTAIN_SAMPLE_COUNT && samples[first] - bestZ > toleranceM) break;
    if (last - first <= bestCount) continue;
    bestCount = last - first;
    bestZ = (samples[(first + last - 1) >> 1] + samples[(first + last) >> 1]) / 2;
  }
  return bestZ;
}

/**
 * Writes the top surface of `patches` to `top`, and returns the lowest surface on which any two agree, which
 * is the ground where they see under the crowns. Both are NaN where no two agree.
 */
export function fusePatches(patches: Iterable<Grid>, top: Grid): Grid {
  const samples = new Float32Array(MAX_SAMPLE_COUNT * top.values.length);
  const counts = new Uint8Array(top.values.length);
  for (const patch of patches) {
    visitSharedRows(patch, top, (patchNode, node, length) => {
      for (const endNode = node + length; node < endNode; node++) {
        const z = patch.values[patchNode++];
        if (Number.isNaN(z) || counts[node] === MAX_SAMPLE_COUNT) continue;
        let index = node * MAX_SAMPLE_COUNT + counts[node]++;
        for (; index > node * MAX_SAMPLE_COUNT && samples[index - 1] > z; index--) samples[index] = samples[index - 1];
        samples[index] = z;
      }
    });
  }
  const toleranceM = AGREEMENT_CELLS * top.spacing;
  const bottom = { ...top, values: new Float32Array(counts.length) };
  for (let node = 0, start = 0; node < counts.length; node++, start += MAX_SAMPLE_COUNT) {
    top.values[node] = selectTopZ(samples, start, start + counts[node], toleranceM);
    bottom.values[node] = findLowestLevelZ(samples, start, start + counts[node], 2, top.spacing);
  }
  return bottom;
}
