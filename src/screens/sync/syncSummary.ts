import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

import type { IconName } from '../../components/Icon.tsx';
import type { SyncStatus } from '../../store/records/syncSelectors.ts';
import type { Tone } from '../../theme/theme.ts';
import { formatDateTime } from '../../utils/formatDate.ts';

interface SyncSummary {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

function describeLastSync(lastSyncedAt: string | null): string {
  if (!lastSyncedAt) return 'Not synced yet';
  return `Last synced ${isToday(lastSyncedAt) ? format(lastSyncedAt, 'HH:mm') : formatDateTime(lastSyncedAt)}`;
}

export function summarizeSyncStatus(
  { isOnline, isPaused, pendingCount, rejectedCount, lastSyncedAt }: SyncStatus,
  hasPullError: boolean,
): SyncSummary {
  const subtitle = describeLastSync(lastSyncedAt);
  if (isPaused) return { title: 'Upload paused', subtitle, icon: 'pause-circle-outline', tone: 'warning' };
  if (!isOnline) return { title: 'Offline', subtitle, icon: 'cloud-off-outline', tone: 'amber' };
  if (hasPullError) return { title: 'Sync is delayed', subtitle, icon: 'sync-alert', tone: 'warning' };
  if (pendingCount > 0 || !lastSyncedAt)
    return { title: 'Syncing…', subtitle, icon: 'cloud-sync-outline', tone: 'information' };
  if (rejectedCount > 0) return { title: 'Needs attention', subtitle, icon: 'alert-circle-outline', tone: 'error' };
  return { title: 'Up to date', subtitle, icon: 'cloud-check-outline', tone: 'green' };
}
