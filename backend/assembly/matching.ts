const DESCRIPTOR_BYTES = 128;
const SIGNATURE_BYTES = 16;
/** i32 best index, best dot product and second-best dot product. */
const RESULT_BYTES = 12;
const MAX_MEAN_SAMPLE_COUNT = 512;
const means = memory.data(DESCRIPTOR_BYTES, 16);

/** Partial dot products of 32 values. */
function multiplyQuarter(first: usize, second: usize): v128 {
  return i32x4.add(
    i32x4.add(
      i32x4.dot_i16x8_s(v128.load8x8_u(first), v128.load8x8_u(second)),
      i32x4.dot_i16x8_s(v128.load8x8_u(first, 8), v128.load8x8_u(second, 8)),
    ),
    i32x4.add(
      i32x4.dot_i16x8_s(v128.load8x8_u(first, 16), v128.load8x8_u(second, 16)),
      i32x4.dot_i16x8_s(v128.load8x8_u(first, 24), v128.load8x8_u(second, 24)),
    ),
  );
}

function calculateDotProduct(first: usize, second: usize): i32 {
  let sums = inline.always(multiplyQuarter(first, second));
  sums = i32x4.add(sums, inline.always(multiplyQuarter(first + 32, second + 32)));
  sums = i32x4.add(sums, inline.always(multiplyQuarter(first + 64, second + 64)));
  sums = i32x4.add(sums, inline.always(multiplyQuarter(first + 96, second + 96)));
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

/** Writes a 128-bit signature for each descriptor: bit i is set when value i exceeds its mean. */
export function calculateSignatures(descriptors: usize, count: i32, output: usize): void {
  const sampleCount = min(count, MAX_MEAN_SAMPLE_COUNT);
  if (sampleCount === 0) return;
  const sampleBytes = (count / sampleCount) * DESCRIPTOR_BYTES;
  for (let dimension = 0; dimension < DESCRIPTOR_BYTES; dimension++) {
    let sum = 0;
    for (let index = 0; index < sampleCount; index++)
      sum += i32(load<u8>(descriptors + index * sampleBytes + dimension));
    store<u8>(means + dimension, sum / sampleCount);
  }
  for (let index = 0; index < count * 8; index++) {
    const isAbove = i8x16.gt_u(v128.load(descriptors + (index << 4)), v128.load(means + ((index & 7) << 4)));
    store<u16>(output + (index << 1), i8x16.bitmask(isAbove));
  }
}

function countDifferentBits(low: u64, high: u64, signature: usize): i32 {
  return i32(popcnt(low ^ load<u64>(signature)) + popcnt(high ^ load<u64>(signature, 8)));
}

/**
 * Ranks, for each query at the i32 `queryIndices`, those targets at `targetIndices` whose signatures differ from its own
 * in at most `maxBitCount` bits. `buffer` holds 20 bytes for each target.
 */
export function searchBySignature(
  queries: usize,
  querySignatures: usize,
  queryIndices: usize,
  queryCount: i32,
  targets: usize,
  targetSignatures: usize,
  targetIndices: usize,
  targetCount: i32,
  maxBitCount: i32,
  buffer: usize,
  results: usize,
): void {
  const candidates = buffer + targetCount * SIGNATURE_BYTES;
  for (let target = 0; target < targetCount; target++) {
    const signature = targetSignatures + load<i32>(targetIndices + (target << 2)) * SIGNATURE_BYTES;
    v128.store(buffer + target * SIGNATURE_BYTES, v128.load(signature));
  }
  for (let query = 0; query < queryCount; query++) {
    const index = load<i32>(queryIndices + (query << 2));
    const low = load<u64>(querySignatures + index * SIGNATURE_BYTES);
    const high = load<u64>(querySignatures + index * SIGNATURE_BYTES, 8);
    let count = 0;
    for (let signature = buffer; signature < candidates; signature += SIGNATURE_BYTES) {
      if (inline.always(countDifferentBits(low, high, signature)) > maxBitCount) continue;
      store<i32>(candidates + (count++ << 2), load<i32>(targetIndices + ((signature - buffer) >> 2)));
    }
    rankCandidates(queries + index * DESCRIPTOR_BYTES, targets, candidates, count, results + index * RESULT_BYTES);
  }
}

/** Bit mask of the 16 targets within the regular octagon of `radii` around (x, y). `diagonalLimits` are √2 × `radii`. */
function findNearTargets(targetX: usize, targetY: usize, x: v128, y: v128, radii: v128, diagonalLimits: v128): u64 {
  const offsetX = i8x16.abs(i8x16.sub_sat_s(v128.load(targetX), x));
  const offsetY = i8x16.abs(i8x16.sub_sat_s(v128.load(targetY), y));
  const isWithinSquare = i8x16.le_u(i8x16.max_u(offsetX, offsetY), radii);
  return u64(i8x16.bitmask(v128.and(isWithinSquare, i8x16.le_u(i8x16.add_sat_u(offsetX, offsetY), diagonalLimits))));
}

/**
 * Ranks the targets in each window, of those whose signatures differ from its query's in at most `maxBitCount` bits.
 * A window is i32 (queryIndex, x, y, start, end): it selects the targets within `radius` of (x, y) from a range of the
 * lists `targetIndices` (i32), `targetX` and `targetY` (i8).
 */
export function searchByWindow(
  queries: usize,
  querySignatures: usize,
  windows: usize,
  windowCount: i32,
  targets: usize,
  targetSignatures: usize,
  targetIndices: usize,
  targetX: usize,
  targetY: usize,
  radius: i32,
  maxBitCount: i32,
  candidates: usize,
  results: usize,
): void {
  const radii = i8x16.splat(i8(radius));
  const diagonalLimits = i8x16.splat(i8(f32(radius) * Mathf.SQRT2));
  for (; windowCount > 0; windowCount--, windows += 20) {
    const index = load<i32>(windows);
    const x = v128.load8_splat(windows, 4);
    const y = v128.load8_splat(windows, 8);
    const end = load<i32>(windows, 16);
    const low = load<u64>(querySignatures + index * SIGNATURE_BYTES);
    const high = load<u64>(querySignatures + index * SIGNATURE_BYTES, 8);
    let count = 0;
    // Masks of 64 targets keep branch mispredictions rare.
    for (let start = load<i32>(windows, 12); start < end; start += 64) {
      let mask: u64 = 0;
      for (let bit = 0; bit < 64; bit += 16) {
        const offset = start + bit;
        mask |= inline.always(findNearTargets(targetX + offset, targetY + offset, x, y, radii, diagonalLimits)) << bit;
      }
      for (mask &= u64.MAX_VALUE >> max(0, start + 64 - end); mask; mask &= mask - 1) {
        const target = load<i32>(targetIndices + ((start + i32(ctz(mask))) << 2));
        const bitCount = inline.always(countDifferentBits(low, high, targetSignatures + target * SIGNATURE_BYTES));
        store<i32>(candidates + (count << 2), target);
        count += i32(bitCount <= maxBitCount);
      }
    }
    rankCandidates(queries + index * DESCRIPTOR_BYTES, targets, candidates, count, results + index * RESULT_BYTES);
  }
}
