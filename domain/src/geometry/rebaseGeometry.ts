import type { AreaGeometry } from './geometrySchemas.ts';
import { normalizeAreaGeometry } from './normalization.ts';
import { getEdges } from './planarGraph.ts';
import { getPolygons, getRings, mapRings, type Ring } from './polygons.ts';

function rebaseRing(base: Ring, edited: Ring, current: Ring): Ring | null {
  const [baseKeys, editedKeys, currentKeys] = [base, edited, current].map(
    (ring) => new Set(getEdges(ring).map(String)),
  );
  if ([...baseKeys].some((key) => !editedKeys.has(key) && !currentKeys.has(key))) return null;
  const edges = [
    ...getEdges(current).filter((edge) => editedKeys.has(String(edge)) || !baseKeys.has(String(edge))),
    ...getEdges(edited).filter((edge) => !baseKeys.has(String(edge))),
  ];
  const endByStart = new Map(edges.map(([start, end]) => [String(start), end]));
  const ring: Ring = [];
  for (let vertex = edges.at(0)?.[0]; vertex;) {
    const key = String(vertex);
    ring.push(vertex);
    vertex = endByStart.get(key);
    endByStart.delete(key);
  }
  return ring.length === edges.length + 1 ? ring : null;
}

/**
 * A three-way merge: applies to `current` the edges that were replaced between `base` and `edited`. Null when both have
 * replaced the same edge, or one has added or removed a ring.
 */
export function rebaseGeometry(base: AreaGeometry, edited: AreaGeometry, current: AreaGeometry): AreaGeometry | null {
  const versions = [base, edited, current].map(normalizeAreaGeometry);
  const ringCounts = versions.map((version) =>
    getPolygons(version)
      .map(({ length }) => length)
      .join(),
  );
  if (new Set(ringCounts).size > 1) return null;
  const [baseRings, editedRings, currentRings] = versions.map(getRings);
  const rings = currentRings.map((ring, index) => rebaseRing(baseRings[index], editedRings[index], ring));
  return rings.includes(null) ? null : mapRings(current, (ring, index) => rings[index] ?? ring);
}
