import type { Bundle } from '../adjustment/schurComplement.ts';
import { calculateMedian } from '../math/statistics.ts';
import type { CameraPrior } from './cameraPriors.ts';
import type { Tracks } from './tracks.ts';

export type AlignmentFailure = 'tooFewMatches' | 'inconsistentGeometry' | 'inconsistentGps' | 'obliquePhotos';

/** Sound surveys keep over 90% of their observations; one with rolling-shutter distortion keeps about 20%. */
const MIN_INLIER_SHARE = 0.6;
const MIN_PHOTO_INLIER_SHARE = 0.4;
const MIN_PHOTO_INLIER_COUNT = 30;
const MIN_REGISTERED_SHARE = 0.75;
const MAX_MEDIAN_GPS_RESIDUAL_M = 8;
/** Beyond this ratio of GPS error to survey radius, GPS fixes neither the scale nor the rotation of the block. */
const MAX_RELATIVE_GPS_RESIDUAL = 0.2;
const MIN_TILT_COSINE = Math.cos((40 * Math.PI) / 180);

export interface Assessment {
  failure: AlignmentFailure | null;
  /** Cameras with a reliable, downward-looking pose. */
  registeredIndices: number[];
  /** Median horizontal distance from a registered camera to its GPS position. */
  gpsResidualM: number;
}

function countObservations({ cameraIndices }: Tracks, cameraCount: number): Int32Array {
  const counts = new Int32Array(cameraCount);
  for (const cameraIndex of cameraIndices) counts[cameraIndex]++;
  return counts;
}

export function hasEnoughPhotos(usableCount: number, photoCount: number): boolean {
  return usableCount >= MIN_REGISTERED_SHARE * photoCount;
}

/** Decides whether `bundle`, which holds the inliers among `matchedTracks`, is fit for an orthophoto. */
export function assessAlignment({ cameras, tracks }: Bundle, matchedTracks: Tracks, priors: CameraPrior[]): Assessment {
  const inlierCounts = countObservations(tracks, cameras.length);
  const matchedCounts = countObservations(matchedTracks, cameras.length);
  const solvedIndices = [...cameras.keys()].filter(
    (index) => inlierCounts[index] >= Math.max(MIN_PHOTO_INLIER_COUNT, MIN_PHOTO_INLIER_SHARE * matchedCounts[index]),
  );
  const registeredIndices = solvedIndices.filter((index) => cameras[index].rotation[8] > MIN_TILT_COSINE);
  const calculateCameraMedian = (getValue: (index: number) => number): number =>
    calculateMedian(registeredIndices.map(getValue));
  const gpsResidualM = calculateCameraMedian((index) =>
    Math.hypot(cameras[index].center[0] - priors[index].x, cameras[index].center[1] - priors[index].y),
  );
  const [centerX, centerY] = [
    calculateCameraMedian((index) => priors[index].x),
    calculateCameraMedian((index) => priors[index].y),
  ];
  const radiusM = calculateCameraMedian((index) => Math.hypot(priors[index].x - centerX, priors[index].y - centerY));

  const checks: [AlignmentFailure, boolean][] = [
    ['inconsistentGeometry', tracks.cameraIndices.length >= MIN_INLIER_SHARE * matchedTracks.cameraIndices.length],
    ['tooFewMatches', hasEnoughPhotos(solvedIndices.length, cameras.length)],
    ['obliquePhotos', hasEnoughPhotos(registeredIndices.length, cameras.length)],
    ['inconsistentGps', gpsResidualM < Math.min(MAX_MEDIAN_GPS_RESIDUAL_M, MAX_RELATIVE_GPS_RESIDUAL * radiusM)],
  ];
  return { failure: checks.find(([, isPassed]) => !isPassed)?.[0] ?? null, registeredIndices, gpsResidualM };
}
