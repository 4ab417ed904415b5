import type { Invitation } from '@latvus/domain/api/accounts.ts';

export type StoredInvitation = Invitation & { teamId: string; invitedBy: string };

export interface InvitationRepository {
  /** Invitations that match every field of `filter` and expire after `now`, oldest first. */
  listOpen: (filter: Partial<StoredInvitation>, now: string) => Promise<StoredInvitation[]>;
  insert: (invitation: StoredInvitation) => Promise<void>;
  /** Returns false when the team has no such invitation. */
  deleteById: (teamId: string, id: string) => Promise<boolean>;
  deleteExpired: (now: string) => Promise<void>;
}
