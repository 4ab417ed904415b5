import type { FieldVersion } from '../records/fieldVersion.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange, Reshape, ReshapePart } from './conflictTypes.ts';
import { isLaterVersion } from './resolveConflict.ts';

export interface ReshapeStep {
  type: 'apply' | 'revert';
  reshape: Reshape;
}

export function listShapeParts({ parts }: Reshape): ReshapePart[] {
  return parts.filter(({ parentId }) => parentId !== undefined);
}

/** The only change of `reshape`, if its other fields are independent of its boundary. */
export function findSeparableChange({ parts }: Reshape): AnalyzedChange | undefined {
  const [{ change }, ...others] = parts.filter((part) => part.change.kind !== 'link');
  return others.length === 0 && !change.record.deleted && change.fields.includes('geometry') ? change : undefined;
}

/**
 * Returns the steps that give each compartment of `target` the boundary that its author edited, and then apply it.
 * A reshape is only ever applied to the boundaries that it was drawn on, and reverted from those that it produced, so
 * no sequence of steps loses land or counts it twice. Undefined if there are no such steps.
 */
export function planReshape(state: ConflictState, target: Reshape): ReshapeStep[] | undefined {
  const steps: ReshapeStep[] = [];
  const plannedIds = new Map<string, string | null | undefined>();
  const visitedIds = new Set<string>();

  function getCurrentId({ change }: ReshapePart): string | null | undefined {
    return plannedIds.has(change.record.id) ? plannedIds.get(change.record.id) : state.getHistory(change).reshapeId;
  }

  function isInEffect(part: ReshapePart, reshapeId: string | null | undefined): boolean {
    let id = getCurrentId(part);
    while (id && id !== reshapeId) {
      id = state.getReshape(id)?.parts.find(({ change }) => change.record.id === part.change.record.id)?.parentId;
    }
    return id === reshapeId;
  }

  function revertUntil(part: ReshapePart, reshapeId: string | null | undefined): boolean {
    while (getCurrentId(part) !== reshapeId) {
      const reshape = state.getReshape(getCurrentId(part));
      if (!reshape || !listShapeParts(reshape).every((other) => revertUntil(other, reshape.id))) return false;
      for (const { change, parentId } of listShapeParts(reshape)) plannedIds.set(change.record.id, parentId);
      steps.push({ type: 'revert', reshape });
    }
    return true;
  }

  function applyWithAncestors(reshape: Reshape | undefined): boolean {
    if (!reshape || visitedIds.has(reshape.id)) return false;
    visitedIds.add(reshape.id);
    const parts = listShapeParts(reshape);
    const isPrepared = parts.every((part) =>
      isInEffect(part, part.parentId)
        ? revertUntil(part, part.parentId)
        : applyWithAncestors(state.getReshape(part.parentId)),
    );
    // Preparing one compartment may have undone another, if the author had boundaries that exclude each other.
    if (!isPrepared || parts.some((part) => getCurrentId(part) !== part.parentId)) return false;
    for (const { change } of parts) plannedIds.set(change.record.id, reshape.id);
    steps.push({ type: 'apply', reshape });
    return true;
  }

  return applyWithAncestors(target) ? steps : undefined;
}

function isSentInProposal(state: ConflictState, reshape: Reshape): boolean {
  const compartmentIds = new Set(listShapeParts(reshape).map(({ change }) => change.record.id));
  return state.records
    .listRecords('proposal')
    .filter(({ deleted, sentAt }) => !deleted && sentAt !== null && sentAt >= reshape.version.updatedAt)
    .some(({ lines }) => lines?.some((line) => line.compartmentIds.some((id) => compartmentIds.has(id))));
}

/** Returns the version of a reshape that `steps` would revert, and that stands against `target`. */
export function findStandingReshape(
  state: ConflictState,
  target: Reshape,
  steps: readonly ReshapeStep[],
): FieldVersion | undefined {
  const isImport = target.parts.some(({ change }) => change.kind === 'import');
  // The reshapes whose result has since been split or merged. A reshape is reverted before those that it builds on.
  const builtOnIds = new Set<string | null | undefined>();
  for (const { type, reshape } of steps) {
    if (type === 'apply') continue;
    const isSplitOrMerge = reshape.survivorId !== null;
    const isBuiltOn = builtOnIds.has(reshape.id);
    const isStanding =
      !isLaterVersion(target.version, reshape.version) ||
      (isSplitOrMerge && (isBuiltOn || isSentInProposal(state, reshape))) ||
      (isImport && reshape.parts.some(({ change }) => change.record.deleted));
    if (isStanding) return reshape.version;
    if (isSplitOrMerge || isBuiltOn) for (const { parentId } of listShapeParts(reshape)) builtOnIds.add(parentId);
  }
  return undefined;
}
