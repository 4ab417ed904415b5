import type { DisplayNumberLookup } from '../../hooks/useDisplayNumber.ts';
import { t } from '../../i18n/i18n.ts';
import type { StoredNotice } from '../../services/storage/storageFormat.ts';
import { getOverwrittenRecord } from '../../services/sync/queue/recordKeys.ts';
import { describeRecords } from './recordDescriptions.ts';

/** Says what happened to the change group of `notices`. */
export function summarizeNotices(notices: readonly StoredNotice[], getDisplayNumber: DisplayNumberLookup): string {
  const [{ editorName, mergedInto, isSideEffect, lostFields }] = notices;
  const parameters = { editorName, title: describeRecords(notices.map(getOverwrittenRecord), getDisplayNumber) };
  if (isSideEffect) {
    return t(lostFields?.includes('deleted') ? 'sync:notice.exportDeleted' : 'sync:notice.exportChanged', parameters);
  }
  return mergedInto
    ? t('sync:notice.mergedSummary', { ...parameters, number: mergedInto.number })
    : t('sync:notice.summary', parameters);
}

export function getNoticeLabel({ editorName, isRestored, isSideEffect }: StoredNotice): string {
  if (isRestored) return t('sync:notice.restoredPill');
  return isSideEffect ? t('sync:notice.exportPill') : t('sync:notice.overwrittenBy', { editorName });
}

export function getViewLabel({ isSideEffect }: StoredNotice): string {
  return t(isSideEffect ? 'sync:notice.viewChanges' : 'sync:notice.view');
}
