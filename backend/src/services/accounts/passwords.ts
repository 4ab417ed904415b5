import { hash, verify } from '@node-rs/argon2';

import type { User } from '@latvus/domain/api/accounts.ts';

import type { ServerContext, StorageContext } from '../serverContext.ts';
import { consumeAttempt } from '../../platform/rateLimits.ts';

export interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

/** Argon2id. Normalisation makes "ä" the same password whether a keyboard sends one code point or two. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Returns undefined for an unknown address or a wrong password. Only those attempts count toward the rate limits. */
export async function findUserByPassword(
  context: ServerContext,
  { email, password, clientAddress }: PasswordAttempt,
): Promise<User | undefined> {
  // Attempts are counted before verification, so that parallel requests cannot exceed a limit.
  const refunds = [
    await consumeAttempt(context.rateLimiters.passwordByAccountAndAddress, `${email} ${clientAddress}`),
    await consumeAttempt(context.rateLimiters.passwordByAddress, clientAddress),
    await consumeAttempt(context.rateLimiters.passwordByAccount, email),
  ];
  const account = await context.repositories.users.findAccountByEmail(email);
  if (!account) {
    // Makes the reply take as long as for a known address.
    await hashPassword(password);
    return undefined;
  }
  if (!(await verify(account.passwordHash, password.normalize()))) return undefined;
  await Promise.all(refunds.map((refundAttempt) => refundAttempt()));
  return account.user;
}

/** Ends all of the user's sessions except `retainedSessionId`. */
export async function setPassword(
  context: StorageContext,
  user: User,
  password: string,
  retainedSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await context.runTransaction(async ({ repositories, eventBus }) => {
    await repositories.users.updatePasswordHash(user.id, passwordHash);
    await repositories.sessions.deleteByUser(user.id, retainedSessionId);
    if (user.teamId) await eventBus.publish({ type: 'sessionsRevoked', teamId: user.teamId });
  });
}
