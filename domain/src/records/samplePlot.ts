import { z } from 'zod';

import { pointSchema } from '../geometry/geometrySchemas.ts';
import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { SPECIES } from './compartment.ts';
import { allowEmpty, createIntegerSchema, createRangeSchema, idSchema, recordMetadataShape } from './fieldSchemas.ts';
import { observationShape } from './observationShape.ts';

export const PLOT_METHODS = ['relascope', 'stemCount'] as const;

const MAX_STRATUM_COUNT = 20;

export const plotStratumSchema = z.object({
  species: z.enum(SPECIES, createSchemaError('compartmentRules:invalidSpecies')),
  basalAreaM2Ha: createRangeSchema(createMessage('fieldRules:fields.basalArea'), 0, 200, ' m²/ha'),
  /** Of the median tree. 0 for seedlings whose diameter was not measured. */
  meanDiameterCm: createRangeSchema(createMessage('fieldRules:fields.diameter'), 0, 150, ' cm'),
  meanHeightM: createRangeSchema(createMessage('fieldRules:fields.height'), 0, 60, ' m'),
  /** The stems counted on the plot. */
  stemCount: allowEmpty(createIntegerSchema(createMessage('fieldRules:fields.stemCount'), 0, 1000)),
});

export const samplePlotSchema = z.object({
  ...recordMetadataShape,
  ...observationShape,
  propertyId: idSchema,
  compartmentId: allowEmpty(idSchema),
  geometry: allowEmpty(pointSchema),
  method: z.enum(PLOT_METHODS, createSchemaError('fieldRules:invalidMethod')).default('relascope'),
  /** The basal area in m²/ha that one counted stem stands for. */
  relascopeFactor: createRangeSchema(createMessage('fieldRules:fields.relascopeFactor'), 0.25, 20, ' m²/ha').default(1),
  /** Of a stem count's circle. The default gives 50 m². */
  radiusM: createRangeSchema(createMessage('fieldRules:fields.radius'), 1, 30, ' m').default(3.99),
  strata: z
    .array(plotStratumSchema, createSchemaError('fieldRules:invalidStrata', { maxCount: MAX_STRATUM_COUNT }))
    .max(MAX_STRATUM_COUNT),
  /** Computed: the compartment's, when the plot was saved. */
  fertilityClass: z.number().nullable().catch(null),
  /** This field and the next two are computed. */
  volumeM3Ha: z.number().catch(0),
  sawlogM3Ha: z.number().catch(0),
  pulpwoodM3Ha: z.number().catch(0),
});

export type SamplePlot = z.output<typeof samplePlotSchema>;
export type PlotStratum = z.output<typeof plotStratumSchema>;
export type PlotDesign = Pick<SamplePlot, 'method' | 'relascopeFactor' | 'radiusM'>;
