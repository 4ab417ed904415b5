import type { ReactElement } from 'react';

import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { MAX_RETRY_COUNT } from '../../services/api/retryPolicy.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { discardRejectedPhotos, retryRejectedPhotos } from '../../store/media/photoThunks.ts';
import { selectRecordVersion } from '../../store/records/recordSelectors.ts';
import type { SyncItem } from '../../store/records/syncItemSelectors.ts';
import type { TaskName } from '../../services/sync/state/syncSlice.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { describeRecords, ENTITY_ICONS, findMainEdit } from './recordDescriptions.ts';
import { RejectedGroupActions, RejectionActions } from './RejectionActions.tsx';

function PendingPill({ taskName }: { taskName: TaskName }): ReactElement {
  const isConnected = useAppSelector(({ sync }) => sync.isConnected);
  const { state, failureCount } = useAppSelector(({ sync }) => sync.tasks[taskName]);
  if (!isConnected) return <StatusPill tone="amber" label="Waiting for a connection" />;
  if (state === 'paused') return <StatusPill tone="warning" label={`Paused after ${MAX_RETRY_COUNT} retries`} />;
  if (failureCount > 0) return <StatusPill tone="amber" label={`Retry ${failureCount} of ${MAX_RETRY_COUNT}`} />;
  return <StatusPill tone="information" label={state === 'running' ? 'Sending' : 'Waiting its turn'} />;
}

export function SyncItemCard({ item }: { item: SyncItem }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { entity, record } = findMainEdit(item.records);
  const property = useAppSelector((state) =>
    selectRecordVersion(state, 'property', getPropertyId(item.records[0]) ?? ''),
  );
  const details = [
    entity === 'property' ? 'Property' : property?.name,
    record.deleted && 'Deleted',
    'photoCount' in item && item.photoCount > 0 && formatCount(item.photoCount, 'photo'),
    formatDateTime(record.updatedAt),
  ];
  const cardProps = {
    testID: 'sync-item',
    icon: ENTITY_ICONS[entity],
    title: describeRecords(item.records),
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
          pills={<StatusPill tone="error" label="Rejected" />}
          onPress={() => navigation.navigate('RejectedChange', { groupId: item.group.id })}
        >
          <InlineMessage tone="error" message={item.message} />
          <RejectedGroupActions groups={[item.group]} />
        </ListCard>
      );
    case 'rejectedPhotos':
      return (
        <ListCard {...cardProps} tone="error" pills={<StatusPill tone="error" label="Photo rejected" />}>
          <InlineMessage tone="error" message={item.message} />
          <RejectionActions
            discardMessage="The rejected photos are deleted. The damage record stays."
            onRetry={() => dispatch(retryRejectedPhotos(record.id))}
            onDiscard={() => dispatch(discardRejectedPhotos(record.id))}
          />
        </ListCard>
      );
    case 'notice': {
      const tone = item.notice.isRead ? 'neutral' : 'warning';
      return (
        <ListCard
          {...cardProps}
          tone={tone}
          pills={<StatusPill tone={tone} label={`Overwritten by ${item.notice.editorName}`} />}
        >
          <AppButton
            label="View overwritten version"
            variant="secondary"
            onPress={() => navigation.navigate('OverwrittenVersion', { noticeId: item.notice.id })}
          />
        </ListCard>
      );
    }
  }
}
