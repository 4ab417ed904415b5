import express from 'express';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { copyMapWorker, runExpo } from '../../dev/commands/expoCli.ts';

export async function serveBrowserBuild() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'latvus-web-'));
  await copyMapWorker();
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  const server = express().use(express.static(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
