import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { BROWSER_BUILD_DIRECTORY } from '../../dev/commands/expoCli.ts';

/** Serves the output of `exportBrowserBuild`. */
export async function serveBrowserBuild(directory = BROWSER_BUILD_DIRECTORY) {
  const server = express().use(express.static(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => void server.close() };
}
