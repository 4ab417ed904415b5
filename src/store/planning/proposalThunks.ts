import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { getProposalLines } from '@latvus/domain/proposals/proposalLines.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { Proposal, ProposalLine, ProposalStatus, Signature } from '@latvus/domain/records/proposal.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { selectCurrentTime } from '../core/clockSelectors.ts';
import { createActionEdit, createPrefilledAction, saveActions } from './actionThunks.ts';
import { selectPlanLookup, selectProposalParties } from './planSelectors.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { t } from '../../i18n/i18n.ts';

/** A proposal and all its actions must fit in one change group. */
const MAX_ACTION_COUNT = MAX_PUSH_CHANGE_COUNT - 1;

/** Saves a draft of `actions`, which belong to one property, together with those of them that are new. */
export function createProposal(actions: readonly Action[], note = ''): AppThunk<Promise<Proposal>> {
  return async (dispatch, getState, { services, clock }) => {
    if (actions.length > MAX_ACTION_COUNT) {
      throw new RuleError('tooManyActions', t('proposals:tooManyActions', { maximum: MAX_ACTION_COUNT }));
    }
    const createdAt = clock.now().toISOString();
    const proposal = createRecord('proposal', {
      id: services.createId(),
      propertyId: actions[0].propertyId,
      actionIds: actions.map(({ id }) => id),
      note,
      createdAt,
      updatedAt: createdAt,
    });
    const newActions = actions.filter(({ id }) => !selectRecord(getState(), 'action', id));
    await dispatch(saveRecords([...newActions.map(createActionEdit), { entity: 'proposal', record: proposal }]));
    return proposal;
  };
}

/** Saves a draft with one final felling for each of `compartments`. */
export function createHarvestProposal(compartments: readonly Compartment[]): AppThunk<Promise<Proposal>> {
  return (dispatch, getState, { services }) => {
    const fellings = sortByNumber(compartments).map(({ id, propertyId }) =>
      createPrefilledAction(getState(), {
        id: services.createId(),
        propertyId,
        compartmentIds: [id],
        type: 'finalFelling',
      }),
    );
    return dispatch(createProposal(fellings));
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
export function advanceProposal(
  proposalId: string,
  status: Exclude<ProposalStatus, 'draft'>,
  signature: Signature | null = null,
): AppThunk {
  return updateProposal(proposalId, (proposal, state) => {
    const now = selectCurrentTime(state).toISOString();
    const decision = { status, signature, decidedAt: status === 'sent' ? null : now };
    if (proposal.status !== 'draft') return decision;
    // Cancelled and deleted actions have no line, and leave the proposal so that it does not reserve them.
    const actionIds = getProposalLines(proposal, selectPlanLookup(state, proposal.propertyId)).map(
      ({ actionId }) => actionId,
    );
    return { ...decision, ...selectProposalParties(state, proposal), actionIds, sentAt: now };
  });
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
