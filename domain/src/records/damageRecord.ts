import { z } from 'zod';

import { createMessage, createSchemaError } from '../i18n/messages.ts';
import {
  allowEmpty,
  createIntegerSchema,
  createRangeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  noteSchema,
  recordMetadataShape,
  timestampSchema,
} from './fieldSchemas.ts';
import { damageGeometrySchema } from '../geometry/geometrySchemas.ts';

export const DAMAGE_TYPES = ['storm', 'insect', 'fire', 'other'] as const;
export type DamageType = (typeof DAMAGE_TYPES)[number];

const MAX_DAMAGE_PHOTO_COUNT = 50;

export const damageRecordSchema = z.object({
  ...recordMetadataShape,
  propertyId: idSchema,
  compartmentId: allowEmpty(idSchema),
  type: z.enum(DAMAGE_TYPES, createSchemaError('records:invalidDamageType')),
  severity: createIntegerSchema(createMessage('records:fields.severity'), 1, 3),
  geometry: damageGeometrySchema,
  /** Computed and unrounded; 0 for a point or a line. */
  areaM2: z.number().catch(0),
  accuracyM: allowEmpty(createRangeSchema(createMessage('records:fields.gpsAccuracy'), 0, 1_000_000, ' m')),
  damagedVolumeM3: allowEmpty(createRangeSchema(createMessage('records:fields.damagedVolume'), 0, 10_000_000, ' m³')),
  note: noteSchema,
  photoKeys: z
    .array(
      createRequiredTextSchema(createMessage('records:fields.photoKey')),
      createSchemaError('records:photosNotList'),
    )
    .max(MAX_DAMAGE_PHOTO_COUNT, `A damage record can have at most ${MAX_DAMAGE_PHOTO_COUNT} photos.`)
    .default([]),
  observedAt: timestampSchema,
  /** User id of the first author. Server-owned. */
  createdBy: allowEmpty(createTextSchema(createMessage('records:fields.author'))),
});

export type DamageRecord = z.output<typeof damageRecordSchema>;
