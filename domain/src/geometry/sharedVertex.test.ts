import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFeatureSearch } from './features.ts';
import { calculateIntersectionAreaM2 } from './intersectionArea.ts';
import { findSharedVertex, moveSharedVertex, removeSharedVertex } from './sharedVertex.ts';
import { findSnapPosition } from './snapping.ts';
import {
  createPosition,
  createRectangle,
  parsePath,
  parsePolygon,
  PROPERTY_OPTIONS,
  sumAreasM2,
} from './test/shapes.ts';

function createSearch(geometriesById) {
  return createFeatureSearch(Object.entries(geometriesById).map(([id, geometry]) => ({ id, geometry })));
}

function indexGeometries(features) {
  return Object.fromEntries(features.map(({ id, geometry }) => [id, geometry]));
}

function moveVertex(geometriesById, pathText, radiusM = 0) {
  const [from, to] = parsePath(pathText);
  return indexGeometries(moveSharedVertex(findSharedVertex(from, createSearch(geometriesById), radiusM), to));
}

const T_JUNCTION = {
  west: createRectangle(0, 0, 100, 100),
  southEast: createRectangle(100, 0, 200, 50),
  northEast: parsePolygon('100.004,50.003 200,50 200,100 100,100'),
};

test('moving a T-junction of three stands keeps their total area and creates no overlap', () => {
  const coordinateArbitrary = fc.integer({ min: 20, max: 80 });
  fc.assert(
    fc.property(coordinateArbitrary, coordinateArbitrary, (offsetM, northM) => {
      const moved = Object.values(moveVertex(T_JUNCTION, `100,50 ${50 + offsetM},${northM}`));
      expect(moved).toHaveLength(3);
      expect(sumAreasM2(moved)).toBeCloseTo(sumAreasM2([createRectangle(0, 0, 200, 100)]), 3);
      moved.forEach((geometry, index) =>
        expect(calculateIntersectionAreaM2(geometry, moved[(index + 1) % 3])).toBeCloseTo(0, 3),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a T-junction on an adjacent edge stays in position', () => {
  expect(moveVertex(T_JUNCTION, '100,0 120,0')).toEqual({
    west: parsePolygon('0,0 120,0 100,50 100,100 0,100'),
    southEast: parsePolygon('120,0 200,0 200,50 100,50'),
  });
});

test('a vertex of a hole moves with the stand that fills the hole', () => {
  const geometries = {
    outer: parsePolygon('0,0 100,0 100,100 0,100', '40,40 40,60 60,40'),
    inner: parsePolygon('40,40 60,40 40,60'),
  };
  expect(moveVertex(geometries, '40,40 30,30')).toEqual({
    outer: parsePolygon('0,0 100,0 100,100 0,100', '30,30 40,60 60,40'),
    inner: parsePolygon('30,30 60,40 40,60'),
  });
});

const DENSE_BOUNDARY = {
  west: parsePolygon('0,0 100,0 100,49 101,50 100,51 100,100 0,100'),
  east: parsePolygon('100,0 200,0 200,100 100,100 100,51 101,50 100,49'),
};

test('vertices within the radius move as one point', () => {
  expect(moveVertex(DENSE_BOUNDARY, '101,50 130,50', 5)).toEqual({
    west: parsePolygon('0,0 100,0 130,50 100,100 0,100'),
    east: parsePolygon('100,0 200,0 200,100 100,100 130,50'),
  });
});

test('a radius that covers a whole ring selects the one vertex', () => {
  expect(moveVertex({ small: createRectangle(0, 0, 20, 20) }, '0,0 -5,-5', 100)).toEqual({
    small: parsePolygon('-5,-5 20,0 20,20 0,20'),
  });
});

test('removal straightens both sides of a shared boundary', () => {
  const vertex = findSharedVertex(createPosition(101, 50), createSearch(DENSE_BOUNDARY), 5);
  expect(indexGeometries(removeSharedVertex(vertex))).toEqual({
    west: createRectangle(0, 0, 100, 100),
    east: createRectangle(100, 0, 200, 100),
  });
});

test('snapping prefers a vertex to a nearer edge, and does nothing beyond the tolerance', () => {
  const [nearVertex, nearEdge, distant] = parsePath('1,4 -3,40 50,50').map((position) =>
    findSnapPosition(position, createSearch(T_JUNCTION), 5),
  );
  expect(nearVertex).toEqual(createPosition(0, 0));
  expect(nearEdge).toEqual(createPosition(0, 40).map((coordinate) => expect.closeTo(coordinate, 12)));
  expect(distant).toBeNull();
});
