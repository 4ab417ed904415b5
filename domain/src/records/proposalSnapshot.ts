import { z } from 'zod';

import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';
import { createMessage } from '../i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import { createTextSchema } from './fieldSchemas.ts';
import { contactDetailsSchema } from './priceList.ts';

/** Bounds the size of a stored proposal. */
export const MAX_MAP_SHAPE_COUNT = 1_000;

/** A compartment's number of at most 40 characters, with the suffix that tells repeats apart. */
const numberSchema = createTextSchema(createMessage('records:fields.number'), 44);
export const compartmentNumbersSchema = z.array(numberSchema).max(MAX_COMPARTMENTS_PER_PROPERTY);

const cuttingWarningSchema = z.object({
  code: z.enum(['overlap', 'repeatedFelling', 'overCut', 'protected', 'restricted', 'notified', 'deleted', 'reshaped']),
  compartmentNumbers: compartmentNumbersSchema,
  /** This field and the next are set for `overCut`. */
  year: z.number().optional(),
  excessM3: z.number().optional(),
});

export type CuttingWarning = z.output<typeof cuttingWarningSchema>;

const mapShapeSchema = z.object({
  number: numberSchema,
  /** Simplified to the scale of the printed map. */
  geometry: areaGeometrySchema,
  /** False for a neighbour in the background. */
  isOffered: z.boolean(),
  isProtected: z.boolean(),
});

export type MapShape = z.output<typeof mapShapeSchema>;

/** What a proposal's document takes from other records, as they were when it was sent. */
export const proposalSnapshotSchema = z.object({
  propertyName: createTextSchema(createMessage('records:fields.name')),
  registerNumber: createTextSchema(createMessage('pricing:fields.registerNumber')),
  ownerContact: contactDetailsSchema,
  teamName: createTextSchema(createMessage('records:fields.teamName')),
  companyDetails: contactDetailsSchema,
  /** Ground under several lines counts once. */
  areaM2: z.number().nonnegative(),
  warnings: z.array(cuttingWarningSchema).max(MAX_COMPARTMENTS_PER_PROPERTY),
  mapShapes: z.array(mapShapeSchema).max(MAX_MAP_SHAPE_COUNT),
});

export type ProposalSnapshot = z.output<typeof proposalSnapshotSchema>;
