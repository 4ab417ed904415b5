import type { HeightUnit } from '@latvus/domain/layers/heightUnits.ts';

import { createLayerFileError } from '../layerFileError.ts';

const MIN_PLAUSIBLE_HEIGHT_M = -50;
export const MAX_PLAUSIBLE_HEIGHT_M = 120;
/** Birds and sensor noise stay below this share of a scan. */
const MAX_OUTLIER_FRACTION = 0.02;
/** Few forests exceed this, so a file that does is more likely in another unit. */
const MAX_COMMON_HEIGHT_M = 60;
/** A canopy has gaps lower than this. */
const MAX_CANOPY_FLOOR_M = 40;
const MAX_OPEN_GROUND_HEIGHT_M = 5;
/** Adjacent pixels differ by 10 to 40% of the mean in a canopy, and by under 1% in terrain. */
const MAX_TERRAIN_ROUGHNESS = 0.03;
/** A raster of a few height classes is smooth too. */
const MIN_TERRAIN_VALUE_COUNT = 20;

/** A pixel's height, and its difference from the next pixel's. */
export type HeightSample = [heightM: number, differenceM: number];

interface HeightEvidence {
  /** The file or the user has stated the unit. */
  isUnitKnown: boolean;
  /** The user has confirmed that the file is a canopy model. */
  isCanopyConfirmed: boolean;
}

/** Takes every `stride`th pixel that has data. */
export function sampleHeights(heightsM: Float32Array, stride: number): HeightSample[] {
  const samples: HeightSample[] = [];
  for (let index = 0, dataCount = 0; index < heightsM.length; index++) {
    if (!(heightsM[index] >= MIN_PLAUSIBLE_HEIGHT_M) || dataCount++ % stride !== 0) continue;
    const differenceM = Math.abs(heightsM[index + 1] - heightsM[index]);
    samples.push([heightsM[index], differenceM <= Math.max(MAX_PLAUSIBLE_HEIGHT_M, heightsM[index]) ? differenceM : 0]);
  }
  return samples;
}

/** Sets heights that no tree has, such as an undeclared nodata value of -9999, to NaN. */
export function removeImplausibleHeights(heightsM: Float32Array): void {
  for (let index = 0; index < heightsM.length; index++) {
    if (heightsM[index] < MIN_PLAUSIBLE_HEIGHT_M || heightsM[index] > MAX_PLAUSIBLE_HEIGHT_M) heightsM[index] = NaN;
  }
}

function suggestHeightUnit(highValue: number): HeightUnit {
  if (highValue > 10 * MAX_COMMON_HEIGHT_M) return 'cm';
  return highValue > MAX_PLAUSIBLE_HEIGHT_M ? 'dm' : 'ft';
}

/** Refuses an elevation model, and asks about a file that may be one or may be in another unit. */
export function assertCanopyHeights(
  allSamples: readonly HeightSample[],
  { isUnitKnown, isCanopyConfirmed }: HeightEvidence,
): void {
  // The highest value is an undeclared nodata value, such as 255, if it is no tree's height.
  const maxM = allSamples.reduce((maximum, [heightM]) => Math.max(maximum, heightM), 0);
  const samples = allSamples.filter(([heightM]) => heightM < maxM || heightM <= MAX_PLAUSIBLE_HEIGHT_M);
  if (samples.length === 0) return;
  const heightsM = Float32Array.from(samples, ([heightM]) => heightM).sort();
  const outlierCount = Math.floor(heightsM.length * MAX_OUTLIER_FRACTION);
  const [lowM, highM] = [heightsM[outlierCount], heightsM[heightsM.length - 1 - outlierCount]];
  const [heightSumM, differenceSumM] = [0, 1].map((index) => samples.reduce((sum, sample) => sum + sample[index], 0));
  const isSmooth = differenceSumM < MAX_TERRAIN_ROUGHNESS * heightSumM;
  const range = { minValue: Math.round(lowM), maxValue: Math.round(highM) };

  if (!isCanopyConfirmed) {
    // A surface model, which is terrain with its trees, is rough but keeps a narrow range.
    if (lowM > MAX_CANOPY_FLOOR_M && (isSmooth || lowM > highM / 2)) throw createLayerFileError('terrain', range);
    const hasCanopyRange = lowM <= MAX_OPEN_GROUND_HEIGHT_M && highM <= MAX_CANOPY_FLOOR_M;
    if (isSmooth && !hasCanopyRange && new Set(heightsM).size >= MIN_TERRAIN_VALUE_COUNT) {
      throw createLayerFileError('possibleTerrain', range, { field: 'surface', suggestion: null });
    }
  }
  if (highM > (isUnitKnown ? MAX_PLAUSIBLE_HEIGHT_M : MAX_COMMON_HEIGHT_M)) {
    const suggestion = isUnitKnown ? null : suggestHeightUnit(highM);
    throw createLayerFileError('implausibleHeights', range, { field: 'heightUnit', suggestion });
  }
}
