import { beforeAll, expect, test } from 'vitest';

import { buildKernels } from '../kernels/buildKernels.ts';
import { createRandom } from './createRandom.ts';
import { allocateSkylineMatrix, solveSkylineSystem } from './skylineMatrix.ts';

beforeAll(buildKernels);

test('solves a system with an irregular profile', () => {
  const getRandom = createRandom();
  const matrix = allocateSkylineMatrix(Int32Array.from({ length: 40 }, (_, row) => row * getRandom()));
  const expected = Array.from({ length: 40 }, getRandom);
  const vector = new Float64Array(40);
  matrix.firstColumns.forEach((firstColumn, row) => {
    for (let column = firstColumn; column <= row; column++) {
      const value = column === row ? 40 : getRandom();
      matrix.values[matrix.rowOffsets[row] + column] = value;
      vector[row] += value * expected[column];
      if (column < row) vector[column] += value * expected[row];
    }
  });

  expect(solveSkylineSystem(matrix, vector)).toBe(true);
  expect([...vector]).toEqual(expected.map((value) => expect.closeTo(value, 10)));
});

test('reports an indefinite matrix', () => {
  const matrix = allocateSkylineMatrix(new Int32Array(2));
  matrix.values.set([1, 2, 1]);
  expect(solveSkylineSystem(matrix, new Float64Array(2))).toBe(false);
});
