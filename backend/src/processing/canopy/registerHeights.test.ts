import { expect, it } from 'vitest';

import { createRandom } from '../orthophoto/math/createRandom.ts';
import { registerFlight } from './registerHeights.ts';

it('recovers grown tree heights from a shifted, tilted flight that is 120 m off, with a quarter of the trees down', () => {
  const width = 200;
  const getRandom = createRandom(3);
  const crownHeightsM = Array.from({ length: 2500 }, () => 14 + 10 * getRandom());
  const createHeights = (getHeightM) =>
    Float32Array.from({ length: width ** 2 }, (_, index) => getHeightM(index % width, Math.floor(index / width)));
  const getEarlierM = (x, y) => (x > 90 && x < 110 ? 0 : crownHeightsM[50 * (y >> 2) + (x >> 2)]);
  const getLaterM = (x, y) => (y > 70 && y < 120 ? 0 : getEarlierM(x, y) && getEarlierM(x, y) + 2);
  const later = createHeights((x, y) => getLaterM(x - 3, y + 2) + 120 + 0.04 * x - 0.02 * y);
  const heightsM = registerFlight({ earlier: createHeights(getEarlierM), later, width });
  for (const [x, y] of [
    [20, 20],
    [180, 30],
    [100, 150],
    [50, 100],
    [170, 180],
  ]) {
    expect(Math.abs(heightsM[y * width + x] - getLaterM(x, y))).toBeLessThan(0.5);
  }
});
