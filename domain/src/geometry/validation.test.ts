import fc from 'fast-check';
import { expect, test } from 'vitest';

import { translateMessage } from '../i18n/messages.ts';
import { calculateDistanceM } from './distance.ts';
import { normalizeAreaGeometry } from './normalization.ts';
import { calculateSignedArea } from './polygons.ts';
import {
  combinePolygons,
  createPolygon,
  createPosition,
  createRectangle,
  createStar,
  createGridPathArbitrary,
  parsePath,
  parsePolygon,
  polygonArbitrary,
  PROPERTY_OPTIONS,
} from './test/shapes.ts';
import { findGeometryProblem } from './validation.ts';

const SQUARE = '0,0 100,0 100,100 0,100';
const HOLE = '20,20 80,20 80,80 20,80';

test.each([
  ['a clockwise ring with a repeated vertex', parsePolygon('0,0 0,100 0,100 100,100 100,0')],
  ['a collinear vertex', parsePolygon('0,0 50,0 100,0 100,100')],
  ['a 10 m square', createRectangle(0, 0, 10, 10)],
  ['a hole that touches the outer ring at a point', parsePolygon(SQUARE, '50,0 70,40 30,40')],
  ['parts that touch at a corner', combinePolygons(parsePolygon(SQUARE), createRectangle(100, 100, 200, 200))],
  ['an island in a hole', combinePolygons(parsePolygon(SQUARE, HOLE), createRectangle(40, 40, 60, 60))],
  ['a star of 20,000 vertices', createStar(Array.from({ length: 20_000 }, (_, index) => (index % 2 ? 1000 : 20)))],
])('accepts %s', (_name, geometry) => {
  expect(findGeometryProblem(geometry)).toBeNull();
});

test.each([
  ['no rings', parsePolygon(), 'tooFewVertices'],
  ['no parts', combinePolygons(), 'tooFewVertices'],
  ['two distinct vertices', parsePolygon('0,0 100,0 100,0'), 'tooFewVertices'],
  ['20,001 vertices', createStar(Array(20_001).fill(1000)), 'tooManyVertices'],
  [
    'a ring across the antimeridian',
    createPolygon([
      [179.9, 0],
      [-179.9, 0],
      [179.9, 1],
    ]),
    'extentTooLarge',
  ],
  ['a spike', parsePolygon('0,0 150,0 100,0 100,100'), 'selfIntersection'],
  ['a ring that touches itself', parsePolygon('0,0 100,0 100,100 50,0 0,100'), 'selfIntersection'],
  ['a hole across the outer ring', parsePolygon(SQUARE, '50,50 150,50 50,70'), 'selfIntersection'],
  [
    'a hole that leaves through its own vertices',
    parsePolygon(SQUARE, '50,50 100,30 150,50 100,70'),
    'selfIntersection',
  ],
  [
    'parts with a common edge',
    combinePolygons(parsePolygon(SQUARE), createRectangle(100, 0, 200, 100)),
    'selfIntersection',
  ],
  ['a hole outside', parsePolygon(SQUARE, '200,0 220,0 220,20'), 'invalidNesting'],
  ['a hole in a hole', parsePolygon(SQUARE, HOLE, '40,40 60,40 60,60'), 'invalidNesting'],
  ['a part in a part', combinePolygons(parsePolygon(SQUARE), parsePolygon(HOLE)), 'invalidNesting'],
  ['99 m²', createRectangle(0, 0, 9.9, 10), 'areaTooSmall'],
])('refuses %s', (_name, geometry, expectedCode) => {
  expect(findGeometryProblem(geometry)?.code).toBe(expectedCode);
});

test('reports the crossing of a bow tie, although its lobes cancel to no area', () => {
  const { message, positions } = findGeometryProblem(parsePolygon('0,0 100,100 100,0 0,100'));
  expect(translateMessage(message)).toBe('The boundary crosses itself.');
  expect(positions).toHaveLength(1);
  expect(calculateDistanceM(positions[0], createPosition(50, 50))).toBeLessThan(1e-6);
});

/** The number of common points of two segments with exactly representable coordinates: 0, 1 or Infinity. */
function countCommonPoints([a, b], [c, d]) {
  const calculateCross = (p, q, r) => (q[0] - p[0]) * (r[1] - p[1]) - (q[1] - p[1]) * (r[0] - p[0]);
  if (calculateCross(a, b, c) !== 0 || calculateCross(a, b, d) !== 0) {
    return Number(
      calculateCross(a, b, c) * calculateCross(a, b, d) <= 0 && calculateCross(c, d, a) * calculateCross(c, d, b) <= 0,
    );
  }
  const [p, q, r, s] = [a, b, c, d].map((position) => position[a[0] === b[0] ? 1 : 0]);
  const commonLength = Math.min(Math.max(p, q), Math.max(r, s)) - Math.max(Math.min(p, q), Math.min(r, s));
  return commonLength > 0 ? Infinity : Number(commonLength === 0);
}

test('matches a brute-force test of all edge pairs on degenerate rings', () => {
  fc.assert(
    fc.property(createGridPathArbitrary(7), (path) => {
      const [ring] = normalizeAreaGeometry(createPolygon(path)).coordinates;
      fc.pre(ring.length >= 4);
      const edges = ring.slice(1).map((end, index) => [ring[index], end]);
      const isSimple = edges.every((edge, index) =>
        edges
          .slice(0, index)
          .every(
            (other, otherIndex) =>
              countCommonPoints(edge, other) <= Number([1, edges.length - 1].includes(index - otherIndex)),
          ),
      );
      expect(findGeometryProblem(createPolygon(path))?.code).toBe(isSimple ? undefined : 'selfIntersection');
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

test('the sweep line for large geometries gives the same results on degenerate rings and parts', () => {
  const distantPart = createStar(Array(1000).fill(100), 5000);
  const polygonsArbitrary = fc.oneof(
    fc.tuple(createGridPathArbitrary(7)),
    fc.tuple(createGridPathArbitrary(3), createGridPathArbitrary(3)),
  );
  fc.assert(
    fc.property(polygonsArbitrary, (paths) => {
      const parts = paths.map((path) => createPolygon(path));
      expect(findGeometryProblem(combinePolygons(...parts, distantPart))?.code).toBe(
        findGeometryProblem(combinePolygons(...parts))?.code,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 600 },
  );
});

test('normalisation closes and rewinds a ring, and drops altitudes and repeated vertices', () => {
  const path = parsePath('0,0 0,100 0,100 100,0').map((position) => [...position, 35]);
  expect(normalizeAreaGeometry({ type: 'MultiPolygon', coordinates: [[path]] })).toEqual(
    parsePolygon('0,0 100,0 0,100'),
  );
});

test('normalisation puts the interior on the left and returns a normalised geometry itself', () => {
  fc.assert(
    fc.property(polygonArbitrary, (polygon) => {
      const normalized = normalizeAreaGeometry(polygon);
      normalized.coordinates.forEach((ring, index) => expect(calculateSignedArea(ring) > 0).toBe(index === 0));
      expect(normalizeAreaGeometry(normalized)).toBe(normalized);
      expect(findGeometryProblem(polygon)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});
