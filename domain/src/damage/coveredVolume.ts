import { SQUARE_METRES_PER_HECTARE } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { searchFeatures } from '../geometry/features.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import type { Compartment } from '../records/compartment.ts';
import type { DamageGeometry } from '../geometry/geometrySchemas.ts';

const MIN_COVERED_AREA_M2 = 1;

/** The volume under a valid area, in whole m³. Null for a point or a track, and where no covered volume is known. */
export function calculateCoveredVolumeM3(
  geometry: DamageGeometry,
  compartments: readonly Compartment[],
): number | null {
  if (geometry.type === 'Point' || geometry.type === 'LineString') return null;
  let volumeM3: number | null = null;
  for (const { geometry: boundary, volumeM3Ha } of searchFeatures(compartments, calculateBounds(geometry))) {
    const coveredAreaM2 = calculateIntersectionAreaM2(geometry, boundary);
    if (volumeM3Ha === null || coveredAreaM2 < MIN_COVERED_AREA_M2) continue;
    volumeM3 = (volumeM3 ?? 0) + (coveredAreaM2 / SQUARE_METRES_PER_HECTARE) * volumeM3Ha;
  }
  return volumeM3 === null ? null : Math.round(volumeM3);
}
