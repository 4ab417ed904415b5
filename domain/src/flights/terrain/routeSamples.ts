import type { Position } from 'geojson';

import { divideLegs, type Waypoint } from '../waypointFiles/waypoints.ts';

/** Less than a cell of the height tiles. */
const SAMPLE_STEP_M = 4;
/** Water returns no laser pulses. */
const MAX_WATER_WIDTH_M = 200;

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

/** Gives each short gap in the ground the elevation of its lower shore. */
function fillWaterGaps(samples: RouteSample[]): void {
  let shore: { index: number; elevationM: number } | undefined;
  samples.forEach(({ groundElevationM }, index) => {
    if (groundElevationM === null) return;
    if (shore && (index - shore.index) * SAMPLE_STEP_M <= MAX_WATER_WIDTH_M) {
      for (const sample of samples.slice(shore.index + 1, index)) {
        sample.groundElevationM = Math.min(shore.elevationM, groundElevationM);
      }
    }
    shore = { index, elevationM: groundElevationM };
  });
}

export async function sampleRoute(route: Waypoint[], readElevations: ElevationReader): Promise<RouteSample[]> {
  const waypoints = new Set(route);
  const points = divideLegs(route, SAMPLE_STEP_M);
  const elevations = await readElevations(points.map(({ position }) => position));
  const samples = points.map((point, index) => ({ ...point, ...elevations[index], isWaypoint: waypoints.has(point) }));
  fillWaterGaps(samples);
  return samples;
}
