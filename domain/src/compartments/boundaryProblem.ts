import type { Position } from 'geojson';

import type { AreaFeature } from '../geometry/features.ts';
import { findGeometryProblem } from '../geometry/validation.ts';
import type { Compartment } from '../records/compartment.ts';
import { findBlockingOverlaps, type OverlappingPair } from './overlap.ts';

const MAX_LISTED_NUMBER_COUNT = 5;

export interface BoundaryProblem {
  /** For the user. */
  message: string;
  positions: Position[];
  overlaps?: OverlappingPair[];
}

function describeOverlaps(overlaps: readonly OverlappingPair[], compartments: readonly Compartment[]): string {
  const neighbourIds = new Set(overlaps.map(({ second }) => second.id));
  const numbers = compartments.filter(({ id }) => neighbourIds.has(id)).map(({ number }) => number);
  const neighbours =
    numbers.length > MAX_LISTED_NUMBER_COUNT
      ? `${numbers.length} compartments`
      : `${numbers.length === 1 ? 'compartment' : 'compartments'} ${numbers.join(', ')}`;
  return `The boundary overlaps ${neighbours} by more than 1%.`;
}

/** The check on save. `changes` holds the drawn or edited compartment first, then the neighbours that moved with it. */
export function findBoundaryProblem(
  compartments: readonly Compartment[],
  changes: readonly AreaFeature[],
): BoundaryProblem | null {
  for (const change of changes) {
    const problem = findGeometryProblem(change.geometry);
    if (!problem) continue;
    const neighbour = change === changes[0] ? undefined : compartments.find(({ id }) => id === change.id);
    return neighbour ? { ...problem, message: `Compartment ${neighbour.number}: ${problem.message}` } : problem;
  }
  const overlaps = findBlockingOverlaps(compartments, changes);
  return overlaps.length > 0 ? { message: describeOverlaps(overlaps, compartments), positions: [], overlaps } : null;
}
