import { getDefinition, getPropertyId } from '../records/entityAccess.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import type { ApplyResult } from './applyChange.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange, Loss, Reshape, ReshapePart } from './conflictTypes.ts';
import { hasEqualValues, selectFieldGroups } from './fieldGroups.ts';
import {
  type EditableRecord,
  getFieldVersion,
  getFieldVersions,
  getRecordVersion,
  hasSeenWrite,
} from './recordHistory.ts';
import { isLaterVersion } from './resolveConflict.ts';
import { revertReshape } from './revertReshape.ts';

/** Keeps a group that edited several stored records as a reshape without boundaries, so that it can be reverted. */
export function storeGroup(
  state: ConflictState,
  identity: Pick<Reshape, 'id' | 'groupId'>,
  changes: readonly AnalyzedChange[],
  results: readonly ApplyResult[],
): void {
  const parts = changes
    .map((change, index) => ({ change, replaced: results.at(index)?.replaced }))
    .filter(({ change }) => change.kind === null);
  const propertyId = parts.length > 1 && parts.some(({ replaced }) => replaced) && getPropertyId(parts[0].change);
  if (!propertyId) return;
  const version = getRecordVersion(parts[0].change.record);
  state.ownReshapes.set(identity.id, { ...identity, propertyId, version, survivorId: null, parts });
}

/** The stored fields whose change groups `change` defeats, by a delete or a geometry, unless it is defeated itself. */
export function listDefeatedFields(state: ConflictState, change: AnalyzedChange): string[] {
  const { entity, record, kind, fields, seen } = change;
  const stored = state.getStored(change);
  // A change without a known base may well have seen the group, however long ago it was stored.
  if (!stored || kind !== null || seen.sequence < 0) return [];
  const geometryGroup = selectFieldGroups(entity, fields).find(
    (group) => group.includes(getDefinition(entity).geometryField ?? '') && !hasEqualValues(group, record, stored),
  );
  const contestedNames = [
    ...(record.deleted && !stored.deleted && fields.includes('deleted') ? Object.keys(getFieldVersions(stored)) : []),
    ...(stored.deleted && !record.deleted ? ['deleted'] : []),
    ...(geometryGroup?.slice(0, 1) ?? []),
  ];
  return contestedNames.filter((name) => {
    const version = getFieldVersion(stored, name);
    if (hasSeenWrite(seen, version)) return false;
    return record.deleted !== stored.deleted || isLaterVersion(getRecordVersion(record), version);
  });
}

function getChangeKey({ id, changeId }: Pick<EditableRecord, 'id' | 'changeId'>): string {
  return `${id} ${changeId}`;
}

/**
 * Reverts the stored groups that `changes` defeat, except in the contested fields, which `changes` decide when they
 * are applied. Returns a function that completes the losses of `changes` with those of the groups.
 */
export function revertDefeatedGroups(
  state: ConflictState,
  changes: readonly AnalyzedChange[],
): (losses: readonly Loss[]) => Loss[] {
  const contestsByChangeKey = groupByKey(
    changes.flatMap((change) =>
      listDefeatedFields(state, change).map((name) => ({ name, stored: state.getStored(change) as EditableRecord })),
    ),
    ({ name, stored }) => getChangeKey({ id: stored.id, changeId: getFieldVersion(stored, name).changeId }),
  );
  const isContested = ({ change }: ReshapePart): boolean => contestsByChangeKey.has(getChangeKey(change.record));
  function omitContestedFields({ change, replaced }: ReshapePart): ReshapePart {
    const values = { ...replaced?.values };
    for (const { name } of contestsByChangeKey.get(getChangeKey(change.record)) ?? []) delete values[name];
    return { change, replaced: replaced ? { ...replaced, values } : undefined };
  }
  const groups = (contestsByChangeKey.size > 0 ? state.listReshapes() : [])
    .filter(({ parts }) => parts.every(({ parentId }) => parentId === undefined) && parts.some(isContested))
    .sort((first, second) => (isLaterVersion(first.version, second.version) ? -1 : 1));
  const revertedLosses = groups.flatMap((group) => {
    const parts = group.parts.map((part) => (isContested(part) ? omitContestedFields(part) : part));
    return revertReshape(state, { ...group, parts }, getRecordVersion(changes[0].record));
  });
  function joinGroup(loss: Loss): Loss {
    const group = groups.find(({ parts }) =>
      parts.some(({ change }) => getChangeKey(change.record) === getChangeKey(loss.record)),
    );
    return group ? { ...loss, reshape: { id: group.id, groupId: group.groupId } } : loss;
  }
  return (losses) => [...revertedLosses, ...losses.map(joinGroup)];
}
