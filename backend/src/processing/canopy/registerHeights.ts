import { calculateMedian } from '../orthophoto/math/statistics.ts';
import { type BiasPlane, calculateUnchangedFraction, evaluatePlane, refinePlane, searchPlane } from './biasPlane.ts';
import { isLost } from './findLostCells.ts';
import { type HeightChange, type HeightPair, measureChanges } from './heightChanges.ts';

const MAX_SHIFT_CELLS = 7;
const MAX_SAMPLE_COUNT = 15_000;
const MAX_SEARCH_SAMPLE_COUNT = 1000;
/** A larger difference is a change in the forest, and says nothing about the registration. */
const MAX_RESIDUAL_M = 4;
/** Each cell of shift must earn this much, so that a featureless canopy stays where it is. */
const SHIFT_COST_M = 0.005;
const MIN_UNCHANGED_FRACTION = 1 / 3;
const MAX_OPEN_GROUND_HEIGHT_M = 1;
const MIN_OPEN_GROUND_SAMPLE_COUNT = 50;

function thinSamples(samples: number[], maxCount: number): number[] {
  const stride = Math.ceil(samples.length / maxCount);
  return samples.filter((_, rank) => rank % stride === 0);
}

/** Cells with both heights, evenly spread, that stay inside the window under every shift. */
function selectSamples({ earlier, later, width }: HeightPair): number[] {
  const indices = [];
  for (let index = MAX_SHIFT_CELLS * width; index < earlier.length - MAX_SHIFT_CELLS * width; index += 3) {
    const column = index % width;
    if (column >= MAX_SHIFT_CELLS && column < width - MAX_SHIFT_CELLS && !Number.isNaN(earlier[index] + later[index]))
      indices.push(index);
  }
  return thinSamples(indices, MAX_SAMPLE_COUNT);
}

/** The index offset into `later` that best matches `earlier`, once `getBiasM` is subtracted. */
function findShift(
  { earlier, later, width }: HeightPair,
  samples: number[],
  getBiasM: (index: number) => number,
): number {
  const expectedHeightsM = Float32Array.from(samples, (index) => earlier[index] + getBiasM(index));
  let best = { offset: 0, costM: Infinity };
  for (let y = -MAX_SHIFT_CELLS; y <= MAX_SHIFT_CELLS; y++) {
    for (let x = -MAX_SHIFT_CELLS; x <= MAX_SHIFT_CELLS; x++) {
      const offset = y * width + x;
      let [sumM, count] = [0, 0];
      for (let rank = 0; rank < samples.length; rank++) {
        const residualM = Math.abs(later[samples[rank] + offset] - expectedHeightsM[rank]);
        if (Number.isNaN(residualM)) continue;
        sumM += Math.min(residualM, MAX_RESIDUAL_M);
        count++;
      }
      const costM = sumM / count + SHIFT_COST_M * Math.hypot(x, y);
      if (costM < best.costM) best = { offset, costM };
    }
  }
  return best.offset;
}

function shiftHeights({ later, width }: HeightPair, offset: number): Float32Array {
  const columnOffset = offset - width * Math.round(offset / width);
  return later.map((_, index) => {
    const column = (index % width) + columnOffset;
    return column < 0 || column >= width ? NaN : (later[index + offset] ?? NaN);
  });
}

/** The later tree heights, moved horizontally onto the earlier ones. */
export function registerScan(pair: HeightPair): Float32Array {
  const samples = selectSamples(pair);
  const growthM = calculateMedian(
    measureChanges(pair, samples, {})
      .filter(({ earlierM, differenceM }) => !isLost(earlierM, -differenceM))
      .map(({ differenceM }) => differenceM),
  );
  return shiftHeights(
    pair,
    findShift(pair, samples, () => growthM),
  );
}

/**
 * Tree heights from `later`, a flight's heights above the terrain, whose altitude can be tens of metres off, and tilted.
 * Null when the flight predates a storm that has left too little of its forest to level it on.
 */
export function registerFlight(pair: HeightPair, isOlderThanScan = false): Float32Array | null {
  const { earlier, width } = pair;
  const samples = selectSamples(pair);
  const getBiasM = (plane: BiasPlane, index: number): number =>
    evaluatePlane(plane, index % width, Math.floor(index / width));
  const findOffset = (plane: BiasPlane): number => findShift(pair, samples, (index) => getBiasM(plane, index));
  const measureWindows = (offset: number): HeightChange[] =>
    measureChanges(pair, thinSamples(samples, MAX_SEARCH_SAMPLE_COUNT), {
      offset,
      radius: MAX_SHIFT_CELLS,
      isReversed: isOlderThanScan,
    });
  // Means over several crowns hardly depend on the shift. The relief does, so it counts only once that is estimated.
  const meanChanges = measureWindows(0).map((change) => ({ ...change, isFlattened: false }));
  const changes = measureWindows(findOffset(searchPlane(meanChanges, isOlderThanScan)));
  const initialPlane = searchPlane(changes, isOlderThanScan);
  if (isOlderThanScan && calculateUnchangedFraction(initialPlane, changes) < MIN_UNCHANGED_FRACTION) return null;
  const offset = findOffset(initialPlane);
  const plane = refinePlane(initialPlane, measureChanges(pair, samples, { offset }));
  const heightsM = shiftHeights(pair, offset).map((heightM, index) => heightM - getBiasM(plane, index));
  // The plane has also absorbed the trees' growth, which ground that is open for 3 m around reveals.
  const groundErrorsM = samples
    .filter((index) =>
      [0, -3, 3, -3 * width, 3 * width].every((step) => earlier[index + step] < MAX_OPEN_GROUND_HEIGHT_M),
    )
    .map((index) => heightsM[index] - earlier[index])
    .filter((errorM) => errorM < MAX_RESIDUAL_M);
  const groundErrorM = groundErrorsM.length < MIN_OPEN_GROUND_SAMPLE_COUNT ? 0 : calculateMedian(groundErrorsM);
  return heightsM.map((heightM) => Math.max(0, heightM - groundErrorM));
}
