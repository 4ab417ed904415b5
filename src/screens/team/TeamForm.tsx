import type { ReactElement } from 'react';
import type { z } from 'zod';

import { DEFAULT_CURRENCY, type Team, teamSchema } from '@latvus/domain/api/accounts.ts';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { t } from '../../i18n/i18n.ts';

interface TeamFormProps {
  team: Team | null;
  submitLabel: string;
  onSubmit: (values: z.output<typeof teamSchema>) => Promise<void>;
}

export function TeamForm({ team, submitLabel, onSubmit }: TeamFormProps): ReactElement {
  const form = useSchemaForm(teamSchema, { name: team?.name ?? '', currency: team?.currency ?? DEFAULT_CURRENCY });
  const currencyHint = team ? t('accounts:team.currencyChangeHint') : t('accounts:team.currencyHint');
  return (
    <>
      <TextField control={form.control} name="name" label={t('accounts:team.name')} autoCapitalize="words" />
      <TextField
        control={form.control}
        name="currency"
        label={t('accounts:team.currency')}
        hint={currencyHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton form={form} label={submitLabel} onSubmit={onSubmit} />
    </>
  );
}
