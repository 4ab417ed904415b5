import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { type LayerFields, layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';
import { IMPORTED_LAYER_KINDS, LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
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
import { useLayerUpload } from './useLayerUpload.ts';
import { t } from '../../i18n/i18n.ts';

export function LayerEditorScreen({ route, navigation }: ScreenProps<'LayerEditor'>): ReactElement {
  const { replaced } = route.params;
  const dispatch = useAppDispatch();
  const { pickers } = useServices();
  const { showError } = useFeedback();
  const { progressPct, uploadLayer, cancelUpload } = useLayerUpload();
  const [file, setFile] = useState<PickedFile | null>(null);
  const attribution = useAppSelector((state) => selectRecord(state, 'mapLayer', replaced?.id ?? '')?.attribution ?? '');
  const title = replaced ? t('layers:editor.replaceTitle') : t('layers:addLayer');
  const { form, draft } = useDraftForm({
    schema: layerFieldsSchema,
    recordValues: { kind: replaced?.kind ?? 'basemap', name: replaced?.name ?? '', attribution, acquiredAt: '' },
    draftKey: `layer/${replaced?.id ?? 'new'}`,
    draftTitle: title,
  });
  const { control } = form;
  const { hasHeights } = LAYER_KINDS[useWatch({ control, name: 'kind' })];
  const fileHint = hasHeights ? t('layers:editor.heightFileHint') : t('layers:editor.imageFileHint');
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
    if (!file) throw new RuleError('missingFile', t('layers:editor.missingFile'));
    if (!(await uploadLayer(file, fields, replaced?.id))) return;
    await Promise.all([draft.clearDraft(), dispatch(updateLayerDisplay(fields.kind, { isVisible: true }))]);
    navigation.popTo('MapLayers');
  }

  const footer =
    progressPct === null ? (
      <SubmitButton form={form} label={t('layers:editor.upload')} onSubmit={submitLayer} />
    ) : (
      <>
        <ProgressRow label={t('layers:editor.uploading', { progressPct })} fraction={progressPct / 100} />
        <AppButton label={t('layers:editor.cancelUpload')} variant="secondary" onPress={cancelUpload} />
      </>
    );

  return (
    <Screen footer={footer}>
      <DraftNotice draft={draft} />
      {replaced ? (
        <InlineMessage tone="information" message={t('layers:editor.replacementHint')} />
      ) : (
        <ChoiceField
          control={control}
          name="kind"
          label={t('layers:editor.kind')}
          options={IMPORTED_LAYER_KINDS.map((value) => ({ value, label: t(`layers:kinds.${value}`) }))}
        />
      )}
      <ListCard
        icon={file ? 'file-check-outline' : 'file-upload-outline'}
        tone={file ? 'green' : 'amber'}
        title={file?.name ?? t('layers:editor.chooseFile')}
        subtitle={file ? formatBytes(file.sizeBytes) : fileHint}
        onPress={() => void chooseFile().catch(showError)}
      />
      <TextField control={control} name="name" label={t('common:name')} />
      <TextField
        control={control}
        name="acquiredAt"
        label={hasHeights ? t('layers:editor.scanDate') : t('layers:editor.optionalDate')}
        placeholder={t('layers:editor.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        hint={hasHeights ? t('layers:editor.scanDateHint') : undefined}
      />
      <TextField
        control={control}
        name="attribution"
        label={t('layers:editor.attribution')}
        hint={t('layers:editor.attributionHint')}
      />
    </Screen>
  );
}
