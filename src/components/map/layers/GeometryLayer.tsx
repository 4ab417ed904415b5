import type { GeoJSON } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import type { MapSlot } from '../../../services/map/mapStyle.ts';
import { createFillLayer, createLineLayers, createPointLayer } from './layerStyles.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

interface GeometryLayerProps {
  id: string;
  data: GeoJSON;
  color: string;
  slot?: MapSlot;
  fillOpacity?: number;
  casingColor?: string;
  isDashed?: boolean;
  pointRadiusDp?: number;
}

/** Draws points, lines and areas in one colour. */
export function GeometryLayer({
  id,
  data,
  color,
  slot = 'selection',
  fillOpacity = 0.2,
  casingColor,
  isDashed,
  pointRadiusDp,
}: GeometryLayerProps): ReactElement {
  const layers = useMemo(
    () => [
      createFillLayer(id, color, fillOpacity),
      ...createLineLayers(id, color, { casingColor, isDashed }),
      createPointLayer(id, color, pointRadiusDp),
    ],
    [id, color, fillOpacity, casingColor, isDashed, pointRadiusDp],
  );
  return <GeoJsonOverlay id={id} slot={slot} data={data} layers={layers} />;
}
