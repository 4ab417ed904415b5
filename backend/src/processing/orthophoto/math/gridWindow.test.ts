import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createGrid, createSharedGrid, sampleNearestNode } from './grid.ts';
import { copySharedNodes, expandWindow, listGridWindows, readGridWindow } from './gridWindow.ts';

const sizeArbitrary = fc.integer({ min: 1, max: 20 });

test('windows of any size and margin copy a grid exactly, and are NaN beyond it', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, sizeArbitrary, fc.nat(5), (width, height, sizeNodes, marginNodes) => {
      const grid = createGrid([-3.3, 1.2, -3.3 + 0.3 * width, 1.2 + 0.3 * height], 0.3);
      grid.values = grid.values.map((_, node) => node + 1);
      const copy = createSharedGrid(grid);
      for (const window of listGridWindows(grid, sizeNodes)) {
        const part = readGridWindow(grid, expandWindow(window, marginNodes));
        const expected = part.values.map((_, node) =>
          sampleNearestNode(
            grid,
            part.minX + 0.3 * (node % part.columnCount),
            part.minY + 0.3 * Math.floor(node / part.columnCount),
          ),
        );
        expect(part.values).toEqual(expected);
        copySharedNodes(part, copy);
      }
      expect([...copy.values]).toEqual([...grid.values]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
