import type { ReactElement } from 'react';
import { z } from 'zod';

import { ACTION_TYPES, actionSchema } from '@latvus/domain/records/action.ts';
import { costSchema } from '@latvus/domain/records/assortment.ts';

import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DialogForm } from '../../components/forms/DialogForm.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import type { BulkFormProps } from '../../components/table/BulkToolbar.tsx';
import { FieldPicker } from '../../components/table/FieldPicker.tsx';
import { createChipOptions } from '../../components/FilterChips.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useBulkChange } from '../../hooks/useBulkChange.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { type BulkActionValues, setActionField } from '../../store/bulk/actionBulkThunks.ts';
import { createAmountInputSchema, createPriceInputSchema } from '../../utils/forms/amountInput.ts';
import { createNumberInputSchema } from '../../utils/forms/numberInput.ts';

type Field = keyof BulkActionValues;

function getFieldLabels(): Record<Field, string> {
  return {
    plannedYear: t('actions:editor.plannedYear'),
    type: t('actions:editor.type'),
    pricePerM3: t('actions:price'),
    cost: t('pricing:fields.cost'),
    note: t('common:note'),
  };
}

function ValueForm({ field, ids, onClose }: BulkFormProps & { field: Field }): ReactElement {
  const { unitSystem, currency, getUnitLabel } = useUnits();
  const runBulkChange = useBulkChange();
  const label = getFieldLabels()[field];
  const schemas: Record<Field, z.ZodType> = {
    plannedYear: createNumberInputSchema(label, actionSchema.shape.plannedYear),
    type: actionSchema.shape.type,
    pricePerM3: createPriceInputSchema(unitSystem),
    cost: createAmountInputSchema(label, costSchema),
    note: actionSchema.shape.note,
  };
  const form = useSchemaForm(z.object({ value: schemas[field] }), { value: field === 'type' ? ACTION_TYPES[0] : '' });
  const fieldProps = { control: form.control, name: 'value', label, hint: t('bulk:replaceHint') } as const;
  const typeOptions = ACTION_TYPES.map((value) => ({ value, label: t(`records:actionTypes.${value}`) }));
  const inputs: Record<Field, ReactElement> = {
    plannedYear: <NumberField {...fieldProps} hint={t('bulk:yearHint')} inputMode="numeric" autoFocus />,
    type: <ChoiceField {...fieldProps} hint={t('bulk:typeHint')} options={typeOptions} />,
    pricePerM3: <NumberField {...fieldProps} unit={`${currency}/${getUnitLabel('volume')}`} autoFocus />,
    cost: <NumberField {...fieldProps} unit={currency} autoFocus />,
    note: <TextField {...fieldProps} multiline autoFocus />,
  };
  return (
    <DialogForm
      title={t('bulk:tools.setField')}
      subtitle={t('actions:actionCount', { count: ids.length })}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('common:save')}
          onSubmit={({ value }) => runBulkChange(setActionField(ids, { [field]: value })).then(onClose)}
        />
      }
    >
      {inputs[field]}
    </DialogForm>
  );
}

export function ActionFieldForm(props: BulkFormProps): ReactElement {
  return (
    <FieldPicker
      options={createChipOptions(getFieldLabels())}
      subtitle={t('actions:actionCount', { count: props.ids.length })}
      onClose={props.onClose}
      renderForm={(field) => <ValueForm {...props} field={field} />}
    />
  );
}
