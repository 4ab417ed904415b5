import { expect, it } from 'vitest';

import { createRandom } from '../orthophoto/math/createRandom.ts';
import { registerFlight } from './registerHeights.ts';

const width = 200;
const getRandom = createRandom(3);
const crownHeightsM = Array.from({ length: 2500 }, () => 14 + 10 * getRandom());
const debrisHeightsM = Array.from({ length: 10_000 }, () => 2.5 * getRandom() ** 2);
const getCrownM = (x, y) => crownHeightsM[50 * (y >> 2) + (x >> 2)];
const getDebrisM = (x, y) => debrisHeightsM[100 * (y >> 1) + (x >> 1)];
const getIntactM = (x, y) => (x > 90 && x < 110 ? 0 : getCrownM(x, y));

const SEVERE_STORMS = [
  ['80% of a closed forest', (x) => x < 160, getCrownM],
  ['95% of a closed forest', (x, y) => x + y < 335, getCrownM],
  ['all of a closed forest', () => true, getCrownM],
  ['90% of a forest with a road', (x) => x < 180, getIntactM],
];

function createHeights(getHeightM) {
  return Float32Array.from({ length: width ** 2 }, (_, index) => getHeightM(index % width, Math.floor(index / width)));
}

/** The flight is shifted, tilted and 120 m off. */
function registerHeights(getScanM, getFlightM, isOlderThanScan) {
  const later = createHeights((x, y) => getFlightM(x - 3, y + 2) + 120 + 0.04 * x - 0.02 * y);
  return registerFlight({ earlier: createHeights(getScanM), later, width }, isOlderThanScan);
}

function measureLargestErrorM(getScanM, getFlightM, isOlderThanScan) {
  const heightsM = registerHeights(getScanM, getFlightM, isOlderThanScan);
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

it.each(SEVERE_STORMS)('levels a flight on the terrain when %s is down', (_, isFallen, getScanM) => {
  const getFlightM = (x, y) => Math.min(getScanM(x, y), isFallen(x, y) ? getDebrisM(x, y) : Infinity);
  expect(measureLargestErrorM(getScanM, getFlightM, false)).toBeLessThan(3);
});

it.each(SEVERE_STORMS)('returns null for a flight from before %s fell', (_, isFallen, getFlightM) => {
  const getScanM = (x, y) => Math.min(getFlightM(x, y), isFallen(x, y) ? getDebrisM(x, y) : Infinity);
  expect(registerHeights(getScanM, getFlightM, true)).toBeNull();
});

it('does not take the smoothed surface of a standing forest for the ground', () => {
  const steps = [-4, -2, 0, 2, 4];
  const getFlightM = (x, y) =>
    steps
      .flatMap((stepX) => steps.map((stepY) => getCrownM(x + stepX, y + stepY)))
      .reduce((sum, heightM) => sum + heightM) /
    steps.length ** 2;
  expect(measureLargestErrorM(getCrownM, getFlightM, false)).toBeLessThan(2);
});
