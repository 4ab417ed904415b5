import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { RuleError } from '@latvus/domain/RuleError.ts';

import { getErrorMessage } from '../../services/api/getErrorMessage.ts';
import { AppButton } from '../AppButton.tsx';
import { InlineMessage } from '../InlineMessage.tsx';

interface SubmitButtonProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  label: string;
  variant?: 'primary' | 'destructive';
  isDisabled?: boolean;
  /** Receives the parsed values. An error that it throws is shown at its field, or above the button. */
  onSubmit: (values: Output) => Promise<unknown>;
}

export function SubmitButton<Values extends FieldValues, Output>({
  form,
  label,
  variant,
  isDisabled,
  onSubmit,
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { errors } = useFormState({ control: form.control });

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const isFieldError = error instanceof RuleError && error.field !== undefined && error.field in form.getValues();
      form.setError(
        isFieldError ? (error.field as FieldPath<Values>) : 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  return (
    <>
      {errors.root?.message ? <InlineMessage tone="error" message={errors.root.message} /> : null}
      <AppButton
        label={label}
        variant={variant}
        isDisabled={isDisabled}
        onPress={() => form.handleSubmit(submitValues)()}
      />
    </>
  );
}
