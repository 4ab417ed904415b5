import { expect, test } from 'vitest';

import { calculateAreaM2 } from './area.ts';
import { mergeGeometries } from './merge.ts';
import { getPolygons, getRings } from './polygons.ts';
import { cleanBoundary, cleanEditedBoundary, repairBoundary } from './repairBoundary.ts';
import { findSlivers } from './slivers.ts';
import { splitGeometry } from './split.ts';
import {
  createPolygon,
  createPosition,
  createRectangle,
  createStar,
  parsePath,
  parsePolygon,
  roundAreaM2,
} from './test/shapes.ts';
import { findGeometryProblem } from './validation.ts';

const SQUARE = createRectangle(0, 0, 100, 100);

const countRings = (geometry) => getPolygons(geometry).map(({ length }) => length);

test.each([
  ['a spike', '0,0 100,0 100,50 130,50.1 100,50.2 100,100 0,100', [1], 10_000],
  ['a slit', '0,0 100,0 100,50 40,50 40,50.2 100,50.2 100,100 0,100', [1], 10_000],
  ['a bent spike', '0,0 100,0 100,50 120,50 120,80 119.9,80 119.9,50.1 100,50.1 100,100 0,100', [1], 10_000],
  ['the slit to a clearing', '0,0 100,0 100,50 40,50 40,70 60,70 60,50.2 100,50.2 100,100 0,100', [2], 9600],
  ['a neck', '0,0 200,0 200,50 150,50 150,0.2 100,0.2 100,100 0,100', [1, 1], 12_500],
])('removes %s', (_name, ringText, expectedRingCounts, expectedAreaM2) => {
  const cleaned = cleanBoundary(parsePolygon(ringText));
  expect(countRings(cleaned)).toEqual(expectedRingCounts);
  expect(calculateAreaM2(cleaned)).toBeCloseTo(expectedAreaM2, 0);
});

test('keeps a strip of 0.3 m and a densely digitised boundary, and refuses an area that is all sliver', () => {
  const strip = parsePolygon('0,0 130,0 130,0.3 100,0.3 100,100 0,100');
  for (const geometry of [strip, createStar(Array(600).fill(10))]) expect(cleanBoundary(geometry)).toEqual(geometry);
  expect(() => cleanBoundary(createRectangle(0, 0, 900, 0.2))).toThrow('at least 0.25 m wide');
});

test('a merge adds exactly the area of a gap within 0.25 m, and refuses a wider one', () => {
  const merged = mergeGeometries([SQUARE, createRectangle(100.2, 20, 200, 70)]);
  expect(countRings(merged)).toEqual([1]);
  expect(calculateAreaM2(merged)).toBeCloseTo(15_000, 0);
  expect(() => mergeGeometries([SQUARE, createRectangle(100.3, 20, 200, 70)])).toThrow('share a boundary');
});

test('stands that touch at two corners merge when the gap between them is under 0.01 ha', () => {
  const createNotched = (depthM) => parsePolygon(`100,0 200,0 200,100 100,100 ${100 + depthM},50`);
  const merged = mergeGeometries([SQUARE, createNotched(1.5)]);
  expect([countRings(merged), roundAreaM2(merged)]).toEqual([[1], 20_000]);
  expect(() => mergeGeometries([SQUARE, createNotched(2.5)])).toThrow('share a boundary');
});

test('a split line that runs 0.1 m inside an edge leaves no sliver along it', () => {
  const parts = splitGeometry(parsePolygon('0,0 100,0 100,50 40,50 40,100 0,100'), parsePath('-10,49.9 110,49.9'));
  expect(parts.map(roundAreaM2)).toEqual([5000, 2000]);
  expect(parts.flatMap((part) => findSlivers(getRings(part)))).toEqual([]);
});

test.each([
  ['encloses a hole by touching itself', '0,0 0,100 60,70 60,130 0,100 0,200 200,200 200,0', [2], 38_200],
  ['joins two squares at a corner', '0,0 0,100 100,100 100,200 200,200 200,100 100,100 100,0', [1, 1], 20_000],
  ['has a small loop at a corner', '0,0 0,200 200.2,200 200,200.2 200,0', [1], 40_000],
  ['doubles back', '0,0 0,200 200,200 230,200 200,200 200,0', [1], 40_000],
])('an import repairs a ring that %s', (_name, ringText, expectedRingCounts, expectedAreaM2) => {
  expect(findGeometryProblem(parsePolygon(ringText)).code).toBe('selfIntersection');
  const repaired = repairBoundary(parsePolygon(ringText));
  expect([countRings(repaired), roundAreaM2(repaired)]).toEqual([expectedRingCounts, expectedAreaM2]);
});

test('an import does not repair a bow tie, a line, an empty polygon or scrambled vertices', () => {
  const scrambled = createPolygon(
    Array.from({ length: 2000 }, (_, index) => createPosition((index * 7919) % 997, (index * index) % 991)),
  );
  const geometries = [parsePolygon('0,0 100,100 100,0 0,60'), parsePolygon('0,0 100,0'), createPolygon(), scrambled];
  expect(geometries.map(repairBoundary)).toEqual([null, null, null, null]);
});

test('saving an edit drops a loop under 0.01 ha, and leaves a larger crossing for the user', () => {
  expect(roundAreaM2(cleanEditedBoundary(parsePolygon('0,0 100,0 100,103 103,100 0,100')))).toBe(10_000);
  const bowTie = parsePolygon('0,0 100,0 100,130 130,100 0,100');
  expect(cleanEditedBoundary(bowTie)).toBe(bowTie);
});
