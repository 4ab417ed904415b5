import { expect, test } from 'vitest';

import { createPosition } from '../geometry/test/shapes.ts';
import { filterTrack } from './filterTrack.ts';

/** An eastward walk in 3 m steps; `overrideFix` returns the fields that differ. */
function createWalk(fixCount, overrideFix = () => ({})) {
  return Array.from({ length: fixCount }, (_, index) => ({
    position: createPosition(index * 3, 0),
    accuracyM: 5,
    timestampMs: index * 2000,
    ...overrideFix(index),
  }));
}

function getPositionsExcept(fixes, droppedIndices = []) {
  return fixes.filter((_, index) => !droppedIndices.includes(index)).map(({ position }) => position);
}

test.each([
  ['one fix', [20]],
  ['a run of fixes', [20, 21, 22, 23, 24, 25]],
  ['alternate fixes', [10, 12, 14]],
  ['stale first fixes', [0, 1]],
  ['the second fix', [1]],
  ['the last fix', [39]],
])('drops a jump of %s', (_name, jumpIndices) => {
  for (const jumpM of [40, 5000]) {
    const fixes = createWalk(
      40,
      (index) => jumpIndices.includes(index) && { position: createPosition(index * 3, jumpM) },
    );
    expect(filterTrack(fixes)).toEqual(getPositionsExcept(fixes, jumpIndices));
  }
});

test.each([
  ['poor accuracy throughout', () => ({ accuracyM: 80 })],
  ['unknown accuracy', () => ({ accuracyM: null })],
  ['a ride at 20 m/s', (index) => ({ position: createPosition(index * 40, 0) })],
  ['a short ride at the end of a walk', (index) => index >= 30 && { position: createPosition(index * 40 - 1070, 0) }],
  ['a short ride at the start of a walk', (index) => index < 10 && { position: createPosition(index * 40 - 370, 0) }],
  ['equal timestamps', () => ({ timestampMs: 0 })],
  ['a gap after which the walk goes on', (index) => index >= 20 && { position: createPosition(index * 3, 300) }],
])('keeps a track with %s', (_name, overrideFix) => {
  const fixes = createWalk(40, overrideFix);
  expect(filterTrack(fixes)).toEqual(getPositionsExcept(fixes));
});

test('drops an inaccurate fix and a batch that was delivered twice', () => {
  const fixes = createWalk(10, (index) => index === 4 && { accuracyM: 120 });
  expect(filterTrack([...fixes, ...fixes.slice(5)])).toEqual(getPositionsExcept(fixes, [4]));
  expect(filterTrack([])).toEqual([]);
  expect(filterTrack(fixes.slice(0, 1))).toHaveLength(1);
});

test('thins a very long track to within the vertex limit', () => {
  expect(filterTrack(createWalk(30_000))).toHaveLength(10_000);
});
