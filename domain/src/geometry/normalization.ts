import type { Position } from 'geojson';

import type { AreaGeometry } from './geometrySchemas.ts';
import { arePositionsEqual, calculateSignedArea, createAreaGeometry, mapRings, type Ring } from './polygons.ts';

function isRepeated(position: Position, index: number, positions: readonly Position[]): boolean {
  return index > 0 && arePositionsEqual(position, positions[index - 1]);
}

/** Drops altitudes and consecutive duplicates. Returns `positions` itself when it has neither. */
export function normalizePositions(positions: Position[]): Position[] {
  if (positions.every((position, index) => position.length === 2 && !isRepeated(position, index, positions))) {
    return positions;
  }
  return positions
    .filter((position, index) => !isRepeated(position, index, positions))
    .map((position) => position.slice(0, 2));
}

function normalizeRing(ring: Ring, isHole: boolean): Ring {
  const positions = normalizePositions(ring);
  const isClosed = positions.length === 0 || arePositionsEqual(positions[0], positions[positions.length - 1]);
  const closedRing = isClosed ? positions : [...positions, positions[0]];
  const signedArea = calculateSignedArea(closedRing);
  return (isHole ? signedArea > 0 : signedArea < 0) ? [...closedRing].reverse() : closedRing;
}

/**
 * Closes rings, drops altitudes and repeated vertices, applies RFC 7946 winding (interior on the left) and unwraps a
 * one-part MultiPolygon. No vertex moves. Returns `geometry` itself when it is already normalised.
 */
export function normalizeAreaGeometry(geometry: AreaGeometry): AreaGeometry {
  const normalized = mapRings(geometry, (ring, _ringIndex, isHole) => normalizeRing(ring, isHole));
  const isSinglePart = normalized.type === 'MultiPolygon' && normalized.coordinates.length === 1;
  return isSinglePart ? createAreaGeometry(normalized.coordinates) : normalized;
}
