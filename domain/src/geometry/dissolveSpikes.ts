import type { Position } from 'geojson';

import { calculateLocalScale } from './ellipsoid.ts';
import { type AreaFeature, type FeatureSearch, mergeChanges, overlayChanges } from './features.ts';
import { calculateLocalDistanceM } from './localPlane.ts';
import { normalizePositions } from './normalization.ts';
import { mapRings } from './polygons.ts';
import { findSharedVertex, moveSharedVertex } from './sharedVertex.ts';
import { cutSpikes, type Spike } from './spikes.ts';
import { SHARED_BOUNDARY_TOLERANCE_M } from './topology.ts';

/**
 * Removes from `features` the spikes that have a vertex at one of `positions`, since moving either side of a spike
 * makes it cross the other. The boundaries on both sides are joined at its base, so that no gap remains. Returns the
 * changed features of `searchLinked`.
 */
export function dissolveSpikes(
  features: readonly AreaFeature[],
  positions: readonly Position[],
  searchLinked: FeatureSearch,
): AreaFeature[] {
  const scale = calculateLocalScale(positions[0][1]);
  const areCoincident = (first: Position, second: Position): boolean =>
    calculateLocalDistanceM(first, second, scale) <= SHARED_BOUNDARY_TOLERANCE_M;
  const spikes: Spike[] = [];
  const getRemainder = (spike: Spike): Position[] | null => {
    if (!spike.vertices.some((vertex) => positions.some((position) => areCoincident(vertex, position)))) return null;
    spikes.push(spike);
    return spike.remainder;
  };
  let changes = features.flatMap(({ id, geometry }) => {
    const cutGeometry = mapRings(geometry, (ring) => cutSpikes(ring, getRemainder));
    return cutGeometry === geometry ? [] : [{ id, geometry: cutGeometry }];
  });
  for (const { base, opposite } of spikes) {
    const joinedFeatures = moveSharedVertex(findSharedVertex(opposite, overlayChanges(searchLinked, changes)), base);
    changes = mergeChanges(
      changes,
      joinedFeatures.map(({ id, geometry }) => ({ id, geometry: mapRings(geometry, normalizePositions) })),
    );
  }
  return changes;
}
