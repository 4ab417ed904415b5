import { type ReactElement, useMemo } from 'react';

import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import type { OverlayLayer, OverlaySource } from '../../../types/mapView.ts';
import { MapOverlay } from './MapOverlay.tsx';

interface RasterLayerProps {
  /** The map reads a raster source once, so only `opacity` may change while `id` stays the same. */
  id: string;
  layer: MapLayer;
  urlTemplate: string;
  maxZoom: number;
  opacity: number;
}

export function RasterLayer({ id, layer, urlTemplate, maxZoom, opacity }: RasterLayerProps): ReactElement {
  const { kind, minZoom, bounds } = layer;
  const source = useMemo(
    (): OverlaySource => ({
      type: 'raster',
      tiles: [urlTemplate],
      tileSize: TILE_SIZE_PX,
      minzoom: minZoom,
      maxzoom: maxZoom,
      bounds,
    }),
    [urlTemplate, minZoom, maxZoom, bounds],
  );
  const layers = useMemo(
    (): OverlayLayer[] => [{ id, type: 'raster', paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 } }],
    [id, opacity],
  );
  return <MapOverlay id={id} slot={kind} source={source} layers={layers} />;
}
