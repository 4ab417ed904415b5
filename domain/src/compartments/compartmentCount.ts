import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import { RuleError } from '../RuleError.ts';
import { formatNumber } from '../units/format.ts';

export const COMPARTMENT_LIMIT_MESSAGE = `A property can have at most ${formatNumber(MAX_COMPARTMENTS_PER_PROPERTY)} compartments.`;

/** Throws RuleError when a property cannot hold `compartmentCount` compartments. */
export function assertCompartmentCount(compartmentCount: number): void {
  if (compartmentCount <= MAX_COMPARTMENTS_PER_PROPERTY) return;
  throw new RuleError('tooManyCompartments', COMPARTMENT_LIMIT_MESSAGE);
}
