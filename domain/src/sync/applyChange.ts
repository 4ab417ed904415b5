import { alignActionAmounts } from '../actions/alignActionAmounts.ts';
import type { Action } from '../records/action.ts';
import type { RecordEdit } from '../records/entities.ts';
import { type FieldValues, getDefinition } from '../records/entityAccess.ts';
import type { FieldVersion, FieldVersions } from '../records/fieldVersion.ts';
import { findReshapeIdByShape } from './analyzeChange.ts';
import { applyCrossRecordRules } from './applyCrossRecordRules.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange, ReshapePart } from './conflictTypes.ts';
import { DELETION_GROUP, hasEqualValues, listFieldGroups, pickFields } from './fieldGroups.ts';
import { mergeChange, type MergeOptions, type MergeResult } from './mergeChange.ts';
import {
  addCoauthor,
  addKnownVersion,
  createStoredVersion,
  getFieldVersion,
  getFieldVersions,
  getRecordVersion,
  getShapeKey,
  hasReceivedChange,
  MISSING_RESHAPE_ID,
  type RecordHistory,
} from './recordHistory.ts';
import { resolveCreation } from './resolveCreation.ts';

export type ApplyResult = Pick<MergeResult, 'defeatedBy' | 'losses' | 'hasLostValues'> & Pick<ReshapePart, 'replaced'>;

const MAX_SEEN_CHANGE_COUNT = 50;
// Leaves room for a suffix within the length that baseChangeId may have.
const MAX_CHANGE_ID_PREFIX_LENGTH = 150;
const NO_RASTER_HEIGHT = { rasterHeightM: null, rasterDataVersion: null, rasterAcquiredAt: null, flightHeight: null };

/** The reshape that produced the boundary of `change`, which is no part of a reshape itself. */
function findSourceReshapeId(history: RecordHistory, change: AnalyzedChange): string | null | undefined {
  const { baseReshapeId, fields, record } = change;
  const [shapeKey, matchingId] = [getShapeKey(change), findReshapeIdByShape(history, change)];
  if (fields.includes('geometry') && matchingId !== undefined) return matchingId;
  const hasBaseShape = history.versions.some(
    (known) => known.reshapeId === baseReshapeId && known.shapeKey === shapeKey,
  );
  if (hasBaseShape || baseReshapeId === undefined || record.deleted) return baseReshapeId;
  return matchingId === undefined ? MISSING_RESHAPE_ID : matchingId;
}

/**
 * Notes the author's own version, on which their next change may be based whether or not this one applied.
 * `reshapeId` is the reshape of which the change is a part.
 */
export function noteAuthorVersion(state: ConflictState, change: AnalyzedChange, reshapeId?: string): void {
  const history = state.getHistory(change);
  const changeId = change.record.changeId ?? '';
  const ownIds = change.isPartial ? [] : [changeId];
  const changeIds = [...new Set([...change.seen.changeIds, ...ownIds])].slice(-MAX_SEEN_CHANGE_COUNT);
  const version = {
    changeId,
    seen: { ...change.seen, changeIds },
    reshapeId: reshapeId ?? findSourceReshapeId(history, change),
    shapeKey: getShapeKey(change),
    isPartial: change.isPartial,
  };
  const recoveredUntil =
    change.kind === 'recovery' && !change.isPartial
      ? [history.recoveredUntil ?? '', change.seen.storedAt ?? ''].sort()[1]
      : history.recoveredUntil;
  state.setHistory(change, { ...addKnownVersion(history, version), recoveredUntil });
}

/** A recovered value that somebody has saved again since the restore needs no write, but has one more author. */
export function noteRecoveredCoauthors(state: ConflictState, change: AnalyzedChange): void {
  const [stored, history] = [state.getStored(change), state.getHistory(change)];
  if (!stored) return;
  const entries = [...listFieldGroups(change.entity), DELETION_GROUP].flatMap((group) => {
    const [recovered, current] = [change.record.fieldVersions?.[group[0]], getFieldVersion(stored, group[0])];
    if (!recovered || !hasEqualValues(group, change.record, stored)) return [];
    const hasLostAuthor =
      recovered.changeId === current.changeId
        ? recovered.coauthorIds?.some((id) => !current.coauthorIds?.includes(id))
        : !hasReceivedChange(history, recovered.changeId);
    return hasLostAuthor ? [[group[0], addCoauthor(current, recovered)]] : [];
  });
  if (entries.length === 0) return;
  const fieldVersions = { ...getFieldVersions(stored), ...Object.fromEntries(entries) };
  state.records.setRecords([{ entity: change.entity, record: { ...stored, fieldVersions } } as RecordEdit]);
}

/**
 * Returns the next version of `stored`, and notes it in the history. Its changeId is `author.changeId` only if that
 * author has all of it, since an edit that names the id as its base must not count as having seen more.
 */
export function createNextVersion(
  state: ConflictState,
  stored: RecordEdit,
  { values, versions }: { values: FieldValues; versions: FieldVersions },
  author: FieldVersion,
  isAuthorVersion = false,
): RecordEdit {
  const history = state.getHistory(stored);
  const sequence = history.sequence + 1;
  const record: FieldValues = {
    ...stored.record,
    ...values,
    ...(stored.entity === 'compartment' && 'geometry' in values && NO_RASTER_HEIGHT),
    changeId: isAuthorVersion
      ? author.changeId
      : `${author.changeId.slice(0, MAX_CHANGE_ID_PREFIX_LENGTH)}.${sequence}`,
    updatedAt: [stored.record.updatedAt, author.updatedAt].sort()[1],
    updatedBy: author.updatedBy,
    fieldVersions: versions,
  };
  const next = {
    entity: stored.entity,
    record: { ...record, ...getDefinition(stored.entity).computeFields?.(record) },
  } as RecordEdit;
  state.setHistory(
    stored,
    addKnownVersion({ ...history, sequence }, createStoredVersion(next, sequence, history.reshapeId)),
  );
  return next;
}

function storeEdit(state: ConflictState, { entity, record }: RecordEdit): void {
  state.records.setRecords(applyCrossRecordRules(state.records, { entity, record } as RecordEdit));
}

function createStoredRecord(state: ConflictState, change: AnalyzedChange, reshapeId?: string): void {
  if (change.kind !== 'recovery' && !reshapeId) return storeEdit(state, change);
  const history = {
    ...state.getHistory(change),
    reshapeId: reshapeId ?? null,
    recoveredUntil: change.kind === 'recovery' ? change.seen.storedAt : undefined,
  };
  const version = { ...createStoredVersion(change, 0, history.reshapeId), seen: { ...change.seen, sequence: 0 } };
  state.setHistory(change, addKnownVersion(history, version));
  const entries = Object.entries(getFieldVersions(change.record)).map(([name, field]) => [
    name,
    { ...field, sequence: 0 },
  ]);
  storeEdit(state, {
    ...change,
    record: { ...change.record, fieldVersions: Object.fromEntries(entries) },
  } as RecordEdit);
}

/** Writes what applies of `incoming` to `state`, unless it is defeated. Throws RuleError. */
export function applyChange(
  state: ConflictState,
  incoming: AnalyzedChange,
  options: MergeOptions,
  reshapeId?: string,
): ApplyResult {
  const [record, history] = [state.getStored(incoming), state.getHistory(incoming)];
  const resolved = incoming.kind === 'creation' && record ? resolveCreation(incoming, record, history) : incoming;
  const change = resolved ?? incoming;
  const isObsolete =
    change.kind === 'link' ? record?.deleted : change.kind === 'recovery' && change.fields.length === 0;
  if (record && !resolved) {
    // The author's next edits must not conflict with the initial values, which the author would have written too.
    const changeIds = [...change.seen.changeIds, getFieldVersion(record, '*').changeId];
    noteAuthorVersion(state, { ...change, seen: { ...change.seen, changeIds } });
    return { losses: [], hasLostValues: false };
  }
  if (isObsolete) {
    noteAuthorVersion(state, change);
    return { losses: [], hasLostValues: false };
  }
  if (!record) {
    createStoredRecord(state, change, reshapeId);
    return { losses: [], hasLostValues: false, replaced: null };
  }

  const merge = mergeChange(change, record, history.sequence + 1, options);
  if (merge.defeatedBy) return merge;
  if (reshapeId) state.setHistory(change, { ...history, reshapeId });
  const writtenFields = Object.keys(merge.values);
  let next = { entity: change.entity, record } as RecordEdit;
  if (writtenFields.length > 0 || !merge.hasLostValues) {
    const isRepeated = history.versions.some(({ changeId }) => changeId === change.record.changeId);
    const hasSameBoundary = hasEqualValues(['geometry'], change.record, { ...record, ...merge.values });
    const isAuthorVersion =
      !isRepeated && hasSameBoundary && (change.winsWhole || change.seen.sequence >= history.sequence);
    next = createNextVersion(state, next, merge, getRecordVersion(change.record), isAuthorVersion);
    if (next.entity === 'action' && !isAuthorVersion) {
      next.record = alignActionAmounts(next.record, [record, change.record] as Action[], (id) =>
        state.records.getRecord('compartment', id),
      );
    }
    storeEdit(state, next);
  }
  // An edit that only brings a compartment back may carry an older boundary than the one that returns.
  noteAuthorVersion(state, change, getShapeKey(change) === getShapeKey(next) ? reshapeId : undefined);
  const { losses, hasLostValues } = merge;
  return {
    losses,
    hasLostValues,
    replaced: { values: pickFields(record, writtenFields), versions: getFieldVersions(record) },
  };
}
