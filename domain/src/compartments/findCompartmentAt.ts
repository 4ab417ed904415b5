import type { Position } from 'geojson';

import { containsPosition } from '../geometry/containment.ts';
import { type AreaFeature, searchFeatures } from '../geometry/features.ts';

/** The smallest compartment at `position`. */
export function findCompartmentAt<Area extends AreaFeature & { areaM2: number }>(
  compartments: readonly Area[],
  position: Position,
): Area | undefined {
  return searchFeatures(compartments, [position[0], position[1], position[0], position[1]])
    .filter(({ geometry }) => containsPosition(geometry, position))
    .sort((first, second) => first.areaM2 - second.areaM2)
    .at(0);
}
