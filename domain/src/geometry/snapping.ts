import type { Position } from 'geojson';

import { calculateLocalScale } from './ellipsoid.ts';
import type { FeatureSearch } from './features.ts';
import { calculateLocalDistanceM, calculatePaddedBounds, findEdgesInBounds, projectOntoSegment } from './localPlane.ts';
import { getRings } from './polygons.ts';
import { interpolatePosition } from './segments.ts';

/** The nearest vertex within `toleranceM` of `position`, otherwise the nearest point of an edge, otherwise null. */
export function findSnapPosition(
  position: Position,
  searchTargets: FeatureSearch,
  toleranceM: number,
): Position | null {
  const scale = calculateLocalScale(position[1]);
  const bounds = calculatePaddedBounds(position, position, toleranceM, scale);
  const rings = searchTargets(bounds).flatMap(({ geometry }) => getRings(geometry));
  let nearestVertex: Position | null = null;
  let nearestEdgePosition: Position | null = null;
  let minVertexDistanceM = toleranceM;
  let minEdgeDistanceM = toleranceM;
  for (const [start, end] of findEdgesInBounds(rings, bounds)) {
    const vertexDistanceM = calculateLocalDistanceM(position, start, scale);
    if (vertexDistanceM <= minVertexDistanceM) {
      minVertexDistanceM = vertexDistanceM;
      nearestVertex = start;
    }
    if (nearestVertex) continue;
    const { fraction, distanceM } = projectOntoSegment(position, start, end, scale);
    if (distanceM <= minEdgeDistanceM) {
      minEdgeDistanceM = distanceM;
      nearestEdgePosition = interpolatePosition(start, end, fraction);
    }
  }
  return nearestVertex ?? nearestEdgePosition;
}
