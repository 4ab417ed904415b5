import type { ChangeKind } from '../api/sync.ts';
import type { RecordEdit } from '../records/entities.ts';
import type { FieldValues } from '../records/entityAccess.ts';
import type { FieldVersion, FieldVersions } from '../records/fieldVersion.ts';
import type { SeenWrites } from './recordHistory.ts';

/** A valid pushed change. `record` is the author's whole version, and its changeId is the change's id. */
export type IncomingChange = RecordEdit & {
  baseChangeId: string | null;
  /** Null if the payload wins or loses whole. */
  changedFields: readonly string[] | null;
  payloadFields: readonly string[];
  kind: ChangeKind | null;
  isPartial: boolean;
};

/** An incoming change, related to the history of its record. */
export type AnalyzedChange = RecordEdit & {
  fields: readonly string[];
  /** `link` is the update of a reference to a compartment, which accompanies a reshape. */
  kind: ChangeKind | 'link' | null;
  seen: SeenWrites;
  /** Whether a payload that wins or loses whole wins. Undefined for a change that is decided field by field. */
  winsWhole?: boolean;
  /** The reshape whose result the author had. Null for none; undefined if not known. */
  baseReshapeId?: string | null;
  baseShapeKey?: string;
  /** Whether the change lists its fields and names the version that it edited. */
  namesBase?: boolean;
  /** Whether the change recovers only a part of a reshape. */
  isPartial?: boolean;
};

/** Values that gave way to `winner`, and of which their author, `record.updatedBy`, must be told. */
export type Loss = RecordEdit & {
  lostFields: string[];
  winner: FieldVersion;
  isSideEffect?: boolean;
  /** Set when the values were lost with a whole reshape. */
  reshape?: Pick<Reshape, 'id' | 'groupId'>;
};

export interface ReshapePart {
  change: AnalyzedChange;
  /** The compartment's previous reshape; null for none. Undefined if the change leaves every boundary as it is. */
  parentId?: string | null;
  /** False if parentId is inferred, and not named by the change's base. */
  isParentCertain?: boolean;
  /** What the change replaced when it was last applied. Null if it created the record. */
  replaced?: { values: FieldValues; versions: FieldVersions } | null;
}

/**
 * A change group that moves, splits, merges, deletes or restores compartments. It stands or is reverted whole.
 * Other groups are stored in the same form, with no part that has a parentId.
 */
export interface Reshape {
  id: string;
  groupId: string | null;
  propertyId: string;
  version: FieldVersion;
  /** For a split or a merge: a compartment that exists afterwards, and if possible before. Otherwise null. */
  survivorId: string | null;
  parts: ReshapePart[];
}
