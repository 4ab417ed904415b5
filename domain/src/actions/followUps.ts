import { calculateAreaM2 } from '../geometry/area.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { MIN_AREA_M2 } from '../geometry/validation.ts';
import { type Action, getActionMethod } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import { getActionGround, getGroundPart } from '../timber/actionGround.ts';
import { isCutting, isMeasuredBefore } from '../timber/cuttingHistory.ts';
import { partitionGeometry } from '../timber/partitionGeometry.ts';
import { findOverCuts, narrowPlanRecords, type PlanRecords } from '../timber/projectPlan.ts';
import { estimateActionVolumeM3 } from './volumeEstimate.ts';

/** Ids of the compartments that `action` clears and that no open planting or natural regeneration in `actions` covers. */
export function findUnplantedCompartmentIds(action: Action, actions: readonly Action[]): string[] {
  if (action.type !== 'finalFelling') return [];
  const regenerations = actions
    .filter((other) => other.type === 'planting' || getActionMethod(other) === 'naturalRegeneration')
    .filter((other) => !other.deleted && isActionOpen(other));
  const coveredIds = new Set(regenerations.flatMap(({ compartmentIds }) => compartmentIds));
  return action.compartmentIds.filter((id) => !coveredIds.has(id));
}

/** The open actions that were added because `action` was done. */
export function findFollowUpActions(action: Action, actions: readonly Action[]): Action[] {
  return actions.filter((other) => other.precedingActionId === action.id && isActionOpen(other));
}

export interface ExceedingCutting {
  action: Action;
  availableM3: number;
}

export type Adjustment = 'adjust' | 'cancel';

/**
 * The open cuttings in the compartments of the done `cutting` that may still count its timber, with the whole m³ left
 * for each: those that find too little, and this year's other thinnings, which may be the same work.
 */
export function findExceedingCuttings(cutting: Action, records: PlanRecords, now: Date): ExceedingCutting[] {
  if (!isCutting(cutting)) return [];
  const relatedRecords = narrowPlanRecords(records, cutting.compartmentIds);
  const overCuts = findOverCuts(relatedRecords, now);
  return relatedRecords.actions
    .filter((action) => isActionOpen(action) && action.compartmentIds.some((id) => cutting.compartmentIds.includes(id)))
    .flatMap((action) => {
      const overCut = overCuts.find(({ actionIds }) => actionIds.at(-1) === action.id);
      if (overCut) return { action, availableM3: Math.round(action.volumeM3 - overCut.excessM3) };
      const isRepeat =
        action.type === 'thinning' && cutting.type === 'thinning' && action.plannedYear <= now.getFullYear();
      const availableM3 = isRepeat ? estimateActionVolumeM3(action, relatedRecords, now) : Infinity;
      return availableM3 < action.volumeM3 ? { action, availableM3 } : [];
    });
}

/** A cutting for which nothing is left is cancelled under either `adjustment`. */
export function getAdjustedValues({ availableM3 }: ExceedingCutting, adjustment: Adjustment): Partial<Action> {
  return adjustment === 'adjust' && availableM3 > 0 ? { volumeM3: availableM3 } : { status: 'cancelled' };
}

/** The compartments whose volume the done `cutting` does not change, and which undoing it therefore leaves as they are. */
export function findUnaffectedCompartments(cutting: Action, compartments: readonly Compartment[]): Compartment[] {
  if (!isCutting(cutting)) return [];
  return getActionGround(cutting, compartments)
    .map(({ compartment }) => compartment)
    .filter((compartment) => !cutting.removals || !isMeasuredBefore(compartment, 'volumeEnteredAt', cutting));
}

/** The felled and the standing part, larger first, if `felling` covers a part of `compartment` that can be split off. */
export function findFelledPartition(felling: Action, compartment: Compartment): AreaGeometry[] | null {
  const ground = felling.type === 'finalFelling' ? getGroundPart(felling, compartment) : null;
  if (!ground || ground.isWhole) return null;
  const { inside, outside } = partitionGeometry(compartment.geometry, ground.geometry);
  if (!inside || !outside || inside === outside) return null;
  const parts = [inside, outside].sort((first, second) => calculateAreaM2(second) - calculateAreaM2(first));
  return calculateAreaM2(parts[1]) < MIN_AREA_M2 ? null : parts;
}
