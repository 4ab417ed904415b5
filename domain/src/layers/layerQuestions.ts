import { z } from 'zod';

import { createSchemaError } from '../i18n/messages.ts';
import { HEIGHT_UNITS } from './heightUnits.ts';

export const ZERO_MEANINGS = ['ground', 'noData'] as const;

/** Facts about a layer file that it may not state. Values are text, since they are also multipart fields. */
export const layerAnswersSchema = z
  .object({
    heightUnit: z.enum(HEIGHT_UNITS, 'heightUnit must be m, dm, cm or ft.'),
    zeroMeaning: z.enum(ZERO_MEANINGS, 'zeroMeaning must be ground or noData.'),
    surface: z.literal('canopy', 'surface must be canopy.'),
    crs: z
      .string(createSchemaError('layerRules:invalidCrs'))
      .overwrite((text) => text.trim().replace(/^(EPSG:*\s*)?/i, 'EPSG:'))
      .regex(/^EPSG:\d{4,6}$/, createSchemaError('layerRules:invalidCrs')),
  })
  .partial();

export type LayerAnswers = z.output<typeof layerAnswersSchema>;

/** The answer without which an import cannot continue. */
export interface LayerQuestion {
  field: keyof LayerAnswers;
  suggestion: string | null;
}
