import { type ReactElement, useEffect, useMemo } from 'react';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { EmptyState } from '../../components/EmptyState.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { type DisplayNumberLookup, useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import type { StoredNotice } from '../../services/storage/storageFormat.ts';
import { getOverwrittenRecord } from '../../services/sync/queue/recordKeys.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectRecordVersion } from '../../store/records/recordSelectors.ts';
import { reportFailure } from '../../store/core/reportFailure.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { createRestoringEdit, markNoticesRead, selectCanRestore } from '../../store/records/noticeThunks.ts';
import { formatDate, formatDateTime } from '../../utils/formatDate.ts';
import { NoticeActions } from './NoticeActions.tsx';
import { summarizeNotices } from './noticeText.ts';
import { describeRecords } from './recordDescriptions.ts';
import { VersionComparison } from './VersionComparison.tsx';

function explainNotices(
  notices: readonly StoredNotice[],
  canRestore: boolean,
  getDisplayNumber: DisplayNumberLookup,
): string {
  const [{ editorName, createdAt, expiresAt, isRestored, isSideEffect, mergedInto }] = notices;
  if (isRestored) return t('sync:notice.restored');
  if (canRestore) {
    return t('sync:notice.explanation', {
      editorName,
      time: formatDateTime(createdAt),
      expiryDate: formatDate(expiresAt),
    });
  }
  if (isSideEffect) return summarizeNotices(notices, getDisplayNumber);
  if (mergedInto) return `${summarizeNotices(notices, getDisplayNumber)} ${t('sync:notice.mergedHint')}`;
  return t('sync:notice.deletedSince', { title: describeRecords(notices.map(getOverwrittenRecord), getDisplayNumber) });
}

export function OverwrittenVersionScreen({ route }: ScreenProps<'OverwrittenVersion'>): ReactElement {
  const dispatch = useAppDispatch();
  const getDisplayNumber = useDisplayNumber();
  const notices = useAppSelector((state) =>
    selectNoticeGroups(state).find((group) => group.some(({ id }) => id === route.params.noticeId)),
  );
  const canRestore = useAppSelector((state) => selectCanRestore(state, notices ?? []));
  const data = useAppSelector((state) => state.data);
  const [ownVersions, currentVersions] = useMemo(() => {
    const edits = (notices ?? []).map((notice) => createRestoringEdit({ data }, notice));
    const versions = edits.map(({ entity, record }) => ({
      entity,
      record: selectRecordVersion({ data }, entity, record.id),
    }));
    return [edits, versions.filter(({ record }) => record) as RecordEdit[]];
  }, [data, notices]);

  useEffect(() => {
    if (notices) void dispatch(reportFailure(markNoticesRead(notices)));
  }, [dispatch, notices]);

  if (!notices) {
    return (
      <EmptyState icon="history" title={t('sync:notice.expiredTitle')} message={t('sync:notice.expiredMessage')} />
    );
  }
  return (
    <Screen footer={<NoticeActions notices={notices} />}>
      <InlineMessage tone="information" message={explainNotices(notices, canRestore, getDisplayNumber)} />
      <VersionComparison ownVersions={ownVersions} currentVersions={currentVersions} />
    </Screen>
  );
}
