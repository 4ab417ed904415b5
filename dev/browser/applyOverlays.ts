import type { AddLayerObject, GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import type { OverlayDefinition } from '../../src/types/mapView.ts';

function removeLayers(map: MapLibreMap, { layers }: OverlayDefinition): void {
  for (const layer of layers) map.removeLayer(layer.id);
}

function addLayers(map: MapLibreMap, { id, layers }: OverlayDefinition, beforeId: string): void {
  for (const layer of layers) map.addLayer({ ...layer, source: id } as AddLayerObject, beforeId);
}

function updateOverlay(map: MapLibreMap, previous: OverlayDefinition, next: OverlayDefinition): void {
  if (next.source !== previous.source && next.source.type === 'geojson')
    void map.getSource<GeoJSONSource>(next.id)?.setData(next.source.data);
  if (next.layers === previous.layers) return;
  const layerIds = map.getLayersOrder();
  const topLayer = previous.layers.at(-1);
  removeLayers(map, previous);
  addLayers(map, next, topLayer ? layerIds[layerIds.indexOf(topLayer.id) + 1] : next.beforeId);
}

/** Changes `map` from showing `previousOverlays` to showing `nextOverlays`. */
export function applyOverlays(
  map: MapLibreMap,
  previousOverlays: readonly OverlayDefinition[],
  nextOverlays: readonly OverlayDefinition[],
): void {
  for (const previous of previousOverlays.filter(({ id }) => !nextOverlays.some((next) => next.id === id))) {
    removeLayers(map, previous);
    map.removeSource(previous.id);
  }
  for (const next of nextOverlays) {
    const previous = previousOverlays.find(({ id }) => id === next.id);
    if (previous) {
      updateOverlay(map, previous, next);
    } else {
      map.addSource(next.id, next.source);
      addLayers(map, next, next.beforeId);
    }
  }
}
