import { z } from 'zod';

import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import { priceSchema, pricingShape, volumeSchema } from './assortment.ts';
import {
  allowEmpty,
  createIntegerSchema,
  idSchema,
  noteSchema,
  recordMetadataShape,
  timestampSchema,
} from './fieldSchemas.ts';
import { exclusionSchema } from './siteMarker.ts';
import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';
import { ACTION_TYPES } from './actionTypes.ts';
import { recommendedWorkSchema } from './treeStand.ts';

export { ACTION_TYPES };
export type ActionType = (typeof ACTION_TYPES)[number];

export const ACTION_STATUSES = ['proposed', 'planned', 'done', 'cancelled'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

const MAX_EXCLUSION_COUNT = 200;
const MAX_SALVAGED_RECORD_COUNT = 10_000;

const layoutVersionSchema = z.union([timestampSchema, z.literal('')]);

const removalSchema = z.object({
  compartmentId: idSchema,
  /** Per hectare of areaM2, the action's ground in the compartment. */
  volumeM3Ha: z.number().min(0).max(1e12),
  areaM2: z.number().positive().max(1e15),
  layoutVersion: layoutVersionSchema.default(''),
  /** Its ratio to the volume that stood on that ground, which a merge or a new measurement makes unknowable. */
  standingRatio: allowEmpty(z.number().min(0)),
});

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
  volumeM3: volumeSchema.default(0),
  pricePerM3: priceSchema.default(0),
  ...pricingShape,
  note: noteSchema,
  completedAt: allowEmpty(timestampSchema),
  /** Limits the action to the parts of its compartments that lie inside. */
  area: allowEmpty(areaGeometrySchema),
  /** Zones that are left out of the action's ground. */
  exclusions: z.array(exclusionSchema).max(MAX_EXCLUSION_COUNT).default([]),
  /**
   * What a done cutting took. Without removals it changes no value, since release 1.0.0 may have subtracted it. A
   * reopened action keeps them unused, because a conflict or a restore can make it done again by its status alone.
   */
  removals: allowEmpty(z.array(removalSchema).max(MAX_COMPARTMENTS_PER_PROPERTY)),
  /** It was once done without removals, so its compartments' measured values may already lack its volume. */
  isRemovalRecorded: z.boolean().default(false),
  /** By compartment id, the last split or merge that the author had seen. */
  layoutVersions: z.record(idSchema, layoutVersionSchema).default({}),
  /** The damage records that this cutting salvages. */
  damageIds: z.array(idSchema).max(MAX_SALVAGED_RECORD_COUNT).default([]),
  /** The final felling that this planting follows. */
  precedingActionId: allowEmpty(idSchema),
  /** The imported recommendation that it was adopted from, as it was then, and its stand before any split. */
  recommendation: allowEmpty(recommendedWorkSchema.extend({ originId: idSchema })),
});

export type Action = z.output<typeof actionSchema>;

export type WorkKind = Pick<Action, 'type'> & { recommendation: z.output<typeof recommendedWorkSchema> | null };
export type ActionMethod = NonNullable<z.output<typeof recommendedWorkSchema>['method']>;

/** The recommended method, for as long as the action has the recommended type. */
export function getActionMethod({ type, recommendation }: WorkKind): ActionMethod | null {
  return recommendation?.type === type ? recommendation.method : null;
}
