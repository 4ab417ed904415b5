import type { Position } from 'geojson';

import { createFlightPlane, type PlanePoint } from '../flightPlane.ts';

/** The distance between samples, along a path and between adjacent paths. */
const SAMPLE_SPACING_M = 12;

/** Samples the ground that a straight return to the take-off point from any of `routePositions` crosses. */
export function listReturnPositions([longitude, latitude]: Position, routePositions: Position[]): Position[] {
  const { project, unproject } = createFlightPlane([longitude, latitude, longitude, latitude]);
  const points = routePositions.map(project);
  const maxDistanceM = points.reduce((distanceM, point) => Math.max(distanceM, Math.hypot(...point)), 0);
  const farthestPointBySector = new Map<number, PlanePoint>();
  for (const [x, y] of points) {
    const sector = Math.floor((Math.atan2(y, x) * maxDistanceM) / SAMPLE_SPACING_M);
    const farthestPoint = farthestPointBySector.get(sector) ?? [0, 0];
    if (Math.hypot(x, y) > Math.hypot(...farthestPoint)) farthestPointBySector.set(sector, [x, y]);
  }
  return [...farthestPointBySector.values()].flatMap(([x, y]) => {
    const sampleCount = Math.ceil(Math.hypot(x, y) / SAMPLE_SPACING_M);
    return Array.from({ length: sampleCount }, (_, index) =>
      unproject([(x * index) / sampleCount, (y * index) / sampleCount]),
    );
  });
}
