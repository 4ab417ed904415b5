import type { FieldVersion } from '../records/fieldVersion.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange } from './conflictTypes.ts';
import { getFieldVersion, getShapeKey, isMergedAway } from './recordHistory.ts';

/**
 * Boundaries that a phone resends after a database restore return only if none of their compartments has been reshaped
 * since, because the reshapes behind them are lost. Returns the version of such a newer boundary.
 */
export function findShapeNewerThanRecovery(
  state: ConflictState,
  changes: readonly AnalyzedChange[],
): FieldVersion | undefined {
  for (const change of changes.filter(({ entity, kind }) => entity === 'compartment' && kind === 'recovery')) {
    const record = state.records.getRecord('compartment', change.record.id);
    if (!record || (state.getHistory(change).reshapedAt ?? '') <= (change.seen.storedAt ?? '')) continue;
    const isSameShape =
      getShapeKey(change) === getShapeKey({ entity: 'compartment', record }) &&
      isMergedAway(record) === isMergedAway(change.record);
    if (!isSameShape)
      return { ...getFieldVersion(record, record.deleted ? 'deleted' : 'geometry'), mergedIntoId: undefined };
  }
  return undefined;
}
