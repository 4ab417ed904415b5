import { createMessage } from '../i18n/messages.ts';
import { calculateAreaM2, calculatePolygonAreaM2 } from './area.ts';
import { resolveCrossings } from './clipping.ts';
import { catchGeometryError, GeometryError } from './GeometryError.ts';
import type { AreaGeometry } from './geometrySchemas.ts';
import { normalizeAreaGeometry } from './normalization.ts';
import { createAreaGeometry, dropDegenerateRings, getPolygons, type PolygonRings } from './polygons.ts';
import { visitContacts } from './segments.ts';
import { removeSlivers } from './slivers.ts';
import { findGeometryProblem, MIN_AREA_M2, requireValidGeometry } from './validation.ts';

const MAX_AREA_CHANGE_RATIO = 0.01;

/** Scrambled vertices cross a quadratic number of times, and rebuilding them would take minutes. */
const MAX_CONTACT_COUNT = 500;

/** Empty when `geometry` is beyond repair. */
function rebuildPolygons(geometry: AreaGeometry): PolygonRings[] {
  const polygons = dropDegenerateRings(getPolygons(geometry));
  let contactCount = 0;
  visitContacts(polygons.flat(), () => ++contactCount > MAX_CONTACT_COUNT);
  if (polygons.length === 0 || contactCount > MAX_CONTACT_COUNT) return [];
  return removeSlivers(resolveCrossings(createAreaGeometry(polygons)));
}

/**
 * A valid boundary for an imported `geometry` whose rings touch, cross or double back. Null when there is none, or when
 * its area would differ by 1% or more.
 */
export function repairBoundary(geometry: AreaGeometry): AreaGeometry | null {
  const normalized = normalizeAreaGeometry(geometry);
  const code = findGeometryProblem(normalized)?.code;
  if (!code) return normalized;
  if (code === 'tooManyVertices' || code === 'extentTooLarge') return null;
  const repaired = catchGeometryError(() => requireValidGeometry(createAreaGeometry(rebuildPolygons(normalized))));
  const areaM2 = calculateAreaM2(normalized);
  return repaired && Math.abs(calculateAreaM2(repaired) - areaM2) < areaM2 * MAX_AREA_CHANGE_RATIO ? repaired : null;
}

/** A valid, normalised `geometry` without its slivers. Throws GeometryError when too little remains. */
export function cleanBoundary(geometry: AreaGeometry): AreaGeometry {
  const polygons = removeSlivers(getPolygons(geometry));
  if (polygons.length === 0) throw new GeometryError('areaTooNarrow', createMessage('geometry:areaTooNarrow'));
  return requireValidGeometry(createAreaGeometry(polygons));
}

/**
 * Removes the slivers that dragging has left, and the loops that a moved edge has cut off while they total under
 * 0.01 ha. Returns `geometry` itself when that does not make it valid.
 */
export function cleanEditedBoundary(geometry: AreaGeometry): AreaGeometry {
  const normalized = normalizeAreaGeometry(geometry);
  const cleaned = catchGeometryError(() => {
    const code = findGeometryProblem(normalized)?.code;
    if (code !== 'selfIntersection') return code ? null : cleanBoundary(normalized);
    const polygons = rebuildPolygons(normalized);
    const loops = polygons.splice(getPolygons(normalized).length);
    const loopAreaM2 = loops.reduce((sumM2, loop) => sumM2 + calculatePolygonAreaM2(loop), 0);
    const repaired = requireValidGeometry(createAreaGeometry(polygons));
    const areaChangeM2 = Math.abs(calculateAreaM2(repaired) - calculateAreaM2(normalized));
    return Math.max(loopAreaM2, areaChangeM2) < MIN_AREA_M2 ? repaired : null;
  });
  return cleaned ?? geometry;
}
