import { calculateAreaM2 } from '../geometry/area.ts';
import { clipGeometries } from '../geometry/clipping.ts';
import { catchGeometryError } from '../geometry/GeometryError.ts';
import { createAreaGeometry } from '../geometry/polygons.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { memoizePair } from './memoizePair.ts';
import type { OverlappingPair } from './overlap.ts';

/** From this ratio on, as after importing a file twice, the smaller compartment is the overlap. */
const MIN_CONTAINMENT_RATIO = 0.999;

const intersectGeometries = memoizePair((first, second): AreaGeometry | null => {
  const polygons = catchGeometryError(() => clipGeometries('intersect', [first, second]));
  return polygons?.length ? createAreaGeometry(polygons) : null;
});

/** The shape to mark on the map: the common area, or the smaller compartment when that cannot be constructed. */
export function findOverlapGeometry({ first, second, ratio }: OverlappingPair): AreaGeometry {
  const intersection = ratio < MIN_CONTAINMENT_RATIO ? intersectGeometries(first.geometry, second.geometry) : null;
  return intersection ?? (calculateAreaM2(first.geometry) < calculateAreaM2(second.geometry) ? first : second).geometry;
}
