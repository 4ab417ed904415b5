import type { NextFunction, RequestHandler } from 'express';
import type { IncomingMessage } from 'node:http';

import { TEAM_ID_HEADER } from '@latvus/domain/api/sync.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../platform/HttpError.ts';
import type { SessionUser } from '../repositories/sessionRepository.ts';
import type { Member } from '../repositories/userRepository.ts';
import type { ServerContext } from '../services/serverContext.ts';
import { findSessionUser } from '../services/accounts/sessions.ts';
import { TeamNotFoundError } from '../services/teamTransaction.ts';

const RECHECK_AGE_MS = 1_000;

interface Authentication {
  context: ServerContext;
  session: SessionUser;
  timeMs: number;
}

const authenticationsByRequest = new WeakMap<IncomingMessage, Authentication>();

function createAuthenticationError(): HttpError {
  return new HttpError(401, 'unauthenticated', createMessage('server:signInRequired'), {
    'WWW-Authenticate': 'Bearer',
  });
}

/** Reads the user from the database on every request, so that removal and sign-out take effect at once. */
export function createAuthentication(context: ServerContext): RequestHandler {
  return async (request, _response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSessionUser(context, token, 'access'));
    if (!session) throw createAuthenticationError();
    authenticationsByRequest.set(request, { context, session, timeMs: context.clock.now().getTime() });
    next();
  };
}

/**
 * Throws 401 if the session, team or role has changed while a slow body was arriving. Without it, a client could keep
 * its rights by holding a request open.
 */
export async function recheckAuthentication(request: IncomingMessage): Promise<void> {
  const authentication = authenticationsByRequest.get(request);
  if (!authentication) return;
  const { context, session, timeMs } = authentication;
  if (context.clock.now().getTime() - timeMs < RECHECK_AGE_MS) return;
  const user = (await context.repositories.sessions.listUsers([session.sessionId])).at(0)?.user;
  if (user?.teamId !== session.user.teamId || user.role !== session.user.role) throw createAuthenticationError();
}

export function getSession(request: IncomingMessage): SessionUser {
  const authentication = authenticationsByRequest.get(request);
  if (!authentication) throw new Error(`route ${request.url} is mounted before the authentication middleware`);
  return authentication.session;
}

/** Throws 403 when the user has no team, or another team than the request's X-Team-Id header names. */
export function getMember(request: IncomingMessage): Member {
  const { user } = getSession(request);
  const expectedTeamId = request.headers[TEAM_ID_HEADER.toLowerCase()] ?? user.teamId;
  if (!user.teamId || user.teamId !== expectedTeamId) throw new TeamNotFoundError();
  return user as Member;
}

export function getAdmin(request: IncomingMessage): Member {
  const member = getMember(request);
  if (member.role !== 'admin') throw new HttpError(403, 'adminRequired', createMessage('server:adminRequired'));
  return member;
}

export function requireMember(request: IncomingMessage, _response: unknown, next: NextFunction): void {
  getMember(request);
  next();
}
