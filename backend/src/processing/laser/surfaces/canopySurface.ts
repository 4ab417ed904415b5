import { MAX_PLAUSIBLE_HEIGHT_M } from '../../raster/heights/heightStatistics.ts';
import { type CellWindow, dilateValues, getWindowExtent } from './cellWindow.ts';
import { iterateStoredPoints } from './pointBuckets.ts';

// A return is isolated, such as a bird's, unless enough others nearby reach almost as high.
const SUPPORT_RADIUS_CELLS = 2;
const SUPPORT_DEPTH_M = 12;
const MIN_SUPPORT_COUNT = 2;
/** Cells without a return are filled from this distance. Wider gaps are water, or were not scanned. */
const FILLED_CELL_COUNT = 2;

/** The two highest returns of each cell, in metres above the ground, or -Infinity. */
interface TopReturns {
  highestM: Float32Array;
  secondM: Float32Array;
}

function addTopReturns(
  batch: Float64Array,
  { west, north, cellSize, cellCount }: CellWindow,
  groundM: Float32Array,
  metresPerHeightUnit: number,
  { highestM, secondM }: TopReturns,
): void {
  // Worker threads read an imported binding through a getter, which is too slow for a per-point loop.
  const maxHeightM = MAX_PLAUSIBLE_HEIGHT_M;
  for (let offset = 0; offset < batch.length; offset += 3) {
    const column = (batch[offset] - west) / cellSize - 0.5;
    const row = (north - batch[offset + 1]) / cellSize - 0.5;
    if (column < 0 || row < 0 || column >= cellCount - 1 || row >= cellCount - 1) continue;
    const upper = (row | 0) * cellCount + (column | 0);
    const lower = upper + cellCount;
    const fractionX = column - (column | 0);
    const upperM = groundM[upper] + (groundM[upper + 1] - groundM[upper]) * fractionX;
    const lowerM = groundM[lower] + (groundM[lower + 1] - groundM[lower]) * fractionX;
    const heightM = Math.max(
      0,
      batch[offset + 2] * metresPerHeightUnit - upperM - (lowerM - upperM) * (row - (row | 0)),
    );
    const index = ((row + 0.5) | 0) * cellCount + ((column + 0.5) | 0);
    if (!(heightM > secondM[index] && heightM <= maxHeightM)) continue;
    secondM[index] = Math.min(heightM, highestM[index]);
    highestM[index] = Math.max(heightM, highestM[index]);
  }
}

function isSupported({ highestM, secondM }: TopReturns, cellCount: number, index: number, heightM: number): boolean {
  const minHeightM = heightM - SUPPORT_DEPTH_M;
  // The return itself is counted too.
  let returnCount = 0;
  for (let rowOffset = -SUPPORT_RADIUS_CELLS; rowOffset <= SUPPORT_RADIUS_CELLS; rowOffset++) {
    const rowIndex = index + rowOffset * cellCount;
    for (let neighbour = rowIndex - SUPPORT_RADIUS_CELLS; neighbour <= rowIndex + SUPPORT_RADIUS_CELLS; neighbour++) {
      if (highestM[neighbour] >= minHeightM) returnCount += secondM[neighbour] >= minHeightM ? 2 : 1;
      if (returnCount > MIN_SUPPORT_COUNT) return true;
    }
  }
  return false;
}

/** Returns the height of each cell's highest return above `groundM`, or NaN. */
export function measureCanopy(
  directory: string,
  window: CellWindow,
  groundM: Float32Array,
  metresPerHeightUnit: number,
): Float32Array {
  const { cellCount } = window;
  const highestM = new Float32Array(groundM.length).fill(-Infinity);
  const secondM = highestM.slice();
  const returns = { highestM, secondM };
  for (const batch of iterateStoredPoints(directory, getWindowExtent(window), 'all'))
    addTopReturns(batch, window, groundM, metresPerHeightUnit, returns);
  const isValid = (index: number, heightM: number): boolean =>
    heightM >= 0 && isSupported(returns, cellCount, index, heightM);
  const heightsM = new Float32Array(groundM.length).fill(NaN);
  for (let row = SUPPORT_RADIUS_CELLS; row < cellCount - SUPPORT_RADIUS_CELLS; row++) {
    for (let column = SUPPORT_RADIUS_CELLS; column < cellCount - SUPPORT_RADIUS_CELLS; column++) {
      const index = row * cellCount + column;
      if (isValid(index, highestM[index])) heightsM[index] = highestM[index];
      else if (isValid(index, secondM[index])) heightsM[index] = secondM[index];
    }
  }
  dilateValues(heightsM, window, FILLED_CELL_COUNT);
  return heightsM;
}
