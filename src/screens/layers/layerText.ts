import type { LayerKind } from '@latvus/domain/records/mapLayer.ts';

import type { IconName } from '../../components/Icon.tsx';
import type { StatusPillProps } from '../../components/StatusPill.tsx';
import type { OfflineMapStatus } from '../../store/layers/offlineMapSelectors.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { formatDate } from '../../utils/formatDate.ts';

export const LAYER_KINDS: Record<LayerKind, { label: string; icon: IconName }> = {
  basemap: { label: 'Basemap', icon: 'map-outline' },
  satellite: { label: 'Satellite', icon: 'satellite-variant' },
  treeHeight: { label: 'Tree height', icon: 'pine-tree' },
  orthophoto: { label: 'Orthophotos', icon: 'quadcopter' },
};

export const OFFLINE_STATUS_PILLS: Record<OfflineMapStatus, StatusPillProps> = {
  none: { label: 'Not downloaded', tone: 'neutral', icon: 'download-outline' },
  downloading: { label: 'Downloading map', tone: 'information', icon: 'download' },
  paused: { label: 'Map incomplete', tone: 'warning', icon: 'pause' },
  outdated: { label: 'Map update available', tone: 'amber', icon: 'update' },
  ready: { label: 'Ready offline', tone: 'green', icon: 'map-check-outline' },
};

/** A date without a time is stored as midnight UTC, which is the previous day west of Greenwich. */
export function formatLayerDate(acquiredAt: string): string {
  return formatDate(acquiredAt.replace('T00:00:00.000Z', 'T12:00:00'));
}

export function formatMeasuredBytes(byteCount: number | undefined): string {
  return byteCount === undefined ? '…' : formatBytes(byteCount);
}
