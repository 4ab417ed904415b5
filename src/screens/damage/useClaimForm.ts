import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { createTextSchema } from '@latvus/domain/records/fieldSchemas.ts';

import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { t } from '../../i18n/i18n.ts';
import type { Claim } from '../../services/documents/damageReport.ts';
import { defineStoredValue } from '../../store/core/storedValues.ts';
import { dateInputSchema } from '../../utils/forms/dateInput.ts';

const CLAIM_FIELDS = ['firstDay', 'lastDay', 'eventDay', 'claimNumber'] as const;
type ClaimField = (typeof CLAIM_FIELDS)[number];
type ClaimInputs = Record<ClaimField, string>;
export type ClaimForm = UseFormReturn<ClaimInputs, unknown, Pick<Claim, ClaimField>>;

const EMPTY_INPUTS: ClaimInputs = { firstDay: '', lastDay: '', eventDay: '', claimNumber: '' };

const inputsByProperty = defineStoredValue<Record<string, ClaimInputs | undefined>>(
  'claimInputs',
  {},
  z.record(z.string(), z.record(z.enum(CLAIM_FIELDS), z.string())),
);

const claimSchema = z
  .object({
    firstDay: dateInputSchema,
    lastDay: dateInputSchema,
    eventDay: dateInputSchema,
    claimNumber: createTextSchema(createMessage('records:fields.number')).trim(),
  })
  .refine(({ firstDay, lastDay }) => !firstDay || !lastDay || firstDay <= lastDay, {
    path: ['lastDay'],
    error: () => t('damage:period.reversed'),
  });

/** The texts are kept on the phone for each property. A day that is not yet a valid date is null. */
export function useClaimForm(propertyId: string): { form: ClaimForm } & Pick<Claim, 'firstDay' | 'lastDay'> {
  const [storedInputs, setStoredInputs] = useStoredValue(inputsByProperty);
  const form = useSchemaForm(claimSchema, storedInputs[propertyId] ?? EMPTY_INPUTS);
  const { control, subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setStoredInputs((previous) => ({ ...previous, [propertyId]: { ...values } })),
      }),
    [subscribe, setStoredInputs, propertyId],
  );
  const [firstDay, lastDay] = useWatch({ control, name: ['firstDay', 'lastDay'] }).map(
    (text) => dateInputSchema.safeParse(text).data ?? null,
  );
  return { form, firstDay, lastDay };
}
