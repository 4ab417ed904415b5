import type { ReactElement } from 'react';
import { type FieldPath, useController, type UseFormReturn } from 'react-hook-form';

import type { FormDraftControls } from '../../hooks/forms/useDraftForm.ts';
import { PhotoInput } from './PhotoInput.tsx';

interface PhotoFieldProps<Values extends { photoKeys?: string[] }, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  draft: FormDraftControls;
  onBusyChange: (isBusy: boolean) => void;
}

/** Edits the form's `photoKeys`. */
export function PhotoField<Values extends { photoKeys?: string[] }, Output>({
  form,
  draft,
  onBusyChange,
}: PhotoFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'photoKeys' as FieldPath<Values> });
  return (
    <PhotoInput
      photoKeys={(value as Values['photoKeys']) ?? []}
      errorMessage={fieldState.error?.message}
      onUpdate={(updateKeys) => onChange(updateKeys(form.getValues().photoKeys ?? []))}
      onBeforePick={draft.saveDraft}
      onBusyChange={onBusyChange}
    />
  );
}
