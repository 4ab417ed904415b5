import { memo, type ReactElement, useMemo } from 'react';

import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { t } from '../../../i18n/i18n.ts';
import { LABEL_FONT } from '../../../services/map/glyphs.ts';
import { useAppSelector } from '../../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../../store/records/recordSelectors.ts';
import { colors, mapColors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { createFillLayer, createLineLayers, createPointLayer } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

const SHAPE_LAYERS = [
  createFillLayer('damage', mapColors.damage, 0.25),
  ...createLineLayers('damage', mapColors.damage),
];
const MARKER_LAYERS = [createPointLayer('damage', mapColors.damage, 12)];
const LABEL_LAYERS: OverlayLayer[] = [
  {
    id: 'damage-label',
    type: 'symbol',
    layout: { 'text-field': ['get', 'label'], 'text-font': [LABEL_FONT], 'text-size': 13 },
    paint: { 'text-color': colors.textInverse },
  },
];

/** Each marker shows the type's symbol and the severity, such as S3. */
export const DamageLayer = memo(function DamageLayer({ propertyId }: { propertyId: string }): ReactElement {
  const damageRecords = useAppSelector((state) => selectPropertyRecords(state, 'damageRecord', propertyId));
  const { shapes, markers } = useMemo(
    () => ({
      shapes: createFeatureCollection(
        damageRecords.filter(({ geometry }) => geometry.type !== 'Point').map(({ geometry }) => ({ geometry })),
      ),
      markers: createFeatureCollection(
        damageRecords.map(({ geometry, type, severity }) => ({
          geometry: { type: 'Point', coordinates: findMarkerPosition(geometry) },
          label: t(`map:damageSymbols.${type}`) + severity,
        })),
      ),
    }),
    [damageRecords],
  );
  return (
    <>
      <GeoJsonOverlay id="damage-shapes" slot="damage" data={shapes} layers={SHAPE_LAYERS} />
      <GeoJsonOverlay id="damage-markers" slot="markers" data={markers} layers={MARKER_LAYERS} />
      <GeoJsonOverlay id="damage-labels" slot="markers" data={markers} layers={LABEL_LAYERS} />
    </>
  );
});
