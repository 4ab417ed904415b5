import type { Position } from 'geojson';

import type { AreaFeature } from '../geometry/features.ts';
import { findGeometryProblem } from '../geometry/validation.ts';
import { createMessage, type Message } from '../i18n/messages.ts';
import type { Compartment } from '../records/compartment.ts';
import { getDisplayNumber } from './numbering.ts';
import { findBlockingOverlaps, type OverlappingPair } from './overlap.ts';

const MAX_LISTED_NUMBER_COUNT = 5;

export interface BoundaryProblem {
  /** A string is the translated message of a GeometryError. */
  message: Message | string;
  positions: Position[];
  overlaps?: OverlappingPair[];
}

function describeOverlaps(overlaps: readonly OverlappingPair[], compartments: readonly Compartment[]): Message {
  const neighbourIds = new Set(overlaps.map(({ second }) => second.id));
  const numbers = compartments
    .filter(({ id }) => neighbourIds.has(id))
    .map((neighbour) => getDisplayNumber(neighbour, compartments));
  return numbers.length > MAX_LISTED_NUMBER_COUNT
    ? createMessage('geometry:manyOverlaps', { overlapCount: numbers.length })
    : createMessage('geometry:overlap', { count: numbers.length, numbers: numbers.join(', ') });
}

export function describeOutdatedChange(compartment: Compartment, compartments: readonly Compartment[]): Message {
  return createMessage('geometry:outdatedChange', { number: getDisplayNumber(compartment, compartments) });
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
    if (!neighbour) return problem;
    const message = createMessage('geometry:neighbourProblem', {
      number: getDisplayNumber(neighbour, compartments),
      problem: problem.message,
    });
    return { ...problem, message };
  }
  const overlaps = findBlockingOverlaps(compartments, changes);
  return overlaps.length > 0 ? { message: describeOverlaps(overlaps, compartments), positions: [], overlaps } : null;
}
