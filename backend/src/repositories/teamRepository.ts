import type { Team } from '@latvus/domain/api/accounts.ts';

export type StoredTeam = Team & { serverUpdatedAt: string };

export interface TeamRepository {
  findById: (id: string) => Promise<Team | undefined>;
  listIds: () => Promise<string[]>;
  /** Returns the serverUpdatedAt of the team's last committed write. */
  findCursor: (id: string) => Promise<string | undefined>;
  /** As findCursor, and locks the team until the transaction ends. */
  lockCursor: (id: string) => Promise<string | undefined>;
  insert: (team: StoredTeam) => Promise<void>;
  update: (id: string, fields: Partial<Omit<StoredTeam, 'id' | 'createdAt'>>) => Promise<void>;
  /** Also deletes the team's records, notices, outcomes, invitations and media rows. */
  deleteById: (id: string) => Promise<void>;
}
