import type { ReactElement } from 'react';
import { z } from 'zod';

import { ACTION_TYPES, actionSchema } from '@latvus/domain/records/action.ts';
import { compartmentSchema } from '@latvus/domain/records/compartment.ts';

import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DialogForm } from '../../components/forms/DialogForm.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { NumberField } from '../../components/forms/TextField.tsx';
import type { BulkFormProps } from '../../components/table/BulkToolbar.tsx';
import { FieldPicker } from '../../components/table/FieldPicker.tsx';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm.ts';
import { useBulkChange } from '../../hooks/useBulkChange.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import {
  NUMBERING_ORDERS,
  planActionForEach,
  renumberCompartments,
  setCompartmentField,
} from '../../store/bulk/compartmentBulkThunks.ts';
import { selectCurrentYear } from '../../store/core/clockSelectors.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { createNumberInputSchema } from '../../utils/forms/numberInput.ts';
import {
  createCompartmentFormSchema,
  createCompartmentFormValues,
  FORM_FIELDS,
  type FormField,
} from './compartmentForm.ts';
import { CompartmentFormField } from './CompartmentFormField.tsx';

const OPEN_STATUSES = ['planned', 'proposed'] as const;
const MAX_FIRST_NUMBER = 999_999;

/** Valid values for the editor's form, of which only the chosen field is shown and saved. */
const BLANK_ATTRIBUTES = compartmentSchema
  .omit({ id: true, updatedAt: true, propertyId: true, geometry: true })
  .parse({ number: '1' });

function formatCount({ length: count }: readonly string[]): string {
  return t('common:compartmentCount', { count });
}

function ValueForm({ field, ids, onClose }: BulkFormProps & { field: FormField }): ReactElement {
  const { unitSystem } = useUnits();
  const runBulkChange = useBulkChange();
  const form = useSchemaForm(
    createCompartmentFormSchema(unitSystem),
    createCompartmentFormValues(BLANK_ATTRIBUTES, unitSystem),
  );
  return (
    <DialogForm
      title={t('bulk:tools.setField')}
      subtitle={formatCount(ids)}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('common:save')}
          onSubmit={(values) => runBulkChange(setCompartmentField(ids, { [field]: values[field] })).then(onClose)}
        />
      }
    >
      <CompartmentFormField control={form.control} name={field} hint={t('bulk:replaceHint')} />
    </DialogForm>
  );
}

export function CompartmentFieldForm(props: BulkFormProps): ReactElement {
  const fields = FORM_FIELDS.filter((field) => field !== 'number');
  return (
    <FieldPicker
      options={fields.map((value) => ({ value, label: t(`compartmentRules:fields.${value}`) }))}
      subtitle={formatCount(props.ids)}
      onClose={props.onClose}
      renderForm={(field) => <ValueForm {...props} field={field} />}
    />
  );
}

export function PlanActionForm({ ids, onClose }: BulkFormProps): ReactElement {
  const runBulkChange = useBulkChange();
  const schema = z.object({
    type: actionSchema.shape.type,
    plannedYear: createNumberInputSchema(t('actions:editor.plannedYear'), actionSchema.shape.plannedYear),
    status: z.enum(OPEN_STATUSES),
  });
  const plannedYear = String(useAppSelector(selectCurrentYear));
  const form = useSchemaForm(schema, { type: 'thinning', plannedYear, status: 'planned' });
  const { control } = form;
  return (
    <DialogForm
      title={t('bulk:planTitle')}
      subtitle={formatCount(ids)}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('common:save')}
          onSubmit={(fields) => runBulkChange(planActionForEach(ids, fields), 'planned').then(onClose)}
        />
      }
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('actions:editor.type')}
        options={ACTION_TYPES.map((value) => ({ value, label: t(`records:actionTypes.${value}`) }))}
      />
      <NumberField control={control} name="plannedYear" label={t('actions:editor.plannedYear')} inputMode="numeric" />
      <ChoiceField
        control={control}
        name="status"
        label={t('actions:editor.status')}
        options={OPEN_STATUSES.map((value) => ({ value, label: t(`records:actionStatuses.${value}`) }))}
      />
    </DialogForm>
  );
}

export function RenumberForm({ ids, onClose }: BulkFormProps): ReactElement {
  const runBulkChange = useBulkChange();
  const label = t('bulk:numbering.firstNumber');
  const error = t('bulk:numbering.invalidNumber', { maximum: MAX_FIRST_NUMBER });
  const schema = z.object({
    firstNumber: createNumberInputSchema(label, z.int(error).min(1, error).max(MAX_FIRST_NUMBER, error)),
    order: z.enum(NUMBERING_ORDERS),
  });
  const form = useSchemaForm(schema, { firstNumber: '1', order: 'number' });
  return (
    <DialogForm
      title={t('bulk:tools.renumber')}
      subtitle={formatCount(ids)}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('common:save')}
          onSubmit={(numbering) => runBulkChange(renumberCompartments(ids, numbering)).then(onClose)}
        />
      }
    >
      <NumberField
        control={form.control}
        name="firstNumber"
        label={label}
        hint={t('bulk:numbering.hint')}
        inputMode="numeric"
      />
      <ChoiceField
        control={form.control}
        name="order"
        label={t('bulk:numbering.order')}
        options={NUMBERING_ORDERS.map((value) => ({ value, label: t(`bulk:numbering.orders.${value}`) }))}
      />
    </DialogForm>
  );
}
