import { memo, type ReactElement } from 'react';

import type { LayerKind } from '@latvus/domain/records/mapLayer.ts';

import { useLayersInView } from '../../../hooks/map/useLayersInView.ts';
import { useDebouncedViewport } from '../../../hooks/map/useMap.ts';
import { useOfflineMapRefresh } from '../../../hooks/map/useOfflineMapRefresh.ts';
import { useServices } from '../../../hooks/useServices.ts';
import { useStoredValue } from '../../../hooks/useStoredValue.ts';
import { listTileOverlays } from '../../../services/map/tileOverlays.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { layerDisplayPreference } from '../../../store/layers/layerSettings.ts';
import {
  getTilePathTemplate,
  selectOfflineMap,
  selectTileDirectory,
} from '../../../store/layers/offlineMapSelectors.ts';
import { useConnectionRevision } from '../../../hooks/useConnectionRevision.ts';
import { selectIsOnline } from '../../../store/records/syncSelectors.ts';
import { GridLayer } from './GridLayer.tsx';
import { TileLayer } from './TileLayer.tsx';
import { calculateVisibleBounds } from '../../../utils/map/mapProjection.ts';

/** The native map ignores a source's bounds and requests every visible tile from it, so distant sheets are left out. */
const VIEWPORT_SCALE = 2;

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  return hash;
}

export const RasterLayers = memo(function RasterLayers({ propertyId }: { propertyId: string }): ReactElement {
  const { apiUrl, files } = useServices();
  const { center, zoom, width, height } = useDebouncedViewport();
  const layers = useLayersInView(propertyId, {
    center,
    zoom,
    width: VIEWPORT_SCALE * width,
    height: VIEWPORT_SCALE * height,
  });
  const [display] = useStoredValue(layerDisplayPreference);
  const { regions } = useAppSelector((state) => selectOfflineMap(state, propertyId));
  const directory = useAppSelector((state) => selectTileDirectory(state, propertyId));
  const isOnline = useAppSelector(selectIsOnline);
  const connectionRevision = useConnectionRevision();
  useOfflineMapRefresh(propertyId);

  const visibleBounds = calculateVisibleBounds({ center, zoom, width, height });
  const elements = [<GridLayer key="grid" />];
  const topIdByKind: Partial<Record<LayerKind, string>> = {};
  for (const currentLayer of layers) {
    const { kind } = currentLayer;
    const { opacity } = display[kind];
    const region = regions.find(({ layer }) => layer.id === currentLayer.id);
    for (const { isDownloaded, ...overlay } of listTileOverlays(currentLayer, {
      region,
      opacity,
      isOnline,
      visibleBounds,
      zoom,
    })) {
      const urlTemplate = isDownloaded
        ? files.getMapUrl(getTilePathTemplate(directory, overlay.layer))
        : apiUrl + overlay.layer.url;
      // A new id puts a source on top of its slot and reloads its failed tiles. So the id depends on the sources below
      // it, which keeps newer sheets above older ones, and on the connection.
      const origin = isDownloaded ? 'downloaded' : `remote${connectionRevision}`;
      const id = `${kind}-${origin}-${hashText(`${topIdByKind[kind]} ${urlTemplate} ${isDownloaded && region?.tileCount}`)}`;
      topIdByKind[kind] = id;
      elements.push(<TileLayer key={id} id={id} urlTemplate={urlTemplate} opacity={opacity} {...overlay} />);
    }
  }
  return <>{elements}</>;
});
