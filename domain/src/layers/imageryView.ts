import { doBoundsIntersect } from '../geometry/bounds.ts';
import type { MapLayer } from '../records/mapLayer.ts';
import { compareLayerAge } from './layerOrder.ts';

/** The ground as the flight of the orthophoto `layerId` saw it, or as it was before that flight. */
export interface ImageryView {
  layerId: string;
  isBefore: boolean;
}

function listOverlappingImagery(layers: readonly MapLayer[], flightLayer: MapLayer): MapLayer[] {
  return layers.filter(
    ({ kind, bounds }) =>
      (kind === 'orthophoto' || kind === 'satellite') && doBoundsIntersect(bounds, flightLayer.bounds),
  );
}

/** The members of `layers` that `view` hides. Aerial images lie under all orthophotos, so they never cover a flight. */
export function listHiddenImagery(layers: readonly MapLayer[], view: ImageryView | null): MapLayer[] {
  const flightLayer = layers.find(({ id }) => id === view?.layerId);
  if (!view || !flightLayer) return [];
  return listOverlappingImagery(layers, flightLayer).filter((layer) => {
    const order = compareLayerAge(layer, flightLayer);
    return view.isBefore ? order >= 0 : order > 0 && layer.kind === 'orthophoto';
  });
}
