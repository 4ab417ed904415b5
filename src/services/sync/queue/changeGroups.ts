import type { Change } from '@latvus/domain/api/sync.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../../i18n/i18n.ts';
import type { ChangeGroup } from '../../storage/storageFormat.ts';
import type { PreparedEdits, QueuedEdit } from './prepareEdits.ts';
import type { QueueIndex } from './queueIndex.ts';
import { getChangedRecord, getRecordKey } from './recordKeys.ts';
import { createViewReader, type RecordView } from './recordView.ts';

/** The edit that `change` was made from, to be queued again under a new id. */
export function getQueuedEdit(change: Change, baseChangeId = change.baseChangeId): QueuedEdit {
  const { id, changedFields, kind } = change;
  const { entity, record } = getChangedRecord(change);
  const changeId = baseChangeId === id ? null : (baseChangeId ?? null);
  return {
    entity,
    record: { ...record, changeId },
    changedFields,
    kind: kind === 'recovery' ? undefined : kind,
  } as QueuedEdit;
}

function createChange({ entity, record, changedFields, kind }: QueuedEdit, id: string, groupId: string | null): Change {
  const op = record.deleted ? 'delete' : 'upsert';
  const payload = { ...record, changeId: id, fieldVersions: undefined };
  // Without a base the server would replace the user's own stored version silently. `id` matches no stored version.
  const baseChangeId = record.changeId ?? id;
  const listedFields = baseChangeId === id ? undefined : changedFields;
  return { id, entity, recordId: record.id, op, payload, baseChangeId, groupId, changedFields: listedFields, kind };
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
 * An edit of a visible rejected version is its fix. The fix takes over the rejected change's base, which the server knows, and
 * the other changes of its group, so that the group still commits as a whole.
 */
export function mergeRejectedGroups(
  edits: readonly QueuedEdit[],
  { groupsByRecordKey }: QueueIndex,
  view: RecordView,
): { edits: QueuedEdit[]; mergedGroupIds: string[] } {
  const mergedEdits = [...edits];
  const recordKeys = new Set(edits.map(({ entity, record }) => getRecordKey(entity, record.id)));
  const fixedGroups = new Set<ChangeGroup>();
  const supersededChanges = new Set<Change>();

  for (let editIndex = 0; editIndex < mergedEdits.length; editIndex++) {
    const { entity, record } = mergedEdits[editIndex];
    const isOfVisibleVersion = createViewReader(view).getRecord(entity, record.id)?.changeId === record.changeId;
    if (editIndex < edits.length && !isOfVisibleVersion) continue;
    const latestFirstGroups = [...(groupsByRecordKey.get(getRecordKey(entity, record.id)) ?? [])].reverse();
    for (const group of latestFirstGroups) {
      const fix = mergedEdits[editIndex];
      const baseChange = group.changes.find(
        ({ recordId, payload }) => recordId === record.id && payload.changeId === fix.record.changeId,
      );
      if (group.rejectionMessage === null || !baseChange) continue;
      const base = getQueuedEdit(baseChange);
      mergedEdits[editIndex] = {
        entity,
        record: { ...fix.record, changeId: base.record.changeId },
        changedFields: base.changedFields &&
          fix.changedFields && [...new Set([...base.changedFields, ...fix.changedFields])],
      } as QueuedEdit;
      fixedGroups.add(group);
      supersededChanges.add(baseChange);
      for (const change of group.changes) {
        const recordKey = getRecordKey(change.entity, change.recordId);
        if (!recordKeys.has(recordKey)) mergedEdits.push({ ...getChangedRecord(change), changedFields: [] });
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
