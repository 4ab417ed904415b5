import { useFeedback } from '../../../hooks/useFeedback.ts';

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
        title: 'Discard your drawing?',
        message: 'It has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await discardChanges();
    onDiscarded();
  };
}
