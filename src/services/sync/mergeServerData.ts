import type { OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import { getRecordKey } from './queue/recordKeys.ts';
import { isNewerOnServer } from './queue/recoveryGroups.ts';
import type { AccountStorage } from './state/accountStorage.ts';

export interface ServerData {
  records: EntityRecord[];
  overwriteNotices: OverwriteNotice[];
}

/** Stores what is new. Push replies, pulls and the socket deliver the same versions, in any order. */
export function mergeServerData(account: AccountStorage, { records, overwriteNotices }: ServerData): Promise<void> {
  return account.enqueueMerge(async () => {
    const data = account.getData();
    const newNotices = overwriteNotices.filter(({ id }) => !data.notices.has(id));
    await account.writeEntries(
      'notices',
      newNotices.map((notice) => [notice.id, { ...notice, isRead: false }]),
    );

    const newRecords = new Map<string, EntityRecord>();
    for (const received of records) {
      const recordKey = getRecordKey(received.entity, received.record.id);
      const known = newRecords.get(recordKey) ?? data.records.get(recordKey);
      if (!known || isNewerOnServer(received, known)) newRecords.set(recordKey, received);
    }
    await account.writeEntries('records', [...newRecords]);
  });
}
