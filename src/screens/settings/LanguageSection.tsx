import type { ReactElement } from 'react';

import { FilterChips } from '../../components/FilterChips.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import { LANGUAGE_OPTIONS } from '../../i18n/languages.ts';
import { languagePreference } from '../../store/core/language.ts';

export function LanguageSection(): ReactElement {
  const [language, setLanguage] = useStoredValue(languagePreference);
  const options = [{ value: null, label: t('common:systemLanguage') }, ...LANGUAGE_OPTIONS];
  return (
    <>
      <SectionTitle>{t('common:language')}</SectionTitle>
      <FilterChips isWrapped label={t('common:language')} options={options} value={language} onChange={setLanguage} />
    </>
  );
}
