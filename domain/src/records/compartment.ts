import { z } from 'zod';

import {
  allowEmpty,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  noteSchema,
  photoKeysSchema,
  recordMetadataShape,
  timestampSchema,
} from './fieldSchemas.ts';
import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';
import { createMessage, createSchemaError } from '../i18n/messages.ts';
import {
  createChoiceSchema,
  createListSchema,
  CUTTING_RESTRICTIONS,
  HARVEST_SEASONS,
  measurementShape,
  SOIL_TYPES,
  treeValuesShape,
} from './treeStand.ts';

export const SPECIES = ['pine', 'spruce', 'birch', 'mixed', 'other'] as const;
export type Species = (typeof SPECIES)[number];

const speciesSchema = z.enum(SPECIES, createSchemaError('compartmentRules:invalidSpecies'));

const importSnapshotSchema = z.object({
  boundaryFingerprint: createTextSchema(createMessage('compartmentRules:internalFields.boundaryFingerprint')),
  values: z.record(
    z.string().regex(/^\w{1,40}$/),
    z
      .union([z.number(), z.boolean(), createTextSchema(createMessage('compartmentRules:internalFields.value'))])
      .nullable(),
  ),
});

export const compartmentSchema = z.object({
  ...recordMetadataShape,
  propertyId: idSchema,
  number: createRequiredTextSchema(createMessage('compartmentRules:fields.number'), 40),
  geometry: areaGeometrySchema,
  /** Computed, rounded to 0.01. */
  areaHa: z.number().catch(0),
  /** Computed and unrounded. Totals sum this field. */
  areaM2: z.number().catch(0),
  /** Computed, so that growth can be counted without reading the boundary. */
  isSouthernHemisphere: z.boolean().default(false).catch(false),
  ...treeValuesShape,
  ...measurementShape,
  species: allowEmpty(speciesSchema),
  strata: createListSchema(z.object({ species: speciesSchema, ...treeValuesShape })),
  siteClass: allowEmpty(createIntegerSchema(createMessage('compartmentRules:fields.siteClass'), 1, 6)),
  note: noteSchema,
  photoKeys: photoKeysSchema,
  isProtected: z.boolean(createSchemaError('compartmentRules:invalidProtected')).default(false),
  inventoryYear: allowEmpty(createIntegerSchema(createMessage('compartmentRules:fields.inventoryYear'), 1900, 2200)),
  fertilityClass: allowEmpty(createIntegerSchema(createMessage('compartmentRules:fields.fertilityClass'), 1, 8)),
  soilType: createChoiceSchema('soilType', SOIL_TYPES),
  harvestSeason: createChoiceSchema('harvestSeason', HARVEST_SEASONS),
  protectionReason: allowEmpty(createTextSchema(createMessage('compartmentRules:fields.protectionReason'), 500)),
  /** A ban on all cutting is isProtected. */
  cuttingRestriction: createChoiceSchema('cuttingRestriction', CUTTING_RESTRICTIONS),
  /** The stand's number in the file that it was imported from. */
  sourceNumber: allowEmpty(createTextSchema(createMessage('compartmentRules:fields.sourceNumber'), 40)),
  /** Its splits and merges, oldest first. Actions that a colleague made meanwhile follow them. */
  layoutChanges: createListSchema(
    z.object({
      kind: z.enum(['splitOff', 'splitFrom', 'absorbed', 'mergedInto']),
      compartmentId: idSchema,
      changedAt: timestampSchema,
    }),
  ),
  /** The stand's id in the file that it was imported from. */
  sourceId: allowEmpty(createTextSchema(createMessage('compartmentRules:internalFields.sourceId'))),
  /** The row that it was last imported from, so that importing the row again undoes no later edit. */
  importSnapshot: allowEmpty(importSnapshotSchema),
  /** Server-owned: mean of the tree height raster. */
  rasterHeightM: allowEmpty(z.number()),
  /** Server-owned: dataVersion of the raster behind rasterHeightM. */
  rasterDataVersion: allowEmpty(createTextSchema(createMessage('compartmentRules:internalFields.rasterDataVersion'))),
  /** Server-owned: scan date of the raster behind rasterHeightM. */
  rasterAcquiredAt: allowEmpty(timestampSchema),
  /** Server-owned: mean of the newest flight's tree heights. */
  flightHeight: allowEmpty(z.object({ heightM: z.number(), flownAt: timestampSchema })),
  /** Server-owned: by compartment id, the oldest serverUpdatedAt of that compartment which fits this boundary. */
  reshapedWith: z.record(z.string(), z.string()).optional(),
});

export type Compartment = z.output<typeof compartmentSchema>;
