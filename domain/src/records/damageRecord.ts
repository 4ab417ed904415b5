import { z } from 'zod';

import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { allowEmpty, createIntegerSchema, createRangeSchema, idSchema, recordMetadataShape } from './fieldSchemas.ts';
import { observationShape } from './observationShape.ts';
import { damageGeometrySchema } from '../geometry/geometrySchemas.ts';

export const DAMAGE_TYPES = ['storm', 'insect', 'fire', 'other'] as const;
export type DamageType = (typeof DAMAGE_TYPES)[number];

export const damageRecordSchema = z.object({
  ...recordMetadataShape,
  ...observationShape,
  propertyId: idSchema,
  compartmentId: allowEmpty(idSchema),
  type: z.enum(DAMAGE_TYPES, createSchemaError('records:invalidDamageType')),
  severity: createIntegerSchema(createMessage('records:fields.severity'), 1, 3),
  geometry: damageGeometrySchema,
  /** Computed and unrounded; 0 for a point or a line. */
  areaM2: z.number().catch(0),
  damagedVolumeM3: allowEmpty(createRangeSchema(createMessage('records:fields.damagedVolume'), 0, 10_000_000, ' m³')),
});

export type DamageRecord = z.output<typeof damageRecordSchema>;
