import { createMessage } from '../i18n/messages.ts';
import type { AreaGeometry } from './geometrySchemas.ts';
import { clipGeometries } from './clipping.ts';
import { GeometryError } from './GeometryError.ts';
import { normalizeAreaGeometry } from './normalization.ts';
import { createAreaGeometry, getPolygons } from './polygons.ts';
import { removeSlivers } from './slivers.ts';
import { requireValidGeometry } from './validation.ts';

/**
 * The union of two or more geometries, with the gaps along their shared boundaries closed. Throws GeometryError unless
 * they adjoin along an edge or overlap.
 */
export function mergeGeometries(geometries: readonly AreaGeometry[]): AreaGeometry {
  const polygons = removeSlivers(clipGeometries('union', geometries));
  const partCount = geometries.flatMap((geometry) =>
    removeSlivers(getPolygons(normalizeAreaGeometry(geometry))),
  ).length;
  // Connecting n geometries takes at least n - 1 joins, each of which removes one polygon.
  if (polygons.length > partCount - (geometries.length - 1)) {
    throw new GeometryError('notAdjacent', createMessage('geometry:notAdjacent'));
  }
  return requireValidGeometry(createAreaGeometry(polygons));
}
