import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { t } from '../i18n/i18n.ts';
import { useAppDispatch } from '../store/core/hooks.ts';
import { deleteRecord, restoreRecord } from '../store/records/recordThunks.ts';
import { useFeedback } from './useFeedback.ts';
import type { AppThunk } from '../store/core/storeTypes.ts';

/** Returns a function that asks first, deletes softly, offers Undo, and resolves to whether it deleted. */
export function useDeleteRecord(): (
  target: RecordEdit,
  recordLabel: string,
  consequence?: string,
  /** Deletes the record together with what depends on it, and resolves to the thunk that undoes that. */
  deleteWithDependents?: AppThunk<Promise<AppThunk>>,
) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showMessage } = useFeedback();

  return async (target, recordLabel, consequence = t('properties:recordDeletion.message'), deleteWithDependents) => {
    const isConfirmed = await requestConfirmation({
      title: t('properties:recordDeletion.title', { recordLabel }),
      message: consequence,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const undoDeletion = deleteWithDependents
      ? await dispatch(deleteWithDependents)
      : await dispatch(deleteRecord(target)).then(() => restoreRecord(target.entity, target.record.id));
    showMessage(t('properties:recordDeletion.done', { recordLabel }), {
      label: t('common:undo'),
      onPress: () => dispatch(undoDeletion),
    });
    return true;
  };
}
