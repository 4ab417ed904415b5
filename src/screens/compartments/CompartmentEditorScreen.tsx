import type { ReactElement } from 'react';

import type { EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { calculateCurrentAge } from '@latvus/domain/compartments/compartmentAttributes.ts';
import { type Compartment, SPECIES_LABELS } from '@latvus/domain/records/compartment.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { createChipOptions } from '../../components/FilterChips.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { SwitchField } from '../../components/forms/SwitchField.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.ts';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { saveCompartmentAttributes } from '../../store/compartments/compartmentThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { createCompartmentFormSchema, createCompartmentFormValues } from './compartmentForm.ts';

const SPECIES_OPTIONS = createChipOptions(SPECIES_LABELS);
const SITE_CLASS_OPTIONS = [1, 2, 3, 4, 5, 6].map((value) => ({ value, label: String(value) }));

function getDraftKey(compartmentId: string): string {
  return `compartment/${compartmentId}`;
}

function CompartmentEditor({ compartment, onClose }: { compartment: Compartment; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const deleteRecord = useDeleteRecord();
  const currentYear = useCurrentYear();
  const { unitSystem, getUnitLabel, formatQuantity } = useUnits();
  const agedCompartment = { ...compartment, ageYears: calculateCurrentAge(compartment, currentYear) };
  const { form, draft, applyChanges } = useDraftForm({
    schema: createCompartmentFormSchema(unitSystem),
    recordValues: createCompartmentFormValues(agedCompartment, unitSystem),
    changeId: compartment.changeId,
    quantityByField: { meanHeightM: 'length', volumeM3Ha: 'volumePerArea' },
    draftKey: getDraftKey(compartment.id),
    draftTitle: `Compartment ${compartment.number}`,
  });
  const { control } = form;
  useEditingHint('compartment', compartment.id);

  async function saveCompartment(figures: EnteredAttributes): Promise<void> {
    await dispatch(saveCompartmentAttributes(compartment, applyChanges(agedCompartment, figures)));
    await draft.clearDraft();
    onClose();
  }

  async function deleteCompartment(): Promise<void> {
    if (!(await deleteRecord({ entity: 'compartment', record: compartment }, `compartment ${compartment.number}`)))
      return;
    onClose();
    await draft.clearDraft();
  }

  return (
    <Screen footer={<SubmitButton form={form} label="Save" onSubmit={saveCompartment} />}>
      {compartment.deleted && <DeletionNotice />}
      <DraftNotice draft={draft} />
      <EditingHint recordId={compartment.id} />
      <FieldRow>
        <TextField
          control={control}
          name="number"
          label="Number"
          autoCapitalize="none"
          hint={`Area ${formatQuantity(compartment.areaHa, 'area')}`}
        />
        <NumberField control={control} name="ageYears" label="Age" unit="years" inputMode="numeric" />
      </FieldRow>
      <ChoiceField control={control} name="species" label="Main species" options={SPECIES_OPTIONS} isOptional />
      <FieldRow>
        <NumberField control={control} name="volumeM3Ha" label="Volume" unit={getUnitLabel('volumePerArea')} />
        <NumberField control={control} name="meanHeightM" label="Mean height" unit={getUnitLabel('length')} />
      </FieldRow>
      <ChoiceField control={control} name="siteClass" label="Site class" options={SITE_CLASS_OPTIONS} isOptional />
      <SwitchField control={control} name="isProtected" label="Protected" hint="Never offered for harvest." />
      <TextField control={control} name="note" label="Note" multiline />
      <AppButton label="Delete compartment" variant="destructive" icon="delete-outline" onPress={deleteCompartment} />
    </Screen>
  );
}

export function CompartmentEditorScreen({ route, navigation }: ScreenProps<'CompartmentEditor'>): ReactElement {
  const { compartmentId } = route.params;
  const compartment = useAppSelector((state) =>
    selectEditedRecord(state, 'compartment', compartmentId, getDraftKey(compartmentId)),
  );
  if (!compartment) return <MissingRecord recordLabel="compartment" />;
  return <CompartmentEditor key={compartment.id} compartment={compartment} onClose={navigation.goBack} />;
}
