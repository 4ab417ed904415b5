import { type ReactElement, useMemo } from 'react';

import { usePosition } from '../../../hooks/usePosition.ts';
import { mapColors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { calculateMetresPerDp, MAX_ZOOM } from '../../../utils/map/mapProjection.ts';
import { createPointLayer } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

const LAYERS: OverlayLayer[] = [
  {
    id: 'position-accuracy',
    type: 'circle',
    paint: {
      'circle-color': mapColors.position,
      'circle-opacity': 0.15,
      'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 0, 0, MAX_ZOOM, ['get', 'radiusAtMaxZoomDp']],
    },
  },
  createPointLayer('position', mapColors.position, 7),
];

/** The GPS dot inside its accuracy circle. */
export function PositionLayer(): ReactElement {
  const { fix } = usePosition();
  const data = useMemo(
    () =>
      createFeatureCollection(
        fix
          ? [
              {
                geometry: { type: 'Point', coordinates: fix.position },
                radiusAtMaxZoomDp:
                  (fix.accuracyM ?? 0) / calculateMetresPerDp({ center: fix.position, zoom: MAX_ZOOM }),
              },
            ]
          : [],
      ),
    [fix],
  );
  return <GeoJsonOverlay id="position" slot="position" data={data} layers={LAYERS} />;
}
