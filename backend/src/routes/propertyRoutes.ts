import { Router } from 'express';

import { getMember } from '../middleware/authentication.ts';
import type { RequestTaskRunner } from '../services/requests/requestTasks.ts';

export function createPropertyRoutes(runTask: RequestTaskRunner): Router {
  return Router().get('/properties/:id/canopy-loss', async (request, response) => {
    response.type('json').send(await runTask('getCanopyLoss', getMember(request), request.params.id.toLowerCase()));
  });
}
