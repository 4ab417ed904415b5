import { type ReactElement, useState } from 'react';

import { isSalvageSuggested } from '@latvus/domain/damage/salvage.ts';
import { type DamageRecord, damageRecordSchema } from '@latvus/domain/records/damageRecord.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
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
import { VolumeSuggestion } from './VolumeSuggestion.tsx';

type DamageFields = Pick<DamageRecord, 'type' | 'severity' | 'photoKeys' | 'damagedVolumeM3' | 'note'>;

const unitlessSchema = damageRecordSchema.pick({ type: true, severity: true, photoKeys: true, note: true });

export function DamageForm({ damage, isNew }: { damage: DamageRecord; isNew: boolean }): ReactElement {
  const { id, propertyId } = damage;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const extentText = useDamageExtent(damage);
  const { showMessage } = useFeedback();
  const { unitSystem, getUnitLabel } = useUnits();
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const volumeUnit = { quantity: 'volume', unitSystem } as const;
  const { form, draft, applyChanges } = useDraftForm({
    schema: unitlessSchema.extend({
      damagedVolumeM3: createNumberInputSchema(
        t('damage:volume'),
        damageRecordSchema.shape.damagedVolumeM3,
        volumeUnit,
      ),
    }),
    recordValues: {
      ...unitlessSchema.parse(damage),
      damagedVolumeM3: formatNumberInput(damage.damagedVolumeM3, volumeUnit),
    },
    changeId: damage.changeId,
    quantityByField: { damagedVolumeM3: volumeUnit.quantity },
    draftKey: getFormDraftKey('damageRecord', propertyId, id),
    draftTitle: t('damage:draftTitle'),
    hasUnsavedRouteParams: isNew,
  });
  useEditingHint('damageRecord', isNew ? null : id);

  async function saveDamage(fields: DamageFields): Promise<void> {
    const record = isNew ? { ...damage, ...fields } : applyChanges(damage, fields);
    await dispatch(saveDamageRecord(record, isNew));
    await draft.clearDraft();
    navigation.goBack();
    const salvageAction = {
      label: t('damage:createSalvage'),
      onPress: () => navigation.navigate('ActionEditor', { propertyId, salvageDamageId: id }),
    };
    showMessage(
      t('damage:form.saved', { title: t(`damage:titles.${record.type}`) }),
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
      <ChoiceField control={form.control} name="type" label={t('common:type')} options={listTypeOptions()} />
      <ChoiceField
        control={form.control}
        name="severity"
        label={t('damage:severity')}
        options={listSeverityOptions()}
      />
      <PhotoField form={form} draft={draft} onBusyChange={setIsStoringPhotos} />
      <NumberField
        control={form.control}
        name="damagedVolumeM3"
        label={t('damage:volume')}
        unit={getUnitLabel('volume')}
      />
      <VolumeSuggestion
        damage={damage}
        onAccept={(volumeM3) =>
          form.setValue('damagedVolumeM3', formatNumberInput(volumeM3, volumeUnit), { shouldValidate: true })
        }
      />
      <TextField control={form.control} name="note" label={t('common:note')} multiline />
    </Screen>
  );
}
