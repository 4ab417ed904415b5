import { calculateMedian } from '../orthophoto/math/statistics.ts';
import { factorizeMatrix3, substituteBackward, substituteForward } from '../orthophoto/math/vector3.ts';

const MAX_SHIFT_CELLS = 7;
const MAX_SAMPLE_COUNT = 15_000;
/** A larger difference is a change in the forest, and says nothing about the registration. */
const MAX_RESIDUAL_M = 4;
/** Each cell of shift must earn this much, so that a featureless canopy stays where it is. */
const SHIFT_COST_M = 0.005;
/** The robust plane fit narrows through these scales. */
const LOSS_SCALES_M = [100, 20, 10, 6, 4, 3, 2, 2, 1, 1];
const MAX_OPEN_GROUND_HEIGHT_M = 1;
const MIN_OPEN_GROUND_SAMPLE_COUNT = 50;

interface HeightPair {
  earlier: Float32Array;
  later: Float32Array;
  width: number;
}

/** Cells with both heights, evenly spread, that stay inside the window under every shift. */
function selectSamples({ earlier, later, width }: HeightPair): number[] {
  const indices = [];
  for (let index = MAX_SHIFT_CELLS * width; index < earlier.length - MAX_SHIFT_CELLS * width; index += 3) {
    const column = index % width;
    if (column >= MAX_SHIFT_CELLS && column < width - MAX_SHIFT_CELLS && !Number.isNaN(earlier[index] + later[index]))
      indices.push(index);
  }
  const stride = Math.ceil(indices.length / MAX_SAMPLE_COUNT);
  return indices.filter((_, rank) => rank % stride === 0);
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

/** Fits a plane to the differences by iteratively reweighted least squares, and returns its value at a cell. */
function fitPlane({ earlier, later, width }: HeightPair, samples: number[], offset: number): (index: number) => number {
  let plane = new Float64Array(3);
  const evaluatePlane = (index: number): number =>
    plane[0] + plane[1] * (index % width) + plane[2] * Math.floor(index / width);
  for (const scaleM of LOSS_SCALES_M) {
    // The small diagonal keeps the system regular when the samples lie on one line.
    const [matrix, vector] = [Float64Array.of(1e-9, 0, 1, 0, 0, 1), new Float64Array(3)];
    for (const index of samples) {
      const differenceM = later[index + offset] - earlier[index];
      if (Number.isNaN(differenceM)) continue;
      const weight = 1 / (1 + ((differenceM - evaluatePlane(index)) / scaleM) ** 2);
      const terms = [1, index % width, Math.floor(index / width)];
      for (let row = 0, entry = 0; row < 3; row++) {
        vector[row] += weight * terms[row] * differenceM;
        for (let column = 0; column <= row; column++) matrix[entry++] += weight * terms[row] * terms[column];
      }
    }
    factorizeMatrix3(matrix);
    substituteForward(matrix, vector, 0);
    substituteBackward(matrix, vector, 0);
    plane = vector;
  }
  return evaluatePlane;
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
  const growthM = calculateMedian(samples.map((index) => pair.later[index] - pair.earlier[index]));
  return shiftHeights(
    pair,
    findShift(pair, samples, () => growthM),
  );
}

/** Tree heights from a flight's heights above the terrain, whose altitude can be tens of metres off, and tilted. */
export function registerFlight(pair: HeightPair): Float32Array {
  const { earlier, width } = pair;
  const samples = selectSamples(pair);
  const offset = findShift(pair, samples, fitPlane(pair, samples, 0));
  const getBiasM = fitPlane(pair, samples, offset);
  const heightsM = shiftHeights(pair, offset).map((heightM, index) => heightM - getBiasM(index));
  // The plane has also absorbed the trees' growth, which ground that is open for 3 m around reveals.
  const groundErrorsM = samples
    .filter((index) =>
      [0, -3, 3, -3 * width, 3 * width].every((step) => earlier[index + step] < MAX_OPEN_GROUND_HEIGHT_M),
    )
    .map((index) => heightsM[index] - earlier[index])
    .filter(Number.isFinite);
  const groundErrorM = groundErrorsM.length < MIN_OPEN_GROUND_SAMPLE_COUNT ? 0 : calculateMedian(groundErrorsM);
  return heightsM.map((heightM) => Math.max(0, heightM - groundErrorM));
}
