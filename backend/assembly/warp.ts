import { interpolateLanes, multiplyAdd, roundLanes } from './lanes';
import { ROW_BYTES } from './tile';

// A vertex is 8 f32: source (x, y), blend weight, weight × alpha (255 is opaque), RGB gains, and one unused lane.
// A cell is 5 i32: the byte offset of its first pixel in its RGBA tile, and the indices of its top left, top right,
// bottom left and bottom right vertices. A warped cell is that offset followed by the cell's RGBA rows.
const VERTEX_BYTES = 32;
const CELL_BYTES = 20;

/** Adding 2^23 to a smaller positive float rounds it to an integer in the low bits, faster than a conversion. */
const ROUNDING_OFFSET: f32 = 8_388_608;
const FRACTION_BITS = 7;

// A cell of 4, 8 or 16 pixels a side is warped in short passes, whose values fit in registers. They exchange planes
// with 4 bytes for each pixel, of which the first four correspond to a vertex's first lanes.
const PLANE_BYTES = 4 * 16 * 16;
const PLANES = memory.data(8 * PLANE_BYTES, 16);
const X = 0;
const Y = PLANE_BYTES;
const WEIGHT = 2 * PLANE_BYTES;
const ALPHA = 3 * PLANE_BYTES;
const POINTER = 4 * PLANE_BYTES;
const RED = 5 * PLANE_BYTES;
const GREEN = 6 * PLANE_BYTES;
const BLUE = 7 * PLANE_BYTES;

/** Fills the X, Y, WEIGHT and ALPHA planes from the vertices at the corners. */
function interpolateCorners(topLeft: usize, topRight: usize, bottomLeft: usize, bottomRight: usize, size: i32): void {
  const step = f32x4.splat(1 / f32(size));
  for (let column = 0; column < size; column += 4) {
    const fractions = f32x4.mul(f32x4.add(f32x4.splat(f32(column)), f32x4(0.5, 1.5, 2.5, 3.5)), step);
    for (let lane = 0; lane < 16; lane += 4) {
      const top = interpolateLanes(v128.load32_splat(topLeft + lane), v128.load32_splat(topRight + lane), fractions);
      const bottom = interpolateLanes(
        v128.load32_splat(bottomLeft + lane),
        v128.load32_splat(bottomRight + lane),
        fractions,
      );
      const change = f32x4.mul(f32x4.sub(bottom, top), step);
      let values = multiplyAdd(change, f32x4.splat(0.5), top);
      let pointer = PLANES + lane * (PLANE_BYTES / 4) + 4 * column;
      for (let row = 0; row < size; row++, pointer += 4 * size) {
        v128.store(pointer, values);
        values = f32x4.add(values, change);
      }
    }
  }
}

/** Returns the fraction of each fixed-point lane in both of its halves. */
function spreadFractions(coordinates: v128): v128 {
  const fractions = i32x4.shl(coordinates, 32 - FRACTION_BITS);
  return v128.or(i32x4.shr_u(fractions, 32 - FRACTION_BITS), i32x4.shr_u(fractions, 16 - FRACTION_BITS));
}

/** Fills the POINTER plane with the top left source pixels, and reduces X and Y to their fractions. */
function locateSamples(planeEnd: usize, source: usize, left: f32, top: f32, width: i32, height: i32): void {
  const offset = f32x4.splat(ROUNDING_OFFSET / f32(1 << FRACTION_BITS));
  const offsetX = f32x4.sub(offset, f32x4.splat(left));
  const offsetY = f32x4.sub(offset, f32x4.splat(top));
  const maxX = i32x4.splat((width - 1) << FRACTION_BITS);
  const maxY = i32x4.splat((height - 1) << FRACTION_BITS);
  const widths = i32x4.splat(width);
  const sources = i32x4.splat(i32(source));
  for (let pixel = PLANES; pixel < planeEnd; pixel += 16) {
    const x = i32x4.min_s(i32x4.sub(i32x4.max_s(f32x4.add(v128.load(pixel, X), offsetX), offset), offset), maxX);
    const y = i32x4.min_s(i32x4.sub(i32x4.max_s(f32x4.add(v128.load(pixel, Y), offsetY), offset), offset), maxY);
    const indices = i32x4.add(i32x4.mul(i32x4.shr_u(y, FRACTION_BITS), widths), i32x4.shr_u(x, FRACTION_BITS));
    v128.store(pixel, i32x4.add(i32x4.add(sources, indices), i32x4.shl(indices, 1)), POINTER);
    v128.store(pixel, spreadFractions(x), X);
    v128.store(pixel, spreadFractions(y), Y);
  }
}

function loadPixelPairs(first: usize, second: usize): v128 {
  return v128.load64_lane(second, v128.load64_zero(first), 1);
}

function interpolateBytes(start: v128, end: v128, fractions: v128): v128 {
  return i16x8.add(i16x8.shl(start, FRACTION_BITS), i16x8.mul(i16x8.sub(end, start), fractions));
}

function interpolateWords(start: v128, end: v128, fractions: v128): v128 {
  return i16x8.add(start, i16x8.q15mulr_sat_s(i16x8.sub(end, start), i16x8.shl(fractions, 15 - FRACTION_BITS)));
}

/** Fills the high 16 bits of the RED, GREEN and BLUE planes with bilinear samples, which have FRACTION_BITS. */
function sampleSource(planeEnd: usize, rowBytes: i32): void {
  // V8 would rebuild a constant in each iteration.
  const evenBytes = v128.load32_splat(memory.data<i32>([0x00ff00ff]));
  for (let pixel = PLANES; pixel < planeEnd; pixel += 16) {
    const first = load<usize>(pixel, POINTER);
    const second = load<usize>(pixel, POINTER + 4);
    const third = load<usize>(pixel, POINTER + 8);
    const fourth = load<usize>(pixel, POINTER + 12);
    const upperLow = loadPixelPairs(first, second);
    const upperHigh = loadPixelPairs(third, fourth);
    const lowerLow = loadPixelPairs(first + rowBytes, second + rowBytes);
    const lowerHigh = loadPixelPairs(third + rowBytes, fourth + rowBytes);
    // A head is a source pixel and the red of the next one, whose green and blue start the tail.
    const upperHeads = v128.shuffle<i32>(upperLow, upperHigh, 0, 2, 4, 6);
    const upperTails = v128.shuffle<i32>(upperLow, upperHigh, 1, 3, 5, 7);
    const lowerHeads = v128.shuffle<i32>(lowerLow, lowerHigh, 0, 2, 4, 6);
    const lowerTails = v128.shuffle<i32>(lowerLow, lowerHigh, 1, 3, 5, 7);

    const fractionsY = v128.load(pixel, Y);
    const redBlue = interpolateBytes(v128.and(upperHeads, evenBytes), v128.and(lowerHeads, evenBytes), fractionsY);
    const greenNextRed = interpolateBytes(i16x8.shr_u(upperHeads, 8), i16x8.shr_u(lowerHeads, 8), fractionsY);
    const nextGreen = interpolateBytes(v128.and(upperTails, evenBytes), v128.and(lowerTails, evenBytes), fractionsY);
    const nextBlue = interpolateBytes(i16x8.shr_u(upperTails, 8), i16x8.shr_u(lowerTails, 8), fractionsY);
    const nextRedBlue = v128.or(i32x4.shr_u(greenNextRed, 16), i32x4.shl(nextBlue, 16));

    const fractionsX = v128.load(pixel, X);
    const redBlueSamples = interpolateWords(redBlue, nextRedBlue, fractionsX);
    v128.store(pixel, i32x4.shl(redBlueSamples, 16), RED);
    v128.store(pixel, i32x4.shl(interpolateWords(greenNextRed, nextGreen, fractionsX), 16), GREEN);
    v128.store(pixel, redBlueSamples, BLUE);
  }
}

/**
 * A gain multiplies value / (white − value), so highlights are compressed and not clipped. That makes the result
 * sample / (slope × sample + intercept).
 */
function applyGain(samples: v128, slope: v128, intercept: v128): v128 {
  const values = f32x4.convert_i32x4_s(i32x4.shr_u(samples, 16));
  return f32x4.div(values, multiplyAdd(slope, values, intercept));
}

function roundToWords(low: v128, high: v128): v128 {
  return i16x8.narrow_i32x4_s(roundLanes(low), roundLanes(high));
}

/** Writes the planes as RGBA, with `gains` and the weights applied. */
function writePixels(planeEnd: usize, gains: v128, whiteLevel: f32, output: usize): void {
  const slopes = f32x4.div(f32x4.sub(gains, f32x4.splat(1)), f32x4.mul(gains, f32x4.splat(whiteLevel)));
  const intercepts = f32x4.div(f32x4.splat(f32(1 << FRACTION_BITS)), gains);
  for (let pixel = PLANES; pixel < planeEnd; pixel += 16, output += 16) {
    const red = applyGain(
      v128.load(pixel, RED),
      v128.shuffle<f32>(slopes, slopes, 0, 0, 0, 0),
      v128.shuffle<f32>(intercepts, intercepts, 0, 0, 0, 0),
    );
    const green = applyGain(
      v128.load(pixel, GREEN),
      v128.shuffle<f32>(slopes, slopes, 1, 1, 1, 1),
      v128.shuffle<f32>(intercepts, intercepts, 1, 1, 1, 1),
    );
    const blue = applyGain(
      v128.load(pixel, BLUE),
      v128.shuffle<f32>(slopes, slopes, 2, 2, 2, 2),
      v128.shuffle<f32>(intercepts, intercepts, 2, 2, 2, 2),
    );
    const weights = v128.load(pixel, WEIGHT);
    const bytes = i8x16.narrow_i16x8_u(
      roundToWords(f32x4.mul(red, weights), f32x4.mul(green, weights)),
      roundToWords(f32x4.mul(blue, weights), v128.load(pixel, ALPHA)),
    );
    v128.store(output, v128.shuffle<u8>(bytes, bytes, 0, 4, 8, 12, 1, 5, 9, 13, 2, 6, 10, 14, 3, 7, 11, 15));
  }
}

/**
 * Resamples the RGB image `source` in each of `cells`, and writes the warped cells to `output`. `source` is the region
 * of a photo that starts at (left, top), and needs one row and 8 bytes of padding.
 */
export function warpCells(
  source: usize,
  left: f32,
  top: f32,
  width: i32,
  height: i32,
  vertices: usize,
  cells: usize,
  cellCount: i32,
  cellSize: i32,
  whiteLevel: f32,
  output: usize,
): void {
  const pixelBytes = 4 * cellSize * cellSize;
  for (let cell = cells; cell < cells + cellCount * CELL_BYTES; cell += CELL_BYTES, output += 4 + pixelBytes) {
    const topLeft = vertices + load<i32>(cell, 4) * VERTEX_BYTES;
    const topRight = vertices + load<i32>(cell, 8) * VERTEX_BYTES;
    const bottomLeft = vertices + load<i32>(cell, 12) * VERTEX_BYTES;
    const bottomRight = vertices + load<i32>(cell, 16) * VERTEX_BYTES;
    // Gains change so slowly that those of the centre serve the whole cell.
    const gains = interpolateLanes(v128.load(topLeft, 16), v128.load(bottomRight, 16), f32x4.splat(0.5));
    interpolateCorners(topLeft, topRight, bottomLeft, bottomRight, cellSize);
    locateSamples(PLANES + pixelBytes, source, left, top, width, height);
    sampleSource(PLANES + pixelBytes, 3 * width);
    store<i32>(output, load<i32>(cell));
    writePixels(PLANES + pixelBytes, gains, whiteLevel, output + 4);
  }
}

/** Adds `cellCount` warped cells to the RGBA `tile`. */
export function accumulateCells(cells: usize, cellCount: i32, cellSize: i32, tile: usize): void {
  for (let index = 0; index < cellCount; index++) {
    let rowStart = tile + load<i32>(cells);
    cells += 4;
    for (let row = 0; row < cellSize; row++, rowStart += ROW_BYTES) {
      for (let pixel = rowStart; pixel < rowStart + 4 * cellSize; pixel += 16, cells += 16) {
        v128.store(pixel, i8x16.add_sat_u(v128.load(pixel), v128.load(cells)));
      }
    }
  }
}
