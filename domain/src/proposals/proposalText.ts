import type { Proposal } from '../records/proposal.ts';

const MAX_LISTED_COUNT = 6;

/** Derived from the id, because offline devices cannot share a counter. */
export function formatProposalReference({ id }: Pick<Proposal, 'id'>): string {
  return id.slice(0, 6).toUpperCase();
}

/** "Compartment 4", "Compartments 4, 7" or "Compartments 1, 2, 3, 4, 5, 6 and 9 more". */
export function formatCompartmentNumbers(numbers: readonly string[]): string {
  if (numbers.length === 0) return 'No compartment';
  const suffix = numbers.length > MAX_LISTED_COUNT ? ` and ${numbers.length - MAX_LISTED_COUNT} more` : '';
  return `${numbers.length === 1 ? 'Compartment' : 'Compartments'} ${numbers.slice(0, MAX_LISTED_COUNT).join(', ')}${suffix}`;
}
