/** A violated domain rule. `message` is shown to the user; `field` is the offending field's path, if there is one. */
export class RuleError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor(code: string, message: string, field?: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.field = field;
  }
}
