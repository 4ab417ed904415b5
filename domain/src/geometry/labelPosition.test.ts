import fc from 'fast-check';
import { expect, test } from 'vitest';

import { containsPosition, locatePosition } from './containment.ts';
import { calculateDistanceM } from './distance.ts';
import { findLabelPosition } from './labelPosition.ts';
import {
  combinePolygons,
  createPosition,
  createRectangle,
  parsePath,
  parsePolygon,
  polygonArbitrary,
  PROPERTY_OPTIONS,
} from './test/shapes.ts';

test('containment includes the boundary and excludes holes', () => {
  const polygon = parsePolygon('0,0 100,0 100,100 0,100', '40,40 60,40 60,60 40,60');
  for (const position of parsePath('10,40 0,0 50,100 100,50 100,100 50,40'))
    expect(containsPosition(polygon, position)).toBe(true);
  for (const position of parsePath('50,50 101,50 -1,100')) expect(containsPosition(polygon, position)).toBe(false);
});

test('the label is at the centre of the largest part', () => {
  const geometry = combinePolygons(createRectangle(300, 0, 320, 20), createRectangle(0, 0, 200, 40));
  expect(calculateDistanceM(findLabelPosition(geometry), createPosition(100, 20))).toBeLessThan(0.01);
});

test('the label is strictly inside a concave polygon with a hole', () => {
  fc.assert(
    fc.property(polygonArbitrary, (polygon) => {
      expect(locatePosition(polygon.coordinates, findLabelPosition(polygon))).toBe('inside');
    }),
    PROPERTY_OPTIONS,
  );
});
