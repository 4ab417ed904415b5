import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createServer } from '@latvus/backend/createServer.ts';
import type { Clock, ServerContext } from '@latvus/backend/services/serverContext.ts';
import { parseSettings, type Settings } from '@latvus/backend/platform/settings.ts';

import { createFaultInjector, type FaultInjector } from '../fakeServer/faultInjection.ts';
import { DEVELOPMENT_DATABASE_URL, DEVELOPMENT_JWT_SECRET } from './developmentSettings.ts';

const JOB_POLL_INTERVAL_MS = 100;

export interface LocalServerOptions {
  port?: number;
  clock?: Clock;
  hasWorker?: boolean;
  tokenLifetimeSeconds?: number;
  /** Settings, by their variables' names. */
  environment?: Record<string, string>;
  logger?: ServerContext['logger'];
}

/** The API running inside the calling process, on loopback. */
export interface LocalServer {
  url: string;
  context: ServerContext;
  faults: FaultInjector;
  /** Resolves when no job is waiting or running. */
  waitForJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

interface LocalBackend {
  context: ServerContext;
  countJobs: () => Promise<number>;
  close: () => Promise<void>;
}

export function createTemporaryDataDirectory(): Promise<string> {
  return mkdtemp(join(tmpdir(), 'latvus-'));
}

export async function createLocalSettings(
  { tokenLifetimeSeconds, environment }: LocalServerOptions,
  databaseUrl: string = DEVELOPMENT_DATABASE_URL,
): Promise<Settings> {
  return parseSettings({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    JWT_SECRET: DEVELOPMENT_JWT_SECRET,
    DATA_DIRECTORY: environment?.DATA_DIRECTORY ?? (await createTemporaryDataDirectory()),
    TOKEN_LIFETIME_SECONDS: tokenLifetimeSeconds?.toString(),
    LOG_LEVEL: 'error',
    ...environment,
  });
}

/** Stopping the server closes `backend` and deletes its data directory. */
export async function startLocalServer({ context, countJobs, close }: LocalBackend, port = 0): Promise<LocalServer> {
  const faults = createFaultInjector();
  const server = createServer(context, [faults.middleware]);
  return {
    url: await server.listen(port, '127.0.0.1'),
    context,
    faults,
    async waitForJobs() {
      while ((await countJobs()) > 0) await sleep(JOB_POLL_INTERVAL_MS);
    },
    async stop() {
      await server.close();
      await close();
      await rm(context.settings.dataDirectory, { recursive: true, force: true });
    },
  };
}
