import { resolvePricing } from '../pricing/assortments.ts';
import type { Action } from '../records/action.ts';
import type { EntityRecord } from '../records/entities.ts';
import { SENT_FIELDS, TERM_FIELDS, type Proposal, type ProposalLine } from '../records/proposal.ts';
import { createActionLines, getProposalLines, isProposalActive, type PlanLookup } from './proposalLines.ts';
import { assertProposalTransition } from './proposalTransitions.ts';
import { assertOfferKept, resolveReservations } from './reservations.ts';
import { calculateTotals } from './totals.ts';
import { resolveTimberFields } from '../timber/resolveTimberFields.ts';

export type PlanEdit = EntityRecord<'action' | 'proposal'>;

/** The property's records before the edit. Deleted records may be included. */
export interface PlanState extends PlanLookup {
  proposals: readonly Proposal[];
}

export interface PlanOutcome {
  /** The version to store in place of the given one. */
  edit: PlanEdit;
  /** Other records that change as a consequence. They keep their updatedAt and changeId, and so cause no conflict. */
  derivedEdits: PlanEdit[];
}

/** Applies the rules that span actions and proposals to one schema-valid edit. Throws RuleError. */
export function applyPlanRules(edit: PlanEdit, state: PlanState): PlanOutcome {
  return edit.entity === 'action' ? applyActionRules(edit.record, state) : applyProposalRules(edit.record, state);
}

/** Returns `proposal` with the totals of its lines, unless it already has them. */
export function deriveTotalEdits(proposal: Proposal, lookup: PlanLookup): PlanEdit[] {
  const totals = calculateTotals(getProposalLines(proposal, lookup));
  const isUnchanged = (['totalVolumeM3', 'totalValue', 'totalCost'] as const).every(
    (name) => totals[name] === proposal[name],
  );
  return isUnchanged ? [] : [{ entity: 'proposal', record: { ...proposal, ...totals } }];
}

function applyActionRules(edited: Action, state: PlanState): PlanOutcome {
  const previous = state.getAction(edited.id);
  const proposals = state.proposals.filter(
    ({ deleted, propertyId, actionIds }) =>
      !deleted && propertyId === edited.propertyId && actionIds.includes(edited.id),
  );
  assertOfferKept(edited, proposals, state);
  const isAccepted = proposals.some(({ status }) => status === 'accepted');
  const action: Action = {
    ...edited,
    ...resolvePricing(edited, previous),
    compartmentIds: [...new Set(edited.compartmentIds)],
    status: isAccepted && edited.status === 'proposed' ? 'planned' : edited.status,
    settledAt: edited.status === 'done' ? edited.settledAt : null,
    completedAt: edited.status === 'done' ? (edited.completedAt ?? previous?.completedAt ?? edited.updatedAt) : null,
    ...resolveTimberFields(edited, previous, state.getCompartment),
  };

  const getAction: PlanLookup['getAction'] = (id) => (id === action.id ? action : state.getAction(id));
  const derivedEdits = proposals.flatMap((proposal): PlanEdit[] => {
    if (proposal.lines === null) return deriveTotalEdits(proposal, { ...state, getAction });
    if (previous || proposal.lines.some(({ actionId }) => actionId === action.id)) return [];
    // The proposal was frozen before this action arrived, so the action's first version supplies the missing line.
    const lines = [...proposal.lines, ...createActionLines(action, state.getCompartment)];
    return [{ entity: 'proposal', record: { ...proposal, lines, ...calculateTotals(lines) } }];
  });
  return { edit: { entity: 'action', record: action }, derivedEdits };
}

function applyProposalRules(edited: Proposal, state: PlanState): PlanOutcome {
  const previous = state.proposals.find(({ id }) => id === edited.id);
  const next = {
    ...edited,
    actionIds: [...new Set(edited.actionIds)],
    withdrawnAt: edited.status === 'sent' ? (previous?.withdrawnAt ?? edited.withdrawnAt) : null,
  };
  if (previous) assertProposalTransition(previous, next);

  const resolved = next.status === 'draft' ? resolveDraft(next) : resolveFrozen(next, previous, state);
  const [edit, ...draftEdits] = resolveReservations(resolved, previous, state.proposals).map((proposal) => ({
    entity: 'proposal' as const,
    record: { ...proposal, ...calculateTotals(getProposalLines(proposal, state)) },
  }));
  return { edit, derivedEdits: [...draftEdits, ...deriveActionEdits(edit.record, previous, state)] };
}

/** Plans the actions of an accepted proposal, and restores those of a draft that was sent while a colleague deleted it. */
function deriveActionEdits(proposal: Proposal, previous: Proposal | undefined, state: PlanState): PlanEdit[] {
  if (!isProposalActive(proposal) || proposal.status === 'draft') return [];
  return proposal.actionIds.flatMap((actionId): PlanEdit[] => {
    const action = state.getAction(actionId);
    if (action?.propertyId !== proposal.propertyId || (action.deleted && !previous?.deleted)) return [];
    const status = proposal.status === 'accepted' && action.status === 'proposed' ? 'planned' : action.status;
    if (status === action.status && !action.deleted) return [];
    return [{ entity: 'action', record: { ...action, status, deleted: false } }];
  });
}

function resolveDraft(next: Proposal): Proposal {
  return { ...next, lines: null, snapshot: null, sentAt: null, decidedAt: null, signature: null };
}

function resolveFrozen(next: Proposal, previous: Proposal | undefined, state: PlanState): Proposal {
  const sent = previous && previous.status !== 'draft' ? previous : next;
  return {
    ...next,
    ...Object.fromEntries(TERM_FIELDS.map((name) => [name, sent[name]])),
    actionIds: sent.actionIds,
    // A proposal that was sent without a snapshot is completed by the first client that supplies one.
    ...Object.fromEntries(SENT_FIELDS.map((name) => [name, sent.snapshot ? sent[name] : sent[name] || next[name]])),
    lines: freezeLines(sent, state),
    sentAt: sent.sentAt ?? next.updatedAt,
    decidedAt: next.status === 'sent' ? null : (previous?.decidedAt ?? next.decidedAt ?? next.updatedAt),
    signature: next.status === 'accepted' ? (previous?.signature ?? next.signature) : null,
  };
}

// Lines from the client take precedence over the current actions: they are what the owner was shown.
function freezeLines(proposal: Proposal, state: PlanState): ProposalLine[] {
  const linesByActionId = new Map(getProposalLines(proposal, state).map((line) => [line.actionId, line]));
  return proposal.actionIds.flatMap((actionId) => linesByActionId.get(actionId) ?? []);
}
