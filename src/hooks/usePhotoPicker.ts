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
      title: 'Photo access is off',
      message: 'To add photos, allow Latvus to use the camera and your photos in the phone’s settings.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await appLifecycle.openSystemSettings();
    return [];
  };
}
