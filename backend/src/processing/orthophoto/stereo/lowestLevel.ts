const LEVEL_TOLERANCE_NODES = 2;

/** The median z of the lowest level that `minCount` of `ascendingZ`, from `start` to `end`, share; NaN if there is none. */
export function findLowestLevelZ(
  ascendingZ: Float32Array,
  start: number,
  end: number,
  minCount: number,
  spacingM: number,
): number {
  const toleranceM = LEVEL_TOLERANCE_NODES * spacingM;
  for (let last = end - 1, first = end - minCount; first >= start; last--, first--) {
    if (ascendingZ[last] - ascendingZ[first] > toleranceM) continue;
    while (first > start && ascendingZ[last] - ascendingZ[first - 1] < 2 * toleranceM) first--;
    return (ascendingZ[(first + last) >> 1] + ascendingZ[(first + last + 1) >> 1]) / 2;
  }
  return NaN;
}
