import { multiplyAdd, roundLanes } from './lanes';

const BIN_COUNT = 32;
const MIN_SECOND_PEAK_RATIO: f32 = 0.8;
const histogram = memory.data(BIN_COUNT * 4, 16);
const smoothedHistogram = memory.data(BIN_COUNT * 4, 16);

function loadBin(bins: usize, index: i32): f32 {
  return load<f32>(bins + ((index & (BIN_COUNT - 1)) << 2));
}

function addToBin(index: i32, weight: f32): void {
  const bin = histogram + ((index & (BIN_COUNT - 1)) << 2);
  store<f32>(bin, load<f32>(bin) + weight);
}

/** atan2(y, x) in turns, with an error under 0.001. */
function approximateAngles(x: v128, y: v128): v128 {
  const absoluteX = f32x4.abs(x);
  const absoluteY = f32x4.abs(y);
  const larger = f32x4.add(f32x4.pmax(absoluteX, absoluteY), f32x4.splat(1e-12));
  const ratio = f32x4.div(f32x4.pmin(absoluteX, absoluteY), larger);
  let angles = f32x4.mul(ratio, multiplyAdd(ratio, f32x4.splat(-0.0434), f32x4.splat(0.1684)));
  angles = v128.bitselect(f32x4.sub(f32x4.splat(0.25), angles), angles, f32x4.gt(absoluteY, absoluteX));
  angles = v128.bitselect(f32x4.sub(f32x4.splat(0.5), angles), angles, i32x4.shr_s(x, 31));
  return v128.xor(angles, v128.xor(y, absoluteY));
}

/** The f32 differences between every second of the eight i16 pixels at `first` and at `second`. */
function subtractEvenPixels(first: usize, second: usize): v128 {
  return f32x4.convert_i32x4_s(i32x4.shr_s(i32x4.shl(i16x8.sub(v128.load(first), v128.load(second)), 16), 16));
}

/** Samples every second pixel of every second row, which suffices for an image with a sigma of 1.6 px or more. */
function accumulateGradients(image: usize, width: i32, height: i32, centerX: f32, centerY: f32, radius: f32): void {
  const rowBytes = width << 1;
  const falloff = f32x4.splat(-1 / (radius * radius));
  const minX = max(1, i32(centerX - radius) + 1);
  const maxX = min(width - 8, i32(centerX + radius));
  const maxY = min(height - 2, i32(centerY + radius));
  for (let y = max(1, i32(centerY - radius) + 1); y <= maxY; y += 2) {
    const squaredOffsetY = f32x4.splat((f32(y) - centerY) * (f32(y) - centerY));
    for (let x = minX; x <= maxX; x += 8) {
      const pixel = image + y * rowBytes + (x << 1);
      const gradientX = subtractEvenPixels(pixel + 2, pixel - 2);
      const gradientY = subtractEvenPixels(pixel + rowBytes, pixel - rowBytes);
      const offsetX = f32x4.add(f32x4.splat(f32(x) - centerX), f32x4(0, 2, 4, 6));
      const parabola = multiplyAdd(multiplyAdd(offsetX, offsetX, squaredOffsetY), falloff, f32x4.splat(1));
      const window = f32x4.pmax(parabola, f32x4.splat(0));
      const magnitudes = f32x4.sqrt(multiplyAdd(gradientX, gradientX, f32x4.mul(gradientY, gradientY)));
      const weights = f32x4.mul(f32x4.mul(magnitudes, window), f32x4.mul(window, window));
      const angles = approximateAngles(gradientX, gradientY);
      const bins = roundLanes(f32x4.mul(angles, f32x4.splat(f32(BIN_COUNT))));
      addToBin(i32x4.extract_lane(bins, 0), f32x4.extract_lane(weights, 0));
      addToBin(i32x4.extract_lane(bins, 1), f32x4.extract_lane(weights, 1));
      addToBin(i32x4.extract_lane(bins, 2), f32x4.extract_lane(weights, 2));
      addToBin(i32x4.extract_lane(bins, 3), f32x4.extract_lane(weights, 3));
    }
  }
}

/** Index of the highest local maximum above `minValue` other than `excludedIndex`, or -1. */
function findPeak(minValue: f32, excludedIndex: i32): i32 {
  let peakIndex = -1;
  for (let index = 0; index < BIN_COUNT; index++) {
    const value = loadBin(smoothedHistogram, index);
    if (value <= minValue || index === excludedIndex) continue;
    if (value > loadBin(smoothedHistogram, index - 1) && value >= loadBin(smoothedHistogram, index + 1)) {
      minValue = value;
      peakIndex = index;
    }
  }
  return peakIndex;
}

function interpolatePeakAngle(index: i32): f32 {
  const before = loadBin(smoothedHistogram, index - 1);
  const after = loadBin(smoothedHistogram, index + 1);
  const offset: f32 = (0.5 * (before - after)) / (before + after - 2 * loadBin(smoothedHistogram, index));
  const turns = (f32(index) + offset) / f32(BIN_COUNT);
  return (turns - floor(turns)) * 2 * Mathf.PI;
}

/** Writes up to two dominant gradient directions, as f32 radians in [0, 2π], and returns their count. */
export function findOrientations(
  image: usize,
  width: i32,
  height: i32,
  x: f32,
  y: f32,
  sigma: f32,
  output: usize,
): i32 {
  memory.fill(histogram, 0, BIN_COUNT * 4);
  accumulateGradients(image, width, height, x, y, 4.5 * sigma);
  for (let index = 0; index < BIN_COUNT; index++) {
    const near = loadBin(histogram, index - 1) + loadBin(histogram, index + 1);
    const far = loadBin(histogram, index - 2) + loadBin(histogram, index + 2);
    store<f32>(smoothedHistogram + (index << 2), 3 * loadBin(histogram, index) + 2 * near + far);
  }
  const firstPeak = findPeak(0, -1);
  if (firstPeak < 0) return 0;
  store<f32>(output, interpolatePeakAngle(firstPeak));
  const secondPeak = findPeak(MIN_SECOND_PEAK_RATIO * loadBin(smoothedHistogram, firstPeak), firstPeak);
  if (secondPeak < 0) return 1;
  store<f32>(output, interpolatePeakAngle(secondPeak), 4);
  return 2;
}
