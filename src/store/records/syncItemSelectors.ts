import { createSelector } from '@reduxjs/toolkit';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import type { ChangeGroup, StoredNotice } from '../../services/storage/storageFormat.ts';
import { compareBySequence } from '../../services/sync/queue/queueIndex.ts';
import { getChangedRecord, getOverwrittenRecord } from '../../services/sync/queue/recordKeys.ts';
import type { RootState } from '../core/storeTypes.ts';
import { selectNoticeGroups } from './syncSelectors.ts';
import type { TaskName } from '../../services/sync/state/syncSlice.ts';
import { selectUploadItems } from './uploadSelectors.ts';

/** A row of the Sync screen. `records` is not empty. */
export type SyncItem = { key: string; records: RecordEdit[] } & (
  | { type: 'rejectedGroup'; group: ChangeGroup; message: string }
  | { type: 'rejectedPhotos'; photoCount: number; message: string }
  | { type: 'stoppedUpload'; mission: FlightMission }
  | { type: 'pending'; taskName: TaskName; photoCount: number }
  | { type: 'notice'; notice: StoredNotice }
);

function createNoticeItem(notices: StoredNotice[]): SyncItem & { type: 'notice' } {
  return {
    type: 'notice',
    key: `notice/${notices[0].id}`,
    records: notices.map(getOverwrittenRecord),
    notice: notices[0],
  };
}

/** Rejected work, then unread notices, pending work in sending order, and read notices. */
export const selectSyncItems = createSelector(
  [({ data }: RootState) => data.groups, selectUploadItems, selectNoticeGroups],
  (groups, uploads, noticeGroups): SyncItem[] => {
    const rejectedItems: SyncItem[] = [];
    const pendingItems: SyncItem[] = [];
    const unlistedUploads = new Map(uploads.map((upload) => [upload.record.id, upload]));

    for (const group of [...groups.values()].sort(compareBySequence)) {
      const item = { key: group.id, records: group.changes.map(getChangedRecord) };
      let photoCount = 0;
      for (const { recordId } of group.changes) {
        photoCount += unlistedUploads.get(recordId)?.queuedPhotoCount ?? 0;
        unlistedUploads.delete(recordId);
      }
      if (group.rejectionMessage === null)
        pendingItems.push({ ...item, type: 'pending', taskName: 'push', photoCount });
      else rejectedItems.push({ ...item, type: 'rejectedGroup', group, message: group.rejectionMessage });
    }

    for (const upload of uploads) {
      const { record, isPending, queuedPhotoCount, rejectedPhotos } = upload;
      const message = rejectedPhotos[0]?.rejectionMessage;
      if (isPending && unlistedUploads.has(record.id)) {
        pendingItems.push({
          type: 'pending',
          key: `upload/${record.id}`,
          records: [upload],
          taskName: 'upload',
          photoCount: queuedPhotoCount,
        });
      }
      if (upload.entity === 'flightMission' && upload.isStopped) {
        rejectedItems.push({
          type: 'stoppedUpload',
          key: `photos/${record.id}`,
          records: [upload],
          mission: upload.record,
        });
      }
      if (message) {
        rejectedItems.push({
          type: 'rejectedPhotos',
          key: `photos/${record.id}`,
          records: [upload],
          photoCount: rejectedPhotos.length,
          message,
        });
      }
    }

    const noticeItems = noticeGroups.map(createNoticeItem);
    return [
      ...rejectedItems,
      ...noticeItems.filter(({ notice }) => !notice.isRead),
      ...pendingItems,
      ...noticeItems.filter(({ notice }) => notice.isRead),
    ];
  },
);
