import { z } from 'zod';

import { getLanguage, type Language, LANGUAGES, setLanguage } from '@latvus/domain/i18n/i18n.ts';

import { matchLanguage } from '../../i18n/languages.ts';
import type { DeviceServices } from '../../types/deviceServices.ts';
import { defineStoredValue, selectStoredValue } from './storedValues.ts';
import type { AppStore, RootState } from './storeTypes.ts';

/** Null follows the device. */
export const languagePreference = defineStoredValue<Language | null>('language', null, z.enum(LANGUAGES));

/** By property id, because the language is the owner's. */
export const documentLanguagesPreference = defineStoredValue<Record<string, Language>>(
  'documentLanguages',
  {},
  z.record(z.string(), z.enum(LANGUAGES)),
);

export function selectDocumentLanguage(state: RootState, propertyId: string): Language {
  return selectStoredValue(state, documentLanguagesPreference)[propertyId] ?? getLanguage();
}

/** Keeps the current language equal to the preference, or without one to the device's language. */
export function watchLanguage(store: AppStore, { getLanguageTags, appLifecycle }: DeviceServices): void {
  let deviceLanguage = matchLanguage(getLanguageTags());
  const applyLanguage = (): void =>
    setLanguage(selectStoredValue(store.getState(), languagePreference) ?? deviceLanguage);
  applyLanguage();
  store.subscribe(applyLanguage);
  // Android does not restart the app when the system language changes.
  appLifecycle.addForegroundListener(() => {
    deviceLanguage = matchLanguage(getLanguageTags());
    applyLanguage();
  });
}
