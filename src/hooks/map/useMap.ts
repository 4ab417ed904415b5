import { createContext, useEffect, useState } from 'react';

import type { MapController, MapPressHandler } from '../../services/map/MapController.ts';
import type { Viewport } from '../../utils/map/mapProjection.ts';
import { useLatestCallback } from '../useLatestCallback.ts';
import { useObservableValue } from '../useObservableValue.ts';
import { useRequiredContext } from '../useRequiredContext.ts';

const VIEWPORT_DEBOUNCE_MS = 150;

export const MapContext = createContext<MapController | null>(null);

export function useMap(): MapController {
  return useRequiredContext(MapContext, 'MapCanvas');
}

/** Renders the component again on every frame of a camera movement. */
export function useViewport(): Viewport {
  return useObservableValue(useMap().viewport);
}

/** The viewport at the end of the last camera movement. */
export function useDebouncedViewport(): Viewport {
  const { viewport } = useMap();
  const [debouncedViewport, setDebouncedViewport] = useState(viewport.getValue);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const removeListener = viewport.addListener(() => {
      clearTimeout(timer);
      timer = setTimeout(() => setDebouncedViewport(viewport.getValue()), VIEWPORT_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [viewport]);
  return debouncedViewport;
}

/** Receives taps on the map until a later caller takes them over. Pass null to leave them to an earlier caller. */
export function useMapPress(handler: MapPressHandler | null): void {
  const map = useMap();
  const handlePress: MapPressHandler = useLatestCallback((position) => handler?.(position));
  const isEnabled = handler !== null;
  useEffect(() => (isEnabled ? map.addPressHandler(handlePress) : undefined), [map, handlePress, isEnabled]);
}
