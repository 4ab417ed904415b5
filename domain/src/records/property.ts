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
  /** Server-owned: identifies what the damage suggestions were found from. */
  canopyInputHash: allowEmpty(z.string()),
  /** Server-owned: a scan or a flight did not fit the one before it, so no damage is suggested there. */
  hasUnregisteredHeights: z.boolean().default(false),
});

export type Property = z.output<typeof propertySchema>;
