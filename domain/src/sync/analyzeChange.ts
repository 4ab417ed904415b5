import { isStatusAdvance } from '../proposals/proposalTransitions.ts';
import type { RecordEdit } from '../records/entities.ts';
import type { Proposal } from '../records/proposal.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange, IncomingChange } from './conflictTypes.ts';
import { DELETION_GROUP, hasEqualValues, listFieldGroups, selectFieldGroups, SHAPE_FIELDS } from './fieldGroups.ts';
import {
  type EditableRecord,
  findKnownVersion,
  getFieldVersion,
  getFieldVersions,
  getShapeKey,
  hasReceivedChange,
  isMergedAway,
  MISSING_RESHAPE_ID,
  NO_SEEN_WRITES,
  type RecordHistory,
  type SeenWrites,
} from './recordHistory.ts';
import { resolveConflict } from './resolveConflict.ts';

/** What the owner was sent, or has decided, outranks a later edit of an earlier status. */
export function hasPrecedence({ entity, record }: RecordEdit, stored: EditableRecord): boolean {
  return entity === 'proposal' && isStatusAdvance(stored as Proposal, record);
}

export function findReshapeIdByShape({ versions }: RecordHistory, edit: RecordEdit): string | null | undefined {
  const key = getShapeKey(edit);
  return versions.filter(({ shapeKey, reshapeId }) => shapeKey === key && reshapeId !== undefined).at(-1)?.reshapeId;
}

/** A form that was open for long names an old base, yet carries the boundary that the phone had when it was saved. */
function findBaseReshapeId(change: IncomingChange, history: RecordHistory): string | null | undefined {
  const base = findKnownVersion(history, change.baseChangeId);
  if (!change.changedFields || !change.payloadFields.includes('geometry') || change.record.deleted)
    return base?.reshapeId;
  // A changed boundary is an edit of the base, even if it equals an earlier one or a colleague's.
  const isOfBase = change.changedFields.some((field) => SHAPE_FIELDS.includes(field));
  if (isOfBase || base?.shapeKey === getShapeKey(change)) return base?.reshapeId;
  const matchingId = findReshapeIdByShape(history, change);
  return base && matchingId === undefined ? MISSING_RESHAPE_ID : matchingId;
}

/** The fields in which a version that a phone resends after a database restore has something that the server lacks. */
function listRecoveredFields({ entity, record }: RecordEdit, stored: EditableRecord, history: RecordHistory): string[] {
  const cachedAt = record.serverUpdatedAt ?? '';
  if (cachedAt <= (history.recoveredUntil ?? '')) return [];
  const groups = [...listFieldGroups(entity), DELETION_GROUP].filter((group) => {
    const [cached, current] = [record, stored].map((version) => getFieldVersion(version, group[0]));
    const isReceived = cached.changeId === current.changeId || hasReceivedChange(history, cached.changeId);
    const isEqual =
      hasEqualValues(group, record, stored) &&
      (group !== DELETION_GROUP || isMergedAway(record) === isMergedAway(stored));
    return !isEqual && (current.storedAt <= cachedAt || !isReceived);
  });
  return groups.flat();
}

function analyzeRecovery(change: IncomingChange, state: ConflictState): Partial<AnalyzedChange> {
  const [stored, history] = [state.getStored(change), state.getHistory(change)];
  const { isPartial } = change;
  // The changes behind a part of a reshape do not count as received, since their author may still send all of them.
  const changeIds = isPartial ? [] : Object.values(getFieldVersions(change.record)).map(({ changeId }) => changeId);
  // A user's delete is of the boundary that the compartment had until then.
  const undeleted = { ...change, record: { ...change.record, deleted: isMergedAway(change.record) } } as RecordEdit;
  const matchingId = [change, undeleted]
    .map((edit) => findReshapeIdByShape(history, edit))
    .find((id) => id !== undefined);
  const known = findKnownVersion(history, change.record.changeId);
  const isKnown = known && (isPartial || !known.isPartial);
  return {
    isPartial,
    fields: isKnown ? [] : stored ? listRecoveredFields(change, stored, history) : change.payloadFields,
    seen: { ...NO_SEEN_WRITES, changeIds, storedAt: change.record.serverUpdatedAt ?? undefined },
    baseReshapeId: matchingId === undefined ? MISSING_RESHAPE_ID : matchingId,
  };
}

function findSeenWrites(
  { baseChangeId, record }: IncomingChange,
  history: RecordHistory,
  stored?: EditableRecord,
): SeenWrites {
  if (baseChangeId !== null || !stored) return findKnownVersion(history, baseChangeId)?.seen ?? NO_SEEN_WRITES;
  // A client that tracks no base is assumed to have seen its own user's earlier values.
  const ownVersions = Object.values(getFieldVersions(stored)).filter(
    (version) => resolveConflict({ ...record, baseChangeId }, version) === 'noConflict',
  );
  return { ...NO_SEEN_WRITES, changeIds: ownVersions.map(({ changeId }) => changeId) };
}

function analyzeChange(change: IncomingChange, state: ConflictState): AnalyzedChange {
  const { entity, record, kind, baseChangeId, changedFields, payloadFields } = change;
  if (kind === 'recovery') return { entity, record, kind, ...analyzeRecovery(change, state) } as AnalyzedChange;
  const [stored, history] = [state.getStored(change), state.getHistory(change)];
  const isWhole = stored && !changedFields;
  const namesBase = changedFields !== null && baseChangeId !== null && baseChangeId !== record.changeId;
  // The server has never had the compartment, so its author got it from a split that is lost.
  const isLostPart = namesBase && !stored && !findKnownVersion(history, baseChangeId);
  const listedFields = changedFields ?? payloadFields;
  return {
    entity,
    record,
    kind,
    fields: [
      ...selectFieldGroups(entity, listedFields).flat(),
      ...((record.deleted && !(changedFields && stored?.deleted)) || listedFields.includes('deleted')
        ? DELETION_GROUP
        : []),
    ],
    seen: findSeenWrites(change, history, stored),
    winsWhole: isWhole
      ? resolveConflict({ ...record, baseChangeId }, stored) !== 'storedWins' || hasPrecedence(change, stored)
      : undefined,
    namesBase,
    baseShapeKey: findKnownVersion(history, baseChangeId)?.shapeKey,
    baseReshapeId:
      entity === 'compartment' ? (isLostPart ? MISSING_RESHAPE_ID : findBaseReshapeId(change, history)) : undefined,
  } as AnalyzedChange;
}

/** A change that only refers a record to a compartment of its group is a `link`, which no delete conflicts with. */
export function analyzeGroup(changes: readonly IncomingChange[], state: ConflictState): AnalyzedChange[] {
  const hasCompartment = changes.some(({ entity }) => entity === 'compartment');
  return changes.map((change) => {
    const analyzed = analyzeChange(change, state);
    const isLink = hasCompartment && change.kind === null && change.changedFields?.join() === 'compartmentId';
    return isLink ? { ...analyzed, kind: 'link' } : analyzed;
  });
}
