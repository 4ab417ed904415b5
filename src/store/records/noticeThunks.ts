import { alignActionAmounts } from '@latvus/domain/actions/alignActionAmounts.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { type FieldValues, getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { listChangedFields, pickFields, selectFieldGroups } from '@latvus/domain/sync/fieldGroups.ts';

import { t } from '../../i18n/i18n.ts';
import type { StoredNotice } from '../../services/storage/storageFormat.ts';
import type { QueuedEdit } from '../../services/sync/queue/prepareEdits.ts';
import { getOverwrittenRecord } from '../../services/sync/queue/recordKeys.ts';
import { requireAccount } from '../../services/sync/state/accountStorage.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { runWithProperties } from './propertyLoading.ts';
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

/** A notice of release 1.0.0 names no fields, and has not lost those that later releases added. */
function listLostFields(notice: StoredNotice, current: FieldValues | undefined): readonly string[] {
  if (current && notice.lostFields) return notice.lostFields;
  const { entity, record } = getOverwrittenRecord(notice);
  const fields = listChangedFields(entity, record, current).filter((field) => field in notice.overwrittenRecord);
  return [...new Set([...fields, ...selectFieldGroups(entity, fields).flat()])];
}

/**
 * The current record with the values that `notice` lost. It is based on the lost version, which had not seen the
 * values that replaced it, so the server gives their authors a notice in turn.
 */
export function createRestoringEdit(state: Pick<RootState, 'data'>, notice: StoredNotice): QueuedEdit {
  const { entity, record: lost } = getOverwrittenRecord(notice);
  const current = selectRecordVersion(state, entity, lost.id);
  const lostFields = listLostFields(notice, current);
  // A value can be lost while somebody else has the record deleted, so only a revival is implied.
  const changedFields = current?.deleted && !lost.deleted ? [...new Set([...lostFields, 'deleted'])] : lostFields;
  const record = { ...(current ?? lost), ...pickFields(lost, changedFields), changeId: lost.changeId };
  if (entity !== 'action' || !current) return { entity, record, changedFields } as QueuedEdit;
  const aligned = alignActionAmounts(record as Action, [current, lost] as Action[], (id) =>
    selectRecordVersion(state, 'compartment', id),
  );
  const alignedFields = listChangedFields(entity, aligned, record);
  return { entity, record: aligned, changedFields: [...new Set([...changedFields, ...alignedFields])] };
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

/** Saves the lost values of one change group as a new edit. Throws RuleError if some of its notices are missing. */
export function restoreLostValues(notices: readonly StoredNotice[]): AppThunk {
  const propertyIds = notices.flatMap((notice) => getPropertyId(getOverwrittenRecord(notice)) ?? []);
  // A record that is not loaded would pass for a missing one, and be written whole.
  return runWithProperties(propertyIds, async (dispatch, getState) => {
    if (notices.some(({ groupSize = 1 }) => groupSize > notices.length)) {
      throw new RuleError('noticesMissing', t('sync:errors.noticesMissing'));
    }
    const edits = notices.map((notice) => createRestoringEdit(getState(), notice));
    const changedFieldsById = Object.fromEntries(edits.map(({ record, changedFields }) => [record.id, changedFields]));
    await dispatch(saveRecords(edits, { changedFieldsById }));
    await dispatch(setNoticeState(notices, 'isRestored'));
  });
}
