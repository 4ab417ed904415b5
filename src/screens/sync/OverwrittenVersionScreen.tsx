import { type ReactElement, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { getOverwrittenRecord } from '../../services/sync/queue/recordKeys.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectRecordVersion } from '../../store/records/recordSelectors.ts';
import { reportFailure } from '../../store/core/reportFailure.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { markNoticesRead, restoreVersions } from '../../store/records/syncThunks.ts';
import { formatDate, formatDateTime } from '../../utils/formatDate.ts';
import { VersionComparison } from './VersionComparison.tsx';

export function OverwrittenVersionScreen({ route, navigation }: ScreenProps<'OverwrittenVersion'>): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const notices = useAppSelector((state) =>
    selectNoticeGroups(state).find((group) => group.some(({ id }) => id === route.params.noticeId)),
  );
  const ownVersions = useMemo(() => notices?.map(getOverwrittenRecord) ?? [], [notices]);
  const currentRecords = useAppSelector(
    (state) => ownVersions.map(({ entity, record }) => selectRecordVersion(state, entity, record.id)),
    shallowEqual,
  );
  const currentVersions = useMemo(
    () =>
      currentRecords.flatMap((record, index) =>
        record ? ({ entity: ownVersions[index].entity, record } as RecordEdit) : [],
      ),
    [currentRecords, ownVersions],
  );

  useEffect(() => {
    if (notices) void dispatch(reportFailure(markNoticesRead(notices)));
  }, [dispatch, notices]);

  async function restoreOwnVersions(): Promise<void> {
    await dispatch(restoreVersions(ownVersions));
    showMessage(t('sync:notice.restored'));
    navigation.goBack();
  }

  if (!notices)
    return (
      <EmptyState icon="history" title={t('sync:notice.expiredTitle')} message={t('sync:notice.expiredMessage')} />
    );
  const [{ editorName, createdAt, expiresAt }] = notices;
  const footer = (
    <ButtonRow>
      <AppButton label={t('sync:notice.keepCurrent')} variant="secondary" onPress={navigation.goBack} />
      <AppButton label={t('sync:notice.restore')} icon="history" onPress={restoreOwnVersions} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <InlineMessage
        tone="information"
        message={t('sync:notice.explanation', {
          editorName,
          time: formatDateTime(createdAt),
          expiryDate: formatDate(expiresAt),
        })}
      />
      <VersionComparison ownVersions={ownVersions} currentVersions={currentVersions} />
    </Screen>
  );
}
