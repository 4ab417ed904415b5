import { buffer } from '@turf/turf';

import type { AreaGeometry, DamageGeometry } from './geometrySchemas.ts';
import { normalizeAreaGeometry } from './normalization.ts';

/** `bufferM` must be positive for a point or a line. */
export function bufferGeometry(geometry: DamageGeometry, bufferM: number): AreaGeometry {
  const zone = bufferM === 0 ? geometry : buffer(geometry, bufferM, { units: 'meters' })?.geometry;
  return normalizeAreaGeometry(zone as AreaGeometry);
}
