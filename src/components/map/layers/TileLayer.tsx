import { type ReactElement, useMemo } from 'react';

import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import { getLanguage } from '@latvus/domain/i18n/i18n.ts';

import { createForestLabelLayers, FOREST_STYLE_LAYERS } from '../../../services/map/forestStyle.ts';
import type { TileOverlay } from '../../../services/map/tileOverlays.ts';
import type { OverlayLayer, OverlaySource } from '../../../types/mapView.ts';
import { MapOverlay } from './MapOverlay.tsx';

interface TileLayerProps extends Omit<TileOverlay, 'isDownloaded'> {
  /** The map reads a tile source once, so only `opacity` and `isVisible` may change while `id` stays the same. */
  id: string;
  urlTemplate: string;
  opacity: number;
}

/** Each group gets a source of its own, because a glyph error hides every layer of a source. */
function createStyleGroups(isVector: boolean, opacity: number): Record<string, readonly OverlayLayer[]> {
  if (isVector) return { shapes: FOREST_STYLE_LAYERS, labels: createForestLabelLayers(getLanguage()) };
  return { image: [{ id: 'image', type: 'raster', paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 } }] };
}

export function TileLayer({ id, layer, urlTemplate, maxZoom, opacity, isVisible }: TileLayerProps): ReactElement[] {
  const { kind, minZoom, bounds } = layer;
  const isVector = layer.tileFormat === 'vector';
  return useMemo(() => {
    const tileSet = { tiles: [urlTemplate] as [string], minzoom: minZoom, maxzoom: maxZoom, bounds };
    const source: OverlaySource = isVector
      ? { type: 'vector', ...tileSet }
      : { type: 'raster', tileSize: TILE_SIZE_PX, ...tileSet };
    const bindLayer = (styleLayer: OverlayLayer): OverlayLayer => ({
      ...styleLayer,
      id: `${id}-${styleLayer.id}`,
      layout: { ...styleLayer.layout, visibility: isVisible ? 'visible' : 'none' },
    });
    return Object.entries(createStyleGroups(isVector, opacity)).map(([name, styleLayers]) => (
      <MapOverlay key={name} id={`${id}-${name}`} slot={kind} source={source} layers={styleLayers.map(bindLayer)} />
    ));
  }, [id, kind, isVector, urlTemplate, minZoom, maxZoom, bounds, opacity, isVisible]);
}
