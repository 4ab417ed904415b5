import { isActionOpen } from '../records/actionStatus.ts';
import { findOverlappingPairs } from '../compartments/overlap.ts';
import { sortByNumber } from '../compartments/sortByNumber.ts';
import type { Action, ActionType } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { formatCompartmentNumbers } from './proposalText.ts';

const CUTTING_TYPES: readonly ActionType[] = ['finalFelling', 'thinning', 'salvageCutting'];
const DELETED_COMPARTMENT_WARNING = 'A compartment to be cut has been deleted, but its timber may still be counted.';

/**
 * Messages about timber in `lines` that may be counted twice or may not be cut. `compartments` are the property's,
 * and `otherActions` its actions outside `lines`.
 */
export function findProposalWarnings(
  lines: readonly Pick<Action, 'type' | 'compartmentIds'>[],
  compartments: readonly Compartment[],
  otherActions: readonly Action[] = [],
): string[] {
  const fellingCounts = new Map<string, number>();
  for (const { type, compartmentIds } of lines.filter((line) => CUTTING_TYPES.includes(line.type))) {
    for (const id of compartmentIds)
      fellingCounts.set(id, (fellingCounts.get(id) ?? 0) + Number(type === 'finalFelling'));
  }
  for (const { compartmentIds } of otherActions.filter(
    (action) => action.type === 'finalFelling' && isActionOpen(action),
  )) {
    for (const id of compartmentIds) if (fellingCounts.get(id) === 1) fellingCounts.set(id, 2);
  }
  const cutCompartments = compartments.filter(({ id }) => fellingCounts.has(id));
  const overlapping = findOverlappingPairs(compartments, cutCompartments).flatMap(({ first, second }) => [
    first,
    second,
  ]);
  const problems: [Compartment[], string][] = [
    [[...new Set(overlapping)], 'the boundaries overlap, so some timber may be counted twice.'],
    [cutCompartments.filter(({ id }) => (fellingCounts.get(id) ?? 0) > 1), 'in more than one final felling.'],
    [cutCompartments.filter(({ isProtected }) => isProtected), 'protected. Check that cutting is allowed.'],
  ];
  const warnings = problems
    .filter(([subjects]) => subjects.length > 0)
    .map(
      ([subjects, text]) => `${formatCompartmentNumbers(sortByNumber(subjects).map(({ number }) => number))}: ${text}`,
    );
  return cutCompartments.length < fellingCounts.size ? [...warnings, DELETED_COMPARTMENT_WARNING] : warnings;
}
