import type { Proposal } from '../records/proposal.ts';
import { createMessage, translateMessage } from '../i18n/messages.ts';
import type { CuttingWarning } from '../records/proposalSnapshot.ts';
import { formatQuantity } from '../units/format.ts';
import type { UnitSystem } from '../units/units.ts';

const MAX_LISTED_COUNT = 6;

/** Derived from the id, because offline devices cannot share a counter. */
export function formatProposalReference({ id }: Pick<Proposal, 'id'>): string {
  return id.slice(0, 6).toUpperCase();
}

/** "Compartment 4", "Compartments 4, 7" or "Compartments 1, 2, 3, 4, 5, 6 and 9 more". */
export function formatCompartmentNumbers(numbers: readonly string[]): string {
  if (numbers.length === 0) return translateMessage(createMessage('planning:noCompartment'));
  const omittedCount = numbers.length - MAX_LISTED_COUNT;
  const parameters = { numbers: numbers.slice(0, MAX_LISTED_COUNT).join(', '), count: numbers.length, omittedCount };
  return translateMessage(
    createMessage(omittedCount > 0 ? 'planning:truncatedCompartments' : 'planning:compartments', parameters),
  );
}

export function formatCuttingWarning(
  { code, compartmentNumbers, year = 0, excessM3 = 0 }: CuttingWarning,
  unitSystem: UnitSystem,
): string {
  const compartments = formatCompartmentNumbers(compartmentNumbers);
  return translateMessage(
    createMessage(`planning:warnings.${code}`, {
      compartments,
      year,
      volume: formatQuantity(excessM3, 'volume', unitSystem),
    }),
  );
}
