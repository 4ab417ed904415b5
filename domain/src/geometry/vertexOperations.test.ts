import { expect, test } from 'vitest';

import { createFeatureSearch } from './features.ts';
import { createPosition, createRectangle, parsePath, parsePolygon } from './test/shapes.ts';
import { createAreaOperations, createPathOperations, moveWithSnapping } from './vertexOperations.ts';

const WEST = createRectangle(0, 0, 100, 100);
const EAST = createRectangle(100, 0, 200, 100);

function createHandle(eastM, northM, fields = {}) {
  return { position: createPosition(eastM, northM), index: 0, isMidpoint: false, ...fields };
}

/** Edits the first of `geometries`. Each operation returns the changed geometries. */
function createEditor(...geometries) {
  const features = geometries.map((geometry, index) => ({ id: `${index}`, geometry }));
  const searchFeatures = createFeatureSearch([], features);
  return {
    searchFeatures,
    ...createAreaOperations(features[0], searchFeatures, (changes) => changes.map(({ geometry }) => geometry)),
  };
}

test('a path grows at its end or at a midpoint, and ignores a repeated point', () => {
  const { startInsertion, startMove, removeVertex } = createPathOperations(parsePath('0,0 10,0'));
  const position = createPosition(5, 5);
  expect(startInsertion(position).moveTo(position)).toEqual(parsePath('0,0 10,0 5,5'));
  expect(startInsertion(position).moveTo(createPosition(10, 0))).toEqual(parsePath('0,0 10,0'));
  expect(startMove(createHandle(5, 0, { isMidpoint: true }), 0).moveTo(position)).toEqual(parsePath('0,0 5,5 10,0'));
  expect(startMove(createHandle(0, 0), 0).moveTo(position)).toEqual(parsePath('5,5 10,0'));
  expect(removeVertex(createHandle(0, 0), 0)).toEqual(parsePath('10,0'));
});

test('a point added beside a shared edge goes into both compartments', () => {
  const position = createPosition(120, 95);
  expect(createEditor(WEST, EAST).startInsertion(position).moveTo(position)).toEqual([
    parsePolygon('0,0 100,0 120,95 100,100 0,100'),
    parsePolygon('100,0 200,0 200,100 100,100 120,95'),
  ]);
});

test('a deleted junction stays in the neighbour', () => {
  expect(createEditor(WEST, EAST).removeVertex(createHandle(100, 100), 5)).toEqual([parsePolygon('0,0 100,0 0,100')]);
});

test("deleting a triangular hole's vertex removes the hole, but the outer ring keeps 3", () => {
  const { removeVertex } = createEditor(parsePolygon('0,0 100,0 0,100', '10,10 10,40 40,10'));
  expect(removeVertex(createHandle(10, 10), 5)).toEqual([parsePolygon('0,0 100,0 0,100')]);
  expect(() => removeVertex(createHandle(0, 0), 5)).toThrow('A boundary needs at least 3 points.');
});

test('a dragged vertex snaps to a stationary compartment, and not back to its origin', () => {
  const { startMove, searchFeatures } = createEditor(WEST, createRectangle(130, 0, 200, 100));
  const dragTo = (position) =>
    moveWithSnapping(startMove(createHandle(100, 0), 0), position, searchFeatures, 5)[0].coordinates[0][1];
  expect(parsePath('102,1 128,1').map(dragTo)).toEqual(parsePath('102,1 130,0'));
});
