import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { estimateActionVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import { ACTION_STATUSES, ACTION_TYPES, type Action } from '@latvus/domain/records/action.ts';
import type { PlanRecords } from '@latvus/domain/timber/projectPlan.ts';

import { FilterChips } from '../../components/FilterChips.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { rememberedPrices } from '../../store/planning/actionThunks.ts';
import {
  type ActionFormValues,
  formatPriceInput,
  formatVolumeInput,
  applyFormScope,
  formatDayInput,
} from './actionForm.ts';
import { CompartmentsField } from './CompartmentsField.tsx';
import { t } from '../../i18n/i18n.ts';
import { useClock } from '../../hooks/useClock.ts';
import { ActionWarnings, CompletionPreview } from './ActionNotices.tsx';

type ScopeValues = Pick<ActionFormValues, 'type' | 'compartmentIds' | 'plannedYear'>;

interface ActionFormFieldsProps<Output> {
  form: UseFormReturn<ActionFormValues, unknown, Output>;
  action: Action;
  /** With the form's values. */
  editedAction: Action;
  records: PlanRecords;
  damagedVolumeM3: number;
  /** The action of an accepted proposal cannot return to proposed. */
  isAccepted: boolean;
}

export function ActionFormFields<Output>({
  form,
  action,
  editedAction,
  records,
  damagedVolumeM3,
  isAccepted,
}: ActionFormFieldsProps<Output>): ReactElement {
  const { control } = form;
  const { unitSystem, currency, getUnitLabel } = useUnits();
  const [prices] = useStoredValue(rememberedPrices);
  const clock = useClock();
  const savedPrice = records.actions.find(({ id }) => id === action.id)?.pricePerM3;
  const [type, compartmentIds, plannedYear] = useWatch({ control, name: ['type', 'compartmentIds', 'plannedYear'] });
  const isDone = editedAction.status === 'done';
  const { errors, isSubmitted } = useFormState({ control });
  const statusOptions = ACTION_STATUSES.map((value) => ({
    value,
    label: t(`records:actionStatuses.${value}`),
    isDisabled: isAccepted && value === 'proposed',
  }));

  function getPrefill(scope: Partial<ScopeValues>): Pick<ActionFormValues, 'volumeM3' | 'pricePerM3'> {
    const values = { ...form.getValues(), type, compartmentIds, plannedYear, ...scope };
    const scopedAction = applyFormScope(action, values, records.compartments);
    const volumeM3 =
      values.type === 'salvageCutting' ? damagedVolumeM3 : estimateActionVolumeM3(scopedAction, records, clock.now());
    return {
      volumeM3: formatVolumeInput(volumeM3, unitSystem),
      pricePerM3: formatPriceInput(savedPrice ?? prices[values.type], unitSystem),
    };
  }

  /** A field that still holds its prefilled text follows the new scope; typed text and a saved price are kept. */
  function changeScope(scope: Partial<ScopeValues>): void {
    const [previousPrefill, nextPrefill] = [{}, scope].map(getPrefill);
    for (const name of ['volumeM3', 'pricePerM3'] as const) {
      if (form.getValues(name) === previousPrefill[name]) form.setValue(name, nextPrefill[name]);
    }
    if (scope.type) form.setValue('type', scope.type);
    if (scope.compartmentIds) form.setValue('compartmentIds', scope.compartmentIds, { shouldValidate: isSubmitted });
  }

  return (
    <>
      <FieldFrame label={t('actions:editor.type')}>
        <FilterChips
          isWrapped
          label={t('actions:editor.type')}
          options={ACTION_TYPES.map((value) => ({ value, label: t(`records:actionTypes.${value}`) }))}
          value={type}
          onChange={(nextType) => changeScope({ type: nextType })}
        />
      </FieldFrame>
      <CompartmentsField
        propertyId={action.propertyId}
        scope={editedAction}
        errorMessage={errors.compartmentIds?.message}
        onChange={(nextIds) => changeScope({ compartmentIds: nextIds })}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="volumeM3"
          label={t(isDone ? 'actions:editor.actualVolume' : 'actions:editor.estimatedVolume')}
          unit={getUnitLabel('volume')}
        />
        <NumberField
          control={control}
          name="pricePerM3"
          label={t('actions:priceWithUnit', { unit: getUnitLabel('pricePerVolume') })}
          unit={currency}
        />
      </FieldRow>
      <ActionWarnings action={editedAction} records={records} />
      <ChoiceField control={control} name="status" label={t('actions:editor.status')} options={statusOptions} />
      <CompletionPreview action={editedAction} records={records} />
      <FieldRow>
        <NumberField
          control={control}
          name="plannedYear"
          label={t('actions:editor.plannedYear')}
          inputMode="numeric"
          onChangeText={(text) => changeScope({ plannedYear: text })}
        />
        {(isDone || errors.completedAt) && (
          <TextField
            control={control}
            name="completedAt"
            label={t('actions:editor.completedOn')}
            placeholder={formatDayInput(new Date(editedAction.completedAt ?? action.completedAt ?? clock.now()))}
          />
        )}
      </FieldRow>
      <TextField control={control} name="note" label={t('common:note')} hint={t('actions:editor.noteHint')} multiline />
    </>
  );
}
