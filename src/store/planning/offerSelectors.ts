import { createSelector } from '@reduxjs/toolkit';

import { findCuttingWarnings } from '@latvus/domain/proposals/cuttingWarnings.ts';
import { getOfferedGround } from '@latvus/domain/proposals/offeredGround.ts';
import { getCurrentCoverage, getProposalLines, isProposalActive } from '@latvus/domain/proposals/proposalLines.ts';
import { findProposalWarnings } from '@latvus/domain/proposals/proposalWarnings.ts';
import { calculateTotals } from '@latvus/domain/proposals/totals.ts';
import type { Offer, Proposal } from '@latvus/domain/records/proposal.ts';
import type { CuttingWarning, ProposalSnapshot } from '@latvus/domain/records/proposalSnapshot.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../i18n/i18n.ts';
import { createMapShapes } from '../../services/documents/offerMap.ts';
import { selectTeam } from '../core/sessionSelectors.ts';
import type { RootState } from '../core/storeTypes.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import {
  selectActions,
  selectLabeledCompartments,
  selectPlanLookup,
  selectPriceList,
  selectProposalParties,
} from './planSelectors.ts';
import { selectPlanningTimeMs } from './timberSelectors.ts';

function selectProposalArgument(_state: RootState, _propertyId: string, proposal: Proposal): Proposal {
  return proposal;
}

/** As the plan is now. Those that a sent document shows are in its snapshot. */
export const selectProposalWarnings = createSelector(
  [selectLabeledCompartments, selectActions, selectPlanLookup, selectProposalArgument, selectPlanningTimeMs],
  (compartments, actions, lookup, proposal, timeMs): CuttingWarning[] => {
    if (!isProposalActive(proposal)) return [];
    const actionIds = new Set(proposal.actionIds);
    const otherActions = actions.filter(({ id }) => !actionIds.has(id));
    const coverage = getCurrentCoverage(getProposalLines(proposal, lookup), lookup.getAction);
    return [
      ...findProposalWarnings(coverage, compartments, otherActions),
      ...findCuttingWarnings(proposal.actionIds, { actions, compartments }, new Date(timeMs)),
    ];
  },
);

const selectCurrentSnapshot = createSelector(
  [
    selectLabeledCompartments,
    selectPlanLookup,
    selectProposalArgument,
    selectProposalWarnings,
    (state: RootState, propertyId: string) => selectRecord(state, 'property', propertyId),
    selectTeam,
    selectPriceList,
  ],
  (compartments, lookup, proposal, warnings, property, team, priceList): ProposalSnapshot => {
    const ground = getOfferedGround(getProposalLines(proposal, lookup), lookup);
    const shapes = ground.parts.map(({ compartment: { number, isProtected }, geometry }) => ({
      number,
      isProtected,
      geometry,
    }));
    return {
      propertyName: property?.name ?? '',
      registerNumber: property?.registerNumber ?? '',
      ownerContact: property?.ownerContact ?? '',
      teamName: team?.name ?? '',
      companyDetails: priceList?.companyDetails ?? '',
      areaM2: ground.areaM2,
      warnings: [...warnings, ...ground.warnings],
      mapShapes: createMapShapes(shapes, compartments),
    };
  },
);

/** Returns a new object on every call. */
export function selectOffer(state: RootState, proposal: Proposal): Offer {
  const lines = getProposalLines(proposal, selectPlanLookup(state, proposal.propertyId));
  return {
    ...proposal,
    ...selectProposalParties(state, proposal),
    ...calculateTotals(lines),
    lines,
    // Cancelled and deleted actions have no line, and leave a draft when it is sent, so that it does not reserve them.
    actionIds: proposal.status === 'draft' ? lines.map(({ actionId }) => actionId) : proposal.actionIds,
    snapshot: proposal.snapshot ?? selectCurrentSnapshot(state, proposal.propertyId, proposal),
  };
}

/** Throws RuleError if the proposal has been deleted. */
export function selectOfferById(state: RootState, proposalId: string): Offer {
  const proposal = selectRecord(state, 'proposal', proposalId);
  if (!proposal) throw new RuleError('proposalDeleted', t('proposals:deleted'));
  return selectOffer(state, proposal);
}
