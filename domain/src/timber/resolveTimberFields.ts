import type { Action } from '../records/action.ts';
import { isCutting } from './cuttingHistory.ts';
import { type CompartmentLookup, getLayoutVersion } from './layoutHistory.ts';
import { calculateRemovals, listGroundTimber } from './removals.ts';

/** Records the layout of each compartment that `action` gains, unless the author's phone has already done so. */
function resolveLayoutVersions(
  action: Action,
  previous: Action | undefined,
  getCompartment: CompartmentLookup,
): Action['layoutVersions'] {
  const previousIds = new Set(previous?.compartmentIds);
  return Object.fromEntries(
    action.compartmentIds.flatMap((id) => {
      if (id in action.layoutVersions) return [[id, action.layoutVersions[id]]];
      const compartment = previousIds.has(id) ? undefined : getCompartment(id);
      return compartment && !compartment.deleted ? [[id, getLayoutVersion(compartment)]] : [];
    }),
  );
}

/**
 * Divides a done cutting's removals again when its compartments were changed without them: concurrently with the
 * completion, or by an API client. Those of compartments that were split or merged since are left to relinkActions.
 */
function resolveRemovals(action: Action, getCompartment: CompartmentLookup): Action['removals'] {
  const { removals, compartmentIds, status, updatedAt } = action;
  if (!removals || status !== 'done') return removals;
  const removalIds = new Set(removals.map(({ compartmentId }) => compartmentId));
  if (removalIds.size === compartmentIds.length && compartmentIds.every((id) => removalIds.has(id))) return removals;

  const hasChangedLayout = removals.some(({ compartmentId, layoutVersion }) => {
    const compartment = getCompartment(compartmentId);
    return !compartment || compartment.deleted || getLayoutVersion(compartment) !== layoutVersion;
  });
  const compartments = compartmentIds.flatMap((id) => getCompartment(id) ?? []);
  const parts = listGroundTimber(action, compartments, new Map(), new Date(updatedAt));
  return hasChangedLayout || parts.length < compartmentIds.length ? removals : calculateRemovals(action, parts);
}

/** The phone and the server both apply this to every edit of an action. */
export function resolveTimberFields(
  action: Action,
  previous: Action | undefined,
  getCompartment: CompartmentLookup,
): Pick<Action, 'removals' | 'isRemovalRecorded' | 'layoutVersions'> {
  const isDone = action.status === 'done';
  const wasDoneWithoutRemovals = previous?.status === 'done' && isCutting(previous) && previous.removals === null;
  return {
    removals: resolveRemovals(action, getCompartment),
    isRemovalRecorded: action.isRemovalRecorded || (wasDoneWithoutRemovals && !isDone),
    layoutVersions: resolveLayoutVersions(action, previous, getCompartment),
  };
}
