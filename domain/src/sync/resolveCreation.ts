import type { AnalyzedChange } from './conflictTypes.ts';
import type { EditableRecord, RecordHistory } from './recordHistory.ts';

/** What applies of a `creation` whose id `stored` already has. Null when it is ignored. */
export function resolveCreation(
  change: AnalyzedChange,
  stored: EditableRecord,
  { sequence }: RecordHistory,
): AnalyzedChange | null {
  if (change.record.deleted) {
    // An undo takes back only its author's own creation, and none that a colleague has made or edited.
    return stored.updatedBy === change.record.updatedBy && change.seen.sequence >= sequence ? change : null;
  }
  if (!stored.deleted) return null;
  if (!('recommendation' in stored)) return change;
  // A deleted action that keeps its recommendation was declined. One without it was undone, which conflicts with nothing.
  return stored.recommendation ? null : { ...change, seen: { ...change.seen, sequence } };
}
