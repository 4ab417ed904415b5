import type { DamageGeometry } from './geometrySchemas.ts';
import { ECCENTRICITY_SQUARED, RADIANS_PER_DEGREE, SEMI_MAJOR_AXIS_M } from './ellipsoid.ts';
import { getPolygons, type PolygonRings, type Ring } from './polygons.ts';

export const SQUARE_METRES_PER_HECTARE = 10_000;

const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);

/** Proportional to the ellipsoid's area between the equator and `latitude`. */
function calculateZoneArea(latitude: number): number {
  const sine = Math.sin(latitude * RADIANS_PER_DEGREE);
  return sine / (1 - ECCENTRICITY_SQUARED * sine * sine) + Math.atanh(ECCENTRICITY * sine) / ECCENTRICITY;
}

const POLAR_ZONE_AREA = calculateZoneArea(90);
const AUTHALIC_RADIUS_SQUARED_M2 = (SEMI_MAJOR_AXIS_M ** 2 * (1 - ECCENTRICITY_SQUARED) * POLAR_ZONE_AREA) / 2;

/** Tangent of half the authalic latitude. */
function calculateHalfTangent(latitude: number): number {
  const sine = calculateZoneArea(latitude) / POLAR_ZONE_AREA;
  return sine / (1 + Math.sqrt(1 - sine * sine));
}

/**
 * Sums the edges' spherical excess on the authalic sphere, to which the ellipsoid maps with equal area. This agrees
 * with GeographicLib's polygon area without solving a geodesic for every edge.
 */
export function calculateRingAreaM2(ring: Ring): number {
  if (ring.length < 3) return 0;
  let start = ring[ring.length - 1];
  let startTangent = calculateHalfTangent(start[1]);
  let halfExcess = 0;
  for (const end of ring) {
    const endTangent = calculateHalfTangent(end[1]);
    const longitudeTangent = Math.tan(((end[0] - start[0]) * RADIANS_PER_DEGREE) / 2);
    halfExcess += Math.atan2(longitudeTangent * (startTangent + endTangent), 1 + startTangent * endTangent);
    start = end;
    startTangent = endTangent;
  }
  return Math.abs(2 * halfExcess) * AUTHALIC_RADIUS_SQUARED_M2;
}

export function calculatePolygonAreaM2(rings: PolygonRings): number {
  return rings.reduce((areaM2, ring, index) => areaM2 + (index === 0 ? 1 : -1) * calculateRingAreaM2(ring), 0);
}

const areaCache = new WeakMap<DamageGeometry, number>();

/** Area on the WGS84 ellipsoid; 0 for a point or a line. Cached by the identity of `geometry`. */
export function calculateAreaM2(geometry: DamageGeometry): number {
  if (geometry.type === 'Point' || geometry.type === 'LineString') return 0;
  let areaM2 = areaCache.get(geometry);
  if (areaM2 === undefined) {
    areaM2 = getPolygons(geometry).reduce((sumM2, rings) => sumM2 + calculatePolygonAreaM2(rings), 0);
    areaCache.set(geometry, areaM2);
  }
  return areaM2;
}

/** Converts to hectares, rounded to 0.01. */
export function roundAreaHa(areaM2: number): number {
  return Math.round(areaM2 / 100) / 100;
}

export function calculateAreaHa(geometry: DamageGeometry): number {
  return roundAreaHa(calculateAreaM2(geometry));
}

export function sumAreaM2(items: readonly { areaM2: number }[]): number {
  return items.reduce((sumM2, { areaM2 }) => sumM2 + areaM2, 0);
}
