import { z } from 'zod';

import { METRES_PER_FOOT } from '../units/units.ts';
import { createSchemaError } from '../i18n/messages.ts';

export const HEIGHT_UNITS = ['m', 'dm', 'cm', 'ft'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
export const METRES_PER_HEIGHT_UNIT: Record<HeightUnit, number> = { m: 1, dm: 0.1, cm: 0.01, ft: METRES_PER_FOOT };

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
