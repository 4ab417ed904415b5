import { expect, test } from 'vitest';

import { createGrid, fillGridGaps, sampleGrid } from './grid.ts';

test('interpolates between nodes and extends the border', () => {
  const grid = createGrid([10, 20, 12, 22], 2);
  grid.values.set([0, 4, 8, 12]);
  expect(sampleGrid(grid, 10.5, 21)).toBeCloseTo(5);
  expect(sampleGrid(grid, 99, 99)).toBeCloseTo(12);
});

test.each([
  [1, 1],
  [2, 37],
  [50, 33],
])('fills the gaps of a %i × %i grid from the nearer known value', (width, height) => {
  const grid = createGrid([0, 0, width, height], 1);
  grid.values.fill(10).fill(NaN, 1).fill(20, -1);
  fillGridGaps(grid);
  expect(grid.values.every((value) => value >= 10 && value <= 20)).toBe(true);
  expect(sampleGrid(grid, 0.1 * width, 0.1 * height)).toBeLessThan(sampleGrid(grid, 0.9 * width, 0.9 * height));
});
