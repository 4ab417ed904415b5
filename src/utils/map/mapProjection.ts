import type { Position } from 'geojson';

import { calculateWorldWidthM, projectToWorld, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { MapCamera, ScreenPoint } from '../../types/mapView.ts';

export const MAX_ZOOM = 22;

/** A one-hectare square is about 170 dp wide at this zoom and 60°N. */
export const DRAWING_ZOOM = 16;

const WORLD_SIZE_AT_ZOOM_ZERO_DP = 512;
const MAX_FIT_ZOOM = 18;

export interface MapSize {
  width: number;
  height: number;
}

export interface Viewport extends MapCamera, MapSize {}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

function calculateWorldSizeDp(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_ZERO_DP * 2 ** zoom;
}

export function projectToScreen(viewport: Viewport, position: Position): ScreenPoint {
  const worldSizeDp = calculateWorldSizeDp(viewport.zoom);
  const [centerX, centerY] = projectToWorld(viewport.center);
  const [x, y] = projectToWorld(position);
  return { x: (x - centerX) * worldSizeDp + viewport.width / 2, y: (y - centerY) * worldSizeDp + viewport.height / 2 };
}

export function unprojectFromScreen(viewport: Viewport, { x, y }: ScreenPoint): Position {
  const worldSizeDp = calculateWorldSizeDp(viewport.zoom);
  const [centerX, centerY] = projectToWorld(viewport.center);
  return unprojectFromWorld(
    centerX + (x - viewport.width / 2) / worldSizeDp,
    centerY + (y - viewport.height / 2) / worldSizeDp,
  );
}

/** Whether `position` is on the map, inside `padding`. */
export function isPositionInView(
  viewport: Viewport,
  position: Position,
  { top = 0, right = 0, bottom = 0, left = 0 }: Partial<MapPadding> = {},
): boolean {
  const { x, y } = projectToScreen(viewport, position);
  return x > left && x < viewport.width - right && y > top && y < viewport.height - bottom;
}

export function isAtCamera(viewport: Viewport, { center, zoom }: MapCamera): boolean {
  const { x, y } = projectToScreen(viewport, center);
  return Math.hypot(x - viewport.width / 2, y - viewport.height / 2) <= 1 && Math.abs(viewport.zoom - zoom) < 0.01;
}

export function calculateMetresPerDp({ center, zoom }: MapCamera): number {
  return calculateWorldWidthM(center[1]) / calculateWorldSizeDp(zoom);
}

export function calculateVisibleBounds(viewport: Viewport): Bounds {
  const [west, north] = unprojectFromScreen(viewport, { x: 0, y: 0 });
  const [east, south] = unprojectFromScreen(viewport, { x: viewport.width, y: viewport.height });
  return [west, south, east, north];
}

/** The camera that shows `bounds` inside `padding`. */
export function calculateFitCamera([west, south, east, north]: Bounds, size: MapSize, padding: MapPadding): MapCamera {
  const [minX, minY] = projectToWorld([west, north]);
  const [maxX, maxY] = projectToWorld([east, south]);
  const innerWidth = Math.max(size.width / 4, size.width - padding.left - padding.right);
  const innerHeight = Math.max(size.height / 8, size.height - padding.top - padding.bottom);
  const worldSizeDp = Math.min(
    innerWidth / (maxX - minX),
    innerHeight / (maxY - minY),
    calculateWorldSizeDp(MAX_FIT_ZOOM),
  );
  return {
    center: unprojectFromWorld(
      (minX + maxX + (padding.right - padding.left) / worldSizeDp) / 2,
      (minY + maxY + (padding.bottom - padding.top) / worldSizeDp) / 2,
    ),
    zoom: Math.log2(worldSizeDp / WORLD_SIZE_AT_ZOOM_ZERO_DP),
  };
}
