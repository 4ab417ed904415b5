/** f64 (x, y) in the first photo and (u, v) in the second. */
const MATCH_BYTES = 32;
const TERM_COUNT = 9;
const terms = memory.data(TERM_COUNT * 8, 16);

/** Writes the lower triangle, as 45 f64, of the fundamental matrix's normal equations for the matches at i32 `indices`. */
export function sumEpipolarEquations(matches: usize, indices: usize, count: i32, output: usize): void {
  memory.fill(output, 0, 45 * 8);
  for (let index = 0; index < count; index++) {
    const match = matches + load<i32>(indices + (index << 2)) * MATCH_BYTES;
    for (let row = 0; row < 3; row++) {
      const factor: f64 = row < 2 ? load<f64>(match + (row << 3), 16) : 1;
      v128.store(terms + row * 24, f64x2.mul(v128.load(match), f64x2.splat(factor)));
      store<f64>(terms + row * 24, factor, 16);
    }
    for (let row = 0, sum = output; row < TERM_COUNT; row++) {
      const term = load<f64>(terms + (row << 3));
      for (let column = 0; column <= row; column++, sum += 8) {
        store<f64>(sum, load<f64>(sum) + term * load<f64>(terms + (column << 3)));
      }
    }
  }
}

/** The product of (x, y, 1) and three f64 that are `strideBytes` apart. */
function multiplyPoint(vector: usize, strideBytes: i32, x: f64, y: f64): f64 {
  return load<f64>(vector) * x + load<f64>(vector + strideBytes) * y + load<f64>(vector + 2 * strideBytes);
}

/** Writes the i32 indices of the matches with a Sampson error under `maxError` for the f64 `matrix`, and returns their count. */
export function listEpipolarInliers(matches: usize, count: i32, matrix: usize, maxError: f64, output: usize): i32 {
  let inlierCount = 0;
  for (let index = 0; index < count; index++, matches += MATCH_BYTES) {
    const x = load<f64>(matches);
    const y = load<f64>(matches, 8);
    const u = load<f64>(matches, 16);
    const v = load<f64>(matches, 24);
    const lineU = inline.always(multiplyPoint(matrix, 8, x, y));
    const lineV = inline.always(multiplyPoint(matrix + 24, 8, x, y));
    const lineX = inline.always(multiplyPoint(matrix, 24, u, v));
    const lineY = inline.always(multiplyPoint(matrix + 8, 24, u, v));
    const residual = u * lineU + v * lineV + inline.always(multiplyPoint(matrix + 48, 8, x, y));
    const squaredGradient = lineU * lineU + lineV * lineV + lineX * lineX + lineY * lineY;
    store<i32>(output + (inlierCount << 2), index);
    inlierCount += i32(residual * residual < maxError * maxError * squaredGradient);
  }
  return inlierCount;
}
