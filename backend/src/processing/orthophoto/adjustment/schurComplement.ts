import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { allocateSkylineMatrix, type SkylineMatrix } from '../math/skylineMatrix.ts';
import { calculateMaxSquaredRadius, type Camera, MIN_DEPTH_M } from '../cameras/camera.ts';
import type { TiePoints } from '../tiePoints/triangulation.ts';
import { type ParameterLayout, POSE_SIZE } from './parameters.ts';

export interface Bundle extends TiePoints {
  cameras: Camera[];
}

/** Normal equations of the camera parameters: matrix × step = vector. */
export interface CameraSystem {
  layout: ParameterLayout;
  matrix: SkylineMatrix;
  vector: Float64Array;
}

// Sizes of the kernel's Camera and ParameterBlock.
const CAMERA_RECORD_LENGTH = 19;
const BLOCK_BYTES = 160;

/** The system is valid until the enclosing `runWithKernelMemory` returns. */
export function allocateCameraSystem(layout: ParameterLayout): CameraSystem {
  return {
    layout,
    matrix: allocateSkylineMatrix(layout.firstColumns, POSE_SIZE - 1),
    vector: allocateArray(Float64Array, layout.firstColumns.length).fill(0),
  };
}

function packCameras(cameras: Camera[], { poseOffsets, lensOffsets }: ParameterLayout): number {
  const records = allocateArray(Float64Array, CAMERA_RECORD_LENGTH * cameras.length);
  cameras.forEach((camera, index) => {
    const { center, rotation, focalPx, k1, k2 } = camera;
    const limits = [calculateMaxSquaredRadius(camera), MIN_DEPTH_M];
    const record = center.concat(rotation, focalPx, k1, k2, limits, poseOffsets[index], lensOffsets[index]);
    records.set(record, CAMERA_RECORD_LENGTH * index);
  });
  return records.byteOffset;
}

/** Copies `bundle` to kernel memory. Returns the pointer to the kernel's Bundle, and the copy of the positions. */
function packBundle(bundle: Bundle, layout: ParameterLayout): { pointer: number; positions: Float64Array } {
  const { offsets, cameraIndices, imagePoints } = bundle.tracks;
  const positions = allocateArray(Float64Array, bundle.positions.length);
  positions.set(bundle.positions);
  const trackPointers = [offsets, cameraIndices, imagePoints].map((array) => copyToKernelMemory(array));
  const record = Int32Array.of(
    offsets.length - 1,
    ...trackPointers,
    positions.byteOffset,
    packCameras(bundle.cameras, layout),
  );
  return { pointer: copyToKernelMemory(record), positions };
}

/** Sum of the Cauchy costs of all reprojection errors, in px². */
export function calculateReprojectionCost({ layout }: CameraSystem, bundle: Bundle, lossScalePx: number): number {
  return runWithKernelMemory(() =>
    getKernels().calculateReprojectionCost(packBundle(bundle, layout).pointer, lossScalePx),
  );
}

/** Adds the reprojection errors to the system, with the points eliminated by the Schur complement. */
export function addReprojectionErrors(
  { layout, matrix, vector }: CameraSystem,
  bundle: Bundle,
  lossScalePx: number,
): void {
  runWithKernelMemory(() =>
    getKernels().addReprojectionErrors(
      packBundle(bundle, layout).pointer,
      lossScalePx,
      matrix.values.byteOffset,
      copyToKernelMemory(matrix.rowOffsets),
      vector.byteOffset,
      allocateArray(Uint8Array, 2 * BLOCK_BYTES * bundle.cameras.length).byteOffset,
    ),
  );
}

/** Back-substitution: returns the point positions that go with the camera step in the solved system. */
export function applyPointStep({ layout, vector }: CameraSystem, bundle: Bundle, lossScalePx: number): Float64Array {
  return runWithKernelMemory(() => {
    const { pointer, positions } = packBundle(bundle, layout);
    getKernels().applyPointStep(pointer, lossScalePx, vector.byteOffset);
    return positions.slice();
  });
}
