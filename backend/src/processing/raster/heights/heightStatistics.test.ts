import { expect, test } from 'vitest';

import { assertCanopyHeights, removeImplausibleHeights } from './heightStatistics.ts';

function checkHeights(values: number[]) {
  const heightsM = new Float32Array(values);
  assertCanopyHeights([removeImplausibleHeights(heightsM)]);
  return [...heightsM];
}

test('treats an undeclared nodata value as no data', () => {
  expect(checkHeights([-0.5, 21, -9999, 255, 255])).toEqual([-0.5, 21, NaN, NaN, NaN]);
});

test('drops rare spikes', () => {
  expect(checkHeights([180, 400, ...Array(98).fill(20)]).slice(0, 3)).toEqual([NaN, NaN, 20]);
});

test('refuses elevations and undeclared decimetres', () => {
  expect(() => checkHeights([0, 85, 190, 243])).toThrow('values up to 243');
});
