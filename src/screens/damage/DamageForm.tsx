import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { isSalvageSuggested } from '@latvus/domain/damage/salvage.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { t } from '../../i18n/i18n.ts';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { saveDamageRecord } from '../../store/damage/damageThunks.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { listSeverityOptions, listTypeOptions } from './damageLabels.ts';
import { PhotoField } from '../photos/PhotoField.tsx';
import { LocationCard } from '../placement/LocationCard.tsx';
import { getFormDraftKey } from '../placement/placementTargets.ts';
import { RemovalAction } from '../placement/RemovalAction.tsx';
import { useDamageExtent } from './useDamageExtent.ts';
import { createDamageFormSchema, createDamageFormValues, type DamageFields } from './damageFormSchema.ts';
import { EstimateFields } from './EstimateFields.tsx';
import { useOpenSalvage } from './useOpenSalvage.ts';
import { useOverlapNote } from './useOverlapNote.ts';

export function DamageForm({ damage, isNew }: { damage: DamageRecord; isNew: boolean }): ReactElement {
  const { id, propertyId } = damage;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const extentText = useDamageExtent(damage);
  const { showMessage } = useFeedback();
  const { unitSystem } = useUnits();
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const openSalvage = useOpenSalvage(propertyId);
  const { form, draft, applyChanges } = useDraftForm({
    schema: createDamageFormSchema(unitSystem),
    recordValues: createDamageFormValues(damage, unitSystem),
    changeId: damage.changeId,
    quantityByField: { damagedVolumeM3: 'volume', stemVolumeM3: 'volume' },
    draftKey: getFormDraftKey('damageRecord', propertyId, id),
    draftTitle: t('damage:draftTitle'),
    hasUnsavedRouteParams: isNew,
  });
  const overlapNote = useOverlapNote(damage, useWatch({ control: form.control, name: 'type' }));
  useEditingHint('damageRecord', isNew ? null : id);

  async function saveDamage(fields: DamageFields): Promise<void> {
    const record = isNew ? { ...damage, ...fields } : applyChanges(damage, fields);
    await dispatch(saveDamageRecord(record, isNew));
    await draft.clearDraft();
    navigation.goBack();
    const salvageAction = {
      label: t('damage:createSalvage'),
      onPress: () => openSalvage([id]),
    };
    const savedText = t('damage:form.saved', { title: t(`damage:titles.${record.type}`) });
    showMessage(
      isNew && overlapNote ? `${savedText}. ${overlapNote}` : savedText,
      isNew && isSalvageSuggested(record) ? salvageAction : undefined,
    );
  }

  return (
    <Screen
      footer={<SubmitButton form={form} label={t('common:save')} isDisabled={isStoringPhotos} onSubmit={saveDamage} />}
    >
      <RemovalAction
        target={{ entity: 'damageRecord', record: damage }}
        recordLabel={t('damage:form.recordLabel')}
        isNew={isNew}
        onRemoved={draft.clearDraft}
      />
      {damage.deleted && <DeletionNotice />}
      {!isNew && <DraftNotice draft={draft} />}
      <EditingHint recordId={id} />
      <LocationCard title={extentText} placement={damage} tone="error" />
      {overlapNote && <InlineMessage tone="amber" message={overlapNote} />}
      <ChoiceField control={form.control} name="type" label={t('common:type')} options={listTypeOptions()} />
      <ChoiceField
        control={form.control}
        name="severity"
        label={t('damage:severity')}
        options={listSeverityOptions()}
      />
      <PhotoField form={form} draft={draft} onBusyChange={setIsStoringPhotos} />
      <EstimateFields form={form} damage={damage} />
      <TextField control={form.control} name="note" label={t('common:note')} multiline />
    </Screen>
  );
}
