import { type Request, Router } from 'express';
import { z } from 'zod';

import { accountDeletionSchema, loginSchema, passwordChangeSchema, signupSchema } from '@latvus/domain/api/accounts.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../platform/HttpError.ts';
import { createAuthentication, getSession } from '../middleware/authentication.ts';
import { createJsonBodyParser } from '../middleware/jsonBody.ts';
import type { ServerContext } from '../services/serverContext.ts';
import { assertSignupAllowed, createAccount, deleteAccount } from '../services/accounts/accounts.ts';
import { findUserByPassword, setPassword } from '../services/accounts/passwords.ts';
import { consumeAttempt } from '../platform/rateLimits.ts';
import { createSession, endSession, refreshSession } from '../services/accounts/sessions.ts';

const MAX_IP_ADDRESS_LENGTH = 45;

const refreshTokenSchema = z.object({ refreshToken: z.string('refreshToken is required.') });

// Behind a trusted proxy, request.ip is text from the X-Forwarded-For header.
function getClientAddress(request: Request): string {
  return (request.ip ?? '').slice(0, MAX_IP_ADDRESS_LENGTH);
}

// The status is 403, because clients answer 401 by refreshing the session.
async function confirmPassword(context: ServerContext, request: Request, password: string): Promise<void> {
  const { email } = getSession(request).user;
  const user = await findUserByPassword(context, { email, password, clientAddress: getClientAddress(request) });
  if (!user) throw new HttpError(403, 'wrongPassword', createMessage('server:wrongPassword'));
}

export function createAuthRoutes(context: ServerContext): Router {
  const router = Router();
  const parseBody = createJsonBodyParser();
  const authenticate = createAuthentication(context);

  router.post('/auth/signup', parseBody, async (request, response) => {
    const fields = signupSchema.parse(request.body);
    await consumeAttempt(context.rateLimiters.signupByAddress, getClientAddress(request));
    await assertSignupAllowed(context, fields.email);
    response.json(await createSession(context, await createAccount(context, fields)));
  });

  router.post('/auth/login', parseBody, async (request, response) => {
    const credentials = loginSchema.parse(request.body);
    const user = await findUserByPassword(context, { ...credentials, clientAddress: getClientAddress(request) });
    if (!user) throw new HttpError(401, 'invalidCredentials', createMessage('server:invalidCredentials'));
    response.json(await createSession(context, user));
  });

  router.post('/auth/refresh', parseBody, async (request, response) => {
    response.json(await refreshSession(context, refreshTokenSchema.parse(request.body).refreshToken));
  });

  router.post('/auth/logout', parseBody, async (request, response) => {
    await endSession(context, refreshTokenSchema.parse(request.body).refreshToken);
    response.status(204).end();
  });

  router.post('/auth/password', authenticate, parseBody, async (request, response) => {
    const { currentPassword, newPassword } = passwordChangeSchema.parse(request.body);
    const { user, sessionId } = getSession(request);
    await confirmPassword(context, request, currentPassword);
    await setPassword(context, user, newPassword, sessionId);
    response.status(204).end();
  });

  router.delete('/auth/account', authenticate, parseBody, async (request, response) => {
    await confirmPassword(context, request, accountDeletionSchema.parse(request.body).password);
    await deleteAccount(context, getSession(request).user);
    response.status(204).end();
  });

  return router;
}
