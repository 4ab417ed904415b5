import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import { mapColors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';
import { useGeometryFeatures } from './useGeometryFeatures.ts';

/** Ticks along the inside of the boundary, as topographic maps mark a reserve. They leave any fill colour visible. */
const LAYERS = [
  { id: 'protected-band', paint: { 'line-color': mapColors.casing, 'line-opacity': 0.7 } },
  { id: 'protected-ticks', paint: { 'line-color': mapColors.protection, 'line-dasharray': [0.35, 0.35] } },
].map(({ id, paint }): OverlayLayer => ({
  id,
  type: 'line',
  layout: { 'line-join': 'bevel' },
  paint: {
    ...paint,
    'line-width': ['interpolate', ['linear'], ['zoom'], 11, 2, 16, 9],
    'line-offset': ['interpolate', ['linear'], ['zoom'], 11, 1.5, 16, 5.5],
  },
}));

export function ProtectedLayer({ propertyId }: { propertyId: string }): ReactElement {
  const geometries = useAppSelector(
    (state) =>
      selectPropertyRecords(state, 'compartment', propertyId)
        .filter(({ isProtected }) => isProtected)
        .map(({ geometry }) => geometry),
    shallowEqual,
  );
  const data = useGeometryFeatures(geometries);
  return <GeoJsonOverlay id="protected" slot="highlight" data={data} layers={LAYERS} />;
}
