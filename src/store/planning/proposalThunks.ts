import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { serializeSignedTerms } from '@latvus/domain/proposals/proposalTransitions.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import {
  TERM_FIELDS,
  type Offer,
  type Proposal,
  type ProposalLine,
  type ProposalStatus,
  type Signature,
} from '@latvus/domain/records/proposal.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { selectCurrentTime, selectCurrentYear } from '../core/clockSelectors.ts';
import { createActionEdit, createPrefilledAction, saveActions } from './actionThunks.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { t } from '../../i18n/i18n.ts';
import { selectOfferById } from './offerSelectors.ts';
import { selectPlannedCuttings, selectPriceList, selectProposalActions } from './planSelectors.ts';

/** A proposal and all its actions must fit in one change group. */
const MAX_ACTION_COUNT = MAX_PUSH_CHANGE_COUNT - 1;

/**
 * Saves a draft of `actions`, which belong to one property, together with those of them that are new.
 * Its terms are those of `original`, or else the team's defaults.
 */
export function createProposal(actions: readonly Action[], original?: Proposal): AppThunk<Promise<Proposal>> {
  return async (dispatch, getState, { services, clock }) => {
    if (actions.length > MAX_ACTION_COUNT) {
      throw new RuleError('tooManyActions', t('proposals:tooManyActions', { maximum: MAX_ACTION_COUNT }));
    }
    const priceList = selectPriceList(getState());
    const createdAt = clock.now().toISOString();
    const proposal = createRecord('proposal', {
      id: services.createId(),
      propertyId: actions[0].propertyId,
      actionIds: actions.map(({ id }) => id),
      note: priceList?.defaultTerms,
      vatPct: priceList?.vatPct,
      ...(original && Object.fromEntries(TERM_FIELDS.map((name) => [name, original[name]]))),
      revisedFromId: original?.id,
      createdAt,
      updatedAt: createdAt,
    });
    const newActions = actions.filter(({ id }) => !selectRecord(getState(), 'action', id));
    await dispatch(saveRecords([...newActions.map(createActionEdit), { entity: 'proposal', record: proposal }]));
    return proposal;
  };
}

/** Saves a draft with one cutting for each of `compartments`: the planned one, or a new one of the recommended kind. */
export function createHarvestProposal(compartments: readonly Compartment[]): AppThunk<Promise<Proposal>> {
  return async (dispatch, getState, { services }) => {
    const cuttings = sortByNumber(compartments).map(
      ({ id, propertyId }) =>
        selectPlannedCuttings(getState(), propertyId).get(id) ??
        createPrefilledAction(getState(), { id: services.createId(), propertyId, compartmentIds: [id] }),
    );
    const proposal = await dispatch(createProposal([...new Set(cuttings)]));
    // An overdue cutting is offered for this year.
    const plannedYear = selectCurrentYear(getState());
    const overdue = selectProposalActions(getState(), proposal).filter((action) => action.plannedYear < plannedYear);
    await dispatch(saveRecords(overdue.map((action) => createActionEdit({ ...action, plannedYear }))));
    return proposal;
  };
}

/** Applies `getChanges` to the proposal as it is at dispatch, which may be newer than the caller's copy. */
export function updateProposal(
  proposalId: string,
  getChanges: (proposal: Proposal, state: RootState) => Partial<Proposal>,
): AppThunk {
  return async (dispatch, getState) => {
    const proposal = selectRecord(getState(), 'proposal', proposalId);
    if (!proposal) throw new RuleError('proposalDeleted', t('proposals:deleted'));
    await dispatch(saveRecords([{ entity: 'proposal', record: { ...proposal, ...getChanges(proposal, getState()) } }]));
  };
}

/** A draft is recorded as sent in the same write, whatever `status` is. */
export function advanceProposal(proposalId: string, status: Exclude<ProposalStatus, 'draft'>): AppThunk {
  return updateProposal(proposalId, (proposal, state) => {
    const now = selectCurrentTime(state).toISOString();
    const offer = selectOfferById(state, proposalId);
    return { ...offer, status, sentAt: proposal.sentAt ?? now, decidedAt: status === 'sent' ? null : now };
  });
}

/**
 * Accepts and signs `shownOffer`, the version on the owner's screen. Throws RuleError if the terms have changed since
 * it was rendered.
 */
export function signProposal(shownOffer: Offer, signature: Omit<Signature, 'signedAt'>): AppThunk {
  return updateProposal(shownOffer.id, (proposal, state) => {
    const offer = selectOfferById(state, proposal.id);
    if (serializeSignedTerms(offer) !== serializeSignedTerms(shownOffer)) {
      throw new RuleError('termsChanged', t('offers:signature.termsChanged'));
    }
    const now = selectCurrentTime(state).toISOString();
    const dates = { sentAt: offer.sentAt ?? now, decidedAt: offer.decidedAt ?? now };
    return { ...offer, ...dates, status: 'accepted', signature: { ...signature, signedAt: now } };
  });
}

export function withdrawProposal(proposalId: string): AppThunk {
  return updateProposal(proposalId, (_proposal, state) => ({ withdrawnAt: selectCurrentTime(state).toISOString() }));
}

/** Withdraws `proposal` and copies its open actions and its terms to a new draft. */
export function reviseProposal(proposal: Proposal): AppThunk<Promise<Proposal>> {
  return async (dispatch, getState) => {
    const actions = selectProposalActions(getState(), proposal).filter(isActionOpen);
    if (actions.length === 0) throw new RuleError('noOpenActions', t('offers:withdrawal.noOpenActions'));
    // Two change groups, so that the draft is kept when a concurrent acceptance defeats the withdrawal.
    await dispatch(withdrawProposal(proposal.id));
    return dispatch(createProposal(actions, proposal));
  };
}

/** Saves the prices of `lines` to their actions, and `note` to the draft. Unchanged records are not written. */
export function saveDraftTerms(proposalId: string, lines: readonly ProposalLine[], note: string | undefined): AppThunk {
  return async (dispatch, getState) => {
    const proposal = selectRecord(getState(), 'proposal', proposalId);
    if (proposal?.status !== 'draft') return;
    const actions = lines.flatMap(({ actionId, pricePerM3 }) => {
      const action = selectRecord(getState(), 'action', actionId);
      return action && action.pricePerM3 !== pricePerM3 ? { ...action, pricePerM3 } : [];
    });
    const isNoteChanged = note !== undefined && note !== proposal.note;
    const noteEdits: RecordEdit[] = isNoteChanged ? [{ entity: 'proposal', record: { ...proposal, note } }] : [];
    if (actions.length > 0 || isNoteChanged) await dispatch(saveActions(actions, noteEdits));
  };
}

/** `withActions` also deletes the draft's actions that are only proposed. */
export function deleteDraftProposal(proposalId: string, scope: 'withActions' | 'draftOnly'): AppThunk {
  return async (dispatch, getState) => {
    const proposal = selectRecord(getState(), 'proposal', proposalId);
    if (!proposal) return;
    const actionEdits = (scope === 'withActions' ? proposal.actionIds : [])
      .flatMap((actionId) => selectRecord(getState(), 'action', actionId) ?? [])
      .filter(({ status }) => status === 'proposed')
      .map((action) => createActionEdit({ ...action, deleted: true }));
    await dispatch(saveRecords([{ entity: 'proposal', record: { ...proposal, deleted: true } }, ...actionEdits]));
  };
}
