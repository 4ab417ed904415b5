import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectIsSessionExpired } from '../../store/core/sessionSelectors.ts';
import { selectFirstSyncFraction } from '../../store/records/firstSync.ts';
import { selectSyncStatus } from '../../store/records/syncSelectors.ts';
import { syncImmediately } from '../../store/records/syncThunks.ts';
import { FirstSyncProgress } from './FirstSyncProgress.tsx';
import { SignInCard } from './SignInCard.tsx';
import { summarizeSyncStatus } from './syncSummary.ts';

export function SyncStatusCard({ onPress }: { onPress?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const hasPullError = useAppSelector(({ sync }) => sync.tasks.pull.lastError !== null);
  const { pendingCount, rejectedCount, noticeCount } = status;
  const isFirstSync = useAppSelector((state) => selectFirstSyncFraction(state) !== null);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  if (isSessionExpired) return <SignInCard />;
  const pills = pendingCount + rejectedCount + noticeCount > 0 && (
    <>
      {pendingCount > 0 && <StatusPill tone="amber" label={t('sync:status.pendingCount', { total: pendingCount })} />}
      {rejectedCount > 0 && (
        <StatusPill tone="error" label={t('sync:status.rejectedCount', { count: rejectedCount })} />
      )}
      {noticeCount > 0 && <StatusPill tone="warning" label={t('sync:status.noticeCount', { count: noticeCount })} />}
    </>
  );
  return (
    <ListCard
      {...summarizeSyncStatus(status, hasPullError)}
      testID="sync-card"
      pills={pills}
      onPress={onPress}
      trailing={
        <AppButton label={t('sync:status.syncNow')} variant="text" onPress={() => dispatch(syncImmediately())} />
      }
    >
      {isFirstSync && <FirstSyncProgress />}
    </ListCard>
  );
}
