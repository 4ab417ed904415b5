import { isActionOpen } from '../records/actionStatus.ts';
import { findOverlappingPairs } from '../compartments/overlap.ts';
import { sortByNumber } from '../compartments/sortByNumber.ts';
import type { Action, ActionType } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { formatCompartmentNumbers } from './proposalText.ts';
import { createMessage, type MessageKey, translateMessage } from '../i18n/messages.ts';

const CUTTING_TYPES: readonly ActionType[] = ['finalFelling', 'thinning', 'salvageCutting'];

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
  const problems: [Compartment[], MessageKey][] = [
    [[...new Set(overlapping)], 'planning:warnings.overlap'],
    [cutCompartments.filter(({ id }) => (fellingCounts.get(id) ?? 0) > 1), 'planning:warnings.repeatedFelling'],
    [cutCompartments.filter(({ isProtected }) => isProtected), 'planning:warnings.protected'],
  ];
  const warnings = problems
    .filter(([subjects]) => subjects.length > 0)
    .map(([subjects, key]) =>
      translateMessage(
        createMessage(key, {
          compartments: formatCompartmentNumbers(sortByNumber(subjects).map(({ number }) => number)),
        }),
      ),
    );
  return cutCompartments.length < fellingCounts.size
    ? [...warnings, translateMessage(createMessage('planning:warnings.deleted'))]
    : warnings;
}
