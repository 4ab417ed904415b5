import { getLanguage, type Language } from '@latvus/domain/i18n/i18n.ts';

// On Hermes, String.prototype.localeCompare constructs a native collator for every comparison.
const collatorByLanguage: Partial<Record<Language, Intl.Collator>> = {};

export function compareNames(first: { name: string }, second: { name: string }): number {
  const language = getLanguage();
  return (collatorByLanguage[language] ??= new Intl.Collator(language)).compare(first.name, second.name);
}
