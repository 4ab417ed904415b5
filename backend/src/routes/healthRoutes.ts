import { Router } from 'express';
import { setTimeout } from 'node:timers/promises';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { assertFreeDiskSpace } from '../platform/dataDirectories.ts';
import { HttpError } from '../platform/HttpError.ts';
import type { ServerContext } from '../services/serverContext.ts';

const DATABASE_TIMEOUT_MS = 5000;

export function createHealthRoutes({ repositories, logger, settings }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    const timeout = setTimeout(DATABASE_TIMEOUT_MS, null, { ref: false }).then(() => {
      throw new Error(`the database did not answer in ${DATABASE_TIMEOUT_MS} ms`);
    });
    await Promise.race([repositories.getDatabaseEpoch(), timeout]).catch((error: unknown) => {
      logger.warn({ err: error }, 'health check failed');
      throw new HttpError(503, 'unavailable', createMessage('server:databaseUnavailable'));
    });
    try {
      await assertFreeDiskSpace(settings.dataDirectory);
      response.json({ status: 'ok' });
    } catch (error) {
      // Records sync without the data directory, so a load balancer must keep this process in service.
      logger.warn({ err: error }, 'the data directory accepts no files');
      response.json({ status: 'degraded', code: error instanceof HttpError ? error.code : 'diskUnavailable' });
    }
  });
}
