import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectVisibleLayers } from '../../store/layers/layerSettings.ts';
import { calculateVisibleBounds, type Viewport } from '../../utils/map/mapProjection.ts';
import { calculateTileZoom } from '../../services/map/tileOverlays.ts';

/** The layers that are switched on and have tiles in `viewport`, from the bottom. */
export function useLayersInView(propertyId: string, viewport: Viewport): MapLayer[] {
  const layers = useAppSelector((state) => selectVisibleLayers(state, propertyId));
  const visibleBounds = calculateVisibleBounds(viewport);

  return layers.filter(
    (layer) =>
      layer.minZoom <= calculateTileZoom(layer, viewport.zoom) && doBoundsIntersect(layer.bounds, visibleBounds),
  );
}
