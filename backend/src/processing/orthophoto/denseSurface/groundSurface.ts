import { dilateGrid, fillGridGaps, type Grid, mapGrid, smoothGrid } from '../math/grid.ts';

/** A level that rises more steeply than this from a lower one is a crown or a roof. */
const MAX_GROUND_SLOPE = 0.5;
/** False matches give lone levels, so a level needs this many of its eight neighbours on the same slope. */
const MIN_NEIGHBOUR_COUNT = 4;
/** Interpolation over a longer distance can miss a hill. */
const MAX_INTERPOLATION_DISTANCE_M = 40;
const RELAXATION_PASS_COUNT = 60;

function removeLoneLevels({ spacing, columnCount, values }: Grid): Float32Array {
  const offsets = [1, columnCount - 1, columnCount, columnCount + 1];
  return values.map((z, node) => {
    let neighbourCount = 0;
    for (const offset of offsets) {
      if (Math.abs(values[node - offset] - z) < MAX_GROUND_SLOPE * spacing) neighbourCount++;
      if (Math.abs(values[node + offset] - z) < MAX_GROUND_SLOPE * spacing) neighbourCount++;
    }
    return neighbourCount >= MIN_NEIGHBOUR_COUNT ? z : -Infinity;
  });
}

/** Fills the NaN values. Repeated smoothing between the measured ones continues a slope through a hole. */
function interpolateGround(ground: Grid): void {
  const measuredZ = ground.values.slice();
  fillGridGaps(ground);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (let node = 0; node < measuredZ.length; node++) {
      if (!Number.isNaN(measuredZ[node])) ground.values[node] = measuredZ[node];
    }
    smoothGrid(ground);
  }
}

/** The z of the ground, interpolated between those of `groundLevels` that lie on it. It is known only near them. */
export function estimateGround(groundLevels: Grid): { ground: Grid; isGroundKnown: (node: number) => boolean } {
  const levels = removeLoneLevels(groundLevels);
  const envelope = { ...groundLevels, values: levels.slice() };
  dilateGrid(envelope, () => MAX_GROUND_SLOPE * envelope.spacing);
  const ground = mapGrid(envelope, (z, node) => (Number.isFinite(z) && z === levels[node] ? z : NaN));
  const negatedDistancesM = mapGrid(ground, (z) => (Number.isNaN(z) ? -Infinity : 0));
  dilateGrid(negatedDistancesM, () => ground.spacing);
  interpolateGround(ground);
  return { ground, isGroundKnown: (node) => -negatedDistancesM.values[node] <= MAX_INTERPOLATION_DISTANCE_M };
}
