import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Entity, EntityRecord, RecordByEntity } from '@latvus/domain/records/entities.ts';

export type OwnedRecord = EntityRecord & { teamId: string };

export interface CompartmentTotals {
  propertyId: string;
  compartmentCount: number;
  areaM2: number;
}

export interface SerializedRecord {
  entity: Entity;
  json: string;
}

/** The records with serverUpdatedAt in (`since`, `until`]. A null `propertyId` selects those in no property. */
export interface PullRange {
  since: string;
  until?: string;
  propertyId?: string | null;
}

export interface PageLimits {
  recordCount: number;
  byteCount: number;
}

/** A pull page ends at these limits, and so does the part of a transaction that shares one serverUpdatedAt. */
export const PAGE_LIMITS: PageLimits = { recordCount: 1_000, byteCount: 2 * 1024 * 1024 };

export interface RecordRepository {
  /** Includes soft-deleted records. */
  findById: <Name extends Entity>(
    teamId: string,
    entity: Name,
    id: string,
  ) => Promise<RecordByEntity[Name] | undefined>;
  /** Returns the records of every team and entity that have one of `ids`, soft-deleted ones included. */
  findAcrossTeams: (ids: string[]) => Promise<OwnedRecord[]>;
  listByEntity: <Name extends Entity>(
    teamId: string,
    entity: Name,
    filter?: { propertyId?: string; includeDeleted?: boolean },
  ) => Promise<RecordByEntity[Name][]>;
  /** The size of the JSON text of each of the team's records that has one of `ids`. */
  listByteCounts: (teamId: string, ids: string[]) => Promise<{ id: string; byteCount: number }[]>;
  /** The undeleted compartments whose bounds intersect one of `searchBounds`. */
  listCompartmentBounds: (
    teamId: string,
    searchBounds: Bounds[],
    propertyId?: string,
  ) => Promise<{ id: string; bounds: Bounds }[]>;
  /** Records written by the transaction that was assigned `serverUpdatedAt`, unless rewritten since. */
  listByCommit: (teamId: string, serverUpdatedAt: string) => Promise<SerializedRecord[]>;
  /**
   * The records of `range` by serverUpdatedAt. `pageEnd` is the serverUpdatedAt at which one of `limits`
   * was reached, if one was; the page includes every record with that value.
   */
  listPage: (
    teamId: string,
    range: PullRange,
    limits: PageLimits,
  ) => Promise<{ records: SerializedRecord[]; pageEnd?: string }>;
  countRange: (teamId: string, range: PullRange) => Promise<number>;
  /** Omits deleted compartments, and properties that have no others. */
  sumCompartments: (teamId: string, propertyIds: string[]) => Promise<CompartmentTotals[]>;
  /** Services call TeamTransaction.saveRecords, which assigns serverUpdatedAt. */
  upsert: (teamId: string, records: EntityRecord[]) => Promise<void>;
}

/** Includes soft-deleted records. */
export async function listRecordsByIds<Name extends Entity>(
  records: RecordRepository,
  teamId: string,
  entity: Name,
  ids: string[],
): Promise<RecordByEntity[Name][]> {
  return (await records.findAcrossTeams(ids))
    .filter((stored) => stored.teamId === teamId && stored.entity === entity)
    .map(({ record }) => record as RecordByEntity[Name]);
}
