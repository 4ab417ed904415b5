import { translateMessage, type Message } from '@latvus/domain/i18n/messages.ts';

/** Sent to the client as `{ code, message, detail }`: `message` is English, and the app translates `detail`. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly detail: Message | undefined;
  readonly headers: Record<string, string>;

  constructor(status: number, code: string, message: Message | string, headers: Record<string, string> = {}) {
    super(translateMessage(message));
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.detail = typeof message === 'string' ? undefined : message;
    this.headers = headers;
  }
}
