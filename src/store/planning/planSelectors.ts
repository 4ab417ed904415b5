import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_CURRENCY } from '@latvus/domain/api/accounts.ts';
import { applyDisplayNumbers } from '@latvus/domain/compartments/numbering.ts';
import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { isProposalActive, type PlanLookup } from '@latvus/domain/proposals/proposalLines.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { RecordByEntity } from '@latvus/domain/records/entities.ts';
import type { PriceList } from '@latvus/domain/records/priceList.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { selectPropertyRecords, selectRecord, selectRecords } from '../records/recordSelectors.ts';
import { selectTeam, selectUser } from '../core/sessionSelectors.ts';
import type { RootState } from '../core/storeTypes.ts';

/** The selector covers all properties when `propertyId` is undefined. */
function createScopedSelector<Name extends 'compartment' | 'action' | 'proposal'>(
  entity: Name,
): (state: RootState, propertyId: string | undefined) => readonly RecordByEntity[Name][] {
  return (state, propertyId) =>
    propertyId ? selectPropertyRecords(state, entity, propertyId) : selectRecords(state, entity);
}

export const selectCompartments = createScopedSelector('compartment');
export const selectActions = createScopedSelector('action');
export const selectProposals = createScopedSelector('proposal');

export const selectSortedCompartments = createSelector([selectCompartments], (compartments) =>
  sortByNumber(compartments),
);

/** Repeated numbers have suffixes (1a, 1b), so these must not be saved. */
export const selectLabeledCompartments = createSelector([selectCompartments], (compartments) =>
  applyDisplayNumbers(compartments),
);

export const selectPlanLookup = createSelector(
  [selectLabeledCompartments, selectActions],
  (compartments, actions): PlanLookup => {
    const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
    const actionsById = new Map(actions.map((action) => [action.id, action]));
    return { getAction: (id) => actionsById.get(id), getCompartment: (id) => compartmentsById.get(id) };
  },
);

/** The status of the active proposal that holds each action. */
export const selectProposalStatusByActionId = createSelector(
  [selectProposals],
  (proposals): ReadonlyMap<string, Proposal['status']> =>
    new Map(proposals.filter(isProposalActive).flatMap(({ actionIds, status }) => actionIds.map((id) => [id, status]))),
);

export function selectIsActionOffered(state: RootState, { id, propertyId }: Action): boolean {
  return (selectProposalStatusByActionId(state, propertyId).get(id) ?? 'draft') !== 'draft';
}

/** The open actions that a proposal may still take. */
export const selectUnreservedActions = createSelector(
  [selectActions, selectProposalStatusByActionId],
  (actions, statusByActionId): Action[] =>
    actions.filter((action) => isActionOpen(action) && !statusByActionId.has(action.id)),
);

/** By the id of an unprotected compartment, its next planned thinning or final felling that a proposal may take. */
export const selectPlannedCuttings = createSelector(
  [selectUnreservedActions, selectCompartments],
  (actions, compartments) => {
    // A later entry replaces an earlier one, so the next cutting is sorted last.
    const cuttings = actions
      .filter(({ status, type }) => status === 'planned' && (type === 'thinning' || type === 'finalFelling'))
      .filter(({ volumeM3 }) => volumeM3 > 0)
      .sort((first, second) => second.plannedYear - first.plannedYear);
    const cuttingsById = new Map(cuttings.flatMap((cutting) => cutting.compartmentIds.map((id) => [id, cutting])));
    for (const { id, isProtected } of compartments) if (isProtected) cuttingsById.delete(id);
    return cuttingsById;
  },
);

/** Returns a new array on every call: compare it with shallowEqual. */
export function selectCompartmentsByIds(state: RootState, compartmentIds: readonly string[]): Compartment[] {
  return compartmentIds.flatMap((id) => selectRecord(state, 'compartment', id) ?? []);
}

/** The values recorded when `proposal` was sent, or else the current ones. */
export function selectProposalParties(
  state: RootState,
  proposal: Proposal,
): Record<'buyerName' | 'ownerName' | 'currency', string> {
  return {
    buyerName: proposal.buyerName ?? selectUser(state)?.displayName ?? '',
    ownerName:
      proposal.ownerName ||
      (!proposal.snapshot && selectRecord(state, 'property', proposal.propertyId)?.ownerName) ||
      '',
    currency: proposal.currency ?? selectTeam(state)?.currency ?? DEFAULT_CURRENCY,
  };
}

/** Returns a new array on every call: compare it with shallowEqual. */
export function selectProposalActions(state: RootState, { actionIds }: Proposal): Action[] {
  return actionIds.flatMap((id) => selectRecord(state, 'action', id) ?? []);
}

export function selectPriceList(state: RootState): PriceList | undefined {
  return selectRecord(state, 'priceList', selectTeam(state)?.id ?? '');
}
