import type { OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import type { Entry } from '../storage/storageFormat.ts';
import { getRecordKey } from './queue/recordKeys.ts';
import type { AccountStorage } from './state/accountStorage.ts';

export interface ServerData {
  records: EntityRecord[];
  overwriteNotices: OverwriteNotice[];
}

/** Stores what is new. Push replies, pulls and the socket deliver the same versions, in any order. */
export function mergeServerData(account: AccountStorage, { records, overwriteNotices }: ServerData): Promise<void> {
  return account.enqueueMerge(async () => {
    const data = account.getData();
    const noticeEntries = overwriteNotices.flatMap((notice): Entry<'notices'>[] => {
      const known = data.notices.get(notice.id);
      const isNewer = !known || (notice.isRead && !known.isRead) || (notice.isRestored && !known.isRestored);
      return isNewer ? [[notice.id, { isRead: false, ...notice }]] : [];
    });
    await account.writeEntries('notices', noticeEntries);

    await account.writeNewerRecords(records.map((item) => [getRecordKey(item.entity, item.record.id), item]));
  });
}
