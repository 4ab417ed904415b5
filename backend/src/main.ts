import type { Logger } from 'pino';

import { createLogger } from './platform/createLogger.ts';
import { superviseWorkerProcess } from './platform/jobs/superviseWorkerProcess.ts';
import { loadSettings, runUntilStopped, type Service } from './platform/processLifecycle.ts';
import type { Settings } from './platform/settings.ts';

const ROLES = ['all', 'api', 'worker'];

// The imports are dynamic, so that the worker role's supervisor loads none of them.
async function startApi(settings: Settings, logger: Logger): Promise<() => Promise<void>> {
  const [{ createPostgresContext }, { createServer }, { startRequestThreads }, { preloadGisProcess }] =
    await Promise.all([
      import('./postgresContext.ts'),
      import('./createServer.ts'),
      import('./startRequestThreads.ts'),
      import('./services/exchange/gisProcessPool.ts'),
    ]);
  const context = await createPostgresContext(settings, logger);
  const threads = await startRequestThreads(settings);
  const server = createServer(context, [], threads.runTask);
  logger.info({ url: await server.listen(settings.port, settings.host) }, 'started');
  preloadGisProcess();
  return () => server.close().then(threads.stop).then(context.close);
}

async function startRoles(role: string): Promise<Service> {
  if (!ROLES.includes(role)) throw new Error(`role must be one of ${ROLES.join(', ')}, got ${role}`);
  const settings = loadSettings();
  const logger = createLogger(settings.logLevel).child({ role });
  const stopApi = role === 'worker' ? undefined : await startApi(settings, logger);
  const stopWorker = role === 'api' ? undefined : superviseWorkerProcess(logger);
  return { logger, stop: () => Promise.all([stopApi?.(), stopWorker?.()]) };
}

await runUntilStopped(() => startRoles(process.argv[2] ?? 'all'));
