import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { expect, test } from 'vitest';

import { offsetPosition } from '../../../dev/support/offsetPosition.ts';
import { calculateAreaM2, roundAreaHa } from './area.ts';
import { calculateLengthM } from './distance.ts';
import {
  combinePolygons,
  createPolygon,
  createRectangle,
  parsePath,
  parsePolygon,
  PROPERTY_OPTIONS,
  roundAreaM2,
} from './test/shapes.ts';

test('a true 100 m square at 60°N is 1.00 ha with a 400 m perimeter', () => {
  const corners = [45, 135, 225, 315].map((azimuthDeg) => offsetPosition([24.5, 60], azimuthDeg, 50 * Math.SQRT2));
  const square = createPolygon(corners);
  expect(calculateAreaM2(square)).toBeCloseTo(10_000, 2);
  expect(roundAreaHa(calculateAreaM2(square))).toBe(1);
  expect(calculateLengthM(square.coordinates[0])).toBeCloseTo(400, 4);
});

test('agrees with GeographicLib within 1e-6 at any latitude, up to 10 km across', () => {
  const createRadiiArbitrary = fc.array(fc.integer({ min: 10, max: 50 }), { minLength: 3 });
  fc.assert(
    fc.property(
      fc.integer({ min: -170, max: 170 }),
      fc.integer({ min: -80, max: 80 }),
      createRadiiArbitrary,
      fc.integer({ min: 1, max: 100 }),
      (longitude, latitude, radii, unitM) => {
        const path = radii.map((radius, index) =>
          offsetPosition([longitude, latitude], (360 * index) / radii.length, radius * unitM),
        );
        const reference = geographiclib.Geodesic.WGS84.Polygon(false);
        for (const position of path) reference.AddPoint(position[1], position[0]);
        const expectedM2 = Math.abs(reference.Compute(false, true).area);
        expect(Math.abs(calculateAreaM2(createPolygon(path)) / expectedM2 - 1)).toBeLessThan(1e-6);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('subtracts holes, adds parts, and gives 0 for a line', () => {
  const withHole = parsePolygon('0,0 100,0 100,100 0,100', '10,10 30,10 30,30 10,30');
  expect(roundAreaM2(combinePolygons(withHole, createRectangle(200, 0, 250, 20)))).toBe(10_600);
  expect(calculateAreaM2({ type: 'LineString', coordinates: parsePath('0,0 50,0 50,50') })).toBe(0);
});
