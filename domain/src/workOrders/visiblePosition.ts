import type { Position } from 'geojson';

import { sampleTrack } from '../compartments/compartmentLink.ts';
import { doBoundsIntersect } from '../geometry/bounds.ts';
import type { Bounds, DamageGeometry } from '../geometry/geometrySchemas.ts';
import { findMarkerPosition } from '../geometry/labelPosition.ts';

/** Where to label `geometry` on a map of `bounds`; for a line, the middle of its visible part. Null when out of view. */
export function findVisiblePosition(geometry: DamageGeometry, bounds: Bounds): Position | null {
  const candidates =
    geometry.type === 'LineString' ? sampleTrack(geometry.coordinates) : [findMarkerPosition(geometry)];
  const visible = candidates.filter(([x, y]) => doBoundsIntersect(bounds, [x, y, x, y]));
  return visible[visible.length >> 1] ?? null;
}
