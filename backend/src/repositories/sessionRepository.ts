import type { User } from '@latvus/domain/api/accounts.ts';

export interface Session {
  id: string;
  userId: string;
  /** The highest refresh token generation that has been presented. */
  generation: number;
  expiresAt: string;
}

export interface SessionUser {
  sessionId: string;
  user: User;
}

export interface SessionRepository {
  /** Omits the ids of sessions that have ended. */
  listUsers: (sessionIds: string[]) => Promise<SessionUser[]>;
  insert: (session: Session) => Promise<void>;
  /** Returns false when the session is unknown, expired at `now`, or past `renewal.generation`. */
  renew: (renewal: Omit<Session, 'userId'>, now: string) => Promise<boolean>;
  deleteById: (id: string) => Promise<void>;
  deleteByUser: (userId: string, retainedSessionId?: string) => Promise<void>;
  deleteExpired: (now: string) => Promise<void>;
}
