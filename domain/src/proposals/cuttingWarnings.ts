import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import type { CuttingWarning } from '../records/proposalSnapshot.ts';
import { listOpenNotifications } from '../timber/composition.ts';
import { isCutting } from '../timber/cuttingHistory.ts';
import { findOverCuts, getPlanningDate, narrowPlanRecords, type PlanRecords } from '../timber/projectPlan.ts';
import { createTimberLookup } from '../timber/standingTimber.ts';
import { createWarnings } from './proposalWarnings.ts';

export function isRestricted({ cuttingRestriction }: Compartment, { type }: Pick<Action, 'type'>): boolean {
  if (cuttingRestriction === 'noThinning') return type === 'thinning';
  return cuttingRestriction === 'noFinalFelling' ? type === 'finalFelling' : cuttingRestriction !== null;
}

export function isCuttingBanned(compartment: Compartment, action: Pick<Action, 'type'>): boolean {
  return isCutting(action) && (compartment.isProtected || isRestricted(compartment, action));
}

/** Warnings about the open cuttings among `actionIds` that take more than stands, are restricted, or are notified. */
export function findCuttingWarnings(actionIds: readonly string[], records: PlanRecords, now: Date): CuttingWarning[] {
  const ids = new Set(actionIds);
  const cuttings = records.actions.filter((action) => ids.has(action.id) && isActionOpen(action) && isCutting(action));
  const { actions, compartments } = narrowPlanRecords(
    records,
    cuttings.flatMap(({ compartmentIds }) => compartmentIds),
  );
  const getTimber = createTimberLookup(actions, getPlanningDate(now));
  const filterCutCompartments = (isMatch: (compartment: Compartment, cutting: Action) => boolean): Compartment[] =>
    compartments.filter((compartment) =>
      cuttings.some((cutting) => cutting.compartmentIds.includes(compartment.id) && isMatch(compartment, cutting)),
    );
  const overCutWarnings = findOverCuts({ actions, compartments }, now)
    .filter((overCut) => overCut.actionIds.some((id) => ids.has(id)))
    .flatMap(({ compartmentIds, year, excessM3 }) =>
      createWarnings(
        'overCut',
        compartments.filter(({ id }) => compartmentIds.includes(id)),
      ).map((warning) => ({ ...warning, year, excessM3: Math.round(excessM3) })),
    );
  return [
    ...new Map(overCutWarnings.map((warning) => [JSON.stringify(warning), warning])).values(),
    ...createWarnings('restricted', filterCutCompartments(isRestricted)),
    ...createWarnings(
      'notified',
      filterCutCompartments((compartment) => listOpenNotifications(getTimber(compartment)).length > 0),
    ),
  ];
}
