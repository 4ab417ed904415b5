import { multiplyAdd } from './lanes';

/** 128 values of i16. */
const DESCRIPTOR_BYTES = 256;
/** i32 best index, best dot product and second-best dot product. */
const RESULT_BYTES = 12;
const MAX_MEAN_SAMPLE_COUNT = 512;
const means = memory.data(128, 16);

export function widenBytes(source: usize, output: usize, byteCount: i32): void {
  for (let index = 0; index < byteCount; index += 8) v128.store(output + (index << 1), v128.load8x8_u(source + index));
}

/** Partial dot products of 32 values. */
function multiplyQuarter(first: usize, second: usize): v128 {
  return i32x4.add(
    i32x4.add(
      i32x4.dot_i16x8_s(v128.load(first), v128.load(second)),
      i32x4.dot_i16x8_s(v128.load(first, 16), v128.load(second, 16)),
    ),
    i32x4.add(
      i32x4.dot_i16x8_s(v128.load(first, 32), v128.load(second, 32)),
      i32x4.dot_i16x8_s(v128.load(first, 48), v128.load(second, 48)),
    ),
  );
}

function calculateDotProduct(first: usize, second: usize): i32 {
  let sums = inline.always(multiplyQuarter(first, second));
  sums = i32x4.add(sums, inline.always(multiplyQuarter(first + 64, second + 64)));
  sums = i32x4.add(sums, inline.always(multiplyQuarter(first + 128, second + 128)));
  sums = i32x4.add(sums, inline.always(multiplyQuarter(first + 192, second + 192)));
  sums = i32x4.add(sums, v128.shuffle<i32>(sums, sums, 2, 3, 0, 1));
  return i32x4.extract_lane(sums, 0) + i32x4.extract_lane(sums, 1);
}

/** Compares `query` with the descriptors that the i32 `candidates` index, and writes one result. */
function rankCandidates(query: usize, descriptors: usize, candidates: usize, candidateCount: i32, result: usize): void {
  let bestIndex = -1;
  let best = 0;
  let secondBest = 0;
  for (let candidate = 0; candidate < candidateCount; candidate++) {
    const index = load<i32>(candidates + (candidate << 2));
    const product = calculateDotProduct(query, descriptors + index * DESCRIPTOR_BYTES);
    secondBest = max(secondBest, min(best, product));
    bestIndex = select(index, bestIndex, product > best);
    best = max(best, product);
  }
  store<i32>(result, bestIndex);
  store<i32>(result, best, 4);
  store<i32>(result, secondBest, 8);
}

/** Writes a 128-bit signature for each byte descriptor: bit i is set when value i exceeds its mean. */
export function calculateSignatures(descriptors: usize, count: i32, output: usize): void {
  const sampleCount = min(count, MAX_MEAN_SAMPLE_COUNT);
  for (let dimension = 0; dimension < 128; dimension++) {
    let sum = 0;
    for (let index = 0; index < sampleCount; index++) sum += i32(load<u8>(descriptors + (index << 7) + dimension));
    store<u8>(means + dimension, sum / max(sampleCount, 1));
  }
  for (let index = 0; index < count * 8; index++) {
    const isAbove = i8x16.gt_u(v128.load(descriptors + (index << 4)), v128.load(means + ((index & 7) << 4)));
    store<u16>(output + (index << 1), i8x16.bitmask(isAbove));
  }
}

/** Ranks, for each query, the targets whose signatures differ from its own in at most `maxBitCount` bits. */
export function searchBySignature(
  queries: usize,
  querySignatures: usize,
  queryCount: i32,
  targets: usize,
  targetSignatures: usize,
  targetCount: i32,
  maxBitCount: i32,
  candidates: usize,
  results: usize,
): void {
  for (let query = 0; query < queryCount; query++) {
    const low = load<u64>(querySignatures + (query << 4));
    const high = load<u64>(querySignatures + (query << 4), 8);
    let candidateCount = 0;
    for (let target = 0, signature = targetSignatures; target < targetCount; target++, signature += 16) {
      const bitCount = i32(popcnt(low ^ load<u64>(signature)) + popcnt(high ^ load<u64>(signature, 8)));
      if (bitCount <= maxBitCount) store<i32>(candidates + (candidateCount++ << 2), target);
    }
    rankCandidates(
      queries + query * DESCRIPTOR_BYTES,
      targets,
      candidates,
      candidateCount,
      results + query * RESULT_BYTES,
    );
  }
}

/**
 * Ranks, for each query, the targets in its window: f32 (x, y, startIndex, endIndex) selects those of an index range
 * within `radius` of (x, y). Ranges are cyclic, so `targetX` and `targetY` hold their `targetCount` values twice.
 */
export function searchByWindow(
  queries: usize,
  windows: usize,
  queryCount: i32,
  targets: usize,
  targetX: usize,
  targetY: usize,
  targetCount: i32,
  radius: f32,
  candidates: usize,
  results: usize,
): void {
  const squaredRadius = f32x4.splat(radius * radius);
  for (let query = 0; query < queryCount; query++, windows += 16) {
    const x = v128.load32_splat(windows);
    const y = v128.load32_splat(windows, 4);
    const endIndex = i32(load<f32>(windows, 12));
    let candidateCount = 0;
    // Masks of 64 targets keep branch mispredictions rare.
    for (let start = i32(load<f32>(windows, 8)); start < endIndex; start += 64) {
      const length = min(64, endIndex - start);
      let mask: u64 = 0;
      for (let bit = 0; bit < length; bit += 4) {
        const offsetX = f32x4.sub(v128.load(targetX + ((start + bit) << 2)), x);
        const offsetY = f32x4.sub(v128.load(targetY + ((start + bit) << 2)), y);
        const isInside = f32x4.lt(multiplyAdd(offsetX, offsetX, f32x4.mul(offsetY, offsetY)), squaredRadius);
        mask |= u64(i32x4.bitmask(isInside)) << bit;
      }
      for (mask &= u64.MAX_VALUE >> (64 - length); mask; mask &= mask - 1) {
        const index = start + i32(ctz(mask));
        store<i32>(candidates + (candidateCount++ << 2), select(index, index - targetCount, index < targetCount));
      }
    }
    rankCandidates(
      queries + query * DESCRIPTOR_BYTES,
      targets,
      candidates,
      candidateCount,
      results + query * RESULT_BYTES,
    );
  }
}
