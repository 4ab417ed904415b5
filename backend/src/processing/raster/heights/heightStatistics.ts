import { createLayerFileError } from '../layerFileError.ts';

const MIN_PLAUSIBLE_HEIGHT_M = -50;
const MAX_PLAUSIBLE_HEIGHT_M = 120;
/** Birds and sensor noise stay below this share of a scan. */
const MAX_OUTLIER_FRACTION = 0.02;

export interface HeightStatistics {
  validCount: number;
  /** Values above MAX_PLAUSIBLE_HEIGHT_M. */
  outlierCount: number;
  minOutlier: number;
  maxOutlier: number;
}

/** Sets heights that no tree has, such as an undeclared nodata value of -9999, to NaN. */
export function removeImplausibleHeights(heightsM: Float32Array): HeightStatistics {
  const statistics = { validCount: 0, outlierCount: 0, minOutlier: Infinity, maxOutlier: -Infinity };
  for (let index = 0; index < heightsM.length; index++) {
    const heightM = heightsM[index];
    if (heightM >= MIN_PLAUSIBLE_HEIGHT_M && heightM <= MAX_PLAUSIBLE_HEIGHT_M) {
      statistics.validCount++;
      continue;
    }
    heightsM[index] = NaN;
    if (heightM > MAX_PLAUSIBLE_HEIGHT_M) {
      statistics.outlierCount++;
      statistics.minOutlier = Math.min(statistics.minOutlier, heightM);
      statistics.maxOutlier = Math.max(statistics.maxOutlier, heightM);
    }
  }
  return statistics;
}

/** Refuses an elevation model, and heights in decimetres or centimetres that the file does not declare as such. */
export function assertCanopyHeights(windowStatistics: readonly HeightStatistics[]): void {
  const { validCount, outlierCount, minOutlier, maxOutlier } = windowStatistics.reduce((total, statistics) => ({
    validCount: total.validCount + statistics.validCount,
    outlierCount: total.outlierCount + statistics.outlierCount,
    minOutlier: Math.min(total.minOutlier, statistics.minOutlier),
    maxOutlier: Math.max(total.maxOutlier, statistics.maxOutlier),
  }));
  const isUndeclaredNoData = minOutlier === maxOutlier && validCount > 0;
  if (isUndeclaredNoData || outlierCount <= MAX_OUTLIER_FRACTION * (validCount + outlierCount)) return;
  throw createLayerFileError('implausibleHeights', { maxValue: Math.round(maxOutlier) });
}
