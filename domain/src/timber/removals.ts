import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '../geometry/area.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { type ActionScope, getActionGround, type GroundPart } from './actionGround.ts';
import type { CuttingIndex } from './cuttingHistory.ts';
import { getLayoutVersion } from './layoutHistory.ts';
import {
  calculateGroundVolumeM3,
  calculateStandingTimber,
  createTimberDate,
  type StandingTimber,
} from './standingTimber.ts';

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

/** Every part loses the same share of its volume, so that none is emptied before the others. */
export function divideRemoval(volumeM3: number, parts: readonly AvailableTimber[]): Removal[] {
  const availableM3 = sumVolumeM3(parts);
  const totalAreaM2 = sumAreaM2(parts);
  return parts.map((part) => {
    const share = availableM3 > 0 ? part.volumeM3 / availableM3 : part.areaM2 / totalAreaM2;
    return {
      compartmentId: part.compartment.id,
      volumeM3Ha: (volumeM3 * share * SQUARE_METRES_PER_HECTARE) / part.areaM2,
      areaM2: part.areaM2,
      layoutVersion: getLayoutVersion(part.compartment),
    };
  });
}

/** At zero volume the removals are those of 1 m³, which gives a later correction the shares to scale. */
export function calculateRemovals(action: Action, parts: readonly AvailableTimber[]): Removal[] {
  return divideRemoval(action.volumeM3 || 1, parts);
}
