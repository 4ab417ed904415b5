import type { Position } from 'geojson';

import { calculateLocalScale } from './ellipsoid.ts';
import type { AreaFeature } from './features.ts';
import { calculateLocalDistanceM } from './localPlane.ts';
import { getPolygons } from './polygons.ts';
import { cleanEditedBoundary } from './repairBoundary.ts';
import { interpolatePosition } from './segments.ts';
import { findGeometryProblem } from './validation.ts';

const RETREAT_STEP_COUNT = 6;

function canSaveWhole({ geometry }: AreaFeature): boolean {
  const cleaned = cleanEditedBoundary(geometry);
  return findGeometryProblem(cleaned) === null && getPolygons(cleaned).length <= getPolygons(geometry).length;
}

/**
 * Where a vertex that is dragged from `origin` to `position` comes to rest. One that has closed a narrow neck moves back
 * by up to `toleranceM`. If that is not enough, the crossing is plain to see, and `position` is returned.
 */
export function findDropPosition(
  origin: Position,
  position: Position,
  toleranceM: number,
  moveVertex: (position: Position) => AreaFeature[],
): Position {
  const distanceM = calculateLocalDistanceM(origin, position, calculateLocalScale(origin[1]));
  const maxFraction = Math.min(1, toleranceM / distanceM);
  for (let stepIndex = 0; stepIndex <= RETREAT_STEP_COUNT; stepIndex++) {
    const candidate = interpolatePosition(position, origin, (maxFraction * stepIndex) / RETREAT_STEP_COUNT);
    if (moveVertex(candidate).every(canSaveWhole)) return candidate;
  }
  return position;
}
