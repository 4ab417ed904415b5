import type { ReactElement } from 'react';

import { type LayerFields, layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';

import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { editLayer } from '../../store/layers/layerThunks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { syncImmediately } from '../../store/records/syncThunks.ts';
import { LayerDetailFields } from './LayerDetailFields.tsx';
import { t } from '../../i18n/i18n.ts';

export function LayerDetailsScreen({ route, navigation }: ScreenProps<'LayerDetails'>): ReactElement {
  const { layerId, kind } = route.params;
  const dispatch = useAppDispatch();
  const {
    name = '',
    attribution = '',
    acquiredAt,
  } = useAppSelector((state) => selectRecord(state, 'mapLayer', layerId)) ?? {};
  const { form, draft } = useDraftForm({
    schema: layerFieldsSchema,
    recordValues: { kind, name, attribution, acquiredAt: acquiredAt?.slice(0, 10) ?? '' },
    draftKey: `layerDetails/${layerId}`,
    draftTitle: t('navigation:titles.LayerDetails'),
  });

  async function saveDetails(fields: LayerFields): Promise<void> {
    await dispatch(editLayer(layerId, fields));
    await draft.clearDraft();
    void dispatch(syncImmediately());
    navigation.popTo('MapLayers');
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t('common:save')} onSubmit={saveDetails} />}>
      <DraftNotice draft={draft} />
      <LayerDetailFields control={form.control} />
    </Screen>
  );
}
