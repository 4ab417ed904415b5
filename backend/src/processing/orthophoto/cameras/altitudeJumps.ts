import { calculateMedian } from '../math/statistics.ts';
import type { Camera } from './camera.ts';
import type { CameraPrior } from './cameraPriors.ts';

const MIN_JUMP_M = 5;
const MIN_JUMP_TO_NOISE_RATIO = 6;
/** A real climb shows in the photos too. A jump does not, although the block may have tilted to absorb part of it. */
const MIN_UNEXPLAINED_FRACTION = 0.4;

function calculateSteps(values: number[]): number[] {
  return values.map((value, index) => value - values[Math.max(0, index - 1)]);
}

/**
 * A drone's altitude datum can change by tens of metres when its battery is changed, which would tilt the survey.
 * Finds such jumps between consecutive photos, and keeps only the altitudes on the median datum.
 */
export function removeAltitudeJumps(
  priors: CameraPrior[],
  cameras: Camera[],
  linkedIndices: Set<number>,
): CameraPrior[] {
  const indices = [...priors.keys()].filter((index) => linkedIndices.has(index) && priors[index].z !== null);
  const tagsM = indices.map((index) => priors[index].z ?? NaN);
  const residualsM = indices.map((cameraIndex, index) => tagsM[index] - cameras[cameraIndex].center[2]);
  const [tagStepsM, residualStepsM] = [tagsM, residualsM].map(calculateSteps);
  const minJumpM = Math.max(MIN_JUMP_M, MIN_JUMP_TO_NOISE_RATIO * calculateMedian(tagStepsM.map(Math.abs)));
  let datumM = 0;
  const datumsM = tagStepsM.map((stepM, index) => {
    if (Math.abs(stepM) > minJumpM && residualStepsM[index] / stepM > MIN_UNEXPLAINED_FRACTION) datumM += stepM;
    return datumM;
  });

  const medianDatumM = calculateMedian(datumsM);
  const isKept = (_: number, index: number): boolean => Math.abs(datumsM[index] - medianDatumM) < minJumpM;
  const keptIndices = new Set(indices.filter(isKept));
  // Only altitude differences affect an orthophoto, so the kept datum is moved to the cameras.
  const offsetM = calculateMedian(residualsM.filter(isKept));
  return priors.map((prior, index) => ({
    ...prior,
    z: prior.z !== null && keptIndices.has(index) ? prior.z - offsetM : null,
  }));
}
