import type { Position } from 'geojson';

import { createMessage, type Message } from '../i18n/messages.ts';
import { MAX_VERTEX_COUNT } from '../limits.ts';
import type { AreaGeometry } from './geometrySchemas.ts';
import { calculateAreaM2 } from './area.ts';
import { calculateBounds } from './bounds.ts';
import { GeometryError } from './GeometryError.ts';
import { normalizeAreaGeometry } from './normalization.ts';
import { getPolygons, getRings } from './polygons.ts';
import { findMisnestedRing } from './ringNesting.ts';
import { findSelfIntersections } from './selfIntersections.ts';

export const MIN_AREA_M2 = 100;

// A true 10 m square computes to within 0.001 m² of MIN_AREA_M2, on either side.
const AREA_TOLERANCE_M2 = 0.001;

type GeometryProblemCode =
  'tooFewVertices' | 'tooManyVertices' | 'extentTooLarge' | 'selfIntersection' | 'invalidNesting' | 'areaTooSmall';

interface GeometryProblem {
  code: GeometryProblemCode;
  message: Message;
  /** Where to mark the problem on the map; empty when it concerns the whole geometry. */
  positions: Position[];
}

export function describeGeometryProblem(code: GeometryProblemCode): Message {
  return createMessage(
    `geometry:problems.${code}`,
    code === 'tooManyVertices' ? { maximum: MAX_VERTEX_COUNT } : undefined,
  );
}

function createProblem(code: GeometryProblemCode, positions: Position[] = []): GeometryProblem {
  return { code, message: describeGeometryProblem(code), positions };
}

/** findGeometryProblem for a result of normalizeAreaGeometry. */
export function findNormalizedGeometryProblem(geometry: AreaGeometry): GeometryProblem | null {
  const polygons = getPolygons(geometry);
  const rings = getRings(geometry);
  const isEmpty = polygons.length === 0 || polygons.some((polygon) => polygon.length === 0);
  if (isEmpty || rings.some((ring) => ring.length < 4)) return createProblem('tooFewVertices');
  const vertexCount = rings.reduce((count, ring) => count + ring.length - 1, 0);
  if (vertexCount > MAX_VERTEX_COUNT) return createProblem('tooManyVertices');
  const [west, , east] = calculateBounds(geometry);
  if (east - west >= 180) return createProblem('extentTooLarge');
  // The lobes of a bow tie cancel in the area, so this check precedes the minimum area.
  const intersections = findSelfIntersections(rings);
  if (intersections.length > 0) return createProblem('selfIntersection', intersections);
  const misnestedRing = findMisnestedRing(polygons);
  if (misnestedRing) return createProblem('invalidNesting', [misnestedRing[0]]);
  return calculateAreaM2(geometry) < MIN_AREA_M2 - AREA_TOLERANCE_M2 ? createProblem('areaTooSmall') : null;
}

/** Returns the first violated rule, or null. Winding, open rings and repeated vertices are not violations. */
export function findGeometryProblem(geometry: AreaGeometry): GeometryProblem | null {
  return findNormalizedGeometryProblem(normalizeAreaGeometry(geometry));
}

/** Returns `geometry` normalised. Throws GeometryError when it is invalid. */
export function requireValidGeometry(geometry: AreaGeometry): AreaGeometry {
  const normalized = normalizeAreaGeometry(geometry);
  const problem = findNormalizedGeometryProblem(normalized);
  if (problem) throw new GeometryError(problem.code, problem.message, problem.positions);
  return normalized;
}
