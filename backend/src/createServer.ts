import type { RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { createApp } from './createApp.ts';
import { startLiveFeed } from './services/live/startLiveFeed.ts';
import type { RequestTaskRunner } from './services/requests/requestTasks.ts';
import type { ServerContext } from './services/serverContext.ts';

const INACTIVITY_TIMEOUT_MS = 300_000;
// Longer than the 60 s after which common proxies close an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 50;

interface Server {
  /** Resolves with the server's URL. Port 0 selects a free port. */
  listen: (port: number, host: string) => Promise<string>;
  /** Stops accepting connections, and gives running requests 10 s to finish. */
  close: () => Promise<void>;
}

export function createServer(
  context: ServerContext,
  middleware?: RequestHandler[],
  runTask?: RequestTaskRunner,
): Server {
  const httpServer = createHttpServer(createApp(context, middleware, runTask));
  // An upload over a slow connection may take any time, provided that it makes progress.
  httpServer.requestTimeout = 0;
  httpServer.timeout = INACTIVITY_TIMEOUT_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  let stopLiveFeed: (() => Promise<void>) | undefined;

  return {
    async listen(port, host) {
      stopLiveFeed = await startLiveFeed(context, httpServer);
      await once(httpServer.listen(port, host), 'listening');
      return `http://${isIPv6(host) ? `[${host}]` : host}:${(httpServer.address() as AddressInfo).port}`;
    },
    async close() {
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
      const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await Promise.all([once(httpServer.close(), 'close'), stopLiveFeed?.()]);
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
