import { calculateDistanceM } from '../../geometry/distance.ts';
import { MIN_CLEARANCE_M, MIN_TREE_HEIGHT_M } from '../assessFlight.ts';
import type { Elevation, RouteSample } from './routeSamples.ts';

/** Heights are above the take-off point. */
export interface ProfilePoint {
  distanceM: number;
  groundM: number;
  treetopM: number;
  routeM: number;
}

export interface FlightProfile {
  /** The samples whose ground is known, in flight order. */
  points: ProfilePoint[];
  /** True when some ground under the route or a return is unknown. */
  hasGaps: boolean;
  /** Where the route is closest to the treetops. */
  closestPoint: ProfilePoint;
  minClearanceM: number;
  maxHeightAboveGroundM: number;
  maxRouteHeightM: number;
  /** The lowest height that clears every treetop under the route and the returns by MIN_CLEARANCE_M. */
  safeHeightM: number;
}

/** The ground of at least one of `samples` must be known. */
export function createFlightProfile(
  samples: RouteSample[],
  returnElevations: Elevation[],
  takeOffElevationM: number,
): FlightProfile {
  let distanceM = 0;
  const points = samples.flatMap(({ position, heightM, groundElevationM, treeHeightM }, index) => {
    if (index > 0) distanceM += calculateDistanceM(samples[index - 1].position, position);
    if (groundElevationM === null) return [];
    const groundM = groundElevationM - takeOffElevationM;
    return { distanceM, groundM, treetopM: groundM + (treeHeightM ?? MIN_TREE_HEIGHT_M), routeM: heightM };
  });
  const findMaximum = (getValue: (point: ProfilePoint) => number): ProfilePoint =>
    points.reduce((best, point) => (getValue(point) > getValue(best) ? point : best));
  const closestPoint = findMaximum(({ routeM, treetopM }) => treetopM - routeM);
  const highestPoint = findMaximum(({ routeM, groundM }) => routeM - groundM);
  const elevations = [...samples, ...returnElevations];
  const treetopElevationM = elevations.reduce(
    (highestM, { groundElevationM, treeHeightM }) =>
      Math.max(highestM, (groundElevationM ?? -Infinity) + (treeHeightM ?? MIN_TREE_HEIGHT_M)),
    -Infinity,
  );
  return {
    points,
    hasGaps: elevations.some(({ groundElevationM }) => groundElevationM === null),
    closestPoint,
    minClearanceM: closestPoint.routeM - closestPoint.treetopM,
    maxHeightAboveGroundM: highestPoint.routeM - highestPoint.groundM,
    maxRouteHeightM: findMaximum(({ routeM }) => routeM).routeM,
    safeHeightM: treetopElevationM - takeOffElevationM + MIN_CLEARANCE_M,
  };
}
