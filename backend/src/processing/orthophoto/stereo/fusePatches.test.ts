import { expect, test } from 'vitest';

import { createGrid } from '../math/grid.ts';
import { fusePatches } from './fusePatches.ts';

test.each([
  ['one pair', [-20], NaN, NaN],
  ['pairs that disagree', [-20, -10, 0], NaN, NaN],
  ['two pairs and an outlier', [-20, -20.5, 7], -20.25, -20.25],
  ['a crown over ground that more pairs see', [0, 0, -20, 0, -20, 0, -20, 0], -20, 0],
  ['two false matches over open ground', [0, -20, 0, -20, 0], 0, 0],
])('fuses %s', (_, samples, expectedTopZ, expectedBottomZ) => {
  const top = createGrid([0, 0, 1, 1], 0.5);
  const patches = samples.map((z) => ({ ...top, values: top.values.map(() => z) }));
  const bottom = fusePatches(patches, top);
  expect([top.values[4], bottom.values[4]]).toEqual([expectedTopZ, expectedBottomZ]);
});
