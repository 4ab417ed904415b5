import { createLogger } from './createLogger.ts';
import { superviseWorkerProcess } from './jobs/superviseWorkerProcess.ts';
import { createPostgresContext } from './postgresContext.ts';
import { exitWithError, loadSettings } from './processSetup.ts';

const ROLES = ['all', 'api', 'worker'];
const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForStopRequest(): Promise<string> {
  return new Promise((resolve) => {
    // 'disconnect' tells a worker that the API process which forked it has died.
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => resolve(event));
    if (process.send && !process.connected) resolve('disconnect');
  });
}

// Each role imports only its own modules, which shortens its start.
async function runServer(role: string): Promise<void> {
  if (!ROLES.includes(role)) throw new Error(`role must be one of ${ROLES.join(', ')}, got ${role}`);
  const settings = loadSettings();
  const logger = createLogger(settings.logLevel).child({ role });
  const context = await createPostgresContext(settings, logger);
  const stopReasons = [waitForStopRequest()];
  const stopFunctions = role === 'all' ? [superviseWorkerProcess(import.meta.filename, logger)] : [];

  if (role === 'worker') {
    const { startPostgresWorker } = await import('./jobs/startPostgresWorker.ts');
    const worker = await startPostgresWorker(context, settings);
    stopFunctions.push(worker.stop);
    stopReasons.push(worker.completion.then(() => Promise.reject(new Error('the job runner stopped unexpectedly'))));
    logger.info('started');
  } else {
    const { createServer } = await import('./createServer.ts');
    const { preloadGisProcess } = await import('./gis/process/gisProcessPool.ts');
    const server = createServer(context);
    stopFunctions.push(server.close);
    logger.info({ url: await server.listen(settings.port, settings.host) }, 'started');
    preloadGisProcess();
  }

  logger.info({ reason: await Promise.race(stopReasons) }, 'stopping');
  setTimeout(() => exitWithError(new Error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)), SHUTDOWN_TIMEOUT_MS);
  await Promise.all(stopFunctions.map((stopRole) => stopRole()));
  await context.close();
  logger.info('stopped');
}

await runServer(process.argv[2] ?? 'all').catch(exitWithError);
process.exit(0);
