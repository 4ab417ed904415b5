import { EDITABLE_ENTITIES, type EntityRecord, type RecordEdit } from '@latvus/domain/records/entities.ts';

import type { ChangeGroup } from '../storage/storageFormat.ts';
import { createChange, rebaseEdit } from './changeGroups.ts';

export function isNewerOnServer(first: EntityRecord, second: EntityRecord): boolean {
  return (first.record.serverUpdatedAt ?? '') > (second.record.serverUpdatedAt ?? '');
}

/**
 * Returns the group that pushes `cached` again after a database restore, or null if `restored` is at least as recent.
 * The change keeps its original id, so that pending edits still match their base and a repeated recovery is idempotent.
 */
export function createRecoveryGroup(cached: RecordEdit, restored: RecordEdit | undefined): ChangeGroup | null {
  const { changeId, updatedAt } = cached.record;
  if (changeId === null || restored?.record.changeId === changeId) return null;
  const isAncestor = restored !== undefined && isNewerOnServer(cached, restored);
  if (restored && !isAncestor && restored.record.updatedAt > updatedAt) return null;
  // A version that was written after the restore is not the base, so its author gets an overwrite notice.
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
