import { serializeAssortments } from '../pricing/assortments.ts';
import { TERM_FIELDS, type Proposal, type ProposalLine, type ProposalStatus } from '../records/proposal.ts';
import { RuleError } from '../RuleError.ts';
import { createMessage } from '../i18n/messages.ts';

/** The status, or `withdrawn` for a sent proposal that has been withdrawn. */
export type ProposalState = ProposalStatus | 'withdrawn';
type StateFields = Pick<Proposal, 'status'> & Partial<Pick<Proposal, 'withdrawnAt' | 'signature'>>;

export function getProposalState({ status, withdrawnAt }: StateFields): ProposalState {
  return status === 'sent' && withdrawnAt ? 'withdrawn' : status;
}

const STAGE_BY_STATE: Record<ProposalState, number> = { draft: 0, sent: 1, withdrawn: 2, accepted: 3, rejected: 3 };

/** Signing an accepted proposal also advances it. */
export function isStatusAdvance(previous: StateFields, next: StateFields): boolean {
  if (previous.status === 'accepted' && next.status === 'accepted')
    return !previous.signature && Boolean(next.signature);
  return STAGE_BY_STATE[getProposalState(next)] > STAGE_BY_STATE[getProposalState(previous)];
}

function serializeLine(line: ProposalLine): string {
  return [line.actionId, line.type, line.plannedYear, line.volumeM3, line.pricePerM3].join();
}

/** Equal for two versions if an owner who signs one agrees to the other. */
export function serializeSignedTerms(proposal: Proposal): string {
  const lines = (proposal.lines ?? []).map((line) =>
    [
      serializeLine(line),
      serializeAssortments(line),
      line.cost,
      line.compartmentIds,
      line.compartmentNumbers,
      Math.round(line.areaM2),
    ].join(';'),
  );
  return JSON.stringify([lines.sort(), proposal.currency, TERM_FIELDS.map((name) => proposal[name])]);
}

function hasChangedTerms(previous: Proposal, next: Proposal): boolean {
  if (next.signature?.signedAt && !previous.signature) {
    return (
      serializeSignedTerms(next) !== serializeSignedTerms({ ...previous, currency: previous.currency ?? next.currency })
    );
  }
  const serializeLines = ({ lines }: Proposal): string => (lines ?? []).map(serializeLine).sort().join(';');
  // A client that does not know a field sends its default, which is not a change.
  return (
    [...previous.actionIds].sort().join() !== [...next.actionIds].sort().join() ||
    TERM_FIELDS.some((name) => next[name] && next[name] !== previous[name]) ||
    (next.lines !== null && serializeLines(next) !== serializeLines(previous))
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
  if (next.deleted && next.status !== 'rejected' && !previous.withdrawnAt) {
    throw new RuleError('proposalFrozen', createMessage('planning:proposal.notDeletable', { status }));
  }
}
