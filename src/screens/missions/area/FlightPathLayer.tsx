import type { LineString } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { createLineLayers, createPointLayer } from '../../../components/map/layers/layerStyles.ts';
import { GeoJsonOverlay } from '../../../components/map/layers/MapOverlay.tsx';
import { colors } from '../../../theme/theme.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { splitFlightLegs } from '../planner/flightLegs.ts';

const TRANSIT_LAYERS = createLineLayers('flight-transit', colors.information, { widthDp: 1.5, isDashed: true });
const PHOTO_LAYERS = [
  ...createLineLayers('flight-path', colors.information, { widthDp: 2 }),
  createPointLayer('flight-start', colors.information, 6),
];

export function FlightPathLayer({ path }: { path: LineString }): ReactElement {
  const { photoData, transitData } = useMemo(() => {
    const { photoLegs, transitLegs } = splitFlightLegs(path);
    return {
      photoData: createFeatureCollection([
        { geometry: photoLegs },
        { geometry: { type: 'Point', coordinates: path.coordinates[0] } },
      ]),
      transitData: createFeatureCollection(transitLegs.coordinates.length > 0 ? [{ geometry: transitLegs }] : []),
    };
  }, [path]);
  return (
    <>
      <GeoJsonOverlay id="flight-transit" slot="selection" data={transitData} layers={TRANSIT_LAYERS} />
      <GeoJsonOverlay id="flight-path" slot="selection" data={photoData} layers={PHOTO_LAYERS} />
    </>
  );
}
