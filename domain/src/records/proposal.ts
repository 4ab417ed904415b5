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
import { vatSchema } from './priceList.ts';
import { compartmentNumbersSchema, proposalSnapshotSchema } from './proposalSnapshot.ts';
import { recommendedWorkSchema } from './treeStand.ts';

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
  /** Null in a signature that was given together with the acceptance, by a client that does not know this field. */
  signedAt: allowEmpty(timestampSchema),
});

export type Signature = z.output<typeof signatureSchema>;

const proposalLineSchema = actionSchema
  .pick({
    type: true,
    plannedYear: true,
    volumeM3: true,
    pricePerM3: true,
    assortments: true,
    cost: true,
    compartmentIds: true,
  })
  .extend({
    actionId: idSchema,
    method: recommendedWorkSchema.shape.method,
    /** In the order of compartmentIds. */
    compartmentNumbers: compartmentNumbersSchema,
    areaM2: z.number().nonnegative(),
  });

export type ProposalLine = z.output<typeof proposalLineSchema>;

export const SALE_TYPES = ['standing', 'delivery'] as const;

const dateSchema = z.iso.date(createSchemaError('pricing:invalidDate'));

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
  /** Computed: what the owner pays, before VAT. */
  totalCost: z.number().catch(0),
  createdAt: timestampSchema,
  /** Terms for the owner, printed on the document. */
  note: noteSchema,
  saleType: allowEmpty(z.enum(SALE_TYPES, createSchemaError('pricing:invalidSaleType'))),
  validUntil: allowEmpty(dateSchema),
  fellingDeadline: allowEmpty(dateSchema),
  vatPct: vatSchema.default(0),
  /** The actions as they were offered. Null in a draft, whose lines follow its actions. */
  lines: allowEmpty(
    z.array(proposalLineSchema, createSchemaError('records:linesNotList')).max(MAX_COMPARTMENTS_PER_PROPERTY),
  ),
  /** This field and the next three are recorded on sending, so that later changes leave the document as it was. */
  buyerName: allowEmpty(createTextSchema(createMessage('records:fields.buyer'))),
  ownerName: allowEmpty(createTextSchema(createMessage('records:fields.owner'))),
  currency: allowEmpty(z.string().regex(/^[A-Z]{3}$/, createSchemaError('records:invalidCurrencyCode'))),
  snapshot: allowEmpty(proposalSnapshotSchema),
  sentAt: allowEmpty(timestampSchema),
  /** A withdrawn proposal keeps the status `sent`, and no longer reserves its actions. */
  withdrawnAt: allowEmpty(timestampSchema),
  decidedAt: allowEmpty(timestampSchema),
  signature: allowEmpty(signatureSchema),
  /** The proposal that this one was copied from. */
  revisedFromId: allowEmpty(idSchema),
  /** A proposal whose acceptance crossed its withdrawal, and which took its actions back from this draft. */
  supersededById: allowEmpty(idSchema),
});

export type Proposal = z.output<typeof proposalSchema>;

/** The fields that are edited in a draft and printed for the owner. */
export const TERM_FIELDS = ['note', 'saleType', 'validUntil', 'fellingDeadline', 'vatPct'] as const;
export type ProposalTerms = Pick<Proposal, (typeof TERM_FIELDS)[number]>;

export const SENT_FIELDS = ['lines', 'buyerName', 'ownerName', 'currency', 'snapshot'] as const;

/** A proposal with everything that its document shows: as it was sent, or as a draft would be sent now. */
export type Offer = Proposal & { [Name in (typeof SENT_FIELDS)[number]]: NonNullable<Proposal[Name]> };
