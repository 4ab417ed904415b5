import type { Position } from 'geojson';

import { containsPosition } from '../geometry/containment.ts';
import { searchFeatures } from '../geometry/features.ts';
import type { Compartment } from '../records/compartment.ts';

/** The smallest compartment at `position`. */
export function findCompartmentAt(compartments: readonly Compartment[], position: Position): Compartment | undefined {
  return searchFeatures(compartments, [position[0], position[1], position[0], position[1]])
    .filter(({ geometry }) => containsPosition(geometry, position))
    .sort((first, second) => first.areaM2 - second.areaM2)
    .at(0);
}
