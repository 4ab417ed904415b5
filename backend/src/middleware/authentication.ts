import type { NextFunction, RequestHandler } from 'express';
import type { IncomingMessage } from 'node:http';

import { TEAM_ID_HEADER } from '@latvus/domain/api/sync.ts';

import { HttpError } from '../HttpError.ts';
import type { SessionUser } from '../repositories/sessionRepository.ts';
import type { Member } from '../repositories/userRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { findSessionUser } from '../services/accounts/sessions.ts';
import { TeamNotFoundError } from '../services/teamTransaction.ts';

const sessionsByRequest = new WeakMap<IncomingMessage, SessionUser>();

/** Reads the user from the database on every request, so that removal and sign-out take effect at once. */
export function createAuthentication(context: ServerContext): RequestHandler {
  return async (request, _response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSessionUser(context, token, 'access'));
    if (!session) throw new HttpError(401, 'unauthenticated', 'Sign in to continue.', { 'WWW-Authenticate': 'Bearer' });
    sessionsByRequest.set(request, session);
    next();
  };
}

export function getSession(request: IncomingMessage): SessionUser {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error(`route ${request.url} is mounted before the authentication middleware`);
  return session;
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
  if (member.role !== 'admin') throw new HttpError(403, 'adminRequired', 'Only a team admin can do this.');
  return member;
}

export function requireMember(request: IncomingMessage, _response: unknown, next: NextFunction): void {
  getMember(request);
  next();
}
