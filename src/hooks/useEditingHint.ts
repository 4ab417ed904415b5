import { useEffect } from 'react';

import type { EditableEntity } from '@latvus/domain/records/entities.ts';

import { useAppDispatch } from '../store/core/hooks.ts';
import { announceEditing } from '../store/records/syncThunks.ts';

/** Shows the user's name on the record to colleagues while the component is mounted and `recordId` is not null. */
export function useEditingHint(entity: EditableEntity, recordId: string | null): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => (recordId === null ? undefined : dispatch(announceEditing(entity, recordId))),
    [dispatch, entity, recordId],
  );
}
