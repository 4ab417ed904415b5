import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { createAuthentication, requireMember } from './middleware/authentication.ts';
import { createErrorHandler, rejectNulInUrl, rejectUnknownRoute } from './middleware/errorHandling.ts';
import { requireSupportedProtocol } from './middleware/protocolVersion.ts';
import { createRequestLogger } from './middleware/requestLogging.ts';
import { createAuthRoutes } from './routes/authRoutes.ts';
import { createExportRoutes } from './routes/exportRoutes.ts';
import { createHealthRoutes } from './routes/healthRoutes.ts';
import { createImportRoutes } from './routes/importRoutes.ts';
import { createLayerRoutes } from './routes/layerRoutes.ts';
import { createMediaRoutes } from './routes/mediaRoutes.ts';
import { createMissionRoutes } from './routes/missionRoutes.ts';
import { createPropertyRoutes } from './routes/propertyRoutes.ts';
import { createSyncRoutes } from './routes/syncRoutes.ts';
import { createTeamRoutes } from './routes/teamRoutes.ts';
import { createTileRoutes } from './routes/tileRoutes.ts';
import { createRequestTaskRunner, type RequestTaskRunner } from './services/requests/requestTasks.ts';
import type { ServerContext } from './services/serverContext.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** `middleware` runs before every route. */
export function createApp(
  context: ServerContext,
  middleware: RequestHandler[] = [],
  runTask: RequestTaskRunner = createRequestTaskRunner(context),
): Express {
  return (
    express()
      .set('trust proxy', context.settings.trustProxy)
      .set('etag', false)
      .use(createRequestLogger(context.logger))
      .use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }))
      // Any origin is safe to allow, because requests are authorised by a bearer token and never by a cookie.
      .use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: ['Content-Disposition', 'Retry-After', 'Date'] }))
      .use(...middleware, rejectNulInUrl, createHealthRoutes(context), createAuthRoutes(context))
      .use(createAuthentication(context), createTeamRoutes(context))
      .use(
        requireSupportedProtocol,
        requireMember,
        createTileRoutes(context),
        createSyncRoutes(context, runTask),
        createMediaRoutes(context),
        createLayerRoutes(context),
        createMissionRoutes(context),
        createPropertyRoutes(runTask),
        createImportRoutes(context),
        createExportRoutes(context),
      )
      .use(rejectUnknownRoute)
      .use(createErrorHandler(context.logger))
  );
}
