import type { ReactElement } from 'react';

import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StoppedUploadCard } from '../../components/missions/StoppedUploadCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { t } from '../../i18n/i18n.ts';
import { MAX_RETRY_COUNT } from '../../services/api/retryPolicy.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { discardRejectedPhotos, retryRejectedPhotos } from '../../store/media/photoThunks.ts';
import { selectRecordVersion } from '../../store/records/recordSelectors.ts';
import type { SyncItem } from '../../store/records/syncItemSelectors.ts';
import type { TaskName } from '../../services/sync/state/syncSlice.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { getEntityView } from '../entities/entityViews.tsx';
import { getNoticeLabel, getViewLabel } from './noticeText.ts';
import { describeRecords, findMainEdit } from './recordDescriptions.ts';
import { RejectedGroupActions, RejectionActions } from './RejectionActions.tsx';

function PendingPill({ taskName }: { taskName: TaskName }): ReactElement {
  const isConnected = useAppSelector(({ sync, session }) => sync.isConnected && session.phase !== 'expired');
  const { state, failureCount, lastError } = useAppSelector(({ sync }) => sync.tasks[taskName]);
  if (!isConnected) return <StatusPill tone="amber" label={t('sync:queue.waitingForConnection')} />;
  if (lastError?.isStorageFull) return <StatusPill tone="warning" label={t('sync:queue.waitingForSpace')} />;
  if (failureCount > MAX_RETRY_COUNT)
    return <StatusPill tone="warning" label={t('sync:queue.paused', { retryCount: MAX_RETRY_COUNT })} />;
  if (failureCount > 0)
    return (
      <StatusPill
        tone="amber"
        label={t('sync:queue.retrying', { attempt: failureCount, retryCount: MAX_RETRY_COUNT })}
      />
    );
  return (
    <StatusPill tone="information" label={state === 'running' ? t('sync:queue.sending') : t('sync:queue.queued')} />
  );
}

export function SyncItemCard({ item }: { item: SyncItem }): ReactElement {
  const dispatch = useAppDispatch();
  const getDisplayNumber = useDisplayNumber();
  const navigation = useAppNavigation();
  const { entity, record } = findMainEdit(item.records);
  const property = useAppSelector((state) =>
    selectRecordVersion(state, 'property', getPropertyId(item.records[0]) ?? ''),
  );
  const details = [
    entity === 'property' ? t('sync:titles.property') : property?.name,
    record.deleted && t('sync:comparison.deleted'),
    'photoCount' in item && item.photoCount > 0 && t('common:photoCount', { count: item.photoCount }),
    formatDateTime(record.updatedAt),
  ];
  const cardProps = {
    testID: 'sync-item',
    icon: getEntityView(entity).icon,
    title: describeRecords(item.records, getDisplayNumber),
    subtitle: joinDetails(...details),
  };

  switch (item.type) {
    case 'pending':
      return <ListCard {...cardProps} tone="amber" pills={<PendingPill taskName={item.taskName} />} />;
    case 'rejectedGroup':
      return (
        <ListCard
          {...cardProps}
          tone="error"
          pills={<StatusPill tone="error" label={t('sync:rejection.rejected')} />}
          onPress={() => navigation.navigate('RejectedChange', { groupId: item.group.id })}
        >
          <InlineMessage tone="error" message={item.message} />
          <RejectedGroupActions groups={[item.group]} />
        </ListCard>
      );
    case 'rejectedPhotos':
      return (
        <ListCard
          {...cardProps}
          tone="error"
          pills={<StatusPill tone="error" label={t('sync:rejection.photoRejected')} />}
        >
          <InlineMessage tone="error" message={item.message} />
          <RejectionActions
            discardMessage={t('sync:rejection.discardPhotos')}
            onRetry={() => dispatch(retryRejectedPhotos(record.id))}
            onDiscard={() => dispatch(discardRejectedPhotos(record.id))}
          />
        </ListCard>
      );
    case 'stoppedUpload':
      return <StoppedUploadCard mission={item.mission} />;
    case 'notice': {
      const tone = item.notice.isRestored ? 'green' : item.notice.isRead ? 'neutral' : 'warning';
      return (
        <ListCard {...cardProps} tone={tone} pills={<StatusPill tone={tone} label={getNoticeLabel(item.notice)} />}>
          <AppButton
            label={getViewLabel(item.notice)}
            variant="secondary"
            onPress={() => navigation.navigate('OverwrittenVersion', { noticeId: item.notice.id })}
          />
        </ListCard>
      );
    }
  }
}
