import { expect, test } from 'vitest';

import { createGrid, findNearestNode, sampleGrid } from '../math/grid.ts';
import { estimateGround } from './groundSurface.ts';

function estimateFromLevels(getLevelZ: (x: number, y: number) => number) {
  const levels = createGrid([0, 0, 300, 90], 3);
  const values = levels.values.map((_, node) =>
    getLevelZ(3 * (node % levels.columnCount), 3 * Math.floor(node / levels.columnCount)),
  );
  const { ground, isGroundKnown } = estimateGround({ ...levels, values });
  expect(ground.values.every(Number.isFinite)).toBe(true);
  return (x: number) => (isGroundKnown(findNearestNode(ground, x, 45)) ? sampleGrid(ground, x, 45) : null);
}

test('interpolates a slope under crowns, and ignores a few false levels', () => {
  const getGroundZ = estimateFromLevels(
    (x, y) => x / 20 + (x > 90 && x < 130 ? -15 : [210, 213].includes(x) && [45, 48].includes(y) ? 30 : 0),
  );
  for (const x of [30, 110, 210]) expect(Math.abs(getGroundZ(x) - x / 20)).toBeLessThan(0.5);
});

test('does not know the ground far from where it was seen', () => {
  const getGroundZ = estimateFromLevels((x) => (x < 60 ? 5 : NaN));
  expect([getGroundZ(90), getGroundZ(120)]).toEqual([5, null]);
  expect(estimateFromLevels(() => NaN)(90)).toBeNull();
});
