import { z } from 'zod';

import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import { actionSchema } from './action.ts';
import {
  allowEmpty,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  noteSchema,
  recordMetadataShape,
  timestampSchema,
} from './fieldSchemas.ts';

export const PROPOSAL_STATUSES = ['draft', 'sent', 'accepted', 'rejected'] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];

/** The coordinate space of a signature's path. */
export const SIGNATURE_SIZE = { width: 600, height: 300 } as const;
const MAX_SIGNATURE_PATH_LENGTH = 100_000;

export const signatureSchema = z.object({
  signerName: createRequiredTextSchema(createMessage('records:fields.name')),
  /** SVG path data with M and L commands only. */
  path: z
    .string(createSchemaError('records:invalidSignature'))
    .min(1, createSchemaError('records:missingSignature'))
    .max(MAX_SIGNATURE_PATH_LENGTH, createSchemaError('records:signatureTooLong'))
    .regex(/^M[ML\d ]+$/, createSchemaError('records:invalidSignature')),
});

export type Signature = z.output<typeof signatureSchema>;

const proposalLineSchema = actionSchema
  .pick({ type: true, plannedYear: true, volumeM3: true, pricePerM3: true, compartmentIds: true })
  .extend({
    actionId: idSchema,
    /** In the order of compartmentIds. */
    compartmentNumbers: z
      .array(createTextSchema(createMessage('records:fields.number'), 40))
      .max(MAX_COMPARTMENTS_PER_PROPERTY),
    areaM2: z.number().nonnegative(),
  });

export type ProposalLine = z.output<typeof proposalLineSchema>;

export const proposalSchema = z.object({
  ...recordMetadataShape,
  propertyId: idSchema,
  actionIds: z
    .array(idSchema, createSchemaError('records:actionsNotList'))
    .max(MAX_COMPARTMENTS_PER_PROPERTY)
    .default([]),
  status: z.enum(PROPOSAL_STATUSES, createSchemaError('records:invalidProposalStatus')).default('draft'),
  /** Computed. */
  totalVolumeM3: z.number().catch(0),
  /** Computed, exact to the cent. */
  totalValue: z.number().catch(0),
  createdAt: timestampSchema,
  /** Terms for the owner, printed on the document. */
  note: noteSchema,
  /** The actions as they were offered. Null in a draft, whose lines follow its actions. */
  lines: allowEmpty(
    z.array(proposalLineSchema, createSchemaError('records:linesNotList')).max(MAX_COMPARTMENTS_PER_PROPERTY),
  ),
  /** This field and the next two are recorded on sending, so that later changes leave the document as it was. */
  buyerName: allowEmpty(createTextSchema(createMessage('records:fields.buyer'))),
  ownerName: allowEmpty(createTextSchema(createMessage('records:fields.owner'))),
  currency: allowEmpty(z.string().regex(/^[A-Z]{3}$/, createSchemaError('records:invalidCurrencyCode'))),
  sentAt: allowEmpty(timestampSchema),
  decidedAt: allowEmpty(timestampSchema),
  signature: allowEmpty(signatureSchema),
});

export type Proposal = z.output<typeof proposalSchema>;
