import Flatbush from 'flatbush';

import type { AreaGeometry, Bounds } from './geometrySchemas.ts';
import { calculateBounds, doBoundsIntersect } from './bounds.ts';

export interface AreaFeature {
  id: string;
  geometry: AreaGeometry;
}

/** Returns the features whose bounding boxes intersect `bounds`. */
export type FeatureSearch = (bounds: Bounds) => AreaFeature[];

const indexCache = new WeakMap<readonly AreaFeature[], Flatbush>();

function getSpatialIndex(features: readonly AreaFeature[]): Flatbush {
  let spatialIndex = indexCache.get(features);
  if (!spatialIndex) {
    spatialIndex = new Flatbush(features.length);
    for (const { geometry } of features) spatialIndex.add(...calculateBounds(geometry));
    spatialIndex.finish();
    indexCache.set(features, spatialIndex);
  }
  return spatialIndex;
}

/** Finds the features whose bounding boxes intersect `bounds`. The index is cached by the identity of `features`. */
export function searchFeatures<Feature extends AreaFeature>(features: readonly Feature[], bounds: Bounds): Feature[] {
  if (features.length === 0) return [];
  return getSpatialIndex(features)
    .search(...bounds)
    .map((index) => features[index]);
}

/** Searches with unsaved `changes` in place of the features of the same id. */
export function overlayChanges(search: FeatureSearch, changes: readonly AreaFeature[]): FeatureSearch {
  const changedIds = new Set(changes.map(({ id }) => id));
  return (bounds) => [
    ...changes.filter(({ geometry }) => doBoundsIntersect(calculateBounds(geometry), bounds)),
    ...search(bounds).filter(({ id }) => !changedIds.has(id)),
  ];
}

/** Searches `features` with unsaved `changes` on top, without rebuilding the index of `features`. */
export function createFeatureSearch(
  features: readonly AreaFeature[],
  changes: readonly AreaFeature[] = [],
): FeatureSearch {
  return overlayChanges((bounds) => searchFeatures(features, bounds), changes);
}

export function mergeChanges(earlier: readonly AreaFeature[], later: readonly AreaFeature[]): AreaFeature[] {
  return [...new Map([...earlier, ...later].map((change) => [change.id, change])).values()];
}
