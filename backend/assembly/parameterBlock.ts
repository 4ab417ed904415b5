const BLOCK_ROW_BYTES: usize = 48;
const HEADER_BYTES: usize = 16;
export const BLOCK_BYTES: usize = 160;

/** Three rows of six f64 over the `size` camera parameters from `firstParameter`. Further columns are 0. */
@unmanaged
export class ParameterBlock {
  firstParameter: i32;
  size: i32;

  @inline getRow(row: i32): usize {
    return changetype<usize>(this) + HEADER_BYTES + row * BLOCK_ROW_BYTES;
  }

  @inline getEntry(row: i32, column: i32): f64 {
    return load<f64>(this.getRow(row) + (column << 3));
  }

  /** `column` is even. */
  @inline getPair(row: i32, column: i32): v128 {
    return v128.load(this.getRow(row) + (column << 3));
  }

  @inline setPair(row: i32, column: i32, pair: v128): void {
    v128.store(this.getRow(row) + (column << 3), pair);
  }

  @inline combineRows(column: i32, x: f64, y: f64, z: f64): v128 {
    return Pair.combine(this.getPair(0, column), x, this.getPair(1, column), y, this.getPair(2, column), z);
  }

  /** Writes the lanes of `pair` to the first two rows. */
  @inline setColumn(column: i32, pair: v128): void {
    v128.store64_lane(this.getRow(0) + (column << 3), pair, 0);
    v128.store64_lane(this.getRow(1) + (column << 3), pair, 1);
  }
}

/** Arithmetic on two f64 lanes. These are methods, because TypeScript has no decorators for functions. */
export class Pair {
  @inline static scale(pair: v128, factor: f64): v128 {
    return f64x2.mul(pair, f64x2.splat(factor));
  }

  @inline static addScaled(sum: v128, pair: v128, factor: f64): v128 {
    return f64x2.add(sum, Pair.scale(pair, factor));
  }

  @inline static combine(first: v128, x: f64, second: v128, y: f64, third: v128, z: f64): v128 {
    return Pair.addScaled(Pair.addScaled(Pair.scale(first, x), second, y), third, z);
  }

  @inline static calculateDotProduct(first: v128, second: v128): f64 {
    const products = f64x2.mul(first, second);
    return f64x2.extract_lane(products, 0) + f64x2.extract_lane(products, 1);
  }
}

/**
 * Adds `sign` × `left`ᵀ × `right` to a skyline matrix, for `left` at or after `right`. It writes all six columns, so
 * each row of the matrix needs five entries of padding after its diagonal.
 */
export function addBlockProduct(
  values: usize,
  rowOffsets: usize,
  left: ParameterBlock,
  right: ParameterBlock,
  sign: f64,
): void {
  const size = left.size;
  const offsets = rowOffsets + (left.firstParameter << 2);
  const columns = values + (right.firstParameter << 3);
  for (let row = 0; row < size; row++) {
    const target = columns + (load<i32>(offsets + (row << 2)) << 3);
    const x = sign * left.getEntry(0, row);
    const y = sign * left.getEntry(1, row);
    const z = sign * left.getEntry(2, row);
    v128.store(target, f64x2.add(v128.load(target), right.combineRows(0, x, y, z)));
    v128.store(target, f64x2.add(v128.load(target, 16), right.combineRows(2, x, y, z)), 16);
    v128.store(target, f64x2.add(v128.load(target, 32), right.combineRows(4, x, y, z)), 32);
  }
}

/** Subtracts `block`ᵀ × (x, y, z) from the f64 `vector` of all camera parameters. */
export function subtractFromVector(vector: usize, block: ParameterBlock, x: f64, y: f64, z: f64): void {
  for (let column = 0; column < block.size; column += 2) {
    const target = vector + ((block.firstParameter + column) << 3);
    v128.store(target, f64x2.sub(v128.load(target), block.combineRows(column, x, y, z)));
  }
}

/** Returns the products of the first two rows of `block` with the f64 `vector` of all camera parameters. */
export function multiplyByVector(block: ParameterBlock, vector: usize): v128 {
  let sums = f64x2.splat(0);
  for (let column = 0; column < block.size; column++) {
    const entries = f64x2(block.getEntry(0, column), block.getEntry(1, column));
    sums = Pair.addScaled(sums, entries, load<f64>(vector + ((block.firstParameter + column) << 3)));
  }
  return sums;
}
