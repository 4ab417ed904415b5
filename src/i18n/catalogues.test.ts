import { describe, expect, it } from 'vitest';

import { getLanguage, i18n, runInLanguage } from '@latvus/domain/i18n/i18n.ts';
import { createMessage, translateServerMessage } from '@latvus/domain/i18n/messages.ts';
import { propertySchema } from '@latvus/domain/records/property.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { t } from './i18n.ts';
import { matchLanguage } from './languages.ts';

function listTexts(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function getParametersByKey(language) {
  return Object.fromEntries(
    listTexts(i18n.getDataByLanguage(language)).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<=\{\{)\w+/g))].sort(),
    ]),
  );
}

describe('catalogues', () => {
  it.each(['fi', 'sv'])('%s has the keys and parameters of English, and no empty text', (language) => {
    expect(getParametersByKey(language)).toEqual(getParametersByKey('en'));
    expect(listTexts(i18n.getDataByLanguage(language)).filter(([, text]) => !text.trim())).toEqual([]);
  });

  it('has both forms of every plural', () => {
    const keys = Object.keys(getParametersByKey('en'));
    const listStems = (suffix) =>
      keys
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length))
        .sort();
    expect(listStems('_one')).toEqual(listStems('_other'));
  });
});

describe('runInLanguage', () => {
  it('changes plurals, money and schema messages, and then restores the language', () => {
    const texts = runInLanguage('fi', () => [
      t('common:compartmentCount', { count: 1200 }),
      formatMoney(13000.5, 'EUR'),
      propertySchema.shape.name.safeParse('').error.issues[0].message,
    ]);
    expect(texts).toEqual(['1\u00a0200 kuviota', '13\u00a0000,50\u00a0€', 'Nimi on pakollinen tieto.']);
    expect(getLanguage()).toBe('en');
  });
});

describe('translateServerMessage', () => {
  it('translates a known key, and keeps the English text of an unknown one', () => {
    const detail = createMessage('server:alreadyMember', { email: 'a@example.com' });
    runInLanguage('sv', () => {
      expect(translateServerMessage(detail, 'English')).toBe('a@example.com är redan med i ditt team.');
      expect(translateServerMessage({ key: 'server:fromNewerRelease' }, 'English')).toBe('English');
    });
  });

  it('does not interpret a parameter as a template', () => {
    const email = '$t(common:save) {{email}}';
    expect(translateServerMessage(createMessage('server:alreadyMember', { email }), '')).toBe(
      `${email} is already in your team.`,
    );
  });
});

describe('matchLanguage', () => {
  it('takes the first supported tag, or English', () => {
    expect(matchLanguage(['de-DE', 'sv-FI', 'fi'])).toBe('sv');
    expect(matchLanguage(['de-DE'])).toBe('en');
  });
});
