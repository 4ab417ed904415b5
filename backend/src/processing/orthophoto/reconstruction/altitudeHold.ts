import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { calculateAltitudeResidualM, calculateTiltCovariance, type PriorSigmas } from '../adjustment/priorSigmas.ts';
import type { Camera } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { calculateCentroid, listHorizontalOffsets } from '../cameras/levelling.ts';
import {
  addMatrices,
  addToDiagonal,
  calculateDotProduct,
  calculateLogDensity,
  fitGradient,
  invertMatrix,
  type Matrix2,
  multiplyPoint,
  scaleMatrix,
  sumOuterProducts,
} from '../math/matrix2.ts';
import type { Point } from '../math/pointIndex.ts';
import { calculateMean, calculateMedian } from '../math/statistics.ts';
import { rotateMatrix, transformVector } from '../math/vector3.ts';

/** Standard deviation of a barometer's drift per metre flown: 3 m in a flight of 10 km. */
const BAROMETER_DRIFT_RATE = 3e-4;
/** Standard deviation of the slope of a flight that follows the terrain or climbs. */
const SLOPED_FLIGHT_SIGMA_RAD = 1.5 * RADIANS_PER_DEGREE;
/** Tags that scatter little more than the cameras may come from the barometer, which would then count twice. */
const MAX_SCATTER_RATIO = 0.7;
/** Tags with a smaller median residual come from RTK or a barometer, and level the block without any assumption. */
const MIN_TAG_RESIDUAL_M = 0.35;
/** Fewer residuals say too little about the scatter. */
const MIN_DEGREES_OF_FREEDOM = 6;
const MIN_SCATTER_M = 0.05;
const MAX_AUTOCORRELATION = 0.9;
const RIDGE_M2 = 0.01;

/** Parallel planes through the camera centres, one for each sortie. */
interface FlightPlane {
  /** Gradient of z. */
  slope: Point;
  /** Of the true slope of a flight that was meant to be level. */
  covariance: Matrix2;
  medianResidualM: number;
}

function listDistancesFlownM(cameras: Camera[]): number[] {
  let distanceM = 0;
  return cameras.map(({ center }, index) => {
    const previous = cameras[Math.max(0, index - 1)].center;
    return (distanceM += Math.hypot(center[0] - previous[0], center[1] - previous[1]));
  });
}

/** Variance of independent errors that would disturb a trend as much as the serially correlated `residualsM` do. */
function estimateEffectiveVariance(residualsM: number[], degreesOfFreedom: number): number {
  const meanSquare = calculateMean(residualsM.map((residualM) => residualM ** 2)) + MIN_SCATTER_M ** 2;
  const laggedProduct = calculateMean(residualsM.slice(1).map((residualM, index) => residualM * residualsM[index]));
  const correlation = clampValue(laggedProduct / meanSquare, 0, MAX_AUTOCORRELATION);
  return (meanSquare * residualsM.length * (1 + correlation)) / (degreesOfFreedom * (1 - correlation));
}

function fitFlightPlane(sorties: Camera[][]): FlightPlane | null {
  const offsets = sorties.flatMap(listHorizontalOffsets);
  const degreesOfFreedom = offsets.length - sorties.length - 2;
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) return null;
  const depthsM = sorties.flatMap((cameras) => {
    const meanZ = calculateCentroid(cameras)[2];
    return cameras.map(({ center }) => center[2] - meanZ);
  });
  const slope = fitGradient(offsets, depthsM, RIDGE_M2);
  const residualsM = depthsM.map((depthM, index) => depthM - calculateDotProduct(slope, offsets[index]));
  const variance = estimateEffectiveVariance(residualsM, degreesOfFreedom);
  const driftSlope = fitGradient(offsets, sorties.flatMap(listDistancesFlownM), RIDGE_M2);
  return {
    slope,
    covariance: addMatrices(
      scaleMatrix(invertMatrix(addToDiagonal(sumOuterProducts(offsets), RIDGE_M2)), variance),
      scaleMatrix(sumOuterProducts([driftSlope]), BAROMETER_DRIFT_RATE ** 2),
    ),
    medianResidualM: calculateMedian(residualsM.map(Math.abs)),
  };
}

/** Removes the climb that the barometer recorded, so that a flight that follows the terrain becomes level too. */
function subtractRelativeAltitude(camera: Camera, { relativeAltitudeM }: CameraPrior): Camera {
  const [x, y, z] = camera.center;
  return { ...camera, center: [x, y, z + (relativeAltitudeM ?? 0)] };
}

/**
 * A mapping drone holds its barometric altitude more exactly than GPS measures it, so a slope of the adjusted `cameras`
 * can be a tilt of the whole block. Returns the posterior mean of that tilt as a gradient of z. It is near 0 when the
 * altitude tags and the gimbal show that the slope is real. Level and sloped flights are equally likely a priori.
 */
export function estimateBlockTilt(cameras: Camera[], priors: CameraPrior[], sigmas: PriorSigmas): Point {
  const indicesBySortie = groupByKey([...cameras.keys()], (index) => String(priors[index].sortieIndex));
  const plane = fitFlightPlane(
    Array.from(indicesBySortie.values(), (indices) =>
      indices.map((index) => subtractRelativeAltitude(cameras[index], priors[index])),
    ),
  );
  if (!plane) return [0, 0];
  const tagResidualsM = [cameras, removeBlockTilt(cameras, plane.slope)].map(
    (candidates) => calculateAltitudeResidualM(candidates, priors) ?? Infinity,
  );
  const tagResidualM = Math.min(...tagResidualsM);
  if (tagResidualM < MIN_TAG_RESIDUAL_M || plane.medianResidualM > MAX_SCATTER_RATIO * tagResidualM) return [0, 0];

  const tiltCovariance = calculateTiltCovariance(cameras, priors, sigmas);
  const levelCovariance = addMatrices(tiltCovariance, plane.covariance);
  const logLikelihoodRatio =
    calculateLogDensity(addToDiagonal(levelCovariance, SLOPED_FLIGHT_SIGMA_RAD ** 2), plane.slope) -
    calculateLogDensity(levelCovariance, plane.slope);
  const levelProbability = 1 / (1 + Math.exp(logLikelihoodRatio));
  const [x, y] = multiplyPoint(tiltCovariance, multiplyPoint(invertMatrix(levelCovariance), plane.slope));
  return [levelProbability * x, levelProbability * y];
}

/** Rotates `cameras` around their centroid, so that a plane with the small gradient `tilt` becomes level. */
export function removeBlockTilt(cameras: Camera[], tilt: Point): Camera[] {
  const blockRotation = rotateMatrix([1, 0, 0, 0, 1, 0, 0, 0, 1], [-tilt[1], tilt[0], 0]);
  const centroid = calculateCentroid(cameras);
  return cameras.map((camera) => {
    const offset = camera.center.map((coordinate, axis) => coordinate - centroid[axis]);
    const [x, y, z] = transformVector(blockRotation, offset);
    return {
      ...camera,
      center: [centroid[0] + x, centroid[1] + y, centroid[2] + z],
      rotation: [0, 3, 6].flatMap((start) => transformVector(blockRotation, camera.rotation.slice(start, start + 3))),
    };
  });
}
