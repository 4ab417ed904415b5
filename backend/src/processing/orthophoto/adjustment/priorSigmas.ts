import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { calculateMedian } from '../math/statistics.ts';
import type { Camera } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { fitTiltModel, MAX_BLOCK_TILT_RAD } from '../cameras/levelling.ts';

/** The two observations that level a survey. An error of 0.5° in its tilt moves the ground by 1 m from 110 m. */
export interface PriorSigmas {
  altitudeM: number;
  tiltRad: number;
}

/** Error of the mean direction of a levelled gimbal. It does not shrink with more photos. */
const GIMBAL_SIGMA_RAD = 0.3 * RADIANS_PER_DEGREE;
/** 1.5 converts a median residual to a standard deviation; the rest allows for drift, which residuals do not show. */
const ALTITUDE_RESIDUAL_FACTOR = 2.5;

/** With `isLevel`, the cameras' mean direction levels the block. */
export function getInitialPriorSigmas(cameraCount: number, isLevel: boolean): PriorSigmas {
  // Otherwise the tilt prior is negligible, except that it fixes the roll of a single flight line, on which GPS is silent.
  return { altitudeM: 3, tiltRad: isLevel ? GIMBAL_SIGMA_RAD * Math.sqrt(cameraCount) : 1 };
}

/** Estimates from adjusted `cameras` how precise the altitude tags are, and whether a gimbal held the camera level. */
export function estimatePriorSigmas(cameras: Camera[], priors: CameraPrior[], isAssumedLevel: boolean): PriorSigmas {
  const residualsM = priors.flatMap(({ z }, index) => (z === null ? [] : Math.abs(cameras[index].center[2] - z)));
  const { meanTilt, hasGimbal } = fitTiltModel(cameras, priors);
  const isLevel = isAssumedLevel || (hasGimbal && Math.hypot(...meanTilt) < MAX_BLOCK_TILT_RAD);
  return {
    altitudeM: clampValue(ALTITUDE_RESIDUAL_FACTOR * (calculateMedian(residualsM) || 0), 0.5, 5),
    tiltRad: getInitialPriorSigmas(cameras.length, isLevel).tiltRad,
  };
}
