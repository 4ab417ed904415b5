import type { LineString, Point } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { createLabelLayer, createLineLayers, createPointLayer } from '../../../components/map/layers/layerStyles.ts';
import { GeoJsonOverlay } from '../../../components/map/layers/MapOverlay.tsx';
import { t } from '../../../i18n/i18n.ts';
import { colors } from '../../../theme/theme.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { splitFlightLegs } from '../planner/flightLegs.ts';

const TRANSIT_LAYERS = createLineLayers('flight-transit', colors.information, { widthDp: 1.5, isDashed: true });
const PHOTO_LAYERS = [
  ...createLineLayers('flight-path', colors.information, { widthDp: 2 }),
  createPointLayer('flight-start', colors.amber, 6),
];
const LABEL_LAYERS = [createLabelLayer('flight-points', { 'text-anchor': 'bottom', 'text-offset': [0, -0.7] })];

export function FlightPathLayer({
  path,
  takeOffPoint,
}: {
  path: LineString;
  takeOffPoint?: Point | null;
}): ReactElement {
  const { photoData, transitData, pointData } = useMemo(() => {
    const { photoLegs, transitLegs } = splitFlightLegs(path);
    const start: Point = { type: 'Point', coordinates: path.coordinates[0] };
    const points = [
      { geometry: start, label: t('flights:area.start') },
      ...(takeOffPoint ? [{ geometry: takeOffPoint, label: t('navigation:titles.TakeOffPoint') }] : []),
    ];
    return {
      pointData: createFeatureCollection(points),
      photoData: createFeatureCollection([{ geometry: photoLegs }, ...points]),
      transitData: createFeatureCollection(transitLegs.coordinates.length > 0 ? [{ geometry: transitLegs }] : []),
    };
  }, [path, takeOffPoint]);
  return (
    <>
      <GeoJsonOverlay id="flight-transit" slot="selection" data={transitData} layers={TRANSIT_LAYERS} />
      <GeoJsonOverlay id="flight-path" slot="selection" data={photoData} layers={PHOTO_LAYERS} />
      <GeoJsonOverlay id="flight-points" slot="selection" data={pointData} layers={LABEL_LAYERS} />
    </>
  );
}
