import type { Position } from 'geojson';

import { arePositionsEqual, type Ring } from './polygons.ts';
import { calculateSide, type ContactVisitor, type Segment, visitContacts } from './segments.ts';
import { findFirstIntersection } from './sweepLine.ts';

const MAX_REPORTED_POSITION_COUNT = 20;

/** visitContacts is faster on real boundaries and finds every crossing, but is quadratic on a star or a comb. */
const MIN_SWEEP_LINE_VERTEX_COUNT = 1_000;

/** The vertices before and after `position`, which lies on `segment` of `ring`. */
function getAdjacentVertices(ring: Ring, { start, end, index }: Segment, position: Position): [Position, Position] {
  const vertexCount = ring.length - 1;
  if (arePositionsEqual(position, start)) return [ring[(index + vertexCount - 1) % vertexCount], end];
  if (arePositionsEqual(position, end)) return [start, ring[(index + 2) % vertexCount]];
  return [start, end];
}

function isLeftOfCorner(previous: Position, corner: Position, next: Position, position: Position): boolean {
  const isLeftOfIncoming = calculateSide(previous, corner, position) > 0;
  const isLeftOfOutgoing = calculateSide(corner, next, position) > 0;
  return calculateSide(previous, corner, next) > 0
    ? isLeftOfIncoming && isLeftOfOutgoing
    : isLeftOfIncoming || isLeftOfOutgoing;
}

function doRingsCrossAt(rings: readonly Ring[], first: Segment, second: Segment, position: Position): boolean {
  const [previous, next] = getAdjacentVertices(rings[first.pathIndex], first, position);
  const [entry, exit] = getAdjacentVertices(rings[second.pathIndex], second, position);
  return isLeftOfCorner(previous, position, next, entry) !== isLeftOfCorner(previous, position, next, exit);
}

/**
 * Finds where a ring meets itself or crosses another. As in OGC Simple Features, two different rings may touch at a
 * point. `rings` must have no repeated vertices.
 */
export function findSelfIntersections(rings: readonly Ring[]): Position[] {
  const isIntersection: ContactVisitor = ({ kind, positions }, first, second) =>
    kind !== 'touch' || first.pathIndex === second.pathIndex || doRingsCrossAt(rings, first, second, positions[0]);
  if (rings.reduce((vertexCount, ring) => vertexCount + ring.length, 0) >= MIN_SWEEP_LINE_VERTEX_COUNT) {
    const position = findFirstIntersection(rings, isIntersection);
    return position ? [position] : [];
  }
  const intersections: Position[] = [];
  visitContacts(rings, (contact, first, second) => {
    const [position] = contact.positions;
    if (isIntersection(contact, first, second) && !intersections.some((other) => arePositionsEqual(other, position)))
      intersections.push(position);
    return intersections.length === MAX_REPORTED_POSITION_COUNT;
  });
  return intersections;
}
