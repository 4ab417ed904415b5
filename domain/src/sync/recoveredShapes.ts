import type { FieldVersion } from '../records/fieldVersion.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange } from './conflictTypes.ts';
import { type EditableRecord, getFieldVersion, getShapeKey, isMergedAway } from './recordHistory.ts';

function getShapeVersion(record: EditableRecord): FieldVersion {
  return { ...getFieldVersion(record, record.deleted ? 'deleted' : 'geometry'), mergedIntoId: undefined };
}

/**
 * Boundaries that a phone resends after a database restore return only if the phone has all parts of their reshapes, and
 * none of their compartments has been reshaped since. Otherwise returns the version that they give way to.
 */
export function findShapeBlockingRecovery(
  state: ConflictState,
  changes: readonly AnalyzedChange[],
): FieldVersion | undefined {
  for (const change of changes.filter(({ entity, kind }) => entity === 'compartment' && kind === 'recovery')) {
    const record = state.records.getRecord('compartment', change.record.id);
    if (change.isPartial) return getShapeVersion(record ?? change.record);
    if (!record || (state.getHistory(change).reshapedAt ?? '') <= (change.seen.storedAt ?? '')) continue;
    const isSameShape =
      getShapeKey(change) === getShapeKey({ entity: 'compartment', record }) &&
      isMergedAway(record) === isMergedAway(change.record);
    if (!isSameShape) return getShapeVersion(record);
  }
  return undefined;
}
