import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { adjustBundle } from '../adjustment/adjustBundle.ts';
import { estimatePriorSigmas, getInitialPriorSigmas } from '../adjustment/priorSigmas.ts';
import type { Bundle } from '../adjustment/schurComplement.ts';
import { removeAltitudeJumps } from '../cameras/altitudeJumps.ts';
import { type Camera, intersectGround } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { selectTracks } from '../tiePoints/selectTracks.ts';
import type { Tracks } from '../matching/tracks.ts';
import { calculateMedianErrorPx, type TiePoints, triangulateTracks } from '../tiePoints/triangulation.ts';
import { estimateBlockTilt, removeBlockTilt } from './altitudeHold.ts';

/** An unknown tilt of 5° moves image points by 100 px. */
const INITIAL_LOSS_SCALE_PX = 50;
const COARSE_LOSS_SCALE_PX = 3;
const FINE_LOSS_SCALE_PX = 1;
const COARSE_OBSERVATIONS_PER_CELL = 2;
const FINE_OBSERVATIONS_PER_CELL = 6;
/** Most tracks of a sparsely matched survey join only two photos, so it needs more of them to be as stiff. */
const SPARSE_OBSERVATIONS_PER_CELL = 16;
const MAX_SPARSE_OBSERVATIONS_PER_PHOTO = 2000;
const MAX_REPROJECTION_ERROR_PX = 2;
/** Larger errors are rarely random, and bend the block even under the Cauchy loss. */
const OUTLIER_TO_MEDIAN_RATIO = 4;

interface FlightAssumptions {
  /** The cameras' mean direction is down. */
  isLevel?: boolean;
  /** The flight was planned at one altitude. */
  holdsAltitude: boolean;
}

/** Triangulation is unreliable while tilts are unknown, so the first estimate of each point is on level ground. */
function initializePointsOnGround(cameras: Camera[], tracks: Tracks, flightHeightM: number): TiePoints {
  const { offsets, cameraIndices, imagePoints } = tracks;
  const positions = new Float64Array(3 * (offsets.length - 1));
  for (let trackIndex = 0; trackIndex < offsets.length - 1; trackIndex++) {
    const observationCount = offsets[trackIndex + 1] - offsets[trackIndex];
    for (let index = offsets[trackIndex]; index < offsets[trackIndex + 1]; index++) {
      const point = intersectGround(
        cameras[cameraIndices[index]],
        imagePoints[2 * index],
        imagePoints[2 * index + 1],
        flightHeightM,
      );
      for (let axis = 0; axis < 3; axis++) positions[3 * trackIndex + axis] += point[axis] / observationCount;
    }
  }
  return { tracks, positions };
}

/**
 * Adjusts the cameras from coarse to fine on subsets of `tracks`, then triangulates all tracks that agree.
 * The returned priors lack the altitudes that were found to be wrong.
 */
export function alignCameras(
  initialCameras: Camera[],
  taggedPriors: CameraPrior[],
  tracks: Tracks,
  flightHeightM: number,
  { isLevel = false, holdsAltitude }: FlightAssumptions,
): Bundle & { priors: CameraPrior[] } {
  let [cameras, priors] = [initialCameras, taggedPriors];
  const adjustCameras = (
    { tracks, positions }: TiePoints,
    lossScalePx: number,
    sigmas = getInitialPriorSigmas(cameras.length, isLevel),
  ): Bundle => {
    const bundle = adjustBundle({ tracks, positions, cameras }, priors, sigmas, lossScalePx);
    cameras = bundle.cameras;
    return bundle;
  };
  const coarseTracks = selectTracks(tracks, priors, COARSE_OBSERVATIONS_PER_CELL);
  const linkedIndices = new Set(coarseTracks.cameraIndices);
  // The initial cameras reveal only large jumps, and the adjusted ones reveal the rest.
  priors = removeAltitudeJumps(priors, cameras, linkedIndices);
  adjustCameras(initializePointsOnGround(cameras, coarseTracks, flightHeightM), INITIAL_LOSS_SCALE_PX);
  priors = removeAltitudeJumps(priors, cameras, linkedIndices);
  const coarseBundle = adjustCameras(
    triangulateTracks(cameras, coarseTracks, INITIAL_LOSS_SCALE_PX),
    COARSE_LOSS_SCALE_PX,
  );

  const isSparse = tracks.cameraIndices.length < MAX_SPARSE_OBSERVATIONS_PER_PHOTO * cameras.length;
  const fineTracks = selectTracks(tracks, priors, isSparse ? SPARSE_OBSERVATIONS_PER_CELL : FINE_OBSERVATIONS_PER_CELL);
  const sigmas = estimatePriorSigmas(cameras, priors, isLevel);
  const outlierErrorPx = OUTLIER_TO_MEDIAN_RATIO * calculateMedianErrorPx(cameras, coarseBundle);
  const maxErrorPx = clampValue(outlierErrorPx || Infinity, FINE_LOSS_SCALE_PX, 3 * COARSE_LOSS_SCALE_PX);
  adjustCameras(triangulateTracks(cameras, fineTracks, maxErrorPx), FINE_LOSS_SCALE_PX, sigmas);
  const isLinked = (_: unknown, index: number): boolean => linkedIndices.has(index);
  if (holdsAltitude) {
    cameras = removeBlockTilt(cameras, estimateBlockTilt(cameras.filter(isLinked), priors.filter(isLinked), sigmas));
  }
  return { ...triangulateTracks(cameras, tracks, MAX_REPROJECTION_ERROR_PX), cameras, priors };
}
