import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { ACTION_STATUSES, ACTION_TYPES, type Action } from '@latvus/domain/records/action.ts';
import type { ProposalStatus } from '@latvus/domain/records/proposal.ts';
import type { PlanRecords } from '@latvus/domain/timber/projectPlan.ts';

import { FilterChips } from '../../components/FilterChips.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectPriceList } from '../../store/planning/planSelectors.ts';
import { formatDayInput, type ActionFormValues } from './actionForm.ts';
import { CompartmentsField } from './CompartmentsField.tsx';
import { t } from '../../i18n/i18n.ts';
import { useClock } from '../../hooks/useClock.ts';
import { ActionWarnings, CompletionPreview } from './ActionNotices.tsx';
import { selectFormPrefill } from './formPrefill.ts';
import { PricingFields } from './PricingFields.tsx';
import { createPricingFormValues, followListPrices, followPrefill, type PricingFormValues } from './pricingForm.ts';

type ScopeValues = Pick<ActionFormValues, 'type' | 'compartmentIds' | 'plannedYear'>;

interface ActionFormFieldsProps<Output> {
  form: UseFormReturn<ActionFormValues, unknown, Output>;
  action: Action;
  /** With the form's values. */
  editedAction: Action;
  records: PlanRecords;
  /** Of the proposal that holds the action. Sending fixes its type and ground, and accepting plans it. */
  proposalStatus: ProposalStatus | undefined;
}

export function ActionFormFields<Output>({
  form,
  action,
  editedAction,
  records,
  proposalStatus = 'draft',
}: ActionFormFieldsProps<Output>): ReactElement {
  const { control } = form;
  const { unitSystem } = useUnits();
  const store = useAppStore();
  const clock = useClock();
  const priceList = useAppSelector(selectPriceList);
  const [type, compartmentIds, plannedYear] = useWatch({ control, name: ['type', 'compartmentIds', 'plannedYear'] });
  const isOffered = proposalStatus !== 'draft';
  const isDone = editedAction.status === 'done';
  const { errors, isSubmitted } = useFormState({ control });
  const statusOptions = ACTION_STATUSES.map((value) => ({
    value,
    label: t(`records:actionStatuses.${value}`),
    isDisabled: proposalStatus === 'accepted' && value === 'proposed',
  }));

  function getPrefill(scope: Partial<ScopeValues>): PricingFormValues {
    const values = { ...form.getValues(), type, compartmentIds, plannedYear, ...scope };
    return createPricingFormValues(selectFormPrefill(store.getState(), action, values), unitSystem);
  }

  /** A field that still holds its prefilled text follows the new scope; typed text and a saved price are kept. */
  function changeScope(scope: Partial<ScopeValues>): void {
    const [previousPrefill, nextPrefill] = [{}, scope].map(getPrefill);
    const changes = followPrefill(form.getValues(), previousPrefill, nextPrefill);
    const listPrices =
      scope.type && !changes.assortments && followListPrices(form.getValues(), scope.type, priceList, unitSystem);
    for (const [name, value] of Object.entries({ ...changes, ...listPrices })) {
      form.setValue(name as keyof PricingFormValues, value);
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
      {isOffered && (type !== action.type || compartmentIds.join() !== action.compartmentIds.join()) && (
        <InlineMessage tone="error" message={t('pricing:actionSold')} />
      )}
      <PricingFields
        form={form}
        volumeLabel={t(isDone ? 'actions:editor.actualVolume' : 'actions:editor.estimatedVolume')}
      />
      <ActionWarnings action={editedAction} records={records} />
      <ChoiceField control={control} name="status" label={t('actions:editor.status')} options={statusOptions} />
      <CompletionPreview action={editedAction} records={records} />
      <FieldRow>
        <NumberField
          control={control}
          name="plannedYear"
          label={t('actions:editor.plannedYear')}
          inputMode="numeric"
          onChangeText={isDone || isOffered ? undefined : (text) => changeScope({ plannedYear: text })}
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
