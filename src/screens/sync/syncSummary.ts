import { isToday } from 'date-fns/isToday';

import type { IconName } from '../../components/Icon.tsx';
import { t } from '../../i18n/i18n.ts';
import type { SyncStatus } from '../../store/records/syncSelectors.ts';
import type { Tone } from '../../theme/theme.ts';
import { formatDateTime, formatTime } from '../../utils/formatDate.ts';

interface SyncSummary {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

function describeLastSync(lastSyncedAt: string | null): string {
  if (!lastSyncedAt) return t('sync:status.neverSynced');
  const time = isToday(lastSyncedAt) ? formatTime(lastSyncedAt) : formatDateTime(lastSyncedAt);
  return t('sync:status.lastSynced', { time });
}

export function summarizeSyncStatus(
  { isOnline, isAppTooOld, isPaused, pendingCount, rejectedCount, lastSyncedAt }: SyncStatus,
  hasPullError: boolean,
): SyncSummary {
  if (isAppTooOld) {
    return {
      title: t('sync:status.updateRequired'),
      subtitle: t('sync:status.updateHint'),
      icon: 'cellphone-arrow-down',
      tone: 'error',
    };
  }
  const subtitle = describeLastSync(lastSyncedAt);
  if (isPaused) return { title: t('sync:status.paused'), subtitle, icon: 'pause-circle-outline', tone: 'warning' };
  if (!isOnline) return { title: t('sync:status.offline'), subtitle, icon: 'cloud-off-outline', tone: 'amber' };
  if (hasPullError) return { title: t('sync:status.delayed'), subtitle, icon: 'sync-alert', tone: 'warning' };
  if (pendingCount > 0 || !lastSyncedAt)
    return { title: t('sync:status.syncing'), subtitle, icon: 'cloud-sync-outline', tone: 'information' };
  if (rejectedCount > 0)
    return { title: t('sync:status.needsAttention'), subtitle, icon: 'alert-circle-outline', tone: 'error' };
  return { title: t('sync:status.upToDate'), subtitle, icon: 'cloud-check-outline', tone: 'green' };
}
