import { createLogger } from './platform/createLogger.ts';
import { startPostgresWorker } from './startPostgresWorker.ts';
import { createPostgresContext } from './postgresContext.ts';
import { loadSettings, runUntilStopped } from './platform/processLifecycle.ts';

await runUntilStopped(async () => {
  const settings = loadSettings();
  const logger = createLogger(settings.logLevel).child({ role: 'worker' });
  const context = await createPostgresContext(settings, logger);
  const { completion, stop } = await startPostgresWorker(context, settings);
  logger.info('started');
  return { logger, completion, stop: () => stop().then(context.close) };
});
