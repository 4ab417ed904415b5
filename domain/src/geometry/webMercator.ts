import type { Position } from 'geojson';

import type { Bounds } from './geometrySchemas.ts';
import { clampValue } from '../utils/clampValue.ts';
import { RADIANS_PER_DEGREE, SEMI_MAJOR_AXIS_M } from './ellipsoid.ts';

export const TILE_SIZE_PX = 256;
export const EQUATOR_LENGTH_M = 2 * Math.PI * SEMI_MAJOR_AXIS_M;

const MAX_LATITUDE = 85.051128779807;

/** Inclusive XYZ tile indices at one zoom. */
export interface TileRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Projects to the unit square: x grows east and y south. */
export function projectToWorld([longitude, latitude]: Position): [number, number] {
  const clampedLatitude = clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE);
  return [longitude / 360 + 0.5, 0.5 - Math.atanh(Math.sin(clampedLatitude * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

export function unprojectFromWorld(x: number, y: number): Position {
  return [(x - 0.5) * 360, Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE];
}

/** Ground length, at `latitude`, of one unit of the projected square. */
export function calculateWorldWidthM(latitude: number): number {
  return EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE);
}

export function calculateTileRange([west, south, east, north]: Bounds, zoom: number): TileRange {
  const tileCount = 2 ** zoom;
  const getTileIndex = (coordinate: number): number => clampValue(Math.floor(coordinate * tileCount), 0, tileCount - 1);
  const [minX, minY] = projectToWorld([west, north]).map(getTileIndex);
  const [maxX, maxY] = projectToWorld([east, south]).map(getTileIndex);
  return { minX, minY, maxX, maxY };
}
