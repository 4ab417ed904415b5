import { type ReactElement, useMemo } from 'react';

import type { HarvestCandidate } from '@latvus/domain/harvest/harvestCandidates.ts';

import { GeoJsonOverlay } from '../../components/map/layers/MapOverlay.tsx';
import { colors, mapColors } from '../../theme/theme.ts';
import type { OverlayLayer } from '../../types/mapView.ts';
import { createFeatureCollection } from '../../utils/map/geoJson.ts';

const LAYERS: OverlayLayer[] = [
  {
    id: 'harvest-fill',
    type: 'fill',
    paint: { 'fill-color': ['case', ['get', 'isReady'], colors.amber, colors.textMuted], 'fill-opacity': 0.6 },
  },
  {
    id: 'harvest-line',
    type: 'line',
    filter: ['get', 'isReady'],
    paint: { 'line-color': mapColors.darkCasing, 'line-width': ['interpolate', ['linear'], ['zoom'], 11, 0.5, 16, 3] },
  },
];

export function HarvestLayer({ candidates }: { candidates: readonly HarvestCandidate[] }): ReactElement {
  const data = useMemo(
    () =>
      createFeatureCollection(
        candidates.map(({ compartment, availability }) => ({
          geometry: compartment.geometry,
          isReady: availability === 'ready',
        })),
      ),
    [candidates],
  );
  return <GeoJsonOverlay id="harvest" slot="highlight" data={data} layers={LAYERS} />;
}
