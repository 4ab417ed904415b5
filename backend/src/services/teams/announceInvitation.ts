import type { TeamTransaction } from '../teamTransaction.ts';

/** Makes the phones of the user with `email` read their invitations again. Only a team's members have a socket. */
export async function announceInvitation({ repositories, eventBus }: TeamTransaction, email: string): Promise<void> {
  const teamId = (await repositories.users.findAccountByEmail(email))?.user.teamId;
  if (teamId) await eventBus.publish({ type: 'teamChanged', teamId });
}
