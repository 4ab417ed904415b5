import type { FeatureCollection, Geometry } from 'geojson';

/** Each item's other fields become its feature's properties. */
export function createFeatureCollection(
  items: readonly { geometry: Geometry; [name: string]: unknown }[],
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: items.map(({ geometry, ...properties }) => ({ type: 'Feature', geometry, properties })),
  };
}
