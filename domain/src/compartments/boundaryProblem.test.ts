import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateAreaM2 } from '../geometry/area.ts';
import { createFeatureSearch } from '../geometry/features.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import { createCompartment } from '../geometry/test/records.ts';
import {
  createRectangle,
  parsePolygon,
  polygonArbitrary,
  PROPERTY_OPTIONS,
  roundAreaM2,
} from '../geometry/test/shapes.ts';
import { translateMessage } from '../i18n/messages.ts';
import { findBoundaryProblem } from './boundaryProblem.ts';
import { findOverlappingPairs } from './overlap.ts';
import { trimToNeighbours } from './trimToNeighbours.ts';

const west = createCompartment('1', createRectangle(0, 0, 100, 100));
const east = createCompartment('2', createRectangle(100, 0, 300, 100));
const overlapping = createCompartment('3', createRectangle(90, 0, 300, 100));

function createChange(id, westM, eastM) {
  return { id, geometry: createRectangle(westM, 0, eastM, 100) };
}

function trimDrawing(geometry, compartments) {
  return trimToNeighbours({ id: 'new', geometry }, createFeatureSearch(compartments));
}

test('the limit is 1% of the smaller compartment', () => {
  expect(findBoundaryProblem([west], [createChange('new', 99.1, 900)])).toBeNull();
  expect(translateMessage(findBoundaryProblem([west], [createChange('new', 98.9, 900)]).message)).toBe(
    'The boundary overlaps compartment 1 by more than 1%.',
  );
  expect(translateMessage(findBoundaryProblem([west, east], [createChange('new', 50, 150)]).message)).toContain(
    'compartments 1, 2',
  );
});

test('a compartment wholly inside another is an overlap', () => {
  const { overlaps } = findBoundaryProblem([west], [{ id: 'new', geometry: createRectangle(20, 20, 40, 40) }]);
  expect(overlaps[0].ratio).toBeCloseTo(1, 4);
});

test('an existing overlap may stay or shrink, but not grow', () => {
  const findProblem = (westM) => findBoundaryProblem([west, overlapping], [createChange(overlapping.id, westM, 150)]);
  expect(findProblem(90)).toBeNull();
  expect(findProblem(95)).toBeNull();
  expect(findProblem(89.9).overlaps).toHaveLength(1);
});

test('neighbours that move together are compared in their new shapes, and named in their own problems', () => {
  const change = createChange(west.id, 0, 150);
  expect(findBoundaryProblem([west, east], [change, createChange(east.id, 150, 300)])).toBeNull();
  const bowTie = { id: east.id, geometry: parsePolygon('150,0 300,100 300,0 150,100') };
  expect(translateMessage(findBoundaryProblem([west, east], [change, bowTie]).message)).toBe(
    'Compartment 2: The boundary crosses itself.',
  );
});

test('lists each overlapping pair once, for all compartments or for some', () => {
  const listPairs = (subjects) =>
    findOverlappingPairs([west, east, overlapping], subjects).map(({ first, second }) => first.number + second.number);
  expect(listPairs(undefined)).toEqual(['13', '23']);
  expect(listPairs([east])).toEqual(['23']);
  expect(findOverlappingPairs([])).toEqual([]);
});

test('trimming makes a hole for an enclosed neighbour, and keeps the largest part', () => {
  const surrounding = trimDrawing(createRectangle(-10, -10, 110, 110), [west]);
  expect([surrounding.coordinates.length, roundAreaM2(surrounding)]).toEqual([2, 4400]);
  expect(roundAreaM2(trimDrawing(createRectangle(-20, 20, 150, 40), [west]))).toBe(1000);
  expect(() => trimDrawing(createRectangle(50, 20, 150, 40), [west, east])).toThrow('already cover this area');
});

test('a trimmed drawing can be saved, and lies within the drawing', () => {
  fc.assert(
    fc.property(polygonArbitrary, (drawing) => {
      const geometry = trimDrawing(drawing, [west, east]);
      expect(findBoundaryProblem([west, east], [{ id: 'new', geometry }])).toBeNull();
      expect(calculateIntersectionAreaM2(geometry, drawing) / calculateAreaM2(geometry)).toBeCloseTo(1, 3);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});
