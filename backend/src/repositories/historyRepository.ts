import type { Reshape } from '@latvus/domain/sync/conflictTypes.ts';
import type { RecordHistory } from '@latvus/domain/sync/recordHistory.ts';

/** How long a change can be repeated without effect, a reshape reverted, and a commit recognised. */
export const HISTORY_LIFETIME_DAYS = 180;

export type HistoryEntry = [recordKey: string, history: RecordHistory];

/** What the server remembers of earlier writes, to decide conflicts. */
export interface HistoryRepository {
  listHistories: (teamId: string, recordKeys: string[]) => Promise<HistoryEntry[]>;
  upsertHistories: (teamId: string, entries: HistoryEntry[]) => Promise<void>;
  listReshapes: (teamId: string, propertyId: string) => Promise<Reshape[]>;
  upsertReshapes: (teamId: string, reshapes: Reshape[], expiresAt: string) => Promise<void>;
  insertCommit: (teamId: string, serverUpdatedAt: string) => Promise<void>;
  /** Commits are ordered, so a database that has this one has every earlier one. */
  hasCommit: (teamId: string, serverUpdatedAt: string) => Promise<boolean>;
  /** Deletes expired reshapes and the commits before `commitCutoff`. */
  deleteExpired: (now: string, commitCutoff: string) => Promise<void>;
}
