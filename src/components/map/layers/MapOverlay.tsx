import type { GeoJSON } from 'geojson';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useMap } from '../../../hooks/map/useMap.ts';
import { getSlotLayerId, type MapSlot } from '../../../services/map/mapStyle.ts';
import type { OverlayLayer, OverlaySource } from '../../../types/mapView.ts';

interface OverlayProps {
  id: string;
  slot: MapSlot;
  /** Compared by identity, as are `source` and `data`. */
  layers: readonly OverlayLayer[];
}

/** Adds a source and its layers to the enclosing MapCanvas while it is mounted. */
export function MapOverlay({ id, slot, source, layers }: OverlayProps & { source: OverlaySource }): null {
  const { overlays } = useMap();

  useEffect(() => {
    const definitions = [...overlays.getValue()];
    const index = definitions.findIndex((definition) => definition.id === id);
    definitions[index < 0 ? definitions.length : index] = { id, beforeId: getSlotLayerId(slot), source, layers };
    overlays.setValue(definitions);
  }, [overlays, id, slot, source, layers]);

  useEffect(
    () => () => overlays.setValue(overlays.getValue().filter((definition) => definition.id !== id)),
    [overlays, id],
  );

  return null;
}

export function GeoJsonOverlay({ data, ...overlayProps }: OverlayProps & { data: GeoJSON }): ReactElement {
  const source = useMemo((): OverlaySource => ({ type: 'geojson', data }), [data]);
  return <MapOverlay {...overlayProps} source={source} />;
}
