import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectVisibleLayers } from '../../store/layers/layerSettings.ts';
import { calculateVisibleBounds, type Viewport } from '../../utils/map/mapProjection.ts';

/** The layers that are switched on and have tiles in `viewport`, oldest first. */
export function useLayersInView(propertyId: string, viewport: Viewport): MapLayer[] {
  const layers = useAppSelector((state) => selectVisibleLayers(state, propertyId));
  const visibleBounds = calculateVisibleBounds(viewport);
  // The map's zoom is defined for 512 dp tiles, so it draws 256 px tiles of the next zoom.
  const tileZoom = Math.round(viewport.zoom + 1);
  return layers.filter(({ bounds, minZoom }) => minZoom <= tileZoom && doBoundsIntersect(bounds, visibleBounds));
}
