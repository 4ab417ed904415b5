import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateAreaM2 } from './area.ts';
import { mergeGeometries } from './merge.ts';
import { interpolatePosition } from './segments.ts';
import { findSelfIntersections } from './selfIntersections.ts';
import { splitGeometry } from './split.ts';
import {
  combinePolygons,
  createPosition,
  createRectangle,
  parsePath,
  parsePolygon,
  polygonArbitrary,
  PROPERTY_OPTIONS,
  roundAreaM2,
  sumAreasM2,
} from './test/shapes.ts';

const SQUARE = createRectangle(0, 0, 100, 100);
const SQUARE_WITH_HOLE = parsePolygon('0,0 100,0 100,100 0,100', '40,40 60,40 60,60 40,60');

test.each([
  ['across', SQUARE, '30,-10 30,110', [7000, 3000]],
  ['from vertex to vertex', SQUARE, '0,0 100,100', [5000, 5000]],
  ['along an edge, then across', SQUARE, '0,0 30,0 30,100', [7000, 3000]],
  ['in and out through one edge', SQUARE, '20,-10 20,50 40,50 40,-10', [9000, 1000]],
  ['twice across', SQUARE, '10,-10 10,110 40,110 40,-10', [6000, 3000, 1000]],
  ['to 5 mm short of the edge', SQUARE, '30,-10 30,99.995', [7000, 3000]],
  ['beside a hole', SQUARE_WITH_HOLE, '30,-10 30,110', [6600, 3000]],
  ['through a hole', SQUARE_WITH_HOLE, '45,-10 45,110', [5200, 4400]],
  ["through a hole's corner", SQUARE_WITH_HOLE, '0,80 80,0', [6400, 3200]],
  ['through one part of two', combinePolygons(SQUARE, createRectangle(-40, 0, -30, 50)), '30,-10 30,110', [7000, 3500]],
])('splits %s', (_name, geometry, lineText, expectedAreasM2) => {
  expect(splitGeometry(geometry, parsePath(lineText)).map(roundAreaM2)).toEqual(expectedAreasM2);
});

test.each([
  ['has one point', SQUARE, '30,-10'],
  ['has one point twice', SQUARE, '30,-10 30,-10'],
  ['misses', SQUARE, '130,-10 130,110'],
  ['only follows an edge', SQUARE, '-10,0 110,0'],
  ['ends in a hole', SQUARE_WITH_HOLE, '50,-10 50,50'],
  ['crosses, then ends inside', SQUARE, '10,-10 10,110 40,110 40,50'],
])('refuses a line that %s', (_name, geometry, lineText) => {
  expect(() => splitGeometry(geometry, parsePath(lineText))).toThrow(
    'The split line must cross the compartment fully.',
  );
});

test('marks the end that falls short, and refuses a line that crosses itself', () => {
  expect(() => splitGeometry(SQUARE, parsePath('30,-10 30,90'))).toThrow(
    expect.objectContaining({ positions: parsePath('30,90') }),
  );
  expect(() => splitGeometry(SQUARE, parsePath('10,-10 80,80 20,80 90,-10'))).toThrow('The split line crosses itself.');
});

test('a line whose ends were snapped onto slanted edges crosses fully', () => {
  const polygon = parsePolygon('0,0 103,17 91,113 -13,97');
  const [[first, second, third, fourth]] = polygon.coordinates;
  // An end within 0.25 m of a corner moves to it, and adds no vertex.
  const fractionArbitrary = fc.integer({ min: 3, max: 997 }).map((permille) => permille / 1000);
  fc.assert(
    fc.property(fractionArbitrary, fractionArbitrary, (startFraction, endFraction) => {
      const line = [interpolatePosition(first, second, startFraction), interpolatePosition(third, fourth, endFraction)];
      expect(splitGeometry(polygon, line).map(({ coordinates }) => coordinates[0].length)).toEqual([5, 5]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a random split conserves area, and merging the parts restores one polygon with its holes', () => {
  const lineArbitrary = fc
    .array(fc.integer({ min: -40, max: 40 }), { minLength: 2 })
    .map((northsM) =>
      northsM.map((northM, index) => createPosition(-300 + (600 * index) / (northsM.length - 1), northM)),
    );
  fc.assert(
    fc.property(polygonArbitrary, lineArbitrary, (polygon, line) => {
      const parts = splitGeometry(polygon, line);
      expect(parts.flatMap(({ coordinates }) => findSelfIntersections(coordinates))).toEqual([]);
      expect(sumAreasM2(parts) / calculateAreaM2(polygon)).toBeCloseTo(1, 4);
      const merged = mergeGeometries(parts);
      expect(merged.type).toBe('Polygon');
      expect(merged.coordinates).toHaveLength(polygon.coordinates.length);
      expect(calculateAreaM2(merged) / calculateAreaM2(polygon)).toBeCloseTo(1, 4);
    }),
    PROPERTY_OPTIONS,
  );
});

test('merges across T-junctions and a millimetre gap, but not across a real gap or a corner', () => {
  const merged = mergeGeometries([
    parsePolygon('0,0 90,0 120,90 0,90'),
    parsePolygon('100.003,30 200,30 200,60 110.002,60'),
  ]);
  expect([merged.type, roundAreaM2(merged)]).toEqual(['Polygon', 12_300]);
  for (const other of [createRectangle(101, 0, 200, 100), createRectangle(100, 100, 200, 200)]) {
    expect(() => mergeGeometries([SQUARE, other])).toThrow('Only compartments that share a boundary can be merged.');
  }
});
