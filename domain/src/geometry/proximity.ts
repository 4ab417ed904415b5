import type { Position } from 'geojson';

import { calculateBounds, doBoundsIntersect } from './bounds.ts';
import { containsPosition } from './containment.ts';
import { calculateLocalScale, type LocalScale } from './ellipsoid.ts';
import type { DamageGeometry } from './geometrySchemas.ts';
import { calculatePaddedBounds, findEdgesInBounds, projectOntoSegment } from './localPlane.ts';
import { getRings } from './polygons.ts';
import { calculateSide } from './segments.ts';

type Edge = [Position, Position];

/** A point is one edge of zero length. */
function getPaths(geometry: DamageGeometry): Position[][] {
  if (geometry.type === 'Point') return [[geometry.coordinates, geometry.coordinates]];
  return geometry.type === 'LineString' ? [geometry.coordinates] : getRings(geometry);
}

function containsPartOf(outer: DamageGeometry, inner: DamageGeometry): boolean {
  if (outer.type === 'Point' || outer.type === 'LineString') return false;
  return getPaths(inner).some(([position]) => containsPosition(outer, position));
}

function areEdgesWithinDistance(first: Edge, second: Edge, distanceM: number, scale: LocalScale): boolean {
  const pairs = [
    [first, second],
    [second, first],
  ];
  return (
    pairs.some(([edge, other]) =>
      other.some((end) => projectOntoSegment(end, ...edge, scale).distanceM <= distanceM),
    ) || pairs.every(([edge, [start, end]]) => calculateSide(...edge, start) * calculateSide(...edge, end) < 0)
  );
}

/** Whether the nearest points of two geometries are at most `distanceM` apart. It is planar, and so for a few kilometres. */
export function areWithinDistance(first: DamageGeometry, second: DamageGeometry, distanceM: number): boolean {
  const [west, south, east, north] = calculateBounds(second);
  const scale = calculateLocalScale(south);
  const searchBounds = calculatePaddedBounds([west, south], [east, north], distanceM, scale);
  if (!doBoundsIntersect(searchBounds, calculateBounds(first))) return false;
  if (containsPartOf(first, second) || containsPartOf(second, first)) return true;
  const secondPaths = getPaths(second);
  return findEdgesInBounds(getPaths(first), searchBounds).some((edge) =>
    findEdgesInBounds(secondPaths, calculatePaddedBounds(...edge, distanceM, scale)).some((other) =>
      areEdgesWithinDistance(edge, other, distanceM, scale),
    ),
  );
}
