import { type ReactElement, useLayoutEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { type LayerFields, layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';
import { IMPORTED_LAYER_KINDS, LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import { groupLayerFiles, isLaserFileName, removeExtension } from '@latvus/domain/layers/sidecarFiles.ts';
import { isOlderReplacement } from '@latvus/domain/layers/layerOrder.ts';
import { MAX_NAME_LENGTH } from '@latvus/domain/limits.ts';

import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useServices } from '../../hooks/useServices.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { updateLayerDisplay } from '../../store/layers/layerSettings.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { useLayerUpload } from './useLayerUpload.ts';
import { t } from '../../i18n/i18n.ts';
import { TransferProgress } from './TransferProgress.tsx';
import { LayerDetailFields } from './LayerDetailFields.tsx';
import { formatLayerDate } from './layerText.ts';

export function LayerEditorScreen({ route, navigation }: ScreenProps<'LayerEditor'>): ReactElement {
  const { replaced } = route.params;
  const dispatch = useAppDispatch();
  const { pickers } = useServices();
  const { showError, requestConfirmation } = useFeedback();
  const { files, totalBytes, isBatch, setPickedFiles, progressPct, uploadFiles, cancelUpload } = useLayerUpload();
  const currentLayer = useAppSelector((state) => selectRecord(state, 'mapLayer', replaced?.id ?? ''));
  const attribution = currentLayer?.attribution ?? '';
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

  async function chooseFiles(): Promise<void> {
    const pickedFiles = await pickers.pickFiles();
    if (pickedFiles.length === 0) return;
    setPickedFiles(pickedFiles);
    form.clearErrors('root');
    const firstName = groupLayerFiles(pickedFiles).at(0)?.[0].name;
    if (firstName && isLaserFileName(firstName) && !replaced) form.setValue('kind', 'treeHeight');
    const isNameTyped = !['', removeExtension(files[0]?.name ?? '')].includes(form.getValues('name').trim());
    if (firstName && !isNameTyped)
      form.setValue('name', removeExtension(firstName).slice(0, MAX_NAME_LENGTH), { shouldValidate: true });
  }

  async function confirmDate(fields: LayerFields): Promise<boolean> {
    if (!currentLayer || !isOlderReplacement(currentLayer, fields)) return true;
    const [currentDate, newDate] = [currentLayer, fields].map(({ acquiredAt }) => formatLayerDate(acquiredAt ?? ''));
    return requestConfirmation({
      title: t('layers:editor.olderTitle'),
      message: t(hasHeights ? 'layers:editor.olderScanMessage' : 'layers:editor.olderMessage', {
        currentDate,
        newDate,
      }),
      confirmLabel: t('layers:editor.olderConfirm'),
      isDestructive: true,
    });
  }

  async function submitLayer(fields: LayerFields): Promise<void> {
    if (!(await confirmDate(fields)) || !(await uploadFiles(fields, replaced?.id))) return;
    await Promise.all([draft.clearDraft(), dispatch(updateLayerDisplay(fields.kind, { isVisible: true }))]);
    navigation.popTo('MapLayers');
  }

  const footer =
    progressPct === null ? (
      <SubmitButton form={form} label={t('layers:editor.upload')} onSubmit={submitLayer} />
    ) : (
      <TransferProgress
        label={t('layers:editor.uploading', { progressPct })}
        fraction={progressPct / 100}
        cancelLabel={t('layers:editor.cancelUpload')}
        onCancel={cancelUpload}
      />
    );

  return (
    <Screen footer={footer}>
      <DraftNotice draft={draft} />
      {replaced ? (
        <InlineMessage
          tone="information"
          message={t(currentLayer?.terrain ? 'layers:editor.scanReplacementHint' : 'layers:editor.replacementHint')}
        />
      ) : (
        <ChoiceField
          control={control}
          name="kind"
          label={t('layers:editor.kind')}
          options={IMPORTED_LAYER_KINDS.map((value) => ({ value, label: t(`layers:kinds.${value}`) }))}
        />
      )}
      <ListCard
        icon={files.length > 0 ? 'file-check-outline' : 'file-upload-outline'}
        tone={files.length > 0 ? 'green' : 'amber'}
        title={
          files.length > 1
            ? t(isBatch ? 'layers:editor.fileCount' : 'layers:editor.scanFileCount', { fileCount: files.length })
            : (files[0]?.name ?? t(replaced ? 'layers:editor.chooseFile' : 'layers:editor.chooseFiles'))
        }
        subtitle={files.length > 0 ? formatBytes(totalBytes) : fileHint}
        onPress={() => void chooseFiles().catch(showError)}
      />
      <LayerDetailFields control={control} isNameHidden={isBatch} />
    </Screen>
  );
}
