import { createRandom } from '../orthophoto/math/createRandom.ts';
import { factorizeMatrix3, substituteBackward, substituteForward } from '../orthophoto/math/vector3.ts';
import { isLost } from './findLostCells.ts';

/** `x` and `y` are in cells. `differenceM` is the later height minus the earlier. */
export interface HeightChange {
  x: number;
  y: number;
  earlierM: number;
  differenceM: number;
}

/** The later source's height error at the origin, and its change per column and per row. */
export type BiasPlane = Float64Array;

/** Some trial draws three unchanged samples, even if only a fifth of the forest stands. */
const TRIAL_COUNT = 1000;
/** Trees fall, mostly to the ground, so that costs little. They do not appear, nor does the ground sink. */
const COSTS = { fall: 0.5, partialDrop: 1, impossibleChange: 5 };
const COST_UNIT_M = 4;
/** The refinement narrows through these scales. */
const LOSS_SCALES_M = [6, 4, 3, 2, 2, 1, 1];

export function evaluatePlane(plane: BiasPlane, x: number, y: number): number {
  return plane[0] + plane[1] * x + plane[2] * y;
}

function calculateResidualM(plane: BiasPlane, { x, y, differenceM }: HeightChange): number {
  return differenceM - evaluatePlane(plane, x, y);
}

function fitPlane(changes: HeightChange[], getWeight: (change: HeightChange) => number = () => 1): BiasPlane {
  // The small diagonal keeps the system regular when the changes lie on one line.
  const [matrix, plane] = [Float64Array.of(1e-9, 0, 1, 0, 0, 1), new Float64Array(3)];
  for (const change of changes) {
    const weight = getWeight(change);
    const terms = [1, change.x, change.y];
    for (let row = 0, entry = 0; row < 3; row++) {
      plane[row] += weight * terms[row] * change.differenceM;
      for (let column = 0; column <= row; column++) matrix[entry++] += weight * terms[row] * terms[column];
    }
  }
  factorizeMatrix3(matrix);
  substituteForward(matrix, plane, 0);
  substituteBackward(matrix, plane, 0);
  return plane;
}

function calculateSquaredCost(errorM: number, maxCost: number): number {
  return Math.min((errorM / COST_UNIT_M) ** 2, maxCost);
}

function calculateCost(plane: BiasPlane, change: HeightChange, isReversed: boolean): number {
  const laterM = change.earlierM + calculateResidualM(plane, change);
  const beforeM = isReversed ? laterM : change.earlierM;
  const afterM = isReversed ? change.earlierM : laterM;
  const maxCost =
    afterM > beforeM
      ? COSTS.impossibleChange
      : COSTS.fall + calculateSquaredCost(afterM, COSTS.partialDrop - COSTS.fall);
  return (
    calculateSquaredCost(afterM - beforeM, maxCost) + calculateSquaredCost(Math.min(0, laterM), COSTS.impossibleChange)
  );
}

/**
 * Random sample consensus, since least squares would tilt the plane into a large windthrow and hide it. With
 * `isReversed`, the heights that `changes` call later are the older ones.
 */
export function searchPlane(changes: HeightChange[], isReversed: boolean): BiasPlane {
  const getRandom = createRandom();
  let best = { plane: fitPlane(changes), cost: Infinity };
  for (let trial = 0; trial < TRIAL_COUNT && changes.length > 0; trial++) {
    const plane = fitPlane(Array.from({ length: 3 }, () => changes[Math.floor(getRandom() * changes.length)]));
    const cost = changes.reduce((sum, change) => sum + calculateCost(plane, change, isReversed), 0);
    if (cost < best.cost) best = { plane, cost };
  }
  return best.plane;
}

/** Iteratively reweighted least squares on the trees that still stand. */
export function refinePlane(initialPlane: BiasPlane, changes: HeightChange[]): BiasPlane {
  return LOSS_SCALES_M.reduce(
    (plane, scaleM) =>
      fitPlane(changes, (change) => {
        const residualM = calculateResidualM(plane, change);
        const isFallen = isLost(change.earlierM + Math.max(0, residualM), Math.abs(residualM));
        return isFallen ? 0 : 1 / (1 + (residualM / scaleM) ** 2);
      }),
    initialPlane,
  );
}
