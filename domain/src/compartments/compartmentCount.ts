import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import { RuleError } from '../RuleError.ts';

/** Throws RuleError when a property cannot hold `compartmentCount` compartments. */
export function assertCompartmentCount(compartmentCount: number): void {
  if (compartmentCount <= MAX_COMPARTMENTS_PER_PROPERTY) return;
  const message = `A property can have at most ${MAX_COMPARTMENTS_PER_PROPERTY.toLocaleString('en-US')} compartments.`;
  throw new RuleError('tooManyCompartments', message);
}
