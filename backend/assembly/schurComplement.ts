import {
  addBlockProduct,
  BLOCK_BYTES,
  multiplyByVector,
  Pair,
  ParameterBlock,
  subtractFromVector,
} from './parameterBlock';
import { Bundle, evaluateObservation, lensJacobian, pointJacobian, poseJacobian } from './reprojection';

/** In px²/m². It keeps a point with parallel rays regular. Its sum over all points must stay far below GPS's weight. */
const POINT_DAMPING: f64 = 1e-6;
/** Stops a false match from jumping behind its cameras. */
const MAX_POINT_STEP_M: f64 = 15;

/** Normal equations of one point: the lower triangle of the matrix, and the right-hand side (x, y, z). */
@unmanaged
class PointSystem {
  xx: f64;
  yx: f64;
  yy: f64;
  zx: f64;
  zy: f64;
  zz: f64;
  x: f64;
  y: f64;
  z: f64;

  reset(): void {
    this.xx = this.yy = this.zz = POINT_DAMPING;
    this.yx = this.zx = this.zy = this.x = this.y = this.z = 0;
  }

  /** Adds the current pointJacobian. */
  addObservation(residual: v128): void {
    const byX = pointJacobian.byX;
    const byY = pointJacobian.byY;
    const byZ = pointJacobian.byZ;
    this.xx += Pair.calculateDotProduct(byX, byX);
    this.yx += Pair.calculateDotProduct(byY, byX);
    this.yy += Pair.calculateDotProduct(byY, byY);
    this.zx += Pair.calculateDotProduct(byZ, byX);
    this.zy += Pair.calculateDotProduct(byZ, byY);
    this.zz += Pair.calculateDotProduct(byZ, byZ);
    this.x -= Pair.calculateDotProduct(byX, residual);
    this.y -= Pair.calculateDotProduct(byY, residual);
    this.z -= Pair.calculateDotProduct(byZ, residual);
  }

  /** Replaces the matrix with its Cholesky factor L, with reciprocals on the diagonal, and multiplies (x, y, z) by L⁻¹. */
  factorize(): void {
    this.xx = 1 / sqrt(this.xx);
    this.yx *= this.xx;
    this.zx *= this.xx;
    this.yy = 1 / sqrt(this.yy - this.yx * this.yx);
    this.zy = (this.zy - this.zx * this.yx) * this.yy;
    this.zz = 1 / sqrt(this.zz - this.zx * this.zx - this.zy * this.zy);
    this.x *= this.xx;
    this.y = (this.y - this.yx * this.x) * this.yy;
    this.z = (this.z - this.zx * this.x - this.zy * this.y) * this.zz;
  }

  /** Multiplies `block` by L⁻¹. */
  substituteForward(block: ParameterBlock): void {
    for (let column = 0; column < block.size; column += 2) {
      const x = Pair.scale(block.getPair(0, column), this.xx);
      const y = Pair.scale(Pair.addScaled(block.getPair(1, column), x, -this.yx), this.yy);
      block.setPair(0, column, x);
      block.setPair(1, column, y);
      block.setPair(2, column, Pair.scale(block.combineRows(column, -this.zx, -this.zy, 1), this.zz));
    }
  }
}

const point = changetype<PointSystem>(memory.data(offsetof<PointSystem>()));

/**
 * Adds pointJacobianᵀ × `jacobian` to the block for the same parameters among those from `start` to `end`, or appends
 * one. Returns the new end.
 */
function addCoupling(start: usize, end: usize, jacobian: ParameterBlock): usize {
  while (start < end && changetype<ParameterBlock>(start).firstParameter !== jacobian.firstParameter)
    start += BLOCK_BYTES;
  const coupling = changetype<ParameterBlock>(start);
  const isNew = start === end;
  coupling.firstParameter = jacobian.firstParameter;
  coupling.size = jacobian.size;
  for (let axis = 0; axis < 3; axis++) {
    const byAxis = axis === 0 ? pointJacobian.byX : axis === 1 ? pointJacobian.byY : pointJacobian.byZ;
    for (let column = 0; column < 6; column += 2) {
      let sum = isNew ? f64x2.splat(0) : coupling.getPair(axis, column);
      sum = Pair.addScaled(sum, jacobian.getPair(0, column), f64x2.extract_lane(byAxis, 0));
      coupling.setPair(axis, column, Pair.addScaled(sum, jacobian.getPair(1, column), f64x2.extract_lane(byAxis, 1)));
    }
  }
  return isNew ? end + BLOCK_BYTES : end;
}

/**
 * Adds the reprojection errors to the cameras' normal equations, a padded skyline matrix and the f64 `vector`, with the
 * points eliminated by the Schur complement. `couplings` is scratch memory for two ParameterBlocks a camera.
 */
export function addReprojectionErrors(
  bundle: Bundle,
  lossScalePx: f64,
  values: usize,
  rowOffsets: usize,
  vector: usize,
  couplings: usize,
): void {
  for (let track = 0, observation = 0; track < bundle.trackCount; track++) {
    point.reset();
    let end = couplings;
    for (; observation < bundle.getFirstObservation(track + 1); observation++) {
      evaluateObservation(bundle, track, observation, lossScalePx, true);
      point.addObservation(pointJacobian.residual);
      const residualX = f64x2.extract_lane(pointJacobian.residual, 0);
      const residualY = f64x2.extract_lane(pointJacobian.residual, 1);
      subtractFromVector(vector, poseJacobian, residualX, residualY, 0);
      subtractFromVector(vector, lensJacobian, residualX, residualY, 0);
      addBlockProduct(values, rowOffsets, poseJacobian, poseJacobian, 1);
      addBlockProduct(values, rowOffsets, lensJacobian, poseJacobian, 1);
      addBlockProduct(values, rowOffsets, lensJacobian, lensJacobian, 1);
      end = addCoupling(couplings, addCoupling(couplings, end, lensJacobian), poseJacobian);
    }

    point.factorize();
    for (let pointer = couplings; pointer < end; pointer += BLOCK_BYTES) {
      const coupling = changetype<ParameterBlock>(pointer);
      point.substituteForward(coupling);
      subtractFromVector(vector, coupling, point.x, point.y, point.z);
      for (let otherPointer = couplings; otherPointer <= pointer; otherPointer += BLOCK_BYTES) {
        const other = changetype<ParameterBlock>(otherPointer);
        const isOrdered = other.firstParameter <= coupling.firstParameter;
        addBlockProduct(values, rowOffsets, isOrdered ? coupling : other, isOrdered ? other : coupling, -1);
      }
    }
  }
}

/** Back-substitution: moves the points of `bundle` to go with the f64 `cameraStep`. */
export function applyPointStep(bundle: Bundle, lossScalePx: f64, cameraStep: usize): void {
  for (let track = 0, observation = 0; track < bundle.trackCount; track++) {
    point.reset();
    for (; observation < bundle.getFirstObservation(track + 1); observation++) {
      evaluateObservation(bundle, track, observation, lossScalePx, true);
      const change = f64x2.add(multiplyByVector(poseJacobian, cameraStep), multiplyByVector(lensJacobian, cameraStep));
      point.addObservation(f64x2.add(pointJacobian.residual, change));
    }
    point.factorize();
    const stepZ = point.z * point.zz;
    const stepY = (point.y - point.zy * stepZ) * point.yy;
    const stepX = (point.x - point.yx * stepY - point.zx * stepZ) * point.xx;
    const factor = min(1.0, MAX_POINT_STEP_M / abs(stepZ));
    const position = bundle.positions + 24 * track;
    v128.store(position, Pair.addScaled(v128.load(position), f64x2(stepX, stepY), factor));
    store<f64>(position, load<f64>(position, 16) + factor * stepZ, 16);
  }
}
