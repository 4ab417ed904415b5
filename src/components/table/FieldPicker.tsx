import { type ReactElement, useState } from 'react';

import { t } from '../../i18n/i18n.ts';
import { AppButton } from '../AppButton.tsx';
import { type ChipOption, FilterChips } from '../FilterChips.tsx';
import { DialogForm } from '../forms/DialogForm.tsx';

interface FieldPickerProps<Field> {
  options: readonly ChipOption<Field>[];
  subtitle: string;
  onClose: () => void;
  renderForm: (field: Field) => ReactElement;
}

/** Asks which field to set, and then shows its form. */
export function FieldPicker<Field>({ options, subtitle, onClose, renderForm }: FieldPickerProps<Field>): ReactElement {
  const [field, setField] = useState<Field | null>(null);
  if (field !== null) return renderForm(field);
  return (
    <DialogForm
      title={t('bulk:tools.setField')}
      subtitle={subtitle}
      footer={<AppButton label={t('common:cancel')} variant="text" onPress={onClose} />}
      onClose={onClose}
    >
      <FilterChips<Field | null>
        isWrapped
        label={t('bulk:tools.setField')}
        options={options}
        value={field}
        onChange={setField}
      />
    </DialogForm>
  );
}
