import type { ReactElement } from 'react';

import { estimateDownloadBytes, type OfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { LAYER_KIND_NAMES } from '@latvus/domain/layers/layerKinds.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { formatBytes } from '../../utils/formatBytes.ts';
import { LAYER_KIND_VIEWS } from './layerKindViews.ts';
import { t } from '../../i18n/i18n.ts';

interface OfflineRegionListProps {
  plannedRegions: readonly OfflineRegion[];
  missingRegions: readonly OfflineRegion[];
}

/** One card for each kind of layer in an offline map. */
export function OfflineRegionList({ plannedRegions, missingRegions }: OfflineRegionListProps): ReactElement[] {
  return LAYER_KIND_NAMES.flatMap((kind) => {
    const regions = plannedRegions.filter(({ layer }) => layer.kind === kind);
    if (regions.length === 0) return [];
    const missingBytes = estimateDownloadBytes(missingRegions.filter(({ layer }) => layer.kind === kind));
    const stateText =
      missingBytes > 0
        ? t('layers:offline.missingSize', { size: formatBytes(missingBytes) })
        : t('layers:offline.downloaded');
    const isReduced = regions.some(({ layer, maxZoom }) => maxZoom < layer.maxZoom);
    return (
      <ListCard
        key={kind}
        icon={LAYER_KIND_VIEWS[kind].icon}
        tone={missingBytes > 0 ? 'neutral' : 'green'}
        title={t(`layers:kinds.${kind}`)}
        subtitle={isReduced ? t('layers:offline.reduced', { stateText }) : stateText}
      />
    );
  });
}
