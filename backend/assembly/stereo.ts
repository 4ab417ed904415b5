// Semi-global matching of a rectified pair. Label l matches pixel x of the first image with x + l of the second.

const CENSUS_PLANE_COUNT = 3;
/** A cost of at most 24 plus LARGE_PENALTY keeps the sum of four paths within a byte. */
const SMALL_PENALTY: i8 = 8;
const LARGE_PENALTY: i8 = 38;

function splatMinimum(vector: v128): v128 {
  let minimum = i8x16.min_u(vector, v128.shuffle<i32>(vector, vector, 2, 3, 0, 1));
  minimum = i8x16.min_u(minimum, i64x2.shr_u(minimum, 32));
  minimum = i8x16.min_u(minimum, i64x2.shr_u(minimum, 16));
  return i8x16.swizzle(i8x16.min_u(minimum, i64x2.shr_u(minimum, 8)), i8x16.splat(0));
}

/**
 * Writes each pixel's 24 comparisons with its 5 × 5 neighbourhood to three byte planes, `pixelCount` + 16 bytes apart.
 * `image` needs two rows and two bytes of padding on both sides.
 */
export function transformCensus(image: usize, width: i32, pixelCount: i32, output: usize): void {
  for (let offset = 0; offset < pixelCount; offset += 16) {
    const center = v128.load(image + offset);
    let bits = i8x16.splat(0);
    let bitCount = 0;
    for (let y = -2; y <= 2; y++) {
      for (let x = -2; x <= 2; x++) {
        if (x === 0 && y === 0) continue;
        bits = i8x16.sub(i8x16.add(bits, bits), i8x16.gt_u(v128.load(image + offset + y * width + x), center));
        if ((++bitCount & 7) === 0) v128.store(output + ((bitCount >> 3) - 1) * (pixelCount + 16) + offset, bits);
      }
    }
  }
}

function countDifferentBits(first: usize, second: usize): v128 {
  return i8x16.popcnt(v128.xor(v128.load8_splat(first), v128.load(second)));
}

/** Advances one path by a pixel and adds it to `sums`. `path` holds its minimum, its costs, and 16 bytes of 255. */
function advancePath(path: usize, costs: usize, sums: usize, labelCount: i32): void {
  const previousMinimum = v128.load(path);
  let minimum = i8x16.splat(-1);
  let lower = minimum;
  let current = v128.load(path, 16);
  for (let label = 0; label < labelCount; label += 16) {
    const upper = v128.load(path + label, 32);
    const neighbours = i8x16.min_u(
      i8x16.shuffle(lower, current, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30),
      i8x16.shuffle(current, upper, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16),
    );
    const transition = i8x16.sub(
      i8x16.min_u(current, i8x16.add(neighbours, i8x16.splat(SMALL_PENALTY))),
      previousMinimum,
    );
    const total = i8x16.add(v128.load(costs + label), i8x16.min_u(transition, i8x16.splat(LARGE_PENALTY)));
    v128.store(path + label, total, 16);
    v128.store(sums + label, i8x16.add(v128.load(sums + label), total));
    minimum = i8x16.min_u(minimum, total);
    lower = current;
    current = upper;
  }
  v128.store(path, inline.always(splatMinimum(minimum)));
}

function resetPaths(paths: usize, pathCount: i32, labelCount: i32): void {
  for (let index = 0; index < pathCount; index++, paths += labelCount + 32) {
    memory.fill(paths, 0, labelCount + 16);
    memory.fill(paths + labelCount + 16, 255, 16);
  }
}

function findMinimum(sums: usize, labelCount: i32): v128 {
  let minimum = v128.load(sums);
  for (let label = 16; label < labelCount; label += 16) minimum = i8x16.min_u(minimum, v128.load(sums + label));
  return inline.always(splatMinimum(minimum));
}

/** The fractional label with the least sum; NaN if it is at an end of the range or a distant one is within `minMargin`. */
function selectLabel(sums: usize, labelCount: i32, minMargin: i32): f32 {
  const minimum = inline.always(findMinimum(sums, labelCount));
  const threshold = i8x16.add_sat_u(minimum, i8x16.splat(i8(minMargin)));
  let best = 0;
  let first = labelCount;
  let last = 0;
  for (let label = 0; label < labelCount; label += 16) {
    const vector = v128.load(sums + label);
    const candidates = i8x16.bitmask(i8x16.le_u(vector, threshold));
    if (candidates === 0) continue;
    const winners = i8x16.bitmask(i8x16.eq(vector, minimum));
    if (winners !== 0) best = label + ctz(winners);
    first = min(first, label + ctz(candidates));
    last = label + 31 - clz(candidates);
  }
  if (first === 0 || last === labelCount - 1 || last - first > 3) return NaN;
  const center = f32(load<u8>(sums + best));
  const lower = f32(load<u8>(sums + best - 1));
  const upper = f32(load<u8>(sums + best + 1));
  return f32(best) + (lower - upper) / (2 * (max(lower, upper) - center) + 0.01);
}

/** Of the pixels in a row that match one pixel of the second image at distant labels, keeps that with the least sum. */
function removeSharedMatches(sums: usize, labels: usize, width: i32, labelCount: i32, workspace: usize): void {
  memory.fill(workspace, 255, 2 * (width + labelCount));
  for (let pass = 0; pass < 2; pass++) {
    for (let x = 0; x < width; x++) {
      const value = load<f32>(labels + 4 * x);
      if (isNaN(value)) continue;
      const label = i32(value + 0.5);
      const match = workspace + 2 * (x + label);
      if (pass === 0)
        store<u16>(match, min(i32(load<u16>(match)), (i32(load<u8>(sums + x * labelCount + label)) << 8) | label));
      else if (abs(i32(load<u8>(match)) - label) > 2) store<f32>(labels + 4 * x, NaN);
    }
  }
}

/**
 * Writes an f32 label for each pixel of the first census image. Both have rows of `stride` bytes, which must be at least
 * `width` + `labelCount`. `workspace` takes 2 × `width` × `height` × `labelCount` + (`width` + 1) × (`labelCount` + 32) bytes.
 */
export function matchSemiGlobally(
  first: usize,
  second: usize,
  width: i32,
  height: i32,
  stride: i32,
  labelCount: i32,
  minMargin: i32,
  workspace: usize,
  labels: usize,
): void {
  const planeBytes = stride * height + 16;
  const volumeBytes = width * height * labelCount;
  const rowPath = workspace + 2 * volumeBytes;
  const pathBytes = labelCount + 32;

  resetPaths(rowPath + pathBytes, width, labelCount);
  let costs = workspace;
  for (let y = 0; y < height; y++) {
    resetPaths(rowPath, 1, labelCount);
    for (let x = 0; x < width; x++, costs += labelCount) {
      for (let label = 0; label < labelCount; label += 16) {
        let cost = i8x16.splat(0);
        for (let plane = 0, offset = y * stride + x; plane < CENSUS_PLANE_COUNT; plane++, offset += planeBytes) {
          cost = i8x16.add(cost, inline.always(countDifferentBits(first + offset, second + offset + label)));
        }
        v128.store(costs + label, cost);
        v128.store(costs + volumeBytes + label, i8x16.splat(0));
      }
      inline.always(advancePath(rowPath, costs, costs + volumeBytes, labelCount));
      inline.always(advancePath(rowPath + (x + 1) * pathBytes, costs, costs + volumeBytes, labelCount));
    }
  }

  resetPaths(rowPath + pathBytes, width, labelCount);
  for (let y = height - 1; y >= 0; y--) {
    resetPaths(rowPath, 1, labelCount);
    for (let x = width - 1; x >= 0; x--) {
      costs -= labelCount;
      inline.always(advancePath(rowPath, costs, costs + volumeBytes, labelCount));
      inline.always(advancePath(rowPath + (x + 1) * pathBytes, costs, costs + volumeBytes, labelCount));
      store<f32>(labels + 4 * (y * width + x), inline.always(selectLabel(costs + volumeBytes, labelCount, minMargin)));
    }
    removeSharedMatches(costs + volumeBytes, labels + 4 * y * width, width, labelCount, costs);
  }
}
