import { BLOCK_BYTES, Pair, ParameterBlock } from './parameterBlock';

/** The f64 record that packCameras writes. The rotation's rows are the right, down and forward axes. */
@unmanaged
class Camera {
  centerX: f64;
  centerY: f64;
  centerZ: f64;
  rightX: f64;
  rightY: f64;
  rightZ: f64;
  downX: f64;
  downY: f64;
  downZ: f64;
  forwardX: f64;
  forwardY: f64;
  forwardZ: f64;
  focalPx: f64;
  k1: f64;
  k2: f64;
  maxSquaredRadius: f64;
  minDepth: f64;
  poseParameter: f64;
  lensParameter: f64;
}

/** The 32-bit record that packBundle writes. The pointers are to the arrays of the same names in TypeScript. */
@unmanaged
export class Bundle {
  trackCount: i32;
  offsets: usize;
  cameraIndices: usize;
  imagePoints: usize;
  positions: usize;
  cameras: usize;

  @inline getFirstObservation(track: i32): i32 {
    return load<i32>(this.offsets + (track << 2));
  }
}

/** Each field has a lane for the image's x and one for its y. */
@unmanaged
class PointJacobian {
  residual: v128;
  byX: v128;
  byY: v128;
  byZ: v128;
}

// The outputs of evaluateObservation. The blocks have a row for the image's x, one for its y and one of zeros.
export const pointJacobian = changetype<PointJacobian>(memory.data(offsetof<PointJacobian>()));
export const poseJacobian = changetype<ParameterBlock>(memory.data(i32(BLOCK_BYTES)));
export const lensJacobian = changetype<ParameterBlock>(memory.data(i32(BLOCK_BYTES)));

/**
 * Returns the squared reprojection error in units of `lossScalePx`. With `isLinearized`, also sets the Jacobians,
 * weighted for the Cauchy loss.
 */
export function evaluateObservation(
  bundle: Bundle,
  track: i32,
  observation: i32,
  lossScalePx: f64,
  isLinearized: bool,
): f64 {
  const camera = changetype<Camera>(
    bundle.cameras + offsetof<Camera>() * load<u16>(bundle.cameraIndices + (observation << 1)),
  );
  const position = bundle.positions + 24 * track;
  const offsetX = load<f64>(position) - camera.centerX;
  const offsetY = load<f64>(position, 8) - camera.centerY;
  const offsetZ = load<f64>(position, 16) - camera.centerZ;
  const depth = camera.forwardX * offsetX + camera.forwardY * offsetY + camera.forwardZ * offsetZ;
  const inverseDepth = 1 / max(camera.minDepth, depth);
  const u = (camera.rightX * offsetX + camera.rightY * offsetY + camera.rightZ * offsetZ) * inverseDepth;
  const v = (camera.downX * offsetX + camera.downY * offsetY + camera.downZ * offsetZ) * inverseDepth;
  const squaredRadius = u * u + v * v;
  const limited = min(squaredRadius, camera.maxSquaredRadius);
  const scale = camera.focalPx * (1 + limited * (camera.k1 + limited * camera.k2));
  const observed = f64x2.promote_low_f32x4(v128.load64_zero(bundle.imagePoints + (observation << 3)));
  const error = f64x2.sub(Pair.scale(f64x2(u, v), scale), observed);
  const squaredError = Pair.calculateDotProduct(error, error) / (lossScalePx * lossScalePx);
  if (!isLinearized) return squaredError;

  const weight = depth > camera.minDepth ? 1 / sqrt(1 + squaredError) : 0;
  const coordinates = Pair.scale(f64x2(u, v), weight);
  const scaleSlope = 2 * camera.focalPx * (camera.k1 + 2 * camera.k2 * squaredRadius);
  // Derivatives by the point's coordinates in the camera frame, multiplied by the depth.
  const byU = Pair.addScaled(f64x2(weight * scale, 0), coordinates, scaleSlope * u);
  const byV = Pair.addScaled(f64x2(0, weight * scale), coordinates, scaleSlope * v);
  const byW = Pair.addScaled(Pair.scale(byU, -u), byV, -v);

  pointJacobian.residual = Pair.scale(error, weight);
  pointJacobian.byX = Pair.scale(
    Pair.combine(byU, camera.rightX, byV, camera.downX, byW, camera.forwardX),
    inverseDepth,
  );
  pointJacobian.byY = Pair.scale(
    Pair.combine(byU, camera.rightY, byV, camera.downY, byW, camera.forwardY),
    inverseDepth,
  );
  pointJacobian.byZ = Pair.scale(
    Pair.combine(byU, camera.rightZ, byV, camera.downZ, byW, camera.forwardZ),
    inverseDepth,
  );

  poseJacobian.firstParameter = i32(camera.poseParameter);
  poseJacobian.size = 6;
  poseJacobian.setColumn(0, f64x2.sub(Pair.scale(byW, v), byV));
  poseJacobian.setColumn(1, Pair.addScaled(byU, byW, -u));
  poseJacobian.setColumn(2, Pair.addScaled(Pair.scale(byV, u), byU, -v));
  poseJacobian.setColumn(3, f64x2.neg(pointJacobian.byX));
  poseJacobian.setColumn(4, f64x2.neg(pointJacobian.byY));
  poseJacobian.setColumn(5, f64x2.neg(pointJacobian.byZ));

  lensJacobian.firstParameter = i32(camera.lensParameter);
  lensJacobian.size = 3;
  lensJacobian.setColumn(0, Pair.scale(coordinates, scale));
  lensJacobian.setColumn(1, Pair.scale(coordinates, camera.focalPx * squaredRadius));
  lensJacobian.setColumn(2, Pair.scale(coordinates, camera.focalPx * squaredRadius * squaredRadius));
  return squaredError;
}

/** Sum of the Cauchy costs of all reprojection errors, in px². */
export function calculateReprojectionCost(bundle: Bundle, lossScalePx: f64): f64 {
  let cost: f64 = 0;
  for (let track = 0, observation = 0; track < bundle.trackCount; track++) {
    for (; observation < bundle.getFirstObservation(track + 1); observation++) {
      cost += Math.log(1 + evaluateObservation(bundle, track, observation, lossScalePx, false));
    }
  }
  return cost * lossScalePx * lossScalePx;
}
