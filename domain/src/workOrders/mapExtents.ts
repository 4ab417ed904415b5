import { calculateBounds, mergeBounds } from '../geometry/bounds.ts';
import { calculateDistanceM } from '../geometry/distance.ts';
import type { Bounds } from '../geometry/geometrySchemas.ts';
import { MARKER_ROLES } from './markerRoles.ts';
import type { WorkOrder } from './workOrder.ts';

const MAX_MAP_COUNT = 4;

/** The diagonal of about 1:7,000 on A4. */
const PREFERRED_DIAGONAL_M = 1500;

function groupBounds(boundsList: readonly Bounds[], maxDiagonalM: number): Bounds[] {
  const groups: Bounds[] = [];
  for (const bounds of boundsList) {
    const candidates = groups.map((group) => mergeBounds([group, bounds]) ?? bounds);
    const index = candidates.findIndex(
      ([west, south, east, north]) => calculateDistanceM([west, south], [east, north]) <= maxDiagonalM,
    );
    if (index < 0) groups.push(bounds);
    else groups[index] = candidates[index];
  }
  return groups.length > MAX_MAP_COUNT ? groupBounds(boundsList, 2 * maxDiagonalM) : groups;
}

/** The bounds of the order's maps: one, or more when its sites lie far apart. A long stream or power line is cut off. */
export function listMapExtents({ sites, markers }: WorkOrder): Bounds[] {
  const framed = [
    ...sites.flatMap(({ ground, excludedParts }) => [...ground, ...excludedParts]),
    ...markers.filter(({ type, geometry }) => MARKER_ROLES[type] === 'access' || geometry.type !== 'LineString'),
  ];
  return groupBounds(
    framed.map(({ geometry }) => calculateBounds(geometry)),
    PREFERRED_DIAGONAL_M,
  );
}
