import type { Position } from 'geojson';

import { normalizePositions } from './normalization.ts';
import { arePositionsEqual } from './polygons.ts';
import { calculateSide, type ContactVisitor, createSegments, findContact, type Segment } from './segments.ts';

/** All pairs of edges at one point are compared, so a greater number there counts as an intersection. */
const MAX_EDGES_AT_POINT = 64;

interface SweepEdge {
  segment: Segment;
  left: Position;
  right: Position;
}

function comparePositions(first: Position, second: Position): number {
  return first[0] - second[0] || first[1] - second[1];
}

/** The index of the lowest of `activeEdges` that passes through or above `position`. */
function findLowerBound(activeEdges: readonly SweepEdge[], position: Position): number {
  let lowIndex = 0;
  let highIndex = activeEdges.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const { left, right } = activeEdges[middleIndex];
    if (calculateSide(left, right, position) > 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Shamos-Hoey sweep: returns one contact of `paths` for which `isIntersection` holds, in O(n log n) comparisons for any
 * shape. `isIntersection` must hold for every crossing and overlap, after which the edges' order would be wrong.
 */
export function findFirstIntersection(paths: readonly Position[][], isIntersection: ContactVisitor): Position | null {
  const edges = createSegments(paths)
    .map((segment): SweepEdge => {
      const [left, right] = [segment.start, segment.end].sort(comparePositions);
      return { segment, left, right };
    })
    .sort((first, second) => comparePositions(first.left, second.left));
  const activeEdges: SweepEdge[] = [];
  let nextEdgeIndex = 0;
  for (const position of normalizePositions(paths.flat().sort(comparePositions))) {
    const startIndex = findLowerBound(activeEdges, position);
    let endIndex = startIndex;
    while (
      activeEdges[endIndex] &&
      calculateSide(activeEdges[endIndex].left, activeEdges[endIndex].right, position) === 0
    )
      endIndex++;
    const incidentEdges = activeEdges.slice(startIndex, endIndex);
    while (edges[nextEdgeIndex] && arePositionsEqual(edges[nextEdgeIndex].left, position))
      incidentEdges.push(edges[nextEdgeIndex++]);
    if (incidentEdges.length > MAX_EDGES_AT_POINT) return position;

    const nearbyEdges = [activeEdges[startIndex - 1], ...incidentEdges, activeEdges[endIndex]].filter(Boolean);
    for (const [index, { segment }] of nearbyEdges.entries()) {
      for (const other of nearbyEdges.slice(0, index)) {
        const contact = findContact(segment, other.segment, paths[segment.pathIndex].length - 1);
        if (contact && isIntersection(contact, segment, other.segment)) return contact.positions[0];
      }
    }

    const continuingEdges = incidentEdges
      .filter(({ right }) => !arePositionsEqual(right, position))
      .sort((first, second) => calculateSide(position, second.right, first.right));
    activeEdges.splice(startIndex, endIndex - startIndex, ...continuingEdges);
  }
  return null;
}
