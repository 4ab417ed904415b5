// A view's samples are two i16 planes of `planeBytes` each: brightness, then greenness.

function loadDifference(first: usize, second: usize): v128 {
  return i16x8.abs(i16x8.sub_sat_s(v128.load(first), v128.load(second)));
}

function sumBinomially(center: usize, strideBytes: i32): v128 {
  const outer = i16x8.add(v128.load(center - strideBytes), v128.load(center + strideBytes));
  return i16x8.add(outer, i16x8.shl(v128.load(center), 1));
}

/**
 * Lowers the i16 `firstCosts` and `secondCosts` to the difference between the samples `first` and `second`, limited in
 * each plane and averaged over 3 × 3 nodes. They are undefined on the border. `workspace` takes two planes.
 */
export function lowerViewCosts(
  first: usize,
  second: usize,
  firstCosts: usize,
  secondCosts: usize,
  rowBytes: i32,
  planeBytes: i32,
  maxBrightnessCost: i16,
  greennessTolerance: i16,
  maxGreennessCost: i16,
  workspace: usize,
): void {
  const rowSums = workspace + planeBytes;
  for (let offset = 0; offset < planeBytes; offset += 16) {
    const brightness = inline.always(loadDifference(first + offset, second + offset));
    const greenness = inline.always(loadDifference(first + planeBytes + offset, second + planeBytes + offset));
    const cost = i16x8.add(
      i16x8.min_u(brightness, i16x8.splat(maxBrightnessCost)),
      i16x8.min_u(i16x8.sub_sat_u(greenness, i16x8.splat(greennessTolerance)), i16x8.splat(maxGreennessCost)),
    );
    v128.store(workspace + offset, cost);
  }
  for (let offset = 2; offset < planeBytes; offset += 16) {
    v128.store(rowSums + offset, inline.always(sumBinomially(workspace + offset, 2)));
  }
  for (let offset = rowBytes; offset < planeBytes - rowBytes; offset += 16) {
    const cost = i16x8.shr_u(inline.always(sumBinomially(rowSums + offset, rowBytes)), 4);
    v128.store(firstCosts + offset, i16x8.min_u(v128.load(firstCosts + offset), cost));
    v128.store(secondCosts + offset, i16x8.min_u(v128.load(secondCosts + offset), cost));
  }
}
