import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './fieldProps.ts';
import { LabeledInput, type LabeledInputProps } from './LabeledInput.tsx';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<LabeledInputProps, 'value' | 'errorMessage'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <LabeledInput
          {...inputProps}
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}

/** Holds the typed text; createNumberInputSchema parses it. */
export function NumberField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactElement {
  return <TextField inputMode="decimal" {...props} />;
}
