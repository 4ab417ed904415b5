import { type ReactElement, useEffect } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useLatestCallback } from '../../hooks/useLatestCallback.ts';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.ts';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { storePhoto } from '../../store/media/photoThunks.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import { PhotoGrid } from './PhotoGrid.tsx';

interface PhotoInputProps {
  photoKeys: string[];
  errorMessage?: string;
  onUpdate: (updateKeys: (photoKeys: string[]) => string[]) => void;
  /** Awaited before a picker opens, since Android may end the app while the camera is in front. */
  onBeforePick: () => Promise<void>;
  /** Reports whether picked photos are still being copied to storage. */
  onBusyChange: (isBusy: boolean) => void;
}

export function PhotoInput({
  photoKeys,
  errorMessage,
  onUpdate,
  onBeforePick,
  onBusyChange,
}: PhotoInputProps): ReactElement {
  const dispatch = useAppDispatch();
  const pickPhotos = usePhotoPicker();
  const { pickers } = useServices();
  const { showError, requestConfirmation } = useFeedback();

  const addFiles = useLatestCallback(async (files: PickedFile[]) => {
    if (files.length === 0) return;
    onBusyChange(true);
    try {
      for (const file of files) {
        const key = await dispatch(storePhoto(file));
        onUpdate((keys) => [...keys, key]);
      }
    } finally {
      onBusyChange(false);
    }
  });

  useEffect(() => {
    pickers.recoverPhotos().then(addFiles).catch(showError);
  }, [pickers, addFiles, showError]);

  async function addPhotos(method: 'takePhoto' | 'pickPhotos'): Promise<void> {
    await onBeforePick();
    await addFiles(await pickPhotos(() => pickers[method]()));
  }

  async function removePhoto(removedKey: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common:photos.confirmRemoval'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) onUpdate((keys) => keys.filter((key) => key !== removedKey));
  }

  return (
    <FieldFrame label={t('common:photos.label')} errorMessage={errorMessage}>
      <PhotoGrid photoKeys={photoKeys} onRemove={removePhoto} />
      <ButtonRow>
        <AppButton
          label={t('common:photos.take')}
          variant="secondary"
          icon="camera-outline"
          onPress={() => addPhotos('takePhoto')}
        />
        <AppButton
          label={t('common:photos.pick')}
          variant="secondary"
          icon="image-outline"
          onPress={() => addPhotos('pickPhotos')}
        />
      </ButtonRow>
    </FieldFrame>
  );
}
