import { createMessage } from '../i18n/messages.ts';
import type { Action } from '../records/action.ts';
import type { Proposal, ProposalLine } from '../records/proposal.ts';
import { RuleError } from '../RuleError.ts';
import { getLayoutVersion } from '../timber/layoutHistory.ts';
import { isProposalActive, type PlanLookup } from './proposalLines.ts';

/** The other active proposals that hold an action of `proposal`. */
export function findCompetingProposals(proposal: Proposal, proposals: readonly Proposal[]): Proposal[] {
  const actionIds = new Set(isProposalActive(proposal) ? proposal.actionIds : []);
  return proposals.filter(
    (other) => other.id !== proposal.id && isProposalActive(other) && other.actionIds.some((id) => actionIds.has(id)),
  );
}

function releaseActions(draft: Proposal, accepted: Proposal): Proposal {
  return {
    ...draft,
    actionIds: draft.actionIds.filter((id) => !accepted.actionIds.includes(id)),
    supersededById: accepted.id,
  };
}

/**
 * Returns `next` followed by the drafts that lose actions to it. Throws RuleError if `next` takes a reserved action.
 * An acceptance that crossed a withdrawal takes its actions out of the revised draft, whichever arrives first. A
 * revision that has been sent stays as it is, and findCompetingProposals reports the pair.
 */
export function resolveReservations(
  next: Proposal,
  previous: Proposal | undefined,
  proposals: readonly Proposal[],
): Proposal[] {
  const competitors = findCompetingProposals(next, proposals);
  if (previous?.withdrawnAt) {
    return [
      next,
      ...competitors.filter(({ status }) => status === 'draft').map((draft) => releaseActions(draft, next)),
    ];
  }
  const original = competitors.find(({ id, status }) => id === next.revisedFromId && status === 'accepted');
  const heldIds = new Set(previous && isProposalActive(previous) ? previous.actionIds : []);
  const addedIds = new Set(next.actionIds.filter((id) => !heldIds.has(id)));
  if (competitors.some((other) => other !== original && other.actionIds.some((id) => addedIds.has(id)))) {
    throw new RuleError('actionReserved', createMessage('planning:proposal.actionReserved'), 'actionIds');
  }
  return [original && next.status === 'draft' ? releaseActions(next, original) : next];
}

/** False once `action` is another kind of work than `line`, or has left one of its compartments that still exists. */
function isActionAsOffered(action: Action, line: ProposalLine, getCompartment: PlanLookup['getCompartment']): boolean {
  const coveredIds = new Set(action.compartmentIds);
  return (
    action.type === line.type &&
    line.compartmentIds.every(
      (id) => coveredIds.has(id) || action.area !== null || getCompartment(id)?.deleted !== false,
    )
  );
}

/** A split or merge of its compartments relinks an action without changing its ground. */
function hasLeftOfferedGround(
  edited: Action,
  previous: Action,
  line: ProposalLine & Pick<Proposal, 'sentAt'>,
  getCompartment: PlanLookup['getCompartment'],
): boolean {
  const isRelinked = previous.compartmentIds.some((id) => {
    const compartment = getCompartment(id);
    return compartment && getLayoutVersion(compartment) !== (previous.layoutVersions[id] ?? '');
  });
  if (isRelinked) return false;
  const allowedIds = new Set([...previous.compartmentIds, ...line.compartmentIds]);
  // Undoing a delete returns a compartment that a split or merge has given some of the offered ground.
  const isSuccessor = (id: string): boolean =>
    (getCompartment(id)?.layoutChanges ?? []).some(
      ({ compartmentId, changedAt }) => allowedIds.has(compartmentId) && changedAt >= (line.sentAt ?? ''),
    );
  const keptIds = new Set(edited.compartmentIds);
  return (
    edited.compartmentIds.some((id) => !allowedIds.has(id) && !isSuccessor(id)) ||
    previous.compartmentIds.some((id) => !keptIds.has(id) && getCompartment(id)?.deleted === false) ||
    JSON.stringify(edited.area?.coordinates) !== JSON.stringify(previous.area?.coordinates)
  );
}

/**
 * Throws RuleError if `edited` changes the work or the ground that one of `proposals` has offered. An action that a
 * concurrent edit has already changed stays editable, so that it can be put right.
 */
export function assertOfferKept(
  edited: Action,
  proposals: readonly Proposal[],
  { getAction, getCompartment }: PlanLookup,
): void {
  const previous = getAction(edited.id);
  const line = proposals
    .filter(isProposalActive)
    .flatMap(({ lines, sentAt }) => (lines ?? []).map((offered) => ({ ...offered, sentAt })))
    .find(({ actionId }) => actionId === edited.id);
  if (!previous || !line || !isActionAsOffered(previous, line, getCompartment)) return;
  if (edited.type !== line.type || hasLeftOfferedGround(edited, previous, line, getCompartment)) {
    throw new RuleError('actionSold', createMessage('pricing:actionSold'));
  }
}

/** The frozen lines of an active `proposal` whose action has been cancelled or deleted, or is no longer as offered. */
export function findDivergedLines(
  proposal: Proposal,
  { getAction, getCompartment }: PlanLookup,
): Record<'cancelledLines' | 'changedLines', ProposalLine[]> {
  const cancelledLines = [];
  const changedLines = [];
  for (const line of (isProposalActive(proposal) && proposal.lines) || []) {
    const action = getAction(line.actionId);
    if (!action || action.deleted || action.status === 'cancelled') cancelledLines.push(line);
    else if (!isActionAsOffered(action, line, getCompartment)) changedLines.push(line);
  }
  return { cancelledLines, changedLines };
}
