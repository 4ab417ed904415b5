import Delaunator from 'delaunator';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { Point } from './pointIndex.ts';

/** The points whose dot product with the outward unit normal is at most `offset`. */
interface HalfPlane {
  normalX: number;
  normalY: number;
  offset: number;
}

/** An intersection of half-planes. An empty list is the whole plane. */
export type ConvexPolygon = HalfPlane[];

export function calculatePointBounds(points: Point[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    for (let axis = 0; axis < 2; axis++) {
      bounds[axis] = Math.min(bounds[axis], point[axis]);
      bounds[axis + 2] = Math.max(bounds[axis + 2], point[axis]);
    }
  }
  return bounds;
}

/** Replaces each point with the corners of an octagon of `radius` around it. */
export function expandPoints(points: Point[], radius: number): Point[] {
  const angles = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);
  return points.flatMap(([x, y]) =>
    angles.map((angle): Point => [x + radius * Math.cos(angle), y + radius * Math.sin(angle)]),
  );
}

export function calculateConvexHull(points: Point[]): ConvexPolygon {
  const corners = Array.from(Delaunator.from(points).hull, (index) => points[index]);
  return corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length];
    const length = Math.hypot(nextX - x, nextY - y);
    const [normalX, normalY] = [(y - nextY) / length, (nextX - x) / length];
    return { normalX, normalY, offset: normalX * x + normalY * y };
  });
}

/** Distance from (x, y) to the boundary of `polygon`; negative outside it. */
export function calculateBoundaryDistance(polygon: ConvexPolygon, x: number, y: number): number {
  let distance = Infinity;
  for (const { normalX, normalY, offset } of polygon) distance = Math.min(distance, offset - normalX * x - normalY * y);
  return distance;
}
