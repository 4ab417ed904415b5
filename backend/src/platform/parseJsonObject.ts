import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from './HttpError.ts';

/** Throws 400 unless the request body `text` is a JSON object. */
export function parseJsonObject(text: string): object {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new HttpError(400, 'invalidJson', createMessage('server:invalidJson'));
  }
  if (typeof value !== 'object' || !value || Array.isArray(value)) {
    throw new HttpError(400, 'invalidRequest', createMessage('server:bodyNotObject'));
  }
  return value;
}
