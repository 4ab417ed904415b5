import type { Position } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';
import { calculateLocalScale, RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';
import { calculateLocalDistanceM, findEdgesInBounds } from '@latvus/domain/geometry/localPlane.ts';
import { interpolatePosition } from '@latvus/domain/geometry/segments.ts';

import { useDebouncedViewport } from '../../../hooks/map/useMap.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { calculateMetresPerDp, calculateVisibleBounds } from '../../../utils/map/mapProjection.ts';
import { createLabelLayer } from '../layers/layerStyles.ts';
import { GeoJsonOverlay } from '../layers/MapOverlay.tsx';

const MIN_LABELED_SIDE_DP = 64;

const LABEL_LAYER = createLabelLayer('side-lengths');
// The map's own collision detection would fade the labels out and in on every step of a drag.
const LAYERS = [
  {
    ...LABEL_LAYER,
    layout: {
      ...LABEL_LAYER.layout,
      'text-rotate': ['get', 'angleDeg'],
      'text-offset': [0, -1.1],
      'text-allow-overlap': true,
    },
  },
] as OverlayLayer[];

/** Writes its length along each side of `paths` that is long enough on screen. */
export function SideLengthLayer({ paths }: { paths: readonly (readonly Position[])[] }): ReactElement {
  const viewport = useDebouncedViewport();
  const { formatQuantity } = useUnits();
  const labels = useMemo(() => {
    const scale = calculateLocalScale(viewport.center[1]);
    const minLengthM = MIN_LABELED_SIDE_DP * calculateMetresPerDp(viewport);
    const sides = findEdgesInBounds(paths, calculateVisibleBounds(viewport))
      .filter(([start, end]) => calculateLocalDistanceM(start, end, scale) >= minLengthM)
      .map(([start, end]) => ({ start, end, midpoint: interpolatePosition(start, end, 0.5) }));
    const areColliding = (first: Position, second: Position): boolean =>
      calculateLocalDistanceM(first, second, scale) < minLengthM / 2;
    return createFeatureCollection(
      sides
        .filter((side) => sides.find(({ midpoint }) => areColliding(midpoint, side.midpoint)) === side)
        .map(({ start, end, midpoint }) => ({
          geometry: { type: 'Point', coordinates: midpoint },
          label: formatQuantity(calculateDistanceM(start, end), 'length'),
          angleDeg: -Math.atan(((end[1] - start[1]) * scale.y) / ((end[0] - start[0]) * scale.x)) / RADIANS_PER_DEGREE,
        })),
    );
  }, [paths, viewport, formatQuantity]);
  return <GeoJsonOverlay id="side-lengths" slot="markers" data={labels} layers={LAYERS} />;
}
