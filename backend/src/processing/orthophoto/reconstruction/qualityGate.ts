import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';

import type { Bundle } from '../adjustment/schurComplement.ts';
import { calculateMedian } from '../math/statistics.ts';
import type { Camera } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import type { Tracks } from '../matching/tracks.ts';
import { MAX_TILT_DEG } from '../photos/photoMetadata.ts';

export type AlignmentFailure =
  'tooFewMatches' | 'inconsistentGeometry' | 'inconsistentGps' | 'obliquePhotos' | 'unreliableAltitudes';

/** Sound surveys keep over 90% of their observations; one with rolling-shutter distortion keeps about 20%. */
const MIN_INLIER_FRACTION = 0.6;
const MIN_PHOTO_INLIER_FRACTION = 0.4;
const MIN_PHOTO_INLIER_COUNT = 30;
const MIN_USABLE_PHOTO_FRACTION = 0.75;
const MAX_GPS_RESIDUAL_M = 10;
/** Beyond this ratio of GPS error to survey radius, GPS fixes neither the scale nor the rotation of the block. */
const MAX_RELATIVE_GPS_RESIDUAL = 0.2;
const MIN_TILT_COSINE = Math.cos(MAX_TILT_DEG * RADIANS_PER_DEGREE);

interface Assessment {
  failure: AlignmentFailure | null;
  /** Cameras with a reliable, downward-looking pose. */
  registeredIndices: number[];
  /** Median distance from a registered camera to its GPS position. */
  gpsResidualM: number;
}

function countObservations({ cameraIndices }: Tracks, cameraCount: number): Int32Array {
  const counts = new Int32Array(cameraCount);
  for (const cameraIndex of cameraIndices) counts[cameraIndex]++;
  return counts;
}

function calculateGpsResidualM({ center }: Camera, { x, y, z }: CameraPrior): number {
  return Math.hypot(center[0] - x, center[1] - y, z === null ? 0 : center[2] - z);
}

function calculateSurveyRadiusM(priors: CameraPrior[]): number {
  const [centerX, centerY] = [calculateMedian(priors.map(({ x }) => x)), calculateMedian(priors.map(({ y }) => y))];
  return calculateMedian(priors.map(({ x, y }) => Math.hypot(x - centerX, y - centerY)));
}

export function meetsUsablePhotoThreshold(usableCount: number, photoCount: number): boolean {
  return usableCount >= MIN_USABLE_PHOTO_FRACTION * photoCount;
}

export function hasObliqueTags(priors: CameraPrior[]): boolean {
  const downwardCount = priors.filter(({ pitchRad }) => Math.cos(pitchRad) > MIN_TILT_COSINE).length;
  return !meetsUsablePhotoThreshold(downwardCount, priors.length);
}

/** Decides whether `bundle`, which holds the inliers among `matchedTracks`, is fit for an orthophoto. */
export function assessAlignment({ cameras, tracks }: Bundle, matchedTracks: Tracks, priors: CameraPrior[]): Assessment {
  const inlierCounts = countObservations(tracks, cameras.length);
  const matchedCounts = countObservations(matchedTracks, cameras.length);
  const matchedIndices = [...cameras.keys()].filter(
    (index) =>
      inlierCounts[index] >= Math.max(MIN_PHOTO_INLIER_COUNT, MIN_PHOTO_INLIER_FRACTION * matchedCounts[index]),
  );
  const registeredIndices = matchedIndices.filter((index) => cameras[index].rotation[8] > MIN_TILT_COSINE);
  const residualsM = registeredIndices.map((index) => calculateGpsResidualM(cameras[index], priors[index]));
  const maxResidualM = Math.min(MAX_GPS_RESIDUAL_M, MAX_RELATIVE_GPS_RESIDUAL * calculateSurveyRadiusM(priors));

  const checks: [AlignmentFailure, boolean][] = [
    ['inconsistentGeometry', tracks.cameraIndices.length >= MIN_INLIER_FRACTION * matchedTracks.cameraIndices.length],
    ['tooFewMatches', meetsUsablePhotoThreshold(matchedIndices.length, cameras.length)],
    ['obliquePhotos', meetsUsablePhotoThreshold(registeredIndices.length, cameras.length)],
    [
      'inconsistentGps',
      meetsUsablePhotoThreshold(residualsM.filter((residualM) => residualM < maxResidualM).length, residualsM.length),
    ],
  ];
  const failure = checks.find(([, isPassed]) => !isPassed)?.[0] ?? null;
  return { failure, registeredIndices, gpsResidualM: calculateMedian(residualsM) };
}
