const BORDER_PX = 6;
/** (r + 1)² / r for a principal curvature ratio r of 10. */
const MAX_EDGE_SCORE: f32 = 12.1;

function loadDifference(pixel: usize, levelBytes: i32): f32 {
  return load<f32>(pixel + levelBytes) - load<f32>(pixel);
}

function loadDifferences(pixel: usize, levelBytes: i32): v128 {
  return f32x4.sub(v128.load(pixel + levelBytes), v128.load(pixel));
}

/** Maximum of three horizontally adjacent differences, negated in the lanes where `signs` has its sign bit. */
function findRowMaximum(pixel: usize, levelBytes: i32, signs: v128): v128 {
  const left = v128.xor(loadDifferences(pixel - 4, levelBytes), signs);
  const right = v128.xor(loadDifferences(pixel + 4, levelBytes), signs);
  return f32x4.pmax(f32x4.pmax(left, right), v128.xor(loadDifferences(pixel, levelBytes), signs));
}

/** Bit mask of the lanes in which `magnitudes` is not exceeded within the 3 × 3 window at `pixel`. */
function compareWindow(pixel: usize, rowBytes: i32, levelBytes: i32, signs: v128, magnitudes: v128): i32 {
  const above = inline.always(findRowMaximum(pixel - rowBytes, levelBytes, signs));
  const center = inline.always(findRowMaximum(pixel, levelBytes, signs));
  const below = inline.always(findRowMaximum(pixel + rowBytes, levelBytes, signs));
  return i32x4.bitmask(f32x4.ge(magnitudes, f32x4.pmax(f32x4.pmax(above, below), center)));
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
  const xx = calculateCurvature(pixel, 4, levelBytes);
  const yy = calculateCurvature(pixel, rowBytes, levelBytes);
  const xy = calculateMixedDerivative(pixel, 4, rowBytes, levelBytes);
  const cofactorSs = xx * yy - xy * xy;
  if ((xx + yy) * (xx + yy) >= MAX_EDGE_SCORE * cofactorSs) return false;

  const ss = calculateCurvature(pixel, levelBytes, levelBytes);
  const xs = calculateMixedDerivative(pixel, 4, levelBytes, levelBytes);
  const ys = calculateMixedDerivative(pixel, rowBytes, levelBytes, levelBytes);
  const gradientX = calculateGradient(pixel, 4, levelBytes);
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
  store<f32>(output, abs(loadDifference(pixel, levelBytes) + correction), 12);
  return true;
}

/**
 * Finds difference-of-Gaussian extrema in one octave of `levelCount` images that are `levelBytes` apart.
 * Writes f32 (x, y, level, response) for each and returns their count.
 */
export function detectExtrema(
  levels: usize,
  levelCount: i32,
  levelBytes: i32,
  width: i32,
  height: i32,
  minResponse: f32,
  output: usize,
  maxCount: i32,
): i32 {
  const rowBytes = width << 2;
  let count = 0;
  for (let level = levelCount - 3; level >= 1; level--) {
    for (let y = BORDER_PX; y < height - BORDER_PX; y++) {
      for (let x = BORDER_PX; x + 4 <= width - BORDER_PX; x += 4) {
        const pixel = levels + level * levelBytes + y * rowBytes + (x << 2);
        const values = loadDifferences(pixel, levelBytes);
        const magnitudes = f32x4.abs(values);
        const signs = v128.xor(values, magnitudes);
        let mask = i32x4.bitmask(f32x4.gt(magnitudes, f32x4.splat(minResponse)));
        mask &= inline.always(compareWindow(pixel, rowBytes, levelBytes, signs, magnitudes));
        if (!mask) continue;
        mask &= compareWindow(pixel - levelBytes, rowBytes, levelBytes, signs, magnitudes);
        mask &= compareWindow(pixel + levelBytes, rowBytes, levelBytes, signs, magnitudes);
        for (; mask && count < maxCount; mask &= mask - 1) {
          const lane = ctz(mask);
          if (refineExtremum(pixel + (lane << 2), x + lane, y, level, rowBytes, levelBytes, output + (count << 4))) {
            count++;
          }
        }
      }
    }
  }
  return count;
}
