import { interpolateLanes, multiplyAdd, sumFloatLanes } from './lanes';

// 4 × 4 cells with a pitch of 4 samples. Each cell pools 8 × 8 samples, which makes 20 gradients a side.
const GRADIENT_SIZE = 20;
const PATCH_SIZE = GRADIENT_SIZE + 2;
const PATCH_ROW_BYTES = 24 * 4;
const SAMPLE_STEP_SIGMAS: f32 = 0.75;
/** 8 orientation bins of f32. */
const BINS_BYTES = 32;
const CELLS_BYTES = 16 * BINS_BYTES;
const MAX_NORMALIZED_BIN: f32 = 0.2;

const patch = memory.data(PATCH_SIZE * PATCH_ROW_BYTES, 16);
const sampleBins = memory.data(GRADIENT_SIZE * BINS_BYTES, 16);
const rowBins = memory.data(GRADIENT_SIZE * 4 * BINS_BYTES, 16);
const cellBins = memory.data(CELLS_BYTES, 16);

/** Interpolates between the floats at each lane of `addresses` and their right neighbours. */
function interpolateRow(addresses: v128, fractions: v128): v128 {
  const low = v128.load64_lane(i32x4.extract_lane(addresses, 1), v128.load64_zero(i32x4.extract_lane(addresses, 0)), 1);
  const high = v128.load64_lane(
    i32x4.extract_lane(addresses, 3),
    v128.load64_zero(i32x4.extract_lane(addresses, 2)),
    1,
  );
  return interpolateLanes(
    v128.shuffle<f32>(low, high, 0, 2, 4, 6),
    v128.shuffle<f32>(low, high, 1, 3, 5, 7),
    fractions,
  );
}

function clampCoordinates(coordinates: v128, size: i32): v128 {
  return f32x4.pmin(f32x4.pmax(coordinates, f32x4.splat(0)), f32x4.splat(f32(size) - 1.01));
}

function samplePatch(image: usize, width: i32, height: i32, centerX: f32, centerY: f32, stepX: f32, stepY: f32): void {
  const halfSize = f32(PATCH_SIZE - 1) / 2;
  for (let row = 0; row < PATCH_SIZE; row++) {
    const rowX = f32x4.splat(centerX - (f32(row) - halfSize) * stepY);
    const rowY = f32x4.splat(centerY + (f32(row) - halfSize) * stepX);
    for (let column = 0; column < PATCH_SIZE; column += 4) {
      const offsets = f32x4.add(f32x4.splat(f32(column) - halfSize), f32x4(0, 1, 2, 3));
      const x = clampCoordinates(multiplyAdd(offsets, f32x4.splat(stepX), rowX), width);
      const y = clampCoordinates(multiplyAdd(offsets, f32x4.splat(stepY), rowY), height);
      const left = f32x4.floor(x);
      const top = f32x4.floor(y);
      const indices = i32x4.trunc_sat_f32x4_s(multiplyAdd(top, f32x4.splat(f32(width)), left));
      const addresses = i32x4.add(i32x4.shl(indices, 2), i32x4.splat(i32(image)));
      const upper = inline.always(interpolateRow(addresses, f32x4.sub(x, left)));
      const lower = inline.always(interpolateRow(i32x4.add(addresses, i32x4.splat(width << 2)), f32x4.sub(x, left)));
      v128.store(patch + row * PATCH_ROW_BYTES + (column << 2), interpolateLanes(upper, lower, f32x4.sub(y, top)));
    }
  }
}

/**
 * Splits each gradient of a patch row between its two nearest bins. A bin's share is the gradient's component
 * along the bin minus the absolute component across it, which falls to 0 at 45° and needs no arctangent.
 */
function binGradients(row: i32): void {
  const cosines = f32x4(1, 0.70710678, 0, -0.70710678);
  const sines = f32x4(0, 0.70710678, 1, 0.70710678);
  const zero = f32x4.splat(0);
  for (let column = 0; column < GRADIENT_SIZE; column++) {
    const sample = patch + (row + 1) * PATCH_ROW_BYTES + ((column + 1) << 2);
    const x = f32x4.splat(load<f32>(sample + 4) - load<f32>(sample - 4));
    const y = f32x4.splat(load<f32>(sample + PATCH_ROW_BYTES) - load<f32>(sample - PATCH_ROW_BYTES));
    const along = multiplyAdd(x, cosines, f32x4.mul(y, sines));
    const across = f32x4.abs(f32x4.sub(f32x4.mul(y, cosines), f32x4.mul(x, sines)));
    v128.store(sampleBins + column * BINS_BYTES, f32x4.pmax(f32x4.sub(along, across), zero));
    v128.store(sampleBins + column * BINS_BYTES, f32x4.pmax(f32x4.sub(f32x4.sub(zero, along), across), zero), 16);
  }
}

function addSymmetricTaps(source: usize, strideBytes: i32, tap: i32): v128 {
  return f32x4.add(v128.load(source + tap * strideBytes), v128.load(source + (7 - tap) * strideBytes));
}

/** Pools 20 records of `strideBytes` into 4 with triangular weights. */
function poolBins(source: usize, output: usize, strideBytes: i32): void {
  for (let cell = 0; cell < 4; cell++) {
    // Outer cells suffer more from parallax and scale error.
    const cellWeight = f32x4.splat(cell === 0 || cell === 3 ? 0.8 : 1);
    for (let offset = 0; offset < strideBytes; offset += 16) {
      const start = source + 4 * cell * strideBytes + offset;
      let sum = addSymmetricTaps(start, strideBytes, 0);
      sum = multiplyAdd(addSymmetricTaps(start, strideBytes, 1), f32x4.splat(3), sum);
      sum = multiplyAdd(addSymmetricTaps(start, strideBytes, 2), f32x4.splat(5), sum);
      sum = multiplyAdd(addSymmetricTaps(start, strideBytes, 3), f32x4.splat(7), sum);
      v128.store(output + cell * strideBytes + offset, f32x4.mul(sum, cellWeight));
    }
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
    const integers = i32x4.trunc_sat_f32x4_s(f32x4.nearest(roots));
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
  const step = SAMPLE_STEP_SIGMAS * sigma;
  samplePatch(image, width, height, x, y, step * Mathf.cos(angle), step * Mathf.sin(angle));
  for (let row = 0; row < GRADIENT_SIZE; row++) {
    binGradients(row);
    inline.always(poolBins(sampleBins, rowBins + row * 4 * BINS_BYTES, BINS_BYTES));
  }
  poolBins(rowBins, cellBins, 4 * BINS_BYTES);
  storeRootDescriptor(output);
}
