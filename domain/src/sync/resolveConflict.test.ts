import { expect, it } from 'vitest';

import { resolveConflict } from './resolveConflict.ts';

const [EARLIER, SAME, LATER] = ['09', '10', '11'].map((hour) => `2026-06-01T${hour}:00:00.000Z`);
const stored = { changeId: 'm', updatedAt: SAME, updatedBy: 'anna' };

it.each([
  ['m', 'ben', EARLIER, 'a', 'noConflict'],
  ['stale', 'ben', LATER, 'a', 'incomingWins'],
  ['stale', 'ben', EARLIER, 'z', 'storedWins'],
  ['stale', 'ben', SAME, 'z', 'incomingWins'],
  ['stale', 'ben', SAME, 'a', 'storedWins'],
  ['stale', 'anna', LATER, 'a', 'incomingWins'],
  [null, 'anna', SAME, 'a', 'noConflict'],
  [null, 'anna', EARLIER, 'z', 'storedWins'],
  [null, 'ben', LATER, 'a', 'incomingWins'],
])('resolves base %s by %s at %s with id %s as %s', (baseChangeId, updatedBy, updatedAt, changeId, expected) => {
  expect(resolveConflict({ baseChangeId, updatedBy, updatedAt, changeId }, stored)).toBe(expected);
});
