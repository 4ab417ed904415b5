import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow.tsx';
import type { FieldProps } from './fieldProps.ts';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />;
}
