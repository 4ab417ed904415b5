import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { useAppDispatch } from '../store/core/hooks.ts';
import { deleteRecord, restoreRecord } from '../store/records/recordThunks.ts';
import { useFeedback } from './useFeedback.ts';

/** Returns a function that asks first, deletes softly, offers Undo, and resolves to whether it deleted. */
export function useDeleteRecord(): (target: RecordEdit, recordLabel: string, consequence?: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showMessage } = useFeedback();

  return async (target, recordLabel, consequence = 'It disappears for the whole team.') => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${recordLabel}?`,
      message: consequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await dispatch(deleteRecord(target));
    showMessage(`Deleted ${recordLabel}`, {
      label: 'Undo',
      onPress: () => dispatch(restoreRecord(target.entity, target.record.id)),
    });
    return true;
  };
}
