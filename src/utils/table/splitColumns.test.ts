import { expect, it } from 'vitest';

import { splitColumns } from './splitColumns.ts';

it.for([
  [280, '0,1,2,3,4'],
  [279, '0,1,2 0,3,4'],
  [50, '0,1 0,2 0,3 0,4'],
])('divides the columns evenly for a width of %i', ([maxWidth, expected]) => {
  expect(splitColumns([40, 60, 60, 60, 60], maxWidth).join(' ')).toBe(expected);
});
