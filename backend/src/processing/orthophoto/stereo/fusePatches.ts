import type { Grid } from '../math/grid.ts';

const MAX_SAMPLE_COUNT = 24;
/** Heights agree when they differ by less than this many grid cells. */
const AGREEMENT_CELLS = 4;
/** Matching widens crowns, so a lower surface wins unless a higher one has this many times its samples. */
const MIN_TOP_SUPPORT_RATIO = 1.5;

/** The z on which most of the ascending `samples` from `start` to `end` agree. */
function selectHeight(samples: Float32Array, start: number, end: number, toleranceM: number): number {
  let bestZ = NaN;
  let bestCount = 0;
  for (let first = start, last = start; first < end; first++) {
    while (last < end && samples[last] - samples[first] < toleranceM) last++;
    const isSameSurface = samples[first] - bestZ < toleranceM / 2;
    if (last - first < 2 || (last - first) * (isSameSurface ? 1 : MIN_TOP_SUPPORT_RATIO) <= bestCount) continue;
    bestCount = last - first;
    bestZ = (samples[(first + last - 1) >> 1] + samples[(first + last) >> 1]) / 2;
  }
  return bestZ;
}

/**
 * Writes, to the square of `surface` that has `sizeNodes` nodes a side from (`left`, `top`), the z on which at least two
 * of `patches` agree, or NaN. The patches' nodes coincide with those of `surface`.
 */
export function fusePatches(
  patches: Iterable<Grid>,
  surface: Grid,
  left: number,
  top: number,
  sizeNodes: number,
): void {
  const [width, height] = [
    Math.min(sizeNodes, surface.columnCount - left),
    Math.min(sizeNodes, surface.rowCount - top),
  ];
  const samples = new Float32Array(MAX_SAMPLE_COUNT * width * height);
  const counts = new Uint8Array(width * height);
  for (const { minX, minY, spacing, columnCount, rowCount, values } of patches) {
    const columnOffset = Math.round((minX - surface.minX) / spacing) - left;
    const rowOffset = Math.round((minY - surface.minY) / spacing) - top;
    const endColumn = Math.min(width, columnOffset + columnCount);
    for (let row = Math.max(0, rowOffset); row < Math.min(height, rowOffset + rowCount); row++) {
      for (let column = Math.max(0, columnOffset); column < endColumn; column++) {
        const z = values[(row - rowOffset) * columnCount + column - columnOffset];
        const node = row * width + column;
        if (Number.isNaN(z) || counts[node] === MAX_SAMPLE_COUNT) continue;
        let index = node * MAX_SAMPLE_COUNT + counts[node]++;
        for (; index > node * MAX_SAMPLE_COUNT && samples[index - 1] > z; index--) samples[index] = samples[index - 1];
        samples[index] = z;
      }
    }
  }
  for (let row = 0, node = 0; row < height; row++) {
    for (let column = 0; column < width; column++, node++) {
      const start = node * MAX_SAMPLE_COUNT;
      surface.values[(top + row) * surface.columnCount + left + column] = selectHeight(
        samples,
        start,
        start + counts[node],
        AGREEMENT_CELLS * surface.spacing,
      );
    }
  }
}
