import { EDITABLE_ENTITIES, type EntityRecord, type RecordEdit } from '@latvus/domain/records/entities.ts';

import type { ChangeGroup } from '../../storage/storageFormat.ts';
import { createChange, rebaseEdit } from './changeGroups.ts';

export function isNewerOnServer(first: EntityRecord, second: EntityRecord): boolean {
  return (first.record.serverUpdatedAt ?? '') > (second.record.serverUpdatedAt ?? '');
}

/**
 * Returns the group that pushes `cached` again after a database restore, or null if `restored` makes that unnecessary.
 * The change keeps its original id, so that pending edits still match their base and a repeated recovery is idempotent.
 */
export function createRecoveryGroup(
  cached: RecordEdit,
  restored: RecordEdit | undefined,
  userId: string,
): ChangeGroup | null {
  const { changeId, updatedAt, updatedBy } = cached.record;
  if (changeId === null || restored?.record.changeId === changeId) return null;
  const isAncestor = restored !== undefined && isNewerOnServer(cached, restored);
  // A later version may have been made without seeing `cached`. Its author still pushes it, to get it back in a notice.
  if (restored && !isAncestor && restored.record.updatedAt > updatedAt && updatedBy !== userId) return null;
  // A version that was written after the restore is not the base, so the loser of the two gets an overwrite notice.
  const edit = rebaseEdit(cached, isAncestor ? restored.record.changeId : null);
  return {
    id: changeId,
    // Negative, to precede all unsent work; properties precede their children.
    sequence: EDITABLE_ENTITIES.indexOf(cached.entity) - EDITABLE_ENTITIES.length,
    changes: [createChange(edit, changeId, null)],
    derivedEdits: [],
    rejectionMessage: null,
  };
}
