import type { Position } from 'geojson';

import { divideLegs, type Waypoint } from '../waypointFiles/waypoints.ts';

/** Less than a cell of the height tiles. */
const SAMPLE_STEP_M = 4;

/** Each value is the highest in a cell of about 5 m, to 0.25 m, or null where it is unknown. */
export interface Elevation {
  /** Above sea level. */
  groundElevationM: number | null;
  treeHeightM: number | null;
}

export type ElevationReader = (positions: Position[]) => Promise<Elevation[]>;

export interface RouteSample extends Waypoint, Elevation {
  /** False for a sample between two waypoints. */
  isWaypoint: boolean;
}

export async function sampleRoute(route: Waypoint[], readElevations: ElevationReader): Promise<RouteSample[]> {
  const waypoints = new Set(route);
  const points = divideLegs(route, SAMPLE_STEP_M);
  const elevations = await readElevations(points.map(({ position }) => position));
  return points.map((point, index) => ({ ...point, ...elevations[index], isWaypoint: waypoints.has(point) }));
}
