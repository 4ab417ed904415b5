import { z } from 'zod';

import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import {
  allowEmpty,
  createIntegerSchema,
  createRangeSchema,
  idSchema,
  noteSchema,
  recordMetadataShape,
  timestampSchema,
} from './fieldSchemas.ts';

export const ACTION_TYPES = ['finalFelling', 'thinning', 'cleaning', 'planting', 'salvageCutting', 'other'] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

export const ACTION_STATUSES = ['proposed', 'planned', 'done', 'cancelled'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const actionSchema = z.object({
  ...recordMetadataShape,
  propertyId: idSchema,
  compartmentIds: z
    .array(idSchema, createSchemaError('records:compartmentsNotList'))
    .max(MAX_COMPARTMENTS_PER_PROPERTY)
    .default([]),
  type: z.enum(ACTION_TYPES, createSchemaError('records:invalidActionType')),
  plannedYear: createIntegerSchema(createMessage('records:fields.plannedYear'), 1900, 2200),
  status: z.enum(ACTION_STATUSES, createSchemaError('records:invalidActionStatus')).default('proposed'),
  volumeM3: createRangeSchema(createMessage('records:fields.volume'), 0, 10_000_000, ' m³').default(0),
  pricePerM3: createRangeSchema(createMessage('records:fields.price'), 0, 1_000_000).default(0),
  note: noteSchema,
  completedAt: allowEmpty(timestampSchema),
});

export type Action = z.output<typeof actionSchema>;
