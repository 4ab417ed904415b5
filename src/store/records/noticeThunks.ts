import { listChangedFields, pickFields } from '@latvus/domain/sync/fieldGroups.ts';

import type { StoredNotice } from '../../services/storage/storageFormat.ts';
import type { QueuedEdit } from '../../services/sync/queue/prepareEdits.ts';
import { getOverwrittenRecord } from '../../services/sync/queue/recordKeys.ts';
import { requireAccount } from '../../services/sync/state/accountStorage.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectRecordVersion } from './recordSelectors.ts';
import { saveRecords } from './recordThunks.ts';

function setNoticeState(notices: readonly StoredNotice[], state: 'isRead' | 'isRestored'): AppThunk {
  return async (_dispatch, _getState, { session }) => {
    const account = requireAccount(session);
    await account.enqueueMerge(() => {
      const stored = notices
        .flatMap(({ id }) => account.getData().notices.get(id) ?? [])
        .filter((notice) => !notice[state]);
      return account.writeEntries(
        'notices',
        stored.map((notice) => [notice.id, { ...notice, isRead: true, [state]: true, isStateUnsent: true }]),
      );
    });
    session.engine?.requestSend();
  };
}

export function markNoticesRead(notices: readonly StoredNotice[]): AppThunk {
  return setNoticeState(notices, 'isRead');
}

/**
 * The current record with the values that `notice` lost. It is based on the lost version, which had not seen the
 * values that replaced it, so the server gives their authors a notice in turn.
 */
export function createRestoringEdit(state: Pick<RootState, 'data'>, notice: StoredNotice): QueuedEdit {
  const { entity, record: lost } = getOverwrittenRecord(notice);
  const current = selectRecordVersion(state, entity, lost.id);
  const lostFields = (current && notice.lostFields) ?? listChangedFields(entity, lost, current);
  const changedFields = current?.deleted === lost.deleted ? lostFields : [...new Set([...lostFields, 'deleted'])];
  const record = { ...(current ?? lost), ...pickFields(lost, changedFields), changeId: lost.changeId };
  return { entity, record, changedFields } as QueuedEdit;
}

/** False for an outdated export, and for the details of a record that no longer exists. */
export function selectCanRestore(state: RootState, notices: readonly StoredNotice[]): boolean {
  return notices.some((notice) => {
    const { entity, recordId, isSideEffect, mergedInto, lostFields = ['deleted'] } = notice;
    if (isSideEffect) return false;
    if (selectRecordVersion(state, entity, recordId)?.deleted === false) return true;
    return mergedInto ? lostFields.includes('geometry') : lostFields.includes('deleted');
  });
}

/** Saves the lost values of one change group as a new edit. */
export function restoreLostValues(notices: readonly StoredNotice[]): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(saveRecords(notices.map((notice) => createRestoringEdit(getState(), notice))));
    await dispatch(setNoticeState(notices, 'isRestored'));
  };
}
