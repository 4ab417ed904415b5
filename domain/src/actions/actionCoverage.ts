import { sumAreaM2 } from '../geometry/area.ts';
import { changePricing } from '../pricing/assortments.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import { partitionGeometry, uniteGeometries } from '../timber/partitionGeometry.ts';
import { type PlanRecords, getPlanningDate } from '../timber/projectPlan.ts';
import { listGroundTimber } from '../timber/removals.ts';
import { indexDoneCuttings } from '../timber/cuttingHistory.ts';

/** Moves `action` to `compartmentIds`. Its own area, if it has one, grows over an added compartment that it misses. */
export function setActionCompartments(
  action: Action,
  compartmentIds: string[],
  compartments: readonly Compartment[],
): Action {
  const { area } = action;
  if (!area || compartmentIds.join() === action.compartmentIds.join()) return { ...action, compartmentIds };
  const boundaries = compartments.filter(({ id }) => compartmentIds.includes(id)).map(({ geometry }) => geometry);
  const parts = boundaries.map((boundary) => partitionGeometry(boundary, area).inside ?? boundary);
  const isWhole = parts.every((part, index) => part === boundaries[index]);
  return { ...action, compartmentIds, area: isWhole ? null : uniteGeometries(parts) };
}

/**
 * `action` without the compartments that are about to be deleted, and without their share of its volume and cost. One that
 * has no other compartment is cancelled.
 */
export function detachAction(action: Action, deletedIds: ReadonlySet<string>, records: PlanRecords, now: Date): Action {
  const date = getPlanningDate(now, action.plannedYear);
  const parts = listGroundTimber(action, records.compartments, indexDoneCuttings(records.actions), date);
  const keptParts = parts.filter(({ compartment }) => !deletedIds.has(compartment.id));
  if (keptParts.length === 0) return { ...action, status: 'cancelled' };
  const areaRatio = sumAreaM2(keptParts) / sumAreaM2(parts);
  const volumeRatio = sumVolumeM3(parts) > 0 ? sumVolumeM3(keptParts) / sumVolumeM3(parts) : areaRatio;
  return {
    ...action,
    ...changePricing(action, { volumeM3: Math.round(action.volumeM3 * volumeRatio) }),
    compartmentIds: action.compartmentIds.filter((id) => !deletedIds.has(id)),
    cost: Math.round(action.cost * areaRatio),
  };
}

/** The new versions of the open actions in a compartment that is about to be deleted. */
export function detachOpenActions(compartmentId: string, records: PlanRecords, now: Date): Action[] {
  return records.actions
    .filter((action) => isActionOpen(action) && action.compartmentIds.includes(compartmentId))
    .map((action) => detachAction(action, new Set([compartmentId]), records, now));
}
