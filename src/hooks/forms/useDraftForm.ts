import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import {
  convertDraftUnits,
  type StoredFormDraft,
  type QuantityByField,
  addMissingFields,
} from '../../utils/forms/draftUnits.ts';
import { applyFormChanges, findChangedFields, type FormBase } from '../../utils/forms/formChanges.ts';
import { useDraft } from './useDraft.ts';
import { useLatestCallback } from '../useLatestCallback.ts';
import { useSchemaForm } from './useSchemaForm.ts';
import { useUnits } from '../useUnits.ts';

interface DraftFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  /** The form values of the record as it is now, or the initial values of a new one. */
  recordValues: NoInfer<Values>;
  /** The changeId of the record as it is now. */
  changeId?: string | null;
  /** The fields whose text is in the user's units. */
  quantityByField?: QuantityByField<NoInfer<Values>>;
  draftKey: string;
  draftTitle: string;
  /** The route holds work of its own, so the draft stays even when the values are back at `recordValues`. */
  hasUnsavedRouteParams?: boolean;
}

export interface FormDraftControls {
  isRestored: boolean;
  /** Resolves when the current values are stored. */
  saveDraft: () => Promise<void>;
  /** Removes the draft and resets the form. */
  discardChanges: () => Promise<void>;
  /** Removes the draft. Call it after the save has resolved. */
  clearDraft: () => Promise<void>;
}

interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  draft: FormDraftControls;
  /** Returns the current `record` with the fields that the user changed, and the base that the edit must send. */
  applyChanges: <Record extends { changeId: string | null }>(record: Record, output: Output | Values) => Record;
}

/** A form that saves its draft on every change and restores it when it is opened again. */
export function useDraftForm<Values extends FieldValues, Output extends FieldValues>({
  schema,
  recordValues,
  changeId = null,
  quantityByField = {},
  draftKey,
  draftTitle,
  hasUnsavedRouteParams,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const { unitSystem } = useUnits();
  const {
    draft: storedDraft,
    saveDraft,
    clearDraft,
  } = useDraft<StoredFormDraft<Values>>({ key: draftKey, title: draftTitle });
  const [draft] = useState(
    () =>
      storedDraft &&
      convertDraftUnits(addMissingFields(storedDraft, recordValues), unitSystem, quantityByField, recordValues),
  );
  const [base, setBase] = useState<FormBase>(draft?.base ?? { values: recordValues, changeId });
  const form = useSchemaForm(schema, draft?.values ?? recordValues);

  const persistValues = useLatestCallback((values: Values) => {
    const isChanged = hasUnsavedRouteParams || findChangedFields(values, recordValues).length > 0;
    return isChanged ? saveDraft({ values: { ...values }, base, unitSystem }) : clearDraft();
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => void persistValues(values) }),
    [subscribe, persistValues],
  );

  async function discardChanges(): Promise<void> {
    setBase({ values: recordValues, changeId });
    form.reset(recordValues);
    await clearDraft();
  }

  return {
    form,
    draft: {
      isRestored: base === draft?.base,
      saveDraft: () => persistValues(form.getValues()),
      discardChanges,
      clearDraft,
    },
    applyChanges: (record, output) =>
      applyFormChanges({ record, recordValues, base, formValues: form.getValues(), output }),
  };
}
