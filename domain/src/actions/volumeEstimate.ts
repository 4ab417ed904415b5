import type { Action, ActionType } from '../records/action.ts';
import { type ActionScope, createWholeScope } from '../timber/actionGround.ts';
import { listAvailableTimber, type PlanRecords, narrowPlanRecords } from '../timber/projectPlan.ts';
import { sumRoundedVolumeM3, type StandingTimber } from '../timber/standingTimber.ts';
import { getDefaultCuttingType } from './defaultCutting.ts';

const REMOVAL_RATIOS: Partial<Record<ActionType, number>> = { finalFelling: 1, thinning: 0.3 };

/** The share of `parts` that `type` usually takes, in whole m³ for each. */
export function estimateRemovalM3(type: ActionType, parts: readonly { volumeM3: number }[]): number {
  return sumRoundedVolumeM3(parts.map(({ volumeM3 }) => ({ volumeM3: volumeM3 * (REMOVAL_RATIOS[type] ?? 0) })));
}

/** The volume to prefill: the type's share of what is left in the action's year. */
export function estimateActionVolumeM3(
  action: ActionScope & Pick<Action, 'id' | 'type' | 'plannedYear'>,
  records: PlanRecords,
  now: Date,
): number {
  return REMOVAL_RATIOS[action.type] ? estimateRemovalM3(action.type, listAvailableTimber(action, records, now)) : 0;
}

/** The volume of a proposal that cuts each of `timbers` this year in its default way. */
export function estimateHarvestVolumeM3(timbers: readonly StandingTimber[], records: PlanRecords, now: Date): number {
  const relatedRecords = narrowPlanRecords(
    records,
    timbers.map(({ compartment }) => compartment.id),
  );
  return timbers.reduce((sumM3, timber) => {
    const type = getDefaultCuttingType(timber, relatedRecords.actions);
    const action = { ...createWholeScope([timber.compartment.id]), id: '', type, plannedYear: now.getFullYear() };
    return sumM3 + estimateActionVolumeM3(action, relatedRecords, now);
  }, 0);
}
