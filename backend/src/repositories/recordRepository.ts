import type { Entity, EntityRecord, RecordByEntity } from '@latvus/domain/records/entities.ts';

export type OwnedRecord = EntityRecord & { teamId: string };

export interface CompartmentTotals {
  propertyId: string;
  compartmentCount: number;
  areaM2: number;
}

/** The records with serverUpdatedAt > `since`. A null `propertyId` selects those in no property, and none selects all. */
export interface PullRange {
  since: string;
  propertyId?: string | null;
}

export interface PageLimits {
  recordCount: number;
  byteCount: number;
}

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
  /** Records written by the transaction that was assigned `serverUpdatedAt`, unless rewritten since. */
  listByCommit: (teamId: string, serverUpdatedAt: string) => Promise<EntityRecord[]>;
  /**
   * The records of `range` by serverUpdatedAt. `pageEnd` is the serverUpdatedAt at which one of `limits`
   * was reached, if one was; the page includes every record with that value.
   */
  listPage: (
    teamId: string,
    range: PullRange,
    limits: PageLimits,
  ) => Promise<{ records: { entity: Entity; json: string }[]; pageEnd?: string }>;
  countRange: (teamId: string, range: PullRange) => Promise<number>;
  /** Omits deleted compartments, and properties that have no others. */
  sumCompartments: (teamId: string, propertyIds: string[]) => Promise<CompartmentTotals[]>;
  /** Services call TeamTransaction.saveRecords, which assigns serverUpdatedAt. */
  upsert: (teamId: string, records: EntityRecord[]) => Promise<void>;
}
