import { createMessage } from '../i18n/messages.ts';
import { calculateAreaM2 } from './area.ts';
import type { AreaGeometry } from './geometrySchemas.ts';
import { clipGeometries } from './clipping.ts';
import { GeometryError } from './GeometryError.ts';
import { calculateIntersectionAreaM2 } from './intersectionArea.ts';
import { normalizeAreaGeometry } from './normalization.ts';
import { getEdges, insertContacts, traceFaceBoundaries } from './planarGraph.ts';
import { calculateSignedArea, createAreaGeometry, getPolygons, getRings } from './polygons.ts';
import { findSlivers, removeSlivers } from './slivers.ts';
import { alignPaths, SHARED_BOUNDARY_TOLERANCE_M } from './topology.ts';
import { MIN_AREA_M2, requireValidGeometry } from './validation.ts';

const MIN_CONTACT_AREA_M2 = SHARED_BOUNDARY_TOLERANCE_M ** 2;

function haveSharedBoundary(first: AreaGeometry, second: AreaGeometry): boolean {
  const firstRings = getRings(first);
  return (
    calculateIntersectionAreaM2(first, second) > MIN_CONTACT_AREA_M2 ||
    findSlivers([...firstRings, ...getRings(second)]).some(
      ({ edges }) => edges[0].pathIndex < firstRings.length && edges[1].pathIndex >= firstRings.length,
    )
  );
}

/** The gaps between common corners of `geometries` that are too small to hold a compartment. */
function findEnclosedGaps(geometries: readonly AreaGeometry[]): AreaGeometry[] {
  // Reversed, an outer ring has the land outside it on its left.
  const outlines = geometries.flatMap(getPolygons).map(([outerRing]) => [...outerRing].reverse());
  return traceFaceBoundaries(insertContacts(alignPaths(outlines, SHARED_BOUNDARY_TOLERANCE_M)).flatMap(getEdges))
    .flat()
    .filter((ring) => calculateSignedArea(ring) > 0)
    .map((ring) => createAreaGeometry([[ring]]))
    .filter((gap) => calculateAreaM2(gap) < MIN_AREA_M2 && geometries.every((other) => haveSharedBoundary(gap, other)));
}

/**
 * Null unless two normalised geometries adjoin. Empty when they overlap or run side by side within the tolerance;
 * otherwise the enclosed gaps that join them. A single common corner is not enough.
 */
export function findConnectingAreas(first: AreaGeometry, second: AreaGeometry): AreaGeometry[] | null {
  if (haveSharedBoundary(first, second)) return [];
  const gaps = findEnclosedGaps([first, second]);
  return gaps.length > 0 ? gaps : null;
}

/**
 * The union of two or more geometries, without gaps along their shared boundaries. Throws GeometryError unless they
 * adjoin.
 */
export function mergeGeometries(geometries: readonly AreaGeometry[]): AreaGeometry {
  const [first, ...others] = geometries.map(normalizeAreaGeometry);
  const unconnected = new Set(others);
  const connected = [first];
  for (const geometry of connected) {
    for (const other of unconnected) {
      const connectingAreas = findConnectingAreas(geometry, other);
      if (!connectingAreas) continue;
      connected.push(other, ...connectingAreas);
      unconnected.delete(other);
    }
  }
  if (unconnected.size > 0) throw new GeometryError('notAdjacent', createMessage('geometry:notAdjacent'));
  return requireValidGeometry(createAreaGeometry(removeSlivers(clipGeometries('union', connected))));
}
