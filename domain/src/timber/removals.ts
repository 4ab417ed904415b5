import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '../geometry/area.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { type ActionScope, getActionGround, type GroundPart } from './actionGround.ts';
import { type CuttingIndex, isMeasuredBefore } from './cuttingHistory.ts';
import { getLayoutVersion } from './layoutHistory.ts';
import {
  calculateGroundVolumeM3,
  calculateStandingTimber,
  createTimberDate,
  type StandingTimber,
} from './standingTimber.ts';

/** Less is the rounding error of a volume zone. */
const MIN_VOLUME_M3 = 0.001;

export type Removal = NonNullable<Action['removals']>[number];

/** The timber on an action's ground in one compartment. */
export interface AvailableTimber extends Pick<GroundPart, 'compartment' | 'areaM2'> {
  timber: StandingTimber;
  /** Unrounded; 0 when the volume is unknown. */
  volumeM3: number;
}

export function listGroundTimber(
  action: ActionScope,
  compartments: readonly Compartment[],
  cuttingIndex: CuttingIndex,
  date: Date,
): AvailableTimber[] {
  const timberDate = createTimberDate(date);
  return getActionGround(action, compartments).map((ground) => {
    const { compartment, areaM2 } = ground;
    const timber = calculateStandingTimber(compartment, cuttingIndex.get(compartment.id), timberDate);
    return { compartment, areaM2, timber, volumeM3: calculateGroundVolumeM3(timber, ground) };
  });
}

/** By default every part loses the same share of its volume, so that none is emptied before the others. */
function divideRemoval(
  volumeM3: number,
  parts: readonly AvailableTimber[],
  weightsM3: readonly number[] = parts.map((part) => part.volumeM3),
): Removal[] {
  // The shares of a rounded sum would not add up to 1.
  const weightSumM3 = weightsM3.reduce((sumM3, weightM3) => sumM3 + weightM3, 0);
  const totalAreaM2 = sumAreaM2(parts);
  return parts.map((part, index) => {
    const share = weightSumM3 >= MIN_VOLUME_M3 ? weightsM3[index] / weightSumM3 : part.areaM2 / totalAreaM2;
    return {
      compartmentId: part.compartment.id,
      volumeM3Ha: (volumeM3 * share * SQUARE_METRES_PER_HECTARE) / part.areaM2,
      areaM2: part.areaM2,
      layoutVersion: getLayoutVersion(part.compartment),
      standingRatio: part.volumeM3 >= MIN_VOLUME_M3 ? (volumeM3 * share) / part.volumeM3 : null,
    };
  });
}

/** At zero volume the removals are those of 1 m³, which gives a later correction the shares to scale. */
export function calculateRemovals(
  action: Action,
  parts: readonly AvailableTimber[],
  weightsM3?: readonly number[],
): Removal[] {
  return divideRemoval(action.volumeM3 || 1, parts, weightsM3);
}

/**
 * Divides `removal` of `action` among the `parts` that hold its ground now. Those whose measured volume already lacks the
 * cutting no longer show what stood there, so they get what the others leave.
 */
export function redivideRemoval(removal: Removal, action: Action, parts: readonly AvailableTimber[]): Removal[] {
  const { standingRatio } = removal;
  const volumeM3 = (removal.volumeM3Ha * removal.areaM2) / SQUARE_METRES_PER_HECTARE;
  const uncutParts = parts.filter(({ compartment }) => isMeasuredBefore(compartment, 'volumeEnteredAt', action));
  const cutParts = parts.filter((part) => !uncutParts.includes(part));
  const uncutM3 = Math.min(volumeM3, (standingRatio ?? 0) * sumVolumeM3(uncutParts));
  const removals =
    standingRatio && cutParts.length > 0
      ? [...divideRemoval(uncutM3, uncutParts), ...divideRemoval(volumeM3 - uncutM3, cutParts)]
      : divideRemoval(volumeM3, parts);
  return removals.map((divided) => ({ ...divided, standingRatio }));
}
