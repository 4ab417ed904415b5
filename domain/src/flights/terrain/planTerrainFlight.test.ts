import { describe, expect, test } from 'vitest';

import { calculateBounds } from '../../geometry/bounds.ts';
import { calculateDistanceM, calculateLengthM } from '../../geometry/distance.ts';
import { createFlightPlane } from '../flightPlane.ts';
import { planFlight } from '../planFlight.ts';
import { createPolygon, createRectangleRing, createSquare, TYPICAL_SETTINGS } from '../test/flightAreas.ts';
import { WAYPOINT_FORMATS } from '../waypointFiles/createWaypointFiles.ts';
import { createLevelWaypoints, divideLegs, type Waypoint } from '../waypointFiles/waypoints.ts';
import { planTerrainFlight } from './planTerrainFlight.ts';

type GroundModel = (eastM: number, northM: number) => number | null;

const area = createSquare(100);
const plane = createFlightPlane(calculateBounds(area));
const getHillsM = (x: number, y: number) => 150 + 45 * Math.sin(x / 110) * Math.cos(y / 140) + 4 * Math.sin(y / 23);

function planOver(getGroundM: GroundModel, { altitudeM = 80, takeOff = [-700, 0], ...fields } = {}) {
  return planTerrainFlight({
    plan: planFlight(area, { ...TYPICAL_SETTINGS, altitudeM }),
    limits: WAYPOINT_FORMATS.djiPilot.limits,
    takeOffPosition: plane.unproject(takeOff),
    followsTerrain: true,
    readElevations: async (positions) =>
      positions.map((position) => ({ groundElevationM: getGroundM(...plane.project(position)), treeHeightM: 20 })),
    ...fields,
  });
}

function listLegs(route: Waypoint[]) {
  return route
    .slice(1)
    .map(({ position }, index) => ({ ...route[index], lengthM: calculateDistanceM(route[index].position, position) }));
}

function sumCapturedLengthM(routes: Waypoint[][]) {
  return routes.flatMap(listLegs).reduce((sum, { isCapturing, lengthM }) => sum + (isCapturing ? lengthM : 0), 0);
}

describe.each(Object.entries(WAYPOINT_FORMATS))('following hills with %s', (_formatId, { limits }) => {
  test.each([50, 120])('at %d m keeps the height, the 120 m limit and the file limits', async (altitudeM) => {
    const { routes, profile } = await planOver(getHillsM, { altitudeM, limits });
    for (const route of routes) {
      const heightsM = divideLegs(route, 2.5).map(
        ({ position, heightM }) => getHillsM(-700, 0) + heightM - getHillsM(...plane.project(position)),
      );
      expect(Math.max(...heightsM)).toBeLessThanOrEqual(Math.min(120, altitudeM + 4.1));
      expect(Math.min(...heightsM)).toBeGreaterThan(Math.min(107, altitudeM - 4.2));
      expect([route[0].position, route.at(-1).position]).toEqual(Array(2).fill(plane.unproject([-700, 0])));
      expect(route.length).toBeLessThanOrEqual(limits.maxWaypointCount);
      expect(calculateLengthM(route.map(({ position }) => position))).toBeLessThan(limits.maxRouteLengthM ?? Infinity);
      const legLengthsM = listLegs(route).map(({ lengthM }) => lengthM);
      expect(Math.min(...legLengthsM)).toBeGreaterThan(0.6);
      expect(Math.max(...legLengthsM)).toBeLessThan((limits.maxLegLengthM ?? Infinity) + 1);
    }
    const plannedRoute = createLevelWaypoints(planFlight(area, { ...TYPICAL_SETTINGS, altitudeM }));
    expect(sumCapturedLengthM(routes)).toBeCloseTo(sumCapturedLengthM([plannedRoute]), 0);
    expect(profile.maxHeightAboveGroundM).toBeLessThanOrEqual(120);
  });
});

test('a level flight’s least clearance and return height include a ridge on the way to the area', async () => {
  const getGroundM = (x: number) => (Math.abs(x + 600) < 10 ? 170 : x > 400 ? 55 : 100);
  const { routes, profile, returnHeightM } = await planOver(getGroundM, { followsTerrain: false });
  expect(profile).toMatchObject({ minClearanceM: -10, maxHeightAboveGroundM: 125, hasGaps: false });
  expect(returnHeightM).toBe(115);
  expect(routes).toEqual([createLevelWaypoints(planFlight(area, TYPICAL_SETTINGS))]);
});

test.each([true, false])(
  'the return height clears a hill that only an early return crosses (followsTerrain: %s)',
  async (followsTerrain) => {
    const getGroundM = (x: number, y: number) => (Math.hypot(x + 900, y - 120) < 20 ? 200 : 100);
    const { profile, returnHeightM } = await planOver(getGroundM, { takeOff: [-1200, 0], followsTerrain });
    expect(profile.minClearanceM).toBe(60);
    expect(returnHeightM).toBe(145);
  },
);

test('over 5 m cells that hold their highest ground, a route on 50% slopes stays under 120 m and near its profile', async () => {
  const getCellMaxM = (x: number, y: number) =>
    Math.max(
      ...[0, 1, 2, 3].map((corner) =>
        getHillsM(5 * (Math.floor(x / 5) + (corner & 1)), 5 * (Math.floor(y / 5) + (corner >> 1))),
      ),
    );
  const { routes, profile } = await planOver(getCellMaxM, { altitudeM: 120, takeOff: [-518, 0] });
  const heightsM = divideLegs(routes[0], 2).map(
    ({ position, heightM }) => getHillsM(-518, 0) + heightM - getHillsM(...plane.project(position)),
  );
  expect(Math.max(...heightsM)).toBeLessThanOrEqual(120);
  expect(Math.min(...heightsM) - 20).toBeGreaterThan(profile.minClearanceM - 3);
  expect(profile.maxRouteHeightM).toBe(Math.max(...routes[0].map(({ heightM }) => heightM)));
});

test('does not follow ground that the scan lacks', async () => {
  const getCroppedGroundM = (x: number, y: number) => (Math.abs(x - y) < 20 && Math.abs(x) < 300 ? null : 100);
  await expect(planOver(getCroppedGroundM)).rejects.toMatchObject({ code: 'routeOutsideTerrain' });

  const getHalfGroundM = (x: number) => (x > 0 ? null : 100);
  await expect(planOver(getHalfGroundM)).rejects.toMatchObject({ code: 'routeOutsideTerrain' });
  expect((await planOver(getHalfGroundM, { followsTerrain: false })).profile.hasGaps).toBe(true);
  await expect(planOver(getHalfGroundM, { takeOff: [9, 0] })).rejects.toMatchObject({ code: 'takeOffOutsideTerrain' });
  await expect(planOver(() => 100, { takeOff: [9000, 0] })).rejects.toMatchObject({ code: 'distantTakeOff' });
});

test('refuses a flight whose transits alone exceed the length of a file', async () => {
  const plan = planFlight(createPolygon(createRectangleRing(30, 16_000)), TYPICAL_SETTINGS);
  const fields = { plan, limits: WAYPOINT_FORMATS.litchi.limits, takeOffPosition: plan.path.coordinates[0] };
  await expect(planOver(() => 100, fields)).rejects.toMatchObject({ code: 'distantTakeOff' });
});
