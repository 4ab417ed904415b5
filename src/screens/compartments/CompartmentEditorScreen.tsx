import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';

import type { EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { type Compartment } from '@latvus/domain/records/compartment.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { getStandingCompartment } from '@latvus/domain/timber/composition.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { HeaderAction } from '../../components/HeaderAction.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.ts';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { saveCompartmentAttributes, deleteCompartment } from '../../store/compartments/compartmentThunks.ts';
import { selectEditedRecord } from '../../store/records/drafts.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { PhotoField } from '../photos/PhotoField.tsx';
import {
  createCompartmentFormSchema,
  createCompartmentFormValues,
  FORM_FIELDS,
  type FormField,
  QUANTITY_BY_FIELD,
  isNumericField,
} from './compartmentForm.ts';
import { CompartmentFormField } from './CompartmentFormField.tsx';
import { t } from '../../i18n/i18n.ts';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { selectActions } from '../../store/planning/planSelectors.ts';
import { formatActionSummary } from '../../utils/formatActionSummary.ts';

const MAIN_ROWS: FormField[][] = [
  ['number', 'ageYears'],
  ['species'],
  ['volumeM3Ha', 'meanHeightM'],
  ['siteClass'],
  ['isProtected'],
  ['note'],
];
const FOLDED_FIELDS = FORM_FIELDS.filter((field) => !MAIN_ROWS.flat().includes(field));
const FOLDED_ROWS = [
  ...splitIntoBatches(FOLDED_FIELDS.filter(isNumericField), 2),
  ...FOLDED_FIELDS.filter((field) => !isNumericField(field)).map((field) => [field]),
];

function getDraftKey(compartmentId: string): string {
  return `compartment/${compartmentId}`;
}

function CompartmentEditor({ compartment, onClose }: { compartment: Compartment; onClose: () => void }): ReactElement {
  const getDisplayNumber = useDisplayNumber();
  const dispatch = useAppDispatch();
  const deleteRecord = useDeleteRecord();
  const actions = useAppSelector((state) => selectActions(state, compartment.propertyId));
  const { unitSystem, formatQuantity } = useUnits();
  const standing = getStandingCompartment(useTimberLookup(compartment.propertyId)(compartment));
  const { form, draft, applyChanges } = useDraftForm({
    schema: createCompartmentFormSchema(unitSystem),
    recordValues: createCompartmentFormValues(standing, unitSystem),
    changeId: compartment.changeId,
    quantityByField: QUANTITY_BY_FIELD,
    draftKey: getDraftKey(compartment.id),
    draftTitle: t('compartments:title', { number: getDisplayNumber(compartment) }),
  });
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const { errors } = useFormState({ control: form.control });
  const areaHint = t('compartments:editor.areaHint', { area: formatQuantity(compartment.areaHa, 'area') });
  useEditingHint('compartment', compartment.id);

  async function saveCompartment(attributes: EnteredAttributes & Pick<Compartment, 'photoKeys'>): Promise<void> {
    await dispatch(saveCompartmentAttributes(compartment, applyChanges(standing, attributes)));
    await draft.clearDraft();
    onClose();
  }

  function describeDeletion(): string | undefined {
    const lines = actions
      .filter((action) => isActionOpen(action) && action.compartmentIds.includes(compartment.id))
      .map((action) =>
        t(
          action.compartmentIds.length > 1 ? 'compartments:editor.reducesAction' : 'compartments:editor.cancelsAction',
          {
            action: formatActionSummary(action, unitSystem),
          },
        ),
      );
    return lines.length > 0 ? [t('properties:recordDeletion.message'), ...lines].join('\n') : undefined;
  }

  async function confirmDeletion(): Promise<void> {
    const label = t('compartments:editor.deletedLabel', { number: getDisplayNumber(compartment) });
    const target = { entity: 'compartment', record: compartment } as const;
    if (!(await deleteRecord(target, label, describeDeletion(), deleteCompartment(compartment)))) return;
    onClose();
    await draft.clearDraft();
  }

  const renderRow = (fields: FormField[]): ReactElement => (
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
  );

  return (
    <Screen
      footer={
        <SubmitButton form={form} label={t('common:save')} isDisabled={isStoringPhotos} onSubmit={saveCompartment} />
      }
    >
      {compartment.deleted && <DeletionNotice />}
      <DraftNotice draft={draft} />
      <EditingHint recordId={compartment.id} />
      {MAIN_ROWS.map(renderRow)}
      <FoldedSection
        title={t('common:photos.label')}
        isInitiallyOpen={draft.isRestored || compartment.photoKeys.length > 0}
      >
        <PhotoField form={form} draft={draft} onBusyChange={setIsStoringPhotos} />
      </FoldedSection>
      <FoldedSection title={t('compartments:details.more')} hasError={FOLDED_FIELDS.some((field) => errors[field])}>
        {FOLDED_ROWS.map(renderRow)}
      </FoldedSection>
      <HeaderAction label={t('compartments:editor.delete')} onPress={confirmDeletion} />
    </Screen>
  );
}

export function CompartmentEditorScreen({ route, navigation }: ScreenProps<'CompartmentEditor'>): ReactElement {
  const { compartmentId } = route.params;
  const compartment = useAppSelector((state) =>
    selectEditedRecord(state, 'compartment', compartmentId, getDraftKey(compartmentId)),
  );
  if (!compartment) return <MissingRecord entity="compartment" />;
  return <CompartmentEditor key={compartment.id} compartment={compartment} onClose={navigation.goBack} />;
}
