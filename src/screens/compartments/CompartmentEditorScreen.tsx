import type { ReactElement } from 'react';

import type { EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { calculateCurrentAge } from '@latvus/domain/compartments/compartmentAttributes.ts';
import { type Compartment } from '@latvus/domain/records/compartment.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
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
import {
  createCompartmentFormSchema,
  createCompartmentFormValues,
  FORM_FIELDS,
  type FormField,
  QUANTITY_BY_FIELD,
} from './compartmentForm.ts';
import { CompartmentFormField } from './CompartmentFormField.tsx';
import { t } from '../../i18n/i18n.ts';

const MAIN_ROWS: FormField[][] = [['number', 'ageYears'], ['species'], ['volumeM3Ha', 'meanHeightM'], ['siteClass']];
const FORM_ROWS = [
  ...MAIN_ROWS,
  ...FORM_FIELDS.filter((field) => !MAIN_ROWS.flat().includes(field)).map((field) => [field]),
];

function getDraftKey(compartmentId: string): string {
  return `compartment/${compartmentId}`;
}

function CompartmentEditor({ compartment, onClose }: { compartment: Compartment; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const deleteRecord = useDeleteRecord();
  const currentYear = useCurrentYear();
  const { unitSystem, formatQuantity } = useUnits();
  const agedCompartment = { ...compartment, ageYears: calculateCurrentAge(compartment, currentYear) };
  const { form, draft, applyChanges } = useDraftForm({
    schema: createCompartmentFormSchema(unitSystem),
    recordValues: createCompartmentFormValues(agedCompartment, unitSystem),
    changeId: compartment.changeId,
    quantityByField: QUANTITY_BY_FIELD,
    draftKey: getDraftKey(compartment.id),
    draftTitle: t('compartments:title', { number: compartment.number }),
  });
  const areaHint = t('compartments:editor.areaHint', { area: formatQuantity(compartment.areaHa, 'area') });
  useEditingHint('compartment', compartment.id);

  async function saveCompartment(attributes: EnteredAttributes): Promise<void> {
    await dispatch(saveCompartmentAttributes(compartment, applyChanges(agedCompartment, attributes)));
    await draft.clearDraft();
    onClose();
  }

  async function deleteCompartment(): Promise<void> {
    if (
      !(await deleteRecord(
        { entity: 'compartment', record: compartment },
        t('compartments:editor.deletedLabel', { number: compartment.number }),
      ))
    )
      return;
    onClose();
    await draft.clearDraft();
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t('common:save')} onSubmit={saveCompartment} />}>
      {compartment.deleted && <DeletionNotice />}
      <DraftNotice draft={draft} />
      <EditingHint recordId={compartment.id} />
      {FORM_ROWS.map((fields) => (
        <FieldRow key={fields[0]}>
          {fields.map((field) => (
            <CompartmentFormField
              key={field}
              control={form.control}
              name={field}
              hint={field === 'number' ? areaHint : undefined}
            />
          ))}
        </FieldRow>
      ))}
      <AppButton
        label={t('compartments:editor.delete')}
        variant="destructive"
        icon="delete-outline"
        onPress={deleteCompartment}
      />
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
