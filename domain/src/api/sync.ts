import type { Message } from '../i18n/messages.ts';
import type { EditableEntity, EntityRecord, RecordByEntity } from '../records/entities.ts';

/**
 * A `sideEffect` applies only to the values that it was made on. An `import` never brings a deleted record back.
 * A `recovery` resends a version of the server that a database restore lost. A `creation` is ignored, without a
 * notice, when an undeleted record, or a deleted action with a `recommendation`, has its id. A deleted
 * `creation` undoes one, unless a colleague has made or edited the record.
 */
export const CHANGE_KINDS = ['sideEffect', 'import', 'recovery', 'creation'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export interface Change {
  id: string;
  entity: EditableEntity;
  recordId: string;
  op: 'upsert' | 'delete';
  payload: RecordByEntity[EditableEntity];
  baseChangeId?: string | null;
  groupId?: string | null;
  /** The fields that the user changed since the base. Without it the payload wins or loses whole. */
  changedFields?: readonly string[];
  kind?: ChangeKind;
  /** For `recovery`: the client lacks a part of the reshape behind this version, whose boundary therefore cannot apply. */
  isPartial?: boolean;
}

export interface ChangeResult {
  id: string;
  status: 'applied' | 'overwritten' | 'rejected';
  /** The server's version of the record; null when it has none. */
  record: RecordByEntity[EditableEntity] | null;
  message?: string;
  detail?: Message;
}

export interface OverwriteNotice {
  id: string;
  entity: EditableEntity;
  recordId: string;
  overwrittenRecord: RecordByEntity[EditableEntity];
  /** The fields of overwrittenRecord that were lost. Missing in a notice of release 1.0.0, which lost them all. */
  lostFields?: string[];
  /** The compartment that has taken over the record's land. */
  mergedInto?: { id: string; number: string };
  /** No entered value was lost: a side effect, such as an export, used values that are no longer current. */
  isSideEffect?: boolean;
  isRead?: boolean;
  isRestored?: boolean;
  /** Shared by the notices of a change group that lost as a whole. */
  groupId: string | null;
  /** The number of this user's notices with the same groupId and createdAt, which may arrive separately. */
  groupSize?: number;
  /** Author of the version that won. */
  editorName: string;
  createdAt: string;
  expiresAt: string;
}

export interface NoticeStates {
  readIds: string[];
  restoredIds: string[];
}

export interface RecoveryCheckRequest {
  /** The greatest serverUpdatedAt, or pull cursor, that the client has received. */
  latestServerUpdatedAt: string;
  photoKeys: string[];
}

export interface RecoveryCheckResponse {
  databaseEpoch: string;
  /** Whether the server has every version that the client had received. */
  hasAllRecords: boolean;
  missingPhotoKeys: string[];
}

export const EPOCH_CHANGED_CODE = 'databaseEpochChanged';

export interface PushRequest {
  changes: Change[];
  /** When this is not the server's epoch, the push is refused with 409 and EPOCH_CHANGED_CODE. */
  databaseEpoch?: string | null;
}

export interface PushResponse {
  results: ChangeResult[];
  /** Other records that the push changed, such as the actions of an accepted proposal. Empty for repeated changes. */
  derivedRecords: EntityRecord[];
  overwriteNotices: OverwriteNotice[];
  /** Some records or notices did not fit in the reply. The next pull delivers them. */
  isTruncated?: boolean;
}

/** As the `propertyId` of a pull, selects the properties themselves and the other records that are in no property. */
export const NO_PROPERTY = 'none';

export interface PullResponse {
  records: EntityRecord[];
  overwriteNotices: OverwriteNotice[];
  nextSince: string;
  hasMore: boolean;
  /** The number of records after this page. Release 1.0.0 does not send it. */
  remainingCount?: number;
  serverTime: string;
  databaseEpoch: string;
}

export type ClientMessage =
  | { type: 'auth'; token: string; teamId?: string }
  | { type: 'editing'; entity: EditableEntity; recordId: string; isEditing: boolean }
  | { type: 'heartbeat' };

export type ServerMessage =
  | { type: 'authenticated' }
  | ({ type: 'change'; editorName: string | null } & EntityRecord)
  | { type: 'editing'; entity: EditableEntity; recordId: string; isEditing: boolean; editorName: string }
  | { type: 'overwriteNotice'; overwriteNotice: OverwriteNotice }
  | { type: 'teamChanged' }
  | { type: 'heartbeat' };

/** The server sends a heartbeat at this interval. */
export const HEARTBEAT_INTERVAL_MS = 15_000;

/** A lock hint expires unless its `editing` message is repeated within this time. */
export const EDITING_HINT_TTL_MS = 30_000;

/** A request with this header gets 403 `notTeamMember` unless the header names the user's current team. */
export const TEAM_ID_HEADER = 'X-Team-Id';

export const PROTOCOL_VERSION_HEADER = 'X-Protocol-Version';
export const PROTOCOL_VERSION = 2;
/** Raise it only for a change that older apps cannot ignore. They get 426. */
export const MIN_PROTOCOL_VERSION = 1;

export const SOCKET_CLOSE_CODES = { unauthenticated: 4401, notTeamMember: 4403 } as const;
