import type { Position } from 'geojson';

import { calculateDistanceM } from '../../geometry/distance.ts';
import type { FlightPlan } from '../planFlight.ts';
import type { DjiAircraft } from './djiAircraft.ts';

const MIN_RETURN_HEIGHT_M = 60;

export interface Waypoint {
  position: Position;
  /** Above the take-off point. */
  heightM: number;
  /** Whether the camera runs on the leg that leaves this waypoint. */
  isCapturing: boolean;
}

/** What a controller accepts in one file. */
export interface RouteLimits {
  maxWaypointCount: number;
  maxLegLengthM?: number;
  maxRouteLengthM?: number;
}

export interface FlightRoutes {
  /** One for each file, in flight order. */
  routes: Waypoint[][];
  /** Above the take-off point. */
  returnHeightM: number;
}

export interface RouteOptions {
  aircraft: DjiAircraft;
  returnHeightM: number;
  createdAt: Date;
}

export function createLevelWaypoints({ path, altitudeM }: FlightPlan): Waypoint[] {
  return path.coordinates.map((position, index) => ({ position, heightM: altitudeM, isCapturing: index % 2 === 0 }));
}

/** Inserts evenly spaced waypoints into each longer leg. The given waypoints keep their identity. */
export function divideLegs(waypoints: Waypoint[], maxLegLengthM: number): Waypoint[] {
  return waypoints.flatMap((start, index) => {
    const end = waypoints[index + 1] ?? start;
    const legCount = Math.max(1, Math.ceil(calculateDistanceM(start.position, end.position) / maxLegLengthM));
    return Array.from({ length: legCount }, (_, legIndex) => {
      if (legIndex === 0) return start;
      const interpolateValue = (from: number, to: number): number => from + ((to - from) * legIndex) / legCount;
      return {
        position: [0, 1].map((axis) => interpolateValue(start.position[axis], end.position[axis])),
        heightM: interpolateValue(start.heightM, end.heightM),
        isCapturing: start.isCapturing,
      };
    });
  });
}

/** Divides a survey into routes within the limits. A route ends mid-line only if one line exceeds them. */
export function splitIntoRoutes(
  surveyWaypoints: Waypoint[],
  { maxWaypointCount, maxLegLengthM = Infinity, maxRouteLengthM = Infinity }: RouteLimits,
): Waypoint[][] {
  const waypoints = divideLegs(surveyWaypoints, maxLegLengthM);
  const routes: Waypoint[][] = [];
  let startIndex = 0;
  while (startIndex < waypoints.length) {
    let lastIndex = startIndex;
    let lineEndIndex: number | undefined;
    let lengthM = 0;
    for (let index = startIndex + 1; index < Math.min(waypoints.length, startIndex + maxWaypointCount); index++) {
      lengthM += calculateDistanceM(waypoints[index - 1].position, waypoints[index].position);
      if (lengthM > maxRouteLengthM) break;
      lastIndex = index;
      if (waypoints[index - 1].isCapturing && !waypoints[index].isCapturing) lineEndIndex = index;
    }
    const endIndex = lineEndIndex ?? lastIndex;
    routes.push([...waypoints.slice(startIndex, endIndex), { ...waypoints[endIndex], isCapturing: false }]);
    startIndex = endIndex;
    while (startIndex < waypoints.length && !waypoints[startIndex].isCapturing) startIndex++;
  }
  return routes;
}

export function planLevelRoutes(plan: FlightPlan, limits: RouteLimits): FlightRoutes {
  return {
    routes: splitIntoRoutes(createLevelWaypoints(plan), limits),
    returnHeightM: Math.max(plan.altitudeM, MIN_RETURN_HEIGHT_M),
  };
}
