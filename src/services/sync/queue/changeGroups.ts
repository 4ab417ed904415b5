import type { Change } from '@latvus/domain/api/sync.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../../i18n/i18n.ts';
import type { ChangeGroup } from '../../storage/storageFormat.ts';
import type { PreparedEdits } from './prepareEdits.ts';
import type { QueueIndex } from './queueIndex.ts';
import { getChangedRecord, getRecordKey } from './recordKeys.ts';

/** Returns `edit` as an edit of the version that `baseChangeId` produced. */
export function rebaseEdit({ entity, record }: RecordEdit, baseChangeId: string | null | undefined): RecordEdit {
  return { entity, record: { ...record, changeId: baseChangeId ?? null } } as RecordEdit;
}

export function createChange({ entity, record }: RecordEdit, id: string, groupId: string | null): Change {
  const op = record.deleted ? 'delete' : 'upsert';
  const payload = { ...record, changeId: id };
  // Without a base the server would replace the user's own stored version silently. `id` matches no stored version.
  const baseChangeId = record.changeId ?? id;
  return { id, entity, recordId: record.id, op, payload, baseChangeId, groupId };
}

export function createChangeGroup(
  { edits, derivedEdits }: PreparedEdits,
  sequence: number,
  createId: () => string,
): ChangeGroup {
  if (edits.length > MAX_PUSH_CHANGE_COUNT) {
    const message = t('sync:errors.tooManyChanges', { maxCount: MAX_PUSH_CHANGE_COUNT, changeCount: edits.length });
    throw new RuleError('tooManyChanges', message);
  }
  const id = createId();
  const changes = edits.map((edit) =>
    edits.length > 1 ? createChange(edit, createId(), id) : createChange(edit, id, null),
  );
  return { id, sequence, changes, derivedEdits, rejectionMessage: null };
}

/**
 * An edit of a rejected version is its fix. The fix takes over the rejected change's base, which the server knows, and
 * the other changes of its group, so that the group still commits as a whole.
 */
export function mergeRejectedGroups(
  edits: readonly RecordEdit[],
  { groupsByRecordKey }: QueueIndex,
): { edits: RecordEdit[]; mergedGroupIds: string[] } {
  const mergedEdits = [...edits];
  const recordKeys = new Set(edits.map(({ entity, record }) => getRecordKey(entity, record.id)));
  const fixedGroups = new Set<ChangeGroup>();
  const supersededChanges = new Set<Change>();

  for (let editIndex = 0; editIndex < mergedEdits.length; editIndex++) {
    const { entity, record } = mergedEdits[editIndex];
    const latestFirstGroups = [...(groupsByRecordKey.get(getRecordKey(entity, record.id)) ?? [])].reverse();
    for (const group of latestFirstGroups) {
      const baseChange = group.changes.find(({ id }) => id === mergedEdits[editIndex].record.changeId);
      if (group.rejectionMessage === null || !baseChange) continue;
      mergedEdits[editIndex] = rebaseEdit(mergedEdits[editIndex], baseChange.baseChangeId);
      fixedGroups.add(group);
      supersededChanges.add(baseChange);
      for (const change of group.changes) {
        const recordKey = getRecordKey(change.entity, change.recordId);
        if (!recordKeys.has(recordKey)) mergedEdits.push(getChangedRecord(change));
        recordKeys.add(recordKey);
      }
    }
  }
  // A group stays in the rejected list if one of its records was edited from another version than the group's.
  const mergedGroups = [...fixedGroups].filter(({ changes }) =>
    changes.every((change) => supersededChanges.has(change)),
  );
  return { edits: mergedEdits, mergedGroupIds: mergedGroups.map(({ id }) => id) };
}
