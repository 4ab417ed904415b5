import { calculateBounds } from '../geometry/bounds.ts';
import type { RecordEdit } from '../records/entities.ts';
import type { FieldVersion, FieldVersions } from '../records/fieldVersion.ts';

export type EditableRecord = RecordEdit['record'];

/** The writes of a record that the author of a version had seen. */
export interface SeenWrites {
  /** Every write up to this FieldVersion.sequence. */
  sequence: number;
  /** The writes of these changes, which are mostly the author's own. */
  changeIds: string[];
  /** For a version that a database restore lost: every write up to this FieldVersion.storedAt. */
  storedAt?: string;
}

/** A version that an edit may name as its base. It existed on the server, or only on its author's phone. */
export interface KnownVersion {
  changeId: string;
  seen: SeenWrites;
  /** For a compartment: the reshape that gave the version its boundary. Null for none; undefined if not known. */
  reshapeId?: string | null;
  shapeKey?: string;
  /** It was recovered without the rest of its reshape, and may yet arrive with it. */
  isPartial?: boolean;
}

export interface RecordHistory {
  /** Of the latest write. */
  sequence: number;
  /** The reshape that gave the stored compartment its boundary. */
  reshapeId: string | null;
  /** serverUpdatedAt of the latest commit that applied or reverted a reshape of the compartment. */
  reshapedAt?: string;
  /** serverUpdatedAt of the newest version that a phone has resent after a database restore. */
  recoveredUntil?: string;
  versions: KnownVersion[];
}

// An edit of an older version conflicts with every value that it changes.
const MAX_KNOWN_VERSION_COUNT = 100;

export const NO_SEEN_WRITES: SeenWrites = { sequence: -1, changeIds: [] };

/** Stands for a reshape that the server does not have. An edit that builds on it cannot apply. */
export const MISSING_RESHAPE_ID = 'missing';

export function hasSeenWrite(seen: SeenWrites, { sequence, changeId, storedAt }: FieldVersion): boolean {
  return sequence <= seen.sequence || seen.changeIds.includes(changeId) || storedAt <= (seen.storedAt ?? '');
}

export function getRecordVersion({ changeId, updatedAt, updatedBy, serverUpdatedAt }: EditableRecord): FieldVersion {
  return { changeId: changeId ?? '', updatedAt, updatedBy, storedAt: serverUpdatedAt ?? updatedAt, sequence: 0 };
}

/** The fields of a record that was never edited, or was stored by release 1.0.0, take the record's version. */
export function getFieldVersions(record: EditableRecord): FieldVersions {
  return { '*': getRecordVersion(record), ...record.fieldVersions };
}

export function getFieldVersion(record: EditableRecord, groupName: string): FieldVersion {
  return record.fieldVersions?.[groupName] ?? record.fieldVersions?.['*'] ?? getRecordVersion(record);
}

/** `current`, after `incoming` has saved the same value without having seen it. */
export function addCoauthor(current: FieldVersion, incoming: FieldVersion): FieldVersion {
  const authorIds = [current.coauthorIds ?? [], incoming.coauthorIds ?? [], incoming.updatedBy ?? []].flat();
  const getLaterTime = (key: 'updatedAt' | 'storedAt'): string => [current[key], incoming[key]].sort()[1];
  return {
    ...current,
    coauthorIds: [...new Set(authorIds)],
    updatedAt: getLaterTime('updatedAt'),
    storedAt: getLaterTime('storedAt'),
  };
}

/** Whether the record is a compartment that was deleted because its land went to another one. */
export function isMergedAway(record: EditableRecord): boolean {
  return record.deleted && getFieldVersion(record, 'deleted').mergedIntoId !== undefined;
}

/** A short fingerprint of a compartment's boundary and existence. */
export function getShapeKey({ entity, record }: RecordEdit): string | undefined {
  if (entity !== 'compartment') return undefined;
  return [record.deleted, record.areaM2, ...calculateBounds(record.geometry)].join();
}

export function createStoredVersion(edit: RecordEdit, sequence: number, reshapeId: string | null): KnownVersion {
  const changeId = edit.record.changeId ?? '';
  // A reshape that is reverted and reinstated writes its values again, with a later sequence.
  const changeIds = reshapeId ? [getFieldVersion(edit.record, 'geometry').changeId] : [];
  return { changeId, seen: { sequence, changeIds }, reshapeId, shapeKey: getShapeKey(edit) };
}

export function createInitialHistory(stored: RecordEdit | undefined): RecordHistory {
  return { sequence: 0, reshapeId: null, versions: stored ? [createStoredVersion(stored, 0, null)] : [] };
}

export function findKnownVersion({ versions }: RecordHistory, changeId: string | null): KnownVersion | undefined {
  return versions.find((version) => version.changeId === changeId);
}

export function hasReceivedChange({ versions }: RecordHistory, id: string | null): boolean {
  return versions.some(
    ({ changeId, seen, isPartial }) => (changeId === id && !isPartial) || seen.changeIds.includes(id ?? ''),
  );
}

export function addKnownVersion(history: RecordHistory, version: KnownVersion): RecordHistory {
  const known = findKnownVersion(history, version.changeId);
  if (known && !known.isPartial) return history;
  const otherVersions = history.versions.filter((other) => other !== known);
  return { ...history, versions: [...otherVersions, version].slice(-MAX_KNOWN_VERSION_COUNT) };
}
