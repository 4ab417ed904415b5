import type { Invitation, Team, User } from '@latvus/domain/api/accounts.ts';

import type { RootState } from './storeTypes.ts';

const NO_ITEMS: never[] = [];

export function selectSessionStatus({ session }: RootState): 'loading' | 'signedOut' | 'needsTeam' | 'ready' {
  if (session.phase === 'loading') return 'loading';
  if (session.phase === 'expired' && session.isSignInDeferred && session.profile?.team) return 'ready';
  if (session.phase !== 'signedIn') return 'signedOut';
  return session.profile?.team ? 'ready' : 'needsTeam';
}

export function selectIsSessionExpired({ session }: RootState): boolean {
  return session.phase === 'expired';
}

export function selectUser({ session }: RootState): User | null {
  return session.profile?.user ?? null;
}

export function selectIsAdmin(state: RootState): boolean {
  return selectUser(state)?.role === 'admin';
}

export function selectTeam({ session }: RootState): Team | null {
  return session.profile?.team ?? null;
}

export function selectMembers({ session }: RootState): User[] {
  return session.profile?.members ?? NO_ITEMS;
}

export function selectInvitations({ session }: RootState): Invitation[] {
  return session.profile?.invitations ?? NO_ITEMS;
}

/** Whether an open invitation names the user's address. */
export function selectIsInvited({ session }: RootState): boolean {
  return session.profile?.isInvited ?? false;
}

export function selectAccessToken({ session }: RootState): string | null {
  return session.accessToken;
}

/** The FileStore directory of this server, user and team; empty without a team. */
export function selectAccountDirectory({ session }: RootState): string {
  return session.accountDirectory;
}
