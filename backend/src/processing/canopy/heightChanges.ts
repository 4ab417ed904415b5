/** Crowns give heights at least this standard deviation. */
const MIN_CROWN_RELIEF_M = 0.5;
const MAX_FLATTENED_RELIEF_M = 1.5;
/** A flight's surface may be far smoother than a scan's, but it still rises where the crowns stand. */
const MAX_FLATTENED_CORRELATION = 0.3;

export interface HeightPair {
  earlier: Float32Array;
  later: Float32Array;
  width: number;
}

/** `x` and `y` are in cells. `differenceM` is the later height minus the earlier. */
export interface HeightChange {
  x: number;
  y: number;
  earlierM: number;
  differenceM: number;
  /** The older source's crowns are missing from the newer one's relief, which no height error can cause. */
  isFlattened: boolean;
}

/**
 * The changes within `radius` cells of each of `samples`, with `later` read at the index offset `offset`. With
 * `isReversed`, `later` is the older source.
 */
export function measureChanges(
  { earlier, later, width }: HeightPair,
  samples: number[],
  { offset = 0, radius = 0, isReversed = false },
): HeightChange[] {
  return samples.flatMap((sample) => {
    let [count, earlierSum, laterSum, earlierSquareSum, laterSquareSum, productSum] = [0, 0, 0, 0, 0, 0];
    for (let centre = sample - radius * width; centre <= sample + radius * width; centre += width) {
      for (let index = centre - radius; index <= centre + radius; index++) {
        const [earlierM, laterM] = [earlier[index], later[index + offset]];
        if (Number.isNaN(laterM - earlierM)) continue;
        count++;
        earlierSum += earlierM;
        laterSum += laterM;
        earlierSquareSum += earlierM ** 2;
        laterSquareSum += laterM ** 2;
        productSum += earlierM * laterM;
      }
    }
    if (count === 0) return [];
    const [earlierM, laterM] = [earlierSum / count, laterSum / count];
    const reliefsM = [earlierSquareSum / count - earlierM ** 2, laterSquareSum / count - laterM ** 2].map((variance) =>
      Math.sqrt(Math.max(0, variance)),
    );
    const [olderReliefM, newerReliefM] = isReversed ? reliefsM.reverse() : reliefsM;
    const correlation =
      (productSum / count - earlierM * laterM) / (olderReliefM * Math.max(newerReliefM, MIN_CROWN_RELIEF_M));
    const isFlattened =
      olderReliefM > Math.max(MIN_CROWN_RELIEF_M, newerReliefM) &&
      newerReliefM < MAX_FLATTENED_RELIEF_M &&
      correlation < MAX_FLATTENED_CORRELATION;
    return { x: sample % width, y: Math.floor(sample / width), earlierM, differenceM: laterM - earlierM, isFlattened };
  });
}
