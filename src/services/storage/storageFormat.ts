import type { Change, OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { EntityRecord, RecordEdit } from '@latvus/domain/records/entities.ts';

/** Increment it, and add a migration to profileStorage.ts, when a type in this file changes incompatibly. */
export const STORAGE_FORMAT_VERSION = 1;

/** The changes of one save. Each payload's `changeId` is the id of its change. `changes` is never altered. */
export interface ChangeGroup {
  id: string;
  /** Push order, ascending. */
  sequence: number;
  changes: Change[];
  /** Consequences for other records. They are shown but not pushed, since the server derives the same. */
  derivedEdits: RecordEdit[];
  /** The server's reason for refusing the group; null while the group is pending. */
  rejectionMessage: string | null;
}

export interface SyncCursor {
  since: string;
  databaseEpoch: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Device time at which a pull last reached the final page. */
  lastSyncedAt: string | null;
}

export interface StoredNotice extends OverwriteNotice {
  isRead: boolean;
}

/** A record's photo that the server has not confirmed. */
export interface LocalPhoto {
  key: string;
  mimeType: string;
  storedAt: string;
  /** The record that it was saved with; null while only a draft refers to it. */
  recordId: string | null;
  rejectionMessage: string | null;
}

export interface MissionUpload {
  missionId: string;
  /** Includes the files that are still to be copied. */
  totalCount: number;
  /** Processing is requested only in `queued`, when every picked file has been copied. */
  state: 'copying' | 'queued' | 'interrupted' | 'finished';
  errorMessage: string | null;
}

export interface MissionPhoto {
  key: string;
  missionId: string;
  name: string;
  sizeBytes: number;
  state: 'queued' | 'uploaded' | 'refused';
  rejectionMessage: string | null;
}

export interface DraftRoute {
  name: string;
  params?: object;
}

export interface Draft<Value = unknown> {
  key: string;
  title: string;
  route: DraftRoute;
  value: Value;
  updatedAt: string;
}

interface ListChunk {
  listKey: string;
  index: number;
  items: unknown[];
}

/** An account's collections and the type of their entries. Each entry is one storage key. */
export interface EntryByCollection {
  /** The server's versions, by record key. */
  records: EntityRecord;
  groups: ChangeGroup;
  cursors: SyncCursor;
  notices: StoredNotice;
  photos: LocalPhoto;
  missionUploads: MissionUpload;
  missionPhotos: MissionPhoto;
  drafts: Draft;
  values: unknown;
  listChunks: ListChunk;
}

export type Collection = keyof EntryByCollection;

export type Entry<Name extends Collection> = readonly [id: string, value: EntryByCollection[Name]];

export type StoredEntries = { [Name in Collection]?: Entry<Name>[] };

/** Id of the only entry in `cursors`. */
export const PULL_CURSOR_ID = 'pull';

/** A key is `<collection>/<id>`. */
export function groupByCollection(keyedValues: readonly [string, unknown][]): StoredEntries {
  const entriesByCollection: Record<string, [string, unknown][]> = {};
  for (const [key, value] of keyedValues) {
    const separatorIndex = key.indexOf('/');
    (entriesByCollection[key.slice(0, separatorIndex)] ??= []).push([key.slice(separatorIndex + 1), value]);
  }
  return entriesByCollection;
}
