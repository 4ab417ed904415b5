import type { Role, User } from '@latvus/domain/api/accounts.ts';

export type Member = User & { teamId: string; role: Role };
export type Membership = Pick<User, 'teamId' | 'role'>;

export interface Account {
  user: User;
  passwordHash: string;
}

export interface UserRepository {
  findById: (id: string) => Promise<User | undefined>;
  findAccountByEmail: (email: string) => Promise<Account | undefined>;
  /** In order of sign-up. */
  listByTeam: (teamId: string) => Promise<User[]>;
  /** Returns false, and inserts nothing, when the e-mail address is taken. */
  insert: (account: Account) => Promise<boolean>;
  updatePasswordHash: (id: string, passwordHash: string) => Promise<void>;
  /** Compare-and-set: returns false when the stored teamId differs from `user.teamId`. */
  updateMembership: (user: User, membership: Membership) => Promise<boolean>;
  /** Also deletes the user's sessions. */
  deleteById: (id: string) => Promise<void>;
}
