import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';

import { createFaultInjector } from './faultInjection.ts';

async function startFaultyServer() {
  const faults = createFaultInjector();
  const handledPaths: string[] = [];
  const server = createServer((request, response) =>
    faults.middleware(request, response, () => {
      handledPaths.push(request.url!);
      response.end();
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const sendRequest = (path: string) => fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`);
  return { server, faults, handledPaths, sendRequest };
}

it('fails or refuses only matching requests, without processing them', async () => {
  const { faults, handledPaths, sendRequest } = await startFaultyServer();
  faults.add({ type: 'fail' }, { pathPrefix: '/sync', count: 1 });
  faults.add({ type: 'refuse', message: 'No photos today.' }, { pathPrefix: '/media' });
  expect(await (await sendRequest('/media')).json()).toMatchObject({ message: 'No photos today.' });
  expect([(await sendRequest('/sync/push')).status, (await sendRequest('/sync/push')).status]).toEqual([503, 200]);
  faults.clear();
  await sendRequest('/media');
  expect(handledPaths).toEqual(['/sync/push', '/media']);
});

it('processes a delayed request later', async () => {
  const { server, faults, handledPaths, sendRequest } = await startFaultyServer();
  faults.add({ type: 'delay', delayMs: 10 });
  const reply = sendRequest('/team');
  await once(server, 'request');
  expect(handledPaths).toEqual([]);
  expect((await reply).status).toBe(200);
});
