import type { Position } from 'geojson';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import type { MapCamera, MapViewHandle, OverlayDefinition } from '../../types/mapView.ts';
import {
  calculateFitCamera,
  isAtCamera,
  type MapPadding,
  type MapSize,
  MAX_ZOOM,
  projectToScreen,
  type Viewport,
} from '../../utils/map/mapProjection.ts';
import { ObservableValue } from '../../utils/ObservableValue.ts';

const CAMERA_DURATION_MS = 250;
/** An animation that has not reached its camera by then was interrupted by a gesture. */
const ANIMATION_TIMEOUT_MS = 1000;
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
  private animation: { camera: MapCamera; deadlineMs: number } | null = null;
  private mapView: MapViewHandle | null = null;

  constructor(
    initialView: Bounds | MapCamera,
    size: MapSize,
    padding: MapPadding = DEFAULT_PADDING,
    initialPadding: MapPadding = padding,
  ) {
    this.padding = padding;
    this.initialCamera = Array.isArray(initialView)
      ? calculateFitCamera(initialView, size, initialPadding)
      : initialView;
    this.viewport = new ObservableValue({ ...this.initialCamera, ...size });
  }

  readonly setMapView = (mapView: MapViewHandle | null): void => {
    this.mapView = mapView;
  };

  readonly updateViewport = (change: MapCamera | MapSize): void => {
    const viewport = { ...this.viewport.getValue(), ...change };
    if (this.animation && isAtCamera(viewport, this.animation.camera)) this.animation = null;
    this.viewport.setValue(viewport);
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

  /** The viewport at the end of the running camera animation, or else the current one. */
  getTargetViewport(): Viewport {
    const isAnimating = this.animation !== null && performance.now() < this.animation.deadlineMs;
    return { ...this.viewport.getValue(), ...(isAnimating && this.animation?.camera) };
  }

  moveCamera(change: Partial<MapCamera>, durationMs: number = CAMERA_DURATION_MS): void {
    const { center, zoom } = { ...this.getTargetViewport(), ...change };
    const camera = { center, zoom: clampValue(zoom, 0, MAX_ZOOM) };
    const isMoving = !isAtCamera(this.viewport.getValue(), camera);
    this.animation = isMoving ? { camera, deadlineMs: performance.now() + ANIMATION_TIMEOUT_MS } : null;
    this.mapView?.moveCamera(camera, durationMs);
  }

  fitBounds(bounds: Bounds, padding?: Partial<MapPadding>): void {
    this.moveCamera(calculateFitCamera(bounds, this.viewport.getValue(), { ...this.padding, ...padding }));
  }
}
