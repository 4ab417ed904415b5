import type { LineString, Position } from 'geojson';

import { calculateDistanceM } from '../../geometry/distance.ts';

export interface Waypoint {
  position: Position;
  /** Whether the camera runs on the leg that leaves this waypoint. */
  isCapturing: boolean;
}

/** What a controller accepts in one file. */
export interface RouteLimits {
  maxWaypointCount: number;
  maxLegLengthM?: number;
  maxRouteLengthM?: number;
}

function createWaypoints({ coordinates }: LineString, maxLegLengthM: number): Waypoint[] {
  return coordinates.flatMap((start, index) => {
    const end = coordinates[index + 1] ?? start;
    const legCount = Math.max(1, Math.ceil(calculateDistanceM(start, end) / maxLegLengthM));
    return Array.from({ length: legCount }, (_, legIndex) => ({
      position: start.map((value, axis) => value + ((end[axis] - value) * legIndex) / legCount),
      isCapturing: index % 2 === 0,
    }));
  });
}

/** Divides a plan's path into routes within the limits. A route ends mid-line only if one line exceeds them. */
export function splitIntoRoutes(
  path: LineString,
  { maxWaypointCount, maxLegLengthM = Infinity, maxRouteLengthM = Infinity }: RouteLimits,
): Waypoint[][] {
  const waypoints = createWaypoints(path, maxLegLengthM);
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
