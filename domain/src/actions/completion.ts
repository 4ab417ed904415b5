import { calculateStandingVolumeM3 } from '../compartments/compartmentAttributes.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { isActionOpen } from '../records/actionStatus.ts';

export interface CompartmentUpdate {
  before: Compartment;
  after: Compartment;
}

/** The changes to `compartments`, the ones that `action` covers, when it is done. Unchanged ones are left out. */
export function calculateCompletionUpdates(
  action: Pick<Action, 'type' | 'volumeM3'>,
  compartments: readonly Compartment[],
  currentYear: number,
): CompartmentUpdate[] {
  if (action.type === 'finalFelling') {
    const attributes = { ageYears: 0, meanHeightM: 0, volumeM3Ha: 0, inventoryYear: currentYear };
    return compartments.map((before) => ({ before, after: { ...before, ...attributes } }));
  }
  if ((action.type !== 'thinning' && action.type !== 'salvageCutting') || action.volumeM3 === 0) return [];

  // Every compartment loses the same share of its volume, so none goes below 0 before the others do.
  const remainingRatio = Math.max(0, 1 - action.volumeM3 / calculateStandingVolumeM3(compartments));
  return compartments.flatMap((before) => {
    if (!before.volumeM3Ha) return [];
    return { before, after: { ...before, volumeM3Ha: Number((before.volumeM3Ha * remainingRatio).toFixed(1)) } };
  });
}

/** Ids of the compartments that `action` clears and that no open planting in `actions` covers. */
export function findUnplantedCompartmentIds(action: Action, actions: readonly Action[]): string[] {
  if (action.type !== 'finalFelling') return [];
  const plantings = actions.filter((other) => other.type === 'planting' && !other.deleted && isActionOpen(other));
  const coveredIds = new Set(plantings.flatMap(({ compartmentIds }) => compartmentIds));
  return action.compartmentIds.filter((id) => !coveredIds.has(id));
}
