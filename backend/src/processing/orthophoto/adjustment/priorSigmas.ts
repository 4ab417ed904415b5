import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import {
  addToDiagonal,
  calculateSquaredDistance,
  invertMatrix,
  type Matrix2,
  scaleMatrix,
  sumOuterProducts,
} from '../math/matrix2.ts';
import { calculateMedian } from '../math/statistics.ts';
import type { Camera } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { fitTiltModel, listHorizontalOffsets, MAX_BLOCK_TILT_RAD } from '../cameras/levelling.ts';

/** The two observations that level a survey. An error of 0.5° in its tilt moves the ground by 1 m from 110 m. */
export interface PriorSigmas {
  altitudeM: number;
  tiltRad: number;
}

/** Error of a gimbal's vertical that is the same under every heading, as from wind. More photos do not reduce it. */
const GIMBAL_SIGMA_RAD = 0.15 * RADIANS_PER_DEGREE;
/** Error that turns with the drone, so that opposite headings cancel it. */
const MOUNTING_SIGMA_RAD = 0.4 * RADIANS_PER_DEGREE;
/** Negligible, except that it fixes the roll of a single flight line, on which GPS is silent. */
const UNKNOWN_TILT_SIGMA_RAD = 1;
/** Even without a gimbal, the cameras' mean direction fixes the roll of a single flight line this well. */
const MAX_BLOCK_SIGMA_RAD = 3 * RADIANS_PER_DEGREE;
/** A tilt within this many standard deviations may come from the noise of the altitude tags. */
const MAX_TAG_DEVIATIONS = 2;
/** 1.5 converts a median residual to a standard deviation; the rest allows for drift, which residuals do not show. */
const ALTITUDE_RESIDUAL_FACTOR = 2.5;

/** With `isLevel`, the cameras' mean direction levels the block. */
export function getInitialPriorSigmas(cameraCount: number, isLevel: boolean): PriorSigmas {
  return { altitudeM: 3, tiltRad: isLevel ? MOUNTING_SIGMA_RAD * Math.sqrt(cameraCount) : UNKNOWN_TILT_SIGMA_RAD };
}

/** Median vertical distance from `cameras` to their altitude tags; null without tags. */
export function calculateAltitudeResidualM(cameras: Camera[], priors: CameraPrior[]): number | null {
  const residualsM = priors.flatMap(({ z }, index) => (z === null ? [] : Math.abs(cameras[index].center[2] - z)));
  return residualsM.length > 0 ? calculateMedian(residualsM) : null;
}

/** Covariance of the tilt of a block that is adjusted with `sigmas`. */
export function calculateTiltCovariance(cameras: Camera[], priors: CameraPrior[], sigmas: PriorSigmas): Matrix2 {
  const taggedOffsets = listHorizontalOffsets(cameras.filter((_, index) => priors[index].z !== null));
  const directionInformation = Math.max(cameras.length / sigmas.tiltRad ** 2, 1 / MAX_BLOCK_SIGMA_RAD ** 2);
  const tagInformation = scaleMatrix(sumOuterProducts(taggedOffsets), 1 / sigmas.altitudeM ** 2);
  return invertMatrix(addToDiagonal(tagInformation, directionInformation));
}

/** Estimates from adjusted `cameras` how precise the altitude tags are, and how well a gimbal held the camera level. */
export function estimatePriorSigmas(cameras: Camera[], priors: CameraPrior[], isAssumedLevel: boolean): PriorSigmas {
  const { meanTilt, scatterRad, headingImbalance, hasGimbal } = fitTiltModel(cameras, priors);
  const altitudeM = clampValue(ALTITUDE_RESIDUAL_FACTOR * (calculateAltitudeResidualM(cameras, priors) ?? 0), 0.5, 5);
  // In a small or narrow survey, the noise of the tags alone can tilt level cameras beyond MAX_BLOCK_TILT_RAD.
  const tagCovariance = calculateTiltCovariance(cameras, priors, { altitudeM, tiltRad: UNKNOWN_TILT_SIGMA_RAD });
  const tolerance = addToDiagonal(scaleMatrix(tagCovariance, MAX_TAG_DEVIATIONS ** 2), MAX_BLOCK_TILT_RAD ** 2);
  const isLevel = isAssumedLevel || (hasGimbal && calculateSquaredDistance(tolerance, meanTilt) < 1);
  // The adjustment treats the cameras as independent, so an error that all of them share counts √n times for each.
  const sharedErrorRad = Math.hypot(GIMBAL_SIGMA_RAD, headingImbalance * MOUNTING_SIGMA_RAD);
  return {
    altitudeM,
    tiltRad: isLevel ? Math.hypot(scatterRad, sharedErrorRad * Math.sqrt(cameras.length)) : UNKNOWN_TILT_SIGMA_RAD,
  };
}
