import { Router } from 'express';

import { HttpError } from '../platform/HttpError.ts';
import type { ServerContext } from '../services/serverContext.ts';

export function createHealthRoutes({ repositories, logger }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    await repositories.getDatabaseEpoch().catch((error: unknown) => {
      logger.warn({ err: error }, 'health check failed');
      throw new HttpError(503, 'unavailable', 'The database does not answer.');
    });
    response.json({ status: 'ok' });
  });
}
