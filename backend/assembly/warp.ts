import { interpolateLanes } from './lanes';

/** f32 source (x, y), blend weight, one unused lane, and weight × gain for each RGBA channel. */
const VERTEX_BYTES = 32;

/** Adding this to a float below 2^22 rounds it to an integer in the low bits, faster than a saturating conversion. */
const ROUNDING_OFFSET: f32 = 12_582_912;
const FRACTION_BITS = 7;

function roundLanes(vector: v128): v128 {
  const offset = f32x4.splat(ROUNDING_OFFSET);
  return i32x4.sub(f32x4.add(vector, offset), offset);
}

/** Bilinear RGB sample at the fixed-point (x, y), with an alpha of 255. */
function samplePixel(source: usize, width: i32, x: i32, y: i32): v128 {
  const one = 1 << FRACTION_BITS;
  const pixel = source + 3 * ((y >> FRACTION_BITS) * width + (x >> FRACTION_BITS));
  const upper = v128.load8x8_u(pixel);
  const step = i16x8.mul(i16x8.sub(v128.load8x8_u(pixel + 3 * width), upper), i16x8.splat(i16(y & (one - 1))));
  const pair = i16x8.add(i16x8.shl(upper, FRACTION_BITS), step);
  const weights = i32x4.splat((x & (one - 1)) * 0xffff + one);
  const sums = i32x4.dot_i16x8_s(v128.shuffle<i16>(pair, pair, 0, 3, 1, 4, 2, 5, 6, 7), weights);
  const color = f32x4.convert_i32x4_s(i32x4.replace_lane(sums, 3, 255 * one * one));
  return f32x4.mul(color, f32x4.splat(1 / f32(one * one)));
}

/** A gain multiplies color / (white − color), so highlights are compressed and not clipped. Alpha is just scaled. */
function applyGains(color: v128, weight: v128, factors: v128, inverseWhite: v128): v128 {
  const divisor = f32x4.add(interpolateLanes(weight, factors, f32x4.mul(color, inverseWhite)), f32x4.splat(1e-9));
  return f32x4.div(f32x4.mul(f32x4.mul(weight, factors), color), divisor);
}

function interpolateVertices(upper: usize, meshRowBytes: i32, fraction: v128): v128 {
  return interpolateLanes(v128.load(upper), v128.load(upper + meshRowBytes), fraction);
}

/**
 * Adds the RGB image `source`, resampled through a square mesh of `cellCount` cells a side and multiplied by the
 * vertices' factors, to the RGBA image `output`. `source` is the region of a photo that starts at (left, top), and
 * needs one row and 8 bytes of padding.
 */
export function accumulateWarpedImage(
  source: usize,
  left: f32,
  top: f32,
  width: i32,
  height: i32,
  mesh: usize,
  cellCount: i32,
  cellSize: i32,
  whiteLevel: f32,
  output: usize,
): void {
  const meshRowBytes = (cellCount + 1) * VERTEX_BYTES;
  const origin = f32x4(left, top, 0, 0);
  const maxPosition = f32x4(f32(width - 1), f32(height - 1), 0, 0);
  const inverseWhite = f32x4.replace_lane(f32x4.splat(1 / whiteLevel), 3, 0);
  const step: f32 = 1 / f32(cellSize);
  for (let cellY = 0; cellY < cellCount; cellY++) {
    for (let cellX = 0; cellX < cellCount; cellX++) {
      const vertex = mesh + cellY * meshRowBytes + cellX * VERTEX_BYTES;
      const upperFactors = v128.or(v128.load(vertex, 16), v128.load(vertex, 48));
      const lowerFactors = v128.or(v128.load(vertex + meshRowBytes, 16), v128.load(vertex + meshRowBytes, 48));
      if (!v128.any_true(v128.or(upperFactors, lowerFactors))) continue;

      for (let y = 0; y < cellSize; y++) {
        const fractionY = f32x4.splat((f32(y) + 0.5) * step);
        const leftPosition = f32x4.sub(interpolateVertices(vertex, meshRowBytes, fractionY), origin);
        const leftFactors = interpolateVertices(vertex + 16, meshRowBytes, fractionY);
        const rightPosition = f32x4.sub(interpolateVertices(vertex + 32, meshRowBytes, fractionY), origin);
        const rightFactors = interpolateVertices(vertex + 48, meshRowBytes, fractionY);
        let pixel = output + ((((cellY * cellSize + y) * cellCount + cellX) * cellSize) << 2);
        for (let x = 0; x < cellSize; x++, pixel += 4) {
          const fractionX = f32x4.splat((f32(x) + 0.5) * step);
          const position = interpolateLanes(leftPosition, rightPosition, fractionX);
          const clamped = f32x4.pmin(f32x4.pmax(f32x4.splat(0), position), maxPosition);
          const point = roundLanes(f32x4.mul(clamped, f32x4.splat(f32(1 << FRACTION_BITS))));
          const color = samplePixel(source, width, i32x4.extract_lane(point, 0), i32x4.extract_lane(point, 1));
          const weight = v128.shuffle<f32>(position, position, 2, 2, 2, 2);
          const weighted = applyGains(
            color,
            weight,
            interpolateLanes(leftFactors, rightFactors, fractionX),
            inverseWhite,
          );
          const integers = roundLanes(weighted);
          const words = i16x8.narrow_i32x4_s(integers, integers);
          v128.store32_lane(pixel, i8x16.add_sat_u(v128.load32_zero(pixel), i8x16.narrow_i16x8_u(words, words)), 0);
        }
      }
    }
  }
}
