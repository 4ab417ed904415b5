import { createPostgresContext } from '@latvus/backend/postgresContext.ts';

import { startFakeServer } from '../fakeServer/startFakeServer.ts';
import { createTemporaryDatabase, queryDatabase, type TemporaryDatabase } from '../server/databases.ts';
import {
  createLocalSettings,
  type LocalServer,
  type LocalServerOptions,
  startLocalServer,
} from '../server/localServer.ts';

export interface TestServerOptions extends LocalServerOptions {
  storage?: 'postgres' | 'memory';
  /** Used in place of a new, empty database. */
  database?: TemporaryDatabase;
}

export interface TestServer extends LocalServer {
  /** Empty with memory storage. */
  databaseUrl: string;
}

/** Runs the API, and with `hasWorker` the job runner, in this process. Stopping it drops its database. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { storage = 'postgres', hasWorker = false, clock, logger, port } = options;
  if (storage === 'memory') return { ...(await startFakeServer({ ...options, hasWorker })), databaseUrl: '' };

  const { databaseUrl, drop } = options.database ?? (await createTemporaryDatabase());
  const settings = await createLocalSettings(options, databaseUrl);
  const context = { ...(await createPostgresContext(settings, logger)), ...(clock && { clock }) };
  const workerModule = hasWorker ? await import('@latvus/backend/startPostgresWorker.ts') : undefined;
  const worker = await workerModule?.startPostgresWorker(context, settings);
  const backend = {
    context,
    async countJobs() {
      const query = 'select id from graphile_worker.jobs where attempts < max_attempts or locked_at is not null';
      return (await queryDatabase(databaseUrl, query)).length;
    },
    async close() {
      await worker?.stop();
      await context.close();
      await drop();
    },
  };
  return { ...(await startLocalServer(backend, port)), databaseUrl };
}
