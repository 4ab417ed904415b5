import fc from 'fast-check';
import { expect, test } from 'vitest';

import { containsPosition } from '../geometry/containment.ts';
import { calculateLengthM } from '../geometry/distance.ts';
import { findGeometryProblem } from '../geometry/validation.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { type FlightPlan, planFlight } from './planFlight.ts';
import {
  createPolygon,
  createRectangleRing,
  createSquare,
  DENSEST_SETTINGS,
  testPlane,
  TYPICAL_SETTINGS,
} from './test/flightAreas.ts';

/** Simulates a distance trigger along the path. */
function listPhotoCenters({ path, photoIntervalM }: FlightPlan) {
  const points = path.coordinates.map(testPlane.project);
  const centers = [];
  for (let index = 0; index < points.length; index += 2) {
    const [[startX, startY], [endX, endY]] = points.slice(index, index + 2);
    const lengthM = Math.hypot(endX - startX, endY - startY);
    const [directionX, directionY] = [(endX - startX) / lengthM, (endY - startY) / lengthM];
    for (let distanceM = 0; distanceM <= lengthM; distanceM += photoIntervalM) {
      centers.push({ x: startX + directionX * distanceM, y: startY + directionY * distanceM, directionX, directionY });
    }
  }
  return centers;
}

test.each([0, 17, 123.4])('plans a 10 ha square rotated by %d°', (headingDeg) => {
  const plan = planFlight(createSquare(10, headingDeg), TYPICAL_SETTINGS);
  expect(plan).toMatchObject({ lineSpacingM: 42, photoIntervalM: 20, photoCount: 128, batteryCount: 1 });
  expect(plan.path.coordinates).toHaveLength(16);
  expect(plan.lengthM).toBeCloseTo(2824, 0);
  expect(calculateLengthM(plan.path.coordinates)).toBeCloseTo(plan.lengthM, 0);
  expect(plan.durationS).toBeCloseTo(353, 0);
});

test('plans 200 ha at the densest settings', () => {
  const plan = planFlight(createSquare(200), DENSEST_SETTINGS);
  expect(plan).toMatchObject({ lineSpacingM: 6.75, photoIntervalM: 3, photoCount: 99_120, batteryCount: 32 });
  expect(plan.path.coordinates).toHaveLength(420);
  expect(plan.durationS).toBeCloseTo(37_299, 0);
});

test('flies along a narrow strip', () => {
  const plan = planFlight(createPolygon(createRectangleRing(80, 900, 62.5)), TYPICAL_SETTINGS);
  expect(plan.headingDeg).toBeCloseTo(62.5);
  expect(plan.lengthM).toBeCloseTo(2 * 900 + 42);
});

test('gives the smallest valid area one line of two photos', () => {
  const plan = planFlight(createSquare(0.01), TYPICAL_SETTINGS);
  expect(plan.photoCount).toBe(2);
  expect(plan.lengthM).toBeCloseTo(20);
});

test('neither photographs nor repeatedly crosses the bay of a U shape', () => {
  const xValues = [-400, 400, 400, 250, 250, -250, -250, -400];
  const yValues = [-400, -400, 400, 400, -250, -250, 400, 400];
  const plan = planFlight(createPolygon(xValues.map((x, index) => [x, yValues[index]])), TYPICAL_SETTINGS);
  expect(listPhotoCenters(plan).filter(({ x, y }) => Math.abs(x) < 200 && y > -200)).toEqual([]);
  const points = plan.path.coordinates.map(testPlane.project);
  const bayCrossings = points
    .slice(1)
    .filter(([x, y], index) => x * points[index][0] < 0 && y + points[index][1] > -400);
  expect(bayCrossings.length).toBeLessThanOrEqual(1);
});

test('takes no photos over a hole or between the parts of a MultiPolygon', () => {
  const withHole = createPolygon(createRectangleRing(600, 600), createRectangleRing(300, 300));
  const island = createPolygon(createRectangleRing(200, 200, 0, 900));
  const centers = listPhotoCenters(
    planFlight({ type: 'MultiPolygon', coordinates: [withHole.coordinates, island.coordinates] }, TYPICAL_SETTINGS),
  );
  expect(centers.filter(({ x, y }) => Math.hypot(x, y) < 110 || (x > 350 && x < 750))).toEqual([]);
  expect(centers.filter(({ x }) => x > 750).length).toBeGreaterThan(40);
});

test('photo footprints cover the whole area', () => {
  const starArbitrary = fc.array(fc.integer({ min: 15, max: 400 }), { minLength: 3, maxLength: 260, size: 'medium' });
  const settingsArbitrary = fc.record({
    altitudeM: fc.integer({ min: 30, max: 120 }),
    frontOverlapPct: fc.integer({ min: 60, max: 90 }),
    sideOverlapPct: fc.integer({ min: 50, max: 85 }),
  });
  const createStarRing = (radiiM: number[], scale: number, eastM: number) =>
    radiiM.map((radiusM, index) => {
      const angle = (2 * Math.PI * index) / radiiM.length;
      return [eastM + scale * radiusM * Math.cos(angle), scale * radiusM * Math.sin(angle)];
    });

  const property = fc.property(
    fc.array(starArbitrary, { minLength: 1, maxLength: 3 }),
    fc.boolean(),
    settingsArbitrary,
    (stars, hasHoles, settings) => {
      const polygons = stars.map((radiiM, index) =>
        (hasHoles ? [1, 0.5] : [1]).map((scale) => createStarRing(radiiM, scale, index * 850)),
      );
      const area: AreaGeometry = {
        type: 'MultiPolygon',
        coordinates: polygons.map((rings) => createPolygon(...rings).coordinates),
      };
      fc.pre(findGeometryProblem(area) === null);
      const plan = planFlight(area, settings);
      const centers = listPhotoCenters(plan);
      const interiorPoints = Array.from({ length: 900 }, (_, index) => [
        ((index * 137.5) % 2500) - 400,
        index * 0.9 - 400,
      ]).filter(([x, y]) => containsPosition(area, testPlane.unproject([x, y])));
      // Half a line spacing by one photo interval lies inside the footprint of 1.5 × 1.0 altitudes at every valid overlap.
      const uncoveredPoints = [...polygons.flat(2), ...interiorPoints].filter(
        (point) =>
          !centers.some(
            ({ x, y, directionX, directionY }) =>
              Math.abs((point[0] - x) * directionY - (point[1] - y) * directionX) <= plan.lineSpacingM / 2 + 0.05 &&
              Math.abs((point[0] - x) * directionX + (point[1] - y) * directionY) <= plan.photoIntervalM + 0.05,
          ),
      );
      expect(uncoveredPoints).toEqual([]);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 80 });
});
