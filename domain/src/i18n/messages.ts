import type { ParseKeys } from 'i18next';

import { i18n, type DomainCatalogues } from './i18n.ts';

export type MessageKey = {
  [Namespace in keyof DomainCatalogues]: `${Namespace}:${ParseKeys<Namespace>}`;
}[keyof DomainCatalogues];

export interface MessageParameters {
  [name: string]: string | number | Message;
}

/** A text without a language. It is plain JSON, so it can be stored and sent. */
export interface Message {
  key: MessageKey;
  parameters?: MessageParameters;
}

export function createMessage(key: MessageKey, parameters?: MessageParameters): Message {
  return parameters ? { key, parameters } : { key };
}

/** Renders `message`, and the messages among its parameters, in the current language. A string is returned as it is. */
export function translateMessage(message: Message | string): string {
  if (typeof message === 'string') return message;
  const entries = Object.entries(message.parameters ?? {});
  const replace = Object.fromEntries(
    entries.map(([name, value]) => [name, typeof value === 'object' ? translateMessage(value) : value]),
  );
  const translate = i18n.t as (key: string, options: object) => string;
  return translate(message.key, { replace, count: replace.count });
}

/** Renders a message from the server. `fallbackText` serves when `detail` is missing or from a newer release. */
export function translateServerMessage(detail: Message | null | undefined, fallbackText: string): string {
  const isKnown = detail && i18n.exists(detail.key, { count: detail.parameters?.count as number | undefined });
  return isKnown ? translateMessage(detail) : fallbackText;
}

/** The error option of a Zod check. The text is rendered when the check fails, in the language of that moment. */
export function createSchemaError(key: MessageKey, parameters?: MessageParameters): { error: () => string } {
  return { error: () => translateMessage({ key, parameters }) };
}
