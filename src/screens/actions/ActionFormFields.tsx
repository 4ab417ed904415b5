import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { estimateActionVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import { findProposalWarnings } from '@latvus/domain/proposals/proposalWarnings.ts';
import { ACTION_STATUSES, ACTION_TYPES } from '@latvus/domain/records/action.ts';

import { FilterChips } from '../../components/FilterChips.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { rememberedPrices } from '../../store/planning/actionThunks.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectActions, selectCompartments } from '../../store/planning/planSelectors.ts';
import { type ActionFormValues, formatPriceInput, formatVolumeInput } from './actionForm.ts';
import { CompartmentsField } from './CompartmentsField.tsx';
import { t } from '../../i18n/i18n.ts';

type ActionScope = Pick<ActionFormValues, 'type' | 'compartmentIds'>;

interface ActionFormFieldsProps<Output> {
  form: UseFormReturn<ActionFormValues, unknown, Output>;
  propertyId: string;
  actionId: string;
  damagedVolumeM3: number;
  /** The action of an accepted proposal cannot return to proposed. */
  isAccepted: boolean;
}

export function ActionFormFields<Output>({
  form,
  propertyId,
  actionId,
  damagedVolumeM3,
  isAccepted,
}: ActionFormFieldsProps<Output>): ReactElement {
  const { control } = form;
  const { unitSystem, currency, getUnitLabel } = useUnits();
  const [prices] = useStoredValue(rememberedPrices);
  const compartments = useAppSelector((state) => selectCompartments(state, propertyId));
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const otherActions = actions.filter(({ id }) => id !== actionId);
  const savedPrice = actions.find(({ id }) => id === actionId)?.pricePerM3;
  const [type, compartmentIds] = useWatch({ control, name: ['type', 'compartmentIds'] });
  const { errors, isSubmitted } = useFormState({ control });
  const statusOptions = ACTION_STATUSES.map((value) => ({
    value,
    label: t(`records:actionStatuses.${value}`),
    isDisabled: isAccepted && value === 'proposed',
  }));

  function getPrefill(scope: ActionScope): Pick<ActionFormValues, 'volumeM3' | 'pricePerM3'> {
    const covered = compartments.filter(({ id }) => scope.compartmentIds.includes(id));
    return {
      volumeM3: formatVolumeInput(estimateActionVolumeM3(scope.type, covered, damagedVolumeM3), unitSystem),
      pricePerM3: formatPriceInput(savedPrice ?? prices[scope.type], unitSystem),
    };
  }

  /** A field that still holds its prefilled text follows the new scope; typed text and a saved price are kept. */
  function changeScope(scope: ActionScope): void {
    const [previousPrefill, nextPrefill] = [{ type, compartmentIds }, scope].map(getPrefill);
    for (const name of ['volumeM3', 'pricePerM3'] as const) {
      if (form.getValues(name) === previousPrefill[name]) form.setValue(name, nextPrefill[name]);
    }
    form.setValue('type', scope.type);
    form.setValue('compartmentIds', scope.compartmentIds, { shouldValidate: isSubmitted });
  }

  return (
    <>
      <FieldFrame label={t('actions:editor.type')}>
        <FilterChips
          isWrapped
          label={t('actions:editor.type')}
          options={ACTION_TYPES.map((value) => ({ value, label: t(`records:actionTypes.${value}`) }))}
          value={type}
          onChange={(nextType) => changeScope({ type: nextType, compartmentIds })}
        />
      </FieldFrame>
      <CompartmentsField
        propertyId={propertyId}
        compartmentIds={compartmentIds}
        errorMessage={errors.compartmentIds?.message}
        onChange={(nextIds) => changeScope({ type, compartmentIds: nextIds })}
      />
      {findProposalWarnings([{ type, compartmentIds }], compartments, otherActions).map((warning) => (
        <InlineMessage key={warning} tone="amber" message={warning} />
      ))}
      <FieldRow>
        <NumberField
          control={control}
          name="volumeM3"
          label={t('actions:editor.estimatedVolume')}
          unit={getUnitLabel('volume')}
        />
        <NumberField
          control={control}
          name="pricePerM3"
          label={t('actions:priceWithUnit', { unit: getUnitLabel('pricePerVolume') })}
          unit={currency}
        />
      </FieldRow>
      <ChoiceField control={control} name="status" label={t('actions:editor.status')} options={statusOptions} />
      <NumberField control={control} name="plannedYear" label={t('actions:editor.plannedYear')} inputMode="numeric" />
      <TextField control={control} name="note" label={t('common:note')} hint={t('actions:editor.noteHint')} multiline />
    </>
  );
}
