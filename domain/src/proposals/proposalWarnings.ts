import { isActionOpen } from '../records/actionStatus.ts';
import { findOverlappingPairs } from '../compartments/overlap.ts';
import { sortByNumber } from '../compartments/sortByNumber.ts';
import type { Action, ActionType } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { CuttingWarning } from '../records/proposalSnapshot.ts';

const CUTTING_TYPES: readonly ActionType[] = ['finalFelling', 'thinning', 'salvageCutting'];

/**
 * Warnings about timber in `lines` that may be counted twice or may not be cut. `compartments` are the property's,
 * and `otherActions` its actions outside `lines`.
 */
export function findProposalWarnings(
  lines: readonly Pick<Action, 'type' | 'compartmentIds'>[],
  compartments: readonly Compartment[],
  otherActions: readonly Action[] = [],
): CuttingWarning[] {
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
  return [
    ...createWarnings('overlap', [...new Set(overlapping)]),
    ...createWarnings(
      'repeatedFelling',
      cutCompartments.filter(({ id }) => (fellingCounts.get(id) ?? 0) > 1),
    ),
    ...createWarnings(
      'protected',
      cutCompartments.filter(({ isProtected }) => isProtected),
    ),
    ...(cutCompartments.length < fellingCounts.size ? [{ code: 'deleted' as const, compartmentNumbers: [] }] : []),
  ];
}

/** One warning about `subjects`, or none without any. */
export function createWarnings(code: CuttingWarning['code'], subjects: readonly Compartment[]): CuttingWarning[] {
  return subjects.length > 0 ? [{ code, compartmentNumbers: sortByNumber(subjects).map(({ number }) => number) }] : [];
}
