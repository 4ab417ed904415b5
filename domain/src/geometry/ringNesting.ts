import type { Bounds } from './geometrySchemas.ts';
import { calculateBounds } from './bounds.ts';
import { locatePosition } from './containment.ts';
import type { PolygonRings, Ring } from './polygons.ts';
import { interpolatePosition } from './segments.ts';

/** The rings may touch but must not cross. */
export function containsRing(outerRing: Ring, innerRing: Ring): boolean {
  for (const vertex of innerRing) {
    const location = locatePosition([outerRing], vertex);
    if (location !== 'boundary') return location === 'inside';
  }
  return locatePosition([outerRing], interpolatePosition(innerRing[0], innerRing[1], 0.5)) === 'inside';
}

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];
}

/** Finds a hole that is not directly inside its outer ring, or a part inside another part. No rings may cross. */
export function findMisnestedRing(polygons: readonly PolygonRings[]): Ring | null {
  if (polygons.length === 1 && polygons[0].length === 1) return null;
  const rings = polygons.flat();
  const ringBounds = rings.map((ring) => calculateBounds({ type: 'LineString', coordinates: ring }));
  const findEnclosingRings = (ringIndex: number): Ring[] =>
    rings.filter(
      (ring, index) =>
        index !== ringIndex &&
        containsBounds(ringBounds[index], ringBounds[ringIndex]) &&
        containsRing(ring, rings[ringIndex]),
    );
  let ringIndex = 0;
  for (const [outerRing, ...holes] of polygons) {
    const depth = findEnclosingRings(ringIndex++).length;
    if (depth % 2 === 1) return outerRing;
    for (const hole of holes) {
      const enclosingRings = findEnclosingRings(ringIndex++);
      if (enclosingRings.length !== depth + 1 || !enclosingRings.includes(outerRing)) return hole;
    }
  }
  return null;
}
