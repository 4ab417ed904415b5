import { z } from 'zod';

import { createMessage } from '../i18n/messages.ts';
import { allowEmpty, createRequiredTextSchema, createTextSchema, recordMetadataShape } from './fieldSchemas.ts';
import { areaGeometrySchema } from '../geometry/geometrySchemas.ts';
import { contactDetailsSchema } from './priceList.ts';

export const propertySchema = z.object({
  ...recordMetadataShape,
  /** Server-owned. */
  teamId: allowEmpty(createTextSchema(createMessage('records:fields.team'))),
  name: createRequiredTextSchema(createMessage('records:fields.name')),
  ownerName: createTextSchema(createMessage('records:fields.owner')).trim().default(''),
  /** Address, phone and e-mail, as they are printed on a proposal. */
  ownerContact: contactDetailsSchema.default(''),
  registerNumber: createTextSchema(createMessage('pricing:fields.registerNumber')).trim().default(''),
  boundary: allowEmpty(areaGeometrySchema),
  /** Computed: the boundary's area, or without a boundary the sum of the compartments. */
  areaHa: z.number().catch(0),
});

export type Property = z.output<typeof propertySchema>;
