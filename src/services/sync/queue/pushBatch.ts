import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';

import type { ChangeGroup } from '../../storage/storageFormat.ts';
import { compareBySequence } from './queueIndex.ts';

interface PushBatch {
  groups: ChangeGroup[];
  /** Length of the changes as JSON. */
  bodyLength: number;
}

/** The first pending groups that fit in `maxBodyLength` and in one push; at least one if any is pending. */
export function createPushBatch(allGroups: Iterable<ChangeGroup>, maxBodyLength: number): PushBatch {
  const pendingGroups = [...allGroups].filter(({ rejectionMessage }) => rejectionMessage === null);
  const batch: PushBatch = { groups: [], bodyLength: 0 };
  let changeCount = 0;
  for (const group of pendingGroups.sort(compareBySequence)) {
    const bodyLength = batch.bodyLength + JSON.stringify(group.changes).length;
    changeCount += group.changes.length;
    if (batch.groups.length > 0 && (bodyLength > maxBodyLength || changeCount > MAX_PUSH_CHANGE_COUNT)) break;
    batch.groups.push(group);
    batch.bodyLength = bodyLength;
  }
  return batch;
}
