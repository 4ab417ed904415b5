import { expect, test } from 'vitest';

import { listHiddenImagery } from './imageryView.ts';

const layers = [
  ['basemap', 'basemap', '2030'],
  ['undated aerial', 'satellite', null],
  ['earlier aerial', 'satellite', '2020'],
  ['later aerial', 'satellite', '2027'],
  ['earlier flight', 'orthophoto', '2024'],
  ['flight', 'orthophoto', '2025'],
  ['later flight', 'orthophoto', '2026'],
  ['later flight elsewhere', 'orthophoto', '2026', [5, 5, 6, 6]],
].map(([id, kind, acquiredAt, bounds = [0, 0, 1, 1]]) => ({ id, kind, acquiredAt, bounds, dataVersion: '1' }));

test.each([
  [{ layerId: 'flight', isBefore: false }, ['later flight']],
  [{ layerId: 'flight', isBefore: true }, ['later aerial', 'flight', 'later flight']],
  [{ layerId: 'deleted flight', isBefore: true }, []],
  [null, []],
])('the view %o hides %o', (view, expectedIds) => {
  expect(listHiddenImagery(layers, view).map(({ id }) => id)).toEqual(expectedIds);
});
