import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type ChipOption, FilterChips } from '../FilterChips.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import type { FieldProps } from './fieldProps.ts';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly ChipOption<unknown>[];
  /** Pressing the selected chip again sets the value to null. */
  isOptional?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isOptional,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <FilterChips
        isWrapped
        label={label}
        options={options}
        value={value}
        onChange={(nextValue) => onChange(isOptional && nextValue === value ? null : nextValue)}
      />
    </FieldFrame>
  );
}
