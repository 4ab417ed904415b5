import { z } from 'zod';

import { allowEmpty, createRequiredTextSchema, createTextSchema, recordMetadataShape } from './fieldSchemas.ts';
import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';

export const propertySchema = z.object({
  ...recordMetadataShape,
  /** Server-owned. */
  teamId: allowEmpty(createTextSchema('Team')),
  name: createRequiredTextSchema('Name'),
  ownerName: createTextSchema('Owner').trim().default(''),
  boundary: allowEmpty(areaGeometrySchema),
  /** Computed: the boundary's area, or without a boundary the sum of the compartments. */
  areaHa: z.number().catch(0),
});

export type Property = z.output<typeof propertySchema>;
