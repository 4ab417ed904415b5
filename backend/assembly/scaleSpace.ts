import { multiplyAdd } from './lanes';

/** Converts RGB bytes to f32 luminance in [0, 1]. */
export function convertToLuminance(rgb: usize, output: usize, pixelCount: i32): void {
  for (let index = 0; index < pixelCount; index++, rgb += 3) {
    const sum = 77 * i32(load<u8>(rgb)) + 150 * i32(load<u8>(rgb, 1)) + 29 * i32(load<u8>(rgb, 2));
    store<f32>(output + (index << 2), f32(sum) * f32(1.0 / 65280.0));
  }
}

/** Copies every second pixel of every second row. `width` and `height` are those of `output`. */
export function downsampleImage(source: usize, sourceWidth: i32, output: usize, width: i32, height: i32): void {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      store<f32>(output + ((y * width + x) << 2), load<f32>(source + ((y * sourceWidth + x) << 3)));
    }
  }
}

/** Convolves one row with symmetric taps `tapBytes` apart; tap indices are clamped to [-maxBefore, maxAfter]. */
function convolveRow(
  source: usize,
  output: usize,
  width: i32,
  weights: usize,
  radius: i32,
  tapBytes: i32,
  maxBefore: i32,
  maxAfter: i32,
): void {
  for (let x = 0; x < width; x += 16, source += 64, output += 64) {
    let weight = v128.load32_splat(weights);
    let sum0 = f32x4.mul(weight, v128.load(source));
    let sum1 = f32x4.mul(weight, v128.load(source, 16));
    let sum2 = f32x4.mul(weight, v128.load(source, 32));
    let sum3 = f32x4.mul(weight, v128.load(source, 48));
    for (let tap = 1; tap <= radius; tap++) {
      const before = source - min(tap, maxBefore) * tapBytes;
      const after = source + min(tap, maxAfter) * tapBytes;
      weight = v128.load32_splat(weights + (tap << 2));
      sum0 = multiplyAdd(weight, f32x4.add(v128.load(before), v128.load(after)), sum0);
      sum1 = multiplyAdd(weight, f32x4.add(v128.load(before, 16), v128.load(after, 16)), sum1);
      sum2 = multiplyAdd(weight, f32x4.add(v128.load(before, 32), v128.load(after, 32)), sum2);
      sum3 = multiplyAdd(weight, f32x4.add(v128.load(before, 48), v128.load(after, 48)), sum3);
    }
    v128.store(output, sum0);
    v128.store(output, sum1, 16);
    v128.store(output, sum2, 32);
    v128.store(output, sum3, 48);
  }
}

/**
 * Separable blur with replicated borders. Rows are processed 16 floats at a time, so `source` and `output` need
 * 16 floats of padding, and `rowBuffer` holds width + 2 × radius + 16 floats.
 */
export function blurImage(
  source: usize,
  output: usize,
  width: i32,
  height: i32,
  weights: usize,
  radius: i32,
  rowBuffer: usize,
): void {
  const rowBytes = width << 2;
  const rowStart = rowBuffer + (radius << 2);
  const rowEnd = rowStart + rowBytes - 4;
  for (let y = 0; y < height; y++) {
    convolveRow(source + y * rowBytes, rowStart, width, weights, radius, rowBytes, y, height - 1 - y);
    for (let tap = 1; tap <= radius; tap++) {
      store<f32>(rowStart - (tap << 2), load<f32>(rowStart));
      store<f32>(rowEnd + (tap << 2), load<f32>(rowEnd));
    }
    convolveRow(rowStart, output + y * rowBytes, width, weights, radius, 4, radius, radius);
  }
}
