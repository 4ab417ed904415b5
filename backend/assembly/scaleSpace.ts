/** Scale-space pixels are i16 gray values with this many fractional bits. */
const FRACTION_BIT_COUNT = 7;

/** Four i32 luminances from the first 12 bytes at `rgb`. */
function calculateLuminances(rgb: usize): v128 {
  const bytes = v128.load(rgb);
  const redGreen = i8x16.swizzle(bytes, i8x16(0, -1, 1, -1, 3, -1, 4, -1, 6, -1, 7, -1, 9, -1, 10, -1));
  const blue = i8x16.swizzle(bytes, i8x16(2, -1, -1, -1, 5, -1, -1, -1, 8, -1, -1, -1, 11, -1, -1, -1));
  const sums = i32x4.add(
    i32x4.dot_i16x8_s(redGreen, i16x8(77, 150, 77, 150, 77, 150, 77, 150)),
    i32x4.dot_i16x8_s(blue, i16x8.splat(29)),
  );
  return i32x4.shr_u(i32x4.add(sums, i32x4.splat(128)), 8);
}

/** Converts RGB bytes to luminance bytes. */
export function convertToLuminance(rgb: usize, output: usize, pixelCount: i32): void {
  for (let index = 0; index < pixelCount; index += 8, rgb += 24) {
    const low = inline.always(calculateLuminances(rgb));
    const words = i16x8.narrow_i32x4_s(low, inline.always(calculateLuminances(rgb + 12)));
    v128.store64_lane(output + index, i8x16.narrow_i16x8_u(words, words), 0);
  }
}

/** Converts gray bytes to scale-space pixels. */
export function convertToFixedPoint(source: usize, output: usize, pixelCount: i32): void {
  for (let index = 0; index < pixelCount; index += 8) {
    v128.store(output + (index << 1), i16x8.shl(v128.load8x8_u(source + index), FRACTION_BIT_COUNT));
  }
}

/** Copies every second pixel of every second row. `width` and `height` are those of `output`. */
export function downsampleImage(source: usize, sourceWidth: i32, output: usize, width: i32, height: i32): void {
  const evenLanes = i32x4.splat(0xffff);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += 8) {
      const pixel = source + ((y * sourceWidth + x) << 2);
      v128.store(
        output + ((y * width + x) << 1),
        i16x8.narrow_i32x4_s(v128.and(v128.load(pixel), evenLanes), v128.and(v128.load(pixel, 16), evenLanes)),
      );
    }
  }
}

/** The Q15 `weights` times the difference between the mean of two taps and `values`. */
function weighTaps(before: usize, after: usize, values: v128, weights: v128): v128 {
  return i16x8.q15mulr_sat_s(i16x8.sub(i16x8.avgr_u(v128.load(before), v128.load(after)), values), weights);
}

/** Convolves one row with five taps `tapBytes` apart, whose offsets are clamped to [-maxBytesBefore, maxBytesAfter]. */
function convolveRow(
  source: usize,
  output: usize,
  rowBytes: i32,
  tapBytes: i32,
  maxBytesBefore: i32,
  maxBytesAfter: i32,
  innerWeights: v128,
  outerWeights: v128,
): void {
  const innerBefore = source - min(tapBytes, maxBytesBefore);
  const innerAfter = source + min(tapBytes, maxBytesAfter);
  const outerBefore = source - min(2 * tapBytes, maxBytesBefore);
  const outerAfter = source + min(2 * tapBytes, maxBytesAfter);
  for (let offset = 0; offset < rowBytes; offset += 16) {
    const values = v128.load(source + offset);
    const inner = inline.always(weighTaps(innerBefore + offset, innerAfter + offset, values, innerWeights));
    const outer = inline.always(weighTaps(outerBefore + offset, outerAfter + offset, values, outerWeights));
    v128.store(output + offset, i16x8.max_s(i16x8.add(values, i16x8.add(inner, outer)), i16x8.splat(0)));
  }
}

/**
 * Separable blur with five taps that are `spacing` pixels apart, and replicated borders. Each weight is that of
 * two taps. Both images need 8 pixels of padding, and `rowBuffer` holds width + 4 × spacing + 8 pixels.
 */
export function blurImage(
  source: usize,
  output: usize,
  width: i32,
  height: i32,
  spacing: i32,
  innerWeight: f32,
  outerWeight: f32,
  rowBuffer: usize,
): void {
  const outerWeights = i16x8.splat(i16(outerWeight * 32768));
  const innerWeights = i16x8.splat(i16(innerWeight * 32768));
  const rowBytes = width << 1;
  const borderBytes = spacing << 2;
  const rowStart = rowBuffer + borderBytes;
  const rowEnd = rowStart + rowBytes - 2;
  for (let y = 0; y < height; y++) {
    const offset = y * rowBytes;
    const bytesAfter = (height - 1 - y) * rowBytes;
    convolveRow(
      source + offset,
      rowStart,
      rowBytes,
      spacing * rowBytes,
      offset,
      bytesAfter,
      innerWeights,
      outerWeights,
    );
    for (let distance = 2; distance <= borderBytes; distance += 2) {
      store<i16>(rowStart - distance, load<i16>(rowStart));
      store<i16>(rowEnd + distance, load<i16>(rowEnd));
    }
    convolveRow(
      rowStart,
      output + offset,
      rowBytes,
      spacing << 1,
      borderBytes,
      borderBytes,
      innerWeights,
      outerWeights,
    );
  }
}
