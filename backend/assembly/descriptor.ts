import { multiplyAdd, roundLanes, sumFloatLanes } from './lanes';

// 4 × 4 cells with a pitch of 3 samples, which are one sigma apart. Each cell pools 6 × 6 gradients, which lie between
// the samples. Samples, gradients and their bins are i16.
const PATCH_SIZE = 16;
const CELL_PITCH = 3;
const ROW_BYTES = PATCH_SIZE * 2;
const BIN_COUNT = 8;
const BIN_ROWS_BYTES = BIN_COUNT * ROW_BYTES;
/** 128 values of f32. */
const CELLS_BYTES = 512;
const MAX_NORMALIZED_BIN: f32 = 0.2;
/** Outer cells suffer more from parallax and scale error. */
const OUTER_CELL_WEIGHT: f32 = 0.8;

const addresses = memory.data(PATCH_SIZE * PATCH_SIZE * 4, 16);
const patch = memory.data(PATCH_SIZE * ROW_BYTES + 16, 16);
const gradientBins = memory.data((PATCH_SIZE - 1) * BIN_ROWS_BYTES, 16);
const pooledBins = memory.data(4 * BIN_ROWS_BYTES + 16, 16);
const cellBins = memory.data(CELLS_BYTES, 16);

function roundCoordinates(coordinates: v128, size: i32): v128 {
  return i32x4.min_s(i32x4.max_s(roundLanes(coordinates), i32x4.splat(0)), i32x4.splat(size - 1));
}

/** Takes the nearest pixels, since the image is smooth at the distance between samples. */
function samplePatch(image: usize, width: i32, height: i32, centerX: f32, centerY: f32, stepX: f32, stepY: f32): void {
  const halfSize = f32(PATCH_SIZE - 1) / 2;
  for (let column = 0; column < PATCH_SIZE; column += 4) {
    const offsets = f32x4.add(f32x4.splat(f32(column) - halfSize), f32x4(0, 1, 2, 3));
    let x = multiplyAdd(offsets, f32x4.splat(stepX), f32x4.splat(centerX + halfSize * stepY));
    let y = multiplyAdd(offsets, f32x4.splat(stepY), f32x4.splat(centerY - halfSize * stepX));
    for (let row = 0; row < PATCH_SIZE; row++) {
      const rowStarts = i32x4.mul(inline.always(roundCoordinates(y, height)), i32x4.splat(width));
      const indices = i32x4.add(rowStarts, inline.always(roundCoordinates(x, width)));
      v128.store(
        addresses + ((row * PATCH_SIZE + column) << 2),
        i32x4.add(i32x4.shl(indices, 1), i32x4.splat(i32(image))),
      );
      x = f32x4.sub(x, f32x4.splat(stepY));
      y = f32x4.add(y, f32x4.splat(stepX));
    }
  }
  for (let index = 0; index < PATCH_SIZE * PATCH_SIZE; index++) {
    store<u16>(patch + (index << 1), load<u16>(load<usize>(addresses + (index << 2))));
  }
}

/**
 * Stores the shares of two opposite bins. A bin's share is the gradient's component along the bin minus the absolute
 * component across it, which falls to 0 at 45° and needs no arctangent.
 */
function storeOppositeBins(output: usize, along: v128, across: v128): void {
  const shares = i16x8.sub_sat_u(i16x8.abs(along), i16x8.abs(across));
  const isNegative = i16x8.shr_s(along, 15);
  v128.store(output, v128.andnot(shares, isNegative));
  v128.store(output, v128.and(shares, isNegative), ROW_BYTES);
}

/** Splits each gradient between its two nearest bins. The four diagonal bins come last, and lack a factor of √2. */
function binGradients(): void {
  for (let row = 0; row < PATCH_SIZE - 1; row++) {
    for (let offset = 0; offset < ROW_BYTES; offset += 16) {
      const sample = patch + row * ROW_BYTES + offset;
      const falling = i16x8.sub(v128.load(sample, ROW_BYTES + 2), v128.load(sample));
      const rising = i16x8.sub(v128.load(sample, 2), v128.load(sample, ROW_BYTES));
      const x = i16x8.add_sat_s(falling, rising);
      const y = i16x8.sub_sat_s(falling, rising);
      const output = gradientBins + row * BIN_ROWS_BYTES + offset;
      inline.always(storeOppositeBins(output, x, y));
      inline.always(storeOppositeBins(output + 2 * ROW_BYTES, y, x));
      inline.always(storeOppositeBins(output + 4 * ROW_BYTES, falling, rising));
      inline.always(storeOppositeBins(output + 6 * ROW_BYTES, rising, falling));
    }
  }
}

function averageSymmetricRows(start: usize, row: i32): v128 {
  return i16x8.avgr_u(v128.load(start + row * BIN_ROWS_BYTES), v128.load(start + (5 - row) * BIN_ROWS_BYTES));
}

/** Pools the 15 rows into 4, with the weights 1, 3, 4, 4, 3, 1. */
function poolRows(): void {
  for (let cell = 0; cell < 4; cell++) {
    for (let offset = 0; offset < BIN_ROWS_BYTES; offset += 16) {
      const start = gradientBins + CELL_PITCH * cell * BIN_ROWS_BYTES + offset;
      const middle = inline.always(averageSymmetricRows(start, 1));
      const outer = i16x8.avgr_u(middle, i16x8.avgr_u(middle, inline.always(averageSymmetricRows(start, 0))));
      const mean = i16x8.avgr_u(outer, inline.always(averageSymmetricRows(start, 2)));
      v128.store(pooledBins + cell * BIN_ROWS_BYTES + offset, mean);
    }
  }
}

function weighColumns(row: usize, cell: i32): v128 {
  return i32x4.dot_i16x8_s(v128.load(row + 2 * CELL_PITCH * cell), i16x8(1, 3, 4, 4, 3, 1, 0, 0));
}

function addAdjacentLanes(first: v128, second: v128): v128 {
  return i32x4.add(v128.shuffle<i32>(first, second, 0, 2, 4, 6), v128.shuffle<i32>(first, second, 1, 3, 5, 7));
}

/** Pools the 15 columns of each pooled row and bin into 4. */
function poolColumns(): void {
  for (let index = 0; index < 4 * BIN_COUNT; index++) {
    const row = pooledBins + index * ROW_BYTES;
    const sums = addAdjacentLanes(
      addAdjacentLanes(weighColumns(row, 0), weighColumns(row, 1)),
      addAdjacentLanes(weighColumns(row, 2), weighColumns(row, 3)),
    );
    const rowWeight: f32 = index < BIN_COUNT || index >= 3 * BIN_COUNT ? OUTER_CELL_WEIGHT : 1;
    const binWeight: f32 = index % BIN_COUNT < 4 ? 1 : Mathf.SQRT2;
    const weights = f32x4.mul(f32x4(OUTER_CELL_WEIGHT, 1, 1, OUTER_CELL_WEIGHT), f32x4.splat(rowWeight * binWeight));
    v128.store(cellBins + (index << 4), f32x4.mul(f32x4.convert_i32x4_s(sums), weights));
  }
}

function storeRootDescriptor(output: usize): void {
  let squares = f32x4.splat(0);
  for (let offset = 0; offset < CELLS_BYTES; offset += 16) {
    squares = multiplyAdd(v128.load(cellBins + offset), v128.load(cellBins + offset), squares);
  }
  const limit = f32x4.splat(MAX_NORMALIZED_BIN * sqrt(sumFloatLanes(squares)));
  let sums = f32x4.splat(1e-12);
  for (let offset = 0; offset < CELLS_BYTES; offset += 16) {
    sums = f32x4.add(sums, f32x4.pmin(v128.load(cellBins + offset), limit));
  }
  const scale = f32x4.splat(f32(512 * 512) / sumFloatLanes(sums));
  for (let offset = 0; offset < CELLS_BYTES; offset += 16) {
    const roots = f32x4.sqrt(f32x4.mul(f32x4.pmin(v128.load(cellBins + offset), limit), scale));
    const integers = roundLanes(roots);
    const words = i16x8.narrow_i32x4_s(integers, integers);
    v128.store32_lane(output + (offset >> 2), i8x16.narrow_i16x8_u(words, words), 0);
  }
}

/** Writes a RootSIFT descriptor: 128 bytes with a Euclidean norm of 512. */
export function describeKeypoint(
  image: usize,
  width: i32,
  height: i32,
  x: f32,
  y: f32,
  sigma: f32,
  angle: f32,
  output: usize,
): void {
  samplePatch(image, width, height, x, y, sigma * Mathf.cos(angle), sigma * Mathf.sin(angle));
  binGradients();
  poolRows();
  poolColumns();
  storeRootDescriptor(output);
}
