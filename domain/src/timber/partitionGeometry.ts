import { calculateAreaM2 } from '../geometry/area.ts';
import { calculateBounds, doBoundsIntersect } from '../geometry/bounds.ts';
import { clipGeometries } from '../geometry/clipping.ts';
import { GeometryError } from '../geometry/GeometryError.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import { createAreaGeometry, getPolygons } from '../geometry/polygons.ts';

const MIN_PART_AREA_M2 = 1;

/** A missing side is null; the other side is then the partitioned geometry itself. */
interface Partition {
  inside: AreaGeometry | null;
  outside: AreaGeometry | null;
  insideRatio: number;
}

/** Clipping time grows with the whole mask, and a salvage's mask can have hundreds of parts elsewhere. */
function dropDistantParts(mask: AreaGeometry, geometry: AreaGeometry): AreaGeometry {
  const bounds = calculateBounds(geometry);
  return createAreaGeometry(
    getPolygons(mask).filter((coordinates) =>
      doBoundsIntersect(calculateBounds({ type: 'Polygon', coordinates }), bounds),
    ),
  );
}

function calculatePartition(geometry: AreaGeometry, mask: AreaGeometry): Partition {
  const allOutside = { inside: null, outside: geometry, insideRatio: 0 };
  const allInside = { inside: geometry, outside: null, insideRatio: 1 };
  const areaM2 = calculateAreaM2(geometry);
  const insideAreaM2 = calculateIntersectionAreaM2(geometry, mask);
  if (insideAreaM2 < MIN_PART_AREA_M2) return allOutside;
  if (areaM2 - insideAreaM2 < MIN_PART_AREA_M2) return allInside;
  const insideRatio = insideAreaM2 / areaM2;
  const operands = [geometry, dropDistantParts(mask, geometry)];
  try {
    const inside = clipGeometries('intersect', operands);
    if (inside.length === 0) return allOutside;
    const outside = clipGeometries('difference', operands);
    if (outside.length === 0) return allInside;
    return { inside: createAreaGeometry(inside), outside: createAreaGeometry(outside), insideRatio };
  } catch (error) {
    if (!(error instanceof GeometryError)) throw error;
    // Lists must still render when clipping fails. insideRatio needs no clipping, so areas and volumes stay right.
    return { inside: geometry, outside: geometry, insideRatio };
  }
}

const partitionCache = new WeakMap<AreaGeometry, WeakMap<AreaGeometry, Partition>>();

/** Divides `geometry` into the parts inside and outside `mask`, without slivers. Cached by the identity of both. */
export function partitionGeometry(geometry: AreaGeometry, mask: AreaGeometry): Partition {
  const partitionsByMask = partitionCache.get(geometry) ?? new WeakMap<AreaGeometry, Partition>();
  const partition = partitionsByMask.get(mask) ?? calculatePartition(geometry, mask);
  partitionCache.set(geometry, partitionsByMask.set(mask, partition));
  return partition;
}

/** Throws GeometryError. */
export function uniteGeometries(geometries: readonly AreaGeometry[]): AreaGeometry {
  return geometries.length === 1 ? geometries[0] : createAreaGeometry(clipGeometries('union', geometries));
}
