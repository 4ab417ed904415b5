export function sumFloatLanes(vector: v128): f32 {
  const pairs = f32x4.add(vector, v128.shuffle<f32>(vector, vector, 2, 3, 0, 1));
  return f32x4.extract_lane(pairs, 0) + f32x4.extract_lane(pairs, 1);
}

export function multiplyAdd(first: v128, second: v128, addend: v128): v128 {
  return f32x4.add(f32x4.mul(first, second), addend);
}

export function interpolateLanes(start: v128, end: v128, fraction: v128): v128 {
  return multiplyAdd(f32x4.sub(end, start), fraction, start);
}

/** Rounds f32 lanes within ±2²² to i32. Adding 1.5 × 2²³ leaves the integer in the low bits of the mantissa. */
export function roundLanes(vector: v128): v128 {
  const bias = f32x4.splat(12582912);
  return i32x4.sub(f32x4.add(vector, bias), bias);
}
