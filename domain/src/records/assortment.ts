import { z } from 'zod';

import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { SPECIES } from './compartment.ts';
import { allowEmpty, createRangeSchema, timestampSchema } from './fieldSchemas.ts';

const GRADES = ['sawlog', 'pulpwood', 'energyWood'] as const;

export const volumeSchema = createRangeSchema(createMessage('records:fields.volume'), 0, 10_000_000, ' m³');
export const priceSchema = createRangeSchema(createMessage('records:fields.price'), 0, 1_000_000);
export const costSchema = createRangeSchema(createMessage('pricing:fields.cost'), 0, 1_000_000_000);

const assortmentSchema = z.object(
  {
    species: z.enum(SPECIES, createSchemaError('pricing:invalidSpecies')),
    grade: z.enum(GRADES, createSchemaError('pricing:invalidGrade')),
    volumeM3: volumeSchema,
    pricePerM3: priceSchema.default(0),
  },
  createSchemaError('pricing:invalidAssortments'),
);

export type Assortment = z.output<typeof assortmentSchema>;
export type AssortmentKind = Pick<Assortment, 'species' | 'grade'>;
export type AssortmentKey = `${Assortment['species']}-${Assortment['grade']}`;

export function getAssortmentKey({ species, grade }: AssortmentKind): AssortmentKey {
  return `${species}-${grade}`;
}

/** In the order in which they are listed. */
export const ASSORTMENT_KINDS: readonly AssortmentKind[] = [
  ...SPECIES.flatMap((species) => (['sawlog', 'pulpwood'] as const).map((grade) => ({ species, grade }))),
  ...SPECIES.map((species) => ({ species, grade: 'energyWood' as const })),
];

/** An action's fields for money, beside its volumeM3 and pricePerM3. */
export const pricingShape = {
  /** When there are any, the action's volumeM3 is their sum and its pricePerM3 their weighted mean. */
  assortments: z
    .array(assortmentSchema, createSchemaError('pricing:invalidAssortments'))
    .refine(
      (lines) => new Set(lines.map(getAssortmentKey)).size === lines.length,
      createSchemaError('pricing:repeatedAssortment'),
    )
    .default([]),
  /** What the owner pays for the work, before VAT. */
  cost: costSchema.default(0),
  /** When the volumes were replaced by those measured after the cutting. */
  settledAt: allowEmpty(timestampSchema),
};
