import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectSyncItems } from '../../store/records/syncItemSelectors.ts';
import { RejectedGroupActions } from './RejectionActions.tsx';
import { SyncItemCard } from './SyncItemCard.tsx';
import { SyncStatusCard } from './SyncStatusCard.tsx';

export function SyncScreen(): ReactElement {
  const items = useAppSelector(selectSyncItems);
  const lastError = useAppSelector(
    ({ sync: { isConnected, tasks } }) =>
      isConnected && (tasks.push.lastError ?? tasks.upload.lastError ?? tasks.pull.lastError),
  );
  const rejectedGroups = items.flatMap((item) => (item.type === 'rejectedGroup' ? item.group : []));
  const header = (
    <>
      <SyncStatusCard />
      {lastError && <InlineMessage tone="warning" message={t('sync:status.error', { reason: lastError.message })} />}
      {rejectedGroups.length > 1 && <RejectedGroupActions groups={rejectedGroups} />}
    </>
  );
  return (
    <Screen isScrollable={false}>
      <CardList
        header={header}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <SyncItemCard item={item} />}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync:queue.emptyTitle')}
            message={t('sync:queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
