import type { Position } from 'geojson';

import type { Bounds, DamageGeometry } from './geometrySchemas.ts';
import { clampValue } from '../utils/clampValue.ts';

export const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

const boundsCache = new WeakMap<DamageGeometry, Bounds>();

function getOuterPositions(geometry: DamageGeometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'Polygon':
      return geometry.coordinates[0];
    case 'MultiPolygon':
      return geometry.coordinates.flatMap((rings) => rings[0]);
  }
}

/** The result is cached by object identity, so `geometry` must not be mutated afterwards. */
export function calculateBounds(geometry: DamageGeometry): Bounds {
  const cachedBounds = boundsCache.get(geometry);
  if (cachedBounds) return cachedBounds;
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of getOuterPositions(geometry)) {
    if (position[0] < bounds[0]) bounds[0] = position[0];
    if (position[1] < bounds[1]) bounds[1] = position[1];
    if (position[0] > bounds[2]) bounds[2] = position[0];
    if (position[1] > bounds[3]) bounds[3] = position[1];
  }
  boundsCache.set(geometry, bounds);
  return bounds;
}

/** Returns null for an empty `boundsList`. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds | null {
  if (boundsList.length === 0) return null;
  return boundsList.reduce((merged, bounds) => [
    Math.min(merged[0], bounds[0]),
    Math.min(merged[1], bounds[1]),
    Math.max(merged[2], bounds[2]),
    Math.max(merged[3], bounds[3]),
  ]);
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}

/** The position within the bounds that is nearest to `position`. */
export function clampToBounds(position: Position, [west, south, east, north]: Bounds): Position {
  return [clampValue(position[0], west, east), clampValue(position[1], south, north)];
}
