import type { ColumnType, Generated, Kysely } from 'kysely';

import type { User } from '@latvus/domain/api/accounts.ts';
import type { OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { Entity, RecordByEntity } from '@latvus/domain/records/entities.ts';
import type { Reshape } from '@latvus/domain/sync/conflictTypes.ts';
import type { RecordHistory } from '@latvus/domain/sync/recordHistory.ts';

import type { StoredInvitation } from '../../repositories/invitationRepository.ts';
import type { MediaFile } from '../../repositories/mediaRepository.ts';
import type { StoredNotice } from '../../repositories/noticeRepository.ts';
import type { ChangeOutcome } from '../../repositories/outcomeRepository.ts';
import type { Session } from '../../repositories/sessionRepository.ts';
import type { StoredTeam } from '../../repositories/teamRepository.ts';
import type { LayerTables } from './layerTables.ts';
import type { MissionTables } from './missionTables.ts';

type JsonColumn<Value> = ColumnType<Value, string, string>;

/** Set for undeleted compartments only. */
type BoundsColumns = Record<'west' | 'south' | 'east' | 'north', number | null>;

interface RecordTable extends BoundsColumns {
  id: string;
  entity: Entity;
  teamId: string;
  propertyId: string | null;
  deleted: boolean;
  areaM2: number | null;
  serverUpdatedAt: string;
  byteCount: number;
  record: JsonColumn<RecordByEntity[Entity]>;
}

interface CoreTables {
  teams: StoredTeam;
  users: User & { passwordHash: string; createdAt: Generated<string> };
  sessions: Session;
  invitations: StoredInvitation;
  records: RecordTable;
  overwriteNotices: Omit<StoredNotice, 'notice'> & {
    id: string;
    expiresAt: string;
    byteCount: number;
    notice: JsonColumn<OverwriteNotice>;
  };
  changeOutcomes: ChangeOutcome & { teamId: string; expiresAt: string };
  recordHistories: { teamId: string; recordKey: string; history: JsonColumn<RecordHistory> };
  reshapes: { id: string; teamId: string; propertyId: string; expiresAt: string; reshape: JsonColumn<Reshape> };
  teamCommits: { teamId: string; serverUpdatedAt: string };
  media: MediaFile;
  installation: { id: string; dataDirectory: string | null };
}

export type DatabaseSchema = CoreTables & LayerTables & MissionTables;

/** A connection pool or a transaction. */
export type Database = Kysely<DatabaseSchema>;
