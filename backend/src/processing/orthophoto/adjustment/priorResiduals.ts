import type { Camera } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import type { ParameterLayout } from './parameters.ts';
import type { PriorSigmas } from './priorSigmas.ts';

const GPS_HORIZONTAL_SIGMA_M = 2;
/** Vertical photos from one altitude cannot separate the focal length from the height. */
const FOCAL_LENGTH_SIGMA = 0.01;
const DISTORTION_SIGMA = 0.1;

/** In standard deviations. Beyond it a wrong GPS tag loses its influence. */
const GPS_LOSS_SCALE = 3;
/** Large enough for the loss to be quadratic. */
const QUADRATIC_LOSS_SCALE = 1000;

/** An error that grows one to one with the parameter at `parameterIndex`. */
type PriorResidual = [parameterIndex: number, error: number, sigma: number, lossScale: number];

export interface PriorModel {
  priors: CameraPrior[];
  sigmas: PriorSigmas;
  layout: ParameterLayout;
}

export function listPriorResiduals({ priors, sigmas, layout }: PriorModel, cameras: Camera[]): PriorResidual[] {
  const residuals: PriorResidual[] = [];
  const visitedLenses = new Set<number>();
  cameras.forEach(({ center, rotation, focalPx, k1, k2 }, index) => {
    const prior = priors[index];
    const [pose, lens] = [layout.poseOffsets[index], layout.lensOffsets[index]];
    residuals.push(
      [pose, Math.sin(prior.pitchRad) - rotation[5], sigmas.tiltRad, QUADRATIC_LOSS_SCALE],
      [pose + 1, rotation[2], sigmas.tiltRad, QUADRATIC_LOSS_SCALE],
      // A zero error leaves the solution unchanged, but keeps the system regular for a photo without matches or altitude.
      [pose + 2, 0, 1, QUADRATIC_LOSS_SCALE],
      [pose + 3, center[0] - prior.x, GPS_HORIZONTAL_SIGMA_M, GPS_LOSS_SCALE],
      [pose + 4, center[1] - prior.y, GPS_HORIZONTAL_SIGMA_M, GPS_LOSS_SCALE],
      [pose + 5, center[2] - (prior.z ?? center[2]), prior.z === null ? 100 : sigmas.altitudeM, GPS_LOSS_SCALE],
    );
    if (visitedLenses.has(lens)) return;
    visitedLenses.add(lens);
    residuals.push(
      [lens, Math.log(focalPx / prior.focalPx), FOCAL_LENGTH_SIGMA, QUADRATIC_LOSS_SCALE],
      [lens + 1, k1, DISTORTION_SIGMA, QUADRATIC_LOSS_SCALE],
      [lens + 2, k2, DISTORTION_SIGMA, QUADRATIC_LOSS_SCALE],
    );
  });
  return residuals;
}
