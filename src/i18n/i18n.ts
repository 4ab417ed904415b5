import { i18n } from '@latvus/domain/i18n/i18n.ts';

import { en } from './locales/en/index.ts';
import { fi } from './locales/fi/index.ts';
import { sv } from './locales/sv/index.ts';

type AppCatalogues = typeof en;

declare module '@latvus/domain/i18n/i18n.ts' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Catalogues extends AppCatalogues {}
}

for (const [language, catalogues] of Object.entries({ en, fi, sv })) {
  for (const [namespace, catalogue] of Object.entries(catalogues)) {
    i18n.addResourceBundle(language, namespace, catalogue);
  }
}

/**
 * Translates a key of the app's or the domain's catalogues. Screens are mounted again when the language changes, so
 * components need no hook. Do not keep a result in a module constant or a memoized selector.
 */
export const t = i18n.t;
