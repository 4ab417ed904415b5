import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { isCutting } from './cuttingHistory.ts';
import { getLayoutVersion } from './layoutHistory.ts';

type LayoutLookup = (compartmentId: string) => Pick<Compartment, 'layoutChanges' | 'deleted'> | undefined;

/** Records the layout of each compartment that `action` gains, unless the author's phone has already done so. */
function resolveLayoutVersions(
  action: Action,
  previous: Action | undefined,
  getCompartment: LayoutLookup,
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

/** The phone and the server both apply this to every edit of an action. */
export function resolveTimberFields(
  action: Action,
  previous: Action | undefined,
  getCompartment: LayoutLookup,
): Pick<Action, 'removals' | 'isRemovalRecorded' | 'layoutVersions'> {
  const isDone = action.status === 'done';
  const wasDoneWithoutRemovals = previous?.status === 'done' && isCutting(previous) && previous.removals === null;
  return {
    removals: isDone ? action.removals : null,
    isRemovalRecorded: action.isRemovalRecorded || (wasDoneWithoutRemovals && !isDone),
    layoutVersions: resolveLayoutVersions(action, previous, getCompartment),
  };
}
