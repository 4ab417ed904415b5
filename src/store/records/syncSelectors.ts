import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isEditableEntity } from '@latvus/domain/records/entityAccess.ts';

import { isTaskPaused } from '../../services/api/retryingTask.ts';
import { PULL_CURSOR_ID, type StoredNotice } from '../../services/storage/storageFormat.ts';
import { getRecordKey } from '../../services/sync/queue/recordKeys.ts';
import type { RootState } from '../core/storeTypes.ts';
import { selectUploadItems } from './uploadSelectors.ts';

export interface SyncStatus {
  /** False without a network or a session, and while the server is unreachable. */
  isOnline: boolean;
  /** The server refuses this release of the app. */
  isAppTooOld: boolean;
  isSyncing: boolean;
  isPaused: boolean;
  pendingCount: number;
  rejectedCount: number;
  /** Unread overwrite notices. */
  noticeCount: number;
  lastSyncedAt: string | null;
}

const selectQueueIndex = ({ data }: RootState): RootState['data']['queueIndex'] => data.queueIndex;

/** A record and its photos are one item. */
const selectPendingCount = createSelector([selectQueueIndex, selectUploadItems], (queueIndex, uploads) => {
  const photoOnlyItems = uploads.filter(({ entity, record, isPending }) => {
    const groups = queueIndex.groupsByRecordKey.get(getRecordKey(entity, record.id));
    return isPending && groups === undefined;
  });
  return queueIndex.totalCounts.pending + photoOnlyItems.length;
});

const selectRejectedCount = createSelector(
  [selectQueueIndex, selectUploadItems],
  ({ totalCounts }, uploads) => totalCounts.rejected + uploads.filter(({ isStopped }) => isStopped).length,
);

export function selectUnsentCount(state: RootState): number {
  return selectPendingCount(state) + selectRejectedCount(state);
}

/** The notices of each overwritten change group, latest group first. */
export const selectNoticeGroups = createSelector([({ data }: RootState) => data.notices], (notices): StoredNotice[][] =>
  [
    ...notices
      .toList()
      .filter(({ entity }) => isEditableEntity(entity))
      .groupBy(({ id, groupId, createdAt }) => (groupId ? `${groupId} ${createdAt}` : id))
      .values(),
  ]
    .map((group) => group.toArray())
    .sort(
      ([first], [second]) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
        Date.parse(second.overwrittenRecord.updatedAt) - Date.parse(first.overwrittenRecord.updatedAt),
    ),
);

export const selectUnreadNoticeGroups = createSelector([selectNoticeGroups], (groups) =>
  groups.filter((notices) => notices.some(({ isRead }) => !isRead)),
);

export function selectIsOnline({ sync, session }: RootState): boolean {
  return session.phase !== 'expired' && sync.isConnected && !sync.tasks.pull.lastError?.isConnectionError;
}

export const selectSyncStatus: (state: RootState) => SyncStatus = createSelector(
  [
    selectIsOnline,
    ({ sync }: RootState) => Object.values(sync.tasks).some(({ lastError }) => lastError?.isAppTooOld),
    ({ sync }: RootState) => Object.values(sync.tasks).some(({ state }) => state === 'running'),
    ({ sync }: RootState) => isTaskPaused(sync.tasks.push) || isTaskPaused(sync.tasks.upload),
    selectPendingCount,
    selectRejectedCount,
    (state: RootState) => selectUnreadNoticeGroups(state).length,
    ({ data }: RootState) => data.cursors.get(PULL_CURSOR_ID)?.lastSyncedAt ?? null,
  ],
  (isOnline, isAppTooOld, isSyncing, hasPausedTask, pendingCount, rejectedCount, noticeCount, lastSyncedAt) => ({
    isOnline,
    isAppTooOld,
    isSyncing,
    isPaused: hasPausedTask && pendingCount > 0,
    pendingCount,
    rejectedCount,
    noticeCount,
    lastSyncedAt,
  }),
  // The default cache would keep an entry for every combination of these primitive values.
  { memoize: lruMemoize },
);

/** Why the server has no room for this device's queued photos, or null. */
export function selectStorageFullMessage({ sync }: RootState): string | null {
  const { lastError } = sync.tasks.upload;
  return lastError?.isStorageFull ? lastError.message : null;
}

/** The name of a colleague who is editing the record now. */
export function selectEditorName({ sync }: RootState, recordId: string): string | undefined {
  return sync.editorNamesByRecordId[recordId];
}
