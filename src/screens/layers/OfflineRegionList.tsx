import type { ReactElement } from 'react';

import { estimateDownloadBytes, type OfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import type { LayerKind } from '@latvus/domain/records/mapLayer.ts';

import { ListCard } from '../../components/ListCard.tsx';
import { formatBytes } from '../../utils/formatBytes.ts';
import { LAYER_KINDS } from './layerText.ts';

interface OfflineRegionListProps {
  plannedRegions: readonly OfflineRegion[];
  missingRegions: readonly OfflineRegion[];
}

/** One card for each kind of layer in an offline map. */
export function OfflineRegionList({ plannedRegions, missingRegions }: OfflineRegionListProps): ReactElement[] {
  return (Object.keys(LAYER_KINDS) as LayerKind[]).flatMap((kind) => {
    const regions = plannedRegions.filter(({ layer }) => layer.kind === kind);
    if (regions.length === 0) return [];
    const missingBytes = estimateDownloadBytes(missingRegions.filter(({ layer }) => layer.kind === kind));
    const stateText = missingBytes > 0 ? `About ${formatBytes(missingBytes)} to download` : 'Downloaded';
    const isReduced = regions.some(({ layer, maxZoom }) => maxZoom < layer.maxZoom);
    return (
      <ListCard
        key={kind}
        icon={LAYER_KINDS[kind].icon}
        tone={missingBytes > 0 ? 'neutral' : 'green'}
        title={LAYER_KINDS[kind].label}
        subtitle={isReduced ? `${stateText}, with less detail because the area is large` : stateText}
      />
    );
  });
}
