import { createMessage } from '../i18n/messages.ts';
import type { AreaGeometry } from './geometrySchemas.ts';
import { clipGeometries } from './clipping.ts';
import { GeometryError } from './GeometryError.ts';
import { calculateIntersectionAreaM2 } from './intersectionArea.ts';
import { normalizeAreaGeometry } from './normalization.ts';
import { createAreaGeometry, getRings } from './polygons.ts';
import { findSlivers, removeSlivers } from './slivers.ts';
import { SHARED_BOUNDARY_TOLERANCE_M } from './topology.ts';
import { requireValidGeometry } from './validation.ts';

/** Whether two normalised geometries overlap, or run side by side within the tolerance. A common corner is not enough. */
export function areAdjoining(first: AreaGeometry, second: AreaGeometry): boolean {
  const firstRings = getRings(first);
  return (
    calculateIntersectionAreaM2(first, second) > SHARED_BOUNDARY_TOLERANCE_M ** 2 ||
    findSlivers([...firstRings, ...getRings(second)]).some(
      ({ edges }) => edges[0].pathIndex < firstRings.length && edges[1].pathIndex >= firstRings.length,
    )
  );
}

function areConnected(geometries: readonly AreaGeometry[]): boolean {
  const connectedIndices = new Set([0]);
  for (const connectedIndex of connectedIndices) {
    geometries.forEach((geometry, index) => {
      if (!connectedIndices.has(index) && areAdjoining(geometries[connectedIndex], geometry))
        connectedIndices.add(index);
    });
  }
  return connectedIndices.size === geometries.length;
}

/** The union of two or more geometries, without gaps along their shared boundaries. Throws GeometryError unless they adjoin. */
export function mergeGeometries(geometries: readonly AreaGeometry[]): AreaGeometry {
  if (!areConnected(geometries.map(normalizeAreaGeometry))) {
    throw new GeometryError('notAdjacent', createMessage('geometry:notAdjacent'));
  }
  return requireValidGeometry(createAreaGeometry(removeSlivers(clipGeometries('union', geometries))));
}
