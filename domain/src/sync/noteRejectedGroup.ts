import type { Change } from '../api/sync.ts';
import type { ConflictState } from './ConflictState.ts';
import type { IncomingChange } from './conflictTypes.ts';
import { SHAPE_FIELDS } from './fieldGroups.ts';
import { addKnownVersion, findKnownVersion, MISSING_RESHAPE_ID, NO_SEEN_WRITES } from './recordHistory.ts';

type RejectedChange = Pick<Change, 'id' | 'entity' | 'recordId'> &
  Pick<IncomingChange, 'baseChangeId' | 'changedFields'>;

/**
 * Notes the versions of a group that broke a rule, since its author may have queued changes that build on them. Those
 * must not apply a part of a rejected split, merge or shared edge.
 */
export function noteRejectedGroup(state: ConflictState, changes: readonly RejectedChange[]): void {
  const shapeChanges = changes.filter(
    ({ entity, changedFields }) =>
      entity === 'compartment' && changedFields?.some((field) => SHAPE_FIELDS.includes(field)),
  );
  for (const change of changes.filter(({ changedFields }) => changedFields)) {
    const reference = { entity: change.entity, record: { id: change.recordId } };
    const history = state.getHistory(reference);
    const base = findKnownVersion(history, change.baseChangeId);
    const isReshapePart = shapeChanges.length > 1 && shapeChanges.includes(change);
    const baseReshapeId = base || state.getStored(reference) ? base?.reshapeId : null;
    const reshapeId = isReshapePart ? MISSING_RESHAPE_ID : baseReshapeId;
    state.setHistory(
      reference,
      addKnownVersion(history, { changeId: change.id, seen: base?.seen ?? NO_SEEN_WRITES, reshapeId }),
    );
  }
}
