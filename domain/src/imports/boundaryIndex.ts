import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { calculateBounds } from '../geometry/bounds.ts';
import { getRings, type Ring } from '../geometry/polygons.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';

/** About 1 cm: covers reprojection noise and the 7 decimals that GIS software writes to GeoJSON. */
const TOLERANCE_DEG = 1e-7;

function arePositionsClose(first: Position, second: Position): boolean {
  return Math.abs(first[0] - second[0]) <= TOLERANCE_DEG && Math.abs(first[1] - second[1]) <= TOLERANCE_DEG;
}

function areRingsIdentical(first: Ring, second: Ring): boolean {
  const vertexCount = first.length - 1;
  return (
    first.length === second.length &&
    second.some((_, offset) =>
      first.every((position, index) => arePositionsClose(position, second[(index + offset) % vertexCount])),
    )
  );
}

/** Compares normalised geometries, ignoring the order of the rings and the vertex at which each one starts. */
export function areBoundariesIdentical(first: AreaGeometry, second: AreaGeometry): boolean {
  const [firstRings, secondRings] = [getRings(first), getRings(second)];
  return (
    firstRings.length === secondRings.length &&
    firstRings.every((ring) => secondRings.some((otherRing) => areRingsIdentical(ring, otherRing)))
  );
}

/** Returns a function that lists the items whose boundary is identical to its argument, in the order of `items`. */
export function createBoundaryIndex<Item extends { geometry: AreaGeometry }>(
  items: readonly Item[],
): (geometry: AreaGeometry) => Item[] {
  if (items.length === 0) return () => [];
  const cornerIndex = new Flatbush(items.length);
  for (const item of items) {
    const [west, south] = calculateBounds(item.geometry);
    cornerIndex.add(west - TOLERANCE_DEG, south - TOLERANCE_DEG, west + TOLERANCE_DEG, south + TOLERANCE_DEG);
  }
  cornerIndex.finish();
  return (geometry) => {
    const [west, south] = calculateBounds(geometry);
    return cornerIndex
      .search(west, south, west, south)
      .sort((first, second) => first - second)
      .map((itemIndex) => items[itemIndex])
      .filter((item) => areBoundariesIdentical(item.geometry, geometry));
  };
}
