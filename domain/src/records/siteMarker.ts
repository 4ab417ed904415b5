import { z } from 'zod';

import { areaGeometrySchema, damageGeometrySchema } from '../geometry/geometrySchemas.ts';
import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { createRangeSchema, idSchema, recordMetadataShape } from './fieldSchemas.ts';
import { observationShape } from './observationShape.ts';

export const MARKER_TYPES = [
  'landing',
  'haulRoad',
  'crossing',
  'stream',
  'powerLine',
  'softGround',
  'retentionTrees',
  'natureSite',
  'heritageSite',
  'other',
] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

const markerTypeSchema = z.enum(
  MARKER_TYPES,
  createSchemaError('fieldRules:invalidMarkerType', { types: MARKER_TYPES.join(', ') }),
);

export const siteMarkerSchema = z.object({
  ...recordMetadataShape,
  ...observationShape,
  propertyId: idSchema,
  type: markerTypeSchema,
  geometry: damageGeometrySchema,
});

export type SiteMarker = z.output<typeof siteMarkerSchema>;

/** It holds a copy of the marker's zone, so that deleting the marker never adds ground to a cutting. */
export const exclusionSchema = z.object({
  markerId: idSchema,
  markerType: markerTypeSchema,
  bufferM: createRangeSchema(createMessage('fieldRules:fields.buffer'), 0, 1000, ' m'),
  geometry: areaGeometrySchema,
  /** This field and the next are the action's from before the exclusion. */
  previousVolumeM3: z.number().nonnegative().default(0),
  previousCost: z.number().nonnegative().default(0),
});
