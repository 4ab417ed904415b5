import { runWithKernelMemory } from '../kernels/kernels.ts';
import { solveSkylineSystem } from '../math/skylineMatrix.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { calculateCauchyCost, calculateCauchyWeight } from './cauchyLoss.ts';
import { applyCameraStep, createParameterLayout } from './parameters.ts';
import { listPriorResiduals, type PriorModel } from './priorResiduals.ts';
import type { PriorSigmas } from './priorSigmas.ts';
import {
  addReprojectionErrors,
  allocateCameraSystem,
  applyPointStep,
  type Bundle,
  calculateReprojectionCost,
  type CameraSystem,
} from './schurComplement.ts';

const MAX_ITERATION_COUNT = 15;
/** GPS constrains the block about 10⁻⁶ as strongly as the photos do, so more damping would hide it. */
const MIN_DAMPING = 1e-9;
const MIN_COST_REDUCTION = 0.005;

interface Problem extends CameraSystem, PriorModel {
  lossScalePx: number;
  /** Variance of the reprojection errors in px², by which the priors are scaled instead of dividing those errors. */
  priorWeight: number;
}

function calculateCost(problem: Problem, bundle: Bundle): number {
  const { lossScalePx, priorWeight } = problem;
  return listPriorResiduals(problem, bundle.cameras).reduce(
    (sum, [, error, sigma, lossScale]) => sum + priorWeight * calculateCauchyCost((error / sigma) ** 2, lossScale),
    calculateReprojectionCost(problem, bundle, lossScalePx),
  );
}

/** Returns `bundle` itself when the damped system is singular. */
function takeStep(problem: Problem, bundle: Bundle, damping: number): Bundle {
  const { layout, matrix, vector, lossScalePx, priorWeight } = problem;
  matrix.values.fill(0);
  vector.fill(0);
  addReprojectionErrors(problem, bundle, lossScalePx);
  for (const [parameter, error, sigma, lossScale] of listPriorResiduals(problem, bundle.cameras)) {
    const weight = (priorWeight * calculateCauchyWeight((error / sigma) ** 2, lossScale)) / sigma ** 2;
    matrix.values[matrix.rowOffsets[parameter] + parameter] += weight;
    vector[parameter] -= weight * error;
  }
  for (const [row, offset] of matrix.rowOffsets.entries()) matrix.values[offset + row] *= 1 + damping;
  if (!solveSkylineSystem(matrix, vector)) return bundle;
  return {
    tracks: bundle.tracks,
    positions: applyPointStep(problem, bundle, lossScalePx),
    cameras: applyCameraStep(bundle.cameras, layout, vector),
  };
}

/** Levenberg–Marquardt adjustment of poses, lenses and points. Errors above `lossScalePx` count as outliers. */
export function adjustBundle(
  initialBundle: Bundle,
  priors: CameraPrior[],
  sigmas: PriorSigmas,
  lossScalePx: number,
): Bundle {
  return runWithKernelMemory(() => {
    const system = allocateCameraSystem(createParameterLayout(priors, initialBundle.tracks));
    const problem = { ...system, priors, sigmas, lossScalePx, priorWeight: lossScalePx ** 2 };
    let bundle = initialBundle;
    let cost = calculateCost(problem, bundle);
    let damping = MIN_DAMPING;
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
      let candidate = takeStep(problem, bundle, damping);
      let candidateCost = calculateCost(problem, candidate);
      if (candidateCost > cost) {
        // A step that rotates the whole block leaves second-order errors, which one more step removes.
        candidate = takeStep(problem, candidate, damping);
        candidateCost = calculateCost(problem, candidate);
      }
      const hasConverged = Math.abs(candidateCost - cost) < MIN_COST_REDUCTION * cost && candidate !== bundle;
      damping = candidateCost < cost ? Math.max(MIN_DAMPING, damping / 30) : damping * 300;
      if (candidateCost < cost) [bundle, cost] = [candidate, candidateCost];
      if (hasConverged) break;
    }
    return bundle;
  });
}
