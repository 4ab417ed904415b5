import type { Position } from 'geojson';

import { calculateLocalScale } from '../geometry/ellipsoid.ts';
import type { Bounds } from '../geometry/geometrySchemas.ts';

/** Metres east and north of a plane's origin. */
export type PlanePoint = [number, number];

interface FlightPlane {
  project: (position: Position) => PlanePoint;
  unproject: (point: PlanePoint) => Position;
}

/** An equirectangular projection with the ellipsoid's true scale at the centre of the bounds. */
export function createFlightPlane([west, south, east, north]: Bounds): FlightPlane {
  const origin = [(west + east) / 2, (south + north) / 2];
  const scale = calculateLocalScale(origin[1]);
  return {
    project: (position) => [(position[0] - origin[0]) * scale.x, (position[1] - origin[1]) * scale.y],
    unproject: (point) => [origin[0] + point[0] / scale.x, origin[1] + point[1] / scale.y],
  };
}
