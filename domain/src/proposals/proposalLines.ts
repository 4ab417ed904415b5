import { sumAreaM2 } from '../geometry/area.ts';
import { type Action, getActionMethod } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { Proposal, ProposalLine } from '../records/proposal.ts';
import { createWholeScope, getActionGround, type ActionScope } from '../timber/actionGround.ts';

/** Either lookup may return a deleted record. */
export interface PlanLookup {
  getAction: (actionId: string) => Action | undefined;
  getCompartment: (compartmentId: string) => Compartment | undefined;
}

/** Returns no line for a deleted or cancelled action, and otherwise one. */
export function createActionLines(action: Action, getCompartment: PlanLookup['getCompartment']): ProposalLine[] {
  if (action.deleted || action.status === 'cancelled') return [];
  const { id: actionId, type, plannedYear, volumeM3, pricePerM3, assortments, cost } = action;
  const compartmentIds = action.compartmentIds.filter((id) => getCompartment(id)?.deleted === false);
  const compartments = compartmentIds.flatMap((id) => getCompartment(id) ?? []);
  const compartmentNumbers = compartments.map(({ number }) => number);
  const areaM2 = sumAreaM2(getActionGround(action, compartments));
  return [
    {
      actionId,
      type,
      method: getActionMethod(action),
      plannedYear,
      volumeM3,
      pricePerM3,
      assortments,
      cost,
      compartmentIds,
      compartmentNumbers,
      areaM2,
    },
  ];
}

/** The frozen lines if `proposal` has them, otherwise lines from the current actions. */
export function getProposalLines(proposal: Proposal, { getAction, getCompartment }: PlanLookup): ProposalLine[] {
  return (
    proposal.lines ??
    proposal.actionIds.flatMap((actionId) => {
      const action = getAction(actionId);
      return action?.propertyId === proposal.propertyId ? createActionLines(action, getCompartment) : [];
    })
  );
}

/** For each of `lines`, the compartments that its action covers now: a split or a merge relinks no frozen line. */
export function getCurrentCoverage(
  lines: readonly ProposalLine[],
  getAction: PlanLookup['getAction'],
): (ActionScope & Pick<ProposalLine, 'type'>)[] {
  return lines.map((line) => ({
    ...(getAction(line.actionId) ?? createWholeScope(line.compartmentIds)),
    type: line.type,
  }));
}

/** An active proposal reserves its actions: no other active proposal may contain them. */
export function isProposalActive(proposal: Proposal): boolean {
  return !proposal.deleted && proposal.status !== 'rejected' && proposal.withdrawnAt === null;
}
