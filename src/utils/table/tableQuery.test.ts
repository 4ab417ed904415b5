import { describe, expect, it } from 'vitest';

import { filterRows, sortRows } from './tableQuery.ts';

const COLUMNS = [
  { key: 'number', kind: 'compartmentNumbers' },
  { key: 'volume', kind: 'amount', fractionDigits: 1 },
  { key: 'species', kind: 'choice', options: [{ value: 'spruce' }, { value: 'birch' }] },
].map((column) => ({ ...column, getValue: (row) => row[column.key] }));

const ROWS = [
  { number: '112', volume: 149.96, species: 'birch' },
  { number: '12a', volume: null, species: 'spruce' },
  { number: '2', volume: 90, species: null },
  { number: '4, 7', volume: 1200, species: 'spruce' },
];

const listNumbers = (rows) => rows.map(({ number }) => number);

describe('filterRows', () => {
  it.each([
    [{ number: { text: '12' } }, ['12a']],
    [{ number: { text: '12A' } }, ['12a']],
    [{ number: { text: '2,7' } }, ['2', '4, 7']],
    [{ number: { text: '112, 5 – 12' } }, ['112', '12a', '4, 7']],
    [{ number: { text: ' ' }, species: { values: [] } }, ['112', '12a', '2', '4, 7']],
    [{ volume: { minimum: '150' } }, ['112', '4, 7']],
    [{ volume: { maximum: '1 199,5' } }, ['112', '2']],
    [{ volume: { minimum: '0' }, species: { values: ['spruce'] } }, ['4, 7']],
  ])('applies %j to the values as they are shown', (filters, expected) => {
    expect(listNumbers(filterRows(ROWS, COLUMNS, filters))).toEqual(expected);
  });
});

describe('sortRows', () => {
  it.each([
    ['number', false, ['2', '4, 7', '12a', '112']],
    ['volume', false, ['2', '112', '4, 7', '12a']],
    ['volume', true, ['4, 7', '112', '2', '12a']],
    ['species', true, ['112', '12a', '4, 7', '2']],
  ])('sorts by %s (descending: %s) stably, with unknown values last', (sortKey, isDescending, expected) => {
    expect(listNumbers(sortRows(ROWS, COLUMNS, { sortKey, isDescending }))).toEqual(expected);
  });
});
