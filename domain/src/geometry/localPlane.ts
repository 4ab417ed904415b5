import type { Position } from 'geojson';

import type { Bounds } from './geometrySchemas.ts';
import { calculateLocalScale, type LocalScale } from './ellipsoid.ts';
import { interpolatePosition } from './segments.ts';

const MIN_EDGE_LENGTH_M = 0.01;

/** Planar distance, for positions within a few kilometres of the latitude of `scale`. */
export function calculateLocalDistanceM(from: Position, to: Position, scale: LocalScale): number {
  const deltaXM = (to[0] - from[0]) * scale.x;
  const deltaYM = (to[1] - from[1]) * scale.y;
  return Math.sqrt(deltaXM * deltaXM + deltaYM * deltaYM);
}

/** For a path of a few kilometres. Cheap enough for every GPS fix of a long track, unlike calculateLengthM. */
export function estimateLengthM(positions: readonly Position[]): number {
  const scale = calculateLocalScale(positions[positions.length >> 1]?.[1] ?? 0);
  return positions
    .slice(1)
    .reduce((sumM, end, index) => sumM + calculateLocalDistanceM(positions[index], end, scale), 0);
}

/** The point of the segment that is nearest to `position`, as a fraction in [0, 1], and its distance. */
export function projectOntoSegment(
  position: Position,
  start: Position,
  end: Position,
  scale: LocalScale,
): { fraction: number; distanceM: number } {
  const segmentXM = (end[0] - start[0]) * scale.x;
  const segmentYM = (end[1] - start[1]) * scale.y;
  const offsetXM = (position[0] - start[0]) * scale.x;
  const offsetYM = (position[1] - start[1]) * scale.y;
  const ratio = (offsetXM * segmentXM + offsetYM * segmentYM) / (segmentXM * segmentXM + segmentYM * segmentYM);
  const fraction = ratio > 0 ? Math.min(ratio, 1) : 0;
  return { fraction, distanceM: Math.hypot(offsetXM - fraction * segmentXM, offsetYM - fraction * segmentYM) };
}

/** projectOntoSegment with the point itself. A point within 1 cm of an end of the segment is that end. */
export function findNearestOnSegment(
  position: Position,
  start: Position,
  end: Position,
  scale: LocalScale,
): { position: Position; fraction: number; distanceM: number } {
  const { fraction, distanceM } = projectOntoSegment(position, start, end, scale);
  const nearest = interpolatePosition(start, end, fraction);
  const vertex = fraction < 0.5 ? start : end;
  return calculateLocalDistanceM(nearest, vertex, scale) < MIN_EDGE_LENGTH_M
    ? { position: vertex, fraction: Math.round(fraction), distanceM }
    : { position: nearest, fraction, distanceM };
}

/** The bounding box of a segment, grown by `marginM` on every side. */
export function calculatePaddedBounds(start: Position, end: Position, marginM: number, scale: LocalScale): Bounds {
  return [
    Math.min(start[0], end[0]) - marginM / scale.x,
    Math.min(start[1], end[1]) - marginM / scale.y,
    Math.max(start[0], end[0]) + marginM / scale.x,
    Math.max(start[1], end[1]) + marginM / scale.y,
  ];
}

/** The edges of `paths` whose bounding boxes intersect `bounds`. */
export function findEdgesInBounds(
  paths: readonly (readonly Position[])[],
  [west, south, east, north]: Bounds,
): [Position, Position][] {
  const edges: [Position, Position][] = [];
  for (const path of paths) {
    for (let index = 1; index < path.length; index++) {
      const start = path[index - 1];
      const end = path[index];
      const isOutside =
        (start[0] < west && end[0] < west) ||
        (start[0] > east && end[0] > east) ||
        (start[1] < south && end[1] < south) ||
        (start[1] > north && end[1] > north);
      if (!isOutside) edges.push([start, end]);
    }
  }
  return edges;
}
