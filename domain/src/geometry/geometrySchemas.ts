import type { LineString, MultiPolygon, Point, Polygon, Position } from 'geojson';
import { z } from 'zod';

import { createSchemaError } from '../i18n/messages.ts';

export type AreaGeometry = Polygon | MultiPolygon;
export type DamageGeometry = Point | LineString | AreaGeometry;

/** West, south, east and north in WGS84 degrees. */
export type Bounds = [number, number, number, number];

export function isWgs84Position(position: Position): boolean {
  return Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;
}

function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    (value.length === 2 || value.length === 3) &&
    value.every(Number.isFinite) &&
    isWgs84Position(value)
  );
}

function hasPositionsAtDepth(value: unknown, depth: number): boolean {
  if (depth === 0) return isPosition(value);
  return Array.isArray(value) && value.every((item) => hasPositionsAtDepth(item, depth - 1));
}

// A single predicate per geometry avoids the per-vertex copy that nested z.array schemas make.
function createCoordinatesSchema<Coordinates>(depth: number): z.ZodType<Coordinates, Coordinates> {
  return z.custom<Coordinates>(
    (value) => hasPositionsAtDepth(value, depth),
    createSchemaError('geometry:invalidCoordinates'),
  );
}

export const pointSchema = z.object({ type: z.literal('Point'), coordinates: createCoordinatesSchema<Position>(0) });
export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: createCoordinatesSchema<Position[]>(1),
});
const polygonSchema = z.object({ type: z.literal('Polygon'), coordinates: createCoordinatesSchema<Position[][]>(2) });
const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: createCoordinatesSchema<Position[][][]>(3),
});

export const areaGeometrySchema = z.discriminatedUnion(
  'type',
  [polygonSchema, multiPolygonSchema],
  createSchemaError('geometry:notPolygon'),
);

export const damageGeometrySchema = z.discriminatedUnion(
  'type',
  [pointSchema, lineStringSchema, polygonSchema, multiPolygonSchema],
  createSchemaError('geometry:notLocation'),
);
