import type { Proposal, ProposalLine, ProposalStatus } from '../records/proposal.ts';
import { RuleError } from '../RuleError.ts';
import { createMessage } from '../i18n/messages.ts';

const STAGE_BY_STATUS: Record<ProposalStatus, number> = { draft: 0, sent: 1, accepted: 2, rejected: 2 };

export function isStatusAdvance(previous: Pick<Proposal, 'status'>, next: Pick<Proposal, 'status'>): boolean {
  return STAGE_BY_STATUS[next.status] > STAGE_BY_STATUS[previous.status];
}

function serializeTerms(lines: readonly ProposalLine[]): string {
  return lines
    .map((line) => [line.actionId, line.type, line.plannedYear, line.volumeM3, line.pricePerM3].join())
    .sort()
    .join(';');
}

// A client that does not know `lines` and `note` sends their defaults, which are not changes.
function hasChangedTerms(previous: Proposal, next: Proposal): boolean {
  return (
    [...previous.actionIds].sort().join() !== [...next.actionIds].sort().join() ||
    (next.note !== '' && next.note !== previous.note) ||
    (next.lines !== null && serializeTerms(next.lines) !== serializeTerms(previous.lines ?? []))
  );
}

/** Throws RuleError unless `next` may replace `previous`: draft → sent → accepted or rejected, edited only in draft. */
export function assertProposalTransition(previous: Proposal, next: Proposal): void {
  if (previous.status === 'draft') {
    // sentAt shows that the sent version existed on the client, though it never replaced `previous`.
    if (next.status === 'draft' || next.status === 'sent' || next.sentAt !== null) return;
    throw new RuleError('proposalNotSent', createMessage(`planning:proposal.notSent.${next.status}`), 'status');
  }
  const status = createMessage(`planning:proposal.participles.${previous.status}`);
  if (previous.status !== 'sent' && next.status !== previous.status) {
    throw new RuleError('proposalDecided', createMessage('planning:proposal.decided', { status }), 'status');
  }
  if (next.status === 'draft' || hasChangedTerms(previous, next)) {
    throw new RuleError('proposalFrozen', createMessage('planning:proposal.notEditable', { status }));
  }
  if (next.deleted && next.status !== 'rejected') {
    throw new RuleError('proposalFrozen', createMessage('planning:proposal.notDeletable', { status }));
  }
}
