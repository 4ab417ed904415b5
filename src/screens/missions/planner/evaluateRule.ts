import { RuleError } from '@latvus/domain/RuleError.ts';

/** Both fields are undefined while the rule's input is incomplete. */
export interface RuleResult<Value> {
  value?: Value;
  errorMessage?: string;
}

/** Runs a domain rule during render, where its RuleError is a message to show. */
export function evaluateRule<Value>(rule: () => Value): RuleResult<Value> {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof RuleError) return { errorMessage: error.message };
    throw error;
  }
}
