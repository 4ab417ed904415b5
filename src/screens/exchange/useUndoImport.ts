import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { countUndoEdits, undoLastImport } from '../../store/exchange/importHistory.ts';

/** Returns a function that undoes the property's last import, after saying what would stay. */
export function useUndoImport(propertyId: string): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showMessage } = useFeedback();
  return async () => {
    const { revertedCount, keptCount } = await dispatch(countUndoEdits(propertyId));
    const sentences = [
      t('exchange:undo.reverted', { count: revertedCount }),
      ...(keptCount > 0 ? [t('exchange:undo.kept', { count: keptCount })] : []),
    ];
    const request = {
      title: t('exchange:undo.title'),
      message: sentences.join(' '),
      confirmLabel: t('exchange:undo.submit'),
    };
    if (!(await requestConfirmation({ ...request, isDestructive: true }))) return;
    await dispatch(undoLastImport(propertyId));
    showMessage(t('exchange:undo.done'));
  };
}
