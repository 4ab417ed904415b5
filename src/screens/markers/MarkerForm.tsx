import { type ReactElement, useState } from 'react';
import type { z } from 'zod';

import { findExclusion } from '@latvus/domain/actions/exclusions.ts';
import { MARKER_TYPES, type SiteMarker, siteMarkerSchema } from '@latvus/domain/records/siteMarker.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectIsExclusionSuggested } from '../../store/markers/exclusionThunks.ts';
import { saveSiteMarker } from '../../store/markers/markerThunks.ts';
import { selectActions } from '../../store/planning/planSelectors.ts';
import { PhotoField } from '../photos/PhotoField.tsx';
import { LocationCard } from '../placement/LocationCard.tsx';
import { describeExtent } from '../placement/placementText.ts';
import { RemovalAction } from '../placement/RemovalAction.tsx';
import { MarkerSymbol } from './MarkerSymbol.tsx';

const formSchema = siteMarkerSchema.pick({ type: true, photoKeys: true, note: true });

export function MarkerForm({
  marker,
  draftKey,
  isNew,
}: {
  marker: SiteMarker;
  draftKey: string;
  isNew: boolean;
}): ReactElement {
  const { id, propertyId } = marker;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const units = useUnits();
  const { showMessage } = useFeedback();
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const isExcluded = useAppSelector((state) =>
    selectActions(state, propertyId).some((action) => findExclusion(action, id)),
  );
  const { form, draft, applyChanges } = useDraftForm({
    schema: formSchema,
    recordValues: { type: marker.type, photoKeys: marker.photoKeys, note: marker.note },
    changeId: marker.changeId,
    draftKey,
    draftTitle: t('field:marker.title'),
    hasUnsavedRouteParams: isNew,
  });
  useEditingHint('siteMarker', isNew ? null : id);

  async function saveMarker(fields: z.output<typeof formSchema>): Promise<void> {
    const record = isNew ? { ...marker, ...fields } : applyChanges(marker, fields);
    await dispatch(saveSiteMarker(record));
    await draft.clearDraft();
    // The marker's sheet offers the exclusion.
    if (isNew && selectIsExclusionSuggested(store.getState(), record))
      navigation.popTo('Map', { propertyId, recordId: id });
    else navigation.goBack();
    showMessage(t('field:marker.saved', { type: t(`fieldRules:markerTypes.${record.type}`) }));
  }

  return (
    <Screen
      footer={<SubmitButton form={form} label={t('common:save')} isDisabled={isStoringPhotos} onSubmit={saveMarker} />}
    >
      <RemovalAction
        target={{ entity: 'siteMarker', record: marker }}
        recordLabel={t('field:marker.recordLabel')}
        consequence={isExcluded ? t('field:marker.exclusionStays') : undefined}
        isNew={isNew}
        onRemoved={draft.clearDraft}
      />
      {marker.deleted && <DeletionNotice />}
      {!isNew && <DraftNotice draft={draft} />}
      <EditingHint recordId={id} />
      <LocationCard title={describeExtent(marker.geometry, 'line', units)} placement={marker} tone="information" />
      <ChoiceField
        control={form.control}
        name="type"
        label={t('common:type')}
        options={MARKER_TYPES.map((type) => ({
          value: type,
          label: t(`fieldRules:markerTypes.${type}`),
          symbol: <MarkerSymbol type={type} />,
        }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('common:note')}
        hint={t('field:marker.noteHint')}
        multiline
      />
      <PhotoField form={form} draft={draft} onBusyChange={setIsStoringPhotos} />
    </Screen>
  );
}
