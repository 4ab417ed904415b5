import type { ChangeResult } from '@latvus/domain/api/sync.ts';
import type { Message } from '@latvus/domain/i18n/messages.ts';

/** The stored result of a pushed change, returned again when the change is repeated. */
export interface ChangeOutcome {
  changeId: string;
  recordId: string;
  status: ChangeResult['status'];
  message: string | null;
  detail: Message | null;
  /** The overwrite notice that the change caused. */
  noticeId: string | null;
}

export interface OutcomeRepository {
  listByChangeIds: (teamId: string, changeIds: string[]) => Promise<ChangeOutcome[]>;
  insert: (teamId: string, outcomes: ChangeOutcome[], expiresAt: string) => Promise<void>;
  deleteExpired: (now: string) => Promise<void>;
}
