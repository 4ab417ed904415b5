import { LANGUAGES, type Language } from '@latvus/domain/i18n/i18n.ts';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fi: 'Suomi', sv: 'Svenska' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** The first of the BCP 47 `languageTags` that has a catalogue, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map((tag) => tag.split('-')[0].toLowerCase());
  return codes.find((code): code is Language => code in LANGUAGE_NAMES) ?? 'en';
}
