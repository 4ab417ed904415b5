import { z } from 'zod';

import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { MAX_NOTE_LENGTH } from '../limits.ts';
import type { ActionType } from './action.ts';
import { priceSchema } from './assortment.ts';
import { createRangeSchema, createTextSchema, recordMetadataShape } from './fieldSchemas.ts';

export const PRICED_TYPES = ['finalFelling', 'thinning', 'salvageCutting'] as const satisfies ActionType[];
export type PricedType = (typeof PRICED_TYPES)[number];

const SILVICULTURE_TYPES = ['planting', 'cleaning'] as const satisfies ActionType[];

/** The keys of costsPerHa. A recommended method without a cost of its own has that of its action's type. */
export const COST_KEYS = [...SILVICULTURE_TYPES, 'soilPreparation', 'sowing', 'ditching', 'fertilization'] as const;

export function isPricedType(type: ActionType): type is PricedType {
  return PRICED_TYPES.some((pricedType) => pricedType === type);
}

export function isSilviculture(type: ActionType): boolean {
  return SILVICULTURE_TYPES.some((silvicultureType) => silvicultureType === type);
}

/** The key of the price of timber that is not divided into assortments. */
export const UNSORTED_KEY = 'unsorted';

export const vatSchema = createRangeSchema(createMessage('pricing:fields.vat'), 0, 100, '%');
export const contactDetailsSchema = createTextSchema(createMessage('pricing:fields.contactDetails'), 1000).trim();

const amountsSchema = z
  .record(z.string().regex(/^[\w-]{1,40}$/), priceSchema, createSchemaError('pricing:invalidPrices'))
  .default({});

/** What a team's offers start from. A team has at most one, whose id is the team's. */
export const priceListSchema = z.object({
  ...recordMetadataShape,
  /** This field and the next two hold prices per m³, by AssortmentKey or UNSORTED_KEY. */
  finalFellingPrices: amountsSchema,
  thinningPrices: amountsSchema,
  salvageCuttingPrices: amountsSchema,
  /** By the members of COST_KEYS. */
  costsPerHa: amountsSchema,
  vatPct: vatSchema.default(0),
  companyDetails: contactDetailsSchema.default(''),
  defaultTerms: createTextSchema(createMessage('pricing:fields.terms'), MAX_NOTE_LENGTH).default(''),
});

export type PriceList = z.output<typeof priceListSchema>;
