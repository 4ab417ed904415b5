import type { Position } from 'geojson';

import { createAreaGeometry, getPolygons } from '@latvus/domain/geometry/polygons.ts';
import type { CellValue, SimpleGeometry, TableFeature } from '@latvus/domain/imports/importPreview.ts';

const POSITION_DEPTHS = new Map<unknown, number>([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function hasNumbersAtDepth(value: unknown, depth: number): boolean {
  if (!Array.isArray(value)) return false;
  if (depth === 0) return value.length >= 2 && Number.isFinite(value[0]) && Number.isFinite(value[1]);
  return value.every((item) => hasNumbersAtDepth(item, depth - 1));
}

/** Keeps the polygons, because mapping software adds a label point beside them. */
function mergeGeometries(geometries: (SimpleGeometry | null)[]): SimpleGeometry | null {
  const areas = geometries.filter((geometry) => geometry?.type === 'Polygon' || geometry?.type === 'MultiPolygon');
  return areas.length > 0 ? createAreaGeometry(areas.flatMap(getPolygons)) : (geometries[0] ?? null);
}

/** Returns null when `value` is not a GeoJSON geometry. */
function parseGeometry(value: unknown): SimpleGeometry | null {
  if (!isObject(value)) return null;
  const { type, coordinates, geometries } = value;
  if (type === 'GeometryCollection' && Array.isArray(geometries)) return mergeGeometries(geometries.map(parseGeometry));
  const depth = POSITION_DEPTHS.get(type);
  return depth !== undefined && hasNumbersAtDepth(coordinates, depth)
    ? ({ type, coordinates } as SimpleGeometry)
    : null;
}

/** The geometry's own position arrays, not copies. */
export function listPositions(geometry: SimpleGeometry | null): Position[] {
  const positions: Position[] = [];
  function collectPositions(value: unknown, depth: number): void {
    if (depth === 0) positions.push(value as Position);
    else for (const item of value as unknown[]) collectPositions(item, depth - 1);
  }
  if (geometry) collectPositions(geometry.coordinates, POSITION_DEPTHS.get(geometry.type) ?? 0);
  return positions;
}

function parseCellValue(value: unknown): CellValue {
  if (value === null || value === undefined || value instanceof Uint8Array) return null;
  if (typeof value === 'object') return JSON.stringify(value);
  return typeof value === 'number' || typeof value === 'boolean' ? value : String(value);
}

/** Nested values become JSON text, and an invalid geometry becomes null. */
export function parseFeature(feature: { properties?: unknown; geometry?: unknown }): TableFeature {
  const properties = { ...(isObject(feature.properties) && feature.properties) } as TableFeature['properties'];
  for (const column in properties) properties[column] = parseCellValue(properties[column]);
  return { type: 'Feature', properties, geometry: parseGeometry(feature.geometry) };
}
