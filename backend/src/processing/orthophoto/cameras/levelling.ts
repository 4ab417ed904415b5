import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';

import { calculateDotProduct, fitGradient, sumOuterProducts } from '../math/matrix2.ts';
import type { Point } from '../math/pointIndex.ts';
import { calculateMean, calculateMedian } from '../math/statistics.ts';
import type { Camera } from './camera.ts';
import type { CameraPrior } from './cameraPriors.ts';

const MAX_GIMBAL_SCATTER_RAD = 3 * RADIANS_PER_DEGREE;
/** From 100 m, this tilt of the block moves the ground by 1.7 m. */
export const MAX_BLOCK_TILT_RAD = RADIANS_PER_DEGREE;
/** Neither wind nor calibration turns a camera this far on average; only a pilot does. */
const MAX_ACCIDENTAL_TILT_RAD = 8 * RADIANS_PER_DEGREE;

/** The cameras' directions, explained as a tilt of the whole block plus one pitch towards each photo's top edge. */
interface TiltModel {
  blockTilt: Point;
  /** Includes the pitch, which under one heading looks the same as a tilt of the block. */
  meanTilt: Point;
  /** Beyond the pitch in the tags. */
  pitchRad: number;
  /** Median angle from a camera's direction to the model's. */
  scatterRad: number;
  /** Length of the mean heading vector: 0 when opposite headings are equally frequent, and 1 for a single heading. */
  headingImbalance: number;
  hasFixedHeading: boolean;
  hasGimbal: boolean;
}

function averagePoints(points: Point[]): Point {
  return [calculateMean(points.map(([x]) => x)), calculateMean(points.map(([, y]) => y))];
}

function subtractPoint(first: Point, second: Point, factor = 1): Point {
  return [first[0] - factor * second[0], first[1] - factor * second[1]];
}

export function calculateCentroid(cameras: Camera[]): number[] {
  return [0, 1, 2].map((axis) => calculateMean(cameras.map(({ center }) => center[axis])));
}

/** From the centroid of `cameras` to each of them. */
export function listHorizontalOffsets(cameras: Camera[]): Point[] {
  const [x, y] = calculateCentroid(cameras);
  return cameras.map(({ center }) => [center[0] - x, center[1] - y]);
}

export function fitTiltModel(cameras: Camera[], priors: CameraPrior[]): TiltModel {
  const headings = cameras.map(({ rotation: [x, y] }): Point => [y / Math.hypot(x, y), -x / Math.hypot(x, y)]);
  const tilts = cameras.map(({ rotation }, index) =>
    subtractPoint([rotation[6], rotation[7]], headings[index], Math.sin(priors[index].pitchRad)),
  );
  const [meanHeading, meanTilt] = [headings, tilts].map(averagePoints);
  const headingVariance = 1 - calculateDotProduct(meanHeading, meanHeading);
  const hasFixedHeading = headingVariance < 0.1;
  const meanPitchRad = calculateDotProduct(meanTilt, meanHeading);
  const covariance =
    calculateMean(tilts.map((tilt, index) => calculateDotProduct(tilt, headings[index]))) - meanPitchRad;
  const pitchRad = hasFixedHeading ? meanPitchRad : covariance / headingVariance;
  const blockTilt = subtractPoint(meanTilt, meanHeading, pitchRad);
  const errorsRad = tilts.map((tilt, index) =>
    Math.hypot(...subtractPoint(subtractPoint(tilt, blockTilt), headings[index], pitchRad)),
  );
  const scatterRad = calculateMedian(errorsRad);
  return {
    blockTilt,
    meanTilt,
    pitchRad,
    scatterRad,
    headingImbalance: Math.hypot(...meanHeading),
    hasFixedHeading,
    hasGimbal: scatterRad < MAX_GIMBAL_SCATTER_RAD,
  };
}

/** The downward normal of the plane through the cameras. A single flight line gives no tilt across it. */
function fitFlightTilt(cameras: Camera[]): Point {
  const offsets = listHorizontalOffsets(cameras);
  const [xx, , yy] = sumOuterProducts(offsets);
  const altitudesM = cameras.map(({ center }) => -center[2]);
  return fitGradient(offsets, altitudesM, 0.01 * (xx + yy));
}

/**
 * Altitude tags that drift tilt the whole block and leave no GPS residual, so only the cameras' directions reveal them.
 * Returns priors without altitudes when the tags have tilted `cameras`, and otherwise null.
 */
export function removeDriftingAltitudes(cameras: Camera[], priors: CameraPrior[]): CameraPrior[] | null {
  const { blockTilt, meanTilt, pitchRad, hasFixedHeading, hasGimbal } = fitTiltModel(cameras, priors);
  const flightTilt = fitFlightTilt(cameras);
  // A real climb leaves the cameras vertical. A false one tilts them with the flight.
  const followsFlight = (tilt: Point): boolean => {
    const tiltRad = Math.min(Math.hypot(...tilt), Math.hypot(...flightTilt));
    return Math.hypot(...flightTilt) > MAX_BLOCK_TILT_RAD && Math.hypot(...subtractPoint(tilt, flightTilt)) < tiltRad;
  };
  const maxTiltRad = hasGimbal && !hasFixedHeading ? MAX_BLOCK_TILT_RAD : MAX_ACCIDENTAL_TILT_RAD;
  const isPitchFalse = hasFixedHeading && followsFlight(meanTilt);
  if (!isPitchFalse && !followsFlight(blockTilt) && Math.hypot(...blockTilt) < maxTiltRad) return null;
  return priors.map((prior) => ({
    ...prior,
    z: null,
    pitchRad: prior.pitchRad + (isPitchFalse ? 0 : Math.asin(pitchRad) || 0),
  }));
}

/** False when nothing reliable says which way is down, so that the whole image may be metres from its position. */
export function isLevelCertain(cameras: Camera[], priors: CameraPrior[], hasDriftingAltitudes: boolean): boolean {
  const { meanTilt, hasFixedHeading, hasGimbal } = fitTiltModel(cameras, priors);
  if (hasDriftingAltitudes) return hasGimbal;
  const tiltRad = Math.hypot(...meanTilt);
  return !(hasGimbal && hasFixedHeading && tiltRad > 1.5 * MAX_BLOCK_TILT_RAD && tiltRad < MAX_ACCIDENTAL_TILT_RAD);
}

/** The adjustment starts from vertical cameras, so with oblique photos it can stop at a quarter of their true pitch. */
export function areCamerasOblique(cameras: Camera[], priors: CameraPrior[]): boolean {
  return Math.abs(fitTiltModel(cameras, priors).pitchRad) > MAX_ACCIDENTAL_TILT_RAD;
}
