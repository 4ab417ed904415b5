import type { Change, OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { Entity, EntityRecord, RecordEdit } from '@latvus/domain/records/entities.ts';
import { PROPERTY_ENTITIES } from '@latvus/domain/records/entityAccess.ts';

/**
 * Increment it, and migrate in openAccount, when a type in this file changes incompatibly. Version 1 had no manifests
 * or blobs, and kept each record under its own key.
 */
export const STORAGE_FORMAT_VERSION = 2;

export const BLOB_DIRECTORY = 'blobs/';

export interface BlobReference {
  rowIds: string[];
  /** In characters of JSON text. */
  length: number;
}

/** Deleted compartments are not counted. */
export interface CompartmentTotals {
  compartmentCount: number;
  areaM2: number;
}

export type RecordChunk = BlobReference & CompartmentTotals;

/** Lists the blobs that hold one property's records. Writing it commits a change of them. */
export interface PropertyManifest {
  index: BlobReference;
  chunks: RecordChunk[];
}

/** Whether the entity's records are stored and loaded with their property. Flights are needed by uploads at any time. */
export function isLoadedByProperty(entity: Entity): boolean {
  return entity !== 'flightMission' && (PROPERTY_ENTITIES as Entity[]).includes(entity);
}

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
  /** Server time at which a pull last reached the final page; null during the first sync. */
  lastSyncedAt: string | null;
  /** The records of the first sync, while it has more pages. */
  progress?: { receivedCount: number; remainingCount: number };
}

export interface StoredNotice extends OverwriteNotice {
  isRead: boolean;
  /** The server has not been told that the notice was read or restored. */
  isStateUnsent?: boolean;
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
  /** The server took no photos for the mission's version `serverUpdatedAt`. A later version is tried again. */
  refusal?: { message: string; serverUpdatedAt: string | null };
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

/** Starts the keys of the lists that hold the values which imports have replaced. */
export const IMPORT_UNDO_PREFIX = 'importUndo/';

/** An account's collections and the type of their entries. Each entry is one storage key. */
export interface EntryByCollection {
  /** The server's versions, by record key. Those that are loaded by property are stored in chunks instead. */
  records: EntityRecord;
  /** By property id. */
  manifests: PropertyManifest;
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
