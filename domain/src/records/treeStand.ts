import { z } from 'zod';

import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';
import type { DomainCatalogues } from '../i18n/i18n.ts';
import { createMessage, createSchemaError, type Message } from '../i18n/messages.ts';
import { ACTION_TYPES } from './actionTypes.ts';
import { allowEmpty, createIntegerSchema, createRangeSchema, idSchema, timestampSchema } from './fieldSchemas.ts';

export const DEVELOPMENT_CLASSES = [
  'open',
  'smallSeedlings',
  'seedlings',
  'seedlingsWithOverstorey',
  'young',
  'advanced',
  'mature',
  'shelterwood',
  'seedTrees',
  'unevenAged',
] as const;
export const SOIL_TYPES = ['coarse', 'fine', 'stony', 'rock', 'peat', 'organic'] as const;

/** In ascending order of strictness. */
export const HARVEST_SEASONS = ['anyTime', 'summer', 'drySummer', 'winter'] as const;
export const CUTTING_RESTRICTIONS = ['other', 'noThinning', 'noFinalFelling'] as const;

type CuttingRestriction = (typeof CUTTING_RESTRICTIONS)[number];

/** Different restrictions give 'other', which applies to every kind of cutting. */
export function combineCuttingRestrictions(
  restrictions: readonly (CuttingRestriction | null | undefined)[],
): CuttingRestriction | null {
  const [first = null, ...others] = new Set(restrictions.filter(Boolean));
  return others.length > 0 ? 'other' : first;
}

const RECOMMENDED_METHODS = [
  'firstThinning',
  'overstoreyRemoval',
  'seedTrees',
  'shelterwood',
  'siteClearing',
  'soilPreparation',
  'naturalRegeneration',
  'sowing',
  'fertilization',
  'ditching',
] as const;

export const MAX_LIST_LENGTH = 1_000;

type FieldName = keyof DomainCatalogues['compartmentRules']['fields'];

function createLabel(field: FieldName): Message {
  return createMessage(`compartmentRules:fields.${field}`);
}

function createAmountSchema(field: FieldName, maximum: number, unit: string): z.ZodDefault<z.ZodNullable<z.ZodNumber>> {
  return allowEmpty(createRangeSchema(createLabel(field), 0, maximum, ` ${unit}`));
}

export function createChoiceSchema<const Values extends readonly string[]>(
  field: FieldName,
  values: Values,
): z.ZodDefault<z.ZodNullable<z.ZodEnum<z.core.util.ToEnum<Values[number]>>>> {
  return allowEmpty(z.enum(values, createSchemaError('compartmentRules:invalidChoice', { label: createLabel(field) })));
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH).default([]);
}

/** The values that both a compartment and each of its strata have. */
export const treeValuesShape = {
  ageYears: allowEmpty(
    createIntegerSchema(createLabel('ageYears'), 0, 2000, createMessage('compartmentRules:yearsSuffix')),
  ),
  meanHeightM: createAmountSchema('meanHeightM', 120, 'm'),
  volumeM3Ha: createAmountSchema('volumeM3Ha', 5000, 'm³/ha'),
  sawlogM3Ha: createAmountSchema('sawlogM3Ha', 5000, 'm³/ha'),
  pulpwoodM3Ha: createAmountSchema('pulpwoodM3Ha', 5000, 'm³/ha'),
  basalAreaM2Ha: createAmountSchema('basalAreaM2Ha', 500, 'm²/ha'),
  meanDiameterCm: createAmountSchema('meanDiameterCm', 500, 'cm'),
  stemsPerHa: createAmountSchema('stemsPerHa', 500_000, '/ha'),
};

const measurementSourceSchema = allowEmpty(z.enum(['file', 'typed', 'plots', 'merge']));

export const recommendedWorkSchema = z.object({
  type: z.enum(ACTION_TYPES),
  method: allowEmpty(z.enum(RECOMMENDED_METHODS)),
  year: allowEmpty(createIntegerSchema(createMessage('records:fields.plannedYear'), 1900, 2200)),
});

export const measurementShape = {
  /** Yearly. */
  growthM3Ha: createAmountSchema('growthM3Ha', 100, 'm³/ha'),
  developmentClass: createChoiceSchema('developmentClass', DEVELOPMENT_CLASSES),
  /** The date that the source states for volumeM3Ha, from which growth counts. It may lie ahead. */
  measuredAt: allowEmpty(timestampSchema),
  measurementSource: measurementSourceSchema,
  /** This time and the next four order the values of MEASUREMENT_GROUPS against cuttings. Null means undated. */
  volumeEnteredAt: allowEmpty(timestampSchema),
  ageEnteredAt: allowEmpty(timestampSchema),
  heightEnteredAt: allowEmpty(timestampSchema),
  structureEnteredAt: allowEmpty(timestampSchema),
  recommendationsEnteredAt: allowEmpty(timestampSchema),
  /** Newest first. */
  earlierMeasurements: createListSchema(
    z.object({
      measuredAt: allowEmpty(timestampSchema),
      measurementSource: measurementSourceSchema,
      volumeM3Ha: treeValuesShape.volumeM3Ha,
      meanHeightM: treeValuesShape.meanHeightM,
    }),
  ),
  /** The cuttings that a merge has already taken out of the values. */
  includedActionIds: createListSchema(idSchema),
  /** The same for reopened cuttings that were taken out of only some of the merged parts. */
  includedAreas: createListSchema(z.object({ actionId: idSchema, geometry: areaGeometrySchema })),
  /** Merged parts that keep their own share of volumeM3Ha until it is measured again. */
  volumeZones: createListSchema(
    z.object({
      geometry: areaGeometrySchema,
      volumeM3Ha: z.number().nonnegative(),
      /** Its growth as a multiple of growthM3Ha. */
      growthRatio: z.number().nonnegative().default(1),
    }),
  ),
  recommendations: createListSchema(recommendedWorkSchema.extend({ volumeM3Ha: treeValuesShape.volumeM3Ha })),
  /** Cuttings that the source lists as notified to the authority and not yet done. */
  notifiedCuttings: createListSchema(z.object({ type: z.enum(ACTION_TYPES), date: allowEmpty(z.iso.date()) })),
};
