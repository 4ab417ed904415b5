import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { IMPORTED_LAYER_KINDS, type LayerFields, layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ProgressRow } from '../../components/ProgressRow.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useServices } from '../../hooks/useServices.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { updateLayerDisplay } from '../../store/layers/layerSettings.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { LAYER_KINDS } from './layerText.ts';
import { useLayerUpload } from './useLayerUpload.ts';

const KIND_OPTIONS = IMPORTED_LAYER_KINDS.map((value) => ({ value, label: LAYER_KINDS[value].label }));

export function LayerEditorScreen({ route, navigation }: ScreenProps<'LayerEditor'>): ReactElement {
  const { replaced } = route.params;
  const dispatch = useAppDispatch();
  const { pickers } = useServices();
  const { showError } = useFeedback();
  const { progressPct, uploadLayer, cancelUpload } = useLayerUpload();
  const [file, setFile] = useState<PickedFile | null>(null);
  const attribution = useAppSelector((state) => selectRecord(state, 'mapLayer', replaced?.id ?? '')?.attribution ?? '');
  const title = replaced ? 'Replace layer' : 'Add layer';
  const { form, draft } = useDraftForm({
    schema: layerFieldsSchema,
    recordValues: { kind: replaced?.kind ?? 'basemap', name: replaced?.name ?? '', attribution, acquiredAt: '' },
    draftKey: `layer/${replaced?.id ?? 'new'}`,
    draftTitle: title,
  });
  const { control } = form;
  const isTreeHeight = useWatch({ control, name: 'kind' }) === 'treeHeight';
  const fileHint = isTreeHeight ? 'A canopy height GeoTIFF in metres' : 'GeoTIFF, or raster MBTiles or PMTiles';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickers.pickFile();
    if (!pickedFile) return;
    setFile(pickedFile);
    form.clearErrors('root');
    if (form.getValues('name') === '')
      form.setValue('name', pickedFile.name.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  async function submitLayer(fields: LayerFields): Promise<void> {
    if (!file) throw new RuleError('missingFile', 'Choose a file first.');
    if (!(await uploadLayer(file, fields, replaced?.id))) return;
    await Promise.all([draft.clearDraft(), dispatch(updateLayerDisplay(fields.kind, { isVisible: true }))]);
    navigation.popTo('MapLayers');
  }

  const footer =
    progressPct === null ? (
      <SubmitButton form={form} label="Upload" onSubmit={submitLayer} />
    ) : (
      <>
        <ProgressRow label={`Uploading, ${progressPct}%. Stay on this screen.`} fraction={progressPct / 100} />
        <AppButton label="Cancel upload" variant="secondary" onPress={cancelUpload} />
      </>
    );

  return (
    <Screen footer={footer}>
      <DraftNotice draft={draft} />
      {replaced ? (
        <InlineMessage tone="information" message="The current version stays in use until the new one is ready." />
      ) : (
        <ChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      )}
      <ListCard
        icon={file ? 'file-check-outline' : 'file-upload-outline'}
        tone={file ? 'green' : 'amber'}
        title={file?.name ?? 'Choose a file'}
        subtitle={file ? formatBytes(file.sizeBytes) : fileHint}
        onPress={() => void chooseFile().catch(showError)}
      />
      <TextField control={control} name="name" label="Name" />
      <TextField
        control={control}
        name="acquiredAt"
        label={isTreeHeight ? 'Scan date' : 'Date (optional)'}
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        hint={isTreeHeight ? 'A scan from before a final felling is not used for that compartment.' : undefined}
      />
      <TextField
        control={control}
        name="attribution"
        label="Attribution (optional)"
        hint="The credit that the data's licence asks for. Shown on the map."
      />
    </Screen>
  );
}
