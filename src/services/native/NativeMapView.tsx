import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LngLat,
  Map as MapLibreMap,
  RasterSource,
  TransformRequestManager,
  type ViewStateChangeEvent,
  VectorSource,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { type NativeSyntheticEvent, StyleSheet } from 'react-native';

import type { MapCamera, MapViewProps, OverlayDefinition } from '../../types/mapView.ts';
import { MAP_IMAGES } from '../map/mapImages.ts';

const HEADER_ID = 'authorization';
const IMAGE_ENTRIES = Object.fromEntries(Object.entries(MAP_IMAGES).map(([name, source]) => [name, { source }]));

// GeoJSONSource serialises its data on every render.
const Overlay = memo(function Overlay({
  overlay: { id, beforeId, source, layers },
}: {
  overlay: OverlayDefinition;
}): ReactElement {
  const children = layers.map((layer) => <Layer key={layer.id} {...layer} beforeId={beforeId} />);
  if (source.type === 'geojson')
    return (
      <GeoJSONSource id={id} data={source.data}>
        {children}
      </GeoJSONSource>
    );
  if (source.type === 'vector')
    return (
      <VectorSource id={id} tiles={source.tiles} minzoom={source.minzoom} maxzoom={source.maxzoom}>
        {children}
      </VectorSource>
    );
  return (
    <RasterSource
      id={id}
      tiles={source.tiles}
      tileSize={source.tileSize}
      minzoom={source.minzoom}
      maxzoom={source.maxzoom}
    >
      {children}
    </RasterSource>
  );
});

export function NativeMapView({
  ref,
  mapStyle,
  overlays,
  initialCamera,
  maxZoom,
  isPanEnabled,
  authorization: { urlPrefix, token },
  onPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const startCameraRef = useRef(initialCamera);
  const isStyleLoadedRef = useRef(false);

  useLayoutEffect(() => {
    // Without `match`, the header would go to every host. \Q…\E quotes the prefix in both Java and ICU patterns.
    TransformRequestManager.addHeader({
      id: HEADER_ID,
      name: 'Authorization',
      value: `Bearer ${token}`,
      match: `^\\Q${urlPrefix}\\E`,
    });
  }, [urlPrefix, token]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera: MapCamera, duration: number): void {
      // The camera throws until its native view exists.
      if (isStyleLoadedRef.current)
        cameraRef.current?.easeTo({ center: camera.center as LngLat, zoom: camera.zoom, duration });
      else startCameraRef.current = camera;
    },
  }));

  function handleStyleLoad(): void {
    isStyleLoadedRef.current = true;
    cameraRef.current?.jumpTo({ center: startCameraRef.current.center as LngLat, zoom: startCameraRef.current.zoom });
  }

  function handleRegionChange({ nativeEvent: { center, zoom } }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    // Until the style has loaded, the map may report its default camera instead of initialCamera.
    if (isStyleLoadedRef.current) onCameraChange({ center, zoom });
  }

  return (
    <MapLibreMap
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      dragPan={isPanEnabled}
      // On iOS a double-tap recogniser delays every tap and swallows two quick ones. Android's cannot be removed.
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={({ nativeEvent }) => onPress(nativeEvent.lngLat)}
      onRegionIsChanging={handleRegionChange}
      onRegionDidChange={handleRegionChange}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ center: initialCamera.center as LngLat, zoom: initialCamera.zoom }}
        maxZoom={maxZoom}
      />
      <Images images={IMAGE_ENTRIES} />
      {overlays.map((overlay) => (
        <Overlay key={overlay.id} overlay={overlay} />
      ))}
    </MapLibreMap>
  );
}
