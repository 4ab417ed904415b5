import { expect, test } from 'vitest';

import { selectPairs } from './selectPairs.ts';

test('links adjacent flight lines at 90% front and 50% side overlap', () => {
  const pairs = selectPairs(
    Array.from({ length: 120 }, (_, index) => [75 * Math.floor(index / 40), 10 * (index % 40)]),
  );
  expect(pairs).toContainEqual([20, 21]);
  expect(pairs).toContainEqual([20, 60]);
  expect(pairs.length).toBeLessThan(6 * 120);
});

test('stays linear in the photo count when all positions are identical', () => {
  const pairs = selectPairs(Array.from({ length: 100 }, () => [0, 0]));
  expect(pairs.length).toBeLessThanOrEqual(800);
  expect(pairs.every(([firstIndex, secondIndex]) => firstIndex < secondIndex)).toBe(true);
});
