import { expect, test } from 'vitest';

import { createRectangle, parsePolygon } from '../geometry/test/shapes.ts';
import {
  addBoundaryChanges,
  createBoundaryBase,
  isChangeOutdated,
  rebaseChange,
  resolveBaseChangeId,
} from './boundaryChanges.ts';

const createGeometry = (eastM) => createRectangle(0, 0, eastM, 100);
const openedBase = createBoundaryBase('opened', createGeometry(100));

test("a colleague's boundary edit is a conflict, and their attribute edit is not", () => {
  expect(resolveBaseChangeId(openedBase, createBoundaryBase('latest', createGeometry(100.01)))).toBe('opened');
  expect(resolveBaseChangeId(openedBase, createBoundaryBase('latest', createGeometry(100)))).toBe('latest');
});

test('a second change keeps the base of the first', () => {
  const changes = addBoundaryChanges([], [{ id: 'stand', geometry: createGeometry(110) }], () => ({
    changeId: 'opened',
    geometry: createGeometry(100),
  }));
  const feature = { id: 'stand', geometry: createGeometry(120) };
  expect(addBoundaryChanges(changes, [feature], () => ({ changeId: 'latest', geometry: createGeometry(90) }))).toEqual([
    { ...feature, base: openedBase, baseGeometry: createGeometry(100) },
  ]);
});

const [draft] = addBoundaryChanges(
  [],
  [{ id: 'stand', geometry: parsePolygon('-10,-10 50,0 100,0 100,100 0,100') }],
  () => ({ changeId: 'opened', geometry: parsePolygon('0,0 50,0 100,0 100,100 0,100') }),
);

test('a draft is rebased onto a later edit of other edges', () => {
  const current = { changeId: 'latest', geometry: parsePolygon('130,120 0,100 0,0 50,0 100,0 120,50') };
  expect(isChangeOutdated(draft, current)).toBe(true);
  const rebased = rebaseChange(draft, current);
  expect(rebased.geometry).toEqual(parsePolygon('130,120 0,100 -10,-10 50,0 100,0 120,50'));
  expect([rebased.base.changeId, isChangeOutdated(rebased, current)]).toEqual(['latest', false]);
});

test('a draft stays outdated after a later edit of the same edge, even of equal area, or without its base geometry', () => {
  const sheared = { changeId: 'latest', geometry: parsePolygon('10,0 60,0 110,0 100,100 0,100') };
  expect(isChangeOutdated(rebaseChange(draft, sheared), sheared)).toBe(true);
  const extended = { changeId: 'latest', geometry: parsePolygon('0,0 50,0 100,0 130,120 0,100') };
  expect(isChangeOutdated(rebaseChange({ ...draft, baseGeometry: undefined }, extended), extended)).toBe(true);
});
