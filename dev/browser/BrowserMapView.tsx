import {
  addProtocol,
  AJAXError,
  Map as MapLibreMap,
  type RequestParameters,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapViewProps, OverlayDefinition } from '../../src/types/mapView.ts';
import { addMapImages } from './addMapImages.ts';
import { applyOverlays } from './applyOverlays.ts';
import { MAP_WORKER_URL } from './appShell.ts';
import { FILE_PROTOCOL, findBlob } from './browserFileStore.ts';

setWorkerUrl(MAP_WORKER_URL);
addProtocol(FILE_PROTOCOL, async ({ url }) => {
  const blob = await findBlob(url.slice(`${FILE_PROTOCOL}://`.length));
  if (!blob) throw new AJAXError(404, 'Not Found', url, new Blob());
  return { data: await blob.arrayBuffer() };
});

export function BrowserMapView({
  ref,
  mapStyle,
  overlays,
  initialCamera,
  maxZoom,
  isPanEnabled,
  authorization,
  onPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const appliedOverlaysRef = useRef<readonly OverlayDefinition[]>([]);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const authorizeRequest = useEffectEvent((url: string): RequestParameters =>
    url.startsWith(authorization.urlPrefix)
      ? { url, headers: { Authorization: `Bearer ${authorization.token}` } }
      : { url },
  );

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const map = new MapLibreMap({
      container,
      style: mapStyle as StyleSpecification,
      center: initialCamera.center as [number, number],
      zoom: initialCamera.zoom,
      maxZoom,
      maxPitch: 0,
      dragRotate: false,
      doubleClickZoom: false,
      attributionControl: false,
      fadeDuration: 0,
      transformRequest: (url) => authorizeRequest(url),
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('style.load', () => setLoadedMap(map));
    map.on('style.load', () => void addMapImages(map));
    map.on('click', ({ lngLat }) => onPress(lngLat.toArray()));
    map.on('move', () => onCameraChange({ center: map.getCenter().toArray(), zoom: map.getZoom() }));
    // End-to-end tests read the projection and the rendered features from the element's `map`.
    Object.assign(container, { map });
    mapRef.current = map;
    appliedOverlaysRef.current = [];
    return () => map.remove();
  }, [mapStyle, initialCamera, maxZoom, onPress, onCameraChange]);

  useEffect(() => {
    if (!loadedMap || loadedMap !== mapRef.current) return;
    applyOverlays(loadedMap, appliedOverlaysRef.current, overlays);
    appliedOverlaysRef.current = overlays;
  }, [loadedMap, overlays]);

  useEffect(() => {
    mapRef.current?.dragPan[isPanEnabled ? 'enable' : 'disable']();
  }, [isPanEnabled]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: ({ center, zoom }, duration) =>
        mapRef.current?.easeTo({ center: center as [number, number], zoom, duration }),
    }),
    [],
  );

  return <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0, isolation: 'isolate' }} />;
}
