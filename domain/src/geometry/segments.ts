import type { Position } from 'geojson';
import { orient2d } from 'robust-predicates';

import { arePositionsEqual } from './polygons.ts';

/** The edge from vertex `index` to vertex `index + 1` of path `pathIndex`, with its bounding box. */
export interface Segment {
  start: Position;
  end: Position;
  pathIndex: number;
  index: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

interface SegmentContact {
  /** `crossing`: both interiors. `touch`: an end of either segment. `overlap`: a common collinear stretch. */
  kind: 'crossing' | 'touch' | 'overlap';
  /** One position, or both ends of an overlap. */
  positions: Position[];
}

export type ContactVisitor = (contact: SegmentContact, first: Segment, second: Segment) => boolean | void;

/** Exact sign: 1 when `position` is left of the line from `start` to `end`, -1 when right, 0 when on it. */
export function calculateSide(start: Position, end: Position, position: Position): number {
  const orientation = orient2d(start[0], start[1], end[0], end[1], position[0], position[1]);
  return orientation < 0 ? 1 : orientation > 0 ? -1 : 0;
}

export function interpolatePosition(start: Position, end: Position, fraction: number): Position {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function createSegments(paths: readonly (readonly Position[])[]): Segment[] {
  const segments: Segment[] = [];
  paths.forEach((path, pathIndex) => {
    for (let index = 0; index < path.length - 1; index++) {
      const start = path[index];
      const end = path[index + 1];
      const isEastward = start[0] < end[0];
      const isNorthward = start[1] < end[1];
      segments.push({
        start,
        end,
        pathIndex,
        index,
        west: isEastward ? start[0] : end[0],
        south: isNorthward ? start[1] : end[1],
        east: isEastward ? end[0] : start[0],
        north: isNorthward ? end[1] : start[1],
      });
    }
  });
  return segments;
}

function isInBounds({ west, south, east, north }: Segment, position: Position): boolean {
  return position[0] >= west && position[0] <= east && position[1] >= south && position[1] <= north;
}

function calculateCrossing({ start, end }: Segment, other: Segment): Position {
  const startOffset = orient2d(other.start[0], other.start[1], other.end[0], other.end[1], start[0], start[1]);
  const endOffset = orient2d(other.start[0], other.start[1], other.end[0], other.end[1], end[0], end[1]);
  return interpolatePosition(start, end, startOffset / (startOffset - endOffset));
}

/** Whether `next` follows `previous` in the same path without doubling back over it. */
function isContinuation(previous: Segment, next: Segment, segmentCount: number): boolean {
  if (next.index !== (previous.index + 1) % segmentCount || !arePositionsEqual(previous.end, next.start)) return false;
  const { start, end } = previous;
  const dotProduct = (end[0] - start[0]) * (next.end[0] - end[0]) + (end[1] - start[1]) * (next.end[1] - end[1]);
  return dotProduct > 0 || calculateSide(start, end, next.end) !== 0;
}

/** Ignores the common vertex of consecutive segments. `segmentCount` is that of the path of `first`. */
export function findContact(first: Segment, second: Segment, segmentCount: number): SegmentContact | null {
  const isConsecutive =
    first.pathIndex === second.pathIndex &&
    (isContinuation(first, second, segmentCount) || isContinuation(second, first, segmentCount));
  if (isConsecutive) return null;
  const secondStartSide = calculateSide(first.start, first.end, second.start);
  const secondEndSide = calculateSide(first.start, first.end, second.end);
  if (secondStartSide * secondEndSide > 0) return null;
  const firstStartSide = calculateSide(second.start, second.end, first.start);
  const firstEndSide = calculateSide(second.start, second.end, first.end);
  if (firstStartSide * firstEndSide > 0) return null;
  if (secondStartSide * secondEndSide * firstStartSide * firstEndSide !== 0) {
    return { kind: 'crossing', positions: [calculateCrossing(first, second)] };
  }
  const sides = [firstStartSide, firstEndSide, secondStartSide, secondEndSide];
  const [position, ...otherPositions] = [first.start, first.end, second.start, second.end].filter(
    (end, index) => sides[index] === 0 && isInBounds(index < 2 ? second : first, end),
  );
  if (!position) return null;
  const overlapEnd = otherPositions.find((other) => !arePositionsEqual(other, position));
  return overlapEnd ? { kind: 'overlap', positions: [position, overlapEnd] } : { kind: 'touch', positions: [position] };
}

/**
 * Sweeps west to east and reports every contact between two segments of `paths`, except the common vertex of
 * consecutive segments. Stops when `visitContact` returns true.
 */
export function visitContacts(paths: readonly (readonly Position[])[], visitContact: ContactVisitor): void {
  const segments = createSegments(paths).sort((first, second) =>
    first.west < second.west ? -1 : first.west > second.west ? 1 : 0,
  );
  for (let firstIndex = 0; firstIndex < segments.length; firstIndex++) {
    const first = segments[firstIndex];
    const { south, east, north, pathIndex } = first;
    const segmentCount = paths[pathIndex].length - 1;
    for (let secondIndex = firstIndex + 1; secondIndex < segments.length; secondIndex++) {
      const second = segments[secondIndex];
      if (second.west > east) break;
      if (second.south > north || second.north < south) continue;
      const contact = findContact(first, second, segmentCount);
      if (contact && visitContact(contact, first, second)) return;
    }
  }
}
