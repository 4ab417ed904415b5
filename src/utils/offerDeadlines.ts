import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

const EXPIRY_WARNING_DAYS = 7;

/** In the order in which they need attention. */
const PROPOSAL_GROUPS = ['expiring', 'expired', 'sent', 'draft', 'accepted', 'rejected', 'withdrawn'] as const;
type ProposalGroup = (typeof PROPOSAL_GROUPS)[number];

/** 0 on the last valid day. Null unless `proposal` awaits an answer and has a validUntil. */
export function countDaysToExpiry(proposal: Proposal, now: Date): number | null {
  const { validUntil } = proposal;
  return validUntil && getProposalState(proposal) === 'sent'
    ? differenceInCalendarDays(parseISO(validUntil), now)
    : null;
}

export function getProposalGroup(proposal: Proposal, now: Date): ProposalGroup {
  const dayCount = countDaysToExpiry(proposal, now);
  if (dayCount === null || dayCount > EXPIRY_WARNING_DAYS) return getProposalState(proposal);
  return dayCount < 0 ? 'expired' : 'expiring';
}

/** Expiring offers by their last day, other unanswered ones by the longest wait, and the rest newest first. */
export function groupProposals(
  proposals: readonly Proposal[],
  now: Date,
): { group: ProposalGroup; members: Proposal[] }[] {
  return PROPOSAL_GROUPS.flatMap((group) => {
    function getRank({ validUntil, sentAt, createdAt }: Proposal): number {
      if (group === 'expiring') return Date.parse(validUntil ?? '');
      return group === 'sent' ? Date.parse(sentAt ?? '') : -Date.parse(createdAt);
    }
    const members = proposals.filter((proposal) => getProposalGroup(proposal, now) === group);
    return members.length > 0
      ? { group, members: members.sort((first, second) => getRank(first) - getRank(second)) }
      : [];
  });
}
