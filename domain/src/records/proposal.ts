import { z } from 'zod';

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

export const PROPOSAL_STATUS_LABELS: Record<ProposalStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  rejected: 'Rejected',
};

/** The coordinate space of a signature's path. */
export const SIGNATURE_SIZE = { width: 600, height: 300 } as const;
const MAX_SIGNATURE_PATH_LENGTH = 100_000;

export const signatureSchema = z.object({
  signerName: createRequiredTextSchema('Name'),
  /** SVG path data with M and L commands only. */
  path: z
    .string('The signature is not valid.')
    .min(1, 'Sign in the box first.')
    .max(MAX_SIGNATURE_PATH_LENGTH, 'The signature is too long. Clear it and sign again.')
    .regex(/^M[ML\d ]+$/, 'The signature is not valid.'),
});

export type Signature = z.output<typeof signatureSchema>;

const proposalLineSchema = actionSchema
  .pick({ type: true, plannedYear: true, volumeM3: true, pricePerM3: true, compartmentIds: true })
  .extend({
    actionId: idSchema,
    /** In the order of compartmentIds. */
    compartmentNumbers: z.array(createTextSchema('Number', 40)).max(MAX_COMPARTMENTS_PER_PROPERTY),
    areaM2: z.number().nonnegative(),
  });

export type ProposalLine = z.output<typeof proposalLineSchema>;

export const proposalSchema = z.object({
  ...recordMetadataShape,
  propertyId: idSchema,
  actionIds: z.array(idSchema, 'Actions must be a list.').max(MAX_COMPARTMENTS_PER_PROPERTY).default([]),
  status: z.enum(PROPOSAL_STATUSES, 'Status must be draft, sent, accepted or rejected.').default('draft'),
  /** Computed. */
  totalVolumeM3: z.number().catch(0),
  /** Computed, exact to the cent. */
  totalValue: z.number().catch(0),
  createdAt: timestampSchema,
  /** Terms for the owner, printed on the document. */
  note: noteSchema,
  /** The actions as they were offered. Null in a draft, whose lines follow its actions. */
  lines: allowEmpty(z.array(proposalLineSchema, 'Lines must be a list.').max(MAX_COMPARTMENTS_PER_PROPERTY)),
  /** This field and the next two are recorded on sending, so that later changes leave the document as it was. */
  buyerName: allowEmpty(createTextSchema('Buyer')),
  ownerName: allowEmpty(createTextSchema('Owner')),
  currency: allowEmpty(z.string().regex(/^[A-Z]{3}$/, 'Currency must be a three-letter code.')),
  sentAt: allowEmpty(timestampSchema),
  decidedAt: allowEmpty(timestampSchema),
  signature: allowEmpty(signatureSchema),
});

export type Proposal = z.output<typeof proposalSchema>;
