import { Map as ImmutableMap } from 'immutable';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';

import type { ChangeGroup } from '../../storage/storageFormat.ts';
import { getChangedRecord, getRecordKey } from './recordKeys.ts';

interface GroupCounts {
  pending: number;
  rejected: number;
}

/** Look-ups over the change groups, maintained incrementally so that a save does not scan the queue. */
export interface QueueIndex {
  /** In push order. Includes the groups that affect the record through a derived edit. */
  groupsByRecordKey: ImmutableMap<string, readonly ChangeGroup[]>;
  countsByPropertyId: ImmutableMap<string | null, GroupCounts>;
  totalCounts: GroupCounts;
}

const ZERO_COUNTS: GroupCounts = { pending: 0, rejected: 0 };

export const EMPTY_QUEUE_INDEX: QueueIndex = {
  groupsByRecordKey: ImmutableMap(),
  countsByPropertyId: ImmutableMap(),
  totalCounts: ZERO_COUNTS,
};

export function compareBySequence(first: ChangeGroup, second: ChangeGroup): number {
  return first.sequence - second.sequence;
}

export function getAffectedRecords({ changes, derivedEdits }: ChangeGroup): RecordEdit[] {
  return [...changes.map(getChangedRecord), ...derivedEdits];
}

export function updateQueueIndex(
  index: QueueIndex,
  removedGroups: readonly ChangeGroup[],
  addedGroups: readonly ChangeGroup[],
): QueueIndex {
  const groupsByRecordKey = index.groupsByRecordKey.asMutable();
  const countsByPropertyId = index.countsByPropertyId.asMutable();
  let { totalCounts } = index;

  function applyGroup(group: ChangeGroup, increment: 1 | -1): void {
    const state = group.rejectionMessage === null ? 'pending' : 'rejected';
    const incrementCounts = (counts: GroupCounts): GroupCounts => ({ ...counts, [state]: counts[state] + increment });
    const affectedRecords = getAffectedRecords(group);
    totalCounts = incrementCounts(totalCounts);
    for (const propertyId of new Set(affectedRecords.map(getPropertyId))) {
      countsByPropertyId.update(propertyId, ZERO_COUNTS, incrementCounts);
    }
    for (const { entity, record } of affectedRecords) {
      const recordKey = getRecordKey(entity, record.id);
      const groups = (groupsByRecordKey.get(recordKey) ?? []).filter(({ id }) => id !== group.id);
      if (increment > 0) groups.push(group);
      if (groups.length > 0) groupsByRecordKey.set(recordKey, groups.sort(compareBySequence));
      else groupsByRecordKey.delete(recordKey);
    }
  }

  for (const group of removedGroups) applyGroup(group, -1);
  for (const group of addedGroups) applyGroup(group, 1);
  return {
    groupsByRecordKey: groupsByRecordKey.asImmutable(),
    countsByPropertyId: countsByPropertyId.asImmutable(),
    totalCounts,
  };
}
