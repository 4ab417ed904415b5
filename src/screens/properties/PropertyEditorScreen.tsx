import { type ReactElement, useLayoutEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { type Property, propertySchema } from '@latvus/domain/records/property.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { HeaderAction } from '../../components/HeaderAction.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useClock } from '../../hooks/useClock.ts';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.ts';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { saveProperty } from '../../store/compartments/propertyThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';

const formSchema = propertySchema.pick({ name: true, ownerName: true, ownerContact: true, registerNumber: true });

export function PropertyEditorScreen({ route, navigation }: ScreenProps<'PropertyEditor'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const deleteRecord = useDeleteRecord();
  const clock = useClock();
  const { createId } = useServices();
  const property = useAppSelector((state) => selectRecord(state, 'property', propertyId ?? ''));
  const title = propertyId ? t('properties:edit') : t('properties:new');
  const { form, draft, applyChanges } = useDraftForm({
    schema: formSchema,
    recordValues: {
      name: property?.name ?? '',
      ownerName: property?.ownerName ?? '',
      ownerContact: property?.ownerContact ?? '',
      registerNumber: property?.registerNumber ?? '',
    },
    changeId: property?.changeId,
    draftKey: `property/${propertyId ?? 'new'}`,
    draftTitle: title,
  });
  const { errors } = useFormState({ control: form.control });
  useEditingHint('property', propertyId ?? null);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  async function submitProperty(values: z.output<typeof formSchema>): Promise<void> {
    const record = property
      ? applyChanges(property, values)
      : createRecord('property', { ...values, id: createId(), updatedAt: clock.now().toISOString() });
    await dispatch(saveProperty(record));
    await draft.clearDraft();
    if (property) navigation.goBack();
    else navigation.replace('Map', { propertyId: record.id });
  }

  async function deleteProperty(record: Property): Promise<void> {
    const consequence = t('properties:editor.deleteMessage');
    if (!(await deleteRecord({ entity: 'property', record }, record.name, consequence))) return;
    navigation.popToTop();
    await draft.clearDraft();
  }

  if (propertyId && !property) return <MissingRecord entity="property" />;
  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label={property ? t('common:save') : t('properties:editor.create')}
          onSubmit={submitProperty}
        />
      }
    >
      <DraftNotice draft={draft} />
      {property && <EditingHint recordId={property.id} />}
      <TextField
        control={form.control}
        name="name"
        label={t('common:name')}
        autoCapitalize="words"
        autoFocus={!property}
      />
      <TextField
        control={form.control}
        name="ownerName"
        label={t('properties:editor.owner')}
        hint={t('properties:editor.ownerHint')}
        autoCapitalize="words"
      />
      {property && <HeaderAction label={t('properties:editor.delete')} onPress={() => deleteProperty(property)} />}
      <FoldedSection
        title={t('offers:owner.title')}
        isInitiallyOpen={route.params.isContactOpen}
        hasError={Boolean(errors.ownerContact ?? errors.registerNumber)}
      >
        <TextField
          control={form.control}
          name="ownerContact"
          label={t('pricing:fields.contactDetails')}
          hint={t('offers:owner.contactHint')}
          multiline
        />
        <TextField control={form.control} name="registerNumber" label={t('pricing:fields.registerNumber')} />
      </FoldedSection>
    </Screen>
  );
}
