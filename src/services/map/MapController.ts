import type { Position } from 'geojson';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import type { MapCamera, MapViewHandle, OverlayDefinition } from '../../types/mapView.ts';
import {
  calculateFitCamera,
  type MapPadding,
  type MapSize,
  MAX_ZOOM,
  projectToScreen,
  type Viewport,
} from '../../utils/map/mapProjection.ts';
import { ObservableValue } from '../../utils/ObservableValue.ts';

const CAMERA_DURATION_MS = 250;
const DEFAULT_PADDING: MapPadding = { top: 24, right: 24, bottom: 24, left: 24 };

export type MapPressHandler = (position: Position) => void;

/** The state of one MapCanvas, shared by the layers and controls inside it. */
export class MapController {
  readonly initialCamera: MapCamera;
  readonly viewport: ObservableValue<Viewport>;
  readonly overlays = new ObservableValue<readonly OverlayDefinition[]>([]);
  readonly isPanEnabled = new ObservableValue(true);
  private readonly padding: MapPadding;
  private pressHandlers: MapPressHandler[] = [];
  private hasPress = false;
  private mapView: MapViewHandle | null = null;

  constructor(initialView: Bounds | MapCamera, size: MapSize, padding: MapPadding = DEFAULT_PADDING) {
    this.padding = padding;
    this.initialCamera = Array.isArray(initialView) ? calculateFitCamera(initialView, size, padding) : initialView;
    this.viewport = new ObservableValue({ ...this.initialCamera, ...size });
  }

  readonly setMapView = (mapView: MapViewHandle | null): void => {
    this.mapView = mapView;
  };

  readonly updateViewport = (change: MapCamera | MapSize): void => {
    this.viewport.setValue({ ...this.viewport.getValue(), ...change });
  };

  readonly dispatchPress = (position: Position): void => {
    this.hasPress = true;
    this.pressHandlers.at(-1)?.(position);
  };

  /** Whether the map has been tapped, or moved from its initial centre. */
  hasInteraction(): boolean {
    const viewport = this.viewport.getValue();
    const { x, y } = projectToScreen(viewport, this.initialCamera.center);
    return this.hasPress || Math.hypot(x - viewport.width / 2, y - viewport.height / 2) > 1;
  }

  /** Only the most recently added handler receives presses. */
  addPressHandler(handler: MapPressHandler): () => void {
    this.pressHandlers.push(handler);
    return () => {
      this.pressHandlers = this.pressHandlers.filter((addedHandler) => addedHandler !== handler);
    };
  }

  moveCamera(change: Partial<MapCamera>, durationMs: number = CAMERA_DURATION_MS): void {
    const { center, zoom } = { ...this.viewport.getValue(), ...change };
    this.mapView?.moveCamera({ center, zoom: clampValue(zoom, 0, MAX_ZOOM) }, durationMs);
  }

  fitBounds(bounds: Bounds, padding?: Partial<MapPadding>): void {
    this.moveCamera(calculateFitCamera(bounds, this.viewport.getValue(), { ...this.padding, ...padding }));
  }
}
