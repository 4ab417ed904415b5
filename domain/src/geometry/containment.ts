import type { Position } from 'geojson';

import type { AreaGeometry } from './geometrySchemas.ts';
import { calculateBounds } from './bounds.ts';
import { arePositionsEqual, getRings, type Ring } from './polygons.ts';
import { calculateSide } from './segments.ts';

/** Locates `position` in the area that `rings` enclose by the even-odd rule. */
export function locatePosition(rings: readonly Ring[], position: Position): 'inside' | 'outside' | 'boundary' {
  const x = position[0];
  const y = position[1];
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      if (start[1] > y !== end[1] > y) {
        const side = calculateSide(start, end, position);
        if (side === 0) return 'boundary';
        if (side > 0 === end[1] > y) isInside = !isInside;
      } else if (end[1] === y) {
        if (arePositionsEqual(end, position) || (start[1] === y && start[0] > x !== end[0] > x)) return 'boundary';
      }
    }
  }
  return isInside ? 'inside' : 'outside';
}

/** A position on the boundary is contained; one in a hole is not. */
export function containsPosition(geometry: AreaGeometry, position: Position): boolean {
  const bounds = calculateBounds(geometry);
  if (position[0] < bounds[0] || position[1] < bounds[1] || position[0] > bounds[2] || position[1] > bounds[3]) {
    return false;
  }
  return locatePosition(getRings(geometry), position) !== 'outside';
}
