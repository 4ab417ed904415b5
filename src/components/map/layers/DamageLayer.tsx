import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { memo, type ReactElement, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { useAppSelector } from '../../../store/core/hooks.ts';
import {
  selectDamageNumbers,
  selectDamageRecords,
  selectUnsalvagedDamage,
} from '../../../store/damage/damageSelectors.ts';
import { mapColors } from '../../../theme/theme.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { createBadgeLabelLayer, createFillLayer, createLineLayers, createPointLayer } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';
import { SuggestionLayer } from './SuggestionLayer.tsx';

const COLOR: ExpressionSpecification = ['case', ['has', 'isSalvaged'], mapColors.salvagedDamage, mapColors.damage];
const SHAPE_LAYERS = [createFillLayer('damage', COLOR, 0.25), ...createLineLayers('damage', COLOR)];
const MARKER_LAYERS = [createPointLayer('damage', COLOR, 12)];
const LABEL_LAYERS = [createBadgeLabelLayer('damage')];

/** Each marker shows the record's number, as the report does. */
export const DamageLayer = memo(function DamageLayer({ propertyId }: { propertyId: string }): ReactElement {
  const records = useAppSelector((state) => selectDamageRecords(state, propertyId));
  const numbers = useAppSelector((state) => selectDamageNumbers(state, propertyId));
  const unsalvagedRecords = useAppSelector((state) => selectUnsalvagedDamage(state, propertyId), shallowEqual);
  const { shapes, markers } = useMemo(() => {
    const unsalvaged = new Set(unsalvagedRecords);
    const features = records.map((record) => ({
      geometry: record.geometry,
      label: numbers.get(record.id),
      ...(!unsalvaged.has(record) && { isSalvaged: true }),
    }));
    return {
      shapes: createFeatureCollection(features.filter(({ geometry }) => geometry.type !== 'Point')),
      markers: createFeatureCollection(
        features.map((feature) => ({
          ...feature,
          geometry: { type: 'Point', coordinates: findMarkerPosition(feature.geometry) },
        })),
      ),
    };
  }, [records, numbers, unsalvagedRecords]);
  return (
    <>
      <SuggestionLayer propertyId={propertyId} />
      <GeoJsonOverlay id="damage-shapes" slot="damage" data={shapes} layers={SHAPE_LAYERS} />
      <GeoJsonOverlay id="damage-markers" slot="markers" data={markers} layers={MARKER_LAYERS} />
      <GeoJsonOverlay id="damage-labels" slot="markers" data={markers} layers={LABEL_LAYERS} />
    </>
  );
});
