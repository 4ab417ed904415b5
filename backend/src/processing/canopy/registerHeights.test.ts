import { expect, it } from 'vitest';

import { createRandom } from '../orthophoto/math/createRandom.ts';
import { registerFlight } from './registerHeights.ts';

const width = 200;
const getRandom = createRandom(3);
const crownHeightsM = Array.from({ length: 2500 }, () => 14 + 10 * getRandom());
const getIntactM = (x, y) => (x > 90 && x < 110 ? 0 : crownHeightsM[50 * (y >> 2) + (x >> 2)]);

function createHeights(getHeightM) {
  return Float32Array.from({ length: width ** 2 }, (_, index) => getHeightM(index % width, Math.floor(index / width)));
}

/** The flight is shifted, tilted and 120 m off. */
function measureLargestErrorM(getScanM, getFlightM, isOlderThanScan) {
  const later = createHeights((x, y) => getFlightM(x - 3, y + 2) + 120 + 0.04 * x - 0.02 * y);
  const heightsM = registerFlight({ earlier: createHeights(getScanM), later, width }, isOlderThanScan);
  const cells = [20, 100, 170].flatMap((x) => [20, 100, 180].map((y) => [x, y]));
  return Math.max(...cells.map(([x, y]) => Math.abs(heightsM[y * width + x] - getFlightM(x, y))));
}

it.each([
  ['a quarter', (x, y) => y > 70 && y < 120, 0.5],
  ['one side', (x) => x < 80, 0.5],
  // The plane is extrapolated from one corner, and the road has not grown with the trees.
  ['all but a corner', (x, y) => x + y < 230, 2],
  ['three quarters', (x, y) => Math.hypot(x - 100, y - 100) < 98, 0.5],
])('recovers grown tree heights from a flight with %s of the forest down', (_, isFallen, maxErrorM) => {
  const getFlightM = (x, y) => (isFallen(x, y) ? 0 : getIntactM(x, y) && getIntactM(x, y) + 2);
  expect(measureLargestErrorM(getIntactM, getFlightM, false)).toBeLessThan(maxErrorM);
});

it('recovers the heights of a flight from before the storm that the scan shows', () => {
  expect(measureLargestErrorM((x, y) => (x < 80 ? 0 : getIntactM(x, y)), getIntactM, true)).toBeLessThan(0.5);
});
