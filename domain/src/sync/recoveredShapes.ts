import type { FieldVersion } from '../records/fieldVersion.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange } from './conflictTypes.ts';
import { hasEqualValues, SHAPE_FIELDS } from './fieldGroups.ts';
import { type EditableRecord, getFieldVersion, isMergedAway } from './recordHistory.ts';

function getShapeVersion(record: EditableRecord): FieldVersion {
  return { ...getFieldVersion(record, record.deleted ? 'deleted' : 'geometry'), mergedIntoId: undefined };
}

/** Whether applying `change` would leave its compartment with another boundary or existence than the recovered one. */
function keepsOtherShape(state: ConflictState, change: AnalyzedChange): boolean {
  const record = state.records.getRecord('compartment', change.record.id);
  if (!record) return change.fields.length === 0;
  const differingFields = SHAPE_FIELDS.filter((field) => !hasEqualValues([field], change.record, record));
  if (isMergedAway(record) !== isMergedAway(change.record)) differingFields.push('deleted');
  const isReshapedSince = (state.getHistory(change).reshapedAt ?? '') > (change.seen.storedAt ?? '');
  // The same split, made again since the restore, has an equal boundary but other new parts.
  const [recoveredId, currentId] = [change.record, record].map(
    (version) => getFieldVersion(version, 'geometry').changeId,
  );
  if (isReshapedSince && recoveredId !== currentId) return true;
  return differingFields.some((field) => isReshapedSince || !change.fields.includes(field));
}

/**
 * Boundaries that a phone resends after a database restore return only if the phone has all parts of their reshapes, and
 * none of them has been reshaped or decided since. Otherwise returns the version that they give way to.
 */
export function findShapeBlockingRecovery(
  state: ConflictState,
  changes: readonly AnalyzedChange[],
): FieldVersion | undefined {
  const blocked = changes
    .filter(({ entity, kind }) => entity === 'compartment' && kind === 'recovery')
    .find((change) => change.isPartial || keepsOtherShape(state, change));
  return blocked && getShapeVersion(state.getStored(blocked) ?? blocked.record);
}
