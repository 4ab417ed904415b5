import { randomUUID } from 'node:crypto';

import type { AuthResponse, TokenPair, User } from '@latvus/domain/api/accounts.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { addDays } from '../../platform/durations.ts';
import { HttpError } from '../../platform/HttpError.ts';
import type { SessionUser } from '../../repositories/sessionRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { signTokenPair, verifyToken } from './tokens.ts';

/** Counted from the last refresh. */
const SESSION_LIFETIME_DAYS = 180;

export async function createSession(context: ServerContext, user: User): Promise<AuthResponse> {
  const id = randomUUID();
  const expiresAt = addDays(context.clock.now(), SESSION_LIFETIME_DAYS);
  await context.repositories.sessions.insert({ id, userId: user.id, generation: 0, expiresAt });
  return { ...(await signTokenPair(context, { sessionId: id, generation: 0 })), user };
}

/** Returns undefined when `token` is invalid or its session has ended. */
export async function findSessionUser(
  context: ServerContext,
  token: string,
  audience: 'access' | 'refresh',
): Promise<SessionUser | undefined> {
  const claims = await verifyToken(context, token, audience);
  return claims ? (await context.repositories.sessions.listUsers([claims.sessionId])).at(0) : undefined;
}

/** `refreshToken` stays valid until its successor is presented, so a client can repeat a call whose reply was lost. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenPair> {
  const claims = await verifyToken(context, refreshToken, 'refresh');
  if (claims) {
    const { sessionId, generation } = claims;
    const now = context.clock.now().toISOString();
    const renewal = { id: sessionId, generation, expiresAt: addDays(now, SESSION_LIFETIME_DAYS) };
    const isRenewed = await context.repositories.sessions.renew(renewal, now);
    if (isRenewed) return signTokenPair(context, { sessionId, generation: generation + 1 });
  }
  throw new HttpError(401, 'invalidRefreshToken', createMessage('server:sessionEnded'));
}

export async function endSession(context: ServerContext, refreshToken: string): Promise<void> {
  const session = await findSessionUser(context, refreshToken, 'refresh');
  if (!session) return;
  const { teamId } = session.user;
  await context.runTransaction(async ({ repositories, eventBus }) => {
    await repositories.sessions.deleteById(session.sessionId);
    if (teamId) await eventBus.publish({ type: 'sessionsRevoked', teamId });
  });
}
