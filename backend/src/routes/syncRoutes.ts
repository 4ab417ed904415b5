import { Router } from 'express';

import { MAX_PUSH_BYTES } from '@latvus/domain/limits.ts';

import { getMember } from '../middleware/authentication.ts';
import { compressReply } from '../middleware/compressReply.ts';
import { createJsonBodyReader } from '../middleware/jsonBody.ts';
import type { RequestTaskRunner } from '../services/requests/requestTasks.ts';
import type { ServerContext } from '../services/serverContext.ts';
import { readPullPage } from '../services/sync/readPullPage.ts';
import { propertyFilterSchema, sinceSchema } from '../services/sync/requestSchemas.ts';

export function createSyncRoutes(context: ServerContext, runTask: RequestTaskRunner): Router {
  const router = Router();
  const readBody = createJsonBodyReader(MAX_PUSH_BYTES);

  router.post('/sync/push', readBody, compressReply, async (request, response) => {
    response.type('json').send(await runTask('pushChanges', getMember(request), String(request.body)));
  });

  router.get('/sync/pull', compressReply, async (request, response) => {
    const since = sinceSchema.parse(request.query.since || undefined);
    const propertyId = propertyFilterSchema.parse(request.query.propertyId);
    response
      .set('Cache-Control', 'no-store')
      .type('json')
      .send(await readPullPage(context, getMember(request), { since, propertyId }));
  });

  router.post('/sync/notices', readBody, async (request, response) => {
    await runTask('updateNoticeStates', getMember(request), String(request.body));
    response.status(204).end();
  });

  router.post('/sync/recovery-check', readBody, async (request, response) => {
    response.type('json').send(await runTask('checkRecovery', getMember(request), String(request.body)));
  });

  return router;
}
