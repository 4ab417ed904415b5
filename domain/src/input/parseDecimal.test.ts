import { expect, it } from 'vitest';

import { translateMessage } from '../i18n/messages.ts';
import { parseDecimal } from './parseDecimal.ts';

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 70 ', 70],
  [',5', 0.5],
  ['5,', 5],
  ['−3,2', -3.2],
  ['-0', 0],
  ['1 250,5', 1250.5],
  ['1\u00a0250', 1250],
  ['1\u202f250.5', 1250.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250,000', 1_250_000],
  ['0,250', 0.25],
  ['1250,125', 1250.125],
  ['18.125', 18.125],
  ['  ', null],
])('parses %j', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

it('names both readings of an ambiguous comma', () => {
  expect(translateMessage(parseDecimal('1,250', 'Volume').error)).toBe(
    'Volume can be read in two ways. Write 1250 or 1.250.',
  );
});

it.each(['abc', '1,2,3', '1 2', '12 m', '0x10', '1e3', 'Infinity', '-', '.', '1.250.5', '9'.repeat(400)])(
  'refuses case %#',
  (text) => {
    expect(translateMessage(parseDecimal(text, 'Volume').error)).toBe('Volume must be a number.');
  },
);
