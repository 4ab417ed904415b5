import { createInstance } from 'i18next';

import { en } from '../../locales/en/index.ts';
import { fi } from '../../locales/fi/index.ts';
import { sv } from '../../locales/sv/index.ts';

export const LANGUAGES = ['en', 'fi', 'sv'] as const;
export type Language = (typeof LANGUAGES)[number];

export type DomainCatalogues = typeof en;

/** The namespaces of `i18n`. The app merges its own into this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Catalogues extends DomainCatalogues {}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Catalogues;
    defaultNS: ['records', ...(keyof Catalogues)[]];
  }
}

/** Shared by the app and the server. Only the app changes its language, so the server's texts are English. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'records',
  resources: { en: { ...en }, fi: { ...fi }, sv: { ...sv } },
  // React and the document templates escape text where they insert it.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** Takes effect synchronously, because every catalogue is bundled. */
export function setLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Runs the synchronous `callback` with texts, numbers and dates in `language`. */
export function runInLanguage<Result>(language: Language, callback: () => Result): Result {
  const previousLanguage = getLanguage();
  setLanguage(language);
  try {
    return callback();
  } finally {
    setLanguage(previousLanguage);
  }
}
