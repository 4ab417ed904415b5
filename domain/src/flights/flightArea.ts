import { calculateAreaM2, roundAreaHa } from '../geometry/area.ts';
import { clipGeometries } from '../geometry/clipping.ts';
import { createAreaGeometry } from '../geometry/polygons.ts';
import { requireValidGeometry } from '../geometry/validation.ts';
import type { AreaGeometry } from '../records/geometrySchemas.ts';
import { MAX_FLIGHT_AREA_HA } from '../records/prepareRecord.ts';
import { RuleError } from '../RuleError.ts';

/** The union of one or more geometries. Throws RuleError when it is not a valid flight area. */
export function createFlightArea(geometries: readonly AreaGeometry[]): AreaGeometry {
  const parts = geometries.map((geometry) => requireValidGeometry(geometry));
  // The size is checked first, because the union of a large estate takes seconds.
  if (roundAreaHa(parts.reduce((sum, part) => sum + calculateAreaM2(part), 0)) > MAX_FLIGHT_AREA_HA) {
    throw new RuleError(
      'areaTooLarge',
      `One flight can cover at most ${MAX_FLIGHT_AREA_HA} ha. Choose a smaller area.`,
    );
  }
  return parts.length === 1 ? parts[0] : requireValidGeometry(createAreaGeometry(clipGeometries('union', parts)));
}
