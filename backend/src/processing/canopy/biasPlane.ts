import { createRandom } from '../orthophoto/math/createRandom.ts';
import { factorizeMatrix3, substituteBackward, substituteForward } from '../orthophoto/math/vector3.ts';
import { isLost } from './findLostCells.ts';
import type { HeightChange } from './heightChanges.ts';

/** The later source's height error at the origin, and its change per column and per row. */
export type BiasPlane = Float64Array;

/** Some trial draws three unchanged samples, even if only a fifth of the forest stands. */
const TRIAL_COUNT = 1000;
/**
 * Trees fall, mostly to the ground, so that costs little, and least where a scan shows that ground. They do not appear,
 * nor does the ground sink.
 */
const COSTS = { scannedFall: 0.05, fall: 0.5, partialDrop: 1, impossibleChange: 5 };
const COST_UNIT_M = 4;
/** The refinement narrows through these scales. */
const LOSS_SCALES_M = [6, 4, 3, 2, 2, 1, 1];
const FALLEN_WEIGHT = 0.001;

export function evaluatePlane(plane: BiasPlane, x: number, y: number): number {
  return plane[0] + plane[1] * x + plane[2] * y;
}

function calculateResidualM(plane: BiasPlane, { x, y, differenceM }: HeightChange): number {
  return differenceM - evaluatePlane(plane, x, y);
}

function fitPlane(samples: { x: number; y: number; differenceM: number; weight?: number }[]): BiasPlane {
  // The small diagonal keeps the system regular when the samples lie on one line.
  const [matrix, plane] = [Float64Array.of(1e-9, 0, 1, 0, 0, 1), new Float64Array(3)];
  for (const { x, y, differenceM, weight = 1 } of samples) {
    const terms = [1, x, y];
    for (let row = 0, entry = 0; row < 3; row++) {
      plane[row] += weight * terms[row] * differenceM;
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
  const fallCost = change.isFlattened ? 0 : isReversed ? COSTS.scannedFall : COSTS.fall;
  const maxCost =
    afterM > beforeM ? COSTS.impossibleChange : fallCost + calculateSquaredCost(afterM, COSTS.partialDrop - fallCost);
  return (
    calculateSquaredCost(afterM - beforeM, maxCost) + calculateSquaredCost(Math.min(0, laterM), COSTS.impossibleChange)
  );
}

/** `changes` with each flattened one as bare ground, or without it if the heights to level are those of its fallen trees. */
function replaceFlattened(changes: HeightChange[], isReversed: boolean): HeightChange[] {
  return changes.flatMap((change) => {
    if (!change.isFlattened) return change;
    return isReversed ? [] : { ...change, earlierM: 0, differenceM: change.differenceM + change.earlierM };
  });
}

/**
 * Random sample consensus, since least squares would tilt the plane into a large windthrow and hide it. With
 * `isReversed`, the heights that `changes` call later are the older ones.
 */
export function searchPlane(changes: HeightChange[], isReversed: boolean): BiasPlane {
  const getRandom = createRandom();
  let best = { plane: fitPlane(changes), cost: Infinity };
  for (const candidates of [changes, replaceFlattened(changes, isReversed)]) {
    for (let trial = 0; trial < TRIAL_COUNT && candidates.length > 0; trial++) {
      const plane = fitPlane(Array.from({ length: 3 }, () => candidates[Math.floor(getRandom() * candidates.length)]));
      const cost = changes.reduce((sum, change) => sum + calculateCost(plane, change, isReversed), 0);
      if (cost < best.cost) best = { plane, cost };
    }
  }
  return best.plane;
}

/** Iteratively reweighted least squares on the trees that still stand. Where they have fallen, it tends to `initialPlane`. */
export function refinePlane(initialPlane: BiasPlane, changes: HeightChange[]): BiasPlane {
  return LOSS_SCALES_M.reduce(
    (plane, scaleM) =>
      fitPlane(
        changes.map((change) => {
          const { x, y, earlierM, differenceM } = change;
          const residualM = calculateResidualM(plane, change);
          return isLost(earlierM + Math.max(0, residualM), Math.abs(residualM))
            ? { x, y, differenceM: evaluatePlane(initialPlane, x, y), weight: FALLEN_WEIGHT }
            : { x, y, differenceM, weight: 1 / (1 + (residualM / scaleM) ** 2) };
        }),
      ),
    initialPlane,
  );
}

/** The fraction of `changes` whose height and relief are the same in both sources, once `plane` is subtracted. */
export function calculateUnchangedFraction(plane: BiasPlane, changes: HeightChange[]): number {
  const unchanged = changes.filter(
    (change) => !change.isFlattened && Math.abs(calculateResidualM(plane, change)) < COST_UNIT_M,
  );
  return unchanged.length / changes.length;
}
