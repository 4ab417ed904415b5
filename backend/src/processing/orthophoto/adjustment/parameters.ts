import { rotateMatrix } from '../math/vector3.ts';
import type { Camera } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { rankCameras } from '../tiePoints/selectTracks.ts';
import { listObservations, type Tracks } from '../matching/tracks.ts';

/** Rotation around the camera's axes, then its centre. */
export const POSE_SIZE = 6;
/** Logarithm of the focal length, k1 and k2. */
export const LENS_SIZE = 3;

export interface ParameterLayout {
  /** Ascending indices of each camera's pose and lens parameters in the camera system. Lenses follow all poses. */
  cameraParameters: Int32Array[];
  /** Skyline profile of the system: cameras are coupled when they share a track. */
  firstColumns: Int32Array;
}

export function createParameterLayout(priors: CameraPrior[], tracks: Tracks): ParameterLayout {
  const poseOffsets = rankCameras(priors).map((rank) => POSE_SIZE * rank);
  const lensOffsets = priors.map((prior) => POSE_SIZE * priors.length + LENS_SIZE * prior.lensIndex);
  const firstColumns = new Int32Array(Math.max(...lensOffsets) + LENS_SIZE);
  for (const offset of poseOffsets) firstColumns[offset] = offset;
  for (let trackIndex = 0; trackIndex < tracks.offsets.length - 1; trackIndex++) {
    const offsets = listObservations(tracks, trackIndex).map((index) => poseOffsets[tracks.cameraIndices[index]]);
    const minOffset = Math.min(...offsets);
    for (const offset of offsets) firstColumns[offset] = Math.min(firstColumns[offset], minOffset);
  }
  for (const offset of poseOffsets) firstColumns.fill(firstColumns[offset], offset, offset + POSE_SIZE);
  const cameraParameters = poseOffsets.map((poseOffset, cameraIndex) =>
    Int32Array.from({ length: POSE_SIZE + LENS_SIZE }, (_, index) =>
      index < POSE_SIZE ? poseOffset + index : lensOffsets[cameraIndex] + index - POSE_SIZE,
    ),
  );
  return { cameraParameters, firstColumns };
}

export function getParameterOffsets(layout: ParameterLayout, cameraIndex: number): { pose: number; lens: number } {
  return { pose: layout.cameraParameters[cameraIndex][0], lens: layout.cameraParameters[cameraIndex][POSE_SIZE] };
}

export function applyCameraStep(cameras: Camera[], layout: ParameterLayout, step: Float64Array): Camera[] {
  return cameras.map(({ widthPx, heightPx, center, rotation, focalPx, k1, k2 }, index) => {
    const { pose, lens } = getParameterOffsets(layout, index);
    return {
      widthPx,
      heightPx,
      center: [center[0] + step[pose + 3], center[1] + step[pose + 4], center[2] + step[pose + 5]],
      rotation: rotateMatrix(rotation, [step[pose], step[pose + 1], step[pose + 2]]),
      focalPx: focalPx * Math.exp(step[lens]),
      k1: k1 + step[lens + 1],
      k2: k2 + step[lens + 2],
    };
  });
}
