import type { Position } from 'geojson';

import { calculatePolygonAreaM2 } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { clipGeometries } from '../geometry/clipping.ts';
import { type AreaFeature, createFeatureSearch, type FeatureSearch } from '../geometry/features.ts';
import { catchGeometryError, GeometryError } from '../geometry/GeometryError.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import { calculateSignedArea, createAreaGeometry, getPolygons, mapRings, type Ring } from '../geometry/polygons.ts';
import { cleanBoundary } from '../geometry/repairBoundary.ts';
import { removeSlivers } from '../geometry/slivers.ts';
import { findSnapPosition } from '../geometry/snapping.ts';
import { cutSpikes, type Spike } from '../geometry/spikes.ts';
import { SHARED_BOUNDARY_TOLERANCE_M } from '../geometry/topology.ts';
import { MIN_AREA_M2, requireValidGeometry } from '../geometry/validation.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { createMessage } from '../i18n/messages.ts';
import { findBlockingOverlaps } from './overlap.ts';

const MIN_TRIMMED_OVERLAP_M2 = 0.1;

/**
 * Cuts off the wedges that remain where an edge leaves a neighbour's boundary at a small angle. The edge then ends at the
 * wedge's base, unless `isFixed` holds for its point that faces the base. Null when the result is not valid.
 */
function removeSpikes(geometry: AreaGeometry, isFixed: (position: Position) => boolean): AreaGeometry | null {
  const getRemainder = ({ remainder, opposite }: Spike, ring: Ring): Position[] | null => {
    // Cutting off a notch would add land, which may be a neighbour's.
    if (calculateSignedArea([...remainder, remainder[0]]) > calculateSignedArea(ring)) return null;
    return ring.includes(opposite) || isFixed(opposite) ? remainder : remainder.filter((vertex) => vertex !== opposite);
  };
  return catchGeometryError(() =>
    cleanBoundary(requireValidGeometry(mapRings(geometry, (ring) => cutSpikes(ring, getRemainder)))),
  );
}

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
  const polygons = removeSlivers(clipGeometries('difference', [geometry, ...neighbourGeometries]))
    .filter((polygon) => calculatePolygonAreaM2(polygon) >= MIN_AREA_M2)
    .slice(0, getPolygons(geometry).length);
  if (polygons.length === 0) {
    throw new GeometryError('fullyCovered', createMessage('geometry:fullyCovered'));
  }
  const trimmed = requireValidGeometry(createAreaGeometry(polygons));
  const searchNeighbours: FeatureSearch = (bounds) => searchCompartments(bounds).filter((other) => other.id !== id);
  const isShared = (position: Position): boolean =>
    findSnapPosition(position, searchNeighbours, SHARED_BOUNDARY_TOLERANCE_M) !== null;
  return removeSpikes(trimmed, isShared) ?? removeSpikes(trimmed, () => true) ?? trimmed;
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
