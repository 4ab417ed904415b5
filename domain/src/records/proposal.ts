import { z } from 'zod';

import { MAX_COMPARTMENTS_PER_PROPERTY } from '../limits.ts';
import { idSchema, recordMetadataShape, timestampSchema } from './fieldSchemas.ts';

export const PROPOSAL_STATUSES = ['draft', 'sent', 'accepted', 'rejected'] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];

export const PROPOSAL_STATUS_LABELS: Record<ProposalStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  rejected: 'Rejected',
};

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
});

export type Proposal = z.output<typeof proposalSchema>;
