import { Router } from 'express';

import { getMember } from '../middleware/authentication.ts';
import { getCanopyLoss } from '../services/canopy/updateCanopy.ts';
import type { ServerContext } from '../services/serverContext.ts';

export function createPropertyRoutes(context: ServerContext): Router {
  return Router().get('/properties/:id/canopy-loss', async (request, response) => {
    const key = { teamId: getMember(request).teamId, propertyId: request.params.id.toLowerCase() };
    response.json(await getCanopyLoss(context, key));
  });
}
