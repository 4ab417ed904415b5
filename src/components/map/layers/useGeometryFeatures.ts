import { lruMemoize } from '@reduxjs/toolkit';
import type { FeatureCollection, Geometry } from 'geojson';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { createFeatureCollection } from '../../../utils/map/geoJson.ts';

function createGeometryFeatures(geometries: readonly Geometry[]): FeatureCollection {
  return createFeatureCollection(geometries.map((geometry) => ({ geometry })));
}

/** Keeps its identity while `geometries` has the same items, since the map serialises and tiles each new source. */
export function useGeometryFeatures(geometries: readonly Geometry[]): FeatureCollection {
  const [getFeatures] = useState(() => lruMemoize(createGeometryFeatures, shallowEqual));
  return getFeatures(geometries);
}
