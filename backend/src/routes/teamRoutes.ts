import { Router } from 'express';

import { invitationSchema, joinTeamSchema, roleChangeSchema, teamSchema } from '@latvus/domain/api/accounts.ts';

import { getAdmin, getMember, getSession } from '../middleware/authentication.ts';
import { createJsonBodyParser } from '../middleware/jsonBody.ts';
import type { ServerContext } from '../services/serverContext.ts';
import { consumeAttempt } from '../platform/rateLimits.ts';
import { acceptInvitation, createInvitation, deleteInvitation } from '../services/teams/invitations.ts';
import { changeRole, endMembership } from '../services/teams/membership.ts';
import { createTeam, getTeamOverview, updateTeam } from '../services/teams/teams.ts';
import { runTeamTransaction } from '../services/teamTransaction.ts';

export function createTeamRoutes(context: ServerContext): Router {
  const router = Router();
  const parseBody = createJsonBodyParser();

  router.get('/team', async (request, response) => {
    response.json(await getTeamOverview(context, getSession(request).user));
  });

  router.post('/team', parseBody, async (request, response) => {
    response.json(await createTeam(context, getSession(request).user, teamSchema.parse(request.body)));
  });

  router.patch('/team', parseBody, async (request, response) => {
    const { teamId } = getAdmin(request);
    const fields = teamSchema.partial().parse(request.body);
    const team = await runTeamTransaction(context, teamId, (transaction) => updateTeam(transaction, fields));
    response.json({ team });
  });

  router.post('/team/members', parseBody, async (request, response) => {
    const { teamId, id: adminId } = getAdmin(request);
    const { email } = invitationSchema.parse(request.body);
    const invitation = await runTeamTransaction(context, teamId, (transaction) =>
      createInvitation(transaction, email, adminId),
    );
    response.json({ invitation });
  });

  router.post('/team/join', parseBody, async (request, response) => {
    const { user } = getSession(request);
    const { invitationCode } = joinTeamSchema.parse(request.body);
    const refundAttempt = await consumeAttempt(context.rateLimiters.invitationCodeByEmail, user.email);
    const membership = await acceptInvitation(context, user, invitationCode);
    await refundAttempt();
    response.json(membership);
  });

  router.delete('/team/invitations/:id', async (request, response) => {
    const { teamId } = getAdmin(request);
    await runTeamTransaction(context, teamId, (transaction) => deleteInvitation(transaction, request.params.id));
    response.status(204).end();
  });

  router.patch('/team/members/:id', parseBody, async (request, response) => {
    const { teamId } = getAdmin(request);
    const { id } = request.params;
    const { role } = roleChangeSchema.parse(request.body);
    const member = await runTeamTransaction(context, teamId, (transaction) => changeRole(transaction, id, role));
    response.json({ member });
  });

  router.delete('/team/members/:id', async (request, response) => {
    const { id } = request.params;
    const { teamId } = id === getSession(request).user.id ? getMember(request) : getAdmin(request);
    await runTeamTransaction(context, teamId, (transaction) => endMembership(transaction, id));
    response.status(204).end();
  });

  return router;
}
