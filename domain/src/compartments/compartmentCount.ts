import { createMessage } from '../i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import { RuleError } from '../RuleError.ts';

export const COMPARTMENT_LIMIT_MESSAGE = createMessage('geometry:tooManyCompartments', {
  maximum: MAX_COMPARTMENTS_PER_PROPERTY,
});

/** Throws RuleError when a property cannot hold `compartmentCount` compartments. */
export function assertCompartmentCount(compartmentCount: number): void {
  if (compartmentCount <= MAX_COMPARTMENTS_PER_PROPERTY) return;
  throw new RuleError('tooManyCompartments', COMPARTMENT_LIMIT_MESSAGE);
}
