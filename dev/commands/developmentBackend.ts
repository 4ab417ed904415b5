import { prepareInstallation } from '@latvus/backend/installation/directoryBinding.ts';
import { createLogger } from '@latvus/backend/platform/createLogger.ts';

import { createDatabaseIfMissing } from '../server/databases.ts';
import { DEVELOPMENT_DATABASE_URL } from '../server/developmentSettings.ts';
import { spawnServer } from '../server/spawnServer.ts';

interface BackendOptions {
  isFake: boolean;
  port: number;
  dataDirectory: string;
}

function exitWithDatabaseError(error: NodeJS.ErrnoException): never {
  console.error(`PostgreSQL does not answer at ${DEVELOPMENT_DATABASE_URL.replace(/:[^:/]*@/, ':***@')} (${error.message || error.code}).
Start PostgreSQL, or set DATABASE_URL in the environment or in .env (see env.example).
To run without a database: npm run dev:fake`);
  process.exit(1);
}

export async function startBackend({
  isFake,
  port,
  dataDirectory,
}: BackendOptions): Promise<{ url: string; stop: () => Promise<unknown> }> {
  if (isFake) {
    const { startFakeServer } = await import('../fakeServer/startFakeServer.ts');
    return startFakeServer({ port, hasWorker: true });
  }
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL).catch(exitWithDatabaseError);
  const location = { databaseUrl: DEVELOPMENT_DATABASE_URL, dataDirectory };
  // Clones share the development database, and either it or the directory may have been deleted.
  await prepareInstallation(location, createLogger('warn'), { isForced: true });
  return spawnServer({ ...location, port });
}
