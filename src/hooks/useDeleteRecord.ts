import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { t } from '../i18n/i18n.ts';
import { useAppDispatch } from '../store/core/hooks.ts';
import { deleteRecord, restoreRecord } from '../store/records/recordThunks.ts';
import { useFeedback } from './useFeedback.ts';

/** Returns a function that asks first, deletes softly, offers Undo, and resolves to whether it deleted. */
export function useDeleteRecord(): (target: RecordEdit, recordLabel: string, consequence?: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showMessage } = useFeedback();

  return async (target, recordLabel, consequence = t('properties:recordDeletion.message')) => {
    const isConfirmed = await requestConfirmation({
      title: t('properties:recordDeletion.title', { recordLabel }),
      message: consequence,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await dispatch(deleteRecord(target));
    showMessage(t('properties:recordDeletion.done', { recordLabel }), {
      label: t('common:undo'),
      onPress: () => dispatch(restoreRecord(target.entity, target.record.id)),
    });
    return true;
  };
}
