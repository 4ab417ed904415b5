import type { Point } from '../math/pointIndex.ts';
import type { Vector3 } from '../math/vector3.ts';
import type { ImageSize } from '../photos/decodePhoto.ts';

/** A pinhole camera with radial distortion. Lengths in pixels are feature pixels. */
export interface Camera extends ImageSize {
  /** In the local frame. */
  center: Vector3;
  /** Row-major rotation from the local frame to the camera's: x right, y down and z forward. */
  rotation: number[];
  focalPx: number;
  k1: number;
  k2: number;
}

export const MIN_DEPTH_M = 1;

/** The distortion polynomial folds back beyond the corners, so it is held constant from this squared normalised radius. */
export function calculateMaxSquaredRadius({ widthPx, heightPx, focalPx }: Camera): number {
  return (0.3 * (widthPx * widthPx + heightPx * heightPx)) / (focalPx * focalPx);
}

/** Radial factor at a squared normalised radius. */
function calculateDistortion(camera: Camera, squaredRadius: number): number {
  const limited = Math.min(squaredRadius, calculateMaxSquaredRadius(camera));
  return 1 + limited * (camera.k1 + limited * camera.k2);
}

/** Writes the image position of (x, y, z), in pixels from the image centre, to `output`. */
export function projectPoint(camera: Camera, x: number, y: number, z: number, output: Point): void {
  const { center, rotation } = camera;
  const offsetX = x - center[0];
  const offsetY = y - center[1];
  const offsetZ = z - center[2];
  const depth = Math.max(MIN_DEPTH_M, rotation[6] * offsetX + rotation[7] * offsetY + rotation[8] * offsetZ);
  const u = (rotation[0] * offsetX + rotation[1] * offsetY + rotation[2] * offsetZ) / depth;
  const v = (rotation[3] * offsetX + rotation[4] * offsetY + rotation[5] * offsetZ) / depth;
  const scale = camera.focalPx * calculateDistortion(camera, u * u + v * v);
  output[0] = scale * u;
  output[1] = scale * v;
}

/** Distance in pixels from `imagePoint` to the nearest image edge; negative outside the image. */
export function calculateEdgeDistance(camera: Camera, imagePoint: Point): number {
  return Math.min(camera.widthPx / 2 - Math.abs(imagePoint[0]), camera.heightPx / 2 - Math.abs(imagePoint[1]));
}

/** Unit direction, in the local frame, of the ray through the image position (x, y). */
export function calculateRay(camera: Camera, x: number, y: number): Vector3 {
  const { rotation, focalPx } = camera;
  let scale = 1 / focalPx;
  for (let iteration = 0; iteration < 5; iteration++) {
    scale = 1 / (focalPx * calculateDistortion(camera, scale * scale * (x * x + y * y)));
  }
  const w = 1 / Math.sqrt(1 + scale * scale * (x * x + y * y));
  const u = x * scale * w;
  const v = y * scale * w;
  return [
    rotation[0] * u + rotation[3] * v + rotation[6] * w,
    rotation[1] * u + rotation[4] * v + rotation[7] * w,
    rotation[2] * u + rotation[5] * v + rotation[8] * w,
  ];
}

/** Point of the ray through the image position (x, y) that is `heightM` below the camera. */
export function intersectGround(camera: Camera, x: number, y: number, heightM: number): Vector3 {
  const ray = calculateRay(camera, x, y);
  const distanceM = heightM / Math.max(ray[2], 0.3);
  return [camera.center[0] + distanceM * ray[0], camera.center[1] + distanceM * ray[1], camera.center[2] + heightM];
}

/** Rotation of a camera that looks straight down, with its top edge `headingRad` clockwise from north. */
export function createNadirRotation(headingRad: number): number[] {
  return [Math.cos(headingRad), Math.sin(headingRad), 0, -Math.sin(headingRad), Math.cos(headingRad), 0, 0, 0, 1];
}
