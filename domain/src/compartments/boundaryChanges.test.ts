import { expect, test } from 'vitest';

import { createRectangle } from '../geometry/test/shapes.ts';
import { addBoundaryChanges, createBoundaryBase, resolveBaseChangeId } from './boundaryChanges.ts';

const createGeometry = (eastM) => createRectangle(0, 0, eastM, 100);
const openedBase = createBoundaryBase('opened', createGeometry(100));

test("a colleague's boundary edit is a conflict, and their attribute edit is not", () => {
  expect(resolveBaseChangeId(openedBase, createBoundaryBase('latest', createGeometry(100.01)))).toBe('opened');
  expect(resolveBaseChangeId(openedBase, createBoundaryBase('latest', createGeometry(100)))).toBe('latest');
});

test('a second change keeps the base of the first', () => {
  const changes = addBoundaryChanges([], [{ id: 'stand', geometry: createGeometry(110) }], () => openedBase);
  const feature = { id: 'stand', geometry: createGeometry(120) };
  expect(addBoundaryChanges(changes, [feature], () => createBoundaryBase('latest', null))).toEqual([
    { ...feature, base: openedBase },
  ]);
});
