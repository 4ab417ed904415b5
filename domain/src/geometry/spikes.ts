import type { Position } from 'geojson';

import { calculateLocalScale, type LocalScale } from './ellipsoid.ts';
import { calculateLocalDistanceM, findNearestOnSegment } from './localPlane.ts';
import { normalizePositions } from './normalization.ts';
import type { Ring } from './polygons.ts';

/** A wedge within both limits is hidden under the boundary's line on the map. */
const MAX_SPIKE_WIDTH_M = 2;
const MAX_WIDTH_TO_LENGTH_RATIO = 0.1;

/** A wedge of a ring, from its tip to the last vertex at which it is still narrow. */
export interface Spike {
  /** The tip first. */
  vertices: Position[];
  base: Position;
  /** The point of the other side that faces `base`. */
  opposite: Position;
  /** The ring without the spike, as an open path whose ends are `base` and `opposite`. */
  remainder: Position[];
}

function findSpikeAt(ring: Ring, tipIndex: number, scale: LocalScale): Spike | null {
  const vertexCount = ring.length - 1;
  const getVertex = (offset: number): Position => ring[(tipIndex + offset + vertexCount) % vertexCount];
  const measureLengthM = (offset: number): number => calculateLocalDistanceM(ring[tipIndex], getVertex(offset), scale);
  const vertices = [ring[tipIndex]];
  let crossSection: { base: Position; opposite: Position; isForward: boolean } | null = null;
  let [backOffset, forwardOffset] = [-1, 1];
  // Advances along both sides at once, always to the vertex that is nearer to the tip.
  while (forwardOffset - backOffset < vertexCount - 1) {
    const isForward = measureLengthM(forwardOffset) < measureLengthM(backOffset);
    const [offset, edgeOffset] = isForward ? [forwardOffset, backOffset] : [backOffset, forwardOffset - 1];
    const base = getVertex(offset);
    const { position, distanceM } = findNearestOnSegment(base, getVertex(edgeOffset), getVertex(edgeOffset + 1), scale);
    if (distanceM > Math.min(MAX_SPIKE_WIDTH_M, measureLengthM(offset) * MAX_WIDTH_TO_LENGTH_RATIO)) break;
    vertices.push(base);
    crossSection = { base, opposite: position, isForward };
    if (isForward) forwardOffset++;
    else backOffset--;
  }
  if (!crossSection) return null;
  const { base, opposite, isForward } = crossSection;
  const others = Array.from({ length: vertexCount - vertices.length }, (_, index) => getVertex(forwardOffset + index));
  const remainder = isForward ? [base, ...others, opposite] : [opposite, ...others, base];
  return { vertices, base, opposite, remainder: normalizePositions(remainder) };
}

function findSpikes(ring: Ring): Spike[] {
  const scale = calculateLocalScale(ring[0][1]);
  return ring.slice(1).flatMap((_, index) => findSpikeAt(ring, index, scale) ?? []);
}

/**
 * Cuts off the spikes of `ring` for which `getRemainder` returns a path. It receives each spike with the ring as it is
 * by then.
 */
export function cutSpikes(ring: Ring, getRemainder: (spike: Spike, ring: Ring) => Position[] | null): Ring {
  for (const spike of findSpikes(ring)) {
    const path = getRemainder(spike, ring);
    if (path && path.length >= 3) return cutSpikes([...path, path[0]], getRemainder);
  }
  return ring;
}
