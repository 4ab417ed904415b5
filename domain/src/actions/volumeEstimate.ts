import { calculateStandingVolumeM3 } from '../compartments/compartmentAttributes.ts';
import type { ActionType } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';

const REMOVAL_RATIOS: Partial<Record<ActionType, number>> = { finalFelling: 1, thinning: 0.3 };

/** The volume to prefill. Standing volume is an estimate, so its share is rounded to whole m³. */
export function estimateActionVolumeM3(
  type: ActionType,
  compartments: readonly Compartment[],
  damagedVolumeM3 = 0,
): number {
  if (type === 'salvageCutting') return damagedVolumeM3;
  return Math.round(calculateStandingVolumeM3(compartments) * (REMOVAL_RATIOS[type] ?? 0));
}
