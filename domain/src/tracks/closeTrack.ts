import type { Position } from 'geojson';

import { calculateRingAreaM2 } from '../geometry/area.ts';
import { GeometryError } from '../geometry/GeometryError.ts';
import { addReverseEdges, getEdges, insertContacts, traceFaceBoundaries } from '../geometry/planarGraph.ts';
import { calculateSignedArea, createAreaGeometry, type Ring } from '../geometry/polygons.ts';
import { normalizePositions } from '../geometry/normalization.ts';
import { MIN_AREA_M2, requireValidGeometry } from '../geometry/validation.ts';
import type { AreaGeometry } from '../records/geometrySchemas.ts';

function sumSignedAreas(rings: readonly Ring[]): number {
  return rings.reduce((sum, ring) => sum + calculateSignedArea(ring), 0);
}

/** The rings of the unbounded face, whose signed area is the lowest of all faces. */
function traceOutline(positions: readonly Position[]): Ring[] {
  const [path] = insertContacts([normalizePositions([...positions, ...positions.slice(0, 1)])]);
  const [outline] = traceFaceBoundaries(addReverseEdges(getEdges(path)))
    .map((rings) => ({ rings, signedArea: sumSignedAreas(rings) }))
    .sort((first, second) => first.signedArea - second.signedArea);
  return outline?.rings ?? [];
}

/**
 * Joins the ends of a track and returns all that it encloses as a valid area. Where the track crosses itself, each
 * loop of at least 0.01 ha becomes a part. Throws GeometryError when there is no such loop.
 */
export function closeTrack(positions: readonly Position[]): AreaGeometry {
  const loops = traceOutline(positions).filter((ring) => calculateRingAreaM2(ring) >= MIN_AREA_M2);
  if (loops.length === 0) {
    throw new GeometryError(
      'areaTooSmall',
      'The track encloses less than 0.01 ha. Walk further around the area, or keep it as a line.',
    );
  }
  return requireValidGeometry(createAreaGeometry(loops.map((ring) => [ring])));
}
