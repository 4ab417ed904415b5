import { memo, type ReactElement, useMemo } from 'react';

import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import { markerColors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { MARKER_IMAGE_SIZE_PX } from '../../../utils/map/markerSymbols.ts';
import { createFillLayer, createLineLayers } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

const SYMBOL_SIZE_DP = 32;

const SHAPE_LAYERS = [
  createFillLayer('marker', ['get', 'color'], 0.25),
  ...createLineLayers('marker', ['get', 'color']),
];
const ROAD_LAYERS = createLineLayers('haul-road', markerColors.haulRoad, { widthDp: 4, isDashed: true });
const SYMBOL_LAYERS: OverlayLayer[] = [
  {
    id: 'marker-symbol',
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'type'],
      'icon-size': SYMBOL_SIZE_DP / MARKER_IMAGE_SIZE_PX,
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];

export const MarkerLayer = memo(function MarkerLayer({ propertyId }: { propertyId: string }): ReactElement {
  const markers = useAppSelector((state) => selectPropertyRecords(state, 'siteMarker', propertyId));
  const { shapes, roads, symbols } = useMemo(() => {
    const features = markers
      .filter(({ geometry }) => geometry.type !== 'Point')
      .map(({ geometry, type }) => ({ geometry, type, color: markerColors[type] }));
    return {
      shapes: createFeatureCollection(features.filter(({ type }) => type !== 'haulRoad')),
      roads: createFeatureCollection(features.filter(({ type }) => type === 'haulRoad')),
      symbols: createFeatureCollection(
        markers.map(({ geometry, type }) => ({
          geometry: { type: 'Point', coordinates: findMarkerPosition(geometry) },
          type,
        })),
      ),
    };
  }, [markers]);
  return (
    <>
      <GeoJsonOverlay id="marker-shapes" slot="damage" data={shapes} layers={SHAPE_LAYERS} />
      <GeoJsonOverlay id="marker-roads" slot="damage" data={roads} layers={ROAD_LAYERS} />
      <GeoJsonOverlay id="marker-symbols" slot="markers" data={symbols} layers={SYMBOL_LAYERS} />
    </>
  );
});
