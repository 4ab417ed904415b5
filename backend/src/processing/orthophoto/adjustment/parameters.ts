import { rotateMatrix } from '../math/vector3.ts';
import type { Camera } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { rankCameras } from '../tiePoints/selectTracks.ts';
import type { Tracks } from '../matching/tracks.ts';

/** Rotation around the camera's axes, then its centre. */
export const POSE_SIZE = 6;
/** Logarithm of the focal length, k1 and k2. */
const LENS_SIZE = 3;

export interface ParameterLayout {
  /** Index in the camera system of each camera's first pose parameter. */
  poseOffsets: number[];
  /** The same for its lens. Lenses follow all poses. */
  lensOffsets: number[];
  /** Skyline profile of the system: cameras are coupled when they share a track. */
  firstColumns: Int32Array;
}

export function createParameterLayout(priors: CameraPrior[], { offsets, cameraIndices }: Tracks): ParameterLayout {
  const poseOffsets = rankCameras(priors).map((rank) => POSE_SIZE * rank);
  const lensOffsets = priors.map((prior) => POSE_SIZE * priors.length + LENS_SIZE * prior.lensIndex);
  const firstColumns = new Int32Array(Math.max(...lensOffsets) + LENS_SIZE);
  for (const offset of poseOffsets) firstColumns[offset] = offset;
  for (let trackIndex = 0; trackIndex < offsets.length - 1; trackIndex++) {
    let minOffset = firstColumns.length;
    for (let index = offsets[trackIndex]; index < offsets[trackIndex + 1]; index++) {
      minOffset = Math.min(minOffset, poseOffsets[cameraIndices[index]]);
    }
    for (let index = offsets[trackIndex]; index < offsets[trackIndex + 1]; index++) {
      const offset = poseOffsets[cameraIndices[index]];
      firstColumns[offset] = Math.min(firstColumns[offset], minOffset);
    }
  }
  for (const offset of poseOffsets) firstColumns.fill(firstColumns[offset], offset, offset + POSE_SIZE);
  return { poseOffsets, lensOffsets, firstColumns };
}

export function applyCameraStep(cameras: Camera[], layout: ParameterLayout, step: Float64Array): Camera[] {
  return cameras.map(({ widthPx, heightPx, center, rotation, focalPx, k1, k2 }, index) => {
    const [pose, lens] = [layout.poseOffsets[index], layout.lensOffsets[index]];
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
