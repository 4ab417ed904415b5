import { groupByCompartment } from '../damage/damageTotals.ts';
import { divideSalvage } from '../damage/salvageScope.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import { MEASUREMENT_TIME_FIELDS } from '../records/measurementGroups.ts';
import { getActionGround, SCOPE_FIELDS } from '../timber/actionGround.ts';
import { indexDoneCuttings, isCutting } from '../timber/cuttingHistory.ts';
import type { PlanRecords } from '../timber/projectPlan.ts';
import { type AvailableTimber, calculateRemovals, listGroundTimber } from '../timber/removals.ts';
import { parseMeasurementTime } from '../timber/recordMeasurement.ts';

const REMOVAL_INPUT_FIELDS = [...SCOPE_FIELDS, 'type', 'completedAt'] as const;
const MAX_OVERDUE_YEARS = 5;

/** An overdue action is done today, but one that is entered with a past year, or a very old one, records history. */
export function getDefaultCompletionDate(plannedYear: number, isNew: boolean, now: Date): Date | null {
  const isHistory = plannedYear < now.getFullYear() - (isNew ? 0 : MAX_OVERDUE_YEARS);
  return isHistory ? parseMeasurementTime(`${plannedYear}-12-31`) : null;
}

/** `now`, or just after a measurement that the user has seen, if that came from a clock that runs ahead. */
function getDefaultCompletionTime(action: Action, { compartments }: PlanRecords, now: Date): string {
  const timesMs = getActionGround(action, compartments).flatMap(({ compartment }) =>
    MEASUREMENT_TIME_FIELDS.map((field) => Date.parse(compartment[field] ?? '') + 1 || 0),
  );
  return new Date(timesMs.reduce((latestMs, timeMs) => Math.max(latestMs, timeMs), now.getTime())).toISOString();
}

/** A salvage takes its timber where the damage is, however much stands on the rest of its ground. */
function weighByDamage(
  action: Action,
  parts: AvailableTimber[],
  records: PlanRecords,
  damageRecords: readonly DamageRecord[],
): number[] | undefined {
  if (action.type !== 'salvageCutting') return undefined;
  const damageParts = groupByCompartment(
    divideSalvage(
      damageRecords.filter(({ id }) => action.damageIds.includes(id)),
      records,
    ),
  );
  const damaged = parts.map((part) => ({ ...part, volumeM3: sumVolumeM3(damageParts.get(part.compartment.id) ?? []) }));
  const spareVolumesM3 = parts.map((part, index) => Math.max(0, part.volumeM3 - damaged[index].volumeM3));
  const spareM3 = spareVolumesM3.reduce((sumM3, volumeM3) => sumM3 + volumeM3, 0);
  // What was cut beyond the damage came from the undamaged timber.
  const spareRatio = spareM3 > 0 ? Math.max(0, action.volumeM3 - sumVolumeM3(damaged)) / spareM3 : 0;
  return sumVolumeM3(damaged) === 0
    ? undefined
    : damaged.map((part, index) => part.volumeM3 + spareVolumesM3[index] * spareRatio);
}

/** Gives a done `action` its date and removals. They are calculated once, and again only when their inputs change. */
export function resolveCompletion(
  action: Action,
  records: PlanRecords,
  now: Date,
  damageRecords: readonly DamageRecord[] = [],
): Action {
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
  return {
    ...completed,
    removals: calculateRemovals(action, parts, weighByDamage(action, parts, records, damageRecords)),
  };
}
