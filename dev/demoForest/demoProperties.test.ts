import { expect, test } from 'vitest';

import { calculateAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateDistanceM, calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import { mergeGeometries } from '@latvus/domain/geometry/merge.ts';
import { getRings } from '@latvus/domain/geometry/polygons.ts';
import { findGeometryProblem } from '@latvus/domain/geometry/validation.ts';

import { createStandCollection, DEMO_PROPERTIES } from './demoProperties.ts';

test.each(DEMO_PROPERTIES)('the stands of $name tile one area and share their inner edges exactly', (property) => {
  const geometries = createStandCollection(property).features.map(({ geometry }) => geometry);
  expect(geometries.length).toBeGreaterThan(12);
  expect(geometries.map((geometry) => findGeometryProblem(geometry)).filter(Boolean)).toEqual([]);

  const boundary = mergeGeometries(geometries);
  const boundaryRings = getRings(boundary);
  expect(boundaryRings).toHaveLength(1);
  expect(geometries.reduce((sum, geometry) => sum + calculateAreaM2(geometry), 0)).toBeCloseTo(
    calculateAreaM2(boundary),
    0,
  );

  const edges = geometries.flatMap(({ coordinates: [ring] }) => ring.slice(1).map((end, index) => [ring[index], end]));
  const edgeKeys = new Set(edges.map(String));
  const unsharedLengthM = edges
    .filter(([start, end]) => !edgeKeys.has(String([end, start])))
    .reduce((sum, [start, end]) => sum + calculateDistanceM(start, end), 0);
  expect(unsharedLengthM).toBeCloseTo(calculateLengthM(boundaryRings[0]), 1);
});
