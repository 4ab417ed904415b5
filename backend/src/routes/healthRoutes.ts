import { Router } from 'express';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../platform/HttpError.ts';
import type { ServerContext } from '../services/serverContext.ts';

export function createHealthRoutes({ repositories, logger }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    await repositories.getDatabaseEpoch().catch((error: unknown) => {
      logger.warn({ err: error }, 'health check failed');
      throw new HttpError(503, 'unavailable', createMessage('server:databaseUnavailable'));
    });
    response.json({ status: 'ok' });
  });
}
