import { t } from '../i18n/i18n.ts';
import type { PickedFile, PickerService, PickResult } from '../types/fileServices.ts';
import { useFeedback } from './useFeedback.ts';
import { useServices } from './useServices.ts';

type OpenPicker = (pickers: PickerService) => Promise<PickResult>;

/** Returns a function that opens a picker. Denied access yields no files and a prompt that links to system settings. */
export function usePhotoPicker(): (openPicker: OpenPicker) => Promise<PickedFile[]> {
  const { pickers, appLifecycle } = useServices();
  const { requestConfirmation } = useFeedback();

  return async (openPicker) => {
    const result = await openPicker(pickers);
    if (!result.isDenied) return result.files;
    const isConfirmed = await requestConfirmation({
      title: t('device:photoAccess.title'),
      message: t('device:photoAccess.message'),
      confirmLabel: t('device:photoAccess.confirm'),
      cancelLabel: t('device:photoAccess.cancel'),
    });
    if (isConfirmed) await appLifecycle.openSystemSettings();
    return [];
  };
}
