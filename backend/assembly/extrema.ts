const BORDER_PX = 6;
const PIXEL_BYTES = 2;
/** (r + 1)² / r for a principal curvature ratio r of 10. */
const MAX_EDGE_SCORE: f32 = 12.1;

function loadDifference(pixel: usize, levelBytes: i32): f32 {
  return f32(i32(load<i16>(pixel + levelBytes)) - i32(load<i16>(pixel)));
}

function loadDifferences(pixel: usize, levelBytes: i32): v128 {
  return i16x8.sub(v128.load(pixel + levelBytes), v128.load(pixel));
}

/** Maximum of three horizontally adjacent differences, complemented in the lanes where `signs` is set. */
function findRowMaximum(pixel: usize, levelBytes: i32, signs: v128): v128 {
  const left = v128.xor(loadDifferences(pixel - PIXEL_BYTES, levelBytes), signs);
  const right = v128.xor(loadDifferences(pixel + PIXEL_BYTES, levelBytes), signs);
  return i16x8.max_s(i16x8.max_s(left, right), v128.xor(loadDifferences(pixel, levelBytes), signs));
}

/** Maximum of the 3 × 3 window at `pixel`. */
function findWindowMaximum(pixel: usize, rowBytes: i32, levelBytes: i32, signs: v128): v128 {
  const above = inline.always(findRowMaximum(pixel - rowBytes, levelBytes, signs));
  const center = inline.always(findRowMaximum(pixel, levelBytes, signs));
  const below = inline.always(findRowMaximum(pixel + rowBytes, levelBytes, signs));
  return i16x8.max_s(i16x8.max_s(above, below), center);
}

/** The least value of an extremum at `pixel` within its level. Of equal neighbours, only the first reaches it. */
function findLevelThreshold(pixel: usize, rowBytes: i32, levelBytes: i32, signs: v128): v128 {
  const above = inline.always(findRowMaximum(pixel - rowBytes, levelBytes, signs));
  const below = inline.always(findRowMaximum(pixel + rowBytes, levelBytes, signs));
  const left = v128.xor(loadDifferences(pixel - PIXEL_BYTES, levelBytes), signs);
  const right = v128.xor(loadDifferences(pixel + PIXEL_BYTES, levelBytes), signs);
  return i16x8.max_s(i16x8.add(i16x8.max_s(above, left), i16x8.splat(1)), i16x8.max_s(below, right));
}

function calculateGradient(pixel: usize, step: i32, levelBytes: i32): f32 {
  return 0.5 * (loadDifference(pixel + step, levelBytes) - loadDifference(pixel - step, levelBytes));
}

function calculateCurvature(pixel: usize, step: i32, levelBytes: i32): f32 {
  const sum = loadDifference(pixel + step, levelBytes) + loadDifference(pixel - step, levelBytes);
  return sum - 2 * loadDifference(pixel, levelBytes);
}

function calculateMixedDerivative(pixel: usize, firstStep: i32, secondStep: i32, levelBytes: i32): f32 {
  const after = calculateGradient(pixel + secondStep, firstStep, levelBytes);
  return 0.5 * (after - calculateGradient(pixel - secondStep, firstStep, levelBytes));
}

/** Fits a quadratic at `pixel` and stores its extremum. Returns false for edges and unstable fits. */
function refineExtremum(pixel: usize, x: i32, y: i32, level: i32, rowBytes: i32, levelBytes: i32, output: usize): bool {
  const xx = calculateCurvature(pixel, PIXEL_BYTES, levelBytes);
  const yy = calculateCurvature(pixel, rowBytes, levelBytes);
  const xy = calculateMixedDerivative(pixel, PIXEL_BYTES, rowBytes, levelBytes);
  const cofactorSs = xx * yy - xy * xy;
  if ((xx + yy) * (xx + yy) >= MAX_EDGE_SCORE * cofactorSs) return false;

  const ss = calculateCurvature(pixel, levelBytes, levelBytes);
  const xs = calculateMixedDerivative(pixel, PIXEL_BYTES, levelBytes, levelBytes);
  const ys = calculateMixedDerivative(pixel, rowBytes, levelBytes, levelBytes);
  const gradientX = calculateGradient(pixel, PIXEL_BYTES, levelBytes);
  const gradientY = calculateGradient(pixel, rowBytes, levelBytes);
  const gradientS = calculateGradient(pixel, levelBytes, levelBytes);
  const cofactorXy = xs * ys - xy * ss;
  const cofactorXs = xy * ys - xs * yy;
  const cofactorYs = xy * xs - xx * ys;
  const factor: f32 = -1 / (xs * cofactorXs + ys * cofactorYs + ss * cofactorSs);
  const offsetX = factor * ((yy * ss - ys * ys) * gradientX + cofactorXy * gradientY + cofactorXs * gradientS);
  const offsetY = factor * (cofactorXy * gradientX + (xx * ss - xs * xs) * gradientY + cofactorYs * gradientS);
  const offsetS = factor * (cofactorXs * gradientX + cofactorYs * gradientY + cofactorSs * gradientS);
  if (!(abs(offsetX) < 1.2 && abs(offsetY) < 1.2 && abs(offsetS) < 1)) return false;

  const correction: f32 = 0.5 * (gradientX * offsetX + gradientY * offsetY + gradientS * offsetS);
  store<f32>(output, f32(x) + offsetX);
  store<f32>(output, f32(y) + offsetY, 4);
  store<f32>(output, f32(level) + offsetS, 8);
  store<f32>(output, loadDifference(pixel, levelBytes) + correction, 12);
  return true;
}

/**
 * Finds difference-of-Gaussian extrema in one octave of `levelCount` i16 images that are `levelBytes` apart.
 * Writes f32 (x, y, level, response) for each and returns their count. A bright blob has a negative response.
 */
export function detectExtrema(
  levels: usize,
  levelCount: i32,
  levelBytes: i32,
  width: i32,
  height: i32,
  minResponse: i32,
  output: usize,
  maxCount: i32,
): i32 {
  const rowBytes = width * PIXEL_BYTES;
  const minResponses = i16x8.splat(i16(minResponse));
  let count = 0;
  for (let y = BORDER_PX; y < height - BORDER_PX; y++) {
    for (let level = 1; level < levelCount - 2; level++) {
      for (let x = BORDER_PX; x < width - BORDER_PX; x += 8) {
        const pixel = levels + level * levelBytes + y * rowBytes + x * PIXEL_BYTES;
        const values = loadDifferences(pixel, levelBytes);
        const signs = i16x8.shr_s(values, 15);
        const magnitudes = v128.xor(values, signs);
        let limits = i16x8.max_s(minResponses, inline.always(findLevelThreshold(pixel, rowBytes, levelBytes, signs)));
        if (!v128.any_true(i16x8.ge_s(magnitudes, limits))) continue;
        limits = i16x8.max_s(limits, inline.always(findWindowMaximum(pixel - levelBytes, rowBytes, levelBytes, signs)));
        limits = i16x8.max_s(limits, inline.always(findWindowMaximum(pixel + levelBytes, rowBytes, levelBytes, signs)));
        for (let mask = i16x8.bitmask(i16x8.ge_s(magnitudes, limits)); mask && count < maxCount; mask &= mask - 1) {
          const lane = ctz(mask);
          if (x + lane >= width - BORDER_PX) break;
          const extremum = pixel + lane * PIXEL_BYTES;
          if (refineExtremum(extremum, x + lane, y, level, rowBytes, levelBytes, output + (count << 4))) count++;
        }
      }
    }
  }
  return count;
}
