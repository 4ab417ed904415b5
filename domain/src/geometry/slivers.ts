import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { dropNarrowRings, resolveCrossings } from './clipping.ts';
import { calculateLocalScale, type LocalScale } from './ellipsoid.ts';
import { calculateLocalDistanceM, calculatePaddedBounds, findNearestOnSegment } from './localPlane.ts';
import { normalizePositions } from './normalization.ts';
import { createAreaGeometry, mapRings, type PolygonRings, type Ring } from './polygons.ts';
import { createSegments, type Segment } from './segments.ts';
import { SHARED_BOUNDARY_TOLERANCE_M } from './topology.ts';

/** Closing a sliver can expose another one behind it. */
const MAX_PASS_COUNT = 6;

/** A cross-section of a sliver: its ends on the two edges, and their fractions along those edges. */
interface CrossSection {
  positions: [Position, Position];
  fractions: [number, number];
}

/** The stretch along which two edges run in opposite directions within the tolerance: a spike, a neck or a gap. */
interface Sliver {
  edges: [Segment, Segment];
  /** In the direction of the first edge. */
  start: CrossSection;
  end: CrossSection;
}

function findSliver(first: Segment, second: Segment, scale: LocalScale): Sliver | null {
  const dotProduct =
    (first.end[0] - first.start[0]) * (second.end[0] - second.start[0]) * scale.x ** 2 +
    (first.end[1] - first.start[1]) * (second.end[1] - second.start[1]) * scale.y ** 2;
  if (dotProduct >= 0) return null;
  const sections: CrossSection[] = [];
  [first.start, first.end].forEach((vertex, vertexFraction) => {
    const { position, fraction, distanceM } = findNearestOnSegment(vertex, second.start, second.end, scale);
    if (distanceM > SHARED_BOUNDARY_TOLERANCE_M) return;
    sections.push({ positions: [vertex, position], fractions: [vertexFraction, fraction] });
  });
  [second.start, second.end].forEach((vertex, vertexFraction) => {
    const { position, fraction, distanceM } = findNearestOnSegment(vertex, first.start, first.end, scale);
    if (distanceM > SHARED_BOUNDARY_TOLERANCE_M) return;
    sections.push({ positions: [position, vertex], fractions: [fraction, vertexFraction] });
  });
  if (sections.length < 2) return null;
  sections.sort((left, right) => left.fractions[0] - right.fractions[0] || right.fractions[1] - left.fractions[1]);
  const [start, end] = [sections[0], sections[sections.length - 1]];
  const isElongated = [0, 1].every(
    (side) => calculateLocalDistanceM(start.positions[side], end.positions[side], scale) > SHARED_BOUNDARY_TOLERANCE_M,
  );
  return isElongated ? { edges: [first, second], start, end } : null;
}

/** `rings` must have the interior on their left. */
export function findSlivers(rings: readonly Ring[]): Sliver[] {
  const edges = createSegments(rings);
  if (edges.length === 0) return [];
  const scale = calculateLocalScale(edges[0].south);
  const spatialIndex = new Flatbush(edges.length, 8);
  for (const { west, south, east, north } of edges) spatialIndex.add(west, south, east, north);
  spatialIndex.finish();
  return edges.flatMap((edge, index) =>
    spatialIndex
      .search(...calculatePaddedBounds(edge.start, edge.end, SHARED_BOUNDARY_TOLERANCE_M, scale))
      .flatMap((otherIndex) => (otherIndex > index && findSliver(edge, edges[otherIndex], scale)) || []),
  );
}

/** Routes the second edge of each sliver over the first, which gives the sliver zero width and moves no vertex. */
function collapseSlivers(ring: Ring, ringIndex: number, slivers: readonly Sliver[]): Ring {
  const detoursByEdge = ring.map((): { fraction: number; path: Position[] }[] => []);
  for (const { edges, start, end } of slivers) {
    const detours = [
      { fraction: start.fractions[0], path: [start.positions[0], end.positions[0]] },
      { fraction: end.fractions[1], path: [end.positions[1], end.positions[0], ...start.positions] },
    ];
    edges.forEach(({ pathIndex, index }, side) => {
      if (pathIndex === ringIndex) detoursByEdge[index].push(detours[side]);
    });
  }
  return normalizePositions(
    ring.flatMap((vertex, index) => [
      vertex,
      ...detoursByEdge[index].sort((first, second) => first.fraction - second.fraction).flatMap(({ path }) => path),
    ]),
  );
}

/**
 * Removes the land, and closes the gaps, that are narrower than the shared boundary tolerance. `polygons` must be valid
 * and normalised. The area changes by that of the slivers only. Throws GeometryError.
 */
export function removeSlivers(polygons: PolygonRings[]): PolygonRings[] {
  let result = dropNarrowRings(polygons, SHARED_BOUNDARY_TOLERANCE_M);
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount++) {
    const slivers = findSlivers(result.flat());
    if (slivers.length === 0) break;
    const collapsed = mapRings(createAreaGeometry(result), (ring, index) => collapseSlivers(ring, index, slivers));
    result = dropNarrowRings(resolveCrossings(collapsed), SHARED_BOUNDARY_TOLERANCE_M);
  }
  return result;
}
