import { translateMessage, type Message } from './i18n/messages.ts';

/** A violated domain rule. `field` is the offending field's path, if there is one. */
export class RuleError extends Error {
  readonly code: string;
  /** The key and parameters of `message`. Undefined when the error was created from a translated string. */
  readonly detail: Message | undefined;
  readonly field: string | undefined;

  constructor(code: string, message: Message | string, field?: string) {
    super(translateMessage(message));
    this.name = 'RuleError';
    this.code = code;
    this.detail = typeof message === 'string' ? undefined : message;
    this.field = field;
  }
}
