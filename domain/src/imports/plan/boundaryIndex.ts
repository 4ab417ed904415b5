import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { calculateBounds } from '../../geometry/bounds.ts';
import type { AreaGeometry } from '../../geometry/geometrySchemas.ts';
import { getRings } from '../../geometry/polygons.ts';

/** About 0.1 m: covers reprojection noise and the 6 decimals that RFC 7946 suggests for GeoJSON. */
const TOLERANCE_DEG = 1e-6;

function arePositionsClose(first: Position, second: Position): boolean {
  return Math.abs(first[0] - second[0]) <= TOLERANCE_DEG && Math.abs(first[1] - second[1]) <= TOLERANCE_DEG;
}

/** Each search starts at the previous hit, so rings that run the same way take linear time. */
function areVerticesAmong(positions: Position[], candidates: Position[]): boolean {
  let index = 0;
  return positions.every((position) => {
    for (let step = 0; step < candidates.length; step++, index = (index + 1) % candidates.length) {
      if (arePositionsClose(position, candidates[index])) return true;
    }
    return false;
  });
}

/** Ignores the order of the vertices, and vertices that rounding has joined. */
export function areBoundariesIdentical(first: AreaGeometry, second: AreaGeometry): boolean {
  const [firstPositions, secondPositions] = [getRings(first).flat(), getRings(second).flat()];
  return areVerticesAmong(firstPositions, secondPositions) && areVerticesAmong(secondPositions, firstPositions);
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
