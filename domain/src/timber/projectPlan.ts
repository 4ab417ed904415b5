import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import type { ActionScope } from './actionGround.ts';
import { addCutting, type CuttingIndex, indexDoneCuttings, isCutting } from './cuttingHistory.ts';
import { type AvailableTimber, calculateRemovals, listGroundTimber } from './removals.ts';

/** Prefilled volumes are rounded to whole m³ in each compartment, and in each damage record. */
const ROUNDING_TOLERANCE_M3 = 1;

/** The undeleted records of one or more properties. */
export interface PlanRecords {
  actions: readonly Action[];
  compartments: readonly Compartment[];
}

/** Open cuttings of one year that together take more than stands on their ground. */
export interface OverCut {
  /** The last one is the cutting that finds too little. */
  actionIds: string[];
  compartmentIds: string[];
  year: number;
  excessM3: number;
}

/**
 * The end of today, which follows every completion, even one from a fast clock. For a `year` that lies ahead it is the
 * end of 1 January, so that no later day finds less timber in that year than a volume was estimated from.
 */
export function getPlanningDate(now: Date, year: number = now.getFullYear()): Date {
  const day = year > now.getFullYear() ? new Date(year, 0, 1) : now;
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), 23, 59, 59, 999);
}

/** Within a year, a final felling takes what the other cuttings leave. */
export function sortByExecutionOrder(cuttings: Action[], currentYear: number): Action[] {
  const getRank = ({ plannedYear, type }: Action): number =>
    2 * Math.max(plannedYear, currentYear) + Number(type === 'finalFelling');
  return cuttings.sort((first, second) => getRank(first) - getRank(second) || (first.id < second.id ? -1 : 1));
}

/** Adds `action` to `index` as done on `date`, when its ground holds `parts`. */
export function addPlannedCutting(
  index: CuttingIndex,
  action: Action,
  parts: readonly AvailableTimber[],
  date: Date,
): void {
  addCutting(index, { ...action, completedAt: date.toISOString(), removals: calculateRemovals(action, parts) });
}

/** Carries out the open cuttings in their years. cuttingIndex holds them as done, for calculateStandingTimber. */
export function projectPlan(
  { actions, compartments }: PlanRecords,
  now: Date,
): { cuttingIndex: CuttingIndex; overCuts: OverCut[] } {
  const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
  const cuttingIndex = indexDoneCuttings(actions);
  const overCuts: OverCut[] = [];
  const openCuttings = actions.filter((action) => !action.deleted && isActionOpen(action) && isCutting(action));
  for (const action of sortByExecutionOrder(openCuttings, now.getFullYear())) {
    const date = getPlanningDate(now, action.plannedYear);
    const covered = action.compartmentIds.flatMap((id) => compartmentsById.get(id) ?? []);
    const parts = listGroundTimber(action, covered, cuttingIndex, date);
    const excessM3 = action.volumeM3 - sumVolumeM3(parts);
    const isKnown = parts.length > 0 && parts.every(({ timber }) => timber.volumeM3Ha !== null);
    if (isKnown && excessM3 > ROUNDING_TOLERANCE_M3 * Math.max(parts.length, action.damageIds.length)) {
      const sameYearIds = parts
        .flatMap(({ timber }) => timber.cuttings)
        .filter((cutting) => cutting.completedAt === date.toISOString())
        .map(({ id }) => id);
      const compartmentIds = parts.map(({ compartment }) => compartment.id);
      overCuts.push({
        actionIds: [...new Set(sameYearIds), action.id],
        compartmentIds,
        year: date.getFullYear(),
        excessM3,
      });
    }
    addPlannedCutting(cuttingIndex, action, parts, date);
  }
  return { cuttingIndex, overCuts };
}

export function findOverCuts(records: PlanRecords, now: Date): OverCut[] {
  return projectPlan(records, now).overCuts;
}

/** The records that can affect the timber of `compartmentIds`, directly or through an open cutting that shares them. */
export function narrowPlanRecords(
  { actions, compartments }: PlanRecords,
  compartmentIds: readonly string[],
): PlanRecords {
  const relatedIds = new Set(compartmentIds);
  const isRelated = (action: Action): boolean => action.compartmentIds.some((id) => relatedIds.has(id));
  const linkingCuttings = actions.filter(
    (action) => action.compartmentIds.length > 1 && isActionOpen(action) && isCutting(action),
  );
  for (let previousSize = 0; previousSize < relatedIds.size;) {
    previousSize = relatedIds.size;
    for (const id of linkingCuttings.filter(isRelated).flatMap((action) => action.compartmentIds)) relatedIds.add(id);
  }
  return { actions: actions.filter(isRelated), compartments: compartments.filter(({ id }) => relatedIds.has(id)) };
}

/** What is left on the ground of `action` in its year, after the other open cuttings up to that year. */
export function listAvailableTimber(
  action: ActionScope & Pick<Action, 'id' | 'plannedYear'>,
  records: PlanRecords,
  now: Date,
): AvailableTimber[] {
  const { actions, compartments } = narrowPlanRecords(records, action.compartmentIds);
  const { cuttingIndex } = projectPlan({ actions: actions.filter(({ id }) => id !== action.id), compartments }, now);
  return listGroundTimber(action, compartments, cuttingIndex, getPlanningDate(now, action.plannedYear));
}
