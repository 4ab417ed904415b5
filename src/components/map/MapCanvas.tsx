import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { MapContext, useMap } from '../../hooks/map/useMap.ts';
import { useObservableValue } from '../../hooks/useObservableValue.ts';
import { useServices } from '../../hooks/useServices.ts';
import { GLYPH_PATH_TEMPLATE } from '../../services/map/glyphs.ts';
import { MapController } from '../../services/map/MapController.ts';
import { createMapStyle } from '../../services/map/mapStyle.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectAccessToken } from '../../store/core/sessionSelectors.ts';
import { mapColors } from '../../theme/theme.ts';
import type { MapCamera } from '../../types/mapView.ts';
import { type MapPadding, MAX_ZOOM } from '../../utils/map/mapProjection.ts';

function ControlledMapView(): ReactElement {
  const { MapView, files, apiUrl } = useServices();
  const { setMapView, overlays, initialCamera, isPanEnabled, dispatchPress, updateViewport } = useMap();
  const token = useAppSelector(selectAccessToken);
  const mapStyle = useMemo(() => createMapStyle(files.getMapUrl(GLYPH_PATH_TEMPLATE)), [files]);
  return (
    <MapView
      ref={setMapView}
      mapStyle={mapStyle}
      overlays={useObservableValue(overlays)}
      initialCamera={initialCamera}
      maxZoom={MAX_ZOOM}
      isPanEnabled={useObservableValue(isPanEnabled)}
      authorization={{ urlPrefix: `${apiUrl}/tiles/`, token }}
      onPress={dispatchPress}
      onCameraChange={updateViewport}
    />
  );
}

interface MapCanvasProps {
  /** Read once, at the first layout. */
  initialView: Bounds | MapCamera;
  /** The margins that controls cover; fitted bounds stay inside them. */
  padding?: MapPadding;
  /** Replaces `padding` for `initialView`. */
  initialPadding?: MapPadding;
  style?: StyleProp<ViewStyle>;
  /** MapOverlay layers, and views that are drawn above the map. In-flow views stack at the bottom. */
  children: ReactNode;
}

export function MapCanvas({
  initialView,
  padding,
  initialPadding,
  style = styles.fill,
  children,
}: MapCanvasProps): ReactElement {
  const [controller, setController] = useState<MapController | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report an empty layout.
    if (width === 0 || height === 0) return;
    if (controller) controller.updateViewport({ width, height });
    else setController(new MapController(initialView, { width, height }, padding, initialPadding));
  }

  return (
    <View style={[styles.canvas, style]} onLayout={handleLayout}>
      {controller && (
        <MapContext value={controller}>
          <ControlledMapView />
          <View style={styles.controls}>{children}</View>
        </MapContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { overflow: 'hidden', backgroundColor: mapColors.background },
  controls: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
