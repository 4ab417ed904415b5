import type { Action } from '../records/action.ts';
import { MEASUREMENT_TIME_FIELDS } from '../records/measurementGroups.ts';
import { getActionGround, SCOPE_FIELDS } from '../timber/actionGround.ts';
import { indexDoneCuttings, isCutting } from '../timber/cuttingHistory.ts';
import type { PlanRecords } from '../timber/projectPlan.ts';
import { calculateRemovals, listGroundTimber } from '../timber/removals.ts';

const REMOVAL_INPUT_FIELDS = [...SCOPE_FIELDS, 'type', 'completedAt'] as const;

/** `now`, or just after a measurement that the user has seen, if that came from a clock that runs ahead. */
function getDefaultCompletionTime(action: Action, { compartments }: PlanRecords, now: Date): string {
  const timesMs = getActionGround(action, compartments).flatMap(({ compartment }) =>
    MEASUREMENT_TIME_FIELDS.map((field) => Date.parse(compartment[field] ?? '') + 1 || 0),
  );
  return new Date(timesMs.reduce((latestMs, timeMs) => Math.max(latestMs, timeMs), now.getTime())).toISOString();
}

/** Gives a done `action` its date and removals. They are calculated once, and again only when their inputs change. */
export function resolveCompletion(action: Action, records: PlanRecords, now: Date): Action {
  if (action.status !== 'done') return action;
  const previous = records.actions.find(({ id, status }) => id === action.id && status === 'done');
  const completedAt = action.completedAt ?? previous?.completedAt ?? getDefaultCompletionTime(action, records, now);
  const completed = { ...action, completedAt };
  if (!isCutting(action) || (action.isRemovalRecorded && action.type !== 'finalFelling'))
    return { ...completed, removals: null };
  if (previous && isCutting(previous)) {
    const isUnchanged = REMOVAL_INPUT_FIELDS.every(
      (field) => JSON.stringify(completed[field]) === JSON.stringify(previous[field]),
    );
    if (isUnchanged || previous.removals === null) return { ...completed, removals: previous.removals };
  }
  const cuttingIndex = indexDoneCuttings(records.actions.filter(({ id }) => id !== action.id));
  const parts = listGroundTimber(action, records.compartments, cuttingIndex, new Date(completedAt));
  return { ...completed, removals: calculateRemovals(action, parts) };
}
