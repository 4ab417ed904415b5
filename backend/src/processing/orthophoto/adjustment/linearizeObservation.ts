import { calculateDistortion, type Camera, MIN_DEPTH_M } from '../cameras/camera.ts';
import { calculateCauchyWeight } from './cauchyLoss.ts';
import { LENS_SIZE, POSE_SIZE } from './parameters.ts';

interface JacobianRow {
  residual: number;
  /** Derivatives by the pose and then the lens. */
  byCamera: Float64Array;
  byPoint: Float64Array;
}

export function createJacobianRow(): JacobianRow {
  return { residual: NaN, byCamera: new Float64Array(POSE_SIZE + LENS_SIZE), byPoint: new Float64Array(3) };
}

/** Writes the Cauchy-weighted Jacobian rows of the x and y reprojection errors of `point` to `rows`. */
export function linearizeObservation(
  camera: Camera,
  point: Float64Array,
  observedX: number,
  observedY: number,
  lossScalePx: number,
  rows: JacobianRow[],
): void {
  const { center, rotation, focalPx } = camera;
  const offsetX = point[0] - center[0];
  const offsetY = point[1] - center[1];
  const offsetZ = point[2] - center[2];
  const depth = Math.max(MIN_DEPTH_M, rotation[6] * offsetX + rotation[7] * offsetY + rotation[8] * offsetZ);
  const u = (rotation[0] * offsetX + rotation[1] * offsetY + rotation[2] * offsetZ) / depth;
  const v = (rotation[3] * offsetX + rotation[4] * offsetY + rotation[5] * offsetZ) / depth;
  const squaredRadius = u * u + v * v;
  const scale = focalPx * calculateDistortion(camera, squaredRadius);
  const scaleSlope = 2 * focalPx * (camera.k1 + 2 * camera.k2 * squaredRadius);
  const errorX = scale * u - observedX;
  const errorY = scale * v - observedY;
  const weight =
    depth > MIN_DEPTH_M ? Math.sqrt(calculateCauchyWeight(errorX * errorX + errorY * errorY, lossScalePx)) : 0;

  for (let axis = 0; axis < 2; axis++) {
    const { byCamera, byPoint } = rows[axis];
    const coordinate = weight * (axis === 0 ? u : v);
    // Derivatives by the point's coordinates in the camera frame, multiplied by the depth.
    const byU = coordinate * scaleSlope * u + (axis === 0 ? weight * scale : 0);
    const byV = coordinate * scaleSlope * v + (axis === 1 ? weight * scale : 0);
    const byW = -(byU * u + byV * v);
    byCamera[0] = v * byW - byV;
    byCamera[1] = byU - u * byW;
    byCamera[2] = u * byV - v * byU;
    for (let column = 0; column < 3; column++) {
      byPoint[column] = (byU * rotation[column] + byV * rotation[3 + column] + byW * rotation[6 + column]) / depth;
      byCamera[3 + column] = -byPoint[column];
    }
    byCamera[6] = coordinate * scale;
    byCamera[7] = coordinate * focalPx * squaredRadius;
    byCamera[8] = byCamera[7] * squaredRadius;
    rows[axis].residual = weight * (axis === 0 ? errorX : errorY);
  }
}
