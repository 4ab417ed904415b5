import { expect, test } from 'vitest';

import { applyDisplayNumbers, assertNumberAvailable, assignUniqueNumbers } from './numbering.ts';

const createNumbered = (...numbers) => numbers.map((number, index) => ({ id: `id${100 + index}`, number }));
const listDisplayNumbers = (compartments) => applyDisplayNumbers(compartments).map(({ number }) => number);

test('repeats get letters that no other compartment has, whatever the order of the list', () => {
  const compartments = createNumbered('1', '2', '1', '3', '3', '3A');
  expect(listDisplayNumbers(compartments)).toEqual(['1a', '2', '1b', '3b', '3c', '3A']);
  expect(listDisplayNumbers(compartments.toReversed()).reverse()).toEqual(listDisplayNumbers(compartments));
});

test('display numbers stay distinct beyond z, and across groups', () => {
  expect(new Set(listDisplayNumbers(createNumbered(...Array(60).fill('0'), '0a', '0a'))).size).toBe(62);
});

test('renumbering keeps the first of each number and continues after the highest', () => {
  expect(Object.fromEntries(assignUniqueNumbers(createNumbered('1', '7', '1', '1,5', '1.5')))).toEqual({
    id102: '8',
    id104: '9',
  });
});

test('a number in use is refused only when the number was changed', () => {
  const compartments = createNumbered('1', '1', '2.5');
  expect(() => assertNumberAvailable(compartments[0], '2,5', compartments)).toThrow('The next free one is 3.');
  for (const number of ['1', '4'])
    expect(() => assertNumberAvailable(compartments[0], number, compartments)).not.toThrow();
});
