import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { DEFAULT_CURRENCY, type Team, teamSchema } from '@latvus/domain/api/accounts.ts';

import { FilterChips } from '../../components/FilterChips.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';

const LISTED_CURRENCIES = ['EUR', 'SEK', 'NOK', 'DKK', 'GBP', 'USD', 'CAD'];

type TeamForm = UseFormReturn<z.input<typeof teamSchema>, unknown, z.output<typeof teamSchema>>;

export function useTeamForm(team: Team | null): TeamForm {
  return useSchemaForm(teamSchema, { name: team?.name ?? '', currency: team?.currency ?? DEFAULT_CURRENCY });
}

export function TeamFields({ form, currencyHint }: { form: TeamForm; currencyHint: string }): ReactElement {
  const [listedCurrency, setListedCurrency] = useState(
    () => LISTED_CURRENCIES.find((code) => code === form.getValues('currency')) ?? '',
  );
  const options = [
    ...LISTED_CURRENCIES.map((code) => ({ value: code, label: code })),
    { value: '', label: t('accounts:team.otherCurrency') },
  ];

  function chooseCurrency(code: string): void {
    if (code !== listedCurrency) form.setValue('currency', code);
    setListedCurrency(code);
  }

  return (
    <>
      <TextField control={form.control} name="name" label={t('accounts:team.name')} autoCapitalize="words" />
      <FieldFrame label={t('accounts:team.currency')} hint={currencyHint}>
        <FilterChips
          isWrapped
          label={t('accounts:team.currency')}
          options={options}
          value={listedCurrency}
          onChange={chooseCurrency}
        />
      </FieldFrame>
      {listedCurrency === '' && (
        <TextField
          control={form.control}
          name="currency"
          label={t('accounts:team.currencyCode')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}
