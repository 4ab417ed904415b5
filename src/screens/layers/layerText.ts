import type { StatusPillProps } from '../../components/StatusPill.tsx';
import type { OfflineMapStatus } from '../../store/layers/offlineMapSelectors.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { t } from '../../i18n/i18n.ts';

const OFFLINE_STATUS_STYLES: Record<OfflineMapStatus, Omit<StatusPillProps, 'label'>> = {
  none: { tone: 'neutral', icon: 'download-outline' },
  downloading: { tone: 'information', icon: 'download' },
  paused: { tone: 'warning', icon: 'pause' },
  outdated: { tone: 'amber', icon: 'update' },
  ready: { tone: 'green', icon: 'map-check-outline' },
};

export function getOfflineStatusPill(status: OfflineMapStatus): StatusPillProps {
  return { ...OFFLINE_STATUS_STYLES[status], label: t(`layers:offline.statuses.${status}`) };
}

/** A date without a time is stored as midnight UTC, which is the previous day west of Greenwich. */
export function formatLayerDate(acquiredAt: string): string {
  return formatDate(acquiredAt.replace('T00:00:00.000Z', 'T12:00:00'));
}

export function formatMeasuredBytes(byteCount: number | undefined): string {
  return byteCount === undefined ? '…' : formatBytes(byteCount);
}
