import { calculatePolygonAreaM2 } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { clipGeometries } from '../geometry/clipping.ts';
import { type AreaFeature, createFeatureSearch, type FeatureSearch } from '../geometry/features.ts';
import { GeometryError } from '../geometry/GeometryError.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import { createAreaGeometry, getPolygons } from '../geometry/polygons.ts';
import { MIN_AREA_M2, requireValidGeometry } from '../geometry/validation.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { createMessage } from '../i18n/messages.ts';
import { findBlockingOverlaps } from './overlap.ts';

const MIN_TRIMMED_OVERLAP_M2 = 0.1;

/**
 * Removes from a valid `compartment` all that its neighbours cover. Where that cuts it apart, only its largest parts
 * remain, as many as it had. Throws GeometryError when nothing remains.
 */
export function trimToNeighbours({ id, geometry }: AreaFeature, searchCompartments: FeatureSearch): AreaGeometry {
  const neighbourGeometries = searchCompartments(calculateBounds(geometry))
    .filter(
      (neighbour) =>
        neighbour.id !== id && calculateIntersectionAreaM2(geometry, neighbour.geometry) > MIN_TRIMMED_OVERLAP_M2,
    )
    .map((neighbour) => neighbour.geometry);
  if (neighbourGeometries.length === 0) return geometry;
  const polygons = clipGeometries('difference', [geometry, ...neighbourGeometries])
    .filter((polygon) => calculatePolygonAreaM2(polygon) >= MIN_AREA_M2)
    .slice(0, getPolygons(geometry).length);
  if (polygons.length === 0) {
    throw new GeometryError('fullyCovered', createMessage('geometry:fullyCovered'));
  }
  return requireValidGeometry(createAreaGeometry(polygons));
}

/** Trims, in order, those of `changes` that are in a blocking overlap. */
export function trimChanges(compartments: readonly AreaFeature[], changes: readonly AreaFeature[]): AreaFeature[] {
  const trimmedChanges = [...changes];
  changes.forEach((change, index) => {
    if (!findBlockingOverlaps(compartments, trimmedChanges).some(({ first }) => first === change)) return;
    trimmedChanges[index] = {
      id: change.id,
      geometry: trimToNeighbours(change, createFeatureSearch(compartments, trimmedChanges)),
    };
  });
  return trimmedChanges;
}
