import { useFeedback } from '../../../hooks/useFeedback.ts';
import { t } from '../../../i18n/i18n.ts';

/** Returns a function that calls `discardChanges` and then `onDiscarded`, after asking if `hasChanges`. */
export function useDiscardConfirmation(
  hasChanges: boolean,
  discardChanges: () => Promise<void>,
): (onDiscarded: () => void) => Promise<void> {
  const { requestConfirmation } = useFeedback();
  return async (onDiscarded) => {
    const isConfirmed =
      !hasChanges ||
      (await requestConfirmation({
        title: t('map:sketch.discardTitle'),
        message: t('map:sketch.discardMessage'),
        confirmLabel: t('common:discard'),
        cancelLabel: t('map:sketch.keepEditing'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await discardChanges();
    onDiscarded();
  };
}
