import type { Position } from 'geojson';
import polylabel from 'polylabel';

import type { AreaGeometry, DamageGeometry } from './geometrySchemas.ts';
import { RADIANS_PER_DEGREE } from './ellipsoid.ts';
import { calculateSignedArea, getPolygons, type PolygonRings } from './polygons.ts';

/** The search's precision, as a fraction of the square root of the outer ring's area. */
const PRECISION_RATIO = 0.15;
const MAX_REFINEMENT_COUNT = 4;

const labelPositionCache = new WeakMap<AreaGeometry, Position>();

function calculateOuterArea([outerRing]: PolygonRings): number {
  return Math.abs(calculateSignedArea(outerRing));
}

function calculateLabelPosition(polygon: PolygonRings): Position {
  const [originX, originY] = polygon[0][0];
  const longitudeRatio = Math.cos(originY * RADIANS_PER_DEGREE);
  const rings = polygon.map((ring) =>
    ring.map((position): [number, number] => [(position[0] - originX) * longitudeRatio, position[1] - originY]),
  );
  let precision = PRECISION_RATIO * Math.sqrt(calculateOuterArea(rings));
  // polylabel can miss the interior of a strip that is narrower than its precision.
  for (let count = 0; count < MAX_REFINEMENT_COUNT && precision > 0; count++, precision /= 8) {
    const pole = polylabel(rings, precision);
    if (pole.distance > precision / 2) return [originX + pole[0] / longitudeRatio, originY + pole[1]];
  }
  return polygon[0][0];
}

/** The position in the largest part that is farthest from the boundary. Cached by the identity of `geometry`. */
export function findLabelPosition(geometry: AreaGeometry): Position {
  let position = labelPositionCache.get(geometry);
  if (!position) {
    position = calculateLabelPosition(
      getPolygons(geometry).reduce((largest, polygon) =>
        calculateOuterArea(polygon) > calculateOuterArea(largest) ? polygon : largest,
      ),
    );
    labelPositionCache.set(geometry, position);
  }
  return position;
}

export function findMarkerPosition(geometry: DamageGeometry): Position {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (geometry.type === 'LineString') return geometry.coordinates[geometry.coordinates.length >> 1];
  return findLabelPosition(geometry);
}
