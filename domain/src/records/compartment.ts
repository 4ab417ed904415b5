import { z } from 'zod';

import {
  allowEmpty,
  createIntegerSchema,
  createRangeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  noteSchema,
  recordMetadataShape,
  timestampSchema,
} from './fieldSchemas.ts';
import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';
import { createMessage, createSchemaError } from '../i18n/messages.ts';

export const SPECIES = ['pine', 'spruce', 'birch', 'mixed', 'other'] as const;
export type Species = (typeof SPECIES)[number];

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
  ageYears: allowEmpty(
    createIntegerSchema(
      createMessage('compartmentRules:fields.ageYears'),
      0,
      2000,
      createMessage('compartmentRules:yearsSuffix'),
    ),
  ),
  species: allowEmpty(z.enum(SPECIES, createSchemaError('compartmentRules:invalidSpecies'))),
  meanHeightM: allowEmpty(createRangeSchema(createMessage('compartmentRules:fields.meanHeightM'), 0, 120, ' m')),
  volumeM3Ha: allowEmpty(createRangeSchema(createMessage('compartmentRules:fields.volumeM3Ha'), 0, 5000, ' m³/ha')),
  siteClass: allowEmpty(createIntegerSchema(createMessage('compartmentRules:fields.siteClass'), 1, 6)),
  note: noteSchema,
  isProtected: z.boolean(createSchemaError('compartmentRules:invalidProtected')).default(false),
  inventoryYear: allowEmpty(createIntegerSchema(createMessage('compartmentRules:fields.inventoryYear'), 1900, 2200)),
  /** When volumeM3Ha was last typed in. Shows whether the attributes postdate a final felling. */
  volumeEnteredAt: allowEmpty(timestampSchema),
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
});

export type Compartment = z.output<typeof compartmentSchema>;
