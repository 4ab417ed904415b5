import { z } from 'zod';

import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';
import { idSchema, recordMetadataShape, timestampSchema } from './fieldSchemas.ts';

/** Ground where the canopy was lost between two height sources. */
export const damageSuggestionSchema = z.object({
  ...recordMetadataShape,
  propertyId: idSchema,
  geometry: areaGeometrySchema,
  /** Computed and unrounded. */
  areaM2: z.number().catch(0),
  earlierAt: timestampSchema,
  laterAt: timestampSchema,
  isDismissed: z.boolean().default(false),
});

export type DamageSuggestion = z.output<typeof damageSuggestionSchema>;
