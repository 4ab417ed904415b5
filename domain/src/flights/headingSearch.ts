import type { PlanePoint } from './flightPlane.ts';
import { orderPasses } from './routeOrder.ts';
import { createSweepLines, type PhotoSpacing } from './sweepLines.ts';

const UNIFORM_HEADING_COUNT = 36;
const EDGE_HEADING_COUNT = 8;
const REFINEMENT_OFFSETS_DEG = [-3, -2, -1, 1, 2, 3];
/** Bounds the cost of one candidate heading. The final route uses every vertex. */
const SEARCH_VERTEX_COUNT = 200;

function decimateRings(rings: PlanePoint[][]): PlanePoint[][] {
  const edges = rings.flatMap(listEdges);
  if (edges.length <= SEARCH_VERTEX_COUNT) return rings;
  const toleranceM = edges.reduce((sum, { lengthM }) => sum + lengthM, 0) / SEARCH_VERTEX_COUNT;
  return rings.map((ring) => {
    let lastKept = ring[0];
    return ring.filter((point, index) => {
      const next = ring[index + 1];
      const isKept = index === 0 || !next || Math.hypot(next[0] - lastKept[0], next[1] - lastKept[1]) > toleranceM;
      if (isKept) lastKept = point;
      return isKept;
    });
  });
}

function listEdges(ring: PlanePoint[]): { lengthM: number; eastM: number; northM: number }[] {
  return ring.slice(1).map((point, index) => {
    const eastM = point[0] - ring[index][0];
    const northM = point[1] - ring[index][1];
    return { lengthM: Math.hypot(eastM, northM), eastM, northM };
  });
}

/** Tries the longest edges' directions and every 5°, then single degrees around the best. Returns radians in [0, π). */
export function findShortestHeading(rings: PlanePoint[][], spacing: PhotoSpacing): number {
  const searchRings = decimateRings(rings);
  let best = { heading: 0, lengthM: Infinity };
  const tryHeading = (angle: number): void => {
    const heading = (angle + 2 * Math.PI) % Math.PI;
    const { lengthM } = orderPasses(createSweepLines(searchRings, heading, spacing));
    if (lengthM < best.lengthM) best = { heading, lengthM };
  };

  const edges = searchRings.flatMap(listEdges).sort((first, second) => second.lengthM - first.lengthM);
  for (const { eastM, northM } of edges.slice(0, EDGE_HEADING_COUNT)) tryHeading(Math.atan2(eastM, northM));
  for (let index = 0; index < UNIFORM_HEADING_COUNT; index++) tryHeading((index * Math.PI) / UNIFORM_HEADING_COUNT);
  const coarseHeading = best.heading;
  for (const offsetDeg of REFINEMENT_OFFSETS_DEG) tryHeading(coarseHeading + (offsetDeg * Math.PI) / 180);
  return best.heading;
}
